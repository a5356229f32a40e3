from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from quartile.account.schemas import Preferences
from quartile.schemas import STORABLE_TEXT, ApiModel, Timestamp

MAX_SESSION_ITEMS = 100
MAX_SESSION_SUBJECTS = 100
MAX_CHOICES = 30
MAX_BATCH_ANSWERS = 500
MAX_RESET_IDS = 5000

OrderMode = Literal["seenLeast", "missedMost", "favourites", "adaptive"]
RetakeKind = Literal["none", "all", "missed"]
SessionStatus = Literal["inProgress", "completed", "abandoned"]
AnswerOutcome = Literal["accepted", "duplicate", "rejected"]

ContentId = Annotated[str, Field(min_length=1, max_length=200), STORABLE_TEXT]


class SessionItemRequest(ApiModel):
    position: int = Field(ge=0, lt=MAX_SESSION_ITEMS)
    question_id: UUID
    choice_order: list[ContentId] = Field(max_length=MAX_CHOICES)


class SessionFields(ApiModel):
    subject_ids: list[ContentId] = Field(min_length=1, max_length=MAX_SESSION_SUBJECTS)
    requested_count: int = Field(ge=1, le=MAX_SESSION_ITEMS)
    mode: OrderMode
    source_session_id: UUID | None = None
    retake_kind: RetakeKind
    status: SessionStatus
    started_at: Timestamp
    completed_at: Timestamp | None = None


class SessionRequest(SessionFields):
    items: list[SessionItemRequest] = Field(min_length=1, max_length=MAX_SESSION_ITEMS)

    @field_validator("items")
    @classmethod
    def check_items(cls, items: list[SessionItemRequest]) -> list[SessionItemRequest]:
        if {item.position for item in items} != set(range(len(items))):
            raise ValueError(f"positions must be the integers from 0 to {len(items) - 1}")
        if len({item.question_id for item in items}) != len(items):
            raise ValueError("each questionId must occur once")
        return items


class TestItem(ApiModel):
    position: int
    question_id: UUID
    choice_order: list[str]
    picked_choice_id: str | None
    picked_choice_ids: list[str] | None
    correct: bool | None
    answered_at: Timestamp | None
    local_date: date | None
    duration_ms: int | None


class TestSession(SessionFields):
    id: UUID
    current_index: int = Field(description="The first unanswered position, or the item count.")
    items: list[TestItem]


class AnswerRequest(ApiModel):
    """An answer with a value out of range is rejected by itself, without failing its batch."""

    session_id: UUID
    question_id: UUID
    picked_choice_id: str | None = None
    picked_choice_ids: list[str] | None = Field(None, max_length=MAX_CHOICES)
    correct: bool | None = Field(None, description="Ignored: the server grades the answer.")
    answered_at: AwareDatetime
    local_date: date | None = Field(None, description="Defaults to the UTC date of answeredAt.")
    duration_ms: int | None = None


class AnswerBatchRequest(ApiModel):
    answers: list[AnswerRequest] = Field(max_length=MAX_BATCH_ANSWERS)


class AnswerResult(ApiModel):
    session_id: UUID
    question_id: UUID
    outcome: AnswerOutcome
    reason: str | None


class AnswerBatchResponse(ApiModel):
    results: list[AnswerResult]


class FavouriteRequest(ApiModel):
    favourite: bool


class Favourite(ApiModel):
    question_id: UUID
    favourite: bool


class HistoryResetRequest(ApiModel):
    session_ids: list[UUID] = Field(max_length=MAX_RESET_IDS)
    favourite_question_ids: list[UUID] = Field(max_length=MAX_RESET_IDS)


class ProgressPage(ApiModel):
    revision: int
    has_more: bool = False
    sessions: list[TestSession] = Field(default_factory=list)
    favourites: list[Favourite] = Field(default_factory=list)
    deleted_session_ids: list[UUID] = Field(default_factory=list)
    preferences: Preferences | None = Field(default=None, description="Null when unchanged.")


class SubjectStat(ApiModel):
    subject_id: str
    answered: int
    correct: int
    mastery: float
    updated_at: Timestamp


class QuestionStat(ApiModel):
    question_id: UUID
    seen_count: int = 0
    correct_count: int = 0
    missed_count: int = 0
    last_seen_at: Timestamp | None = None
    last_correct: bool | None = None
    favourite: bool


class StatsResponse(ApiModel):
    subject_stats: list[SubjectStat]
    question_stats: list[QuestionStat]
