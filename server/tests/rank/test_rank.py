from uuid import uuid4

import pytest

from quartile.auth.models import User
from quartile.progress.models import OverallStatRow
from tests.factories import create_questions


def create_peer(session, correct, answered):
    peer = User(email=f"{uuid4()}@example.com", password_hash="")
    session.add(peer)
    session.flush()
    session.add(OverallStatRow(user_id=peer.id, answered=answered, correct=correct))
    session.commit()


@pytest.fixture
def ranked_user(user, session):
    """A user with 20 of 60 answers correct."""
    user.take_test(create_questions(session, 20))
    user.take_test(create_questions(session, 40), correct=False)
    return user


@pytest.mark.parametrize(("answer_count", "expected_percentile"), [(49, None), (50, 100)])
def test_percentile_appears_at_50_answers(user, session, answer_count, expected_percentile):
    user.take_test(create_questions(session, answer_count))

    assert user.get_json("/rank")["percentile"] == expected_percentile


def test_peer_count_includes_the_user_and_excludes_unranked_users(ranked_user, session):
    create_peer(session, correct=10, answered=50)
    create_peer(session, correct=10, answered=49)

    assert ranked_user.get_json("/rank")["peerCount"] == 2


def test_percentile_rounds_down(ranked_user, session):
    create_peer(session, correct=10, answered=100)
    create_peer(session, correct=90, answered=100)

    assert ranked_user.get_json("/rank")["percentile"] == 66


@pytest.mark.parametrize(
    ("peer_correct", "expected_percentile"), [(700_000_000, 100), (700_000_001, 50)]
)
def test_accuracies_compare_as_exact_fractions(
    ranked_user, session, peer_correct, expected_percentile
):
    create_peer(session, correct=peer_correct, answered=2_100_000_000)

    assert ranked_user.get_json("/rank")["percentile"] == expected_percentile


def test_history_reset_removes_the_user_from_the_ranking(ranked_user):
    ranked_user.send_request("DELETE", "/me/history")

    rank = ranked_user.get_json("/rank")

    assert (rank["percentile"], rank["peerCount"]) == (None, 0)
