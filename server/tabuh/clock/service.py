"""Setting the box's clock from a phone."""

import subprocess
from datetime import datetime, timedelta

from tabuh.api.errors import ApiError
from tabuh.clients import get_clients
from tabuh.clock.models import ClockConfirmation
from tabuh.records.service import get_singleton

# A smaller difference is request latency, so the clock is confirmed without being set.
MIN_CORRECTION = timedelta(seconds=5)


class ClockNotSetError(ApiError):
    status = 503
    code = "clock_not_set"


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
