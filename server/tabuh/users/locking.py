"""One lock over users, devices and join codes.

Each write takes it before any row lock, which rules out deadlocks between these writes, a device
enrolled for a user who is being deleted, and two Administrators removing each other.
"""

from flask import request

from tabuh.database import acquire_transaction_lock


def acquire_access_lock() -> None:
    acquire_transaction_lock("access")


def lock_write_request() -> None:
    if request.method != "GET":
        # Read the body first, so that a slow client does not hold the lock.
        request.get_data()
        acquire_access_lock()
