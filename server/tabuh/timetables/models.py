from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.database import Model
from tabuh.timetables.draft import Draft


class TimetableImportStatus(StrEnum):
    QUEUED = "queued"
    READING = "reading"
    READY = "ready"
    FAILED = "failed"


class TimetableFailure(StrEnum):
    # The pages are intact, and marking the corners may help.
    NOT_FOUND = "not_found"
    READER_ERROR = "reader_error"


class TimetableImport(Model):
    __tablename__ = "timetable_import"
    audience = (Permission.EDIT_CONTENT,)
    unlogged_columns = frozenset(
        {
            "file_hash",
            "draft_json",
            "read_page_count",
            "reading_count",
            "status",
            "failure",
            "opened_at",
        }
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    file_name: Mapped[str]
    # SHA-256. Uploading the same file again returns this import, with its corrections.
    file_hash: Mapped[str] = mapped_column(unique=True)
    page_count: Mapped[int]
    read_page_count: Mapped[int] = mapped_column(default=0)
    # Distinguishes the page images of successive readings in their URLs.
    reading_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[TimetableImportStatus] = mapped_column(default=TimetableImportStatus.QUEUED)
    failure: Mapped[TimetableFailure | None]
    draft_json: Mapped[dict[str, Any]] = mapped_column(default=dict)
    opened_at: Mapped[datetime] = mapped_column(default=get_current_time)
    saved_at: Mapped[datetime | None]

    def load_draft(self) -> Draft:
        return Draft.model_validate(self.draft_json or {})

    def store_draft(self, draft: Draft) -> None:
        self.draft_json = draft.model_dump(mode="json")

    def get_summary(self) -> str:
        return self.file_name
