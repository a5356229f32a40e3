from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from quartile.database import Base

# The first primary-key column of a table of user data. Deleting the user deletes its rows.
UserIdKey = Annotated[
    UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Incremented by each write to the user's data. Devices use it as their sync cursor.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class RefreshToken(Base):
    """The revocable record of a refresh JWT, whose `jti` claim is `id`."""

    __tablename__ = "refresh_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    user_id: Mapped[UserIdKey]
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed digest, so that the table holds no email or IP address.
    key_digest: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
