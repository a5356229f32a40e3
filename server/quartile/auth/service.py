"""Registration, sign-in and the lifecycle of refresh tokens."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from quartile.auth.hashing import hash_password, verify_password
from quartile.auth.models import RefreshToken, User
from quartile.auth.revisions import AccountDeletedError
from quartile.auth.schemas import AuthResponse, Credentials, NewCredentials
from quartile.auth.tokens import (
    InvalidTokenError,
    RefreshClaims,
    decode_refresh_token,
    encode_access_token,
    encode_refresh_token,
)
from quartile.config import Settings
from quartile.errors import ApiError, ErrorCode


def create_user(session: Session, credentials: NewCredentials) -> User:
    user: User | None = session.scalar(
        insert(User)
        .values(email=credentials.email, password_hash=hash_password(credentials.password))
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "An account with this email already exists.")
    return user


def lock_user_by_email(session: Session, email: str) -> User | None:
    """Find a user and lock the row against a concurrent password change or deletion."""
    return session.scalar(select(User).where(User.email == email).with_for_update())


def authenticate_user(session: Session, credentials: Credentials) -> User:
    user = lock_user_by_email(session, credentials.email)
    is_password_correct = verify_password(
        credentials.password, user.password_hash if user else None
    )
    if user is None or not is_password_correct:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect.")
    return user


def issue_tokens(session: Session, settings: Settings, user: User) -> AuthResponse:
    now = datetime.now(UTC)
    session.execute(
        delete(RefreshToken).where(RefreshToken.user_id == user.id, RefreshToken.expires_at <= now)
    )
    claims = RefreshClaims(user_id=user.id, token_id=uuid4())
    expires_at = now + timedelta(days=settings.refresh_token_ttl_days)
    session.add(RefreshToken(id=claims.token_id, user_id=user.id, expires_at=expires_at))
    return build_auth_response(settings, user, encode_refresh_token(settings, claims))


def refresh_tokens(session: Session, settings: Settings, refresh_token: str) -> AuthResponse:
    """Issue an access token and extend `refresh_token`.

    The refresh token is not rotated, because a lost response would then sign the user out.
    """
    claims = decode_refresh_token(settings, refresh_token)
    user = session.get(User, claims.user_id, with_for_update=True)
    if user is None:
        raise AccountDeletedError
    now = datetime.now(UTC)
    extended_token_id = session.scalar(
        update(RefreshToken)
        .where(RefreshToken.id == claims.token_id, RefreshToken.expires_at > now)
        .values(expires_at=now + timedelta(days=settings.refresh_token_ttl_days))
        .returning(RefreshToken.id)
    )
    if extended_token_id is None:
        raise InvalidTokenError
    return build_auth_response(settings, user, refresh_token)


def revoke_refresh_token(session: Session, settings: Settings, refresh_token: str) -> None:
    claims = decode_refresh_token(settings, refresh_token)
    session.execute(delete(RefreshToken).where(RefreshToken.id == claims.token_id))


def build_auth_response(settings: Settings, user: User, refresh_token: str) -> AuthResponse:
    return AuthResponse(
        access_token=encode_access_token(settings, user.id),
        refresh_token=refresh_token,
        user_id=user.id,
        email=user.email,
    )
