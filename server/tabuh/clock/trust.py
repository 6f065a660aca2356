"""Whether the box's clock can be relied on."""

import time
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select

from tabuh.changes.models import ChangeLog
from tabuh.clients import get_clients, get_current_time
from tabuh.clock.models import ClockConfirmation
from tabuh.database import db
from tabuh.records.models import SINGLETON_ID

# A hardware clock without a battery restarts at a firmware date before this release.
EARLIEST_PLAUSIBLE_TIME = datetime(2027, 1, 1, tzinfo=UTC)
HARDWARE_CLOCK_TOLERANCE = timedelta(minutes=2)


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


def estimate_real_time() -> datetime:
    """Return the clock's time or, if a power cut set it back, the earliest time that it can be."""
    now = get_current_time()
    if is_clock_trusted():
        return now
    latest_write_at = db.session.scalar(select(func.max(ChangeLog.at)))
    if latest_write_at is None or latest_write_at <= now:
        return now
    # The monotonic clock counts from the boot, which followed that write.
    return latest_write_at + timedelta(seconds=time.monotonic())
