"""One-way functions for passwords, reset codes and rate-limit keys."""

import hmac
import unicodedata

from passlib.context import CryptContext

from quartile.config import Settings

# Argon2id with 19 MiB, two passes and one thread, which bounds the cost of concurrent sign-ins.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def normalize_password(password: str) -> str:
    """Give a password one form, because keyboards encode accented letters differently."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None takes the same time and never matches."""
    return PASSWORD_CONTEXT.verify(normalize_password(password), password_hash)


def compute_digest(settings: Settings, value: str) -> str:
    """Compute a keyed digest, from which a database dump alone cannot recover a short `value`."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
