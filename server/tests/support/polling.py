import time

TIMEOUT_SECONDS = 40
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_value, description="the condition"):
    """Return the first truthy result of get_value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"Timed out waiting for {description}."
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
