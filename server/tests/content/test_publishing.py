from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import event, select
from sqlalchemy.orm import Session

from quartile.content.models import ContentMeta, Question
from quartile.content.publishing import publish_content
from quartile.content.source.checker import load_bank
from quartile.content.source.problems import InvalidContentError
from tests.api_client import run_concurrently
from tests.content.builders import (
    ALGEBRA,
    QUESTION_FILE_NAME,
    TIP_FILE_NAME,
    build_blank_choices,
    build_chart,
    build_choices,
    build_figure,
    build_multi_blank_question,
    build_question,
)


def test_first_publish_creates_version_1(publish_directory):
    result = publish_directory()

    assert result.model_dump() == {"contentVersion": 1, "addedCount": 4, "updatedCount": 0}


def test_publishing_unchanged_files_changes_nothing(directory, publish_directory, session):
    directory.write_questions(build_question(chart=build_chart([0.1, 1e12]), figure=build_figure()))
    publish_directory()
    published_at = session.scalar(select(ContentMeta.published_at))

    result = publish_directory()

    assert result.model_dump() == {"contentVersion": 1, "addedCount": 0, "updatedCount": 0}
    assert session.scalar(select(ContentMeta.published_at)) == published_at


def test_edit_increments_the_version_of_that_question_only(directory, publish_directory, session):
    directory.write_questions(build_question(), build_question(id="algebra-002"))
    publish_directory()
    directory.write_questions(build_question(difficulty=4), build_question(id="algebra-002"))

    publish_directory()

    versions = session.execute(select(Question.source_id, Question.version)).all()
    assert sorted(versions) == [("algebra-001", 2), ("algebra-002", 1)]


def test_moving_a_question_to_another_file_is_no_change(directory, publish_directory):
    publish_directory()
    (directory.path / QUESTION_FILE_NAME).rename(directory.path / "questions/algebra/moved.yaml")

    assert publish_directory().content_version == 1


def test_choices_can_be_reordered(directory, publish_directory):
    directory.write_questions(build_multi_blank_question())
    publish_directory()
    directory.write_questions(build_multi_blank_question(choices=build_blank_choices()[::-1]))

    assert publish_directory().updated_count == 1


def test_passage_that_no_question_uses_is_removed(directory, publish_directory, download_content):
    directory.write_questions(build_question(), passage={"id": "ferries", "text": "Two routes."})
    publish_directory()
    directory.write_questions(build_question())

    publish_directory()

    assert download_content()["passages"] == []


def test_publish_time_advances_when_the_clock_is_behind(directory, publish_directory, session):
    publish_directory()
    first_time = session.scalar(select(ContentMeta.published_at))
    directory.write_tip("Edited.")

    with time_machine.travel(first_time - timedelta(hours=1)):
        publish_directory()

    second_time = session.scalar(select(ContentMeta.published_at))
    assert second_time == first_time + timedelta(milliseconds=1)


def test_failure_on_the_last_table_publishes_nothing(session, publish_directory, download_content):
    @event.listens_for(session.connection(), "before_cursor_execute", named=True)
    def fail_on_tips(statement, **_):
        if statement.startswith("INSERT INTO tips"):
            raise ConnectionError

    with pytest.raises(ConnectionError):
        publish_directory()

    assert session.scalars(select(Question)).all() == []
    assert download_content()["contentVersion"] == 0


@pytest.mark.usefixtures("database_url")
def test_concurrent_publishes_of_one_bank_create_one_version(directory, engine):
    bank = load_bank(directory.path)

    def publish_in_new_session(_):
        with Session(engine) as session:
            return publish_content(session, bank)

    results = run_concurrently(publish_in_new_session, range(4))

    assert sorted(result.added_count for result in results) == [0, 0, 0, 4]
    assert {result.content_version for result in results} == {1}


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"format": "multiSelect"}, "format can't change from singleChoice to multiSelect"),
        ({"choices": build_choices(["3", "4", "5"], ["3"])}, "choice ids can't change"),
        ({"choices": build_choices(["3", "4"], ["4"])}, "correct choices can't change"),
    ],
)
def test_edit_that_affects_grading_is_refused(
    directory, publish_directory, overrides, expected_message
):
    publish_directory()
    directory.write_questions(build_question(**overrides))

    with pytest.raises(InvalidContentError, match=f"algebra-001: The {expected_message}.*retired"):
        publish_directory()


def test_moving_a_choice_to_another_blank_is_refused(directory, publish_directory):
    directory.write_questions(build_multi_blank_question())
    publish_directory()
    directory.write_questions(build_multi_blank_question(choices=build_blank_choices((0, 1, 1, 0))))

    with pytest.raises(InvalidContentError, match="blankIndex of choice 'b' can't change"):
        publish_directory()


def test_moving_a_question_to_another_subject_is_refused(directory, publish_directory):
    publish_directory()
    (directory.path / QUESTION_FILE_NAME).unlink()
    directory.write_questions(
        build_question(), file_name="questions/reading/moved.yaml", subjectId="reading"
    )

    with pytest.raises(InvalidContentError, match="subjectId can't change from algebra to reading"):
        publish_directory()


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [
        (QUESTION_FILE_NAME, "algebra-001: The question is published but missing.*retired: true"),
        (TIP_FILE_NAME, "pacing.md: The tip is published but missing.*retired: true"),
    ],
)
def test_missing_published_file_is_refused(
    directory, publish_directory, file_name, expected_message
):
    publish_directory()
    (directory.path / file_name).unlink()

    with pytest.raises(InvalidContentError, match=expected_message):
        publish_directory()


def test_missing_published_subject_is_refused(directory, publish_directory):
    publish_directory()
    directory.write_subjects(ALGEBRA)

    with pytest.raises(InvalidContentError, match=r"reading: The subject .*active: false"):
        publish_directory()
