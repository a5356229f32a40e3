"""Reads the records that changed after a revision, one page at a time."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, select, union_all
from sqlalchemy.orm import Session

from quartile.account.models import UserPreferences
from quartile.account.schemas import Preferences
from quartile.auth.revisions import get_revision
from quartile.content.models import Question
from quartile.database import begin_snapshot
from quartile.progress.models import FavouriteRow, SessionTombstoneRow, TestItemRow, TestSessionRow
from quartile.progress.schemas import Favourite, ProgressPage, TestItem, TestSession

# A page ends with the revision of this record, so it exceeds the count to keep a revision whole.
PAGE_RECORD_COUNT = 100

SyncedModel = type[TestSessionRow | FavouriteRow | SessionTombstoneRow | UserPreferences]
SYNCED_MODELS: list[SyncedModel] = [
    TestSessionRow,
    FavouriteRow,
    SessionTombstoneRow,
    UserPreferences,
]


def load_progress_page(session: Session, user_id: UUID, after_revision: int) -> ProgressPage:
    begin_snapshot(session)
    latest_revision = get_revision(session, user_id)
    if after_revision >= latest_revision:
        return ProgressPage(revision=latest_revision)
    end_revision = find_page_end_revision(session, user_id, after_revision) or latest_revision

    def build_page_filter(model: SyncedModel) -> ColumnElement[bool]:
        return and_(
            model.user_id == user_id, model.revision.between(after_revision + 1, end_revision)
        )

    session_rows = session.scalars(
        select(TestSessionRow)
        .where(build_page_filter(TestSessionRow))
        .order_by(TestSessionRow.revision, TestSessionRow.id)
    ).all()
    items_by_session_id = load_items(session, user_id, [row.id for row in session_rows])
    favourite_rows = session.scalars(
        select(FavouriteRow)
        .where(build_page_filter(FavouriteRow))
        .order_by(FavouriteRow.revision, FavouriteRow.question_id)
    )
    deleted_session_ids = session.scalars(
        select(SessionTombstoneRow.session_id).where(build_page_filter(SessionTombstoneRow))
    )
    preferences = session.scalar(select(UserPreferences).where(build_page_filter(UserPreferences)))

    return ProgressPage(
        revision=end_revision,
        has_more=end_revision < latest_revision,
        sessions=[build_test_session(row, items_by_session_id[row.id]) for row in session_rows],
        favourites=[Favourite.model_validate(row) for row in favourite_rows],
        deleted_session_ids=list(deleted_session_ids),
        preferences=Preferences.model_validate(preferences) if preferences else None,
    )


def find_page_end_revision(session: Session, user_id: UUID, after_revision: int) -> int | None:
    """Return the revision that fills a page, or None if the changes are fewer than a page."""
    revisions = union_all(
        *(
            select(model.revision).where(model.user_id == user_id, model.revision > after_revision)
            for model in SYNCED_MODELS
        )
    )
    return session.scalar(revisions.order_by("revision").offset(PAGE_RECORD_COUNT - 1).limit(1))


def load_items(
    session: Session, user_id: UUID, session_ids: list[UUID]
) -> dict[UUID, list[TestItem]]:
    is_single_choice = Question.format == "singleChoice"
    rows = session.execute(
        select(
            TestItemRow.session_id,
            TestItemRow.position,
            TestItemRow.question_id,
            TestItemRow.choice_order,
            # PostgreSQL arrays start at index 1.
            case((is_single_choice, TestItemRow.picked_choice_ids[1])).label("picked_choice_id"),
            case((~is_single_choice, TestItemRow.picked_choice_ids)).label("picked_choice_ids"),
            TestItemRow.correct,
            TestItemRow.answered_at,
            TestItemRow.local_date,
            TestItemRow.duration_ms,
        )
        .join_from(TestItemRow, Question)
        .where(TestItemRow.user_id == user_id, TestItemRow.session_id.in_(session_ids))
        .order_by(TestItemRow.position)
    )
    items_by_session_id = defaultdict(list)
    for row in rows.all():
        items_by_session_id[row.session_id].append(TestItem.model_validate(row._asdict()))
    return items_by_session_id


def build_test_session(row: TestSessionRow, items: list[TestItem]) -> TestSession:
    unanswered_positions = (item.position for item in items if item.answered_at is None)
    return TestSession(
        id=row.id,
        subject_ids=row.subject_ids,
        requested_count=row.requested_count,
        mode=row.mode,
        source_session_id=row.source_session_id,
        retake_kind=row.retake_kind,
        status=row.status,
        started_at=row.started_at,
        completed_at=row.completed_at,
        current_index=next(unanswered_positions, len(items)),
        items=items,
    )
