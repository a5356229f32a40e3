"""Converts a checked bank to the column values of its database rows."""

from typing import Any
from uuid import UUID, uuid5

from pydantic import BaseModel

from quartile.content import models, schemas
from quartile.content.source.bank import Bank, QuestionEntry
from quartile.content.source.schemas import SourcePassage, SourceSubject, SourceTip

# Changing a namespace changes every derived id, which detaches users' history from its questions.
QUESTION_ID_NAMESPACE = UUID("6f1d3c0e-8a47-4b52-9c1e-5d27b9e04a83")
TIP_ID_NAMESPACE = UUID("b4829e57-13cd-4f06-a7d8-e0c6315f92ab")

ColumnValues = dict[str, Any]


def build_rows(bank: Bank) -> dict[type[models.ContentRow], list[ColumnValues]]:
    """Return each table's rows, with referenced tables first."""
    return {
        models.Subject: [
            _build_subject_row(entry.item, index) for index, entry in enumerate(bank.subjects)
        ],
        models.Passage: [_build_passage_row(entry.item) for entry in bank.passages],
        models.Question: [_build_question_row(entry) for entry in bank.questions],
        models.Tip: [_build_tip_row(entry.item) for entry in bank.tips],
    }


def _build_question_row(entry: QuestionEntry) -> ColumnValues:
    question = entry.item
    return {
        "id": uuid5(QUESTION_ID_NAMESPACE, question.id),
        "source_id": question.id,
        "subject_id": entry.subject_id,
        "topic": entry.topic,
        "format": question.format,
        "stem": question.stem,
        "choices": [
            schemas.Choice.model_validate(choice).model_dump() for choice in question.choices
        ],
        "correct_choice_ids": sorted(choice.id for choice in question.correct_choices),
        "required_choice_count": question.required_choice_count,
        "rationale": question.rationale,
        "difficulty": question.difficulty,
        "passage_id": entry.passage.id if entry.passage else None,
        "comparison": _dump_optional(question.comparison),
        "figure": _dump_optional(question.figure),
        "chart": _dump_optional(question.chart),
        "retired": question.retired,
    }


def _build_subject_row(subject: SourceSubject, sort_order: int) -> ColumnValues:
    return {**subject.model_dump(by_alias=False), "sort_order": sort_order}


def _build_passage_row(passage: SourcePassage) -> ColumnValues:
    return {"id": passage.id, "text": passage.text, "chart": _dump_optional(passage.chart)}


def _build_tip_row(tip: SourceTip) -> ColumnValues:
    return {
        **tip.model_dump(by_alias=False),
        "id": uuid5(TIP_ID_NAMESPACE, tip.id),
        "source_id": tip.id,
    }


def _dump_optional(value: BaseModel | None) -> dict[str, Any] | None:
    return value.model_dump() if value else None
