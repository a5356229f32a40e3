from uuid import uuid4

import pytest

from tests.api_client import get_error


@pytest.mark.parametrize("favourite", [True, False])
def test_last_flag_to_arrive_reaches_other_devices(user, question_id, favourite):
    user.put_favourite(question_id, not favourite)
    revision = user.get_revision()

    user.put_favourite(question_id, favourite)

    expected_favourites = [{"questionId": question_id, "favourite": favourite}]
    assert user.get_progress(revision)["favourites"] == expected_favourites


def test_flagging_an_unknown_question_is_refused(user):
    assert get_error(user.put_favourite(uuid4())) == (404, "notFound")
