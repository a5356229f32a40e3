"""The content API's response bodies."""

from typing import Literal
from uuid import UUID

from quartile.schemas import ApiModel, Timestamp

Section = Literal["verbal", "quantitative", "writing"]
QuestionFormat = Literal["singleChoice", "multiSelect", "multiBlank"]
ChartType = Literal["bar", "line", "circle"]


class Subject(ApiModel):
    id: str
    name: str
    section: Section
    sort_order: int
    active: bool


class ChartSeries(ApiModel):
    name: str
    values: list[float]


class Chart(ApiModel):
    type: ChartType
    title: str
    unit: str
    categories: list[str]
    series: list[ChartSeries]


class Passage(ApiModel):
    id: str
    text: str
    chart: Chart | None


class Choice(ApiModel):
    id: str
    text: str
    explanation: str | None
    blank_index: int | None


class Comparison(ApiModel):
    quantity_a: str
    quantity_b: str


class Figure(ApiModel):
    svg: str
    alt_text: str


class Question(ApiModel):
    """A singleChoice question has `correctChoiceId`; the other formats have `correctChoiceIds`."""

    id: UUID
    subject_id: str
    topic: str
    format: QuestionFormat
    stem: str
    choices: list[Choice]
    correct_choice_id: str | None
    correct_choice_ids: list[str] | None
    required_choice_count: int | None
    rationale: str
    difficulty: int
    passage_id: str | None
    comparison: Comparison | None
    figure: Figure | None
    chart: Chart | None
    version: int
    retired: bool
    updated_at: Timestamp


class Tip(ApiModel):
    id: UUID
    category: str
    title: str
    body: str
    sort_order: int
    subject_id: str | None
    retired: bool
    updated_at: Timestamp


class ContentResponse(ApiModel):
    """The rows that changed after `since`. Send `publishedAt` as the next request's `since`."""

    content_version: int
    published_at: Timestamp | None
    subjects: list[Subject]
    passages: list[Passage]
    questions: list[Question]
    tips: list[Tip]


class ContentUpdate(ApiModel):
    """A message of the `/content/updates` WebSocket."""

    content_version: int


class PublishResult(ApiModel):
    """The counts cover subjects, passages, questions and tips together."""

    content_version: int
    added_count: int
    updated_count: int
