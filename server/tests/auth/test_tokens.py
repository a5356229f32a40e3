from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from quartile.auth.models import RefreshToken
from tests.api_client import get_error, log_in, refresh_tokens


def log_out(client, refresh_token):
    return client.post("/auth/logout", json={"refreshToken": refresh_token})


def test_access_token_expires(clock, user):
    clock.shift(timedelta(minutes=16))

    assert get_error(user.send_request("GET", "/me/stats")) == (401, "invalidToken")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_access_token_without_the_servers_signature_is_refused(user, key, algorithm):
    claims = jwt.decode(user.access_token, options={"verify_signature": False})
    user.access_token = jwt.encode(claims, key, algorithm)

    assert get_error(user.send_request("GET", "/me/stats")) == (401, "invalidToken")


def test_refresh_token_is_not_an_access_token(user):
    user.access_token = user.refresh_token

    assert get_error(user.send_request("GET", "/me/stats")) == (401, "invalidToken")


def test_access_token_is_not_a_refresh_token(client, user):
    assert get_error(refresh_tokens(client, user.access_token)) == (401, "invalidToken")


def test_refresh_replaces_an_expired_access_token(clock, client, user):
    clock.shift(timedelta(days=1))

    user.access_token = refresh_tokens(client, user.refresh_token).json()["accessToken"]

    assert user.send_request("GET", "/me/stats").status_code == 200


def test_refresh_token_survives_a_lost_response(client, user):
    refresh_tokens(client, user.refresh_token)

    response = refresh_tokens(client, user.refresh_token)

    assert response.json()["refreshToken"] == user.refresh_token


def test_unused_refresh_token_expires(clock, client, user):
    clock.shift(timedelta(days=91))

    assert get_error(refresh_tokens(client, user.refresh_token)) == (401, "invalidToken")


def test_refresh_extends_the_expiry(clock, client, user):
    clock.shift(timedelta(days=60))
    refresh_tokens(client, user.refresh_token)
    clock.shift(timedelta(days=60))

    assert refresh_tokens(client, user.refresh_token).status_code == 200


def test_login_deletes_expired_refresh_tokens(clock, client, user, session):
    clock.shift(timedelta(days=91))

    log_in(client)

    assert session.scalar(select(func.count(RefreshToken.id))) == 1


def test_logout_revokes_the_refresh_token(client, user):
    log_out(client, user.refresh_token)

    assert get_error(refresh_tokens(client, user.refresh_token)) == (401, "invalidToken")


def test_logout_keeps_other_devices_signed_in(client, user):
    other_refresh_token = log_in(client).json()["refreshToken"]

    log_out(client, user.refresh_token)

    assert refresh_tokens(client, other_refresh_token).status_code == 200


def test_repeated_logout_is_acknowledged(client, user):
    log_out(client, user.refresh_token)

    assert log_out(client, user.refresh_token).json() == {"ok": True}
