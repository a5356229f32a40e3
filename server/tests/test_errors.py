import pytest
from fastapi.testclient import TestClient

from quartile.body_limit import MAX_BODY_BYTES
from tests.api_client import get_error, register_user


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "notFound")


def test_unsupported_method_has_the_error_shape(client):
    assert get_error(client.get("/answers")) == (405, "methodNotAllowed")


def test_validation_error_names_the_field_but_not_its_value(client):
    response = register_user(client, password="hunter2")

    expected_message = "body.password: String should have at least 8 characters"
    assert response.json() == {"error": {"code": "invalidRequest", "message": expected_message}}


def test_unexpected_exception_reveals_no_detail(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json()["error"] == {
        "code": "internalError",
        "message": "Internal server error.",
    }


def test_body_at_the_size_limit_is_accepted(user):
    body = b'{"answers": []}'.ljust(MAX_BODY_BYTES)

    assert user.send_request("POST", "/answers", content=body).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_the_size_limit_is_refused(user, is_chunked):
    body = b'{"answers": []}'.ljust(MAX_BODY_BYTES + 1)

    response = user.send_request("POST", "/answers", content=iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "payloadTooLarge")
