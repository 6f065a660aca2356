"""Storing files and referencing them from other tables."""

import hashlib
from pathlib import Path
from uuid import UUID, uuid4

from tabuh.api.errors import ApiError
from tabuh.database import db
from tabuh.media.conversion import store_image, store_sound, store_video
from tabuh.media.models import MediaFile
from tabuh.media.purposes import PURPOSE_RULES, MediaKind, MediaPurpose
from tabuh.media.storage import remove_files
from tabuh.realtime.events import announce_change
from tabuh.records.service import IdConflictError, find_created_row

STORE_FUNCTIONS = {
    MediaKind.IMAGE: store_image,
    MediaKind.SOUND: store_sound,
    MediaKind.VIDEO: store_video,
}


class MediaMissingError(ApiError):
    status = 422
    code = "media_missing"


def store_media_file(
    purpose: MediaPurpose, source_path: Path, media_key: UUID | None = None
) -> MediaFile:
    """Validate and store a copy of source_path, which must be on the data directory's disk."""
    media_file = MediaFile(id=media_key or uuid4(), purpose=purpose)
    try:
        STORE_FUNCTIONS[PURPOSE_RULES[purpose].kind](media_file, source_path)
        db.session.add(media_file)
        db.session.flush()
    except Exception:
        remove_files(media_file)
        raise
    if purpose is MediaPurpose.FINANCE_PHOTO:
        announce_change(MediaFile, str(media_file.id))
    return media_file


def store_media_file_once(purpose: MediaPurpose, source_path: Path, media_key: UUID) -> MediaFile:
    """Like store_media_file, but a repeated call returns the first result."""
    with source_path.open("rb") as source:
        request_hash = hashlib.file_digest(source, "sha256").hexdigest()
    media_file = find_created_row(MediaFile, media_key)
    if media_file is None:
        media_file = store_media_file(purpose, source_path, media_key)
        media_file.request_hash = request_hash
    elif (media_file.purpose, media_file.request_hash) != (purpose, request_hash):
        raise IdConflictError(f"MediaFile {media_key} was created with a different file.")
    return media_file


def attach_media_file(media_key: UUID | None, purpose: MediaPurpose, field_name: str) -> None:
    """Call before saving a MediaKey column. Raises unless media_key is None or has purpose.

    The row lock keeps clean-up from removing the file before the transaction commits.
    """
    if media_key is None:
        return
    with db.session.no_autoflush:
        media_file = db.session.get(MediaFile, media_key, with_for_update={"key_share": True})
    if media_file is None or media_file.purpose is not purpose:
        reason = f"no file with purpose {purpose} has the key {media_key}"
        raise MediaMissingError(f"{field_name}: {reason}", {"fields": {field_name: reason}})
    media_file.was_attached = True
