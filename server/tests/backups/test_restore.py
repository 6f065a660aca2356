from uuid import uuid4

from sqlalchemy import event

from tabuh.backups.models import BackupLocation
from tabuh.database import db
from tabuh.live.models import LiveStatus
from tabuh.settings import get_settings
from tests.support.announcements import list_titles, post_announcement
from tests.support.backups import (
    confirm_restore,
    read_all_rows,
    read_files,
    run_backup,
    stage_latest_snapshot,
)
from tests.support.client import get_error_code
from tests.support.database import terminate_session_connection
from tests.support.live import insert_recording, insert_session


def test_restore_can_be_undone_from_its_pre_restore_snapshot(admin, run_jobs):
    post_announcement(admin, title="Lama")
    run_backup(admin, run_jobs)
    post_announcement(admin, title="Baharu")

    confirm_restore(admin, stage_latest_snapshot(admin, run_jobs, location="box"))
    restored_titles = list_titles(admin)
    confirm_restore(admin, stage_latest_snapshot(admin, run_jobs, location="box"))

    assert (restored_titles, list_titles(admin)) == (["Lama"], ["Lama", "Baharu"])


def test_recording_made_after_the_backup_still_plays(admin, run_jobs):
    run_backup(admin, run_jobs)
    recording = insert_recording(b"kuliah")

    confirm_restore(admin, stage_latest_snapshot(admin, run_jobs, location="box"))

    assert admin.get(f"/recordings/{recording.id}/file").data == b"kuliah"


def test_failure_during_the_restore_changes_nothing(admin, run_jobs, monkeypatch):
    run_backup(admin, run_jobs)
    post_announcement(admin)
    restore = stage_latest_snapshot(admin, run_jobs, location="box")
    expected_rows = read_all_rows()

    def fail_after_replacing_rows(_restore):
        raise OSError("Input/output error")

    monkeypatch.setattr("tabuh.backups.restore.announce_restore", fail_after_replacing_rows)

    assert confirm_restore(admin, restore).status_code == 500
    assert read_all_rows() == expected_rows


def test_damaged_backup_changes_nothing(admin, run_jobs, usb_directory, select_location):
    usb_directory.mkdir()
    select_location(BackupLocation.USB)
    run_backup(admin, run_jobs)
    post_announcement(admin)
    expected_rows = read_all_rows()
    expected_files = read_files(get_settings().data_directory)
    for pack_path in usb_directory.glob("*/data/*/*"):
        content = bytearray(pack_path.read_bytes())
        content[100] ^= 1
        pack_path.chmod(0o600)
        pack_path.write_bytes(content)

    restore = stage_latest_snapshot(admin, run_jobs, location="usb")

    assert restore["errorCode"] == "backup_damaged"
    assert get_error_code(confirm_restore(admin, restore)) == "restore_not_ready"
    assert read_all_rows() | {"restore": []} == expected_rows
    assert read_files(get_settings().data_directory) == expected_files


def test_wrong_key_changes_nothing(admin, run_jobs):
    key = admin.post("/recovery-sheet").json["recoveryKey"]
    run_backup(admin, run_jobs)
    expected_rows = read_all_rows()
    body = {"location": "box", "snapshotId": "0" * 64, "recoveryKey": key[:4] + "A" * 20}

    admin.post("/restore", json=body)
    run_jobs()

    assert admin.get("/restore").json["restore"]["errorCode"] == "recovery_key_wrong"
    assert read_all_rows() | {"restore": []} == expected_rows


def test_unknown_snapshot_is_named(admin, run_jobs):
    run_backup(admin, run_jobs)

    admin.post("/restore", json={"location": "box", "snapshotId": "0" * 64})
    run_jobs()

    assert admin.get("/restore").json["restore"]["errorCode"] == "backup_not_found"


def test_restore_is_refused_during_a_broadcast(admin):
    insert_session(status=LiveStatus.LIVE, ended_at=None)

    assert get_error_code(confirm_restore(admin, {"id": uuid4()})) == "restore_during_broadcast"


def test_outage_while_locking_the_tables_is_reported(admin):
    def lose_connection_before_lock(_connection, _cursor, statement, *_arguments):
        if statement.startswith("LOCK TABLE"):
            terminate_session_connection()

    event.listen(db.engine, "before_cursor_execute", lose_connection_before_lock)
    try:
        response = confirm_restore(admin, {"id": uuid4()})
    finally:
        event.remove(db.engine, "before_cursor_execute", lose_connection_before_lock)

    assert get_error_code(response) == "service_unavailable"


def test_absent_usb_drive_is_named(admin):
    response = admin.post("/restore/snapshots", json={"location": "usb"})

    assert get_error_code(response) == "usb_drive_absent"


def test_malformed_key_is_refused(admin):
    body = {"location": "box", "recoveryKey": "../.ABCDEFGHJKLMNPQRSTUV"}

    assert get_error_code(admin.post("/restore/snapshots", json=body)) == "recovery_key_wrong"


def test_cloud_mode_refuses_a_restore(admin, enter_cloud_mode):
    enter_cloud_mode()

    response = admin.post("/restore", json={"location": "box", "snapshotId": "0" * 64})

    assert get_error_code(response) == "local_only"
