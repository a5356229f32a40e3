"""Parses the values of choices and compares them with computed values."""

import random
import re
from functools import cache
from numbers import Number

import sympy
from sympy.core.relational import Relational
from sympy.logic.boolalg import BooleanFunction
from sympy.parsing.latex import LaTeXParsingError, parse_latex

RELATIVE_TOLERANCE = 1e-12
SAMPLE_POINT_COUNT = 8
CHOICE_TEXT = re.compile(
    r"""
    (?P<sign>[-−]?) \$?
    (?: (?P<number> (?:\d{1,3}(?:,\d{3})+ | \d+) (?:\.\d+ | /\d+)? ) | \\\( (?P<tex>.+?) \\\) )
    [%°]? [A-Za-z ]*
    """,
    re.VERBOSE,
)
TEX_REPLACEMENTS = (
    (r"\{,\}|\\[,;:! $%]|\\left|\\right|\\displaystyle|\^\\circ|\^\{\\circ\}|°", ""),
    (r"\\text\{[A-Za-z ]*\}$", ""),
    (r"\\[dt]frac", r"\\frac"),
    (r"\\[lr]?vert", "|"),
    # A mixed number is a sum, not a product.
    (r"^(-?)(\d+) ?(\\frac\{\d+\}\{\d+\})$", r"\1(\2+\3)"),
    # Without braces the parser reads `x(x + 1)` as a function call and `dt` as a differential.
    (r"(\\(?!pi)[A-Za-z]+)|\\pi|[A-Za-z](?!_)", lambda match: match[1] or f"{{{match[0]}}}"),
)


@cache
def parse_choice_value(text):
    """Return the SymPy value of a choice's `text`, or None if it isn't one number or expression."""
    match = CHOICE_TEXT.fullmatch(text)
    if not match:
        return None
    if match["number"]:
        value = sympy.Rational(match["number"].replace(",", ""))
    else:
        value = parse_tex(match["tex"])
    return -value if match["sign"] and value is not None else value


def parse_tex(tex):
    for pattern, replacement in TEX_REPLACEMENTS:
        tex = re.sub(pattern, replacement, tex).strip()
    if ":" in tex:  # The parser would read a ratio as a division.
        return None
    try:
        expression = parse_latex(tex, strict=True)
    except LaTeXParsingError:
        return None
    if not isinstance(expression, sympy.Expr):
        return None
    replacements = {number: sympy.Rational(str(number)) for number in expression.atoms(sympy.Float)}
    for symbol in expression.free_symbols:
        is_pi = symbol.name == "pi"
        replacements[symbol] = sympy.pi if is_pi else sympy.Symbol(symbol.name, real=True)
    return expression.xreplace(replacements).doit()


def are_values_equal(first, second):
    def have_type(value_type):
        return isinstance(first, value_type) and isinstance(second, value_type)

    if have_type(list | tuple | sympy.Tuple | sympy.Point):
        return len(first) == len(second) and all(map(are_values_equal, first, second))
    if have_type(Number | sympy.Expr):
        return are_expressions_equal(sympy.sympify(first), sympy.sympify(second))
    if have_type(set | frozenset | sympy.FiniteSet):
        return set(first) == set(second)
    if have_type(Relational | BooleanFunction) and len((first & second).free_symbols) == 1:
        return first.as_set() == second.as_set()
    return bool(first == second)


def are_expressions_equal(first, second):
    """Compare at integer sample points of both signs, where both expressions are real."""
    if first == second:
        return True
    symbols = first.free_symbols | second.free_symbols
    if not symbols:
        return are_numbers_equal(first, second)
    value_pairs = [
        (first.subs(point), second.subs(point)) for point in generate_sample_points(symbols)
    ]
    real_pairs = [pair for pair in value_pairs if all(value.is_real for value in pair)]
    return bool(real_pairs) and all(are_numbers_equal(*pair) for pair in real_pairs)


def generate_sample_points(symbols):
    """Yield values for `symbols`. Symbols of one name share a value, and keep a declared sign."""
    generator = random.Random(0)
    names = sorted({symbol.name for symbol in symbols})
    declared_signs = {symbol.name: 1 for symbol in symbols if symbol.is_nonnegative}
    declared_signs |= {symbol.name: -1 for symbol in symbols if symbol.is_nonpositive}
    for index in range(SAMPLE_POINT_COUNT):
        signs = dict.fromkeys(names, -1 if index % 2 else 1) | declared_signs
        values = {name: signs[name] * generator.randint(2, 19) for name in names}
        yield {symbol: values[symbol.name] for symbol in symbols}


def are_numbers_equal(first, second):
    if first.is_Rational and second.is_Rational:
        return first == second
    first, second = first.evalf(30), second.evalf(30)
    scale = max(abs(first), abs(second)) if first and second else 1
    return bool(abs(first - second) <= RELATIVE_TOLERANCE * scale)
