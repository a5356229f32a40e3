"""Records a batch of answers with a fixed number of statements, whatever its size."""

from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select, text
from sqlalchemy.orm import Session

from quartile.auth.revisions import increment_revision
from quartile.progress.aggregation import add_answers_to_stats
from quartile.progress.grading import AnswerKey, GradedAnswer, grade_answer
from quartile.progress.models import SessionTombstoneRow
from quartile.progress.schemas import AnswerOutcome, AnswerRequest, AnswerResult

# The two item statements repeat the join's session ids as a filter. Without it, the planner may
# scan all of the user's items, and the cost would grow with the history.
SELECT_ITEMS = text("""
    SELECT item.session_id, item.question_id, item.correct IS NOT NULL AS is_answered,
           item.choice_order, question.format, question.correct_choice_ids
    FROM unnest(CAST(:session_ids AS uuid[]), CAST(:question_ids AS uuid[]))
         AS answer(session_id, question_id)
    JOIN test_items AS item USING (session_id, question_id)
    JOIN questions AS question ON question.id = item.question_id
    WHERE item.user_id = :user_id AND item.session_id = ANY(:session_ids)
""")

UPDATE_ITEMS = text("""
    UPDATE test_items AS item
    SET picked_choice_ids = answer.picked_choice_ids, correct = answer.correct,
        answered_at = answer.answered_at, local_date = answer.local_date,
        duration_ms = answer.duration_ms, answer_revision = :revision
    FROM json_populate_recordset(NULL::test_items, :answers) AS answer
    WHERE item.user_id = :user_id AND item.session_id = ANY(:session_ids)
      AND item.session_id = answer.session_id AND item.question_id = answer.question_id
""")

UPDATE_SESSION_REVISIONS = text("""
    UPDATE test_sessions SET revision = :revision
    WHERE user_id = :user_id AND id = ANY(:session_ids)
""")


class ItemId(NamedTuple):
    """Identifies one of a user's items, and is the idempotency key of its answer."""

    session_id: UUID
    question_id: UUID


class StoredItem(NamedTuple):
    is_answered: bool
    answer_key: AnswerKey


def record_answers(
    session: Session, user_id: UUID, answers: list[AnswerRequest]
) -> list[AnswerResult]:
    """Store each item's first valid answer, update the stats and return one result per answer."""
    revision = increment_revision(session, user_id)
    item_ids = [ItemId(answer.session_id, answer.question_id) for answer in answers]
    items = load_items(session, user_id, item_ids)
    deleted_session_ids = find_deleted_session_ids(
        session, user_id, {item_id.session_id for item_id in item_ids if item_id not in items}
    )

    graded_answers: dict[ItemId, GradedAnswer] = {}
    results = []
    for item_id, answer in zip(item_ids, answers, strict=True):
        item = items.get(item_id)
        if answer.session_id in deleted_session_ids:
            # Not a rejection: the device could not know of the reset.
            result = build_result(answer, "duplicate")
        elif item is None:
            result = build_result(answer, "rejected", "no item has this sessionId and questionId")
        elif item.is_answered or item_id in graded_answers:
            result = build_result(answer, "duplicate")
        else:
            try:
                graded_answers[item_id] = grade_answer(answer, item.answer_key)
                result = build_result(answer, "accepted")
            except ValueError as error:
                result = build_result(answer, "rejected", str(error))
        results.append(result)

    if graded_answers:
        store_answers(session, user_id, revision, graded_answers)
        add_answers_to_stats(session, user_id, from_revision=revision)
    return results


def build_result(
    answer: AnswerRequest, outcome: AnswerOutcome, reason: str | None = None
) -> AnswerResult:
    return AnswerResult(
        session_id=answer.session_id, question_id=answer.question_id, outcome=outcome, reason=reason
    )


def load_items(session: Session, user_id: UUID, item_ids: list[ItemId]) -> dict[ItemId, StoredItem]:
    rows = session.execute(
        SELECT_ITEMS,
        {
            "user_id": user_id,
            "session_ids": [item_id.session_id for item_id in item_ids],
            "question_ids": [item_id.question_id for item_id in item_ids],
        },
    )
    return {
        ItemId(row.session_id, row.question_id): StoredItem(
            row.is_answered, AnswerKey(row.format, row.choice_order, row.correct_choice_ids)
        )
        for row in rows.all()
    }


def find_deleted_session_ids(session: Session, user_id: UUID, session_ids: set[UUID]) -> set[UUID]:
    if not session_ids:
        return set()
    statement = select(SessionTombstoneRow.session_id).where(
        SessionTombstoneRow.user_id == user_id, SessionTombstoneRow.session_id.in_(session_ids)
    )
    return set(session.scalars(statement))


def store_answers(
    session: Session, user_id: UUID, revision: int, graded_answers: dict[ItemId, GradedAnswer]
) -> None:
    rows = [item_id._asdict() | vars(answer) for item_id, answer in graded_answers.items()]
    session_ids = list({item_id.session_id for item_id in graded_answers})
    parameters = {"user_id": user_id, "revision": revision, "session_ids": session_ids}
    session.execute(UPDATE_ITEMS, {**parameters, "answers": to_json(rows).decode()})
    session.execute(UPDATE_SESSION_REVISIONS, parameters)
