"""Programmatic access to the Alembic migrations."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection

from tabuh.settings import SERVER_DIRECTORY


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(SERVER_DIRECTORY / "migrations"))
    return config


def upgrade_database(connection: Connection) -> None:
    command.upgrade(create_alembic_config(connection), "head")
