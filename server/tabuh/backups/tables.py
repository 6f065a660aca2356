"""Replacement of the live rows by the staged rows, inside the caller's transaction."""

from collections.abc import Sequence
from typing import Any, Literal

from psycopg.errors import DeadlockDetected, LockNotAvailable
from sqlalchemy import (
    Column,
    ColumnElement,
    Connection,
    MetaData,
    Select,
    Table,
    func,
    literal,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.exc import OperationalError

from tabuh.backups.dump import STAGING_SCHEMA, list_stored_columns
from tabuh.backups.errors import BoxBusyError
from tabuh.clients import get_current_time
from tabuh.database import DerivedModel, Model, db

# A restore on the same box leaves these as they are now, so that it cannot undo a revocation, a
# demotion or a key rotation, and cannot erase the audit trail.
PRESERVED_TABLE_NAMES = frozenset(
    {
        "backup",
        "backup_copy",
        "change_log",
        "channel",
        "clock_confirmation",
        "cloud_link",
        "device",
        "join_code",
        "mail_preference",
        "recovery_key",
        "restore",
        "tv",
        "user",
    }
)
LOCK_ATTEMPT_COUNT = 10
# Below PostgreSQL's default deadlock_timeout, so that the restore yields and no user write fails.
LOCK_TIMEOUT = "500ms"


def lock_all_tables() -> None:
    """Block other writers until the transaction ends. Readers continue to see the old rows."""
    connection = db.session.connection()
    names = ", ".join(map(connection.dialect.identifier_preparer.quote, Model.metadata.tables))
    for _ in range(LOCK_ATTEMPT_COUNT):
        try:
            with connection.begin_nested():
                connection.execute(text(f"SET LOCAL lock_timeout = '{LOCK_TIMEOUT}'"))
                connection.execute(text(f"LOCK TABLE {names} IN EXCLUSIVE MODE"))
                connection.execute(text("RESET lock_timeout"))
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable | DeadlockDetected):
                raise
        else:
            return
    raise BoxBusyError(f"Tables were still in use after {LOCK_ATTEMPT_COUNT} attempts.")


def replace_all_rows(connection: Connection) -> None:
    replace_rows(connection, Model.metadata.sorted_tables)


def replace_content_rows(connection: Connection) -> None:
    """Restored rows can reference users purged since. Those return deleted, without access."""
    tables = Model.metadata.tables
    insert_missing_rows(connection, tables["user"], deleted_at=literal(get_current_time()))
    insert_missing_rows(connection, tables["device"], revoked=literal(True))
    replace_rows(
        connection,
        [item for item in Model.metadata.sorted_tables if item.name not in PRESERVED_TABLE_NAMES],
    )


def insert_missing_rows(
    connection: Connection, live_table: Table, **overrides: ColumnElement[object]
) -> None:
    rows = select_stored_rows(get_staged_table(live_table), **overrides)
    connection.execute(build_insert(live_table, rows).on_conflict_do_nothing())


def replace_rows(connection: Connection, live_tables: Sequence[Table]) -> None:
    """Derived tables are copied too, because their triggers would run twice for each row."""
    all_tables = [*live_tables, *DerivedModel.metadata.sorted_tables]
    set_triggers(connection, live_tables, "DISABLE")
    for live_table in reversed(all_tables):
        connection.execute(live_table.delete())
    for live_table in all_tables:
        rows = select_stored_rows(get_staged_table(live_table))
        connection.execute(build_insert(live_table, rows))
        advance_sequences(connection, live_table)
    set_triggers(connection, live_tables, "ENABLE")


def set_triggers(
    connection: Connection, live_tables: Sequence[Table], action: Literal["ENABLE", "DISABLE"]
) -> None:
    """USER excludes the triggers of foreign keys. A rollback undoes this, and it blocks no read."""
    for live_table in live_tables:
        name = connection.dialect.identifier_preparer.quote(live_table.name)
        connection.execute(text(f"ALTER TABLE {name} {action} TRIGGER USER"))


def get_staged_table(live_table: Table) -> Table:
    columns = (Column(name, live_table.c[name].type) for name in list_stored_columns(live_table))
    return Table(live_table.name, MetaData(), *columns, schema=STAGING_SCHEMA)


def select_stored_rows(source: Table, **overrides: ColumnElement[object]) -> Select[Any]:
    """overrides replaces values by column name."""
    names = list_stored_columns(source)
    return select(*(overrides.get(name, source.c[name]) for name in names))


def build_insert(target: Table, rows: Select[Any]) -> Insert:
    return insert(target).from_select(list_stored_columns(target), rows, include_defaults=False)


def advance_sequences(connection: Connection, live_table: Table) -> None:
    """Move each sequence past the rows. A rollback keeps setval, so none is ever decreased."""
    for item in live_table.columns:
        if item.identity is not None or item is live_table.autoincrement_column:
            sequence = func.pg_get_serial_sequence(f'"{live_table.name}"', item.name)
            last_value = func.greatest(func.max(item), func.nextval(sequence))
            connection.execute(select(func.setval(sequence, last_value)))
