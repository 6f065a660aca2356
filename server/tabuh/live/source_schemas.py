from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tabuh.api.schemas import RecordResponse, Schema
from tabuh.live.addresses import build_source_url
from tabuh.live.models import SourceKind


class SourceAddressFields(Schema):
    kind: SourceKind
    # Empty keeps the stored address, user name and password.
    url: str = Field("", max_length=1000)
    username: str = Field("", max_length=200, exclude=True)
    password: str = Field("", max_length=200, exclude=True)

    @model_validator(mode="after")
    def merge_credentials_into_url(self) -> Self:
        if self.url:
            self.url = build_source_url(self.url, self.username, self.password)
        elif self.username or self.password:
            raise ValueError("username and password require url")
        return self


class LiveSourceFields(SourceAddressFields):
    name: str = Field(min_length=1, max_length=60)


class LiveSourceResponse(RecordResponse):
    name: str
    kind: SourceKind
    origin: str


class LiveSourceTest(SourceAddressFields):
    # The saved source to test when url is empty.
    id: UUID | None = None


class LiveSourceTestResult(Schema):
    has_audio: bool
    video_codec: str | None = None
    width: int | None = None
    height: int | None = None
    needs_transcoding: bool = False
    # A JPEG data URI. None if no keyframe arrived in time.
    image: str | None = None
