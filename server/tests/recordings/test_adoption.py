import os
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tabuh.live.models import LiveStatus
from tabuh.recordings import storage
from tabuh.recordings.tasks import adopt_stray_recordings
from tests.support.live import insert_recording, insert_session
from tests.support.streams import write_segment


@pytest.fixture
def adopt_and_list(admin, run_jobs):
    def adopt_and_list_recordings():
        adopt_stray_recordings()
        run_jobs()
        return admin.get("/recordings").json["items"]

    return adopt_and_list_recordings


def write_first_segment(recording_id):
    write_segment(storage.get_segment_directory(recording_id) / "program-0.mp4", 1)


def test_file_without_a_row_is_listed_under_its_site_time(adopt_and_list):
    path = storage.get_recording_path(uuid4())
    write_segment(path, 1)
    timestamp = datetime(2027, 1, 8, 12, 15, tzinfo=UTC).timestamp()
    os.utime(path, (timestamp, timestamp))

    [recording] = adopt_and_list()

    assert (recording["title"], recording["status"]) == ("2027-01-08 20:15", "ready")


def test_segments_of_an_ended_session_are_joined_under_its_title(adopt_and_list):
    write_first_segment(insert_session().id)

    [recording] = adopt_and_list()

    assert (recording["title"], recording["status"]) == ("Kuliah Maghrib", "ready")


def test_segments_of_the_open_session_are_left(adopt_and_list):
    write_first_segment(insert_session(status=LiveStatus.LIVE, ended_at=None).id)

    assert adopt_and_list() == []


def test_deleted_recording_is_not_adopted(admin, adopt_and_list):
    admin.delete(f"/recordings/{insert_recording(b'kuliah').id}")

    assert adopt_and_list() == []


def test_directory_without_video_is_ignored(adopt_and_list):
    storage.get_segment_directory(uuid4()).mkdir(parents=True)

    assert adopt_and_list() == []


def test_directory_that_a_person_created_is_ignored(adopt_and_list):
    write_segment(storage.get_root_directory() / "salinan" / "kuliah.mp4", 1)

    assert adopt_and_list() == []
