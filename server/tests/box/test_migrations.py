from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tabuh.database import ALL_METADATA, db


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, ALL_METADATA) == []
