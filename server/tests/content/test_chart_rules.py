import pytest

from tests.content.builders import build_chart, build_question


def build_series(*names):
    return [{"name": name, "values": [1, 2]} for name in names]


def test_line_chart_may_have_negative_values(directory):
    directory.write_questions(build_question(chart=build_chart([-3, 4], type="line")))

    assert directory.get_problems() == []


@pytest.mark.parametrize(
    ("chart", "expected_message"),
    [
        (build_chart([1], categories=["2021"]), "needs 2 to 8 categories, not 1"),
        (build_chart(type="circle", series=build_series("A", "B")), "at most 1 series, not 2"),
        (build_chart(type="line", categories=["January", "May"]), "'January' is over 5 characters"),
        (build_chart(categories=["May", "May"]), "Two categories have the same name"),
        (build_chart(series=build_series("A", "A")), "Two series have the same name"),
        (build_chart([1, 2, 3]), "has 3 values for 2 categories"),
        (build_chart([-1, 2]), "A bar chart can't show the value -1"),
        (build_chart([0, 2], type="circle"), "A circle chart can't show the value 0"),
        (build_chart(["1,200", 2]), "Field 'values' is '1,200'"),
        (build_chart(["nan", 2]), "Field 'values' is 'nan'"),
    ],
)
def test_invalid_chart_is_described(directory, chart, expected_message):
    directory.write_questions(build_question(chart=chart))

    [problem] = directory.get_problems()

    assert expected_message in problem


def test_passage_chart_is_checked(directory):
    passage = {"id": "ferries", "text": "See the chart.", "chart": build_chart([-1, 2])}
    directory.write_questions(build_question(), passage=passage)

    [problem] = directory.get_problems()

    assert "ferries: A bar chart can't show the value -1" in problem
