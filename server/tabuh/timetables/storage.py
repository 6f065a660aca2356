"""The files of an import, under <data directory>/timetables/<import id>."""

from enum import StrEnum
from pathlib import Path
from uuid import UUID

from PIL import Image

from tabuh.media.storage import write_atomically
from tabuh.settings import get_settings


class PageVariant(StrEnum):
    ORIGINAL = "original"
    RECTIFIED = "rectified"


def get_imports_directory() -> Path:
    return get_settings().data_directory / "timetables"


def get_upload_path(import_id: UUID) -> Path:
    return get_imports_directory() / str(import_id) / "upload"


def get_page_path(import_id: UUID, page_index: int, variant: PageVariant) -> Path:
    return get_upload_path(import_id).with_name(f"{page_index}-{variant}.jpg")


def store_page(import_id: UUID, page_index: int, variant: PageVariant, jpeg: bytes | None) -> None:
    """None removes the image of an earlier reading."""
    path = get_page_path(import_id, page_index, variant)
    if jpeg is None:
        path.unlink(missing_ok=True)
        return
    with write_atomically(path) as temporary_path:
        temporary_path.write_bytes(jpeg)


def find_aspect_ratio(import_id: UUID, page_index: int, variant: PageVariant) -> float | None:
    path = get_page_path(import_id, page_index, variant)
    if not path.exists():
        return None
    with Image.open(path) as image:
        return image.width / image.height
