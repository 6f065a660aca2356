"""The JSON that the worker and the reader's process exchange."""

from pathlib import Path

from pydantic import BaseModel, ConfigDict

# Clockwise from the top left, in fractions of the page size.
Corners = list[tuple[float, float]]


class ReadingRequest(BaseModel):
    path: Path
    corners_by_page: dict[int, Corners] = {}


class PageImages(BaseModel):
    model_config = ConfigDict(ser_json_bytes="base64", val_json_bytes="base64")

    page_index: int
    original_jpeg: bytes
    # None unless the page has a timetable.
    rectified_jpeg: bytes | None
