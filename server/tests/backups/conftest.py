import pytest

from tabuh.backups.carry_over import carry_over_rows
from tabuh.backups.dump import drop_staging_schema, export_tables, load_staging_schema
from tabuh.backups.tables import lock_all_tables, replace_content_rows
from tabuh.database import db


@pytest.fixture(autouse=True)
def usb_directory(tmp_path, monkeypatch):
    """The USB drive's mount point. The drive is absent until a test creates it."""
    monkeypatch.setenv("TABUH_BACKUP_USB_DIRECTORY", str(tmp_path / "usb"))
    return tmp_path / "usb"


@pytest.fixture
def select_location(monkeypatch):
    """Limit backups to one location, because each new repository takes seconds to create."""

    def patch_locations(location):
        monkeypatch.setattr("tabuh.backups.service.list_available_locations", lambda: [location])

    return patch_locations


@pytest.fixture
def export_dump(app, tmp_path):
    def write_dump():
        with db.engine.connect() as connection:
            export_tables(connection, tmp_path)

    return write_dump


@pytest.fixture
def restore_dump(app, tmp_path):
    """Return a function that restores the dump's content rows, without restic."""

    def replace_from_dump(*, is_takeover=False):
        with db.engine.begin() as connection:
            load_staging_schema(connection, tmp_path)
        lock_all_tables()
        carry_over_rows(db.session.connection(), is_takeover=is_takeover)
        replace_content_rows(db.session.connection())
        drop_staging_schema(db.session.connection())
        db.session.commit()

    return replace_from_dump
