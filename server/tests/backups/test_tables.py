"""The rules of a restore on the same box, on a dump that skips restic."""

import shutil

import pytest

from tabuh.access.permissions import Role
from tabuh.backups.dump import MANIFEST_FILE
from tabuh.backups.errors import BackupTooNewError
from tabuh.backups.tables import PRESERVED_TABLE_NAMES
from tabuh.database import Model, db
from tabuh.settings import SERVER_DIRECTORY
from tabuh.users.models import User
from tests.support.announcements import list_titles, post_announcement
from tests.support.client import get_error_code
from tests.support.finance import get_balances, post_entry, post_fund
from tests.support.youtube import connect_channel

LATER_MIGRATION = """
from alembic import op

revision, down_revision = "later", "{head}"


def upgrade():
    op.execute("UPDATE announcement SET title = upper(title)")
"""


def test_revoked_device_stays_revoked(admin, media, export_dump, restore_dump):
    export_dump()
    admin.delete(f"/devices/{media.device_id}")

    restore_dump()

    assert get_error_code(media.get("/session")) == "device_revoked"


def test_device_enrolled_after_the_backup_keeps_working(enroll_client, export_dump, restore_dump):
    export_dump()
    treasurer = enroll_client(Role.TREASURER)

    restore_dump()

    assert treasurer.get("/session").status_code == 200


def test_demoted_user_keeps_the_current_role(admin, media, export_dump, restore_dump):
    export_dump()
    user = admin.get(f"/users/{media.user_id}").json
    admin.put(f"/users/{media.user_id}", json={**user, "role": "Committee"})

    restore_dump()

    assert media.get("/session").json["user"]["role"] == "Committee"


def test_purged_user_returns_without_access(admin, media, export_dump, restore_dump):
    export_dump()
    db.session.connection().execute(User.__table__.delete().where(User.role == Role.MEDIA))
    db.session.commit()

    restore_dump()

    assert get_error_code(media.get("/session")) == "device_revoked"


def test_disconnected_channel_stays_disconnected(admin, export_dump, restore_dump):
    connect_channel(admin)
    export_dump()
    admin.delete("/channel")

    restore_dump()

    assert not admin.get("/channel").json["isConnected"]


def test_entry_after_a_restore_changes_the_balance(admin, export_dump, restore_dump):
    fund = post_fund(admin)
    post_entry(admin, fund, amountSen=100)
    export_dump()
    restore_dump()

    post_entry(admin, fund, amountSen=20, date="2026-11-06")

    assert get_balances(admin) == {"Am": 120}


def test_change_log_keeps_rows_newer_than_the_backup(admin, export_dump, restore_dump):
    export_dump()
    post_announcement(admin, title="Selepas sandaran")

    restore_dump()

    assert admin.get("/change-log").json["items"][0]["summary"] == "Selepas sandaran"


def test_older_dump_is_migrated(admin, export_dump, restore_dump, tmp_path, monkeypatch):
    post_announcement(admin, title="Lama")
    export_dump()
    head = db.session.connection().exec_driver_sql("TABLE alembic_version").scalar()
    shutil.copytree(SERVER_DIRECTORY / "migrations", tmp_path / "migrations")
    (tmp_path / "migrations/versions/later.py").write_text(LATER_MIGRATION.format(head=head))
    monkeypatch.setattr("tabuh.box.migrations.SERVER_DIRECTORY", tmp_path)

    restore_dump()

    assert list_titles(admin) == ["LAMA"]


def test_dump_from_a_later_release_is_refused(restore_dump, tmp_path):
    (tmp_path / MANIFEST_FILE).write_text('{"revision": "unknown", "tables": {}}')

    with pytest.raises(BackupTooNewError):
        restore_dump()


def test_no_preserved_table_references_a_replaced_one(app):
    referenced_names = {
        foreign_key.column.table.name
        for name in PRESERVED_TABLE_NAMES
        for foreign_key in Model.metadata.tables[name].foreign_keys
    }

    assert referenced_names <= PRESERVED_TABLE_NAMES
