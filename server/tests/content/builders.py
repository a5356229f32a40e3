"""Builders of small, valid content. A field set to None is left out."""

from textwrap import dedent

import yaml

from quartile.content.source.checker import check_bank
from quartile.content.source.rules.questions import COMPARISON_CHOICE_TEXTS, QUANTITY_A_IS_GREATER

QUESTION_FILE_NAME = "questions/algebra/equations.yaml"
TIP_FILE_NAME = "tips/pacing.md"
ALGEBRA = {"id": "algebra", "name": "Algebra", "section": "quantitative"}
READING = {"id": "reading", "name": "Reading", "section": "verbal"}


def merge_fields(defaults, overrides):
    return {name: value for name, value in (defaults | overrides).items() if value is not None}


def build_choice(choice_id, text, correct=False, **overrides):
    feedback = {"correct": True} if correct else {"explanation": "This skips a step."}
    return merge_fields({"id": choice_id, "text": text, **feedback}, overrides)


def build_choices(texts, correct_texts):
    return [
        build_choice(choice_id, text, correct=text in correct_texts)
        for choice_id, text in zip("abcdef", texts, strict=False)
    ]


def build_question(**overrides):
    defaults = {
        "id": "algebra-001",
        "format": "singleChoice",
        "difficulty": 2,
        "stem": r"If \(2x = 6\), what is \(x\)?",
        "choices": build_choices(["3", "4"], correct_texts=["3"]),
        "rationale": "Divide both sides by 2.",
        "verificationExpression": "solve(2*x - 6)[0]",
    }
    return merge_fields(defaults, overrides)


def build_blank_choices(blank_indexes=(0, 0, 1, 1), correct_ids="ac"):
    return [
        build_choice(choice_id, f"word {choice_id}", choice_id in correct_ids, blankIndex=index)
        for choice_id, index in zip("abcdef", blank_indexes, strict=False)
    ]


def build_multi_blank_question(**overrides):
    defaults = {
        "format": "multiBlank",
        "stem": "The (i) _____ critic wrote a (ii) _____ review.",
        "choices": build_blank_choices(),
    }
    return build_question(**defaults | overrides)


def build_comparison_question(correct_text=QUANTITY_A_IS_GREATER, **overrides):
    defaults = {
        "stem": "Compare the two quantities.",
        "comparison": {"quantityA": r"\(3^2\)", "quantityB": r"\(2^3\)"},
        "choices": build_choices(COMPARISON_CHOICE_TEXTS, [correct_text]),
    }
    return build_question(**defaults | overrides)


def build_chart(values=(42, 57.5), **overrides):
    defaults = {
        "type": "bar",
        "title": "Ferry passengers",
        "unit": "Thousands",
        "categories": ["2021", "2022"],
        "series": [{"name": "North", "values": list(values)}],
    }
    return merge_fields(defaults, overrides)


def build_figure(elements='<circle cx="9" cy="9" r="5"/>', root_attributes=None):
    root_attributes = root_attributes or 'viewBox="0 0 300 180" fill="none" stroke="currentColor"'
    return {"altText": "A circle.", "svg": f"<svg {root_attributes}>{elements}</svg>"}


def dump_yaml(fields):
    return yaml.safe_dump(fields, sort_keys=False, allow_unicode=True)


class ContentDirectory:
    """A content directory that starts with two subjects, one question and one tip."""

    def __init__(self, path):
        self.path = path
        self.write_subjects(READING, ALGEBRA)
        self.write_questions(build_question())
        self.write_tip()

    def write_file(self, file_name, text):
        path = self.path / file_name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(dedent(text), encoding="utf-8")

    def write_subjects(self, *subjects):
        self.write_file("subjects.yaml", dump_yaml({"subjects": list(subjects)}))

    def write_questions(self, *questions, file_name=QUESTION_FILE_NAME, **header):
        fields = merge_fields({"subjectId": "algebra", "topic": "Equations"}, header)
        self.write_file(file_name, dump_yaml({**fields, "questions": list(questions)}))

    def write_tip(self, body="Skip, then return.", **front_matter):
        defaults = {"title": "Pacing", "category": "Test day", "sortOrder": 10}
        fields = merge_fields(defaults, front_matter)
        self.write_file(TIP_FILE_NAME, f"---\n{dump_yaml(fields)}---\n\n{body}\n")

    def get_problems(self):
        _, problems = check_bank(self.path)
        return [str(problem) for problem in problems]
