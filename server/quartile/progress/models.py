"""Test sessions and favourites, which are the stored facts, and the stats derived from them.

Every primary key starts with `user_id`. Devices choose session ids, so two accounts may use the
same one without reading or blocking each other's rows.
"""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, ForeignKeyConstraint, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from quartile.auth.models import UserIdKey
from quartile.database import Base
from quartile.progress.schemas import OrderMode, RetakeKind, SessionStatus


class TestSessionRow(Base):
    __tablename__ = "test_sessions"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UserIdKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    subject_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    requested_count: Mapped[int]
    mode: Mapped[OrderMode] = mapped_column(Text)
    source_session_id: Mapped[UUID | None]
    retake_kind: Mapped[RetakeKind] = mapped_column(Text)
    status: Mapped[SessionStatus] = mapped_column(Text)
    started_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)


class TestItemRow(Base):
    __tablename__ = "test_items"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["test_sessions.user_id", "test_sessions.id"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "answer_revision", postgresql_where="answer_revision IS NOT NULL"),
        Index(
            "ix_test_items_mastery_order",
            "user_id",
            "subject_id",
            "answered_at",
            "session_id",
            "position",
            postgresql_include=["correct"],
            postgresql_where="correct IS NOT NULL",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    question_id: Mapped[UUID] = mapped_column(ForeignKey("questions.id"), primary_key=True)
    # Copied for the mastery index. A published question never changes its subject.
    subject_id: Mapped[str]
    position: Mapped[int]
    choice_order: Mapped[list[str]] = mapped_column(ARRAY(Text))

    # The remaining columns are null until the item is answered.
    picked_choice_ids: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    correct: Mapped[bool | None]
    answered_at: Mapped[datetime | None]
    local_date: Mapped[date | None]
    duration_ms: Mapped[int | None]
    answer_revision: Mapped[int | None] = mapped_column(BigInteger)


class SessionTombstoneRow(Base):
    """Tells other devices that a session was deleted, and keeps late writes from restoring it."""

    __tablename__ = "session_tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UserIdKey]
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class FavouriteRow(Base):
    """Unflagging keeps the row, so that other devices learn of the change."""

    __tablename__ = "favourites"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UserIdKey]
    question_id: Mapped[UUID] = mapped_column(ForeignKey("questions.id"), primary_key=True)
    favourite: Mapped[bool]
    revision: Mapped[int] = mapped_column(BigInteger)


class QuestionStatRow(Base):
    __tablename__ = "question_stats"

    user_id: Mapped[UserIdKey]
    question_id: Mapped[UUID] = mapped_column(primary_key=True)
    seen_count: Mapped[int]
    correct_count: Mapped[int]
    last_seen_at: Mapped[datetime]
    # Breaks the tie between two answers with the same time.
    last_session_id: Mapped[UUID]
    last_correct: Mapped[bool]


class SubjectStatRow(Base):
    __tablename__ = "subject_stats"

    user_id: Mapped[UserIdKey]
    subject_id: Mapped[str] = mapped_column(primary_key=True)
    answered: Mapped[int]
    correct: Mapped[int]
    mastery: Mapped[float]
    # The time of the subject's latest answer, which a device can derive too.
    updated_at: Mapped[datetime]


class OverallStatRow(Base):
    """One narrow row for each user, so that a rank query scans little."""

    __tablename__ = "overall_stats"

    user_id: Mapped[UserIdKey]
    answered: Mapped[int]
    correct: Mapped[int]
