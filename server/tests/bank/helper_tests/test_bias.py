import pytest

from quartile.content.source.schemas import SourceChoice
from tests.bank.bias import (
    VALUE_STRATEGIES,
    compute_strategy_score,
    get_choice_length,
    get_numeric_value,
)
from tests.content.builders import build_choices


def build_choice_group(texts, correct_text):
    return [SourceChoice.model_validate(fields) for fields in build_choices(texts, [correct_text])]


def test_tied_choices_share_the_score():
    choices = build_choice_group(["calm", "warm", "dry"], correct_text="calm")

    assert compute_strategy_score([choices], get_choice_length, max) == 0.5


@pytest.mark.parametrize(
    ("strategy_name", "expected_score"), [("smallest", 0), ("middle", 1), ("largest", 0)]
)
def test_value_strategy_orders_choices_numerically(strategy_name, expected_score):
    choices = build_choice_group([r"\(\pi\)", "10", "2"], correct_text=r"\(\pi\)")

    score = compute_strategy_score([choices], get_numeric_value, VALUE_STRATEGIES[strategy_name])

    assert score == expected_score
