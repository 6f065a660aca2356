"""Alembic environment. tabuh.box.migrations supplies the connection."""

from alembic import context

from tabuh.database import ALL_METADATA

context.configure(connection=context.config.attributes["connection"], target_metadata=ALL_METADATA)
with context.begin_transaction():
    context.run_migrations()
