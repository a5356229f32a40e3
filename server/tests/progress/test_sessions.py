from uuid import uuid4

import pytest

from tests.api_client import get_error
from tests.factories import CHOICE_IDS, build_answer, build_session_body, build_timestamp

ANSWER_FIELDS = [
    "pickedChoiceId",
    "pickedChoiceIds",
    "correct",
    "answeredAt",
    "localDate",
    "durationMs",
]


def test_session_is_pulled_as_it_was_uploaded(user, question_ids):
    fields = {"sourceSessionId": str(uuid4()), "retakeKind": "missed", "completedAt": None}
    body = build_session_body(question_ids, **fields)
    expected_items = [item | dict.fromkeys(ANSWER_FIELDS) for item in body["items"]]

    session_id = user.create_session(question_ids, **fields)

    expected_session = body | {"id": session_id, "currentIndex": 0, "items": expected_items}
    assert user.get_only_session() == expected_session


def test_derived_fields_in_the_request_are_ignored(user, other_user, question_ids):
    session_id = user.create_session(
        question_ids, id=str(uuid4()), userId=other_user.user_id, currentIndex=2
    )

    test_session = user.get_only_session()
    assert (test_session["id"], test_session["currentIndex"]) == (session_id, 0)


@pytest.mark.parametrize("answer_count", [1, 3])
def test_current_index_follows_the_answers(user, question_ids, answer_count):
    session_id = user.create_session(question_ids)

    for question_id in question_ids[:answer_count]:
        user.post_answers(build_answer(session_id, question_id))

    assert user.get_only_session()["currentIndex"] == answer_count


def test_update_changes_only_status_and_completion_time(user, question_ids):
    session_id = user.create_session(question_ids)
    completion = {"status": "completed", "completedAt": build_timestamp(minutes=9)}
    expected_session = user.get_only_session() | completion
    other_items = [{"position": 0, "questionId": question_ids[1], "choiceOrder": CHOICE_IDS}]

    user.put_session(session_id, [], items=other_items, mode="adaptive", **completion)

    assert user.get_only_session() == expected_session


@pytest.mark.parametrize(
    ("stored_status", "uploaded_status", "expected_status"),
    [
        ("inProgress", "abandoned", "abandoned"),
        ("abandoned", "completed", "completed"),
        ("abandoned", "inProgress", "abandoned"),
        ("completed", "inProgress", "completed"),
        ("completed", "abandoned", "completed"),
    ],
)
def test_status_only_moves_forward(
    user, question_ids, stored_status, uploaded_status, expected_status
):
    session_id = user.create_session(question_ids, status=stored_status)

    user.put_session(session_id, question_ids, status=uploaded_status).raise_for_status()

    assert user.get_only_session()["status"] == expected_status


def test_session_with_an_unknown_question_is_refused_whole(user, question_id):
    response = user.put_session(uuid4(), [question_id, str(uuid4())])

    assert get_error(response) == (422, "invalidRequest")
    assert user.get_progress()["sessions"] == []


def test_session_with_a_repeated_question_is_refused(user, question_id):
    assert get_error(user.put_session(uuid4(), [question_id] * 2)) == (422, "invalidRequest")


@pytest.mark.parametrize(
    "overrides", [{"position": 1}, {"choiceOrder": ["a", "b"]}, {"choiceOrder": [*CHOICE_IDS, "a"]}]
)
def test_session_with_an_invalid_item_is_refused(user, question_id, overrides):
    item = {"position": 0, "questionId": question_id, "choiceOrder": CHOICE_IDS} | overrides

    assert get_error(user.put_session(uuid4(), [], items=[item])) == (422, "invalidRequest")


@pytest.mark.parametrize(
    "overrides", [{"subjectIds": []}, {"requestedCount": 0}, {"requestedCount": 101}, {"items": []}]
)
def test_session_with_a_field_out_of_range_is_refused(user, question_ids, overrides):
    response = user.put_session(uuid4(), question_ids, **overrides)

    assert get_error(response) == (422, "invalidRequest")
