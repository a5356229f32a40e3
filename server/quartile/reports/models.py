from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from quartile.auth.models import UserIdKey
from quartile.content.models import Question
from quartile.database import Base
from quartile.reports.schemas import ReportReason


class QuestionReport(Base):
    __tablename__ = "question_reports"

    user_id: Mapped[UserIdKey]
    question_id: Mapped[UUID] = mapped_column(ForeignKey("questions.id"), primary_key=True)
    reason: Mapped[ReportReason] = mapped_column(Text)
    comment: Mapped[str | None]
    reported_at: Mapped[datetime]

    question: Mapped[Question] = relationship(lazy="raise", viewonly=True)
