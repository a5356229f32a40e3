"""Rules for a question's choices and format."""

import re
from collections.abc import Iterator

from quartile.content.source.problems import Violation
from quartile.content.source.schemas import SourceQuestion

BLANK = "_____"
UNDERSCORE_RUN = re.compile(r"_{3,}")
QUANTITY_A_IS_GREATER = "Quantity A is greater."
QUANTITY_B_IS_GREATER = "Quantity B is greater."
QUANTITIES_ARE_EQUAL = "The two quantities are equal."
RELATIONSHIP_IS_UNDETERMINED = "The relationship cannot be determined from the information given."
COMPARISON_CHOICE_TEXTS = (
    QUANTITY_A_IS_GREATER,
    QUANTITY_B_IS_GREATER,
    QUANTITIES_ARE_EQUAL,
    RELATIONSHIP_IS_UNDETERMINED,
)


def check_choice_count(question: SourceQuestion) -> Iterator[Violation]:
    if len(question.choices) < 2:
        yield Violation(("choices",), "A question needs at least 2 choices.")


def check_choice_ids_are_unique(question: SourceQuestion) -> Iterator[Violation]:
    choice_ids = [choice.id for choice in question.choices]
    for index, choice_id in enumerate(choice_ids):
        if choice_id in choice_ids[:index]:
            yield Violation(("choices", index, "id"), f"Two choices have the id '{choice_id}'.")


def check_choice_texts_are_unique(question: SourceQuestion) -> Iterator[Violation]:
    keys = [(choice.blank_index, choice.text.split()) for choice in question.choices]
    for index, choice in enumerate(question.choices):
        if keys[index] in keys[:index]:
            yield Violation(("choices", index, "text"), f"Two choices are equal: '{choice.text}'.")


def check_correct_choice_count(question: SourceQuestion) -> Iterator[Violation]:
    correct_count = len(question.correct_choices)
    if correct_count == 0:
        yield Violation(("choices",), "No choice is correct. Mark one with `correct: true`.")
    elif correct_count > 1 and question.format == "singleChoice":
        message = f"A singleChoice question needs 1 correct choice, not {correct_count}."
        yield Violation(("choices",), message)


def check_explanations(question: SourceQuestion) -> Iterator[Violation]:
    for index, choice in enumerate(question.choices):
        if choice.correct == (choice.explanation is not None):
            message = (
                f"Choice '{choice.id}' needs exactly one of `correct: true` and 'explanation'."
            )
            yield Violation(("choices", index), message)


def check_required_choice_count(question: SourceQuestion) -> Iterator[Violation]:
    required_count = question.required_choice_count
    correct_count = len(question.correct_choices)
    if required_count is None:
        return
    if question.format != "multiSelect":
        yield Violation(("requiredChoiceCount",), "requiredChoiceCount needs format multiSelect.")
    elif required_count != correct_count:
        message = f"requiredChoiceCount is {required_count}, but {correct_count} marked correct."
        yield Violation(("requiredChoiceCount",), message)


def check_blank_indexes(question: SourceQuestion) -> Iterator[Violation]:
    is_multi_blank = question.format == "multiBlank"
    for index, choice in enumerate(question.choices):
        if is_multi_blank and choice.blank_index is None:
            yield Violation(("choices", index), f"Choice '{choice.id}' needs a blankIndex.")
        elif not is_multi_blank and choice.blank_index is not None:
            yield Violation(("choices", index, "blankIndex"), "blankIndex needs format multiBlank.")


def check_blank_length(question: SourceQuestion) -> Iterator[Violation]:
    for blank in UNDERSCORE_RUN.findall(question.stem):
        if blank != BLANK:
            yield Violation(("stem",), f"A blank is {len(BLANK)} underscores, not {len(blank)}.")


def check_blanks_match_stem(question: SourceQuestion) -> Iterator[Violation]:
    if question.format != "multiBlank":
        return
    blank_count = len(UNDERSCORE_RUN.findall(question.stem))
    blank_indexes = _get_blank_indexes(question)
    if blank_count < 2:
        yield Violation(("stem",), f"A multiBlank stem needs 2 or 3 blanks, not {blank_count}.")
    elif blank_indexes != list(range(blank_count)):
        message = (
            f"The stem has {blank_count} blanks, so blankIndex must run from 0 to "
            f"{blank_count - 1}. The choices have {blank_indexes}."
        )
        yield Violation(("stem",), message)


def check_choices_of_each_blank(question: SourceQuestion) -> Iterator[Violation]:
    if question.format != "multiBlank":
        return
    for blank_index in _get_blank_indexes(question):
        choices = [choice for choice in question.choices if choice.blank_index == blank_index]
        correct_count = sum(choice.correct for choice in choices)
        if len(choices) < 2:
            yield Violation(("choices",), f"blankIndex {blank_index} needs at least 2 choices.")
        if correct_count != 1:
            message = f"blankIndex {blank_index} needs 1 correct choice, not {correct_count}."
            yield Violation(("choices",), message)


def check_comparison(question: SourceQuestion) -> Iterator[Violation]:
    choice_texts = {choice.text for choice in question.choices}
    if not question.comparison:
        if QUANTITY_A_IS_GREATER in choice_texts:
            yield Violation((), "The choices compare quantities, but 'comparison' is missing.")
    elif question.format != "singleChoice":
        yield Violation(("format",), "A comparison needs format singleChoice.")
    elif choice_texts != set(COMPARISON_CHOICE_TEXTS):
        expected_texts = ", ".join(f"'{text}'" for text in COMPARISON_CHOICE_TEXTS)
        yield Violation(("choices",), f"A comparison's choices must read {expected_texts}")


def _get_blank_indexes(question: SourceQuestion) -> list[int]:
    return sorted(
        {choice.blank_index for choice in question.choices if choice.blank_index is not None}
    )


QUESTION_RULES = (
    check_choice_count,
    check_choice_ids_are_unique,
    check_choice_texts_are_unique,
    check_correct_choice_count,
    check_explanations,
    check_required_choice_count,
    check_blank_indexes,
    check_blank_length,
    check_blanks_match_stem,
    check_choices_of_each_blank,
    check_comparison,
)
