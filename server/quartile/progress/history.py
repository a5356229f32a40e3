"""Resets a user's history."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quartile.auth.revisions import increment_revision
from quartile.progress.aggregation import rebuild_stats
from quartile.progress.models import FavouriteRow, SessionTombstoneRow, TestSessionRow
from quartile.progress.schemas import HistoryResetRequest


def reset_history(
    session: Session, user_id: UUID, selection: HistoryResetRequest | None, keep_favourites: bool
) -> None:
    """Delete the records that `selection` lists, or all records if it is None."""
    revision = increment_revision(session, user_id)
    session_ids = (
        selection.session_ids
        if selection is not None
        else session.scalars(select(TestSessionRow.id).filter_by(user_id=user_id)).all()
    )
    if session_ids:
        delete_sessions(session, user_id, revision, session_ids)
        rebuild_stats(session, user_id)

    if not keep_favourites:
        statement = update(FavouriteRow).filter_by(user_id=user_id, favourite=True)
        if selection is not None:
            statement = statement.where(
                FavouriteRow.question_id.in_(selection.favourite_question_ids)
            )
        session.execute(statement.values(favourite=False, revision=revision))


def delete_sessions(
    session: Session, user_id: UUID, revision: int, session_ids: Sequence[UUID]
) -> None:
    session.execute(
        delete(TestSessionRow).filter_by(user_id=user_id).where(TestSessionRow.id.in_(session_ids))
    )
    # An unknown id gets a tombstone too, because its delayed upload may still arrive.
    session.execute(
        insert(SessionTombstoneRow).on_conflict_do_nothing(),
        [
            {"user_id": user_id, "session_id": session_id, "revision": revision}
            for session_id in session_ids
        ],
    )
