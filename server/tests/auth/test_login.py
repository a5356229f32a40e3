from tests.api_client import get_error, log_in, register_user


def test_login_returns_an_access_token_that_authenticates(client, user):
    user.access_token = log_in(client).json()["accessToken"]

    assert user.send_request("GET", "/me/stats").status_code == 200


def test_login_ignores_case_and_surrounding_spaces_in_the_email(client, user):
    response = log_in(client, email=" Name@Example.com ")

    assert response.json()["userId"] == user.user_id


def test_login_accepts_either_unicode_form_of_an_accented_password(client):
    register_user(client, password="caf\u00e9 password")

    response = log_in(client, password="cafe\u0301 password")

    assert response.status_code == 200


def test_incorrect_password_is_refused(client, user):
    assert get_error(log_in(client, password="short")) == (401, "invalidCredentials")


def test_unknown_email_gets_the_same_response_as_an_incorrect_password(client, user):
    expected_body = log_in(client, password="incorrect").json()

    response = log_in(client, email="unknown@example.com")

    assert response.json() == expected_body
