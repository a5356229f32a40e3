"""Reads a user's stats."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from quartile.database import begin_snapshot
from quartile.progress.models import FavouriteRow, QuestionStatRow, SubjectStatRow
from quartile.progress.schemas import QuestionStat, StatsResponse, SubjectStat


def load_stats(session: Session, user_id: UUID) -> StatsResponse:
    begin_snapshot(session)
    subject_rows = session.scalars(
        select(SubjectStatRow).filter_by(user_id=user_id).order_by(SubjectStatRow.subject_id)
    )
    return StatsResponse(
        subject_stats=[SubjectStat.model_validate(row) for row in subject_rows],
        question_stats=load_question_stats(session, user_id),
    )


def load_question_stats(session: Session, user_id: UUID) -> list[QuestionStat]:
    """Return a stat for each question that the user has answered or flagged."""
    favourite_ids = set(
        session.scalars(select(FavouriteRow.question_id).filter_by(user_id=user_id, favourite=True))
    )
    stats = {
        question_id: QuestionStat(question_id=question_id, favourite=True)
        for question_id in favourite_ids
    }
    for row in session.scalars(select(QuestionStatRow).filter_by(user_id=user_id)):
        stats[row.question_id] = QuestionStat(
            question_id=row.question_id,
            seen_count=row.seen_count,
            correct_count=row.correct_count,
            missed_count=row.seen_count - row.correct_count,
            last_seen_at=row.last_seen_at,
            last_correct=row.last_correct,
            favourite=row.question_id in favourite_ids,
        )
    return [stats[question_id] for question_id in sorted(stats)]
