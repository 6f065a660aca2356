import click
from alembic import command
from flask import Blueprint

from tabuh.box.migrations import create_alembic_config, upgrade_database
from tabuh.database import db

blueprint = Blueprint("box_commands", __name__, cli_group=None)


@blueprint.cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the latest schema."""
    with db.engine.begin() as connection:
        upgrade_database(connection)


@blueprint.cli.command("create-migration")
@click.argument("message")
def create_migration(message: str) -> None:
    """Generate a migration from the difference between the models and the database."""
    with db.engine.begin() as connection:
        command.revision(create_alembic_config(connection), message, autogenerate=True)
