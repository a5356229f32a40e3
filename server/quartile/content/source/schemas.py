"""The fields of content files, as docs/content-format.md describes them."""

import re
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, FiniteFloat
from pydantic.alias_generators import to_camel

from quartile.content.schemas import ChartType, QuestionFormat, Section
from quartile.content.source.problems import FieldPath

CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")
IDENTIFIER = re.compile(r"[a-z0-9]+(-[a-z0-9]+)*")


def _validate_text(text: str) -> str:
    if match := CONTROL_CHARACTER.search(text):
        raise ValueError(f"must not contain the control character U+{ord(match[0]):04X}")
    if not text.strip():
        raise ValueError("must not be empty")
    # Markdown would turn invisible trailing spaces into line breaks.
    return "\n".join(line.rstrip() for line in text.strip().splitlines())


def _validate_line(text: str) -> str:
    if "\n" in (line := _validate_text(text)):
        raise ValueError("must be one line")
    return line


def _validate_identifier(text: str) -> str:
    if not IDENTIFIER.fullmatch(text):
        raise ValueError(f"must be lowercase words and digits joined by hyphens, not {text!r}")
    return text


Identifier = Annotated[str, Field(max_length=120), AfterValidator(_validate_identifier)]
ChoiceId = Annotated[str, Field(max_length=32), AfterValidator(_validate_identifier)]
Line = Annotated[str, Field(max_length=1_000), AfterValidator(_validate_line)]
Text = Annotated[str, Field(max_length=20_000), AfterValidator(_validate_text)]


class SourceModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        serialize_by_alias=True,
        extra="forbid",
        frozen=True,
    )


class SourceSubject(SourceModel):
    id: Annotated[str, Field(max_length=64), AfterValidator(_validate_identifier)]
    name: Line
    section: Section
    active: bool = True


class SubjectsFile(SourceModel):
    subjects: list[SourceSubject]


class SourceChartSeries(SourceModel):
    name: Line
    values: list[Annotated[FiniteFloat, Field(ge=-1e12, le=1e12)]]


class SourceChart(SourceModel):
    type: ChartType
    title: Line
    unit: Line
    categories: list[Line]
    series: list[SourceChartSeries]


class SourceFigure(SourceModel):
    svg: Text
    alt_text: Text


class SourceComparison(SourceModel):
    quantity_a: Line
    quantity_b: Line


class SourcePassage(SourceModel):
    id: Identifier
    text: Text
    chart: SourceChart | None = None


class SourceChoice(SourceModel):
    id: ChoiceId
    text: Line
    correct: bool = False
    explanation: Text | None = None
    blank_index: Annotated[int, Field(ge=0, le=2)] | None = None
    verification_value: Text | None = None


class SourceQuestion(SourceModel):
    id: Identifier
    topic: Line | None = None
    format: QuestionFormat
    difficulty: Annotated[int, Field(ge=1, le=5)]
    stem: Text
    choices: Annotated[list[SourceChoice], Field(max_length=12)]
    required_choice_count: int | None = None
    rationale: Text
    comparison: SourceComparison | None = None
    figure: SourceFigure | None = None
    chart: SourceChart | None = None
    verification_expression: Text | None = None
    retired: bool = False

    @property
    def correct_choices(self) -> list[SourceChoice]:
        return [choice for choice in self.choices if choice.correct]

    def get_inline_texts(self) -> dict[FieldPath, str]:
        """Return the choices, their explanations and the quantities, by field path."""
        texts: dict[FieldPath, str] = {}
        for index, choice in enumerate(self.choices):
            texts["choices", index, "text"] = choice.text
            if choice.explanation:
                texts["choices", index, "explanation"] = choice.explanation
        if self.comparison:
            texts["comparison", "quantityA"] = self.comparison.quantity_a
            texts["comparison", "quantityB"] = self.comparison.quantity_b
        return texts


class QuestionFileHeader(SourceModel):
    subject_id: Identifier
    topic: Line | None = None
    passage: SourcePassage | None = None
    # Validated one by one, so that an invalid question doesn't hide the problems of the others.
    questions: list[Any]


class TipFrontMatter(SourceModel):
    title: Line
    category: Line
    sort_order: Annotated[int, Field(ge=0, le=1_000_000)]
    subject_id: Identifier | None = None
    retired: bool = False


class SourceTip(TipFrontMatter):
    id: Identifier
    body: Text
