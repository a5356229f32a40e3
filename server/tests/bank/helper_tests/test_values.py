import pytest

from tests.bank.values import are_values_equal, parse_choice_value
from tests.bank.verification import evaluate_expression


@pytest.mark.parametrize(
    ("text", "expected_source"),
    [
        ("1,200", "1200"),
        ("$4.50", "Rational(9, 2)"),
        ("−$3", "-3"),
        ("35%", "35"),
        ("12 hours", "12"),
        (r"\(1{,}200.5\)", "Rational(2401, 2)"),
        (r"\(0.05\)", "Rational(1, 20)"),
        (r"\(45^\circ\)", "45"),
        (r"\(22.5^{\circ}\)", "22.5"),
        (r"\(-\dfrac{3}{4}\)", "Rational(-3, 4)"),
        (r"\(-2\frac{1}{2}\)", "Rational(-5, 2)"),
        (r"\(33\tfrac{1}{3}\%\)", "Rational(100, 3)"),
        (r"\(12\pi\) square inches", "12*pi"),
        (r"\(4\pi\sqrt{3} - 2\)", "4*pi*sqrt(3) - 2"),
        (r"\(\pi(r + 1)^2\)", "pi*(r + 1)**2"),
        (r"\(2\sqrt[3]{5}\)", "2*cbrt(5)"),
        (r"\(x(x + 1)^2\)", "x*(x + 1)**2"),
        (r"\(\frac{2dt}{d + t}\)", "2*d*t/(d + t)"),
        (r"\(\left(\frac{1}{2}\right)^{n-1}\)", "2**(1 - n)"),
        (r"\(2.5 \times 10^{-3}\)", "Rational(1, 400)"),
        (r"\(|x - 2|\)", "Abs(x - 2)"),
        (r"\(\frac{6!}{2!}\)", "360"),
    ],
)
def test_choice_text_is_parsed(text, expected_source):
    assert are_values_equal(parse_choice_value(text), evaluate_expression(expected_source))


@pytest.mark.parametrize(
    "text",
    [
        "3:4",
        r"\(3 : 4\)",
        r"\((1, 2)\)",
        r"\(x > 2\)",
        "2 hours 30 minutes",
        "May",
        r"\(1\) or \(2\)",
    ],
)
def test_text_that_is_not_one_value_is_not_parsed(text):
    assert parse_choice_value(text) is None


@pytest.mark.parametrize(
    ("pair_source", "expected_equal"),
    [
        ("0.1 + 0.2, Rational(3, 10)", True),
        ("sqrt(3 + 2*sqrt(2)), 1 + sqrt(2)", True),
        ("(x + 1)**2, x**2 + 2*x + 1", True),
        ("2*Symbol('x', positive=True), 2*x", True),
        ("Point(1, 2), (1, 2)", True),
        ("2*x > 4, x > 2", True),
        ("FiniteSet(1, 2), {2, 1}", True),
        ("10**20, 10**20 + 1", False),
        ("1e-20, 2e-20", False),
        ("0.333, Rational(1, 3)", False),
        ("Abs(x), x", False),
        ("x - y, y - x", False),
        ("x >= 2, x > 2", False),
        ("'May', 'June'", False),
    ],
)
def test_values_are_compared_mathematically(pair_source, expected_equal):
    assert are_values_equal(*evaluate_expression(pair_source)) is expected_equal
