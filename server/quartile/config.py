"""Settings, read from the environment or from `server/.env`."""

from pathlib import Path
from typing import Annotated, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    AnyUrl,
    Field,
    NameEmail,
    PositiveInt,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MIN_SECRET_LENGTH = 32

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_file_encoding="utf-8-sig",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    """The settings of migrations and command-line tools."""

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    """The settings of the API. `docs/deployment.md` describes each."""

    jwt_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    publisher_token: SecretStr | None = None
    database_pool_size: PositiveInt = 10

    access_token_ttl_minutes: PositiveInt = 15
    refresh_token_ttl_days: PositiveInt = 90

    rate_limit_window_seconds: PositiveInt = 900
    login_limit_per_address: PositiveInt = 100
    login_limit_per_email: PositiveInt = 10
    registration_limit_per_address: PositiveInt = 30
    password_reset_limit_per_address: PositiveInt = 30
    password_reset_daily_limit_per_email: PositiveInt = 5


class MailSettings(EnvironmentSettings):
    """The settings of the mail queue and its worker."""

    redis_url: RedisDsn = Field(repr=False)
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ] = Field(repr=False)
    mail_from: NameEmail


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit with a message that names each missing or invalid setting."""
    try:
        return settings_class()
    except ValidationError as error:
        descriptions = "; ".join(
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        )
        raise SystemExit(
            f"Invalid settings ({descriptions}). Set them in the environment or in server/.env."
        ) from None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
