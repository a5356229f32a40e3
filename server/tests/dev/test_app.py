import re

import pytest

from dev.app import create_dev_app
from tests.api_client import request_password_reset


@pytest.fixture
def app(settings):
    return create_dev_app(settings)


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("http://localhost:5173", 200),
        ("http://127.0.0.1:41234", 200),
        ("http://localhost.example.com", 400),
    ],
)
def test_cors_allows_only_loopback_origins(client, origin, expected_status):
    headers = {"Origin": origin, "Access-Control-Request-Method": "DELETE"}

    assert client.options("/me", headers=headers).status_code == expected_status


def test_mail_is_printed(client, user, capsys):
    request_password_reset(client)

    assert re.search(r"Mail to name@example.com: .*\n.* code is \d{6}", capsys.readouterr().out)
