"""Reads a content directory into a `Bank`, continuing past every invalid file or question."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path, PurePosixPath

from quartile.content.source.bank import Bank, Entry, QuestionEntry
from quartile.content.source.problems import InvalidContentError, Location, Problem
from quartile.content.source.schemas import (
    QuestionFileHeader,
    SourceQuestion,
    SourceTip,
    SubjectsFile,
    TipFrontMatter,
)
from quartile.content.source.validation import validate_fields
from quartile.content.source.yaml_parser import YamlDocument, parse_yaml

SUBJECTS_FILE_NAME = "subjects.yaml"
EXPECTED_FILE_NAMES = "subjects.yaml, questions/<subjectId>/<name>.yaml or tips/<id>.md"
# The front matter keeps its opening `---`, so that YAML's line numbers are the file's.
TIP_SECTIONS = re.compile(
    r"(?P<front_matter>\s*---.*?)^---[ \t]*$(?P<body>.*)", re.DOTALL | re.MULTILINE
)


def read_bank(directory: Path) -> tuple[Bank, list[Problem]]:
    """Return the items in `directory` that match their schemas, and the problems of the rest."""
    if not (directory / SUBJECTS_FILE_NAME).is_file():
        return Bank(), [Problem(SUBJECTS_FILE_NAME, "The file is missing.")]
    reader = _BankReader(directory)
    for path in sorted(directory.rglob("*")):
        relative_path = path.relative_to(directory)
        is_hidden = any(part.startswith(".") for part in relative_path.parts)
        if not is_hidden and not path.is_dir():
            reader.read_file(relative_path.as_posix())
    return reader.bank, reader.problems


class _BankReader:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self.bank = Bank()
        self.problems: list[Problem] = []

    def read_file(self, file_name: str) -> None:
        path = PurePosixPath(file_name)
        with self._collect_problems():
            match path.parent.parts, path.suffix:
                case _ if file_name == SUBJECTS_FILE_NAME:
                    self._read_subjects(file_name)
                case ("questions", directory_name), ".yaml":
                    self._read_question_file(file_name, directory_name)
                case ("tips",), ".md":
                    self._read_tip(file_name, tip_id=path.stem)
                case _:
                    message = f"Unexpected file. Expected {EXPECTED_FILE_NAMES}."
                    self.problems.append(Problem(file_name, message))

    def _read_subjects(self, file_name: str) -> None:
        document = self._parse_yaml(file_name, self._read_text(file_name))
        subjects_file = validate_fields(SubjectsFile, document.fields, document.location)
        self.bank.subjects.extend(
            Entry(subject, document.location.get_child("subjects", index, item_id=subject.id))
            for index, subject in enumerate(subjects_file.subjects)
        )

    def _read_question_file(self, file_name: str, directory_name: str) -> None:
        document = self._parse_yaml(file_name, self._read_text(file_name))
        entries = self._validate_questions(document)
        header = validate_fields(QuestionFileHeader, document.fields, document.location)
        if header.subject_id != directory_name:
            message = f"subjectId '{header.subject_id}' differs from directory '{directory_name}'."
            self.problems.append(document.location.get_child("subjectId").create_problem(message))
        if header.passage:
            location = document.location.get_child("passage", item_id=header.passage.id)
            self.bank.passages.append(Entry(header.passage, location))
        for entry in entries:
            self._add_question(entry.item, entry.location, header)

    def _validate_questions(self, document: YamlDocument) -> list[Entry[SourceQuestion]]:
        items = document.fields.get("questions")
        entries = []
        for index, fields in enumerate(items if isinstance(items, list) else []):
            question_id = fields.get("id") if isinstance(fields, dict) else None
            item_id = str(question_id or f"question {index + 1}")
            location = document.location.get_child("questions", index, item_id=item_id)
            with self._collect_problems():
                entries.append(Entry(validate_fields(SourceQuestion, fields, location), location))
        return entries

    def _add_question(
        self, question: SourceQuestion, location: Location, header: QuestionFileHeader
    ) -> None:
        if topic := question.topic or header.topic:
            self.bank.questions.append(
                QuestionEntry(question, location, header.subject_id, topic, header.passage)
            )
        else:
            message = "Field 'topic' is missing. Set it on the file or on the question."
            self.problems.append(location.create_problem(message))

    def _read_tip(self, file_name: str, tip_id: str) -> None:
        sections = TIP_SECTIONS.fullmatch(self._read_text(file_name))
        if not sections:
            message = "A tip must start with its fields between two `---` lines."
            raise InvalidContentError([Problem(file_name, message, line_number=1)])
        document = self._parse_yaml(file_name, sections["front_matter"])
        validate_fields(TipFrontMatter, document.fields, document.location)
        fields = {**document.fields, "id": tip_id, "body": sections["body"]}
        tip = validate_fields(SourceTip, fields, document.location)
        self.bank.tips.append(Entry(tip, document.location))

    def _read_text(self, file_name: str) -> str:
        try:
            return (self._directory / file_name).read_text(encoding="utf-8-sig")
        except UnicodeDecodeError as error:
            line_number = error.object[: error.start].count(b"\n") + 1
            problem = Problem(file_name, "The file is not UTF-8. Save it as UTF-8.", line_number)
            raise InvalidContentError([problem]) from error
        except OSError as error:
            problem = Problem(file_name, f"The file can't be read: {error.strerror}.")
            raise InvalidContentError([problem]) from error

    def _parse_yaml(self, file_name: str, text: str) -> YamlDocument:
        document = parse_yaml(file_name, text)
        self.problems.extend(document.problems)
        return document

    @contextmanager
    def _collect_problems(self) -> Iterator[None]:
        try:
            yield
        except InvalidContentError as error:
            self.problems.extend(error.problems)
