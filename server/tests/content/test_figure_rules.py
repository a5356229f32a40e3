import pytest

from tests.content.builders import build_figure, build_question


def test_figure_may_declare_the_svg_namespace(directory):
    attributes = 'xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 120" fill="none"'
    directory.write_questions(build_question(figure=build_figure(root_attributes=attributes)))

    assert directory.get_problems() == []


@pytest.mark.parametrize(
    ("figure", "expected_message"),
    [
        (build_figure("<g>"), "not well-formed XML"),
        (build_figure("<script/>"), "element <script> is not allowed"),
        (build_figure('<g onclick="run()"/>'), "attribute 'onclick' is not allowed"),
        (build_figure('<g style="fill: red"/>'), "attribute 'style' is not allowed"),
        (build_figure('<g stroke="black"/><g stroke="black"/>'), "not 'black'"),
        (build_figure("<text>∠A</text>"), "font has no '∠'"),
        (build_figure(root_attributes='viewBox="5 5 30 30" fill="none"'), '"0 0 WIDTH HEIGHT"'),
        (build_figure(root_attributes='viewBox="0 0 30 30"'), "needs a fill attribute"),
        ({**build_figure(), "svg": '<!DOCTYPE svg [<!ENTITY a "b">]><svg/>'}, "declarations"),
        ({"svg": build_figure()["svg"]}, "Field 'altText' is missing"),
    ],
)
def test_invalid_figure_is_described(directory, figure, expected_message):
    directory.write_questions(build_question(figure=figure))

    [problem] = directory.get_problems()

    assert expected_message in problem
