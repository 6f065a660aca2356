from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tabuh.api.schemas import RecordResponse, Schema
from tabuh.videos.models import VideoFailure, VideoSource, VideoStatus

MAX_TITLE_LENGTH = 100
MAX_URL_LENGTH = 500


class VideoFields(Schema):
    title: str = Field("", max_length=MAX_TITLE_LENGTH)
    source: VideoSource
    media_key: UUID | None = None
    url: str | None = Field(None, max_length=MAX_URL_LENGTH)
    sound_enabled: bool = False
    active: bool = True

    @model_validator(mode="after")
    def check_source_fields(self) -> Self:
        is_link = self.source is VideoSource.LINK
        if (self.url is not None, self.media_key is None) != (is_link, is_link):
            raise ValueError("source link takes only url, and other sources take only mediaKey")
        return self


class VideoResponse(VideoFields, RecordResponse):
    status: VideoStatus
    failure: VideoFailure | None
    youtube_id: str | None
    duration_sec: float | None
    recording_id: UUID | None
    clip_start: int | None
    clip_end: int | None


class DisplayVideos(Schema):
    """Only videos that are active and ready."""

    items: list[VideoResponse]


class VideoLinkQuery(Schema):
    url: str = Field(min_length=1, max_length=MAX_URL_LENGTH)


class VideoLink(Schema):
    url: str
    youtube_id: str
    # None if the box could not reach YouTube, in which case only the link's form was checked.
    title: str | None
