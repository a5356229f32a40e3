from collections import Counter
from itertools import chain
from uuid import uuid4

from tests.api_client import run_concurrently
from tests.factories import build_answer, create_questions


def test_concurrent_duplicate_uploads_count_once(user, session):
    question_ids = create_questions(session, 20)
    session_id = user.create_session(question_ids)
    answers = [build_answer(session_id, question_id) for question_id in question_ids]

    outcomes = run_concurrently(
        lambda batch: user.post_answers(*batch), [answers, answers[::-1]] * 4
    )

    assert Counter(chain(*outcomes)) == {"accepted": 20, "duplicate": 140}
    assert user.count_answers() == 20


def test_concurrent_uploads_of_one_session_all_succeed(user, question_ids):
    responses = run_concurrently(
        lambda session_id: user.put_session(session_id, question_ids), [uuid4()] * 8
    )

    assert {response.status_code for response in responses} == {200}


def test_concurrent_devices_lose_no_answer(user, question_ids):
    run_concurrently(user.take_test, [question_ids] * 8)

    assert user.count_answers() == 8 * len(question_ids)


def test_more_requests_than_connections_and_threads_all_succeed(user):
    responses = run_concurrently(lambda path: user.send_request("GET", path), ["/me/stats"] * 150)

    assert {response.status_code for response in responses} == {200}
