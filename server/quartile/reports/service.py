from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from quartile.auth.revisions import increment_revision
from quartile.content.models import Question
from quartile.reports.models import QuestionReport
from quartile.reports.schemas import ReportRequest


def save_report(session: Session, user_id: UUID, question_id: UUID, report: ReportRequest) -> None:
    increment_revision(session, user_id)
    session.merge(
        QuestionReport(
            user_id=user_id,
            question_id=question_id,
            reason=report.reason,
            comment=report.comment,
            reported_at=datetime.now(UTC),
        )
    )


def list_reports(session: Session, since: datetime | None) -> Sequence[QuestionReport]:
    """Return the reports made at or after `since`, newest first."""
    statement = (
        select(QuestionReport)
        .options(joinedload(QuestionReport.question).load_only(Question.source_id))
        .order_by(QuestionReport.reported_at.desc())
    )
    if since is not None:
        statement = statement.where(QuestionReport.reported_at >= since)
    return session.scalars(statement).all()
