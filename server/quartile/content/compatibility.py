"""Checks a bank against the published content, which past results depend on."""

from collections.abc import Iterator

from sqlalchemy import select
from sqlalchemy.orm import Session

from quartile.content.models import Question, Subject, Tip
from quartile.content.source.bank import Bank, QuestionEntry
from quartile.content.source.problems import Problem
from quartile.content.source.reader import SUBJECTS_FILE_NAME


def find_incompatible_changes(session: Session, bank: Bank) -> list[Problem]:
    return [
        *_check_subjects(session, bank),
        *_check_questions(session, bank),
        *_check_tips(session, bank),
    ]


def _check_subjects(session: Session, bank: Bank) -> Iterator[Problem]:
    published_ids = set(session.scalars(select(Subject.id)))
    for subject_id in sorted(published_ids - {entry.item.id for entry in bank.subjects}):
        message = _describe_missing_item("subject", "active: false")
        yield Problem(SUBJECTS_FILE_NAME, message, item_id=subject_id)


def _check_tips(session: Session, bank: Bank) -> Iterator[Problem]:
    published_ids = set(session.scalars(select(Tip.source_id)))
    for tip_id in sorted(published_ids - {entry.item.id for entry in bank.tips}):
        yield Problem(f"tips/{tip_id}.md", _describe_missing_item("tip", "retired: true"))


def _check_questions(session: Session, bank: Bank) -> Iterator[Problem]:
    entries_by_id = {entry.item.id: entry for entry in bank.questions}
    for published in session.scalars(select(Question).order_by(Question.source_id)):
        if entry := entries_by_id.get(published.source_id):
            yield from _check_immutable_fields(published, entry)
        else:
            message = _describe_missing_item("question", "retired: true")
            yield Problem(f"questions/{published.subject_id}", message, item_id=published.source_id)


def _check_immutable_fields(published: Question, entry: QuestionEntry) -> Iterator[Problem]:
    question = entry.item
    published_blank_indexes = {choice["id"]: choice["blankIndex"] for choice in published.choices}
    blank_indexes = {choice.id: choice.blank_index for choice in question.choices}
    correct_choice_ids = sorted(choice.id for choice in question.correct_choices)
    comparisons: list[tuple[str, object, object]] = [
        ("subjectId", published.subject_id, entry.subject_id),
        ("format", published.format, question.format),
        ("choice ids", sorted(published_blank_indexes), sorted(blank_indexes)),
        ("correct choices", published.correct_choice_ids, correct_choice_ids),
    ]
    comparisons += [
        (f"blankIndex of choice '{choice_id}'", published_blank_indexes[choice_id], blank_index)
        for choice_id, blank_index in blank_indexes.items()
        if choice_id in published_blank_indexes
    ]
    for field_name, published_value, new_value in comparisons:
        if new_value != published_value:
            yield entry.location.create_problem(
                f"The {field_name} can't change from {published_value} to {new_value} after "
                "publishing. Undo the edit, set `retired: true`, and add a question with a new id."
            )


def _describe_missing_item(item_type: str, withdrawal_field: str) -> str:
    return (
        f"The {item_type} is published but missing from the files. Restore it; "
        f"to withdraw it, set `{withdrawal_field}` on it."
    )
