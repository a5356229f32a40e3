import pytest

from quartile.progress import pull
from tests.factories import build_answer, create_questions


@pytest.fixture
def two_record_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_RECORD_COUNT", 2)


def pull_all_pages(user):
    pages = [user.get_progress()]
    while pages[-1]["hasMore"]:
        pages.append(user.get_progress(pages[-1]["revision"]))
    return pages


def get_session_ids(page):
    return [test_session["id"] for test_session in page["sessions"]]


def test_reinstalled_app_restores_all_answers_and_favourites(user, session):
    question_ids = create_questions(session, 20)
    for question_id in question_ids[:3]:
        user.take_test(question_ids)
        user.put_favourite(question_id)

    page = user.get_progress()

    items = [item for test_session in page["sessions"] for item in test_session["items"]]
    answer_count = sum(item["answeredAt"] is not None for item in items)
    assert (answer_count, len(page["favourites"])) == (60, 3)


def test_latest_revision_returns_an_empty_page(user, question_ids):
    user.take_test(question_ids)
    revision = user.get_revision()

    assert user.get_progress(revision) == {
        "revision": revision,
        "hasMore": False,
        "sessions": [],
        "favourites": [],
        "deletedSessionIds": [],
        "preferences": None,
    }


def test_answer_marks_only_its_session_as_changed(user, question_id):
    answered_session_id = user.create_session([question_id])
    user.create_session([question_id])
    revision = user.get_revision()

    user.post_answers(build_answer(answered_session_id, question_id))

    assert get_session_ids(user.get_progress(revision)) == [answered_session_id]


def test_pages_cover_each_session_once(two_record_pages, user, question_ids):
    session_ids = [user.create_session(question_ids) for _ in range(5)]

    pages = pull_all_pages(user)

    expected_ids = [session_ids[:2], session_ids[2:4], session_ids[4:]]
    assert [get_session_ids(page) for page in pages] == expected_ids


def test_page_never_splits_a_revision(two_record_pages, user, question_id):
    session_ids = [user.create_session([question_id]) for _ in range(3)]
    user.post_answers(*(build_answer(session_id, question_id) for session_id in session_ids))
    user.create_session([question_id])

    pages = pull_all_pages(user)

    assert [len(page["sessions"]) for page in pages] == [3, 1]


def test_page_is_read_from_one_snapshot(user, question_ids, monkeypatch):
    session_id = user.take_test(question_ids)
    expected_page = user.get_progress()
    load_items = pull.load_items

    def load_items_after_concurrent_reset(*arguments):
        user.reset_history([session_id]).raise_for_status()
        return load_items(*arguments)

    monkeypatch.setattr(pull, "load_items", load_items_after_concurrent_reset)

    assert user.get_progress() == expected_page
