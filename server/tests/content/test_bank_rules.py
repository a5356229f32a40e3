from tests.content.builders import ALGEBRA, QUESTION_FILE_NAME, TIP_FILE_NAME, build_question


def test_repeated_question_id_names_both_files(directory):
    directory.write_questions(build_question(), file_name="questions/algebra/roots.yaml")

    assert directory.get_problems() == [
        "questions/algebra/roots.yaml:4: algebra-001: "
        f"The id is already used at {QUESTION_FILE_NAME}:4."
    ]


def test_repeated_subject_id_is_refused(directory):
    directory.write_subjects(ALGEBRA, {**ALGEBRA, "name": "Algebra II"})

    assert directory.get_problems() == [
        "subjects.yaml:5: algebra: The id is already used at subjects.yaml:2."
    ]


def test_unknown_subject_is_reported_once_for_a_file(directory):
    directory.write_questions(
        build_question(id="art-001"),
        build_question(id="art-002"),
        file_name="questions/art/colour.yaml",
        subjectId="art",
    )

    assert directory.get_problems() == [
        "questions/art/colour.yaml:1: subjectId 'art' is not in subjects.yaml."
    ]


def test_tip_with_an_unknown_subject_is_refused(directory):
    directory.write_tip(subjectId="art")

    assert directory.get_problems() == [
        f"{TIP_FILE_NAME}:5: subjectId 'art' is not in subjects.yaml."
    ]
