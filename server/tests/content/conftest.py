import pytest

from quartile.content.publishing import publish_content
from quartile.content.source.checker import load_bank
from tests.content.builders import ContentDirectory


@pytest.fixture
def directory(tmp_path):
    return ContentDirectory(tmp_path / "content")


@pytest.fixture
def publish_directory(session, directory):
    return lambda: publish_content(session, load_bank(directory.path))


@pytest.fixture
def download_content(client):
    return lambda **params: client.get("/content", params=params).raise_for_status().json()
