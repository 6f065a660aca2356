import pytest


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
