"""Tables of the published bank. Only a publish writes to them."""

import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from quartile.database import Base

CONTENT_META_ID = 1


class ContentRow(Base):
    """A row that devices download when `updated_at` is later than their cursor."""

    __abstract__ = True

    updated_at: Mapped[datetime] = mapped_column(index=True)


class Subject(ContentRow):
    __tablename__ = "subjects"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    section: Mapped[str]
    sort_order: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)


class Passage(ContentRow):
    __tablename__ = "passages"

    id: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    chart: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class Question(ContentRow):
    __tablename__ = "questions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # The id in the publisher's file, from which `id` is derived.
    source_id: Mapped[str] = mapped_column(unique=True)
    subject_id: Mapped[str] = mapped_column(ForeignKey("subjects.id"))
    topic: Mapped[str]
    format: Mapped[str]
    stem: Mapped[str]
    # Each choice has the keys id, text, explanation and blankIndex.
    choices: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Sorted, and set for every format: a singleChoice question has one element.
    correct_choice_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    required_choice_count: Mapped[int | None] = mapped_column(SmallInteger)
    rationale: Mapped[str]
    difficulty: Mapped[int] = mapped_column(SmallInteger)
    passage_id: Mapped[str | None] = mapped_column(ForeignKey("passages.id"))
    comparison: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    figure: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    chart: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    version: Mapped[int] = mapped_column(default=1)
    retired: Mapped[bool] = mapped_column(default=False)


class Tip(ContentRow):
    __tablename__ = "tips"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    # The file name without its extension, from which `id` is derived.
    source_id: Mapped[str] = mapped_column(unique=True)
    category: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    sort_order: Mapped[int]
    subject_id: Mapped[str | None] = mapped_column(ForeignKey("subjects.id"))
    retired: Mapped[bool] = mapped_column(default=False)


class ContentMeta(Base):
    """The single row that a publish locks. The first publish creates it."""

    __tablename__ = "content_meta"
    __table_args__ = (CheckConstraint(f"id = {CONTENT_META_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=CONTENT_META_ID)
    content_version: Mapped[int] = mapped_column(default=0)
    published_at: Mapped[datetime | None]
