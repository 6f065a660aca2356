import time

TIMEOUT_SECONDS = 60


def wait_until(condition):
    """Return the first truthy result of condition."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"Condition still false after {TIMEOUT_SECONDS} s."
        time.sleep(0.05)
    return result
