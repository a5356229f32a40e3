"""Reads a content directory and applies every lint rule to it."""

from collections.abc import Iterable, Iterator
from pathlib import Path

from quartile.content.source.bank import Bank
from quartile.content.source.problems import FieldPath, InvalidContentError, Problem, Violation
from quartile.content.source.reader import read_bank
from quartile.content.source.rules.bank import BANK_RULES
from quartile.content.source.rules.charts import CHART_RULES
from quartile.content.source.rules.choice_references import check_choice_references
from quartile.content.source.rules.figures import check_svg
from quartile.content.source.rules.questions import QUESTION_RULES
from quartile.content.source.rules.text import (
    ARTICLE_RULES,
    BLOCK_TEXT_RULES,
    INLINE_TEXT_RULES,
    PASSAGE_RULES,
    TextRule,
)
from quartile.content.source.schemas import SourceChart, SourcePassage, SourceQuestion


def check_bank(directory: Path) -> tuple[Bank, list[Problem]]:
    """Return the readable items of `directory` and all its problems, in file and line order."""
    bank, problems = read_bank(directory)
    for question in bank.questions:
        problems += question.location.create_problems(_check_question(question.item))
    for passage in bank.passages:
        problems += passage.location.create_problems(_check_passage(passage.item))
    for tip in bank.tips:
        violations = _check_text(("body",), tip.item.body, ARTICLE_RULES)
        problems += tip.location.create_problems(violations)
    for rule in BANK_RULES:
        problems += rule(bank)
    return bank, sorted(problems, key=lambda problem: (problem.file_name, problem.line_number or 0))


def load_bank(directory: Path) -> Bank:
    """Return the bank in `directory`, or raise `InvalidContentError` if it has any problem."""
    bank, problems = check_bank(directory)
    if problems:
        raise InvalidContentError(problems)
    return bank


def _check_question(question: SourceQuestion) -> Iterator[Violation]:
    for rule in (*QUESTION_RULES, check_choice_references):
        yield from rule(question)
    yield from _check_text(("stem",), question.stem, BLOCK_TEXT_RULES)
    yield from _check_text(("rationale",), question.rationale, BLOCK_TEXT_RULES)
    for field_path, text in question.get_inline_texts().items():
        yield from _check_text(field_path, text, INLINE_TEXT_RULES)
    if question.figure:
        for message in check_svg(question.figure.svg):
            yield Violation(("figure", "svg"), message)
    if question.chart:
        yield from _check_chart(question.chart)


def _check_passage(passage: SourcePassage) -> Iterator[Violation]:
    yield from _check_text(("text",), passage.text, PASSAGE_RULES)
    if passage.chart:
        yield from _check_chart(passage.chart)


def _check_chart(chart: SourceChart) -> Iterator[Violation]:
    for rule in CHART_RULES:
        for field_path, message in rule(chart):
            yield Violation(("chart", *field_path), message)


def _check_text(field_path: FieldPath, text: str, rules: Iterable[TextRule]) -> Iterator[Violation]:
    for rule in rules:
        for message in rule(text):
            yield Violation(field_path, f"In '{field_path[-1]}': {message}")
