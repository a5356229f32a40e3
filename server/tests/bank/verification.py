"""Recomputes a Quantitative question's answer from its `verificationExpression`."""

import ast
import itertools
import math
import re
import statistics
import string
from types import FunctionType

import sympy

from quartile.content.source.rules.questions import (
    QUANTITIES_ARE_EQUAL,
    QUANTITY_A_IS_GREATER,
    QUANTITY_B_IS_GREATER,
    RELATIONSHIP_IS_UNDETERMINED,
)
from tests.bank.values import are_values_equal, parse_choice_value

NAMESPACE = {
    **{name: getattr(sympy, name) for name in sympy.__all__},
    **{name: sympy.Symbol(name, real=True) for name in string.ascii_lowercase},
    "itertools": itertools,
    "math": math,
    "statistics": statistics,
}
NUMBER_CONSTRUCTORS = {"Float", "Integer", "Rational", "S", "float", "int", "sympify"}
FRACTION = re.compile(r"-?(?:Rational\(-?(\d+), (\d+)\)|(\d+) / (\d+))")


class VerificationError(Exception):
    pass


def verify_answer(question, chart=None):
    """Raise `VerificationError` unless the expression selects exactly the correct choices."""
    if is_constant(parse_expression(question.verification_expression).body):
        raise VerificationError("verificationExpression is a constant. Compute it from the givens.")
    result = evaluate_expression(question.verification_expression, chart)

    if question.comparison:
        result = compute_comparison_outcome(result)
        matching_texts = [result]
    else:
        matching_texts = [
            choice.text
            for choice in question.choices
            if matches_result(get_choice_value(choice, chart), result)
        ]

    correct_texts = [choice.text for choice in question.correct_choices]
    if matching_texts != correct_texts:
        description = "predicate" if isinstance(result, FunctionType) else f"result {result!r}"
        raise VerificationError(
            f"The {description} matches {matching_texts}, but {correct_texts} is marked correct."
        )


def matches_result(value, result):
    if isinstance(result, FunctionType):
        return bool(result(value))
    return are_values_equal(value, result)


def get_choice_value(choice, chart):
    if choice.verification_value in ("True", "False"):
        raise VerificationError(f"verificationValue of choice '{choice.id}' restates the answer.")
    if choice.verification_value:
        return evaluate_expression(choice.verification_value, chart)
    value = parse_choice_value(choice.text)
    if value is None:
        raise VerificationError(f"Choice '{choice.id}' ({choice.text}) needs a verificationValue.")
    return value


def compute_comparison_outcome(quantity_pairs):
    outcomes = {compare_quantities(*pair) for pair in quantity_pairs}
    if not outcomes:
        raise VerificationError("verificationExpression gives no (quantity A, quantity B) pair.")
    return outcomes.pop() if len(outcomes) == 1 else RELATIONSHIP_IS_UNDETERMINED


def compare_quantities(quantity_a, quantity_b):
    if are_values_equal(quantity_a, quantity_b):
        return QUANTITIES_ARE_EQUAL
    return QUANTITY_A_IS_GREATER if quantity_a - quantity_b > 0 else QUANTITY_B_IS_GREATER


def parse_expression(source):
    # The parentheses let an expression span lines.
    return ast.parse(f"({source}\n)", mode="eval")


def evaluate_expression(source, chart=None):
    namespace = dict(NAMESPACE)
    if chart:
        namespace["chart"] = {
            series.name: {
                category: sympy.Rational(str(value))
                for category, value in zip(chart.categories, series.values, strict=True)
            }
            for series in chart.series
        }
    return eval(compile(parse_expression(source), "<verification>", "eval"), namespace)


def is_constant(node):
    """Return whether the syntax tree `node` states a value without computing it."""
    if fraction := FRACTION.fullmatch(ast.unparse(node)):
        return math.gcd(*(int(term) for term in fraction.groups() if term)) == 1
    match node:
        case ast.Call(func=ast.Name(id=name), args=[argument]) if name in NUMBER_CONSTRUCTORS:
            return is_constant(argument)
        case ast.Lambda(body=ast.Compare(ast.Name(), [ast.Eq() | ast.In()], [operand])):
            return is_constant(operand)
    try:
        ast.literal_eval(node)
    except ValueError:
        return False
    return True
