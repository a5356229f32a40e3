"""Reads and increments `users.revision`, which orders all writes to one user's data."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from quartile.auth.models import User
from quartile.errors import ApiError, ErrorCode

SELECT_REVISION = select(User.revision).where(User.id == bindparam("user_id"))
INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(revision=User.revision + 1)
    .returning(User.revision)
)


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "The token's account has been deleted.")


def get_revision(session: Session, user_id: UUID) -> int:
    """Return the user's revision, or raise `AccountDeletedError`."""
    revision = session.connection().scalar(SELECT_REVISION, {"user_id": user_id})
    if revision is None:
        raise AccountDeletedError
    return revision


def increment_revision(session: Session, user_id: UUID) -> int:
    """Lock the user's row until the transaction ends, and return the new revision.

    Every write to user data calls this first, so one user's writes commit in revision order.
    """
    revision = session.connection().scalar(INCREMENT_REVISION, {"user_id": user_id})
    if revision is None:
        raise AccountDeletedError
    return revision
