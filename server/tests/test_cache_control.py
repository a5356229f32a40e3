import pytest

from tests.api_client import register_user


@pytest.mark.parametrize("path", ["/content", "/me/progress", "/unknown"])
def test_read_response_forbids_caching(user, path):
    assert user.send_request("GET", path).headers["Cache-Control"] == "no-store"


def test_response_with_tokens_forbids_caching(client):
    assert register_user(client).headers["Cache-Control"] == "no-store"
