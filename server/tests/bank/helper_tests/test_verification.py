import pytest

from quartile.content.source.rules.questions import (
    QUANTITIES_ARE_EQUAL,
    QUANTITY_A_IS_GREATER,
    QUANTITY_B_IS_GREATER,
    RELATIONSHIP_IS_UNDETERMINED,
)
from quartile.content.source.schemas import SourceChart, SourceQuestion
from tests.bank.verification import (
    VerificationError,
    compute_comparison_outcome,
    evaluate_expression,
    verify_answer,
)
from tests.content.builders import (
    build_chart,
    build_choices,
    build_comparison_question,
    build_question,
)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        (build_question(verificationExpression="2 + 2"), "result 4 matches"),
        (build_question(choices=build_choices(["3", r"\(\sqrt{9}\)"], ["3"])), "result 3 matches"),
        (build_question(verificationExpression="lambda value: value > 2"), "predicate matches"),
        (build_question(choices=build_choices(["3", "3:4"], ["3"])), "needs a verificationValue"),
        (build_comparison_question(verificationExpression="[(2**3, 3**2)]"), "Quantity B"),
        (build_comparison_question(verificationExpression="list(zip())"), "gives no"),
    ],
)
def test_unconfirmed_answer_is_refused(fields, expected_message):
    with pytest.raises(VerificationError, match=expected_message):
        verify_answer(SourceQuestion.model_validate(fields))


@pytest.mark.parametrize(
    "expression",
    ["3", "-3.0", "S(3)", "Rational(3, 4)", "3/4", "[(9, 8)]", "lambda value: value in (3, 5)"],
)
def test_constant_expression_is_refused(expression):
    question = SourceQuestion.model_validate(build_question(verificationExpression=expression))

    with pytest.raises(VerificationError, match="is a constant"):
        verify_answer(question)


@pytest.mark.parametrize(
    ("quantity_pairs", "expected_outcome"),
    [
        ([(2, 1), (5, 4)], QUANTITY_A_IS_GREATER),
        ([(1, 2)], QUANTITY_B_IS_GREATER),
        ([(0.1 + 0.2, 0.3)], QUANTITIES_ARE_EQUAL),
        ([(2, 1), (1, 1)], RELATIONSHIP_IS_UNDETERMINED),
    ],
)
def test_comparison_outcome_covers_every_pair(quantity_pairs, expected_outcome):
    assert compute_comparison_outcome(quantity_pairs) == expected_outcome


def test_expression_reads_the_chart_by_series_and_category():
    chart = SourceChart.model_validate(build_chart([42, 57.5]))

    assert evaluate_expression("2 * chart['North']['2022']", chart) == 115
