from datetime import datetime
from enum import StrEnum
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import ARRAY, Enum, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from tabuh.access.permissions import Permission
from tabuh.channel.errors import PlatformFailure
from tabuh.channel.youtube import Privacy, build_share_url
from tabuh.database import Model
from tabuh.records.models import Record


class SourceKind(StrEnum):
    CAMERA = "camera"
    AUDIO = "audio"


class SourceFailure(StrEnum):
    INVALID_ADDRESS = "invalidAddress"
    FORBIDDEN_ADDRESS = "forbiddenAddress"
    UNREACHABLE = "unreachable"
    UNAUTHORIZED = "unauthorized"
    PATH_NOT_FOUND = "pathNotFound"
    NO_VIDEO = "noVideo"
    NO_AUDIO = "noAudio"


class LiveSource(Record):
    """A saved IP camera or network audio stream."""

    __tablename__ = "live_source"
    audience = (Permission.BROADCAST,)
    unlogged_columns = frozenset({"url"})

    name: Mapped[str]
    kind: Mapped[SourceKind]
    # Cameras take passwords in the user info, the path or the query, so all of it is a secret.
    url: Mapped[str]
    # The part of url that phones and the change log may show.
    origin: Mapped[str]

    @validates("url")
    def keep_stored_url(self, _key: str, url: str) -> str:
        """Phones cannot read url, so they send it empty to leave it unchanged."""
        if not url:
            return self.url
        parts = urlsplit(url)
        self.origin = f"{parts.scheme}://{parts.netloc.rpartition('@')[2]}"
        return url

    def get_summary(self) -> str:
        return self.name


class LiveStatus(StrEnum):
    IDLE = "idle"
    STARTING = "starting"
    LIVE = "live"
    STOPPING = "stopping"
    ENDED = "ended"
    ERROR = "error"


class Destination(StrEnum):
    SCREEN = "screen"
    PLATFORM = "platform"
    RECORD = "record"


class DestinationState(StrEnum):
    OFF = "off"
    WAITING = "waiting"
    ACTIVE = "active"
    FAILED = "failed"


class ExtraAudio(StrEnum):
    NONE = "none"
    PHONE = "phone"
    STREAM = "stream"


class EndReason(StrEnum):
    STOPPED = "stopped"
    NO_SIGNAL = "noSignal"
    ABANDONED = "abandoned"
    TIME_LIMIT = "timeLimit"


RUNNING_STATUSES = (LiveStatus.STARTING, LiveStatus.LIVE)
DESTINATION_TYPE = Enum(
    Destination,
    native_enum=False,
    length=32,
    values_callable=lambda members: list(map(str, members)),
)


class LiveSession(Model):
    """Routes write what the user asked for. The supervisor writes what it observes."""

    __tablename__ = "live_session"
    __table_args__ = (
        Index(
            "uq_live_session_open",
            text("(ended_at IS NULL)"),
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )
    audience = (Permission.BROADCAST, Permission.DISPLAY)
    unlogged_columns = frozenset(
        {"has_signal", "has_extra_audio", "source_failure", "screen_state", "platform_state"}
        | {"record_state", "platform_failure", "platform_ingest_url", "platform_broadcast_id"}
        # Each of these changes together with status.
        | {"started_at", "ended_at"}
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
    status: Mapped[LiveStatus] = mapped_column(default=LiveStatus.STARTING)
    title: Mapped[str]
    speaker_name: Mapped[str]
    destinations: Mapped[list[Destination]] = mapped_column(ARRAY(DESTINATION_TYPE))
    privacy: Mapped[Privacy]
    # The only phone that may publish.
    device_id: Mapped[UUID]
    user_name: Mapped[str]
    # None selects the phone's camera.
    camera_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(LiveSource.id, ondelete="SET NULL"), index=True
    )
    extra_audio: Mapped[ExtraAudio]
    audio_source_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(LiveSource.id, ondelete="SET NULL"), index=True
    )
    extra_audio_volume: Mapped[float]
    started_at: Mapped[datetime | None]
    ends_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None]

    has_signal: Mapped[bool] = mapped_column(default=False)
    has_extra_audio: Mapped[bool] = mapped_column(default=False)
    source_failure: Mapped[SourceFailure | None]
    screen_state: Mapped[DestinationState] = mapped_column(default=DestinationState.OFF)
    platform_state: Mapped[DestinationState] = mapped_column(default=DestinationState.OFF)
    record_state: Mapped[DestinationState] = mapped_column(default=DestinationState.OFF)
    platform_failure: Mapped[PlatformFailure | None]
    platform_broadcast_id: Mapped[str | None]
    platform_ingest_url: Mapped[str | None]

    camera: Mapped[LiveSource | None] = relationship(foreign_keys=camera_id)
    audio_source: Mapped[LiveSource | None] = relationship(foreign_keys=audio_source_id)

    @property
    def platform_url(self) -> str | None:
        return build_share_url(self.platform_broadcast_id) if self.platform_broadcast_id else None

    @property
    def is_mixed(self) -> bool:
        """False when the phone's stream goes to the destinations unchanged."""
        return self.camera_id is not None or self.extra_audio is not ExtraAudio.NONE

    @property
    def uses_phone(self) -> bool:
        return self.camera_id is None or self.extra_audio is ExtraAudio.PHONE

    def get_summary(self) -> str:
        return self.title
