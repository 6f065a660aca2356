import importlib
import pkgutil
from urllib.parse import parse_qs, urlsplit

from tabuh.access.permissions import Role
from tabuh.backups.models import BackupLocation
from tabuh.box.identity import get_identity
from tabuh.database import db
from tabuh.live.models import LiveStatus
from tabuh.settings import get_settings
from tabuh_dev import seeds
from tabuh_dev.logins import enroll_sample_device
from tests.support.backups import (
    become_new_box,
    confirm_restore,
    read_all_rows,
    read_files,
    run_backup,
    stage_latest_snapshot,
)
from tests.support.client import get_error_code
from tests.support.live import get_session, insert_session
from tests.support.media import post_poster


def seed_every_domain():
    for role in Role:
        enroll_sample_device(role)
    for module in pkgutil.iter_modules(seeds.__path__, f"{seeds.__name__}."):
        importlib.import_module(module.name).seed_sample_data()
        db.session.flush()
    db.session.commit()


def read_parameter(link, name):
    return parse_qs(urlsplit(link).query)[name][0]


def read_images():
    files = read_files(get_settings().data_directory / "media")
    return {name: content for name, content in files.items() if not name.startswith("video/")}


def test_new_box_gets_identical_rows_and_images(
    admin, enroll_client, run_jobs, usb_directory, select_location, tmp_path
):
    usb_directory.mkdir()
    select_location(BackupLocation.USB)
    seed_every_domain()
    post_poster(admin)
    key = admin.post("/recovery-sheet").json["recoveryKey"]
    run_jobs()
    admin.post("/backups")
    expected_rows, expected_images = read_all_rows(), read_images()
    run_jobs()
    become_new_box(tmp_path / "new-box")
    new_admin = enroll_client(Role.ADMIN)
    restore = stage_latest_snapshot(new_admin, run_jobs, location="usb", recoveryKey=key)

    confirm_restore(new_admin, restore, [device["id"] for device in restore["devices"]])

    actual_rows = read_all_rows()
    (restore_log_row,) = set(actual_rows["change_log"]) - set(expected_rows["change_log"])
    actual_rows["change_log"].remove(restore_log_row)
    assert "restore" in restore_log_row
    # The job table holds the backup's own attempt and the job that installs the identity.
    assert actual_rows | {"job": []} == expected_rows | {"job": []}
    assert read_images() == expected_images != {}


def test_new_box_takes_over_from_the_relay_with_reviewed_phones_only(
    admin, media, enroll_client, anonymous, run_jobs, select_location, relay, tmp_path
):
    select_location(BackupLocation.RELAY)
    admin.put("/cloud-link", json={"linkCode": relay.link_code})
    sheet = admin.post("/recovery-sheet").json
    run_backup(admin, run_jobs)
    become_new_box(tmp_path / "new-box")
    select_location(BackupLocation.BOX)
    new_admin = enroll_client(Role.ADMIN)
    source = {
        "recoveryKey": sheet["recoveryKey"],
        "linkCode": read_parameter(sheet["joinLink"], "relay"),
    }
    restore = stage_latest_snapshot(new_admin, run_jobs, location="relay", **source)

    join_link = confirm_restore(new_admin, restore, [media.device_id]).json["joinLink"]

    assert get_identity().fingerprint == sheet["certFingerprint"]
    assert media.get("/session").json["relayAddress"] == relay.access.public_address
    assert get_error_code(admin.get("/session")) == "device_revoked"
    code = read_parameter(join_link, "code")
    session = anonymous.post("/join", json={"code": code, "deviceName": "A", "platform": "ios"})
    assert session.json["user"]["id"] == admin.user_id


def test_broadcast_that_ran_during_the_backup_is_stopped(
    admin, enroll_client, run_jobs, usb_directory, select_location, tmp_path
):
    usb_directory.mkdir()
    select_location(BackupLocation.USB)
    key = admin.post("/recovery-sheet").json["recoveryKey"]
    insert_session(status=LiveStatus.LIVE, ended_at=None)
    run_backup(admin, run_jobs)
    become_new_box(tmp_path / "new-box")
    new_admin = enroll_client(Role.ADMIN)
    restore = stage_latest_snapshot(new_admin, run_jobs, location="usb", recoveryKey=key)

    confirm_restore(new_admin, restore, [admin.device_id])

    assert get_session(admin)["status"] == "stopping"
