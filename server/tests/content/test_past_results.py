"""A publish that changes a question leaves the tests that contain it intact."""

from uuid import uuid4

import pytest

from tests.content.builders import build_choices, build_question

TIMESTAMP = "2027-01-10T12:00:00.000Z"


@pytest.fixture(autouse=True)
def sign_in(client):
    credentials = {"email": "candidate@example.com", "password": "a-long-password"}
    access_token = client.post("/auth/register", json=credentials).json()["accessToken"]
    client.headers["Authorization"] = f"Bearer {access_token}"


@pytest.fixture
def question_id(publish_directory, download_content):
    publish_directory()
    return download_content()["questions"][0]["id"]


@pytest.fixture(
    params=[
        {"stem": "Edited.", "choices": build_choices(["3.0", "4.0"], ["3.0"])[::-1]},
        {"retired": True},
    ],
    ids=["edited", "retired"],
)
def publish_change(request, directory, publish_directory):
    def publish_changed_question():
        directory.write_questions(build_question(**request.param))
        publish_directory()

    return publish_changed_question


def start_session(client, question_id):
    session_id = str(uuid4())
    body = {
        "subjectIds": ["algebra"],
        "requestedCount": 1,
        "mode": "seenLeast",
        "retakeKind": "none",
        "status": "inProgress",
        "startedAt": TIMESTAMP,
        "items": [{"position": 0, "questionId": question_id, "choiceOrder": ["b", "a"]}],
    }
    client.put(f"/sessions/{session_id}", json=body).raise_for_status()
    return session_id


def submit_correct_answer(client, session_id, question_id):
    answer = {
        "sessionId": session_id,
        "questionId": question_id,
        "pickedChoiceId": "a",
        "answeredAt": TIMESTAMP,
    }
    client.post("/answers", json={"answers": [answer]}).raise_for_status()


def get_only_item(client):
    [test_session] = client.get("/me/progress").json()["sessions"]
    return test_session["items"][0]


def test_past_grading_result_stands(client, question_id, publish_change):
    submit_correct_answer(client, start_session(client, question_id), question_id)

    publish_change()

    assert get_only_item(client)["correct"] is True


def test_open_session_can_still_be_answered(client, question_id, publish_change):
    session_id = start_session(client, question_id)
    publish_change()

    submit_correct_answer(client, session_id, question_id)

    assert get_only_item(client)["correct"] is True


def test_question_stays_in_the_full_download(question_id, publish_change, download_content):
    publish_change()

    assert [question["id"] for question in download_content()["questions"]] == [question_id]
