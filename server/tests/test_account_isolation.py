"""Each user endpoint with no token, a deleted account's token and another account's token."""

from uuid import uuid4

import pytest

from quartile.main import build_api
from tests.api_client import get_error
from tests.factories import build_answer, create_questions

USER_ENDPOINTS = [
    (method.upper(), path)
    for path, operations in build_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if operation.get("security") == [{"AccessToken": []}]
]
READ_PATHS = [path for method, path in USER_ENDPOINTS if method == "GET"]

# Each write uses the ids of the first account's session and of its unanswered, flagged question.
WRITES = {
    ("PUT", "/sessions/{id}"): lambda user, session_id, question_id: user.put_session(
        session_id, [question_id], status="completed"
    ),
    ("POST", "/answers"): lambda user, session_id, question_id: user.send_request(
        "POST", "/answers", json={"answers": [build_answer(session_id, question_id)]}
    ),
    ("PUT", "/favourites/{questionId}"): lambda user, _, question_id: user.put_favourite(
        question_id, favourite=False
    ),
    ("PUT", "/reports/{questionId}"): lambda user, _, question_id: user.put_report(question_id),
    ("PUT", "/me/preferences"): lambda user, *_: user.put_preferences(dailyGoal=1),
    ("DELETE", "/me/history"): lambda user, session_id, question_id: user.reset_history(
        [session_id], [question_id], keep_favourites=False
    ),
    ("DELETE", "/me"): lambda user, *_: user.delete_account(),
}


def read_all_data(user):
    return [user.get_json(path) | {"computedAt": None, "peerCount": None} for path in READ_PATHS]


def create_history(user, session, question_id):
    user.take_test(create_questions(session, 50))
    user.put_favourite(question_id)
    user.put_preferences()
    user.reset_history([str(uuid4())])
    return user.create_session([question_id])


def test_only_the_intended_endpoints_need_no_token():
    public_paths = {
        path
        for path, operations in build_api().openapi()["paths"].items()
        if any("security" not in operation for operation in operations.values())
    }

    assert {path for path in public_paths if not path.startswith("/auth/")} == {
        "/health",
        "/content",
    }


@pytest.mark.parametrize(("method", "path"), USER_ENDPOINTS)
def test_endpoint_refuses_a_request_without_a_token(client, method, path):
    response = client.request(method, path.format(id=uuid4(), questionId=uuid4()))

    assert get_error(response) == (401, "invalidToken")


@pytest.mark.parametrize(("method", "path"), USER_ENDPOINTS)
def test_endpoint_refuses_the_token_of_a_deleted_account(user, method, path):
    user.delete_account()

    response = user.send_request(method, path.format(id=uuid4(), questionId=uuid4()))

    assert get_error(response) == (401, "accountDeleted")


def test_reads_show_nothing_of_another_account(user, other_user, session, question_id):
    other_user.take_test([question_id])
    expected_data = read_all_data(other_user)

    create_history(user, session, question_id)

    assert read_all_data(other_user) == expected_data


@pytest.mark.parametrize(
    "endpoint", [endpoint for endpoint in USER_ENDPOINTS if endpoint[0] != "GET"], ids=" ".join
)
@pytest.mark.parametrize("has_same_session_id", [False, True])
def test_write_changes_nothing_of_another_account(
    user, other_user, session, question_id, endpoint, has_same_session_id
):
    session_id = create_history(user, session, question_id)
    expected_data = read_all_data(user)
    if has_same_session_id:
        other_user.put_session(session_id, [question_id])

    WRITES[endpoint](other_user, session_id, question_id).raise_for_status()

    assert read_all_data(user) == expected_data


def test_full_reset_changes_nothing_of_another_account(user, other_user, session, question_id):
    create_history(user, session, question_id)
    expected_data = read_all_data(user)
    other_user.take_test([question_id])

    other_user.send_request("DELETE", "/me/history?keepFavourites=false").raise_for_status()

    assert read_all_data(user) == expected_data
