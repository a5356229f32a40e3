import json
from pathlib import Path
from uuid import UUID

import pytest

from tests.factories import build_answer, build_timestamp, create_questions

# The app's tests read the same file.
MASTERY_CASES = json.loads(Path(__file__).with_name("mastery_cases.json").read_text())


def test_new_account_has_no_stats(user):
    assert user.get_stats() == {"subjectStats": [], "questionStats": []}


def test_each_subject_has_its_own_stat(user, session):
    algebra_ids = create_questions(session, 1, "algebra")
    geometry_ids = create_questions(session, 1, "geometry")

    user.take_test(algebra_ids + geometry_ids, answeredAt=build_timestamp(minutes=1))
    user.take_test(geometry_ids, correct=False, answeredAt=build_timestamp(minutes=2))

    assert user.get_stats()["subjectStats"] == [
        {
            "subjectId": "algebra",
            "answered": 1,
            "correct": 1,
            "mastery": pytest.approx(0.6),
            "updatedAt": build_timestamp(minutes=1),
        },
        {
            "subjectId": "geometry",
            "answered": 2,
            "correct": 1,
            "mastery": pytest.approx(0.48),
            "updatedAt": build_timestamp(minutes=2),
        },
    ]


@pytest.mark.parametrize("batch_size", [1, 3])
def test_question_stat_counts_all_answers_and_keeps_the_latest(user, question_id, batch_size):
    answers = [
        build_answer(
            user.create_session([question_id]),
            question_id,
            correct=correct,
            answeredAt=build_timestamp(minutes),
        )
        for minutes, correct in [(2, False), (3, True), (1, False)]
    ]

    post_in_batches(user, answers, batch_size)

    assert user.get_stats()["questionStats"] == [
        {
            "questionId": question_id,
            "seenCount": 3,
            "correctCount": 1,
            "missedCount": 2,
            "lastSeenAt": build_timestamp(minutes=3),
            "lastCorrect": True,
            "favourite": False,
        }
    ]


@pytest.mark.parametrize("arrival_order", [[1, 2], [2, 1]])
def test_session_id_orders_answers_with_the_same_time(user, question_id, arrival_order):
    for session_number in arrival_order:
        session_id = str(UUID(int=session_number))
        user.put_session(session_id, [question_id])
        user.post_answers(build_answer(session_id, question_id, correct=session_number == 2))

    assert user.get_stats()["questionStats"][0]["lastCorrect"] is True


def test_flagged_question_has_a_stat_before_it_is_answered(user, question_id):
    user.put_favourite(question_id)

    [stat] = user.get_stats()["questionStats"]
    assert (stat["favourite"], stat["seenCount"], stat["lastSeenAt"]) == (True, 0, None)


@pytest.mark.parametrize("batch_size", [1, 500])
@pytest.mark.parametrize("case", MASTERY_CASES, ids=lambda case: case["name"])
def test_mastery_matches_the_shared_cases(user, session, case, batch_size):
    question_ids = create_questions(session, 20)
    for session_id in {answer["sessionId"] for answer in case["answers"]}:
        user.put_session(session_id, question_ids)
    answers = [
        build_answer(
            answer["sessionId"],
            question_ids[answer["position"]],
            correct=answer["correct"],
            answeredAt=answer["answeredAt"],
        )
        for answer in case["answers"]
    ]

    post_in_batches(user, answers, batch_size)

    masteries = [stat["mastery"] for stat in user.get_stats()["subjectStats"]]
    assert masteries == pytest.approx([case["expectedMastery"]] if answers else [], abs=1e-9)


def post_in_batches(user, answers, batch_size):
    for start_index in range(0, len(answers), batch_size):
        user.post_answers(*answers[start_index : start_index + batch_size])
