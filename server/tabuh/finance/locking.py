"""One readers-writer lock over all finance tables."""

from flask import Blueprint, request
from sqlalchemy import func, select

from tabuh.database import db

LOCK_KEY = func.hashtextextended("finance", 0)


def create_finance_blueprint(name: str) -> Blueprint:
    """Return a blueprint whose requests hold the lock until their transaction ends.

    A write therefore cannot overlap a close, and the queries of one statement see one state.
    The lock precedes every row lock, which rules out deadlocks between finance requests.
    """
    blueprint = Blueprint(name, __name__)
    blueprint.before_request(acquire_finance_lock)
    return blueprint


def acquire_finance_lock() -> None:
    if request.method == "GET":
        db.session.execute(select(func.pg_advisory_xact_lock_shared(LOCK_KEY)))
        return
    # Read the body first, so that a slow client does not hold the lock.
    request.get_data()
    db.session.execute(select(func.pg_advisory_xact_lock(LOCK_KEY)))
