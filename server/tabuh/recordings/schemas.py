from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tabuh.api.schemas import CreateRequest, RecordResponse, Schema
from tabuh.channel.errors import PlatformFailure
from tabuh.channel.youtube import MAX_TITLE_LENGTH, Privacy
from tabuh.recordings.models import RecordingStatus, UploadStatus


class RecordingResponse(RecordResponse):
    session_id: UUID
    title: str
    speaker_name: str
    status: RecordingStatus
    duration_sec: int
    size_bytes: int
    upload_status: UploadStatus
    upload_title: str
    upload_privacy: Privacy
    is_waiting_for_wifi: bool
    upload_failure: PlatformFailure | None
    uploaded_bytes: int
    platform_url: str | None


class RecordingStorage(Schema):
    free_bytes: int
    used_bytes: int
    recording_seconds_left: int


class RecordingUploadCreate(Schema):
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    privacy: Privacy = Privacy.UNLISTED


class RecordingClipCreate(CreateRequest):
    title: str = Field(min_length=1, max_length=100)
    clip_start: int = Field(ge=0)
    clip_end: int
    sound_enabled: bool = False

    @model_validator(mode="after")
    def check_end_follows_start(self) -> Self:
        if self.clip_end <= self.clip_start:
            raise ValueError(f"clipEnd {self.clip_end} is not after clipStart {self.clip_start}")
        return self


class RecordingFrameQuery(Schema):
    position_sec: int = Field(ge=0)
