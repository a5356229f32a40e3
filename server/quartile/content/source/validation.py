"""Validates parsed fields against a schema, with messages that a publisher can act on."""

import reprlib
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from quartile.content.source.problems import InvalidContentError, Location, Violation

ModelT = TypeVar("ModelT", bound=BaseModel)


def validate_fields(schema: type[ModelT], fields: object, location: Location) -> ModelT:
    """Return `fields` as a `schema`, or raise `InvalidContentError` naming each invalid field."""
    try:
        return schema.model_validate(fields)
    except ValidationError as error:
        violations = [
            Violation(details["loc"], _describe_error(details)) for details in error.errors()
        ]
        raise InvalidContentError(location.create_problems(violations)) from error


def _describe_error(details: ErrorDetails) -> str:
    field_names = [part for part in details["loc"] if isinstance(part, str)]
    if not field_names:
        return "Expected `field: value` lines."
    field_name = field_names[-1]
    match details["type"]:
        case "extra_forbidden":
            return f"Unknown field {field_name!r}."
        case "missing":
            return f"Field '{field_name}' is missing."
        case "value_error":
            return f"Field '{field_name}' {details['ctx']['error']}."
        case "string_type":
            return f"Field '{field_name}' must be text. Write the value as a | block."
        case "list_type":
            return f"Field '{field_name}' must be a list of lines that start with '- '."
        case "model_type":
            return f"Field '{field_name}' must hold `field: value` lines."
        case _:
            return f"Field '{field_name}' is {reprlib.repr(details['input'])}. {details['msg']}."
