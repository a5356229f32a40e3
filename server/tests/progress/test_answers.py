from uuid import uuid4

import pytest
from sqlalchemy import update

from quartile.content.models import Question
from tests.api_client import get_error
from tests.factories import build_answer, create_questions


@pytest.fixture
def session_id(user, question_ids):
    return user.create_session(question_ids)


def get_first_item(user):
    return user.get_only_session()["items"][0]


def test_answer_is_pulled_as_it_was_uploaded(user, question_id):
    fields = {
        "pickedChoiceId": "a",
        "pickedChoiceIds": None,
        "answeredAt": "2027-01-04T23:30:00.120Z",
        "localDate": "2027-01-05",
        "durationMs": 41_500,
    }

    user.take_test([question_id], **fields)

    assert get_first_item(user).items() >= fields.items()


def test_several_picks_are_pulled_as_a_list(user, session):
    question_ids = create_questions(session, 1, format="multiSelect")
    fields = {"pickedChoiceId": None, "pickedChoiceIds": ["c", "a"]}

    user.take_test(question_ids, **fields)

    assert get_first_item(user).items() >= fields.items()


def test_server_ignores_the_clients_grade(user, question_id):
    user.take_test([question_id], pickedChoiceId="b", correct=True)

    assert get_first_item(user)["correct"] is False


@pytest.mark.parametrize("question_format", ["multiSelect", "multiBlank"])
@pytest.mark.parametrize(
    ("picked_ids", "expected_grade"),
    [(["c", "a"], True), (["a"], False), (["a", "b"], False), (["a", "b", "c"], False)],
)
def test_several_picks_are_correct_when_the_sets_are_equal(
    user, session, question_format, picked_ids, expected_grade
):
    question_ids = create_questions(
        session, 1, format=question_format, correct_choice_ids=["a", "c"]
    )

    user.take_test(question_ids, pickedChoiceId=None, pickedChoiceIds=picked_ids)

    assert get_first_item(user)["correct"] is expected_grade


def test_local_date_defaults_to_the_utc_date(user, question_id):
    user.take_test([question_id], answeredAt="2027-01-04T23:30:00-05:00")

    assert get_first_item(user)["localDate"] == "2027-01-05"


@pytest.mark.parametrize("answered_at", ["1970-01-01T00:00:00.000Z", "2199-12-31T23:59:59.999Z"])
def test_answer_from_an_incorrect_clock_is_stored(user, question_id, answered_at):
    user.take_test([question_id], answeredAt=answered_at)

    assert get_first_item(user)["answeredAt"] == answered_at


def test_second_answer_to_an_item_is_a_duplicate(user, session_id, question_id):
    user.post_answers(build_answer(session_id, question_id, pickedChoiceId="b"))

    outcomes = user.post_answers(build_answer(session_id, question_id, pickedChoiceId="a"))

    assert outcomes == ["duplicate"]


def test_second_answer_to_an_item_does_not_replace_the_first(user, session_id, question_id):
    user.post_answers(build_answer(session_id, question_id, pickedChoiceId="b"))

    user.post_answers(build_answer(session_id, question_id, pickedChoiceId="a"))

    assert get_first_item(user)["pickedChoiceId"] == "b"


def test_answer_repeated_within_a_batch_is_a_duplicate(user, session_id, question_id):
    answer = build_answer(session_id, question_id)

    assert user.post_answers(answer, answer) == ["accepted", "duplicate"]


def test_batch_retried_after_a_late_response_counts_once(user, session):
    question_ids = create_questions(session, 10)
    session_id = user.create_session(question_ids)
    answers = [build_answer(session_id, question_id) for question_id in question_ids]
    user.post_answers(*answers)

    user.post_answers(*answers)

    assert user.count_answers() == 10


@pytest.mark.parametrize(
    "overrides",
    [
        {"sessionId": str(uuid4())},
        {"questionId": str(uuid4())},
        {"pickedChoiceId": None},
        {"pickedChoiceId": "unknown"},
        {"pickedChoiceIds": ["a", "b"]},
        {"answeredAt": "1969-12-31T23:59:59.999Z"},
        {"answeredAt": "9999-12-31T23:59:59-23:00"},
        {"localDate": "0001-01-01"},
        {"durationMs": -1},
        {"durationMs": 3_600_001},
    ],
)
def test_invalid_answer_does_not_fail_its_batch(user, session_id, question_ids, overrides):
    invalid_answer = build_answer(session_id, question_ids[0], **overrides)
    valid_answer = build_answer(session_id, question_ids[1])

    outcomes = user.post_answers(invalid_answer, valid_answer)

    assert (outcomes, user.count_answers()) == (["rejected", "accepted"], 1)


def test_rejection_states_its_reason(user, session_id, question_id):
    answer = build_answer(session_id, question_id, durationMs=-1)

    response = user.send_request("POST", "/answers", json={"answers": [answer]})

    assert response.json()["results"][0]["reason"] == "durationMs must be from 0 to 3600000"


def test_answer_to_a_session_that_another_device_abandoned_is_accepted(user, question_id):
    session_id = user.create_session([question_id], status="abandoned")

    assert user.post_answers(build_answer(session_id, question_id)) == ["accepted"]


def test_offline_test_with_a_since_retired_question_is_accepted(user, session):
    question_ids = create_questions(session, 1, retired=True)

    user.take_test(question_ids)

    assert user.count_answers() == 1


def test_editing_and_retiring_a_question_leaves_its_session_unchanged(user, session, question_ids):
    user.take_test(question_ids)
    expected_session = user.get_only_session()

    session.execute(update(Question).values(stem="Edited", retired=True))
    session.commit()

    assert user.get_only_session() == expected_session


@pytest.mark.parametrize("answer_count", [0, 500])
def test_batch_within_the_limit_gets_one_result_per_answer(
    user, session_id, question_id, answer_count
):
    answers = [build_answer(session_id, question_id)] * answer_count

    assert len(user.post_answers(*answers)) == answer_count


def test_batch_over_the_limit_is_refused(user, session_id, question_id):
    answers = [build_answer(session_id, question_id)] * 501

    response = user.send_request("POST", "/answers", json={"answers": answers})

    assert get_error(response) == (422, "invalidRequest")
