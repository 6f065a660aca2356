from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.database import Model
from tabuh.media.purposes import MediaPurpose

# A column that references a file: `photo_key: Mapped[MediaKey | None]`. The foreign key is what
# protects the file from clean-up, so a key must never be stored in a JSON or array column.
MediaKey = Annotated[UUID, mapped_column(ForeignKey("media_file.id"), index=True)]


class MediaFile(Model):
    """The change log records the row that references a file, not the upload."""

    __tablename__ = "media_file"
    is_logged = False
    # A finance entry can name a photo before it arrives, and is pending until then.
    audience = (Permission.EDIT_FINANCE,)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    purpose: Mapped[MediaPurpose]
    content_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[float | None]
    # True once any row has referenced the file.
    was_attached: Mapped[bool] = mapped_column(default=False)
    # SHA-256 of the uploaded bytes, if the client supplied the id.
    request_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
