"""Validates an uploaded picture or PDF."""

import subprocess
import sys
from pathlib import Path

from tabuh.settings import SERVER_DIRECTORY
from tabuh.timetables import pdf_probe
from tabuh.timetables.documents import decode_picture, is_pdf
from tabuh.timetables.errors import EncryptedPdfError, TooManyPagesError, UnreadableTimetableError

MAX_PAGE_COUNT = 12
PROBE_TIMEOUT_SECONDS = 60


def count_pdf_pages(path: Path) -> int:
    try:
        result = subprocess.run(
            [sys.executable, "-m", pdf_probe.__name__, path.resolve()],
            capture_output=True,
            text=True,
            cwd=SERVER_DIRECTORY,
            timeout=PROBE_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise UnreadableTimetableError(f"file did not open in {error.timeout} s.") from error
    if result.returncode == pdf_probe.ENCRYPTED_EXIT_CODE:
        raise EncryptedPdfError("file is a PDF that needs a password.")
    if result.returncode != 0:
        raise UnreadableTimetableError(f"file is not an intact PDF: {result.stderr.strip()}")
    return int(result.stdout)


def count_pages(path: Path) -> int:
    """Raise an ApiError if the file cannot be opened or exceeds MAX_PAGE_COUNT."""
    if not is_pdf(path):
        decode_picture(path)
        return 1
    page_count = count_pdf_pages(path)
    if page_count > MAX_PAGE_COUNT:
        raise TooManyPagesError(f"file has {page_count} pages, and the limit is {MAX_PAGE_COUNT}.")
    return page_count
