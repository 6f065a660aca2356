"""Base classes and field types for request and response schemas."""

from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, InstanceOf
from pydantic.alias_generators import to_camel
from pydantic.json_schema import WithJsonSchema
from werkzeug.datastructures import FileStorage

MIN_YEAR = 2000
MAX_YEAR = 2100
# A response cannot hold a later CalendarDate, so no write may derive one.
MAX_DATE = date(MAX_YEAR, 12, 31)

DateT = TypeVar("DateT", bound=date)


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    """PostgreSQL returns UTC, so a write's response and a later read spell the time alike."""
    return validate_year(validate_year(value).astimezone(UTC))


Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


class Language(StrEnum):
    MALAY = "ms"
    ENGLISH = "en"
    ARABIC = "ar"


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class CreateRequest(Schema):
    """A client-generated id makes the request idempotent."""

    id: UUID | None = None


class UpdateRequest(Schema):
    """version is the version that the client last read."""

    version: int


class RecordResponse(Schema):
    id: UUID
    version: int
    created_at: datetime
