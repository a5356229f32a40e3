import pytest

from tests.api_client import PREFERENCES, get_error


def test_saved_preferences_are_pulled(user):
    user.put_preferences()

    assert user.get_progress()["preferences"] == PREFERENCES


def test_last_preferences_to_arrive_win(user):
    user.put_preferences()

    user.put_preferences(examDate=None, dailyGoal=None)

    assert user.get_progress()["preferences"] == {"examDate": None, "dailyGoal": None}


def test_unchanged_preferences_are_not_pulled_again(user, question_id):
    user.put_preferences()
    revision = user.get_revision()
    user.put_favourite(question_id)

    assert user.get_progress(revision)["preferences"] is None


def test_history_reset_keeps_the_preferences(user):
    user.put_preferences()

    user.send_request("DELETE", "/me/history?keepFavourites=false")

    assert user.get_progress()["preferences"] == PREFERENCES


@pytest.mark.parametrize(
    "overrides",
    [{"dailyGoal": 0}, {"dailyGoal": 201}, {"examDate": "2027-02-30"}, {"examDate": "0001-01-01"}],
)
def test_out_of_range_preferences_are_refused(user, overrides):
    assert get_error(user.put_preferences(**overrides)) == (422, "invalidRequest")
