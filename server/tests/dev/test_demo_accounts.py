import pytest
from typer.testing import CliRunner

from dev.__main__ import cli
from dev.demo_accounts import load_demo_accounts, seed_demo_accounts
from tests.api_client import log_in
from tests.factories import create_questions

ACCOUNTS = load_demo_accounts()


@pytest.fixture
def seeded_accounts(session):
    create_questions(session, 30, "algebra")
    create_questions(session, 30, "geometry", format="multiSelect", correct_choice_ids=["a", "c"])
    seed_demo_accounts(session, ACCOUNTS)
    session.commit()


def get_json(client, account, path):
    access_token = log_in(client, account.email, account.password).json()["accessToken"]
    return client.get(path, headers={"Authorization": f"Bearer {access_token}"}).json()


def test_empty_account_has_no_history(seeded_accounts, client):
    assert get_json(client, ACCOUNTS.empty, "/me/progress")["sessions"] == []


def test_demo_accuracy_increases_over_time(seeded_accounts, client):
    sessions = get_json(client, ACCOUNTS.with_history, "/me/progress")["sessions"]

    results = [item["correct"] for test_session in sessions for item in test_session["items"]]
    assert sum(results[:200]) < sum(results[-200:])


def test_demo_account_is_ranked_among_the_peers(seeded_accounts, client):
    assert get_json(client, ACCOUNTS.with_history, "/rank")["peerCount"] == ACCOUNTS.peer_count + 1


def test_seeding_again_changes_nothing(seeded_accounts, client, session):
    expected_progress = get_json(client, ACCOUNTS.with_history, "/me/progress")

    seed_demo_accounts(session, ACCOUNTS)
    session.commit()

    assert get_json(client, ACCOUNTS.with_history, "/me/progress") == expected_progress


def test_prepare_prints_the_fix_in_one_line_when_postgresql_is_unreachable(tmp_path):
    database_url = f"postgresql:///quartile?host={tmp_path}"

    result = CliRunner().invoke(cli, ["prepare"], env={"DATABASE_URL": database_url})

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "Start PostgreSQL" in line
