from fastapi import APIRouter, BackgroundTasks

from quartile.auth import password_reset, service
from quartile.auth.rate_limits import RequestRateLimiter
from quartile.auth.schemas import (
    AuthResponse,
    Credentials,
    NewCredentials,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
)
from quartile.config import AppSettings
from quartile.database import DatabaseSession
from quartile.mail.mailer import AppMailer
from quartile.schemas import Acknowledgement

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register")
def register_user(
    body: NewCredentials,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> AuthResponse:
    """Create an account and sign in to it."""
    rate_limiter.count_registration()
    user = service.create_user(session, body)
    response = service.issue_tokens(session, settings, user)
    session.commit()
    return response


@router.post("/login")
def log_in(
    body: Credentials,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> AuthResponse:
    """Exchange an email and password for tokens."""
    rate_limiter.count_login(body.email)
    user = service.authenticate_user(session, body)
    rate_limiter.clear_login_count(body.email)
    response = service.issue_tokens(session, settings, user)
    session.commit()
    return response


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> AuthResponse:
    """Issue a new access token and extend the refresh token, which stays the same."""
    response = service.refresh_tokens(session, settings, body.refresh_token)
    session.commit()
    return response


@router.post("/logout")
def log_out(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> Acknowledgement:
    """Revoke a refresh token."""
    service.revoke_refresh_token(session, settings, body.refresh_token)
    session.commit()
    return Acknowledgement()


@router.post("/password-reset")
def request_password_reset(
    body: PasswordResetRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
    mailer: AppMailer,
    background_tasks: BackgroundTasks,
) -> Acknowledgement:
    """Mail a reset code. The response is the same whether or not the email has an account."""
    rate_limiter.count_reset_request(body.email)
    code = password_reset.create_reset_code(session, settings, body.email)
    session.commit()
    if code is not None:
        # Runs after the response, so that the mailer's latency or failure reveals no account.
        background_tasks.add_task(
            mailer.send_message, password_reset.build_reset_message(body.email, code)
        )
    return Acknowledgement()


@router.post("/password-reset/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> AuthResponse:
    """Set a new password, revoke the earlier refresh tokens and sign in."""
    rate_limiter.count_reset_confirmation()
    user = password_reset.reset_password(session, settings, body)
    rate_limiter.clear_login_count(body.email)
    response = service.issue_tokens(session, settings, user)
    session.commit()
    return response
