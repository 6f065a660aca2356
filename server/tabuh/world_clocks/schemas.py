from functools import cache
from zoneinfo import available_timezones

from pydantic import Field, field_validator

from tabuh.api.schemas import RecordResponse, Schema


@cache
def list_time_zones() -> set[str]:
    # These two are files in the zoneinfo directory, but Intl.DateTimeFormat throws on them.
    return available_timezones() - {"Factory", "localtime"}


class WorldClockFields(Schema):
    label: str = Field(min_length=1, max_length=30)
    tz: str = Field(min_length=1, max_length=64)

    @field_validator("tz")
    @classmethod
    def check_time_zone(cls, tz: str) -> str:
        if tz not in list_time_zones():
            raise ValueError(f"{tz!r} is not an IANA time zone")
        return tz


class WorldClockResponse(RecordResponse):
    label: str
    tz: str


class DisplayWorldClocks(Schema):
    items: list[WorldClockResponse]
