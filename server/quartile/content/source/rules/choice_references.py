"""The rule that no text names a choice by its letter or position."""

import re
from collections.abc import Iterator

from quartile.content.source.problems import Violation
from quartile.content.source.schemas import SourceQuestion
from quartile.content.source.tex import mask_math

CHOICE_REFERENCE = re.compile(
    r"""
      \b(?i:choice|option|answer)s? \s+ (?: [A-F]\b(?!-) | \([A-Fa-f]\) )      # choice B
    | \b(?i:choice|option) \s+ [b-f]\b(?!-)                                    # choice b
    | \b(?i:answer|choice|option)s? (?: \s+is:? | \s+are | \s*[:=] ) \s*
        \(? (?: [B-F]\b(?!-) | [Aa-f](?=\s*(?:[.,;)]|and\b|$)) )               # Answer: B
    | (?<!\w) \([A-F]\) \s+ is \s+ (?:correct|incorrect|right|wrong)\b         # (B) is correct
    | \b(?i: the \s+ (?:first|second|third|fourth|fifth|sixth|last) \s+
        (?:(?:two|three) \s+)? (?:answer \s+)? (?:choice|option)s? )\b         # the last option
    | \b(?i: (?:none|all|both|neither) \s+ of \s+ the \s+ above )\b
    """,
    re.VERBOSE,
)


def check_choice_references(question: SourceQuestion) -> Iterator[Violation]:
    """Report references such as "choice B", unless the stem introduces the name ("Option B")."""
    stem_names = {name.casefold() for name in _find_references(question.stem)}
    texts = {("rationale",): question.rationale, **question.get_inline_texts()}
    for field_path, text in texts.items():
        for reference in _find_references(text):
            if reference.casefold() not in stem_names:
                message = (
                    f"In '{field_path[-1]}': '{reference}' names a choice by letter or position, "
                    "but choices are shuffled and have no letters. Name it by its text."
                )
                yield Violation(field_path, message)


def _find_references(text: str) -> list[str]:
    plain_text = " ".join(mask_math(text).replace("*", "").split())
    return CHOICE_REFERENCE.findall(plain_text)
