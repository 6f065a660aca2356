"""The repository in each backup location."""

import os
import shlex
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import replace
from typing import TypeVar

from tabuh.backups.errors import BackupNotFoundError, UsbDriveAbsentError, WrongRecoveryKeyError
from tabuh.backups.models import BackupLocation
from tabuh.backups.restic import Repository
from tabuh.backups.settings import BackupSettings
from tabuh.cloud.link_code import RelayAccess
from tabuh.cloud.service import find_cloud_link, find_relay_access
from tabuh.cloud.ssh import RELAY_ALIAS, prepare_sftp_command
from tabuh.recovery.keys import get_repository_id
from tabuh.settings import get_settings

ResultT = TypeVar("ResultT")


def is_location_available(location: BackupLocation) -> bool:
    if location is BackupLocation.USB:
        # The bare mount point belongs to root, so only a mounted drive is writable.
        return os.access(BackupSettings().usb_directory, os.W_OK)
    return location is BackupLocation.BOX or find_cloud_link() is not None


def list_available_locations() -> list[BackupLocation]:
    return list(filter(is_location_available, BackupLocation))


@contextmanager
def locate_repository(
    location: BackupLocation, key: str, relay_access: RelayAccess | None = None
) -> Iterator[Repository]:
    """relay_access replaces the linked relay."""
    name = f"tabuh-{get_repository_id(key)}"
    if location is BackupLocation.BOX:
        yield Repository(str(get_settings().data_directory.resolve() / "backups" / name), key)
    elif location is BackupLocation.USB:
        if not is_location_available(location):
            raise UsbDriveAbsentError(f"{BackupSettings().usb_directory} is not writable.")
        yield Repository(str(BackupSettings().usb_directory / name), key)
    else:
        relay_access = relay_access or find_relay_access()
        if relay_access is None:
            raise BackupNotFoundError("No relay is linked and linkCode is missing.")
        with prepare_sftp_command(relay_access) as command:
            option = f"--option=sftp.command={shlex.join(command)}"
            yield Repository(f"sftp:{RELAY_ALIAS}:{name}", key, [option])


def open_with_any_key(
    repository: Repository, keys: Sequence[str], read: Callable[[Repository], ResultT]
) -> tuple[Repository, ResultT]:
    """Return repository with the first of keys that opens it, and the result of read on it."""
    for key in keys:
        candidate = replace(repository, key=key)
        try:
            return candidate, read(candidate)
        except WrongRecoveryKeyError:
            continue
    raise WrongRecoveryKeyError(f"None of {len(keys)} recovery keys opens {repository.url}.")


def prepare_for_writing(repository: Repository, retired_keys: Sequence[str]) -> None:
    """Create or unlock repository, and move it from a retired key to its own."""
    try:
        repository.remove_locks()
    except BackupNotFoundError:
        repository.initialize()
    except WrongRecoveryKeyError:
        outdated_repository, _ = open_with_any_key(
            repository, retired_keys, Repository.list_snapshots
        )
        outdated_repository.remove_locks()
        outdated_repository.change_key(repository.key)
