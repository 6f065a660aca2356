import random
import zlib

import pytest

from tabuh.database import db
from tabuh.live.models import LiveStatus
from tabuh.recordings import upload_tasks
from tabuh.recordings.models import RecordingStatus, UploadStatus
from tabuh.settings import ConnectionMode, get_settings
from tests.support.live import insert_recording, insert_session
from tests.support.youtube import (
    advance_clock,
    connect_channel,
    edit_youtube,
    inject_failure,
    read_youtube,
)

CHUNK_BYTES = 256 * 1024
CONTENT = random.Random(1).randbytes(3 * CHUNK_BYTES + 1000)
CHUNK_OPERATION = "PUT /upload"


@pytest.fixture
def recording_path(admin, monkeypatch):
    monkeypatch.setattr(upload_tasks, "CHUNK_BYTES", CHUNK_BYTES)
    connect_channel(admin)
    return f"/recordings/{insert_recording(CONTENT, duration_sec=3600).id}"


@pytest.fixture
def upload_recording(admin, recording_path, run_jobs):
    """Return a function that requests the upload, runs the jobs and returns the recording."""

    def request_upload(**fields):
        admin.post(f"{recording_path}/upload", json={"title": "Kuliah", **fields})
        run_jobs()
        return admin.get(recording_path).json

    return request_upload


@pytest.fixture
def retry_jobs(run_jobs):
    return lambda: (advance_clock(minutes=2), run_jobs())


def get_only_upload():
    [upload] = read_youtube().uploads.values()
    return upload


def interrupt_third_chunk(**fields):
    # The first PUT asks for the offset.
    inject_failure(CHUNK_OPERATION, skip_count=3, remaining_count=1, **fields)


def test_youtube_receives_the_whole_file(upload_recording):
    assert upload_recording()["uploadStatus"] == "done"
    assert get_only_upload().crc32 == zlib.crc32(CONTENT)


def test_upload_is_unlisted_by_default(upload_recording):
    upload_recording()

    assert get_only_upload().resource["status"] == {"privacyStatus": "unlisted"}


def test_interrupted_upload_shows_its_progress(upload_recording):
    interrupt_third_chunk()

    recording = upload_recording()

    assert (recording["uploadStatus"], recording["uploadedBytes"]) == ("uploading", 2 * CHUNK_BYTES)


@pytest.mark.parametrize("failure", [{}, {"status": 503}, {"is_processed": True}])
def test_interrupted_upload_resumes_without_resending(upload_recording, retry_jobs, failure):
    interrupt_third_chunk(**failure)
    upload_recording()

    retry_jobs()

    assert get_only_upload().crc32 == zlib.crc32(CONTENT)
    assert get_only_upload().transferred_bytes == len(CONTENT)


def test_expired_upload_starts_again(upload_recording, retry_jobs):
    interrupt_third_chunk()
    upload_recording()
    with edit_youtube() as state:
        state.uploads = {}
    retry_jobs()

    retry_jobs()

    assert get_only_upload().crc32 == zlib.crc32(CONTENT)


def test_cancelled_upload_sends_nothing_more(admin, recording_path, upload_recording, retry_jobs):
    interrupt_third_chunk()
    upload_recording()

    admin.delete(f"{recording_path}/upload")
    retry_jobs()

    assert get_only_upload().received_bytes == 2 * CHUNK_BYTES


def test_quota_error_fails_with_its_reason(upload_recording):
    inject_failure("POST /upload", status=403, reason="quotaExceeded")

    recording = upload_recording()

    assert (recording["uploadStatus"], recording["uploadFailure"]) == ("failed", "quotaExceeded")


def test_long_recording_needs_a_verified_channel(upload_recording):
    with edit_youtube() as state:
        state.long_uploads_status = "eligible"

    assert upload_recording()["uploadFailure"] == "longUploadNotAllowed"


def test_upload_requested_away_from_the_site_waits(upload_recording, enter_cloud_mode):
    enter_cloud_mode()

    recording = upload_recording()
    upload_tasks.resume_uploads()

    assert (recording["uploadStatus"], recording["isWaitingForWifi"]) == ("queued", True)
    assert upload_recording()["uploadedBytes"] == 0


def test_waiting_upload_starts_on_site_wifi(
    admin, recording_path, upload_recording, enter_cloud_mode, run_jobs
):
    enter_cloud_mode()
    upload_recording()
    get_settings().mode = ConnectionMode.LOCAL

    admin.post("/recordings/release-uploads")
    run_jobs()

    assert admin.get(recording_path).json["uploadStatus"] == "done"


def test_upload_waits_for_the_end_of_a_broadcast(admin, recording_path, upload_recording, run_jobs):
    session = insert_session(status=LiveStatus.LIVE, ended_at=None)
    assert upload_recording()["uploadStatus"] == "queued"

    session.ended_at = session.created_at
    db.session.commit()
    upload_tasks.resume_uploads()
    run_jobs()

    assert admin.get(recording_path).json["uploadStatus"] == "done"


def test_upload_needs_a_channel(admin, recording_path):
    admin.delete("/channel")

    response = admin.post(f"{recording_path}/upload", json={"title": "Kuliah"})

    assert response.json["details"] == {"failure": "notConnected"}


def test_queued_recording_without_its_file_starts_no_upload(admin, run_jobs):
    connect_channel(admin)
    insert_recording(
        file_status=RecordingStatus.READY,
        size_bytes=1000,
        upload_status=UploadStatus.QUEUED,
        upload_title="Kuliah",
    )

    upload_tasks.resume_uploads()
    run_jobs()

    assert read_youtube().uploads == {}
