"""Builders of published questions and request bodies."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from quartile.content.models import Question, Subject
from quartile.schemas import format_timestamp

BASE_TIME = datetime(2027, 1, 4, 9, tzinfo=UTC)
CHOICE_IDS = ["a", "b", "c", "d"]


def build_timestamp(minutes=0):
    return format_timestamp(BASE_TIME + timedelta(minutes=minutes))


def create_questions(session, count, subject_id="algebra", **overrides):
    """Store `count` questions whose correct choice is "a", and return their ids."""
    subject = Subject(
        id=subject_id, name=subject_id, section="quantitative", sort_order=0, updated_at=BASE_TIME
    )
    session.merge(subject)
    session.flush()
    fields = {
        "subject_id": subject_id,
        "topic": "Topic",
        "format": "singleChoice",
        "stem": "Stem",
        "choices": [
            {"id": choice_id, "text": choice_id, "explanation": None, "blankIndex": None}
            for choice_id in CHOICE_IDS
        ],
        "correct_choice_ids": ["a"],
        "rationale": "Rationale",
        "difficulty": 3,
        "updated_at": BASE_TIME,
        **overrides,
    }
    question_ids = [uuid4() for _ in range(count)]
    session.add_all(
        Question(**{"id": question_id, "source_id": str(question_id), **fields})
        for question_id in question_ids
    )
    session.commit()
    return [str(question_id) for question_id in question_ids]


def build_session_body(question_ids, **overrides):
    return {
        "subjectIds": ["algebra"],
        "requestedCount": 20,
        "mode": "seenLeast",
        "retakeKind": "none",
        "status": "inProgress",
        "startedAt": build_timestamp(),
        "items": [
            {"position": position, "questionId": question_id, "choiceOrder": ["c", "a", "d", "b"]}
            for position, question_id in enumerate(question_ids)
        ],
        **overrides,
    }


def build_answer(session_id, question_id, correct=True, **overrides):
    return {
        "sessionId": session_id,
        "questionId": question_id,
        "pickedChoiceId": "a" if correct else "b",
        "correct": correct,
        "answeredAt": build_timestamp(minutes=1),
        **overrides,
    }
