"""The trigger keeps the sums right for writes that do not come through the API."""

from functools import partial

import pytest
from sqlalchemy import text

from tabuh.backups.dump import (
    MANIFEST_FILE,
    STAGING_SCHEMA,
    Manifest,
    drop_staging_schema,
    export_tables,
    load_staging_schema,
)
from tabuh.backups.tables import replace_content_rows
from tabuh.database import db
from tests.support.concurrency import run_concurrently
from tests.support.finance import (
    assert_monthly_sums_equal_plain_sums,
    get_balances,
    post_entry,
    put_entry,
)


def commit_statement(engine, statement, **parameters):
    with engine.begin() as connection:
        connection.execute(text(statement), parameters)


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE finance_entry SET amount_sen = amount_sen * 2, date = date - 20",
        "UPDATE finance_entry SET type = 'expense'",
        "DELETE FROM finance_entry WHERE date < '2026-12-10'",
        "TRUNCATE finance_entry",
    ],
)
def test_sums_follow_a_direct_statement(treasurer, fund, statement):
    for date in ("2026-11-30", "2026-12-01", "2026-12-31"):
        post_entry(treasurer, fund, date=date)

    commit_statement(db.engine, statement)

    assert_monthly_sums_equal_plain_sums()


def test_edited_category_moves_the_amount(treasurer, fund):
    put_entry(treasurer, post_entry(treasurer, fund, category="friday"), category="infaq")

    assert_monthly_sums_equal_plain_sums()


def test_concurrent_writes_without_the_finance_lock_lose_no_update(treasurer, fund):
    entries = [post_entry(treasurer, fund) for _ in range(8)]
    statement = "UPDATE finance_entry SET amount_sen = 1 WHERE id = :id"

    run_concurrently(
        *(partial(commit_statement, db.engine, statement, id=entry["id"]) for entry in entries)
    )

    assert get_balances(treasurer) == {"Am": 8}


@pytest.fixture
def staged_backup(treasurer, fund, tmp_path):
    """A staged backup with one entry of 100 sen. A later entry of 20 sen is not in it."""
    post_entry(treasurer, fund, amountSen=100)
    with db.engine.begin() as connection:
        export_tables(connection, tmp_path)
    post_entry(treasurer, fund, amountSen=20)
    with db.engine.begin() as connection:
        load_staging_schema(connection, tmp_path)
    yield
    with db.engine.begin() as connection:
        drop_staging_schema(connection)


def test_staging_a_backup_leaves_the_balance_unchanged(treasurer, staged_backup):
    assert get_balances(treasurer) == {"Am": 120}


def test_restore_gives_the_balance_of_the_backup(treasurer, staged_backup):
    with db.engine.begin() as connection:
        replace_content_rows(connection)

    assert get_balances(treasurer) == {"Am": 100}


def test_migration_sums_the_entries_that_precede_it(treasurer, fund, tmp_path):
    post_entry(treasurer, fund, amountSen=100)
    treasurer.delete(f"/finance-entries/{post_entry(treasurer, fund)['id']}")
    connection = db.session.connection()
    export_tables(connection, tmp_path)
    manifest = Manifest.model_validate_json((tmp_path / MANIFEST_FILE).read_bytes())
    tables = {name: manifest.tables[name] for name in ("fund", "finance_entry")}
    (tmp_path / MANIFEST_FILE).write_text(
        Manifest(revision="0001", tables=tables).model_dump_json()
    )

    load_staging_schema(connection, tmp_path)

    assert db.session.scalar(text("SELECT current_schema()")) == STAGING_SCHEMA
    assert_monthly_sums_equal_plain_sums()
