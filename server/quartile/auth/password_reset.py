"""Password reset with a mailed code that expires, works once and allows few attempts."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from quartile.auth.hashing import compute_digest, hash_password
from quartile.auth.models import PasswordResetCode, RefreshToken, User
from quartile.auth.schemas import RESET_CODE_LENGTH, PasswordResetConfirmation
from quartile.auth.service import lock_user_by_email
from quartile.config import Settings
from quartile.errors import ApiError, ErrorCode
from quartile.mail.mailer import MailMessage

CODE_TTL_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5


class InvalidResetCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_RESET_CODE, "The code is incorrect or has expired.")


def compute_code_digest(settings: Settings, user: User, code: str) -> str:
    return compute_digest(settings, f"reset-code:{user.id}:{code}")


def create_reset_code(session: Session, settings: Settings, email: str) -> str | None:
    """Replace the account's reset code and return it. Return None if `email` has no account."""
    user = lock_user_by_email(session, email)
    if user is None:
        return None
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    session.merge(
        PasswordResetCode(
            user_id=user.id,
            code_digest=compute_code_digest(settings, user, code),
            failed_attempt_count=0,
            expires_at=datetime.now(UTC) + timedelta(minutes=CODE_TTL_MINUTES),
        )
    )
    return code


def build_reset_message(email: str, code: str) -> MailMessage:
    return MailMessage(
        recipient=email,
        subject="Reset your Quartile password",
        body=(
            f"Your Quartile code is {code}.\n\n"
            "Enter it in the app to choose a new password.\n"
            f"It works once and expires in {CODE_TTL_MINUTES} minutes.\n\n"
            "If you didn't ask for it, ignore this email. Your password hasn't changed.\n"
        ),
    )


def reset_password(
    session: Session, settings: Settings, confirmation: PasswordResetConfirmation
) -> User:
    """Consume the code, set the new password and revoke all of the user's refresh tokens."""
    user = lock_user_by_email(session, confirmation.email)
    if user is None:
        raise InvalidResetCodeError
    reset_code = session.get(PasswordResetCode, user.id)
    if (
        reset_code is None
        or reset_code.expires_at <= datetime.now(UTC)
        or reset_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise InvalidResetCodeError

    submitted_digest = compute_code_digest(settings, user, confirmation.code)
    if not secrets.compare_digest(submitted_digest, reset_code.code_digest):
        reset_code.failed_attempt_count += 1
        session.commit()  # The exception would otherwise roll the count back.
        raise InvalidResetCodeError

    user.password_hash = hash_password(confirmation.password)
    session.delete(reset_code)
    session.execute(delete(RefreshToken).where(RefreshToken.user_id == user.id))
    return user
