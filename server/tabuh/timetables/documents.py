"""Opens an uploaded picture or PDF as page images."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING

from PIL import Image

from tabuh.media.errors import UnsupportedImageError
from tabuh.media.images import decode_image
from tabuh.timetables.errors import EncryptedPdfError, TooManyPagesError, UnreadableTimetableError

if TYPE_CHECKING:
    from pypdfium2 import PdfDocument

MAX_PAGE_COUNT = 12
MAX_EDGE_PIXELS = 2400
# PDFium is not thread-safe.
PDFIUM_LOCK = threading.Lock()


def is_pdf(path: Path) -> bool:
    with path.open("rb") as file:
        return b"%PDF-" in file.read(1024)


@contextmanager
def open_pdf(path: Path) -> Iterator["PdfDocument"]:
    import pypdfium2

    with PDFIUM_LOCK:
        try:
            with pypdfium2.PdfDocument(path) as document:
                yield document
        except pypdfium2.PdfiumError as error:
            if error.err_code in (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY):
                raise EncryptedPdfError("file is a PDF that needs a password.") from error
            raise UnreadableTimetableError(f"file is not an intact PDF: {error}") from error


def decode_picture(path: Path) -> Image.Image:
    try:
        image = decode_image(path, MAX_EDGE_PIXELS).convert("RGBA")
    except UnsupportedImageError as error:
        raise UnreadableTimetableError("file is neither a PDF nor an intact image.") from error
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def count_pages(path: Path) -> int:
    """Raise an ApiError if the file cannot be opened or exceeds MAX_PAGE_COUNT."""
    if not is_pdf(path):
        decode_picture(path)
        return 1
    with open_pdf(path) as document:
        page_count = len(document)
    if page_count > MAX_PAGE_COUNT:
        raise TooManyPagesError(f"file has {page_count} pages, and the limit is {MAX_PAGE_COUNT}.")
    return page_count


def render_page(path: Path, page_index: int) -> Image.Image:
    """Return the page in RGB, with at most MAX_EDGE_PIXELS on its longer edge."""
    if not is_pdf(path):
        return decode_picture(path)
    with open_pdf(path) as document:
        page = document[page_index]
        image: Image.Image = (
            page.render(scale=MAX_EDGE_PIXELS / max(page.get_size())).to_pil().convert("RGB")
        )
        return image
