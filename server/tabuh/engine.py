"""The PostgreSQL connection pool."""

import selectors

from flask import Flask
from psycopg import Connection as DriverConnection
from pydantic_core import to_json
from sqlalchemy import event, make_url
from sqlalchemy.exc import DisconnectionError

from tabuh.database import db
from tabuh.settings import Settings


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = make_url(settings.database_url).set(
        drivername="postgresql+psycopg"
    )
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # The most recently used connection has the warmest caches and prepared statements.
        "pool_use_lifo": True,
        "pool_size": 5,
        "max_overflow": 15,
        "json_serializer": to_json,
        "connect_args": {
            "options": f"-c timezone=UTC -c lock_timeout={settings.lock_timeout_ms}",
            "connect_timeout": 5,
            # Closes an idle TCP connection to a host that restarted without closing it.
            "keepalives_idle": 5,
        },
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "checkout", check_connection_open)


def check_connection_open(connection: DriverConnection, *_pool_arguments: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without a ping's round trip.

    An idle connection is readable only if the server sent its final error or closed the socket.
    """
    with selectors.PollSelector() as selector:
        selector.register(connection, selectors.EVENT_READ)
        if selector.select(timeout=0):
            raise DisconnectionError("PostgreSQL closed the connection.")
