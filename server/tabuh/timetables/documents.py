"""Opens a stored picture or PDF as page images."""

from collections.abc import Iterator
from pathlib import Path

from PIL import Image

from tabuh.media.errors import UnsupportedImageError
from tabuh.media.images import decode_image
from tabuh.timetables.errors import UnreadableTimetableError

MAX_EDGE_PIXELS = 2400


def is_pdf(path: Path) -> bool:
    with path.open("rb") as file:
        return b"%PDF-" in file.read(1024)


def decode_picture(path: Path) -> Image.Image:
    """Return an upright RGB image, in which transparent areas are white."""
    try:
        image = decode_image(path, MAX_EDGE_PIXELS)
    except UnsupportedImageError as error:
        raise UnreadableTimetableError("file is neither a PDF nor an intact image.") from error
    if image.mode == "RGB":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")


def render_pages(path: Path) -> Iterator[Image.Image]:
    """Yield each page in RGB. A PDF page has MAX_EDGE_PIXELS on its longer edge."""
    if not is_pdf(path):
        yield decode_picture(path)
        return
    # The API and the worker import this module, and must not load PDFium.
    import pypdfium2

    with pypdfium2.PdfDocument(path) as document:
        for page in document:
            yield page.render(scale=MAX_EDGE_PIXELS / max(page.get_size())).to_pil().convert("RGB")
