from collections import Counter

import pytest

from quartile.content.source.rules.questions import COMPARISON_CHOICE_TEXTS
from tests.bank.assertions import assert_no_defects
from tests.bank.bias import (
    LENGTH_STRATEGIES,
    VALUE_STRATEGIES,
    compute_chance_score,
    compute_strategy_score,
    get_choice_groups,
    get_choice_length,
    get_numeric_value,
)
from tests.bank.targets import COMPARISON_SUBJECT_IDS, QUANTITATIVE_SUBJECT_IDS, SUBJECT_IDS

MAX_DEVIATION_FROM_CHANCE = 0.08


def find_biased_strategies(choice_groups, get_key, strategies):
    chance_score = compute_chance_score(choice_groups)
    for name, select_key in strategies.items():
        score = compute_strategy_score(choice_groups, get_key, select_key)
        if round(abs(score - chance_score), 3) > MAX_DEVIATION_FROM_CHANCE:
            yield (
                f"Picking the {name} choice scores {score:.1%} over {len(choice_groups)} "
                f"questions or blanks; chance is {chance_score:.1%}."
            )


@pytest.mark.parametrize("subject_id", SUBJECT_IDS)
def test_picking_by_length_scores_near_chance(questions):
    choice_groups = get_choice_groups(questions)

    assert_no_defects(find_biased_strategies(choice_groups, get_choice_length, LENGTH_STRATEGIES))


@pytest.mark.parametrize("subject_id", QUANTITATIVE_SUBJECT_IDS)
def test_picking_by_value_scores_near_chance(questions):
    choice_groups = [
        question.choices
        for question in questions
        if question.format == "singleChoice"
        and None not in map(get_numeric_value, question.choices)
    ]

    assert_no_defects(find_biased_strategies(choice_groups, get_numeric_value, VALUE_STRATEGIES))


@pytest.mark.parametrize("subject_id", COMPARISON_SUBJECT_IDS)
def test_each_comparison_outcome_is_correct_20_to_30_percent_of_the_time(questions):
    counts = Counter(
        choice.text
        for question in questions
        if question.comparison
        for choice in question.correct_choices
    )

    assert_no_defects(
        f"'{outcome}' is correct in {counts[outcome]} of {counts.total()} comparisons."
        for outcome in COMPARISON_CHOICE_TEXTS
        if not 0.2 <= counts[outcome] / counts.total() <= 0.3
    )
