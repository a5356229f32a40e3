"""Rules that keep a figure's SVG static, self-contained and visible in both themes."""

import re
from collections.abc import Iterator
from xml.etree.ElementTree import Element, ParseError, fromstring

SVG_NAMESPACE_PREFIX = "{http://www.w3.org/2000/svg}"
ALLOWED_ELEMENTS = frozenset(
    {"svg", "g", "path", "line", "polyline", "polygon", "rect", "circle", "ellipse", "text"}
)
ALLOWED_ATTRIBUTES = frozenset(
    {"viewBox", "transform", "d", "points", "width", "height", "r", "rx", "ry"}
    | {"x", "y", "x1", "y1", "x2", "y2", "cx", "cy", "dx", "dy"}
    | {"opacity", "fill", "fill-opacity", "fill-rule", "stroke", "stroke-opacity", "stroke-width"}
    | {"stroke-dasharray", "stroke-dashoffset", "stroke-linecap", "stroke-linejoin"}
    | {"stroke-miterlimit", "font-size", "font-style", "font-weight"}
    | {"text-anchor", "dominant-baseline"}
)
ALLOWED_COLOURS = ("currentColor", "none")
MISSING_GLYPHS = "∠∥⊥"
VIEW_BOX = re.compile(r"0 0 [1-9]\d*(\.\d+)? [1-9]\d*(\.\d+)?")


def check_svg(svg: str) -> list[str]:
    """Return one message for each distinct defect of `svg`."""
    if "<!" in svg or "<?" in svg:
        return ["SVG declarations and comments (<! and <?) are not allowed."]
    try:
        root = fromstring(svg)
    except ParseError as error:
        return [f"The SVG is not well-formed XML: {error}."]
    return list(dict.fromkeys(message for rule in SVG_RULES for message in rule(root)))


def check_view_box(root: Element) -> Iterator[str]:
    if _get_element_name(root) != "svg" or not VIEW_BOX.fullmatch(root.get("viewBox", "")):
        yield 'The root element must be <svg viewBox="0 0 WIDTH HEIGHT">.'


def check_elements(root: Element) -> Iterator[str]:
    for name in map(_get_element_name, root.iter()):
        if name not in ALLOWED_ELEMENTS:
            yield f"SVG element <{name}> is not allowed."


def check_attributes(root: Element) -> Iterator[str]:
    for element in root.iter():
        for name in sorted(element.attrib.keys() - ALLOWED_ATTRIBUTES):
            yield f"SVG attribute '{name}' is not allowed."


def check_colours(root: Element) -> Iterator[str]:
    if "fill" not in root.attrib:
        yield "The <svg> element needs a fill attribute, because the default fill is black."
    for element in root.iter():
        for name in ("fill", "stroke"):
            if (colour := element.get(name, "none")) not in ALLOWED_COLOURS:
                yield f"SVG {name} must be currentColor or none, not '{colour}'."


def check_glyphs(root: Element) -> Iterator[str]:
    for character in "".join(root.itertext()):
        if character in MISSING_GLYPHS:
            yield f"The figure font has no '{character}'. Draw the mark or state it in the stem."


def _get_element_name(element: Element) -> str:
    return element.tag.removeprefix(SVG_NAMESPACE_PREFIX)


SVG_RULES = (check_view_box, check_elements, check_attributes, check_colours, check_glyphs)
