import pytest

from tests.bank.assertions import assert_no_defects
from tests.bank.targets import QUANTITATIVE_SUBJECT_IDS
from tests.bank.verification import verify_answer


def find_verification_failures(entries):
    for entry in entries:
        try:
            verify_answer(entry.item, entry.item.chart or (entry.passage and entry.passage.chart))
        except Exception as error:  # An expression can raise anything.
            yield entry.location.create_problem(f"{type(error).__name__}: {error}")


@pytest.mark.parametrize("subject_id", QUANTITATIVE_SUBJECT_IDS)
def test_recomputed_answers_match_the_correct_choices(entries):
    assert_no_defects(find_verification_failures(entries))
