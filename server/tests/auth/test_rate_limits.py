from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from quartile.auth.models import RateLimitCounter
from quartile.main import create_app
from tests.api_client import (
    NEW_PASSWORD,
    confirm_password_reset,
    get_error,
    log_in,
    register_user,
    request_password_reset,
    request_reset_code,
    run_concurrently,
)


@pytest.fixture
def exhausted_login_limit(clock, settings, client, user):
    settings.login_limit_per_email = 1
    log_in(client, password="incorrect")


@pytest.mark.parametrize(
    ("setting_name", "send_request"),
    [
        ("registration_limit_per_address", register_user),
        ("login_limit_per_address", log_in),
        ("password_reset_limit_per_address", request_password_reset),
        (
            "password_reset_limit_per_address",
            lambda client, email: confirm_password_reset(client, "123456", email),
        ),
    ],
)
def test_address_limit_spans_emails(client, settings, setting_name, send_request):
    setattr(settings, setting_name, 1)
    send_request(client, "first@example.com")

    response = send_request(client, "second@example.com")

    assert get_error(response) == (429, "rateLimited")


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 401),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 401),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 401),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_address_limit_applies_to_an_ipv4_address_or_ipv6_subnet(
    app, settings, first_host, second_host, expected_status
):
    settings.login_limit_per_address = 1
    with TestClient(app, client=(first_host, 1)) as first_client:
        log_in(first_client)

    with TestClient(app, client=(second_host, 1)) as second_client:
        response = log_in(second_client)

    assert response.status_code == expected_status


def test_email_limit_spans_addresses_and_app_instances(exhausted_login_limit, settings, mailer):
    with TestClient(create_app(settings, mailer), client=("192.0.2.1", 1)) as other_client:
        response = log_in(other_client)

    assert get_error(response) == (429, "rateLimited")


def test_email_limit_does_not_affect_other_emails(exhausted_login_limit, client, other_user):
    assert log_in(client, email="other@example.com").status_code == 200


def test_retry_after_is_the_remainder_of_the_window(exhausted_login_limit, client, clock):
    clock.shift(timedelta(minutes=5))

    assert log_in(client).headers["Retry-After"] == "600"


def test_limit_restarts_after_the_window(exhausted_login_limit, client, clock):
    clock.shift(timedelta(minutes=16))

    assert log_in(client).status_code == 200


def test_password_reset_restarts_the_email_limit(exhausted_login_limit, client, mailer):
    confirm_password_reset(client, request_reset_code(client, mailer))

    assert log_in(client, password=NEW_PASSWORD).status_code == 200


def test_successful_logins_do_not_count_towards_the_email_limit(client, settings, user):
    settings.login_limit_per_email = 1
    log_in(client)

    assert log_in(client).status_code == 200


def test_concurrent_attempts_do_not_exceed_the_limit(client, settings):
    settings.login_limit_per_email = 3

    responses = run_concurrently(log_in, [client] * 8)

    assert sorted(response.status_code for response in responses) == [401] * 3 + [429] * 5


def test_reset_limit_of_an_email_lasts_a_day(client, settings, clock):
    settings.password_reset_daily_limit_per_email = 1
    request_password_reset(client)
    clock.shift(timedelta(hours=23))

    assert get_error(request_password_reset(client)) == (429, "rateLimited")


def test_expired_counters_are_deleted(client, session, clock):
    log_in(client)
    clock.shift(timedelta(minutes=16))

    register_user(client)

    assert session.scalar(select(func.count(RateLimitCounter.key_digest))) == 1
