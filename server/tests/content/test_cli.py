import pytest
from typer.testing import CliRunner

from dev.databases import replace_database_name
from quartile.__main__ import cli
from tests.content.builders import (
    QUESTION_FILE_NAME,
    build_choice,
    build_choices,
    build_comparison_question,
    build_question,
)


def run_command(command_name, directory, database_url=None):
    arguments = ["content", command_name, str(directory.path)]
    return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})


def test_check_counts_active_questions_by_subject_format_and_difficulty(directory):
    directory.write_questions(
        build_question(difficulty=1),
        build_comparison_question(id="algebra-002", difficulty=5),
        build_question(id="algebra-003", retired=True),
    )

    result = run_command("check", directory)

    rows = [" ".join(line.split()) for line in result.stdout.splitlines()]
    assert rows[1:-1] == [
        "reading 0 0 0 0 0 0 0 0 0 0",
        "algebra 2 1 0 0 1 1 0 0 0 1",
        "total 2 1 0 0 1 1 0 0 0 1",
        "",
        "Passages: 0. Tips: 1. Retired questions: 1.",
    ]


def test_check_succeeds_on_valid_content(directory):
    result = run_command("check", directory)

    assert result.exit_code == 0
    assert result.stdout.splitlines()[-1] == "No problems found."


def test_check_fails_and_prints_the_problems(directory):
    directory.write_tip(title=None)

    result = run_command("check", directory)

    assert result.exit_code == 1
    assert result.stderr == "tips/pacing.md: Field 'title' is missing.\nProblems: 1.\n"


def test_publish_prints_the_new_version(directory, database_url):
    result = run_command("publish", directory, database_url)

    assert result.stdout == "Published content version 1: 4 added, 0 updated.\n"


def test_repeated_publish_reports_no_changes(directory, database_url):
    run_command("publish", directory, database_url)

    result = run_command("publish", directory, database_url)

    assert result.stdout == "No changes. The content version is still 1.\n"


def test_publish_to_a_missing_database_names_the_cause(directory, database_url):
    result = run_command(
        "publish", directory, replace_database_name(database_url, "quartile_absent")
    )

    assert result.exit_code == 1
    assert "quartile_absent" in result.stderr
    assert "Check DATABASE_URL" in result.stderr


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"rationale": "Divide by 2. Answer: B"}, "In 'rationale': 'Answer: B' names a choice"),
        ({"choices": [build_choice("a", "3", True), build_choice("b", "3")]}, "Two choices are"),
        ({"choices": build_choices(["3", "4"], [])}, "No choice is correct"),
    ],
)
def test_one_invalid_question_refuses_the_whole_publish(
    directory, database_url, download_content, overrides, expected_cause
):
    directory.write_questions(build_question(), build_question(id="algebra-002", **overrides))

    result = run_command("publish", directory, database_url)

    assert result.exit_code == 1
    assert result.stderr.startswith(QUESTION_FILE_NAME)
    assert f"algebra-002: {expected_cause}" in result.stderr
    assert download_content()["contentVersion"] == 0
