import shutil
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tabuh.database import db
from tabuh.media.ffmpeg import probe_file
from tabuh.media.storage import get_media_directory
from tabuh.media.tasks import purge_unreferenced_files
from tabuh.records.tasks import purge_deleted_records
from tabuh.videos.service import create_clip
from tabuh.videos.tasks import PROCESS_VIDEO, mark_absent_videos
from tests.support.client import get_error_code
from tests.support.media import (
    encode_test_video,
    encode_with_ffmpeg,
    list_stored_files,
    post_video,
)

HDR_OPTIONS = (
    *("-c:v", "libx265", "-x265-params", "log-level=none", "-pix_fmt", "yuv420p10le"),
    *("-color_trc", "arib-std-b67", "-color_primaries", "bt2020", "-colorspace", "bt2020nc"),
)


@pytest.fixture(scope="module")
def playable_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("video") / "playable.mp4"
    encode_test_video(path, "-metadata", "location=+03.1390+101.6869/", seconds=3)
    return path


@pytest.fixture
def pending_video(media, playable_path):
    return post_video(media, playable_path.read_bytes())


@pytest.fixture
def ready_video(media, pending_video, run_jobs):
    run_jobs()
    return refetch_video(media, pending_video)


def refetch_video(client, video):
    return client.get(f"/videos/{video['id']}").json


def get_stored_path(video):
    return get_media_directory("video") / video["mediaKey"]


def hash_video_packets(path, output_path):
    return encode_with_ffmpeg(output_path, "-i", path, "-map", "0:v", "-c", "copy", "-f", "md5")


def test_pending_video_is_not_sent_to_the_tv(display, pending_video):
    assert display.get("/display/videos").json["items"] == []


def test_ready_video_is_sent_to_the_tv_muted(display, ready_video):
    [video] = display.get("/display/videos").json["items"]

    assert (video["status"], video["soundEnabled"]) == ("ready", False)
    assert display.get(f"/media/{video['mediaKey']}").content_type == "video/mp4"


def test_playable_video_is_not_reencoded(ready_video, playable_path, tmp_path):
    stored_hash = hash_video_packets(get_stored_path(ready_video), tmp_path / "stored")

    assert stored_hash == hash_video_packets(playable_path, tmp_path / "source")


def test_location_is_in_no_stored_file(ready_video, playable_path):
    assert b"loci" in playable_path.read_bytes()
    assert not any(b"loci" in path.read_bytes() for path in list_stored_files())


@pytest.mark.parametrize(
    ("name", "options", "size", "expected_size"),
    [
        ("hdr.mov", HDR_OPTIONS, "96x64", (96, 64)),
        ("old.avi", ("-c:v", "mpeg4", "-c:a", "pcm_s16le"), "95x63", (96, 64)),
        ("silent.mp4", ("-pix_fmt", "yuv444p", "-an"), "96x64", (96, 64)),
        ("interlaced.ts", ("-flags", "+ildct", "-c:a", "ac3"), "96x64", (96, 64)),
        ("wide.mp4", (), "3840x64", (1920, 32)),
    ],
)
def test_unplayable_video_is_transcoded(
    media, run_jobs, tmp_path, name, options, size, expected_size
):
    video = post_video(media, encode_test_video(tmp_path / name, *options, size=size))

    run_jobs()

    probe = probe_file(get_stored_path(video))
    stream = probe.find_stream("video")
    assert {item.codec_name for item in probe.streams} <= {"h264", "aac"}
    assert (stream.pix_fmt, stream.field_order) == ("yuv420p", "progressive")
    assert stream.color_transfer != "arib-std-b67"
    assert stream.get_display_size() == expected_size


@pytest.mark.parametrize("codec", ["libx264", "mpeg4"])
def test_portrait_video_stays_upright(media, run_jobs, tmp_path, codec):
    encode_test_video(tmp_path / "a.mp4", "-c:v", codec)
    rotation = ["-c", "copy", "-metadata:s:v", "rotate=90"]
    content = encode_with_ffmpeg(tmp_path / "b.mp4", "-i", tmp_path / "a.mp4", *rotation)
    video = post_video(media, content)

    run_jobs()

    assert probe_file(get_stored_path(video)).find_stream("video").get_display_size() == (64, 96)


def test_edit_that_began_before_the_job_finished_is_saved(media, pending_video, ready_video):
    response = media.put(f"/videos/{pending_video['id']}", json=pending_video | {"title": "Raya"})

    assert (response.json["title"], response.json["status"]) == ("Raya", "ready")


def test_file_of_a_video_cannot_be_replaced(media, pending_video):
    body = pending_video | {"mediaKey": str(uuid4())}

    response = media.put(f"/videos/{pending_video['id']}", json=body)

    assert get_error_code(response) == "invalid_request"


def test_video_that_ffmpeg_cannot_convert_is_marked_failed(media, pending_video, run_jobs, clock):
    get_stored_path(pending_video).with_suffix(".original").write_bytes(b"damaged")

    for _ in range(PROCESS_VIDEO.max_attempts):
        run_jobs()
        clock.set_time(clock.get_time() + PROCESS_VIDEO.retry_delay)

    assert refetch_video(media, pending_video)["failure"] == "conversionFailed"


def test_retry_succeeds_once_the_disk_has_space(media, pending_video, run_jobs, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(shutil, "disk_usage", lambda _path: SimpleNamespace(free=0))
        run_jobs()
    assert refetch_video(media, pending_video)["failure"] == "diskFull"

    media.post(f"/videos/{pending_video['id']}/retry")
    run_jobs()

    assert refetch_video(media, pending_video)["status"] == "ready"


def test_conversion_stops_at_the_reserved_space(media, pending_video, run_jobs, monkeypatch):
    monkeypatch.setattr("tabuh.videos.tasks.get_available_bytes", lambda: 5000)

    run_jobs()

    assert refetch_video(media, pending_video)["failure"] == "diskFull"
    assert not get_stored_path(pending_video).exists()


def test_video_without_its_file_is_marked_absent(media, ready_video):
    get_stored_path(ready_video).unlink()

    mark_absent_videos()

    assert refetch_video(media, ready_video)["failure"] == "fileMissing"


def test_deleted_video_frees_its_space_after_the_undo_timeout(media, ready_video, clock):
    media.delete(f"/videos/{ready_video['id']}")
    clock.set_time(clock.get_time() + timedelta(minutes=1))

    purge_deleted_records()
    purge_unreferenced_files()

    assert list_stored_files() == []


def test_clip_is_cut_even_if_its_recording_is_deleted_first(app, playable_path, run_jobs, tmp_path):
    recording_path = tmp_path / "recording.mp4"
    shutil.copy(playable_path, recording_path)
    clip = create_clip(None, "Kuliah", uuid4(), recording_path, 1, 2)
    db.session.commit()
    recording_path.unlink()

    run_jobs()

    probe = probe_file(get_media_directory("video") / str(clip.media_key))
    assert probe.format.duration == pytest.approx(1, abs=0.1)
