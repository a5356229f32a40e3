"""Encodes and decodes JWTs. The `aud` claim keeps access and refresh tokens apart."""

from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

import jwt

from quartile.config import Settings
from quartile.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
ACCESS_AUDIENCE = "quartile:access"
REFRESH_AUDIENCE = "quartile:refresh"


class RefreshClaims(NamedTuple):
    user_id: UUID
    token_id: UUID


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, "The token is missing, invalid or expired.")


def encode_claims(settings: Settings, claims: dict[str, Any]) -> str:
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_claims(settings: Settings, token: str, audience: str) -> dict[str, Any]:
    secret = settings.jwt_secret.get_secret_value()
    try:
        return jwt.decode(token, secret, [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None


def encode_access_token(settings: Settings, user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(minutes=settings.access_token_ttl_minutes)
    return encode_claims(settings, {"aud": ACCESS_AUDIENCE, "sub": str(user_id), "exp": expires_at})


def decode_access_token(settings: Settings, token: str) -> UUID:
    """Return the id of the user to whom `token` was issued."""
    return UUID(decode_claims(settings, token, ACCESS_AUDIENCE)["sub"])


def encode_refresh_token(settings: Settings, claims: RefreshClaims) -> str:
    """Encode `claims` with no `exp`: the sliding expiry is in the token's database row."""
    return encode_claims(
        settings, {"aud": REFRESH_AUDIENCE, "sub": str(claims.user_id), "jti": str(claims.token_id)}
    )


def decode_refresh_token(settings: Settings, token: str) -> RefreshClaims:
    claims = decode_claims(settings, token, REFRESH_AUDIENCE)
    return RefreshClaims(user_id=UUID(claims["sub"]), token_id=UUID(claims["jti"]))
