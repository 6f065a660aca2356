import os
import subprocess
from datetime import UTC, datetime, timedelta

from tabuh.access.permissions import Role
from tabuh.backups.restic import Repository
from tabuh.backups.tasks import start_nightly_backup
from tabuh.settings import get_settings
from tests.support.announcements import post_announcement
from tests.support.backups import read_files, run_backup
from tests.support.client import get_error_code
from tests.support.media import list_stored_files, upload_media
from tests.support.polling import wait_until


def list_backup_kinds(admin):
    return [backup["kind"] for backup in admin.get("/backups").json["recentBackups"]]


def get_location_status(status, location):
    return next(item for item in status["locations"] if item["location"] == location)


def test_stored_backup_contains_no_plaintext(admin, run_jobs):
    post_announcement(admin, title="Mesyuarat sulit jawatankuasa")
    upload_media(admin)
    key = admin.post("/recovery-sheet").json["recoveryKey"]
    secrets = [b"Mesyuarat sulit", b"announcement", b"PRIVATE KEY", key.encode()]
    secrets += [path.read_bytes()[-40:] for path in list_stored_files()]

    status = run_backup(admin, run_jobs)

    stored_bytes = b"".join(read_files(get_settings().data_directory / "backups").values())
    assert status["recentBackups"][0]["state"] == "succeeded"
    assert [secret for secret in secrets if secret in stored_bytes] == []


def test_failed_location_does_not_stop_the_others(admin, run_jobs, usb_directory, monkeypatch):
    usb_directory.mkdir()
    monkeypatch.setattr("tabuh.media.storage.MIN_FREE_BYTES", 1 << 60)

    status = run_backup(admin, run_jobs)

    assert status["recentBackups"][0]["state"] == "partial"
    assert get_location_status(status, "box")["errorCode"] == "disk_full"
    assert status["hasRecentOffBoxCopy"]


def test_rotation_moves_the_repository_to_the_new_key(admin, run_jobs):
    old_key = admin.post("/recovery-sheet").json["recoveryKey"]
    run_backup(admin, run_jobs)

    new_key = admin.post("/recovery-key/rotate").json["recoveryKey"]
    run_jobs()

    old_response, new_response = (
        admin.post("/restore/snapshots", json={"location": "box", "recoveryKey": key})
        for key in (old_key, new_key)
    )
    assert get_error_code(old_response) == "recovery_key_wrong"
    assert len(new_response.json["items"]) == 2


def test_backup_succeeds_after_a_power_cut_left_a_lock(admin, run_jobs):
    key = admin.post("/recovery-sheet").json["recoveryKey"]
    run_backup(admin, run_jobs)
    [repository_path] = (get_settings().data_directory / "backups").iterdir()
    # This command holds the exclusive lock while it waits for a new password.
    command = ["restic", "--no-cache", "--repo", repository_path, "key", "passwd"]
    environment = os.environ | {"RESTIC_PASSWORD": key}
    with subprocess.Popen(command, stdin=subprocess.PIPE, env=environment) as process:
        wait_until(lambda: list(repository_path.glob(f"locks/{'?' * 64}")), "the lock")
        process.kill()

    assert run_backup(admin, run_jobs)["recentBackups"][0]["state"] == "succeeded"


def test_repeated_request_starts_one_backup(admin):
    admin.post("/backups")
    admin.post("/backups")

    assert list_backup_kinds(admin) == ["manual"]


def test_nightly_backup_starts_once_a_night(admin, clock, monkeypatch, run_jobs):
    monkeypatch.setattr("tabuh.backups.service.list_available_locations", list)
    # 02:35 in Kuala Lumpur.
    first_night = datetime(2027, 3, 1, 18, 35, tzinfo=UTC)

    for hours in (0, 1, 23.8, 24):
        clock.set_time(first_night + timedelta(hours=hours))
        start_nightly_backup()
        run_jobs()

    assert list_backup_kinds(admin) == ["nightly", "nightly"]


def test_nightly_backup_under_an_untrusted_clock_is_kept(admin, clock, monkeypatch, run_jobs):
    monkeypatch.setattr("tabuh.backups.restic.RETENTION_OPTIONS", ["--keep-last=1"])
    run_backup(admin, run_jobs)
    clock.reboot_without_ntp()
    clock.set_time(clock.get_time() - timedelta(days=90))

    start_nightly_backup()
    run_jobs()

    assert len(admin.post("/restore/snapshots", json={"location": "box"}).json["items"]) == 2


def test_unclaimed_box_takes_no_nightly_backup(app, enroll_client):
    start_nightly_backup()

    assert list_backup_kinds(enroll_client(Role.ADMIN)) == []


def test_retention_drops_old_snapshots_but_keeps_pre_restore_ones(app, tmp_path, monkeypatch):
    monkeypatch.setattr("tabuh.backups.restic.RETENTION_OPTIONS", ["--keep-last=1"])
    (tmp_path / "file").touch()
    repository = Repository(str(tmp_path / "repository"), "key")
    repository.initialize()
    for day in (1, 2, 3):
        time = datetime(2027, 3, day, tzinfo=UTC)
        repository.create_snapshot(tmp_path, ["file"], time, is_pre_restore=day == 1)

    repository.apply_retention()

    assert [snapshot.created_at.day for snapshot in repository.list_snapshots()] == [3, 1]


def test_snapshot_is_inspected_for_its_time_and_size(tmp_path):
    (tmp_path / "media").mkdir()
    (tmp_path / "media/first").write_bytes(b"123")
    (tmp_path / "second").write_bytes(b"45")
    repository = Repository(str(tmp_path / "repository"), "key")
    repository.initialize()
    time = datetime(2027, 3, 1, tzinfo=UTC)
    repository.create_snapshot(tmp_path, ["media", "second"], time, is_pre_restore=False)

    summary = repository.inspect_snapshot(repository.list_snapshots()[0].id)

    assert (summary.created_at, summary.size_bytes) == (time, 5)
