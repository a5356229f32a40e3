"""Builds the requests that a device sends for a test. Demo data and benchmarks use them."""

from collections.abc import Sequence
from datetime import datetime
from random import Random
from uuid import UUID

from quartile.content.models import Question
from quartile.progress.schemas import AnswerRequest, SessionItemRequest, SessionRequest


def build_session_request(
    questions: Sequence[Question], started_at: datetime, random: Random
) -> SessionRequest:
    items = [
        SessionItemRequest(
            position=position,
            question_id=question.id,
            choice_order=[
                choice["id"] for choice in random.sample(question.choices, len(question.choices))
            ],
        )
        for position, question in enumerate(questions)
    ]
    return SessionRequest(
        subject_ids=sorted({question.subject_id for question in questions}),
        requested_count=len(questions),
        mode="seenLeast",
        retake_kind="none",
        status="inProgress",
        started_at=started_at,
        items=items,
    )


def pick_choice_ids(question: Question, is_correct: bool, random: Random) -> list[str]:
    """Return a complete selection. An incorrect one swaps one correct choice for a distractor."""
    correct_ids = question.correct_choice_ids
    if is_correct:
        return correct_ids
    distractors = [choice for choice in question.choices if choice["id"] not in correct_ids]
    if not distractors:
        return correct_ids[1:]
    distractor = random.choice(distractors)
    replaced_id = next(
        choice["id"]
        for choice in question.choices
        if choice["id"] in correct_ids and choice["blankIndex"] == distractor["blankIndex"]
    )
    return [
        distractor["id"] if choice_id == replaced_id else choice_id for choice_id in correct_ids
    ]


def build_answer_request(
    session_id: UUID, question: Question, is_correct: bool, answered_at: datetime, random: Random
) -> AnswerRequest:
    return AnswerRequest(
        session_id=session_id,
        question_id=question.id,
        picked_choice_ids=pick_choice_ids(question, is_correct, random),
        correct=is_correct,
        answered_at=answered_at,
        local_date=answered_at.astimezone().date(),
        duration_ms=round((50 + 12 * question.difficulty) * random.uniform(600, 1400)),
    )
