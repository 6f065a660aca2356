from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from tabuh.api.schemas import Schema
from tabuh.channel.errors import PlatformFailure
from tabuh.channel.schemas import ChannelStatus
from tabuh.channel.youtube import MAX_TITLE_LENGTH, Privacy
from tabuh.live.models import (
    Destination,
    DestinationState,
    EndReason,
    ExtraAudio,
    LiveStatus,
    SourceFailure,
)

Destinations = Annotated[
    list[Destination],
    Field(min_length=1, max_length=len(Destination)),
    AfterValidator(lambda destinations: sorted(set(destinations))),
]
# A linear gain.
Volume = Annotated[float, Field(ge=0, le=2)]


class LiveSessionFields(Schema):
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    speaker_name: str = Field("", max_length=120)
    destinations: Destinations
    privacy: Privacy = Privacy.UNLISTED
    # None selects the phone's camera.
    camera_id: UUID | None = None
    extra_audio: ExtraAudio = ExtraAudio.NONE
    audio_source_id: UUID | None = None
    extra_audio_volume: Volume = 1


class LiveSessionCreate(LiveSessionFields):
    # Repeating a request with the same id returns the session that it started.
    id: UUID | None = None

    @model_validator(mode="after")
    def check_extra_audio(self) -> Self:
        if (self.extra_audio is ExtraAudio.STREAM) != (self.audio_source_id is not None):
            raise ValueError("audioSourceId must be set exactly when extraAudio is stream")
        if self.extra_audio is ExtraAudio.PHONE and self.camera_id is None:
            raise ValueError("extraAudio phone requires cameraId")
        return self


class LiveSessionUpdate(Schema):
    """A null field stays unchanged."""

    destinations: Destinations | None = None
    extra_audio_volume: Volume | None = None


class LiveSessionResponse(LiveSessionFields):
    id: UUID
    status: LiveStatus
    device_id: UUID
    user_name: str
    started_at: datetime | None
    ends_at: datetime
    ended_at: datetime | None
    end_reason: EndReason | None
    has_signal: bool
    has_extra_audio: bool
    source_failure: SourceFailure | None
    screen_state: DestinationState
    platform_state: DestinationState
    # failed means that the disk is low.
    record_state: DestinationState
    platform_failure: PlatformFailure | None
    platform_url: str | None


class LiveOverview(Schema):
    # The running session, or else the most recent one.
    session: LiveSessionResponse | None
    channel: ChannelStatus
    recording_seconds_left: int


class LiveSummary(Schema):
    """What every role may know about a broadcast."""

    id: UUID
    title: str
    speaker_name: str
    device_id: UUID
    started_at: datetime | None
    platform_url: str | None


class LiveStatusResponse(Schema):
    status: LiveStatus
    session: LiveSummary | None


class DisplayBroadcast(Schema):
    id: UUID
    title: str
    speaker_name: str


class DisplayLive(Schema):
    broadcast: DisplayBroadcast | None


class SessionDescription(Schema):
    """A WebRTC offer or answer."""

    # SDP requires its final line break.
    model_config = Schema.model_config | {"str_strip_whitespace": False}

    sdp: str = Field(min_length=1, max_length=100_000)


class LiveStill(Schema):
    # A JPEG data URI.
    image: str
