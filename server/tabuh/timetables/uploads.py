"""Validates an uploaded picture or PDF, and writes it in the form that the reader opens."""

import shutil
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from tabuh.media.errors import UnsupportedImageError
from tabuh.media.images import decode_image
from tabuh.settings import SERVER_DIRECTORY
from tabuh.timetables import pdf_probe
from tabuh.timetables.documents import MAX_EDGE_PIXELS, is_pdf
from tabuh.timetables.errors import EncryptedPdfError, TooManyPagesError, UnreadableTimetableError

MAX_PAGE_COUNT = 12
PROBE_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Upload:
    path: Path
    page_count: int
    # None for a PDF.
    picture: Image.Image | None = None

    def save(self, output_path: Path) -> None:
        if self.picture:
            # Lossless, and compression would take longer than the rest of the request.
            self.picture.save(output_path, "PPM")
        else:
            shutil.copyfile(self.path, output_path)


def decode_picture(path: Path) -> Image.Image:
    """Return an upright RGB image, in which transparent areas are white."""
    try:
        image = decode_image(path, MAX_EDGE_PIXELS)
    except UnsupportedImageError as error:
        raise UnreadableTimetableError("file is neither a PDF nor an intact image.") from error
    if image.mode == "RGB":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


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


def open_upload(path: Path) -> Upload:
    """Raise an ApiError if the file cannot be opened or exceeds MAX_PAGE_COUNT."""
    if not is_pdf(path):
        return Upload(path, page_count=1, picture=decode_picture(path))
    page_count = count_pdf_pages(path)
    if page_count > MAX_PAGE_COUNT:
        raise TooManyPagesError(f"file has {page_count} pages, and the limit is {MAX_PAGE_COUNT}.")
    return Upload(path, page_count)
