from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from quartile.account.models import UserPreferences
from quartile.account.schemas import Preferences
from quartile.auth.models import User
from quartile.auth.revisions import increment_revision


def save_preferences(session: Session, user_id: UUID, preferences: Preferences) -> None:
    revision = increment_revision(session, user_id)
    session.merge(
        UserPreferences(
            user_id=user_id,
            exam_date=preferences.exam_date,
            daily_goal=preferences.daily_goal,
            revision=revision,
        )
    )


def delete_account(session: Session, user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to all of the user's other rows."""
    session.execute(delete(User).where(User.id == user_id))
