import pytest
from sqlalchemy import text

from quartile.database import build_connection_parameters


@pytest.mark.parametrize(
    ("url_password", "expected_password"), [("a/b", "a/b"), ("a%2Fb", "a/b"), ("a%zz", "a%zz")]
)
def test_url_password_may_hold_special_characters(url_password, expected_password):
    parameters = build_connection_parameters(f"postgresql://user:{url_password}@host/database")

    assert parameters["password"] == expected_password


def test_url_parameter_overrides_a_default():
    parameters = build_connection_parameters("postgresql://host/database?connect_timeout=30")

    assert parameters["connect_timeout"] == "30"


def test_idle_transaction_timeout_survives_a_rollback(session):
    session.connection()
    session.rollback()

    assert session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "1min"
