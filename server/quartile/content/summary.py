"""Formats a bank's counts by subject, format and difficulty as a text table."""

from collections import Counter
from typing import get_args

from quartile.content.schemas import QuestionFormat
from quartile.content.source.bank import Bank
from quartile.content.source.schemas import SourceQuestion

COUNT_COLUMNS = (
    "questions",
    *get_args(QuestionFormat),
    "comparison",
    *(f"level {difficulty}" for difficulty in range(1, 6)),
)


def format_summary(bank: Bank) -> str:
    """Return the table of active questions. A comparison is not also counted as singleChoice."""
    active_entries = [entry for entry in bank.questions if not entry.item.retired]
    counts_by_subject = {subject.item.id: Counter[str]() for subject in bank.subjects}
    for entry in active_entries:
        counts_by_subject.setdefault(entry.subject_id, Counter()).update(_get_columns(entry.item))
    rows = [*counts_by_subject.items(), ("total", sum(counts_by_subject.values(), Counter[str]()))]

    label_width = max(len("subject"), *(len(label) for label, _ in rows))
    lines = ["  ".join(["subject".ljust(label_width), *COUNT_COLUMNS])]
    for label, counts in rows:
        cells = [str(counts[column]).rjust(len(column)) for column in COUNT_COLUMNS]
        lines.append("  ".join([label.ljust(label_width), *cells]))
    lines.append(
        f"\nPassages: {len(bank.passages)}. "
        f"Tips: {sum(not tip.item.retired for tip in bank.tips)}. "
        f"Retired questions: {len(bank.questions) - len(active_entries)}."
    )
    return "\n".join(lines)


def _get_columns(question: SourceQuestion) -> list[str]:
    format_column = "comparison" if question.comparison else question.format
    return ["questions", format_column, f"level {question.difficulty}"]
