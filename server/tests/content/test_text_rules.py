import pytest

from tests.content.builders import TIP_FILE_NAME, build_choice, build_question


@pytest.mark.parametrize(
    "stem",
    [
        "A pen costs $3 and a pad costs $5.",
        r"Is \(\{1, 2\}\) worth \(\$5\) or \(10\%\)?",
        "Solve:\n\n\\[\nx = 1 \\\\[2pt] y = 2\n\\]\n\nWhat is it?",
        r"Expand \([x + 1](x)\).",
        "Is <b>this</b> shown as typed?",
    ],
)
def test_valid_text_has_no_problem(directory, stem):
    directory.write_questions(build_question(stem=stem))

    assert directory.get_problems() == []


@pytest.mark.parametrize(
    ("stem", "expected_message"),
    [
        (r"Find \(x.", r"unbalanced TeX delimiter \( in 'Find \(x.'"),
        (r"Find x\).", r"unbalanced TeX delimiter \)"),
        (r"Find \(x and \(y\).", r"unbalanced TeX delimiter \("),
        (r"\[x = 1", r"unbalanced TeX delimiter \["),
        (r"Find \(\frac{1}{2\).", "unbalanced braces"),
        (r"Find \(10% + x\).", r"write \% instead of %"),
        ("Find \\(x\n\n+ 1\\).", "remove the blank line"),
        (r"Solve \[x = 1\] now.", "put a blank line before and after"),
        ("See [this](page.html).", "links and images are not supported"),
        ("## Title\n\nText.", "only tips can have headings"),
    ],
)
def test_invalid_text_is_described(directory, stem, expected_message):
    directory.write_questions(build_question(stem=stem))

    [problem] = directory.get_problems()

    assert f"algebra-001: In 'stem': {expected_message}" in problem


@pytest.mark.parametrize(
    ("explanation", "expected_message"),
    [("One.\n\nTwo.", "only one paragraph"), (r"\[x = 4\]", "display math is not allowed")],
)
def test_explanation_must_be_inline(directory, explanation, expected_message):
    choices = [build_choice("a", "3", True), build_choice("b", "4", explanation=explanation)]
    directory.write_questions(build_question(choices=choices))

    [problem] = directory.get_problems()

    assert expected_message in problem


def test_passage_table_has_at_most_five_columns(directory):
    table = "| a | b | c | d | e | f |\n| - | - | - | - | - | -: |"
    directory.write_questions(build_question(), passage={"id": "sales", "text": table})

    [problem] = directory.get_problems()

    assert "sales: In 'text': a table has 6 columns" in problem


def test_tip_may_have_headings_and_quoted_display_math(directory):
    directory.write_tip("## Example\n\n> Solve:\n>\n> \\[x = 1\\]\n\n### Steps")

    assert directory.get_problems() == []


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ("# Title", "a heading must start with ## or ###"),
        ("![A chart](chart.png)", "links and images are not supported"),
        (r"Use \(x.", "unbalanced TeX delimiter"),
    ],
)
def test_invalid_tip_text_is_described(directory, body, expected_message):
    directory.write_tip(body)

    [problem] = directory.get_problems()

    assert problem.startswith(f"{TIP_FILE_NAME}: In 'body': {expected_message}")
