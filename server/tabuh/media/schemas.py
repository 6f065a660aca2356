from uuid import UUID

from tabuh.api.schemas import Schema, UploadedFile
from tabuh.media.purposes import MediaPurpose


class MediaUploadQuery(Schema):
    """These are query parameters so that a refusal precedes the transfer of the body."""

    purpose: MediaPurpose
    # A client-generated id makes the request idempotent.
    id: UUID | None = None


class MediaUploadForm(Schema):
    file: UploadedFile


class MediaFileResponse(Schema):
    id: UUID
    purpose: MediaPurpose
    content_type: str
    size_bytes: int
    width: int | None
    height: int | None
    duration_sec: float | None


class MediaCapacity(Schema):
    # What uploads may still occupy.
    available_bytes: int
