"""Fixed-window rate limits. The counters are in PostgreSQL, so all processes share them."""

import math
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert

from quartile.auth.dependencies import ClientAddress
from quartile.auth.hashing import compute_digest
from quartile.auth.models import RateLimitCounter
from quartile.config import AppSettings
from quartile.database import DatabaseSession
from quartile.errors import ApiError, ErrorCode

CLEANUP_BATCH_SIZE = 100


class RateLimiter:
    """Counts one request's attempts. Each `count_` method raises `rateLimited` past its limit."""

    def __init__(
        self, session: DatabaseSession, settings: AppSettings, address: ClientAddress
    ) -> None:
        self.session = session
        self.settings = settings
        self.address = address

    def count_registration(self) -> None:
        self._count_attempt(
            f"registration-address:{self.address}", self.settings.registration_limit_per_address
        )

    def count_login(self, email: str) -> None:
        self._count_attempt(f"login-address:{self.address}", self.settings.login_limit_per_address)
        self._count_attempt(f"login-email:{email}", self.settings.login_limit_per_email)

    def clear_login_count(self, email: str) -> None:
        """Restart the count of `email` after a success, so that only failures add up."""
        key_digest = compute_digest(self.settings, f"login-email:{email}")
        self.session.execute(delete(RateLimitCounter).filter_by(key_digest=key_digest))

    def count_reset_request(self, email: str) -> None:
        self._count_attempt(
            f"reset-request-address:{self.address}", self.settings.password_reset_limit_per_address
        )
        # Each new code allows new guesses, so this limit has a longer window than the others.
        self._count_attempt(
            f"reset-request-email:{email}",
            self.settings.password_reset_daily_limit_per_email,
            window=timedelta(days=1),
        )

    def count_reset_confirmation(self) -> None:
        self._count_attempt(
            f"reset-confirmation-address:{self.address}",
            self.settings.password_reset_limit_per_address,
        )

    def _count_attempt(self, key: str, limit: int, window: timedelta | None = None) -> None:
        now = datetime.now(UTC)
        window_end = now + (window or timedelta(seconds=self.settings.rate_limit_window_seconds))
        is_expired = RateLimitCounter.expires_at <= now
        next_count = RateLimitCounter.attempt_count + 1
        attempt_count, expires_at = self.session.execute(
            insert(RateLimitCounter)
            .values(
                key_digest=compute_digest(self.settings, key),
                attempt_count=1,
                expires_at=window_end,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_digest],
                set_={
                    "attempt_count": case((is_expired, 1), else_=next_count),
                    "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        ).one()
        self._delete_expired_counters(now)
        # The attempt counts even if the rest of the request fails.
        self.session.commit()

        if attempt_count > limit:
            retry_after_seconds = math.ceil((expires_at - now).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"Too many attempts. Retry in {retry_after_seconds} seconds.",
                headers={"Retry-After": str(retry_after_seconds)},
            )

    def _delete_expired_counters(self, now: datetime) -> None:
        expired_digests = (
            select(RateLimitCounter.key_digest)
            .where(RateLimitCounter.expires_at <= now)
            .limit(CLEANUP_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        self.session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.key_digest.in_(expired_digests))
        )


RequestRateLimiter = Annotated[RateLimiter, Depends()]
