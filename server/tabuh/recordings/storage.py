"""File locations and free space under <data directory>/recordings."""

import re
from pathlib import Path
from uuid import UUID

from tabuh.media.storage import get_free_bytes, remove_directory
from tabuh.settings import get_settings

# Recording stops here, so that it cannot fill the database's disk.
MIN_FREE_BYTES = 2 * 1024**3
ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def get_root_directory() -> Path:
    return get_settings().data_directory.absolute() / "recordings"


def get_recording_directory(recording_id: UUID) -> Path:
    return get_root_directory() / str(recording_id)


def list_stored_ids() -> set[UUID]:
    """Return the id of each recording that has a joined file or a segment."""
    return {
        UUID(directory.name)
        for directory in get_root_directory().glob("*")
        if ID_PATTERN.fullmatch(directory.name) and any(directory.rglob("*.mp4"))
    }


def get_recording_path(recording_id: UUID) -> Path:
    return get_recording_directory(recording_id) / "recording.mp4"


def get_segment_directory(recording_id: UUID) -> Path:
    return get_recording_directory(recording_id) / "segments"


def list_segments(recording_id: UUID) -> list[Path]:
    """Return the files that MediaMTX wrote, oldest first."""
    return sorted(get_segment_directory(recording_id).glob("*.mp4"))


def get_segment_bytes(recording_id: UUID) -> int:
    return sum(path.stat().st_size for path in list_segments(recording_id))


def get_recordable_bytes(recording_id: UUID | None) -> int:
    """Return how much more can be recorded. Joining segments briefly doubles their size."""
    recorded_bytes = get_segment_bytes(recording_id) if recording_id else 0
    return max(0, (get_free_bytes() - MIN_FREE_BYTES - recorded_bytes) // 2)


def remove_recording_files(recording_id: UUID) -> None:
    remove_directory(get_recording_directory(recording_id))
