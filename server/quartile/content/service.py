"""Reads the published content that a device lacks."""

import gzip
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import RowMapping, func, select
from sqlalchemy.orm import Session

from quartile.content import models, schemas
from quartile.content.cache import ContentCache
from quartile.database import begin_snapshot

GZIP_LEVEL = 5
CONTENT_MODELS = (models.Subject, models.Passage, models.Question, models.Tip)
SELECT_CONTENT_META = select(models.ContentMeta.content_version, models.ContentMeta.published_at)


def read_gzipped_content(session: Session, cache: ContentCache, since: datetime | None) -> bytes:
    """Return the gzipped `ContentResponse` for `since`, read from one database snapshot."""
    begin_snapshot(session)
    connection = session.connection()
    content_version, published_at = connection.execute(SELECT_CONTENT_META).first() or (0, None)
    response = schemas.ContentResponse(
        content_version=content_version,
        published_at=published_at,
        subjects=[],
        passages=[],
        questions=[],
        tips=[],
    )
    if published_at is None or (since and since >= published_at):
        return _compress_response(response)
    cursor = _normalize_cursor(session, since) if since else None
    return cache.get_or_build(
        (published_at, cursor),
        lambda: _compress_response(_add_changed_rows(session, response, cursor)),
    )


def _normalize_cursor(session: Session, since: datetime) -> datetime | None:
    """Return the latest `updated_at` up to `since`, which selects the same rows as `since`."""
    latest_times = [
        select(func.max(model.updated_at)).where(model.updated_at <= since).scalar_subquery()
        for model in CONTENT_MODELS
    ]
    cursor: datetime | None = session.scalar(select(func.greatest(*latest_times)))
    return cursor


def _add_changed_rows(
    session: Session, response: schemas.ContentResponse, since: datetime | None
) -> schemas.ContentResponse:
    def read_rows(model: type[models.ContentRow]) -> Sequence[RowMapping]:
        statement = select(model.__table__).order_by(*model.__table__.primary_key)
        if since:
            statement = statement.where(model.updated_at > since)
        return session.execute(statement).mappings().all()

    response.subjects = [schemas.Subject.model_validate(row) for row in read_rows(models.Subject)]
    response.passages = [schemas.Passage.model_validate(row) for row in read_rows(models.Passage)]
    response.questions = [_build_question(row) for row in read_rows(models.Question)]
    response.tips = [schemas.Tip.model_validate(row) for row in read_rows(models.Tip)]
    response.subjects.sort(key=lambda subject: subject.sort_order)
    response.tips.sort(key=lambda tip: tip.sort_order)
    return response


def _build_question(row: RowMapping) -> schemas.Question:
    is_single_choice = row["format"] == "singleChoice"
    return schemas.Question.model_validate(
        {
            **row,
            "correct_choice_id": row["correct_choice_ids"][0] if is_single_choice else None,
            "correct_choice_ids": None if is_single_choice else row["correct_choice_ids"],
        }
    )


def _compress_response(response: schemas.ContentResponse) -> bytes:
    return gzip.compress(response.model_dump_json().encode(), GZIP_LEVEL)
