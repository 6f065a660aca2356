from uuid import UUID

from pydantic import Field

from tabuh.api.schemas import RecordResponse, Schema
from tabuh.records.schedule import ScheduleFields


class PosterFields(ScheduleFields):
    title: str = Field("", max_length=80)
    image_key: UUID
    duration_sec: int = Field(15, ge=5, le=120)


class PosterResponse(PosterFields, RecordResponse):
    pass


class DisplayPosters(Schema):
    """Includes scheduled posters, so the TV keeps the schedule while the server is down."""

    items: list[PosterResponse]
