from collections import Counter
from statistics import mean

import pytest

from tests.bank.assertions import assert_no_defects
from tests.bank.targets import (
    COMPARISON_SUBJECT_IDS,
    DIFFICULTY_PROPORTIONS,
    QUESTION_COUNTS,
    SUBJECT_IDS,
)

PROPORTION_TOLERANCE = 0.06


def count_choices_by_blank(question):
    return list(Counter(choice.blank_index for choice in question.choices).values())


def test_coverage_table_lists_every_active_subject(bank):
    active_subject_ids = {subject.item.id for subject in bank.subjects if subject.item.active}

    assert active_subject_ids == set(SUBJECT_IDS)


@pytest.mark.parametrize("subject_id", SUBJECT_IDS)
def test_question_count_meets_the_table(questions, subject_id):
    question_count = len(questions)

    assert question_count >= QUESTION_COUNTS[subject_id]


@pytest.mark.parametrize("subject_id", SUBJECT_IDS)
def test_difficulty_mix_meets_the_table(questions):
    counts = Counter(question.difficulty for question in questions)

    proportions = {
        difficulty: counts[difficulty] / counts.total() for difficulty in DIFFICULTY_PROPORTIONS
    }

    assert proportions == pytest.approx(DIFFICULTY_PROPORTIONS, abs=PROPORTION_TOLERANCE)


@pytest.mark.parametrize("subject_id", SUBJECT_IDS)
def test_each_topic_has_at_least_8_questions(entries):
    counts = Counter(entry.topic for entry in entries)

    assert {topic: count for topic, count in counts.items() if count < 8} == {}


@pytest.mark.parametrize("subject_id", COMPARISON_SUBJECT_IDS)
def test_about_a_third_are_comparisons(questions):
    proportion = mean(question.comparison is not None for question in questions)

    assert proportion == pytest.approx(1 / 3, abs=PROPORTION_TOLERANCE)


@pytest.mark.parametrize(
    ("subject_id", "question_format", "expected_proportion"),
    [
        ("text-completion", "singleChoice", 0.33),
        ("reading-comprehension", "multiSelect", 0.2),
        *((subject_id, "multiSelect", 0.1) for subject_id in COMPARISON_SUBJECT_IDS),
    ],
)
def test_format_proportion_meets_the_table(questions, question_format, expected_proportion):
    proportion = mean(question.format == question_format for question in questions)

    assert proportion == pytest.approx(expected_proportion, abs=PROPORTION_TOLERANCE)


@pytest.mark.parametrize("subject_id", ["text-completion"])
def test_one_blank_has_5_choices_and_several_blanks_have_3_each(questions):
    assert_no_defects(
        question.id
        for question in questions
        if count_choices_by_blank(question) not in ([5], [3, 3], [3, 3, 3])
    )


@pytest.mark.parametrize("subject_id", ["sentence-equivalence"])
def test_each_question_requires_2_of_6_choices(questions):
    assert_no_defects(
        question.id
        for question in questions
        if (question.required_choice_count, len(question.choices)) != (2, 6)
    )


@pytest.mark.parametrize("subject_id", ["reading-comprehension"])
def test_select_all_questions_have_3_choices(questions):
    assert_no_defects(
        question.id
        for question in questions
        if question.format == "multiSelect" and len(question.choices) != 3
    )


@pytest.mark.parametrize("subject_id", ["reading-comprehension", "data-interpretation"])
def test_each_question_has_a_passage(entries):
    assert_no_defects(entry.item.id for entry in entries if not entry.passage)


@pytest.mark.parametrize("subject_id", ["reading-comprehension"])
def test_subject_has_at_least_55_passages(entries):
    passage_count = len({entry.passage.id for entry in entries if entry.passage})

    assert passage_count >= 55


@pytest.mark.parametrize("subject_id", ["reading-comprehension"])
def test_each_passage_has_100_to_450_words(entries):
    word_counts = {
        entry.passage.id: len(entry.passage.text.split()) for entry in entries if entry.passage
    }

    assert_no_defects(
        f"{passage_id} has {word_count} words."
        for passage_id, word_count in word_counts.items()
        if not 100 <= word_count <= 450
    )


@pytest.mark.parametrize("subject_id", ["data-interpretation"])
def test_each_passage_has_3_or_4_questions(entries):
    question_counts = Counter(entry.passage.id for entry in entries if entry.passage)

    assert_no_defects(
        f"{passage_id} has {question_count} questions."
        for passage_id, question_count in question_counts.items()
        if question_count not in (3, 4)
    )


@pytest.mark.parametrize("subject_id", ["data-interpretation"])
def test_passages_use_tables_and_every_chart_type(entries):
    charts = [entry.passage.chart for entry in entries if entry.passage]

    data_types = {chart.type if chart else "table" for chart in charts}

    assert data_types == {"table", "bar", "line", "circle"}


@pytest.mark.parametrize("subject_id", ["geometry"])
def test_at_least_half_have_a_figure(questions):
    proportion = mean(question.figure is not None for question in questions)

    assert proportion >= 0.5
