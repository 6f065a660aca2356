from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, relationship

from tabuh.access.permissions import Permission
from tabuh.media.models import MediaFile, MediaKey
from tabuh.records.models import Record


class VideoSource(StrEnum):
    UPLOAD = "upload"
    LINK = "link"
    CLIP = "clip"


class VideoStatus(StrEnum):
    """A video that is still uploading exists only in the phone's queue."""

    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class VideoFailure(StrEnum):
    CONVERSION_FAILED = "conversionFailed"
    DISK_FULL = "diskFull"
    # Backups contain no videos, so this follows a restore.
    FILE_MISSING = "fileMissing"


class Video(Record):
    __tablename__ = "video"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)
    # Just over the phone's undo timeout, because a video can occupy gigabytes.
    retention = timedelta(seconds=30)

    title: Mapped[str]
    source: Mapped[VideoSource]
    sound_enabled: Mapped[bool]
    active: Mapped[bool]
    status: Mapped[VideoStatus]
    failure: Mapped[VideoFailure | None]
    media_key: Mapped[MediaKey | None]
    url: Mapped[str | None]
    youtube_id: Mapped[str | None]
    # Not a foreign key, because a clip outlives its recording.
    recording_id: Mapped[UUID | None]
    # Seconds from the start of the recording.
    clip_start: Mapped[int | None]
    clip_end: Mapped[int | None]

    media_file: Mapped[MediaFile | None] = relationship(lazy="joined", viewonly=True)

    @property
    def duration_sec(self) -> float | None:
        if clip_range := self.get_clip_range():
            return clip_range[1] - clip_range[0]
        return self.media_file.duration_sec if self.media_file else None

    def get_clip_range(self) -> tuple[int, int] | None:
        if self.clip_start is None or self.clip_end is None:
            return None
        return self.clip_start, self.clip_end

    def get_summary(self) -> str:
        return self.title
