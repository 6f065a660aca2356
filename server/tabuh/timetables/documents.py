"""Opens a stored picture or PDF as page images."""

from collections.abc import Iterator
from pathlib import Path

from PIL import Image

MAX_EDGE_PIXELS = 2400


def is_pdf(path: Path) -> bool:
    with path.open("rb") as file:
        return b"%PDF-" in file.read(1024)


def render_pages(path: Path) -> Iterator[Image.Image]:
    """Yield each page in RGB. A PDF page has MAX_EDGE_PIXELS on its longer edge."""
    if not is_pdf(path):
        with Image.open(path) as picture:
            yield picture.convert("RGB")
        return
    # The API and the worker import this module, and must not load PDFium.
    import pypdfium2

    with pypdfium2.PdfDocument(path) as document:
        for page in document:
            yield page.render(scale=MAX_EDGE_PIXELS / max(page.get_size())).to_pil().convert("RGB")
