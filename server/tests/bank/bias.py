"""Scores guessing strategies that look only at a question's choices."""

from collections import defaultdict
from statistics import mean, median_low

from tests.bank.values import parse_choice_value

LENGTH_STRATEGIES = {"longest": max, "shortest": min}
VALUE_STRATEGIES = {"smallest": min, "middle": median_low, "largest": max}


def get_choice_groups(questions):
    """Return the choices of each question, or of each blank. Comparisons have fixed choices."""
    groups = defaultdict(list)
    for question in questions:
        if not question.comparison:
            for choice in question.choices:
                groups[question.id, choice.blank_index].append(choice)
    return list(groups.values())


def get_choice_length(choice):
    return len(choice.text)


def get_numeric_value(choice):
    value = parse_choice_value(choice.text)
    return float(value) if value is not None and value.is_number else None


def compute_chance_score(choice_groups):
    return mean(mean(choice.correct for choice in choices) for choices in choice_groups)


def compute_strategy_score(choice_groups, get_key, select_key):
    """Return the expected score of picking the choice with the selected key, ties at random."""
    picked_groups = []
    for choices in choice_groups:
        selected_key = select_key([get_key(choice) for choice in choices])
        picked_groups.append([choice for choice in choices if get_key(choice) == selected_key])
    return compute_chance_score(picked_groups)
