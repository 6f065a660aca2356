import threading
from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import text

from tabuh.database import db

BLOCKED_SESSION_COUNT = text(
    "SELECT count(*) FROM pg_locks JOIN pg_database ON oid = database"
    " WHERE NOT granted AND datname = current_database()"
)


def run_concurrently(*functions):
    """Start the functions at the same instant and return their results in order."""
    barrier = threading.Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def wait_until_done_or_blocked(future):
    while not future.done() and db.session.scalar(BLOCKED_SESSION_COUNT) == 0:
        wait([future], timeout=0.01)
