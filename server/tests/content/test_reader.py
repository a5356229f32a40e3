import codecs

import pytest

from quartile.content.rows import build_rows
from quartile.content.source.checker import load_bank
from tests.content.builders import (
    QUESTION_FILE_NAME,
    TIP_FILE_NAME,
    build_choices,
    build_question,
)


@pytest.mark.parametrize("file_name", ["subjects.yaml", QUESTION_FILE_NAME, TIP_FILE_NAME])
@pytest.mark.parametrize(
    "convert_bytes",
    [lambda data: codecs.BOM_UTF8 + data, lambda data: data.replace(b"\n", b"\r\n")],
    ids=["byte-order mark", "CRLF"],
)
def test_windows_file_gives_the_same_rows_as_the_clean_file(directory, file_name, convert_bytes):
    directory.write_tip("First paragraph.\n\nSecond paragraph.")
    expected_rows = build_rows(load_bank(directory.path))
    path = directory.path / file_name

    path.write_bytes(convert_bytes(path.read_bytes()))

    assert build_rows(load_bank(directory.path)) == expected_rows


def test_file_in_another_encoding_names_the_line_and_the_fix(directory):
    (directory.path / TIP_FILE_NAME).write_bytes("---\ntitle: Café\n".encode("cp1252"))

    assert directory.get_problems() == [
        f"{TIP_FILE_NAME}:2: The file is not UTF-8. Save it as UTF-8."
    ]


def test_misspelt_field_names_the_file_the_line_and_the_question(directory):
    directory.write_questions(build_question(rationale=None, rationle="Divide."))

    assert directory.get_problems() == [
        f"{QUESTION_FILE_NAME}:4: algebra-001: Field 'rationale' is missing.",
        f"{QUESTION_FILE_NAME}:16: algebra-001: Unknown field 'rationle'.",
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"id": None}, "question 1: Field 'id' is missing."),
        ({"id": "Algebra 1"}, "Field 'id' must be lowercase words and digits"),
        ({"difficulty": 6}, "Field 'difficulty' is '6'."),
        ({"format": "essay"}, "Field 'format' is 'essay'."),
        ({"stem": " "}, "Field 'stem' must not be empty."),
        ({"stem": "x" * 20_001}, "at most 20000 characters"),
        ({"stem": {"Note": "this"}}, "Field 'stem' must be text."),
        ({"choices": "3, 4"}, "Field 'choices' must be a list"),
        ({"choices": build_choices(["3", "4\n5"], ["3"])}, "Field 'text' must be one line."),
        ({"figure": "circle.svg"}, "Field 'figure' must hold `field: value` lines."),
        ({"verificationExpression": None}, "needs a verificationExpression"),
    ],
)
def test_invalid_field_is_described(directory, overrides, expected_message):
    directory.write_questions(build_question(**overrides))

    [problem] = directory.get_problems()

    assert expected_message in problem


def test_problems_of_all_files_and_questions_are_reported_together(directory):
    directory.write_questions(
        build_question(difficulty=9), build_question(id="algebra-002", stem=r"Solve \(x.")
    )
    directory.write_tip(title=None)

    schema_problem, rule_problem, tip_problem = directory.get_problems()

    assert "algebra-001" in schema_problem
    assert "algebra-002" in rule_problem
    assert tip_problem == f"{TIP_FILE_NAME}: Field 'title' is missing."


def test_question_topic_overrides_the_file_topic(directory):
    directory.write_questions(build_question(), build_question(id="algebra-002", topic="Roots"))

    topics = [entry.topic for entry in load_bank(directory.path).questions]

    assert topics == ["Equations", "Roots"]


def test_question_without_any_topic_is_refused(directory):
    directory.write_questions(build_question(), topic=None)

    [problem] = directory.get_problems()

    assert "algebra-001: Field 'topic' is missing." in problem


def test_subject_must_match_the_directory(directory):
    directory.write_questions(build_question(), subjectId="reading")

    assert directory.get_problems() == [
        f"{QUESTION_FILE_NAME}:1: subjectId 'reading' differs from directory 'algebra'."
    ]


def test_tip_without_front_matter_is_refused(directory):
    directory.write_file(TIP_FILE_NAME, "Only an article.")

    assert directory.get_problems() == [
        f"{TIP_FILE_NAME}:1: A tip must start with its fields between two `---` lines."
    ]


@pytest.mark.parametrize("file_name", ["questions/algebra/roots.yml", "questions/roots.yaml"])
def test_file_outside_the_layout_is_refused(directory, file_name):
    directory.write_file(file_name, "")

    [problem] = directory.get_problems()

    assert problem.startswith(f"{file_name}: Unexpected file.")


def test_hidden_file_is_ignored(directory):
    directory.write_file("questions/.DS_Store", "")

    assert directory.get_problems() == []


def test_missing_subjects_file_is_reported(directory):
    (directory.path / "subjects.yaml").unlink()

    assert directory.get_problems() == ["subjects.yaml: The file is missing."]


def test_trailing_spaces_are_removed(directory):
    directory.write_tip("First line  \nsecond line. ")

    assert load_bank(directory.path).tips[0].item.body == "First line\nsecond line."
