"""Writes a checked bank to the database in one transaction."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quartile.content.compatibility import find_incompatible_changes
from quartile.content.models import CONTENT_META_ID, ContentMeta, ContentRow, Passage, Question
from quartile.content.rows import ColumnValues, build_rows
from quartile.content.schemas import PublishResult
from quartile.content.source.bank import Bank
from quartile.content.source.problems import InvalidContentError
from quartile.content.updates import NOTIFICATION_CHANNEL
from quartile.schemas import normalize_timestamp


def publish_content(session: Session, bank: Bank) -> PublishResult:
    """Commit the rows of `bank` that differ from the published ones as a new content version.

    If none differs, the version stays. If `bank` would invalidate past results, this raises
    `InvalidContentError` and writes nothing.
    """
    try:
        result = _write_bank(session, bank)
        session.commit()
    except Exception:
        session.rollback()
        raise
    return result


def format_refusal(error: InvalidContentError, max_problem_count: int | None = None) -> str:
    """List the first `max_problem_count` problems of a refused publish, or all, and their count."""
    summary = f"Problems: {len(error.problems)}. Nothing was published."
    return "\n".join([*map(str, error.problems[:max_problem_count]), summary])


def _write_bank(session: Session, bank: Bank) -> PublishResult:
    meta = _lock_content_meta(session)
    if problems := find_incompatible_changes(session, bank):
        raise InvalidContentError(problems)

    published_at = _compute_publish_time(meta.published_at)
    added_count = updated_count = 0
    for model, rows in build_rows(bank).items():
        added_rows, updated_rows = _find_changed_rows(session, model, rows)
        _upsert_rows(session, model, added_rows + updated_rows, published_at)
        added_count += len(added_rows)
        updated_count += len(updated_rows)

    if added_count or updated_count:
        session.execute(delete(Passage).where(~exists().where(Question.passage_id == Passage.id)))
        meta.content_version += 1
        meta.published_at = published_at
        # PostgreSQL delivers the notification when the transaction commits.
        session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, "")))
    return PublishResult(
        content_version=meta.content_version, added_count=added_count, updated_count=updated_count
    )


def _lock_content_meta(session: Session) -> ContentMeta:
    session.execute(insert(ContentMeta).on_conflict_do_nothing())
    return session.get_one(
        ContentMeta, CONTENT_META_ID, with_for_update=True, populate_existing=True
    )


def _compute_publish_time(previous_time: datetime | None) -> datetime:
    """Return a time after `previous_time`, the devices' cursor, even if the clock is behind it."""
    now = normalize_timestamp(datetime.now(UTC))
    return max(now, previous_time + timedelta(milliseconds=1)) if previous_time else now


def _find_changed_rows(
    session: Session, model: type[ContentRow], rows: list[ColumnValues]
) -> tuple[list[ColumnValues], list[ColumnValues]]:
    """Return the `rows` that are new, and those that differ from their published row."""
    published_rows = {row["id"]: row for row in session.execute(select(model.__table__)).mappings()}
    added_rows, updated_rows = [], []
    for row in rows:
        published_row = published_rows.get(row["id"])
        if published_row is None:
            added_rows.append(row)
        elif any(published_row[column] != value for column, value in row.items()):
            updated_rows.append(row)
    return added_rows, updated_rows


def _upsert_rows(
    session: Session, model: type[ContentRow], rows: list[ColumnValues], updated_at: datetime
) -> None:
    if not rows:
        return
    rows = [{**row, "updated_at": updated_at} for row in rows]
    statement = insert(model)
    # Assigning a key column would lock the row against the foreign keys of new test sessions.
    assignments: ColumnValues = {
        column: statement.excluded[column] for column in rows[0].keys() - {"id", "source_id"}
    }
    if model is Question:
        assignments["version"] = Question.version + 1
    session.connection().execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=assignments), rows
    )
