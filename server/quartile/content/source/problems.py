"""Defects in content files, and their locations."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field, replace
from typing import NamedTuple, Self

FieldPath = tuple[str | int, ...]


class Violation(NamedTuple):
    """A rule's finding. `field_path` is relative to the value that the rule checked."""

    field_path: FieldPath
    message: str


@dataclass(frozen=True)
class Problem:
    file_name: str
    message: str
    line_number: int | None = None
    item_id: str | None = None

    def __str__(self) -> str:
        position = f"{self.file_name}:{self.line_number}" if self.line_number else self.file_name
        return ": ".join(part for part in (position, self.item_id, self.message) if part)


class InvalidContentError(Exception):
    def __init__(self, problems: list[Problem]) -> None:
        super().__init__("\n".join(map(str, problems)))
        self.problems = problems


@dataclass(frozen=True)
class Location:
    """The position of a value in a file. `line_numbers` covers the whole file."""

    file_name: str
    line_numbers: Mapping[FieldPath, int] = field(default_factory=dict, repr=False)
    field_path: FieldPath = ()
    item_id: str | None = None

    def get_child(self, *field_path: str | int, item_id: str | None = None) -> Self:
        return replace(
            self, field_path=self.field_path + field_path, item_id=item_id or self.item_id
        )

    def get_line_number(self) -> int | None:
        """Return the value's line, or its nearest ancestor's if the value is absent."""
        field_path = self.field_path
        while field_path and field_path not in self.line_numbers:
            field_path = field_path[:-1]
        return self.line_numbers[field_path] if field_path else None

    def create_problem(self, message: str) -> Problem:
        return Problem(self.file_name, message, self.get_line_number(), self.item_id)

    def create_problems(self, violations: Iterable[Violation]) -> list[Problem]:
        return [
            self.get_child(*field_path).create_problem(message)
            for field_path, message in violations
        ]
