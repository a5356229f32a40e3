"""Rules that span several files."""

from collections.abc import Iterator, Sequence

from quartile.content.source.bank import Bank, Entry, SourceItem
from quartile.content.source.problems import Location, Problem


def check_ids_are_unique(bank: Bank) -> Iterator[Problem]:
    for entries in (bank.subjects, bank.passages, bank.questions):
        yield from _find_duplicate_ids(entries)


def check_subjects_exist(bank: Bank) -> Iterator[Problem]:
    subject_ids = {subject.item.id for subject in bank.subjects}
    if not subject_ids:  # subjects.yaml is invalid, which is already reported.
        return
    references = [(question.subject_id, question.location) for question in bank.questions]
    references += [(tip.item.subject_id, tip.location) for tip in bank.tips if tip.item.subject_id]
    yield from {
        Problem(
            location.file_name,
            f"subjectId '{subject_id}' is not in subjects.yaml.",
            location.line_numbers[("subjectId",)],
        )
        for subject_id, location in references
        if subject_id not in subject_ids
    }


def check_verification_expressions_exist(bank: Bank) -> Iterator[Problem]:
    quantitative_subject_ids = {
        subject.item.id for subject in bank.subjects if subject.item.section == "quantitative"
    }
    for question in bank.questions:
        is_quantitative = question.subject_id in quantitative_subject_ids
        if is_quantitative and not question.item.verification_expression:
            message = "A Quantitative question needs a verificationExpression."
            yield question.location.create_problem(message)


def _find_duplicate_ids(entries: Sequence[Entry[SourceItem]]) -> Iterator[Problem]:
    first_locations: dict[str, Location] = {}
    for entry in entries:
        first_location = first_locations.setdefault(entry.item.id, entry.location)
        if first_location is not entry.location:
            position = f"{first_location.file_name}:{first_location.get_line_number()}"
            yield entry.location.create_problem(f"The id is already used at {position}.")


BANK_RULES = (check_ids_are_unique, check_subjects_exist, check_verification_expressions_exist)
