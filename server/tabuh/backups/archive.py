"""The files that make up a snapshot, relative to the data directory."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import Connection

from tabuh.backups.dump import export_tables
from tabuh.box.files import sync_to_disk
from tabuh.box.identity import IDENTITY_DIRECTORY_NAME
from tabuh.media.purposes import MediaKind
from tabuh.media.storage import TEMPORARY_DIRECTORY_NAME, remove_directory
from tabuh.settings import get_settings

DUMP_DIRECTORY_NAME = "database-dump"
MEDIA_DIRECTORY_NAME = "media"
EXCLUDED_MEDIA_NAMES = frozenset({MediaKind.VIDEO, TEMPORARY_DIRECTORY_NAME})


@dataclass(frozen=True)
class Archive:
    base_directory: Path
    paths: list[str]
    size_bytes: int


def list_files(directory: Path) -> list[Path]:
    return [path for path in directory.rglob("*") if path.is_file()]


def measure_directory(directory: Path) -> int:
    return sum(path.stat().st_size for path in list_files(directory))


def sync_files(directory: Path) -> None:
    for path in list_files(directory):
        sync_to_disk(path)


def recreate_directory(directory: Path) -> None:
    remove_directory(directory)
    directory.mkdir(mode=0o700)


@contextmanager
def assemble_archive(connection: Connection) -> Iterator[Archive]:
    """Dump the database for the duration of the block. The other files are read in place."""
    data_directory = get_settings().data_directory
    dump_directory = data_directory / DUMP_DIRECTORY_NAME
    recreate_directory(dump_directory)
    try:
        export_tables(connection, dump_directory)
        paths = [DUMP_DIRECTORY_NAME, IDENTITY_DIRECTORY_NAME] + [
            f"{MEDIA_DIRECTORY_NAME}/{path.name}"
            for path in sorted(data_directory.glob(f"{MEDIA_DIRECTORY_NAME}/*"))
            if path.name not in EXCLUDED_MEDIA_NAMES
        ]
        size_bytes = sum(measure_directory(data_directory / path) for path in paths)
        yield Archive(data_directory, paths, size_bytes)
    finally:
        remove_directory(dump_directory)
