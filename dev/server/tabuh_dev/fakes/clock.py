"""A system clock whose state is in files, so that the server and its workers agree on it."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

from tabuh.clock.system_clock import SystemClock


class FakeSystemClock(SystemClock):
    def __init__(self, state_directory: Path) -> None:
        self._offset_path = state_directory / "clock-offset-seconds"
        # Exists only after a boot without NTP. Until then the clock is synchronized.
        self._boot_id_path = state_directory / "clock-boot-id"

    def get_time(self) -> datetime:
        offset = float(self._offset_path.read_text()) if self._offset_path.exists() else 0
        return datetime.now(UTC) + timedelta(seconds=offset)

    def set_time(self, time: datetime) -> None:
        staging_path = self._offset_path.with_suffix(".new")
        staging_path.write_text(str((time - datetime.now(UTC)).total_seconds()))
        staging_path.replace(self._offset_path)

    def get_boot_id(self) -> str:
        return self._boot_id_path.read_text() if self._boot_id_path.exists() else "first-boot"

    def is_ntp_synchronized(self) -> bool:
        return not self._boot_id_path.exists()

    def read_hardware_time(self) -> datetime | None:
        return None

    def reboot_without_ntp(self) -> None:
        self._boot_id_path.write_text(uuid4().hex)
