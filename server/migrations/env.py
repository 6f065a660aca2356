"""Alembic environment. tabuh.box.migrations supplies the connection."""

from alembic import context

from tabuh.database import Model

context.configure(
    connection=context.config.attributes["connection"], target_metadata=Model.metadata
)
with context.begin_transaction():
    context.run_migrations()
