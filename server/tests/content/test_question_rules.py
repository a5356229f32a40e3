import pytest

from tests.content.builders import (
    build_blank_choices,
    build_choice,
    build_choices,
    build_comparison_question,
    build_multi_blank_question,
    build_question,
)

CORRECT_CHOICE = build_choice("a", "3", correct=True)
INVALID_QUESTIONS_BY_MESSAGE = {
    "A question needs at least 2 choices.": build_question(choices=[CORRECT_CHOICE]),
    "Two choices have the id 'a'.": build_question(
        choices=[CORRECT_CHOICE, build_choice("a", "4")]
    ),
    "Two choices are equal: '3'.": build_question(choices=[CORRECT_CHOICE, build_choice("b", "3")]),
    "No choice is correct.": build_question(choices=build_choices(["3", "4"], [])),
    "needs 1 correct choice, not 2.": build_question(choices=build_choices(["3", "4"], ["3", "4"])),
    "Choice 'b' needs exactly one of": build_question(
        choices=[CORRECT_CHOICE, build_choice("b", "4", explanation=None)]
    ),
    "Choice 'a' needs exactly one of": build_question(
        choices=[{**CORRECT_CHOICE, "explanation": "Too small."}, build_choice("b", "4")]
    ),
    "requiredChoiceCount needs format multiSelect.": build_question(requiredChoiceCount=1),
    "requiredChoiceCount is 2, but 1": build_question(format="multiSelect", requiredChoiceCount=2),
    "blankIndex needs format multiBlank.": build_question(
        choices=[CORRECT_CHOICE, build_choice("b", "4", blankIndex=0)]
    ),
    "Choice 'e' needs a blankIndex.": build_multi_blank_question(
        choices=build_blank_choices((0, 0, 1, 1, None))
    ),
    "A blank is 5 underscores, not 7.": build_question(stem="It was _______."),
    "needs 2 or 3 blanks, not 1.": build_multi_blank_question(stem="It was _____."),
    "The choices have [1, 2].": build_multi_blank_question(
        choices=build_blank_choices((1, 1, 2, 2))
    ),
    "blankIndex 1 needs at least 2 choices.": build_multi_blank_question(
        choices=build_blank_choices((0, 0, 1))
    ),
    "blankIndex 1 needs 1 correct choice, not 0.": build_multi_blank_question(
        choices=build_blank_choices(correct_ids="a")
    ),
    "'comparison' is missing.": build_comparison_question(comparison=None),
    "A comparison needs format singleChoice.": build_comparison_question(format="multiSelect"),
    "A comparison's choices must read": build_comparison_question(
        choices=build_choices(["Left", "Right"], ["Left"])
    ),
}


@pytest.mark.parametrize(
    "question",
    [
        build_question(),
        build_question(format="multiSelect", choices=build_choices(["3", "4"], ["3", "4"])),
        build_multi_blank_question(),
        build_comparison_question(),
    ],
    ids=["singleChoice", "multiSelect", "multiBlank", "comparison"],
)
def test_valid_question_has_no_problem(directory, question):
    directory.write_questions(question)

    assert directory.get_problems() == []


@pytest.mark.parametrize(("expected_message", "question"), INVALID_QUESTIONS_BY_MESSAGE.items())
def test_invalid_question_is_described(directory, question, expected_message):
    directory.write_questions(question)

    [problem] = directory.get_problems()

    assert expected_message in problem


@pytest.mark.parametrize(
    "rationale",
    [
        "Divide. Answer: B",
        "**Answer:** A",
        "The answer is (c).",
        "Choice A is too small.",
        "So option (d) fails.",
        "Only (E) is correct.",
        "The last\nchoice is a trap.",
        "None of the above applies.",
    ],
)
def test_reference_to_a_choice_letter_or_position_is_refused(directory, rationale):
    directory.write_questions(build_question(rationale=rationale))

    [problem] = directory.get_problems()

    assert "names a choice by letter or position" in problem


def test_none_of_the_above_is_refused_as_a_choice(directory):
    directory.write_questions(
        build_question(choices=build_choices(["3", "None of the above"], ["3"]))
    )

    [problem] = directory.get_problems()

    assert "'None of the above' names a choice" in problem


@pytest.mark.parametrize(
    "rationale",
    [
        "Quantity A exceeds the distance to point B.",
        "The answer is a multiple of 3.",
        "Test each choice: a negative value fails.",
        "Give each option a value.",
        r"The answer is \(P(B)\).",
    ],
)
def test_letter_that_names_no_choice_is_allowed(directory, rationale):
    directory.write_questions(build_question(rationale=rationale))

    assert directory.get_problems() == []


def test_name_that_the_stem_introduces_is_allowed(directory):
    directory.write_questions(
        build_question(stem="Option B costs $4 a day.", rationale="A week of option B costs $28.")
    )

    assert directory.get_problems() == []
