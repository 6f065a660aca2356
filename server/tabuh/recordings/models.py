from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, event
from sqlalchemy.engine import Connection
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from tabuh.access.permissions import Permission
from tabuh.channel.errors import PlatformFailure
from tabuh.channel.youtube import Privacy
from tabuh.database import run_after_commit
from tabuh.recordings.storage import get_recording_path, remove_recording_files
from tabuh.records.models import Record


class RecordingStatus(StrEnum):
    RECORDING = "recording"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"
    # The row came from a backup, which holds no video. This value is derived, never stored.
    ABSENT = "absent"


class UploadStatus(StrEnum):
    NONE = "none"
    QUEUED = "queued"
    UPLOADING = "uploading"
    DONE = "done"
    FAILED = "failed"


class Recording(Record):
    """A session has at most one recording, which shares its id."""

    __tablename__ = "recording"
    __table_args__ = (Index("ix_recording_order", "created_at", "id"),)
    audience = (Permission.LIST_RECORDINGS,)
    unlogged_columns = frozenset(
        {
            "session_id",
            "duration_sec",
            "size_bytes",
            "upload_url",
            "uploaded_bytes",
            "upload_failure",
        }
    )
    # Just longer than the phone's undo window, because users delete recordings to free space.
    retention = timedelta(seconds=30)

    session_id: Mapped[UUID] = mapped_column(ForeignKey("live_session.id"), unique=True)
    title: Mapped[str]
    speaker_name: Mapped[str]
    file_status: Mapped[RecordingStatus] = mapped_column(default=RecordingStatus.RECORDING)
    duration_sec: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    upload_status: Mapped[UploadStatus] = mapped_column(default=UploadStatus.NONE)
    upload_title: Mapped[str] = mapped_column(default="")
    upload_privacy: Mapped[Privacy] = mapped_column(default=Privacy.UNLISTED)
    # True while an upload that was requested away from the site has not been released.
    is_waiting_for_wifi: Mapped[bool] = mapped_column(default=False)
    upload_failure: Mapped[PlatformFailure | None]
    upload_url: Mapped[str | None]
    uploaded_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    platform_url: Mapped[str | None]

    @property
    def status(self) -> RecordingStatus:
        is_ready = self.file_status is RecordingStatus.READY
        if is_ready and not get_recording_path(self.id).exists():
            return RecordingStatus.ABSENT
        return self.file_status

    @property
    def is_upload_pending(self) -> bool:
        return self.upload_status in (UploadStatus.QUEUED, UploadStatus.UPLOADING)

    def get_summary(self) -> str:
        return self.title


@event.listens_for(Recording, "after_delete")
def remove_purged_files(
    _mapper: Mapper[Recording], _connection: Connection, row: Recording
) -> None:
    recording_id = row.id
    run_after_commit(lambda: remove_recording_files(recording_id))
