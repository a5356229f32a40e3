import json

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select
from typer.testing import CliRunner

from quartile.__main__ import cli
from quartile.auth.models import User
from quartile.config import SERVER_DIRECTORY, MailSettings, Settings
from quartile.mail.queue import CeleryMailer
from quartile.main import create_app


@pytest.fixture
def production_environment(monkeypatch, database_url):
    for settings_class in (Settings, MailSettings):
        monkeypatch.setitem(settings_class.model_config, "env_file", None)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", "x" * 32)
    monkeypatch.setenv("REDIS_URL", "redis://unused.invalid")
    monkeypatch.setenv("SMTP_URL", "smtp://unused.invalid")
    monkeypatch.setenv("MAIL_FROM", "no-reply@example.com")


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_endpoint_succeeds(client, method):
    assert client.request(method, "/health").status_code == 200


def test_committed_openapi_document_is_current():
    committed_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    result = CliRunner().invoke(cli, ["openapi"])

    assert json.loads(result.stdout) == committed_document, "Run `npm run generate:api`."


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "REDIS_URL", "SMTP_URL", "MAIL_FROM"]
)
def test_production_app_names_a_missing_setting(production_environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_app()


def test_short_secret_is_refused_without_being_printed(production_environment, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(SystemExit, match="JWT_SECRET") as exit_info:
        create_app()

    assert "hunter2" not in str(exit_info.value)


def test_production_app_queues_mail_through_celery(production_environment):
    assert isinstance(create_app().state.mailer, CeleryMailer)


def test_production_app_creates_no_account(production_environment, session):
    with TestClient(create_app()):
        assert session.scalars(select(User)).all() == []


def test_production_app_allows_no_browser_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:5173"})

    assert "Access-Control-Allow-Origin" not in response.headers
