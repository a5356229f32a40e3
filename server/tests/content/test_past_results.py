"""A publish that changes a question leaves the tests that contain it intact."""

import pytest

from tests.content.builders import build_choices, build_question
from tests.factories import build_answer

CHOICES = build_choices(["3", "4", "5", "6"], correct_texts=["3"])


@pytest.fixture
def question_id(directory, publish_directory, download_content):
    directory.write_questions(build_question(choices=CHOICES))
    publish_directory()
    return download_content()["questions"][0]["id"]


@pytest.fixture(
    params=[
        {"stem": "Edited.", "choices": CHOICES[::-1]},
        {"retired": True, "choices": CHOICES},
    ],
    ids=["edited", "retired"],
)
def publish_change(request, directory, publish_directory):
    def publish_changed_question():
        directory.write_questions(build_question(**request.param))
        publish_directory()

    return publish_changed_question


def test_past_grading_result_is_unchanged(user, question_id, publish_change):
    user.take_test([question_id])

    publish_change()

    assert user.get_only_session()["items"][0]["correct"] is True


def test_open_session_can_still_be_answered(user, question_id, publish_change):
    session_id = user.create_session([question_id])
    publish_change()

    user.post_answers(build_answer(session_id, question_id))

    assert user.get_only_session()["items"][0]["correct"] is True


def test_question_stays_in_the_full_download(question_id, publish_change, download_content):
    publish_change()

    assert [question["id"] for question in download_content()["questions"]] == [question_id]
