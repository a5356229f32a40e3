import pytest
from sqlalchemy import select

from quartile.auth.models import User
from tests.api_client import get_error, register_user, run_concurrently


def test_registration_returns_tokens_and_the_account(client):
    response = register_user(client)

    assert response.json().keys() == {"accessToken", "refreshToken", "userId", "email"}


def test_registration_trims_and_lowercases_the_email(client):
    response = register_user(client, email=" Name@Example.com ")

    assert response.json()["email"] == "name@example.com"


def test_password_is_stored_as_an_argon2id_hash(user, session):
    assert session.scalar(select(User.password_hash)).startswith("$argon2id$")


def test_taken_email_is_refused_whatever_its_case(client, user):
    response = register_user(client, email="NAME@example.com")

    assert get_error(response) == (409, "emailTaken")


def test_concurrent_registrations_create_one_account(client):
    responses = run_concurrently(register_user, [client] * 5)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 200), (128, 200), (129, 422)]
)
def test_new_password_has_8_to_128_characters(client, length, expected_status):
    assert register_user(client, password="x" * length).status_code == expected_status


@pytest.mark.parametrize(
    "email",
    ["", "name", "name@", "a@example.com\r\nBcc: b@example.com", "x" * 250 + "@example.com"],
)
def test_malformed_email_is_refused(client, email):
    assert get_error(register_user(client, email=email)) == (422, "invalidRequest")
