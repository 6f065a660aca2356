"""A system clock whose offset is a file, so that the server and its workers agree on it."""

from datetime import UTC, datetime, timedelta
from pathlib import Path

from tabuh.clock.system_clock import SystemClock


class FakeSystemClock(SystemClock):
    def __init__(self, state_directory: Path) -> None:
        self._offset_path = state_directory / "clock-offset-seconds"

    def get_time(self) -> datetime:
        offset = float(self._offset_path.read_text()) if self._offset_path.exists() else 0
        return datetime.now(UTC) + timedelta(seconds=offset)

    def set_time(self, time: datetime) -> None:
        staging_path = self._offset_path.with_suffix(".new")
        staging_path.write_text(str((time - datetime.now(UTC)).total_seconds()))
        staging_path.replace(self._offset_path)
