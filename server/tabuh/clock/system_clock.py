"""Access to the operating system's clock on a systemd host."""

import subprocess
from datetime import UTC, datetime
from pathlib import Path

BOOT_ID_PATH = Path("/proc/sys/kernel/random/boot_id")
HARDWARE_CLOCK_PATH = Path("/sys/class/rtc/rtc0/since_epoch")
# systemd-timesyncd creates this file on the first successful NTP exchange after boot.
NTP_MARKER_PATH = Path("/run/systemd/timesync/synchronized")
TIMEDATECTL_TIMEOUT_SECONDS = 3


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)

    def get_boot_id(self) -> str:
        return BOOT_ID_PATH.read_text().strip()

    def is_ntp_synchronized(self) -> bool:
        return NTP_MARKER_PATH.exists()

    def read_hardware_time(self) -> datetime | None:
        """Return None if there is no hardware clock or it reports an invalid time."""
        try:
            return datetime.fromtimestamp(int(HARDWARE_CLOCK_PATH.read_text()), UTC)
        except OSError:
            return None

    def set_time(self, time: datetime) -> None:
        """Set the system and hardware clocks. timedatectl refuses while NTP is enabled."""
        run_timedatectl("set-ntp", "false")
        try:
            run_timedatectl("set-time", f"{time.astimezone(UTC):%Y-%m-%d %H:%M:%S} UTC")
        finally:
            run_timedatectl("set-ntp", "true")


def run_timedatectl(*arguments: str) -> None:
    subprocess.run(
        ["timedatectl", "--no-ask-password", *arguments],
        check=True,
        capture_output=True,
        timeout=TIMEDATECTL_TIMEOUT_SECONDS,
    )
