"""Maintains the stat tables. The caller holds the user's lock (`increment_revision`)."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from quartile.progress.mastery import MASTERY_ANSWER_COUNT, compute_mastery
from quartile.progress.models import OverallStatRow, QuestionStatRow, SubjectStatRow

# An answer can arrive after a newer one, so the `last_` columns keep whichever is later.
UPSERT_QUESTION_STATS = text("""
    INSERT INTO question_stats AS stat (
        user_id, question_id, seen_count, correct_count, last_seen_at, last_session_id, last_correct
    )
    SELECT DISTINCT ON (question_id)
           user_id, question_id,
           count(*) OVER question, count(*) FILTER (WHERE correct) OVER question,
           answered_at, session_id, correct
    FROM test_items
    WHERE user_id = :user_id AND answer_revision >= :from_revision
    WINDOW question AS (PARTITION BY question_id)
    ORDER BY question_id, answered_at DESC, session_id DESC
    ON CONFLICT (user_id, question_id) DO UPDATE
    SET seen_count = stat.seen_count + excluded.seen_count,
        correct_count = stat.correct_count + excluded.correct_count,
        (last_seen_at, last_session_id, last_correct) = (
            VALUES (stat.last_seen_at, stat.last_session_id, stat.last_correct),
                   (excluded.last_seen_at, excluded.last_session_id, excluded.last_correct)
            ORDER BY 1 DESC, 2 DESC LIMIT 1
        )
""")

SELECT_SUBJECT_INCREMENTS = text("""
    SELECT subject_id, count(*) AS answered, count(*) FILTER (WHERE correct) AS correct,
           max(answered_at) AS updated_at,
           ARRAY(
               SELECT correct FROM test_items
               WHERE user_id = :user_id AND subject_id = added.subject_id AND correct IS NOT NULL
               ORDER BY answered_at DESC, session_id DESC, position DESC
               LIMIT :mastery_answer_count
           ) AS latest_results
    FROM test_items AS added
    WHERE user_id = :user_id AND answer_revision >= :from_revision
    GROUP BY subject_id
""")

UPSERT_SUBJECT_STATS = text("""
    INSERT INTO subject_stats AS stat
    SELECT * FROM json_populate_recordset(NULL::subject_stats, :increments)
    ON CONFLICT (user_id, subject_id) DO UPDATE
    SET answered = stat.answered + excluded.answered, correct = stat.correct + excluded.correct,
        mastery = excluded.mastery, updated_at = greatest(stat.updated_at, excluded.updated_at)
""")

UPSERT_OVERALL_STAT = text("""
    INSERT INTO overall_stats (user_id, answered, correct)
    SELECT user_id, sum(answered), sum(correct) FROM subject_stats
    WHERE user_id = :user_id
    GROUP BY user_id
    ON CONFLICT (user_id) DO UPDATE SET answered = excluded.answered, correct = excluded.correct
""")


def add_answers_to_stats(session: Session, user_id: UUID, from_revision: int) -> None:
    """Add the answers that were stored in `from_revision` or later to the user's stats."""
    parameters = {"user_id": user_id, "from_revision": from_revision}
    session.execute(UPSERT_QUESTION_STATS, parameters)

    rows = session.execute(
        SELECT_SUBJECT_INCREMENTS, {**parameters, "mastery_answer_count": MASTERY_ANSWER_COUNT}
    )
    increments = [
        {
            "user_id": user_id,
            "subject_id": row.subject_id,
            "answered": row.answered,
            "correct": row.correct,
            "mastery": compute_mastery(reversed(row.latest_results)),
            "updated_at": row.updated_at,
        }
        for row in rows.all()
    ]
    session.execute(UPSERT_SUBJECT_STATS, {"increments": to_json(increments).decode()})
    session.execute(UPSERT_OVERALL_STAT, {"user_id": user_id})


def rebuild_stats(session: Session, user_id: UUID) -> None:
    """Recompute the user's stats from all stored answers."""
    for model in (QuestionStatRow, SubjectStatRow, OverallStatRow):
        session.execute(delete(model).filter_by(user_id=user_id))
    add_answers_to_stats(session, user_id, from_revision=0)
