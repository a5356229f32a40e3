"""Parses the YAML subset of content files: block style, with every scalar kept as text.

Values are built from parser events because PyYAML's loaders drop line numbers, keep the last of
two equal keys without an error, and expand aliases without a limit.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass

import yaml

from quartile.content.source.problems import FieldPath, InvalidContentError, Location, Problem

YamlValue = str | list["YamlValue"] | dict[str, "YamlValue"]

MAX_NESTING_DEPTH = 12
BLOCK_HINT = "If this is text, write the value as a | block."
ANCHOR_OR_TAG_MESSAGE = f"A value can't start with &, * or !. {BLOCK_HINT}"
# A trailing comment on these fields is more likely to be text that YAML would drop.
TEXT_FIELDS = frozenset(
    {"altText", "categories", "category", "explanation", "name", "quantityA", "quantityB"}
    | {"rationale", "stem", "text", "title", "topic", "unit"}
)
YAML_LINE_BREAK = re.compile("[\n\x85\u2028\u2029]")
INVALID_WHITESPACE = re.compile(r"[ -]*(\t|\xa0|\w+:\xa0)")


@dataclass(frozen=True)
class YamlDocument:
    fields: dict[str, YamlValue]
    location: Location
    problems: list[Problem]


def parse_yaml(file_name: str, text: str) -> YamlDocument:
    """Parse `text`, or raise `InvalidContentError` if no fields can be read from it."""
    try:
        return _DocumentBuilder(file_name, text).build_document()
    except yaml.MarkedYAMLError as error:
        raise InvalidContentError([_describe_syntax_error(file_name, text, error)]) from error
    except yaml.reader.ReaderError as error:
        line_number = text.encode()[: error.position].count(b"\n") + 1
        message = "The line has a control character. Remove it and save the file as UTF-8."
        raise InvalidContentError([Problem(file_name, message, line_number)]) from error
    except UnicodeDecodeError as error:  # A tag's percent-escapes are not UTF-8.
        raise InvalidContentError([Problem(file_name, ANCHOR_OR_TAG_MESSAGE)]) from error


def _describe_syntax_error(file_name: str, text: str, error: yaml.MarkedYAMLError) -> Problem:
    error_index = error.problem_mark.line if error.problem_mark else 0
    # After an invisible character, the parser can fail as late as the next line.
    first_index = max(0, error_index - 1)
    lines = YAML_LINE_BREAK.split(text)[first_index : error_index + 1]
    for line_number, line in enumerate(lines, start=first_index + 1):
        if INVALID_WHITESPACE.match(line):
            message = "Replace the line's tab or no-break space with ordinary spaces."
            return Problem(file_name, message, line_number)
    message = f"Invalid YAML: {error.problem}. Check the indentation. {BLOCK_HINT}"
    return Problem(file_name, message, error_index + 1)


class _DocumentBuilder:
    def __init__(self, file_name: str, text: str) -> None:
        self._events: Iterator[yaml.Event] = yaml.parse(text, Loader=yaml.CBaseLoader)
        # The parser puts the end of the stream on a line after the last.
        self._lines = [*YAML_LINE_BREAK.split(text), ""]
        self._line_numbers: dict[FieldPath, int] = {}
        self._location = Location(file_name, self._line_numbers)
        self._problems: list[Problem] = []

    def build_document(self) -> YamlDocument:
        root_values = [
            self._build_value(event, ())
            for event in self._events
            if isinstance(event, yaml.NodeEvent)
        ]
        match root_values:
            case [dict() as fields]:
                return YamlDocument(fields, self._location, self._problems)
            case _:
                message = "Expected one YAML document of `field: value` lines."
                raise InvalidContentError([self._location.create_problem(message)])

    def _build_value(self, event: yaml.Event, field_path: FieldPath) -> YamlValue:
        self._line_numbers.setdefault(field_path, _get_line_number(event))
        if len(field_path) > MAX_NESTING_DEPTH:
            self._report_problem(event, f"Values are nested over {MAX_NESTING_DEPTH} levels deep.")
            raise InvalidContentError(self._problems[-1:])
        if getattr(event, "anchor", None) or getattr(event, "tag", None):
            self._report_problem(event, ANCHOR_OR_TAG_MESSAGE)
        if getattr(event, "flow_style", False):
            self._report_problem(
                event,
                "Flow style ({...} or [...]) is not allowed, because it cuts text at commas. "
                f"Write one field or item on each line. {BLOCK_HINT}",
            )

        if isinstance(event, yaml.MappingStartEvent):
            return self._build_mapping(field_path)
        if isinstance(event, yaml.SequenceStartEvent):
            return [
                self._build_value(item_event, (*field_path, index))
                for index, item_event in enumerate(self._iterate_child_events())
            ]
        if isinstance(event, yaml.ScalarEvent):
            self._check_trailing_comment(event, field_path)
            return str(event.value)
        return ""

    def _build_mapping(self, field_path: FieldPath) -> dict[str, YamlValue]:
        mapping: dict[str, YamlValue] = {}
        for key_event in self._iterate_child_events():
            key = str(self._build_value(key_event, (*field_path, "")))
            if key in mapping:
                self._report_problem(key_event, f"Field '{key}' is given twice.")
            self._line_numbers[(*field_path, key)] = _get_line_number(key_event)
            mapping[key] = self._build_value(next(self._events), (*field_path, key))
        return mapping

    def _iterate_child_events(self) -> Iterator[yaml.Event]:
        while not isinstance(event := next(self._events), yaml.CollectionEndEvent):
            yield event

    def _check_trailing_comment(self, event: yaml.ScalarEvent, field_path: FieldPath) -> None:
        if event.style or not event.end_mark or TEXT_FIELDS.isdisjoint(field_path):
            return
        line_remainder = self._lines[event.end_mark.line][event.end_mark.column :].strip()
        if line_remainder.startswith("#"):
            self._report_problem(event, f"YAML drops '{line_remainder}' as a comment. {BLOCK_HINT}")

    def _report_problem(self, event: yaml.Event, message: str) -> None:
        self._problems.append(Problem(self._location.file_name, message, _get_line_number(event)))


def _get_line_number(event: yaml.Event) -> int:
    return event.start_mark.line + 1 if event.start_mark else 1
