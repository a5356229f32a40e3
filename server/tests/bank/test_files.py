"""The bank passes `content check`, which includes the rule against choice letters and positions."""

import pytest

from tests.bank.assertions import assert_no_defects
from tests.bank.targets import SUBJECT_IDS


@pytest.mark.parametrize("subject_id", SUBJECT_IDS)
def test_question_files_have_no_problems(problems, subject_id):
    assert_no_defects(
        problem for problem in problems if problem.file_name.startswith(f"questions/{subject_id}/")
    )


def test_tips_and_remaining_files_have_no_problems(problems):
    subject_directories = tuple(f"questions/{subject_id}/" for subject_id in SUBJECT_IDS)

    assert_no_defects(
        problem for problem in problems if not problem.file_name.startswith(subject_directories)
    )
