"""The base model and the field types that all request and response schemas share."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)
# A time zone can put the local date of an accepted timestamp one day outside its UTC range.
MIN_DATE = date(1969, 12, 31)
MAX_DATE = date(2200, 1, 1)


class ApiModel(BaseModel):
    """Has snake_case attributes in Python and camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Acknowledgement(ApiModel):
    ok: Literal[True] = True


def format_timestamp(value: datetime) -> str:
    """Format `value` as JavaScript's `toISOString` does, so that timestamps compare as strings."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_timestamp(value: datetime) -> datetime:
    """Check the range of `value` and truncate it to milliseconds, the precision clients see."""
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError("timestamp must be in the years 1970 to 2199")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def check_date_range(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValueError(f"date must be from {MIN_DATE} to {MAX_DATE}")
    return value


def check_storable_text(value: str) -> str:
    """Reject the code points that PostgreSQL cannot store as text."""
    if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in value):
        raise ValueError("text must not contain NUL characters or unpaired surrogates")
    return value


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, AfterValidator(check_date_range)]
STORABLE_TEXT = AfterValidator(check_storable_text)
