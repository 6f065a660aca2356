"""A database dump: one COPY file per table, and a manifest with the schema revision."""

from pathlib import Path

from alembic import command
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from psycopg import Connection as DriverConnection
from psycopg.sql import SQL, Composed, Identifier
from pydantic import BaseModel
from sqlalchemy import Connection, Table, text

from tabuh.backups.errors import BackupTooNewError
from tabuh.box.migrations import create_alembic_config, upgrade_database
from tabuh.database import Model

MANIFEST_FILE = "manifest.json"
STAGING_SCHEMA = "restore_staging"
COPY_CHUNK_BYTES = 1 << 20


class Manifest(BaseModel):
    # The Alembic revision that creates these tables.
    revision: str
    # Column names by table name. Referenced tables come first.
    tables: dict[str, list[str]]


def list_stored_columns(table: Table) -> list[str]:
    return [column.name for column in table.columns if column.computed is None]


def get_driver_connection(connection: Connection) -> DriverConnection:
    driver_connection = connection.connection.driver_connection
    assert isinstance(driver_connection, DriverConnection)
    return driver_connection


def format_copy_target(table_name: str, column_names: list[str]) -> Composed:
    columns = SQL(", ").join(map(Identifier, column_names))
    return SQL("COPY {} ({})").format(Identifier(table_name), columns)


def export_tables(connection: Connection, output_directory: Path) -> None:
    """connection must see one consistent state: a repeatable-read snapshot, or locked tables."""
    manifest = Manifest(
        revision=str(MigrationContext.configure(connection).get_current_revision()),
        tables={table.name: list_stored_columns(table) for table in Model.metadata.sorted_tables},
    )
    (output_directory / MANIFEST_FILE).write_text(manifest.model_dump_json())
    cursor = get_driver_connection(connection).cursor()
    for table_name, column_names in manifest.tables.items():
        statement = format_copy_target(table_name, column_names) + SQL(" TO STDOUT")
        with (output_directory / table_name).open("wb") as file, cursor.copy(statement) as copy:
            file.writelines(copy)


def load_staging_schema(connection: Connection, dump_directory: Path) -> None:
    """Load a dump into STAGING_SCHEMA at its own revision, then migrate it to the latest."""
    manifest = Manifest.model_validate_json((dump_directory / MANIFEST_FILE).read_bytes())
    config = create_alembic_config(connection)
    scripts = ScriptDirectory.from_config(config).walk_revisions()
    if manifest.revision not in {script.revision for script in scripts}:
        raise BackupTooNewError(f"This release does not know revision {manifest.revision}.")
    drop_staging_schema(connection)
    connection.execute(text(f"CREATE SCHEMA {STAGING_SCHEMA}"))
    connection.execute(text(f"SET LOCAL search_path = {STAGING_SCHEMA}"))
    command.upgrade(config, manifest.revision)
    cursor = get_driver_connection(connection).cursor()
    # The dump also holds any rows that the migrations inserted. TRUNCATE would rebuild each index.
    for table_name in reversed(manifest.tables):
        cursor.execute(SQL("DELETE FROM {}").format(Identifier(table_name)))
    for table_name, column_names in manifest.tables.items():
        statement = format_copy_target(table_name, column_names) + SQL(" FROM STDIN")
        with (dump_directory / table_name).open("rb") as file, cursor.copy(statement) as copy:
            while chunk := file.read(COPY_CHUNK_BYTES):
                copy.write(chunk)
    upgrade_database(connection)


def drop_staging_schema(connection: Connection) -> None:
    connection.execute(text(f"DROP SCHEMA IF EXISTS {STAGING_SCHEMA} CASCADE"))


def is_staging_schema_current(connection: Connection) -> bool:
    """False if the box was upgraded after the dump was staged."""
    staging_options = {"version_table_schema": STAGING_SCHEMA}
    staging_context = MigrationContext.configure(connection, opts=staging_options)
    live_context = MigrationContext.configure(connection)
    return staging_context.get_current_revision() == live_context.get_current_revision()
