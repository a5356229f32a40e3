from uuid import uuid4

import pytest
from typer.testing import CliRunner

from dev.databases import replace_database_name
from quartile.__main__ import cli
from tests.api_client import get_error
from tests.factories import create_questions


@pytest.fixture
def question_id(session):
    return create_questions(session, 1, source_id="algebra-001")[0]


def list_reports(database_url, *options):
    """Run `reports list` and return each line's columns after the time."""
    result = CliRunner().invoke(
        cli, ["reports", "list", *options], env={"DATABASE_URL": database_url}
    )
    assert result.exit_code == 0
    return [line.split("\t")[1:] for line in result.stdout.splitlines()]


def test_report_is_listed_under_the_publishers_question_id(user, question_id, database_url):
    user.put_report(question_id, reason="wrongAnswer", comment="x² can be 4")

    assert list_reports(database_url) == [["algebra-001", "wrongAnswer", "'x² can be 4'"]]


def test_second_report_of_a_question_replaces_the_first(user, question_id, database_url):
    user.put_report(question_id, reason="other", comment="First")

    user.put_report(question_id, reason="typo")

    assert list_reports(database_url) == [["algebra-001", "typo", ""]]


def test_reports_of_all_users_are_listed_newest_first(user, other_user, question_id, database_url):
    user.put_report(question_id, reason="other")
    other_user.put_report(question_id, reason="typo")

    assert [reason for _, reason, _ in list_reports(database_url)] == ["typo", "other"]


@pytest.mark.parametrize(("since", "expected_count"), [("2000-01-01", 1), ("2199-01-01", 0)])
def test_since_filters_by_date(user, question_id, database_url, since, expected_count):
    user.put_report(question_id)

    assert len(list_reports(database_url, "--since", since)) == expected_count


def test_control_characters_in_a_comment_are_escaped(user, question_id, database_url):
    user.put_report(question_id, comment="a\tb\nc\x1b[2J")

    assert list_reports(database_url) == [["algebra-001", "typo", r"'a\tb\nc\x1b[2J'"]]


@pytest.mark.parametrize(("length", "expected_status"), [(1000, 200), (1001, 422)])
def test_comment_has_up_to_1000_characters(user, question_id, length, expected_status):
    assert user.put_report(question_id, comment="x" * length).status_code == expected_status


def test_report_of_an_unknown_question_is_refused(user):
    assert get_error(user.put_report(uuid4())) == (404, "notFound")


def test_listing_from_a_database_without_the_schema_names_the_fix(database_url):
    environment = {"DATABASE_URL": replace_database_name(database_url, "postgres")}

    result = CliRunner().invoke(cli, ["reports", "list"], env=environment)

    assert result.exit_code == 1
    assert "`alembic upgrade head`" in result.stderr
