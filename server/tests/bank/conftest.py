import pytest

from quartile.config import SERVER_DIRECTORY
from quartile.content.source.checker import check_bank

CONTENT_DIRECTORY = SERVER_DIRECTORY.parent / "content"


@pytest.fixture(scope="session")
def check_result():
    return check_bank(CONTENT_DIRECTORY)


@pytest.fixture(scope="session")
def bank(check_result):
    """The readable items. An invalid file fails only the tests of its own subject."""
    return check_result[0]


@pytest.fixture(scope="session")
def problems(check_result):
    return check_result[1]


@pytest.fixture(scope="session")
def active_entries(bank):
    return [entry for entry in bank.questions if not entry.item.retired]


@pytest.fixture
def entries(active_entries, subject_id):
    """The active entries of the test's `subject_id` parameter."""
    subject_entries = [entry for entry in active_entries if entry.subject_id == subject_id]
    if not subject_entries:
        pytest.fail(f"{subject_id} has no readable question.", pytrace=False)
    return subject_entries


@pytest.fixture
def questions(entries):
    return [entry.item for entry in entries]
