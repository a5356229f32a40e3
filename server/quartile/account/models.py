from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from quartile.auth.models import UserIdKey
from quartile.database import Base


class UserPreferences(Base):
    __tablename__ = "user_preferences"

    user_id: Mapped[UserIdKey]
    exam_date: Mapped[date | None]
    daily_goal: Mapped[int | None]
    revision: Mapped[int] = mapped_column(BigInteger)
