"""Rules that keep a chart drawable and readable on a phone."""

from collections.abc import Iterator

from quartile.content.source.problems import Violation
from quartile.content.source.schemas import SourceChart

MIN_CATEGORY_COUNT = 2
MAX_CATEGORY_COUNTS = {"bar": 8, "line": 7, "circle": 7}
MAX_SERIES_COUNTS = {"bar": 3, "line": 2, "circle": 1}
MAX_LINE_CATEGORY_LENGTH = 5


def check_category_count(chart: SourceChart) -> Iterator[Violation]:
    max_count = MAX_CATEGORY_COUNTS[chart.type]
    if not MIN_CATEGORY_COUNT <= len(chart.categories) <= max_count:
        message = (
            f"A {chart.type} chart needs {MIN_CATEGORY_COUNT} to {max_count} categories, "
            f"not {len(chart.categories)}."
        )
        yield Violation(("categories",), message)


def check_series_count(chart: SourceChart) -> Iterator[Violation]:
    max_count = MAX_SERIES_COUNTS[chart.type]
    if len(chart.series) > max_count:
        message = f"A {chart.type} chart has at most {max_count} series, not {len(chart.series)}."
        yield Violation(("series",), message)


def check_line_category_length(chart: SourceChart) -> Iterator[Violation]:
    for index, category in enumerate(chart.categories):
        if chart.type == "line" and len(category) > MAX_LINE_CATEGORY_LENGTH:
            message = f"Category '{category}' is over {MAX_LINE_CATEGORY_LENGTH} characters long."
            yield Violation(("categories", index), message)


def check_names_are_unique(chart: SourceChart) -> Iterator[Violation]:
    if len(set(chart.categories)) < len(chart.categories):
        yield Violation(("categories",), "Two categories have the same name.")
    if len({series.name for series in chart.series}) < len(chart.series):
        yield Violation(("series",), "Two series have the same name.")


def check_value_count(chart: SourceChart) -> Iterator[Violation]:
    for index, series in enumerate(chart.series):
        if len(series.values) != len(chart.categories):
            message = (
                f"Series '{series.name}' has {len(series.values)} values "
                f"for {len(chart.categories)} categories."
            )
            yield Violation(("series", index, "values"), message)


def check_value_signs(chart: SourceChart) -> Iterator[Violation]:
    for series_index, series in enumerate(chart.series):
        for value_index, value in enumerate(series.values):
            if (chart.type == "bar" and value < 0) or (chart.type == "circle" and value <= 0):
                message = f"A {chart.type} chart can't show the value {value:g}."
                yield Violation(("series", series_index, "values", value_index), message)


CHART_RULES = (
    check_category_count,
    check_series_count,
    check_line_category_length,
    check_names_are_unique,
    check_value_count,
    check_value_signs,
)
