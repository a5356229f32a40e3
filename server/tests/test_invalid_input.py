"""No input causes a server error. The test client re-raises any unhandled exception."""

import json
from functools import reduce
from operator import getitem
from urllib.parse import quote
from uuid import uuid4

import hypothesis
import pytest
from hypothesis import HealthCheck, given, strategies

from tests.api_client import EMAIL, PASSWORD, PREFERENCES, get_error
from tests.factories import build_answer, build_session_body

EXTREME_VALUES = [
    "",
    "password\0",
    "password\ud800",
    "\udfff@example.com",
    "x" * 100_000,
    "0000-01-01",
    "0000-01-01T00:00:00Z",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "+275760-09-13T00:00:00.000Z",
    "2027-01-04T09:00:00",
    -1,
    2**31,
    10**400,
    float("inf"),
    float("nan"),
    None,
    {"\ud800": []},
]
JSON_VALUES = strategies.recursive(
    strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(strategies.characters())
    | strategies.uuids().map(str)
    | strategies.dates().map(str)
    | strategies.datetimes().map(lambda value: f"{value.isoformat()}Z"),
    lambda values: strategies.lists(values) | strategies.dictionaries(strategies.text(), values),
    max_leaves=4,
)
URL_TEMPLATES = [
    ("GET", "/content?since={}"),
    ("GET", "/me/progress?afterRevision={}"),
    ("DELETE", "/me/history?keepFavourites={}"),
    ("PUT", "/sessions/{}"),
    ("PUT", "/favourites/{}"),
    ("PUT", "/reports/{}"),
]

property_settings = hypothesis.settings(
    max_examples=200,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture(autouse=True)
def raised_rate_limits(settings):
    for name in type(settings).model_fields:
        if "_limit_per_" in name:
            setattr(settings, name, 1_000_000)


@pytest.fixture
def request_builders(user, question_id):
    """For each endpoint with a JSON body, a function that returns a valid (method, path, body)."""

    def build_answers_body():
        session_id = user.create_session([question_id])
        answer = build_answer(
            session_id, question_id, pickedChoiceIds=["a"], localDate="2027-01-04", durationMs=1
        )
        return {"answers": [answer]}

    credentials = {"email": EMAIL, "password": PASSWORD}
    session_body = build_session_body([question_id], sourceSessionId=None, completedAt=None)
    reset_body = {"sessionIds": [str(uuid4())], "favouriteQuestionIds": [question_id]}
    return [
        lambda: ("POST", "/auth/register", credentials),
        lambda: ("POST", "/auth/login", credentials),
        lambda: ("POST", "/auth/refresh", {"refreshToken": user.refresh_token}),
        lambda: ("POST", "/auth/logout", {"refreshToken": user.refresh_token}),
        lambda: ("POST", "/auth/password-reset", {"email": EMAIL}),
        lambda: ("POST", "/auth/password-reset/confirm", {**credentials, "code": "123456"}),
        lambda: ("PUT", f"/sessions/{uuid4()}", session_body),
        lambda: ("POST", "/answers", build_answers_body()),
        lambda: ("PUT", f"/favourites/{question_id}", {"favourite": True}),
        lambda: ("PUT", f"/reports/{question_id}", {"reason": "typo", "comment": "Comment"}),
        lambda: ("PUT", "/me/preferences", PREFERENCES),
        lambda: ("DELETE", "/me/history?keepFavourites=false", reset_body),
    ]


def iterate_field_paths(value):
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield (key,)
            yield from ((key, *path) for path in iterate_field_paths(value[key]))


def send_with_replaced_field(user, build_request, field_path, value):
    method, path, valid_body = build_request()
    body = json.loads(json.dumps(valid_body))
    reduce(getitem, field_path[:-1], body)[field_path[-1]] = value
    return user.send_request(method, path, content=json.dumps(body))


@pytest.fixture
def request_fields(request_builders):
    """Every field of every request body, as (request builder, field path)."""
    return [
        (build_request, field_path)
        for build_request in request_builders
        for field_path in iterate_field_paths(build_request()[2])
    ]


@pytest.mark.parametrize("value", EXTREME_VALUES, ids=lambda value: ascii(value)[:30])
def test_extreme_value_in_any_body_field_causes_no_server_error(user, request_fields, value):
    responses = [send_with_replaced_field(user, *field, value) for field in request_fields]

    assert max(response.status_code for response in responses) < 500


@property_settings
@given(data=strategies.data(), value=JSON_VALUES)
def test_arbitrary_value_in_a_body_field_causes_no_server_error(user, request_fields, data, value):
    field = data.draw(strategies.sampled_from(request_fields))

    assert send_with_replaced_field(user, *field, value).status_code < 500


@pytest.mark.parametrize(("method", "url_template"), URL_TEMPLATES)
def test_extreme_value_in_a_url_causes_no_server_error(user, method, url_template):
    parameters = [quote(str(value)[:5000], errors="surrogatepass") for value in EXTREME_VALUES]

    responses = [user.send_request(method, url_template.format(value)) for value in parameters]

    assert max(response.status_code for response in responses) < 500


@property_settings
@given(token=strategies.binary())
def test_arbitrary_bearer_token_is_refused(client, token):
    response = client.get("/me/stats", headers={b"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "invalidToken")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 100_000],
    ids=["empty", "truncated", "invalid encoding", "deeply nested", "huge integer"],
)
def test_malformed_json_is_refused(user, body):
    assert get_error(user.send_request("POST", "/answers", content=body)) == (422, "invalidRequest")
