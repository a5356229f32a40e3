"""Creates test sessions and advances their status."""

from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from quartile.auth.revisions import increment_revision
from quartile.content.models import Question
from quartile.errors import ApiError, ErrorCode
from quartile.progress.models import SessionTombstoneRow, TestItemRow, TestSessionRow
from quartile.progress.schemas import SessionItemRequest, SessionRequest, SessionStatus

# A status only moves forward in this order, so devices converge whichever write arrives first.
STATUS_ORDER: list[SessionStatus] = ["inProgress", "abandoned", "completed"]


def save_test_session(
    session: Session, user_id: UUID, session_id: UUID, request: SessionRequest
) -> None:
    revision = increment_revision(session, user_id)
    test_session = session.get(TestSessionRow, (user_id, session_id))
    if test_session is not None:
        if STATUS_ORDER.index(request.status) > STATUS_ORDER.index(test_session.status):
            test_session.status = request.status
            test_session.completed_at = request.completed_at
            test_session.revision = revision
    elif session.get(SessionTombstoneRow, (user_id, session_id)) is None:
        fields = request.model_dump(by_alias=False, exclude={"items"})
        session.add(TestSessionRow(user_id=user_id, id=session_id, revision=revision, **fields))
        insert_items(session, user_id, session_id, request.items)


def insert_items(
    session: Session, user_id: UUID, session_id: UUID, items: list[SessionItemRequest]
) -> None:
    questions = session.execute(
        select(Question.id, Question.subject_id, Question.choices).where(
            Question.id.in_([item.question_id for item in items])
        )
    )
    questions_by_id = {question.id: question for question in questions}

    item_rows = []
    for item in items:
        question = questions_by_id.get(item.question_id)
        if question is None:
            raise ApiError(
                ErrorCode.INVALID_REQUEST, f"items: question {item.question_id} does not exist"
            )
        if sorted(item.choice_order) != sorted(choice["id"] for choice in question.choices):
            raise ApiError(
                ErrorCode.INVALID_REQUEST,
                f"items: choiceOrder must list each choice of question {item.question_id} once",
            )
        item_rows.append(
            {
                "user_id": user_id,
                "session_id": session_id,
                "subject_id": question.subject_id,
                **item.model_dump(by_alias=False),
            }
        )
    session.execute(insert(TestItemRow), item_rows)
