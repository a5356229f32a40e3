from uuid import UUID

from sqlalchemy.orm import Session

from quartile.auth.revisions import increment_revision
from quartile.progress.models import FavouriteRow


def save_favourite(session: Session, user_id: UUID, question_id: UUID, favourite: bool) -> None:
    revision = increment_revision(session, user_id)
    session.merge(
        FavouriteRow(
            user_id=user_id, question_id=question_id, favourite=favourite, revision=revision
        )
    )
