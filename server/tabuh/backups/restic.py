"""The restic commands that backups and restores use."""

import json
import os
import subprocess
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from pathlib import Path
from tempfile import NamedTemporaryFile

from tabuh.api.errors import ApiError
from tabuh.backups.errors import (
    BackupDamagedError,
    BackupFailedError,
    BackupLocationFullError,
    BackupNotFoundError,
    RepositoryLockedError,
    WrongRecoveryKeyError,
)
from tabuh.backups.schemas import Snapshot
from tabuh.cloud.ssh import convert_ssh_output

COMMAND_TIMEOUT_SECONDS = 6 * 3600
PRE_RESTORE_TAG = "pre-restore"
# Each rule counts periods that have a snapshot, so a long outage drops nothing.
RETENTION_OPTIONS = (
    "--keep-last=5",
    "--keep-daily=14",
    "--keep-weekly=8",
    "--keep-monthly=12",
    "--keep-yearly=7",
)
# restic 0.14 exits with status 1 for all of these.
ERRORS_BY_OUTPUT: dict[str, type[ApiError]] = {
    "wrong password or no key found": WrongRecoveryKeyError,
    "Is there a repository at the following location": BackupNotFoundError,
    "repository is already locked": RepositoryLockedError,
    "no space left on device": BackupLocationFullError,
    "ciphertext verification failed": BackupDamagedError,
}
SSH_FAILURE_OUTPUT = "unable to start the sftp session"


@dataclass(frozen=True)
class SnapshotSummary:
    created_at: datetime
    # The size of the extracted files.
    size_bytes: int


@dataclass(frozen=True)
class Repository:
    """Callers hold the backup lock for every write, so restic's own locks are redundant."""

    url: str
    key: str = field(repr=False)
    options: Sequence[str] = ()

    def initialize(self) -> None:
        self._run("init")

    def remove_locks(self) -> None:
        """Remove the locks that a power cut leaves."""
        self._run("unlock", "--remove-all")

    def change_key(self, new_key: str) -> None:
        with NamedTemporaryFile("w") as key_file:
            key_file.write(new_key)
            key_file.flush()
            self._run("key", "passwd", "--new-password-file", key_file.name)

    def create_snapshot(
        self, base_directory: Path, paths: Sequence[str], time: datetime, *, is_pre_restore: bool
    ) -> None:
        options = ["--quiet", "--host=tabuh", f"--time={time.astimezone(UTC):%Y-%m-%d %H:%M:%S}"]
        if is_pre_restore:
            options.append(f"--tag={PRE_RESTORE_TAG}")
        self._run("backup", *options, *paths, working_directory=base_directory)

    def apply_retention(self) -> None:
        self.remove_locks()
        # Grouping by tag keeps a later backup from displacing a pre-restore snapshot.
        self._run("forget", "--group-by=tags", "--prune", *RETENTION_OPTIONS)

    def check_integrity(self, data_percent: int) -> None:
        arguments = ("check", "--no-lock", f"--read-data-subset={data_percent}%")
        self._run(*arguments, default_error=BackupDamagedError)

    def list_snapshots(self) -> list[Snapshot]:
        """Return the snapshots from newest to oldest."""
        output = self._run("snapshots", "--no-lock", "--json", default_error=BackupDamagedError)
        snapshots = [
            Snapshot(
                id=item["id"],
                created_at=item["time"],
                is_pre_restore=PRE_RESTORE_TAG in item.get("tags", []),
            )
            for item in json.loads(output)
        ]
        return sorted(snapshots, key=lambda snapshot: snapshot.created_at, reverse=True)

    def inspect_snapshot(self, snapshot_id: str) -> SnapshotSummary:
        arguments = ("ls", "--no-lock", "--json", snapshot_id)
        output = self._run(*arguments, default_error=BackupDamagedError)
        if not output:
            raise BackupNotFoundError(f"Snapshot {snapshot_id} does not exist.")
        snapshot, *nodes = map(json.loads, output.splitlines())
        return SnapshotSummary(
            created_at=datetime.fromisoformat(snapshot["time"]),
            size_bytes=sum(node.get("size", 0) for node in nodes),
        )

    def extract_snapshot(self, snapshot_id: str, output_directory: Path) -> None:
        arguments = ("restore", "--no-lock", "--verify", f"--target={output_directory}")
        self._run(*arguments, snapshot_id, default_error=BackupDamagedError)

    def _run(
        self,
        *arguments: str,
        working_directory: Path | None = None,
        default_error: type[ApiError] = BackupFailedError,
    ) -> str:
        try:
            result = subprocess.run(
                # Without a cache, every check reads what the location really holds.
                ["restic", "--no-cache", f"--repo={self.url}", *self.options, *arguments],
                cwd=working_directory,
                env={"PATH": os.environ["PATH"], "RESTIC_PASSWORD": self.key, "TZ": "UTC"},
                stdin=subprocess.DEVNULL,
                capture_output=True,
                text=True,
                errors="replace",
                timeout=COMMAND_TIMEOUT_SECONDS,
            )
        except subprocess.TimeoutExpired as error:
            raise BackupFailedError(f"restic {arguments[0]} timed out.") from error
        if result.returncode == 0:
            return result.stdout
        if SSH_FAILURE_OUTPUT in result.stderr:
            raise convert_ssh_output(result.stderr)
        matches = (error for text, error in ERRORS_BY_OUTPUT.items() if text in result.stderr)
        message = f"restic {arguments[0]} failed: {result.stderr.strip()[-500:]}"
        raise next(matches, default_error)(message)
