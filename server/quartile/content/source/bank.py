"""The contents of a content directory, with the location of each item."""

from dataclasses import dataclass, field
from typing import Generic, TypeVar

from quartile.content.source.problems import Location
from quartile.content.source.schemas import SourcePassage, SourceQuestion, SourceSubject, SourceTip

SourceItem = SourceSubject | SourcePassage | SourceQuestion | SourceTip
ItemT_co = TypeVar("ItemT_co", bound=SourceItem, covariant=True)


@dataclass(frozen=True)
class Entry(Generic[ItemT_co]):
    item: ItemT_co
    location: Location


@dataclass(frozen=True)
class QuestionEntry(Entry[SourceQuestion]):
    """A question with the values that it inherits from its file."""

    subject_id: str
    topic: str
    passage: SourcePassage | None


@dataclass(frozen=True, repr=False)
class Bank:
    subjects: list[Entry[SourceSubject]] = field(default_factory=list)
    passages: list[Entry[SourcePassage]] = field(default_factory=list)
    questions: list[QuestionEntry] = field(default_factory=list)
    tips: list[Entry[SourceTip]] = field(default_factory=list)
