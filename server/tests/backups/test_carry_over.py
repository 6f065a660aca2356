"""Recordings, videos and jobs across a restore, on a dump that skips restic."""

import pytest

from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.live.models import LiveSource, LiveStatus, SourceKind
from tabuh.recordings.models import UploadStatus
from tests.support.live import get_session, insert_recording, insert_session
from tests.support.media import encode_test_video, post_video


@pytest.fixture
def video_content(tmp_path):
    return encode_test_video(tmp_path / "video.mp4")


def insert_camera():
    camera = LiveSource(name="Dewan", kind=SourceKind.CAMERA, url="rtsp://camera.test/main")
    db.session.add(camera)
    db.session.commit()
    return camera


def list_items(client, path):
    return client.get(path).json["items"]


@pytest.mark.parametrize("is_takeover", [False, True])
def test_later_recording_is_kept(admin, export_dump, restore_dump, is_takeover):
    export_dump()
    insert_recording(b"kuliah")
    expected_recordings = list_items(admin, "/recordings")

    restore_dump(is_takeover=is_takeover)

    assert list_items(admin, "/recordings") == expected_recordings != []


def test_finished_upload_is_not_queued_again(admin, export_dump, restore_dump):
    recording = insert_recording(b"kuliah", upload_status=UploadStatus.QUEUED)
    export_dump()
    recording.upload_status = UploadStatus.DONE
    db.session.commit()

    restore_dump()

    assert list_items(admin, "/recordings")[0]["uploadStatus"] == "done"


def test_purged_recording_does_not_return(admin, export_dump, restore_dump):
    recording = insert_recording(b"kuliah")
    export_dump()
    db.session.delete(recording)
    db.session.commit()

    restore_dump()

    assert list_items(admin, "/recordings") == []


def test_takeover_prefers_the_title_in_the_backup(admin, export_dump, restore_dump):
    recording = insert_recording(b"kuliah")
    export_dump()
    recording.title = "2027-01-08 20:15"
    db.session.commit()

    restore_dump(is_takeover=True)

    assert list_items(admin, "/recordings")[0]["title"] == "Kuliah Maghrib"


def test_broadcast_that_ran_during_the_backup_stays_ended(admin, export_dump, restore_dump):
    session = insert_session(status=LiveStatus.LIVE, ended_at=None)
    export_dump()
    session.status, session.ended_at = LiveStatus.ENDED, get_current_time()
    db.session.commit()

    restore_dump()

    assert get_session(admin)["status"] == "ended"


def test_later_broadcast_keeps_a_camera_that_the_backup_has(admin, export_dump, restore_dump):
    camera = insert_camera()
    export_dump()
    insert_session(camera_id=camera.id)

    restore_dump()

    assert get_session(admin)["cameraId"] == str(camera.id)


def test_later_broadcast_loses_a_camera_that_the_backup_lacks(admin, export_dump, restore_dump):
    export_dump()
    insert_session(camera_id=insert_camera().id)

    restore_dump()

    assert get_session(admin)["cameraId"] is None


def test_later_video_is_kept_and_switched_off(
    media, export_dump, restore_dump, run_jobs, video_content
):
    export_dump()
    post_video(media, video_content)
    run_jobs()

    restore_dump()

    [video] = list_items(media, "/videos")
    assert not video["active"]
    assert media.get(f"/media/{video['mediaKey']}").status_code == 200


def test_video_in_the_backup_stays_switched_on(media, export_dump, restore_dump, video_content):
    post_video(media, video_content)
    export_dump()

    restore_dump()

    assert list_items(media, "/videos")[0]["active"]


def test_waiting_conversion_finishes(media, export_dump, restore_dump, run_jobs, video_content):
    export_dump()
    post_video(media, video_content)

    restore_dump()
    run_jobs()

    assert list_items(media, "/videos")[0]["status"] == "ready"
