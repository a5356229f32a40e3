import pytest
from pydantic import SecretStr

from quartile.content.upload import MAX_FILE_BYTES, MAX_FILE_COUNT
from tests.api_client import get_error
from tests.content.builders import QUESTION_FILE_NAME, build_question

PUBLISHER_TOKEN = "publisher-token-that-only-the-tests-use"


@pytest.fixture(autouse=True)
def set_publisher_token(settings):
    settings.publisher_token = SecretStr(PUBLISHER_TOKEN)


def read_files(directory):
    return [
        (path.relative_to(directory.path).as_posix(), path.read_bytes())
        for path in directory.path.rglob("*.*")
    ]


def upload_files(client, files, token=PUBLISHER_TOKEN):
    return client.post(
        "/publisher/content",
        files=[("files", file) for file in files],
        headers={"Authorization": f"Bearer {token}".encode()} if token else {},
    )


def test_upload_publishes_the_files(client, directory, download_content):
    response = upload_files(client, read_files(directory))

    assert response.json() == {"contentVersion": 1, "addedCount": 4, "updatedCount": 0}
    assert len(download_content()["questions"]) == 1


def test_upload_of_a_published_directory_changes_nothing(client, directory, publish_directory):
    publish_directory()

    response = upload_files(client, read_files(directory))

    assert response.json() == {"contentVersion": 1, "addedCount": 0, "updatedCount": 0}


def test_upload_is_off_without_a_configured_token(client, directory, settings):
    settings.publisher_token = None

    assert get_error(upload_files(client, read_files(directory))) == (404, "notFound")


@pytest.mark.parametrize("token", [None, "incorrect", PUBLISHER_TOKEN[:-1], "tökén"])
def test_upload_needs_the_publisher_token(client, directory, token):
    assert get_error(upload_files(client, read_files(directory), token)) == (401, "invalidToken")


def test_token_is_checked_before_the_body_is_parsed(client):
    response = client.post(
        "/publisher/content", content=b"malformed", headers={"Content-Type": "multipart/form-data"}
    )

    assert get_error(response) == (401, "invalidToken")


def test_invalid_file_names_the_file_the_question_and_the_cause(client, directory):
    directory.write_questions(build_question(rationale=None))

    response = upload_files(client, read_files(directory))

    assert get_error(response) == (422, "invalidContent")
    assert response.json()["error"]["message"].splitlines() == [
        f"{QUESTION_FILE_NAME}:4: algebra-001: Field 'rationale' is missing.",
        "Problems: 1. Nothing was published.",
    ]


def test_partial_upload_changes_nothing(client, directory, publish_directory, download_content):
    publish_directory()
    expected_content = download_content()
    (directory.path / QUESTION_FILE_NAME).unlink()
    directory.write_tip("Edited.")

    response = upload_files(client, read_files(directory))

    assert get_error(response) == (422, "invalidContent")
    assert download_content() == expected_content


@pytest.mark.parametrize(
    "file_name",
    [
        "tips/../subjects.yaml",
        "questions/../subjects.yaml",
        "tips\\pacing.md",
        "tips/.hidden.md",
        "equations.yaml",
        f"tips/{'a' * 300}.md",
    ],
)
def test_file_name_outside_the_layout_is_refused(client, file_name):
    response = upload_files(client, [(file_name, b"text")])

    assert get_error(response) == (422, "invalidRequest")
    assert "Invalid file name" in response.json()["error"]["message"]


def test_absolute_file_name_writes_nothing(client, tmp_path):
    target_path = tmp_path / "subjects.yaml"

    response = upload_files(client, [(str(target_path), b"text")])

    assert get_error(response) == (422, "invalidRequest")
    assert not target_path.exists()


def test_repeated_file_name_is_refused(client, directory):
    response = upload_files(client, read_files(directory) * 2)

    assert "was uploaded twice" in response.json()["error"]["message"]


def test_oversized_file_is_refused(client):
    response = upload_files(client, [("tips/long.md", b"a" * (MAX_FILE_BYTES + 1))])

    assert get_error(response) == (413, "payloadTooLarge")
    assert "tips/long.md" in response.json()["error"]["message"]


def test_too_many_files_are_refused(client):
    files = [(f"tips/tip-{index}.md", b"") for index in range(MAX_FILE_COUNT + 1)]

    assert get_error(upload_files(client, files)) == (422, "invalidRequest")


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("multipart/form-data", b"malformed"),
        ("multipart/form-data; boundary=x", b"malformed"),
        ("application/x-www-form-urlencoded", b"files=text"),
    ],
)
def test_body_that_is_not_a_file_upload_is_refused(client, content_type, body):
    headers = {"Authorization": f"Bearer {PUBLISHER_TOKEN}", "Content-Type": content_type}

    response = client.post("/publisher/content", content=body, headers=headers)

    assert get_error(response) == (422, "invalidRequest")
