import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import func, make_url, select

from tabuh.database import db

DEFAULT_DATABASE_URL = "postgresql:///postgres"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the server at DATABASE_URL."""
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    name = f"tabuh_test_{uuid4().hex}"
    with psycopg.connect(server_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
    finally:
        with psycopg.connect(server_url, autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def terminate_session_connection():
    """Make PostgreSQL close the connection of db.session, as it does when it stops."""
    process_id = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(process_id, 20_000)))
