"""A request class that streams multipart files to the data disk."""

from contextlib import ExitStack
from functools import cached_property
from tempfile import NamedTemporaryFile
from typing import IO

from flask import Request

from tabuh.media.storage import TEMPORARY_DIRECTORY_NAME, check_free_space, get_media_directory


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
        directory = get_media_directory(TEMPORARY_DIRECTORY_NAME)
        return self.temporary_files.enter_context(NamedTemporaryFile(dir=directory))

    def close(self) -> None:
        # The base class closes only the files of a body that was parsed to its end.
        self.temporary_files.close()
        super().close()
