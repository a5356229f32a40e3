import pytest

from quartile.content.source.bank import QuestionEntry
from quartile.content.source.problems import Location
from quartile.content.source.schemas import SourcePassage, SourceQuestion
from tests.bank.similarity import find_duplicate_questions
from tests.content.builders import build_choices, build_figure, build_question


def build_entry(passage=None, **overrides):
    question = SourceQuestion.model_validate(build_question(**overrides))
    return QuestionEntry(question, Location("file.yaml"), "subject", "Topic", passage)


def test_stem_with_new_numbers_is_a_duplicate():
    first = build_entry(stem="A train covers 120 miles in 2 hours. What is its average speed?")
    second = build_entry(stem="A train covers 1,500 miles in 7.5 hours. What is its average speed?")
    unrelated = build_entry(stem="A tank fills in 2 hours. What is its capacity?")

    assert find_duplicate_questions([first, unrelated, second]) == [(first, second)]


@pytest.mark.parametrize(
    "build_context",
    [
        lambda text: {"passage": SourcePassage(id=text, text=text)},
        lambda text: {"figure": {**build_figure(), "altText": text}},
        lambda text: {"comparison": {"quantityA": text, "quantityB": "5"}},
        lambda text: {"choices": build_choices([text, "5"], ["5"])},
    ],
    ids=["passage", "figure", "quantities", "choices"],
)
def test_generic_stem_on_different_material_is_not_a_duplicate(build_context):
    entries = [
        build_entry(stem="Which of the following is true?", **build_context(text))
        for text in ("circle", "square")
    ]

    assert find_duplicate_questions(entries) == []
