from io import BytesIO

import pytest
from PIL import Image

from tabuh.database import db
from tabuh.media.ffmpeg import run_program
from tabuh.recordings import storage
from tabuh.recordings.service import finish_recording, start_processing
from tabuh.records.tasks import purge_deleted_records
from tests.support.client import get_error_code
from tests.support.live import insert_recording, insert_session
from tests.support.streams import get_decoding_errors, probe_media, write_segment
from tests.support.youtube import advance_clock

AUDIO_FIRST = ["-map", "1:a", "-map", "0:v"]


@pytest.fixture
def recording(app):
    return insert_recording()


@pytest.fixture
def add_segment(recording):
    def write_next_segment(seconds=2, **options):
        index = len(storage.list_segments(recording.id))
        path = storage.get_segment_directory(recording.id) / f"program-{index}.mp4"
        write_segment(path, seconds, **options)
        return path

    return write_next_segment


@pytest.fixture
def process_segments(recording, run_jobs):
    def process_segments():
        start_processing(recording)
        db.session.commit()
        for _attempt in range(3):
            run_jobs()
            advance_clock(minutes=1)
        return storage.get_recording_path(recording.id)

    return process_segments


def get_durations(path):
    return [float(stream["duration"]) for stream in probe_media(path)["streams"]]


def test_segments_are_joined_whatever_their_track_order(add_segment, process_segments):
    add_segment()
    add_segment(extra_arguments=AUDIO_FIRST)

    path = process_segments()

    assert get_durations(path) == pytest.approx([4, 4], abs=0.3)
    assert get_decoding_errors(path) == ""


def test_longest_resolution_wins(add_segment, process_segments):
    add_segment(1, size="180x320")
    add_segment(2, size="320x180")

    path = process_segments()

    video = probe_media(path)["streams"][0]
    assert (video["width"], video["height"]) == (320, 180)
    assert get_durations(path) == pytest.approx([3, 3], abs=0.3)


def test_power_cut_loses_only_the_end_of_a_segment(add_segment, process_segments):
    truncated = add_segment(4)
    truncated.write_bytes(truncated.read_bytes()[:-3000])
    add_segment().write_bytes(b"")
    add_segment(2)

    assert min(get_durations(process_segments())) > 5


def test_segments_are_removed_once_joined(recording, add_segment, process_segments):
    add_segment()

    process_segments()

    assert storage.list_segments(recording.id) == []


def test_segments_without_a_row_become_a_recording(admin, run_jobs):
    session = insert_session()
    write_segment(storage.get_segment_directory(session.id) / "program-0.mp4", 1)

    finish_recording(session.id, session.title, session.speaker_name)
    db.session.commit()
    run_jobs()

    assert admin.get(f"/recordings/{session.id}").json["status"] == "ready"


def test_failed_join_keeps_the_segments(admin, recording, add_segment, process_segments):
    add_segment(video=None)

    process_segments()

    assert admin.get(f"/recordings/{recording.id}").json["status"] == "failed"
    assert len(storage.list_segments(recording.id)) == 1


def test_segment_whose_probe_was_killed_is_not_dropped(
    recording, add_segment, process_segments, monkeypatch
):
    add_segment()
    affected_path = add_segment()

    def run_or_kill_program(arguments, timeout_seconds):
        is_killed = affected_path in arguments
        return run_program(["sh", "-c", "kill -9 $$"] if is_killed else arguments, timeout_seconds)

    monkeypatch.setattr("tabuh.recordings.joining.run_program", run_or_kill_program)

    process_segments()

    assert len(storage.list_segments(recording.id)) == 2


def test_frame_beyond_the_end_is_the_last_picture(media, recording, add_segment, process_segments):
    add_segment()
    process_segments()

    response = media.get(f"/recordings/{recording.id}/frame?positionSec=999")

    assert Image.open(BytesIO(response.data)).size == (480, 270)


def test_frame_of_a_damaged_file_is_refused(media):
    recording = insert_recording(b"damaged")

    response = media.get(f"/recordings/{recording.id}/frame?positionSec=0")

    assert get_error_code(response) == "unsupported_video"


def test_clip_has_the_chosen_length(media, recording, add_segment, process_segments, run_jobs):
    add_segment(4)
    process_segments()

    body = {"title": "Petikan", "clipStart": 1, "clipEnd": 3}
    video_id = media.post(f"/recordings/{recording.id}/clips", json=body).json["id"]
    run_jobs()

    assert media.get(f"/videos/{video_id}").json["durationSec"] == pytest.approx(2, abs=0.2)


@pytest.mark.parametrize(("clip_start", "clip_end"), [(5, 5), (-1, 5), (5, 61)])
def test_clip_outside_the_recording_is_refused(media, clip_start, clip_end):
    recording = insert_recording(b"video", duration_sec=60)

    body = {"title": "Petikan", "clipStart": clip_start, "clipEnd": clip_end}
    response = media.post(f"/recordings/{recording.id}/clips", json=body)

    assert get_error_code(response) == "invalid_request"


def test_file_supports_ranges(media):
    recording = insert_recording(b"0123456789")

    response = media.get(f"/recordings/{recording.id}/file", headers={"Range": "bytes=2-4"})

    assert response.data == b"234"


def test_missing_file_is_absent(admin):
    recording = insert_recording(b"video")

    storage.remove_recording_files(recording.id)

    assert admin.get("/recordings").json["items"][0]["status"] == "absent"


def test_recording_in_progress_cannot_be_deleted(admin, recording):
    assert get_error_code(admin.delete(f"/recordings/{recording.id}")) == "recording_not_ready"


def test_undo_restores_a_deleted_recording(admin):
    recording = insert_recording(b"video")
    admin.delete(f"/recordings/{recording.id}")
    purge_deleted_records()

    assert admin.post(f"/recordings/{recording.id}/restore").json["status"] == "ready"


def test_file_is_removed_after_the_undo_window(admin):
    recording_id = insert_recording(b"video").id
    admin.delete(f"/recordings/{recording_id}")
    db.session.expire_all()

    advance_clock(minutes=1)
    purge_deleted_records()

    assert not storage.get_recording_directory(recording_id).exists()


def test_old_recording_is_never_purged(app):
    recording = insert_recording(b"video")

    advance_clock(days=3650)
    purge_deleted_records()

    assert storage.get_recording_path(recording.id).exists()


def test_time_left_reserves_space_for_joining(admin, monkeypatch):
    monkeypatch.setattr(storage, "get_free_bytes", lambda: storage.MIN_FREE_BYTES + 66_000_000)

    assert admin.get("/recordings/storage").json["recordingSecondsLeft"] == 100
