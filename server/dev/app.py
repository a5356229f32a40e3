"""The API as developers run it: local default settings, printed mail and CORS for the preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import PositiveInt, SecretStr

from quartile.config import DatabaseUrl, Settings
from quartile.mail.mailer import MailMessage
from quartile.main import create_app

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
# End-to-end suites send every request from the loopback address.
LIMIT_PER_ADDRESS = 1_000_000


class DevSettings(Settings):
    database_url: DatabaseUrl = "postgresql://localhost/quartile_dev"
    jwt_secret: SecretStr = SecretStr("jwt-secret-for-local-development-only")
    login_limit_per_address: PositiveInt = LIMIT_PER_ADDRESS
    registration_limit_per_address: PositiveInt = LIMIT_PER_ADDRESS
    password_reset_limit_per_address: PositiveInt = LIMIT_PER_ADDRESS


class PrintingMailer:
    def send_message(self, message: MailMessage) -> None:
        print(f"Mail to {message.recipient}: {message.subject}\n{message.body}", flush=True)


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, PrintingMailer())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
