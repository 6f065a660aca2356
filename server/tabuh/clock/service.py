"""Whether the box's clock can be relied on, and setting it from a phone."""

import subprocess
from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from tabuh.api.errors import ApiError
from tabuh.changes.models import ChangeLog
from tabuh.clients import get_clients
from tabuh.clock.models import ClockConfirmation
from tabuh.database import db
from tabuh.records.models import SINGLETON_ID
from tabuh.records.service import get_singleton

# A hardware clock without a battery restarts at a firmware date before this release.
EARLIEST_PLAUSIBLE_TIME = datetime(2027, 1, 1, tzinfo=UTC)
HARDWARE_CLOCK_TOLERANCE = timedelta(minutes=2)
# A smaller difference is request latency, so the clock is confirmed without being set.
MIN_CORRECTION = timedelta(seconds=5)


class ClockNotSetError(ApiError):
    status = 503
    code = "clock_not_set"


def is_clock_trusted() -> bool:
    return (
        get_clients().clock.is_ntp_synchronized()
        or is_confirmed_since_boot()
        or is_hardware_clock_plausible()
    )


def is_confirmed_since_boot() -> bool:
    confirmation = db.session.get(ClockConfirmation, SINGLETON_ID)
    return confirmation is not None and confirmation.boot_id == get_clients().clock.get_boot_id()


def is_hardware_clock_plausible() -> bool:
    """True if it agrees with the system clock and is not earlier than the latest write."""
    clock = get_clients().clock
    hardware_time = clock.read_hardware_time()
    if hardware_time is None or hardware_time < EARLIEST_PLAUSIBLE_TIME:
        return False
    if abs(hardware_time - clock.get_time()) > HARDWARE_CLOCK_TOLERANCE:
        return False
    last_write_at = db.session.scalar(select(ChangeLog.at).order_by(ChangeLog.id.desc()).limit(1))
    return last_write_at is None or hardware_time + HARDWARE_CLOCK_TOLERANCE >= last_write_at


def confirm_time(time: datetime) -> None:
    """Set the clock to time and trust it until the next boot."""
    clock = get_clients().clock
    confirmation = get_singleton(ClockConfirmation, lock=True)
    if abs(time - clock.get_time()) > MIN_CORRECTION:
        try:
            clock.set_time(time)
        except (OSError, subprocess.SubprocessError) as error:
            raise ClockNotSetError(f"Setting the clock to {time} failed: {error}") from error
    confirmation.boot_id = clock.get_boot_id()
    confirmation.confirmed_at = time
