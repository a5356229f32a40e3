import logging
from datetime import timedelta

import pytest

from tests.api_client import (
    EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    confirm_password_reset,
    get_error,
    log_in,
    refresh_tokens,
    request_password_reset,
    request_reset_code,
    run_concurrently,
)


@pytest.fixture
def code(clock, client, user, mailer):
    return request_reset_code(client, mailer)


@pytest.fixture
def incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_code_is_mailed_to_the_account(code, mailer):
    assert [message.recipient for message in mailer.messages] == [EMAIL]


def test_unknown_email_gets_the_same_response_as_a_known_one(client, user):
    expected_response = request_password_reset(client)

    response = request_password_reset(client, "unknown@example.com")

    assert (response.status_code, response.json()) == (200, expected_response.json())


def test_unknown_email_gets_no_mail(client, mailer):
    request_password_reset(client, "unknown@example.com")

    assert mailer.messages == []


def test_confirmation_signs_the_user_in(client, user, code):
    refresh_token = confirm_password_reset(client, code).json()["refreshToken"]

    assert refresh_tokens(client, refresh_token).json()["userId"] == user.user_id


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_confirmation_replaces_the_password(client, code, password, expected_status):
    confirm_password_reset(client, code)

    assert log_in(client, password=password).status_code == expected_status


def test_confirmation_revokes_earlier_refresh_tokens(client, user, code):
    confirm_password_reset(client, code)

    assert get_error(refresh_tokens(client, user.refresh_token)) == (401, "invalidToken")


def test_pasted_code_may_have_surrounding_whitespace(client, code):
    assert confirm_password_reset(client, f" {code}\n").status_code == 200


def test_incorrect_code_is_refused(client, incorrect_code):
    assert get_error(confirm_password_reset(client, incorrect_code)) == (400, "invalidResetCode")


def test_code_works_once_even_concurrently(client, code):
    responses = run_concurrently(lambda value: confirm_password_reset(client, value), [code] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_code_expires(client, code, clock):
    clock.shift(timedelta(minutes=16))

    assert get_error(confirm_password_reset(client, code)) == (400, "invalidResetCode")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, incorrect_code, failure_count, expected_status):
    run_concurrently(
        lambda value: confirm_password_reset(client, value), [incorrect_code] * failure_count
    )

    assert confirm_password_reset(client, code).status_code == expected_status


def test_new_code_replaces_the_earlier_code(client, code, incorrect_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: int(incorrect_code))

    request_password_reset(client)

    assert get_error(confirm_password_reset(client, code)) == (400, "invalidResetCode")


@pytest.mark.parametrize("email", ["other@example.com", "unknown@example.com"])
def test_code_is_refused_for_another_email(client, other_user, code, email):
    assert get_error(confirm_password_reset(client, code, email)) == (400, "invalidResetCode")


def test_debug_logs_hold_no_password_token_or_code(client, user, mailer, caplog):
    caplog.set_level(logging.INFO, logger="sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)

    log_in(client)
    refresh_tokens(client, user.refresh_token)
    user.get_stats()
    code = request_reset_code(client, mailer)
    confirm_password_reset(client, code)

    secrets = [PASSWORD, NEW_PASSWORD, "$argon2id$", user.access_token, user.refresh_token, code]
    assert "UPDATE users" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []
