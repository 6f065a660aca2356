"""A request class that streams multipart files to the data disk."""

from contextlib import ExitStack
from functools import cached_property
from io import FileIO
from typing import IO, TYPE_CHECKING
from uuid import uuid4

from flask import Request

from tabuh.media.storage import TEMPORARY_DIRECTORY_NAME, check_free_space, get_media_directory

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer


class UploadFile(FileIO):
    def write(self, data: "ReadableBuffer") -> int:
        """Another upload or a recording can take the space that was free at the start."""
        check_free_space(memoryview(data).nbytes)
        return super().write(data)


class UploadRequest(Request):
    """Werkzeug's default is the system's temporary directory, which may be held in memory."""

    max_form_parts = 20

    @cached_property
    def temporary_files(self) -> ExitStack:
        return ExitStack()

    def _get_file_stream(
        self,
        total_content_length: int | None,
        content_type: str | None,
        filename: str | None = None,
        content_length: int | None = None,
    ) -> IO[bytes]:
        check_free_space(total_content_length or self.max_content_length or 0)
        path = get_media_directory(TEMPORARY_DIRECTORY_NAME) / uuid4().hex
        self.temporary_files.callback(path.unlink, missing_ok=True)
        return self.temporary_files.enter_context(UploadFile(path, "x+"))

    def close(self) -> None:
        # The base class closes only the files of a body that was parsed to its end.
        self.temporary_files.close()
        super().close()
