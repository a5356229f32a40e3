"""Locates the TeX expressions in a text."""

import re
from dataclasses import dataclass

CLOSING_DELIMITERS = {r"\(": r"\)", r"\[": r"\]"}
# Matching `\\` first keeps the TeX line break in `\\[2pt]` from being read as `\[`.
DELIMITER_OR_LINE_BREAK = re.compile(r"\\[\\()\[\]]")
MATH_PLACEHOLDER = "\N{HORIZONTAL ELLIPSIS}"


@dataclass(frozen=True)
class MathSpan:
    """`start` and `end` include the delimiters; `tex` excludes them."""

    start: int
    end: int
    tex: str
    is_display: bool


@dataclass(frozen=True)
class MathScan:
    spans: list[MathSpan]
    unbalanced_delimiters: list[re.Match[str]]


def scan_math(text: str) -> MathScan:
    scan = MathScan(spans=[], unbalanced_delimiters=[])
    opening: re.Match[str] | None = None
    for token in DELIMITER_OR_LINE_BREAK.finditer(text):
        if token[0] in CLOSING_DELIMITERS:
            if opening:
                scan.unbalanced_delimiters.append(opening)
            opening = token
        elif opening and token[0] == CLOSING_DELIMITERS[opening[0]]:
            tex = text[opening.end() : token.start()]
            scan.spans.append(MathSpan(opening.start(), token.end(), tex, opening[0] == r"\["))
            opening = None
        elif token[0] in CLOSING_DELIMITERS.values():
            scan.unbalanced_delimiters.append(token)
    if opening:
        scan.unbalanced_delimiters.append(opening)
    return scan


def mask_math(text: str) -> str:
    """Return `text` with each TeX expression replaced by `MATH_PLACEHOLDER`."""
    for span in reversed(scan_math(text).spans):
        text = text[: span.start] + MATH_PLACEHOLDER + text[span.end :]
    return text
