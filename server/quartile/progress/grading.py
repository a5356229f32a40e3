"""Validates and grades one answer, with no I/O."""

from dataclasses import dataclass
from datetime import date, datetime

from quartile.progress.schemas import AnswerRequest
from quartile.schemas import check_date_range, normalize_timestamp

MAX_DURATION_MS = 3_600_000


@dataclass(frozen=True)
class AnswerKey:
    question_format: str
    choice_ids: list[str]
    correct_choice_ids: list[str]


@dataclass(frozen=True)
class GradedAnswer:
    picked_choice_ids: list[str]
    correct: bool
    answered_at: datetime
    local_date: date
    duration_ms: int | None


def get_picked_choice_ids(answer: AnswerRequest) -> list[str]:
    if answer.picked_choice_ids:
        return list(dict.fromkeys(answer.picked_choice_ids))
    if answer.picked_choice_id is not None:
        return [answer.picked_choice_id]
    raise ValueError("pickedChoiceId or pickedChoiceIds is required")


def grade_answer(answer: AnswerRequest, answer_key: AnswerKey) -> GradedAnswer:
    """Grade `answer`, or raise `ValueError` with the reason to reject it."""
    picked_choice_ids = get_picked_choice_ids(answer)
    if not set(picked_choice_ids) <= set(answer_key.choice_ids):
        raise ValueError("a picked choice id is not a choice of the question")
    if answer_key.question_format == "singleChoice" and len(picked_choice_ids) > 1:
        raise ValueError("a singleChoice question takes one choice")
    if answer.duration_ms is not None and not 0 <= answer.duration_ms <= MAX_DURATION_MS:
        raise ValueError(f"durationMs must be from 0 to {MAX_DURATION_MS}")

    answered_at = normalize_timestamp(answer.answered_at)
    return GradedAnswer(
        picked_choice_ids=picked_choice_ids,
        correct=set(picked_choice_ids) == set(answer_key.correct_choice_ids),
        answered_at=answered_at,
        local_date=check_date_range(answer.local_date or answered_at.date()),
        duration_ms=answer.duration_ms,
    )
