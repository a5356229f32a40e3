"""Rules for the Markdown subset and its TeX. Each yields messages about one text."""

import re
from collections.abc import Callable, Iterator
from itertools import accumulate

from quartile.content.source.tex import mask_math, scan_math

TextRule = Callable[[str], Iterator[str]]

MAX_TABLE_COLUMNS = 5
EXCERPT_CONTEXT_LENGTH = 20
ESCAPED_CHARACTER = re.compile(r"\\.")
BLANK_LINE = re.compile(r"\n\s*\n")
LINK_OR_IMAGE = re.compile(r"!?\[[^\[\]\n]*\]\([^()\s]+\)")
HEADING = re.compile(r"^(#{1,6}) .*", re.MULTILINE)
TABLE_DELIMITER_ROW = re.compile(r"^[ |:-]+$", re.MULTILINE)


def check_tex_delimiters(text: str) -> Iterator[str]:
    for delimiter in scan_math(text).unbalanced_delimiters:
        start = max(0, delimiter.start() - EXCERPT_CONTEXT_LENGTH)
        excerpt = _quote_text(text[start : delimiter.end() + EXCERPT_CONTEXT_LENGTH])
        yield f"unbalanced TeX delimiter {delimiter[0]} in {excerpt}."


def check_tex_braces(text: str) -> Iterator[str]:
    for span in scan_math(text).spans:
        braces = re.findall(r"[{}]", ESCAPED_CHARACTER.sub("", span.tex))
        depths = list(accumulate((1 if brace == "{" else -1 for brace in braces), initial=0))
        if min(depths) < 0 or depths[-1] != 0:
            yield f"unbalanced braces in the TeX {_quote_text(span.tex)}."


def check_tex_special_characters(text: str) -> Iterator[str]:
    for span in scan_math(text).spans:
        if match := re.search(r"[$%]", ESCAPED_CHARACTER.sub("", span.tex)):
            yield f"write \\{match[0]} instead of {match[0]} in the TeX {_quote_text(span.tex)}."


def check_tex_is_one_paragraph(text: str) -> Iterator[str]:
    for span in scan_math(text).spans:
        if BLANK_LINE.search(span.tex):
            yield f"remove the blank line from the TeX {_quote_text(span.tex)}."


def check_display_math_is_own_paragraph(text: str) -> Iterator[str]:
    unquoted_text = re.sub(r"^>", "", text, flags=re.MULTILINE)
    for paragraph in map(str.strip, BLANK_LINE.split(unquoted_text)):
        for span in scan_math(paragraph).spans:
            if span.is_display and (span.start, span.end) != (0, len(paragraph)):
                yield f"put a blank line before and after the display math {_quote_text(span.tex)}."


def check_text_is_inline(text: str) -> Iterator[str]:
    if BLANK_LINE.search(text):
        yield "only one paragraph is allowed."
    if any(span.is_display for span in scan_math(text).spans):
        yield r"display math is not allowed. Use \( and \)."


def check_no_links(text: str) -> Iterator[str]:
    for match in LINK_OR_IMAGE.finditer(mask_math(text)):
        yield f"links and images are not supported: {_quote_text(match[0])}."


def check_no_headings(text: str) -> Iterator[str]:
    for match in HEADING.finditer(text):
        yield f"only tips can have headings: {_quote_text(match[0])}."


def check_heading_levels(text: str) -> Iterator[str]:
    for match in HEADING.finditer(text):
        if match[1] not in ("##", "###"):
            yield f"a heading must start with ## or ###: {_quote_text(match[0])}."


def check_table_width(text: str) -> Iterator[str]:
    for row in TABLE_DELIMITER_ROW.findall(text):
        column_count = len(row.strip(" |").split("|"))
        if column_count > MAX_TABLE_COLUMNS:
            yield f"a table has {column_count} columns; the limit is {MAX_TABLE_COLUMNS}."


def _quote_text(text: str) -> str:
    return "'" + " ".join(text.split()) + "'"


COMMON_RULES: tuple[TextRule, ...] = (
    check_tex_delimiters,
    check_tex_braces,
    check_tex_special_characters,
    check_tex_is_one_paragraph,
    check_no_links,
)
INLINE_TEXT_RULES = (*COMMON_RULES, check_text_is_inline)
BLOCK_TEXT_RULES = (*COMMON_RULES, check_display_math_is_own_paragraph, check_no_headings)
PASSAGE_RULES = (*BLOCK_TEXT_RULES, check_table_width)
ARTICLE_RULES = (*COMMON_RULES, check_display_math_is_own_paragraph, check_heading_levels)
