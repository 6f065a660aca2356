"""File locations, free space and atomic writes under <data directory>/media."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from tabuh.api.errors import DiskFullError
from tabuh.box.files import sync_to_disk
from tabuh.media.models import MediaFile
from tabuh.media.purposes import MEBIBYTE, PURPOSE_RULES
from tabuh.settings import get_settings

MIN_FREE_BYTES = 1024 * MEBIBYTE
THUMBNAIL_DIRECTORY_NAME = "thumbnail"
TEMPORARY_DIRECTORY_NAME = "temporary"


def get_media_directory(name: str) -> Path:
    directory = get_settings().data_directory / "media" / name
    directory.mkdir(parents=True, exist_ok=True)
    return directory


def get_file_path(media_file: MediaFile) -> Path:
    return get_media_directory(PURPOSE_RULES[media_file.purpose].kind) / str(media_file.id)


def get_thumbnail_path(media_file: MediaFile) -> Path:
    return get_media_directory(THUMBNAIL_DIRECTORY_NAME) / str(media_file.id)


def get_original_path(media_file: MediaFile) -> Path:
    """Return where a video waits for its job. It still has location data, so it is not served."""
    return get_file_path(media_file).with_suffix(".original")


def remove_files(media_file: MediaFile) -> None:
    get_original_path(media_file).unlink(missing_ok=True)
    get_file_path(media_file).unlink(missing_ok=True)
    get_thumbnail_path(media_file).unlink(missing_ok=True)


def remove_directory(directory: Path) -> None:
    if directory.exists():
        shutil.rmtree(directory)


def get_free_bytes() -> int:
    return shutil.disk_usage(get_settings().data_directory).free


def get_available_bytes() -> int:
    return max(0, get_free_bytes() - MIN_FREE_BYTES)


def check_free_space(required_bytes: int) -> None:
    if required_bytes > get_available_bytes():
        raise DiskFullError(
            f"Writing {required_bytes} bytes would leave under {MIN_FREE_BYTES} bytes free."
        )


@contextmanager
def write_atomically(path: Path) -> Iterator[Path]:
    """Yield an unused temporary path, whose file replaces path unless the block raises."""
    temporary_path = get_media_directory(TEMPORARY_DIRECTORY_NAME) / uuid4().hex
    try:
        yield temporary_path
        sync_to_disk(temporary_path)
        temporary_path.replace(path)
        sync_to_disk(path.parent)
    finally:
        temporary_path.unlink(missing_ok=True)
