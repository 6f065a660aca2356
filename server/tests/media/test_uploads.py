import shutil
from io import BytesIO
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tabuh.access.permissions import Role
from tabuh.media.storage import MIN_FREE_BYTES
from tests.support.client import get_error_code
from tests.support.media import (
    encode_test_image,
    encode_test_video,
    encode_with_ffmpeg,
    list_stored_files,
    post_media,
    upload_media,
)

MULTIPART_TYPE = "multipart/form-data; boundary=b"
MULTIPART_HEAD = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def post_incomplete_body(client, purpose, sent_bytes, declared_bytes):
    return client.post(
        f"/media?purpose={purpose}",
        input_stream=BytesIO(MULTIPART_HEAD + bytes(sent_bytes)),
        content_type=MULTIPART_TYPE,
        environ_overrides={"CONTENT_LENGTH": str(declared_bytes)},
    )


@pytest.mark.parametrize(
    ("purpose", "expected_roles"),
    [
        ("poster", {Role.ADMIN, Role.MEDIA}),
        ("logo", {Role.ADMIN, Role.MEDIA}),
        ("video", {Role.ADMIN, Role.MEDIA}),
        ("financePhoto", {Role.ADMIN, Role.TREASURER}),
        ("prayerSound", {Role.ADMIN}),
    ],
)
def test_purpose_decides_who_may_upload(enroll_client, purpose, expected_roles):
    statuses = {role: post_media(enroll_client(role), purpose, b"").status_code for role in Role}

    assert {role for role, status in statuses.items() if status != 403} == expected_roles


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
@pytest.mark.parametrize(
    ("purpose", "expected_readers"),
    [
        ("poster", {Role.ADMIN, Role.MEDIA, Role.COMMITTEE, "tv"}),
        ("logo", {*Role, "tv"}),
        ("financePhoto", {Role.ADMIN, Role.TREASURER}),
    ],
)
def test_purpose_decides_who_may_read(
    admin, enroll_client, display, purpose, expected_readers, suffix
):
    path = f"/media/{upload_media(admin, purpose)}{suffix}"
    clients = {"tv": display, **{role: enroll_client(role) for role in Role}}

    readers = {name for name, client in clients.items() if client.get(path).status_code == 200}

    assert readers == expected_readers


def test_tv_reads_a_file_with_its_cookie(media, display, anonymous):
    anonymous.set_cookie("display_token", display.token)

    assert anonymous.get(f"/media/{upload_media(media)}").content_type == "image/jpeg"


def test_finance_photo_is_not_cacheable(admin):
    response = admin.get(f"/media/{upload_media(admin, 'financePhoto')}")

    assert response.headers["Cache-Control"] == "no-store"


def test_range_request_returns_the_requested_bytes(media):
    path = f"/media/{upload_media(media)}"

    response = media.get(path, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, media.get(path).data[10:20])


def test_cloud_mode_refuses_videos_only(media, enter_cloud_mode):
    enter_cloud_mode()

    assert get_error_code(post_media(media, "video")) == "local_only"
    assert post_media(media, "poster").status_code == 201


def test_repeated_upload_returns_the_first_result(media):
    media_key = uuid4()

    assert post_media(media, id=media_key).json == post_media(media, id=media_key).json


def test_reused_id_does_not_replace_the_stored_file(media):
    media_key = post_media(media, id=uuid4()).json["id"]
    stored_content = media.get(f"/media/{media_key}").data

    response = post_media(media, content=encode_test_image(color="red"), id=media_key)

    assert get_error_code(response) == "id_conflict"
    assert media.get(f"/media/{media_key}").data == stored_content


@pytest.mark.parametrize(("purpose", "mebibytes"), [("poster", 26), ("video", 2049)])
def test_oversized_upload_is_refused_from_its_headers(media, purpose, mebibytes):
    response = post_incomplete_body(media, purpose, 0, mebibytes * 1024 * 1024)

    assert get_error_code(response) == "file_too_large"


def test_upload_dropped_at_90_percent_leaves_no_file(media):
    response = post_incomplete_body(media, "video", 900_000, 1_000_000)

    assert response.status_code == 400
    assert list_stored_files() == []


def test_upload_that_would_leave_under_1_gb_is_refused(media, monkeypatch):
    usage = SimpleNamespace(free=MIN_FREE_BYTES + 100)
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: usage)

    assert get_error_code(post_media(media)) == "disk_full"
    assert list_stored_files() == []


def test_upload_stops_when_another_writer_takes_the_space(media, monkeypatch):
    usages = iter([SimpleNamespace(free=2 * MIN_FREE_BYTES), SimpleNamespace(free=MIN_FREE_BYTES)])
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: next(usages))

    assert get_error_code(post_media(media)) == "disk_full"
    assert list_stored_files() == []


def test_capacity_excludes_the_reserved_space(media, monkeypatch):
    usage = SimpleNamespace(free=MIN_FREE_BYTES + 100)
    monkeypatch.setattr(shutil, "disk_usage", lambda _path: usage)

    assert media.get("/media-capacity").json == {"availableBytes": 100}


@pytest.mark.parametrize("extension", ["mp3", "m4a", "wav", "opus"])
def test_sound_is_stored_as_mp3(admin, tmp_path, extension):
    content = encode_with_ffmpeg(tmp_path / f"a.{extension}", "-f", "lavfi", "-i", "sine=d=1")

    result = post_media(admin, "prayerSound", content).json

    assert result["durationSec"] == pytest.approx(1, abs=0.2)
    assert admin.get(f"/media/{result['id']}").content_type == "audio/mpeg"


def test_sound_over_the_duration_limit_is_refused(admin, tmp_path, monkeypatch):
    monkeypatch.setattr("tabuh.media.conversion.MAX_SOUND_SECONDS", 1)
    content = encode_with_ffmpeg(tmp_path / "a.wav", "-f", "lavfi", "-i", "sine=d=3")

    assert get_error_code(post_media(admin, "prayerSound", content)) == "sound_too_long"
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("purpose", "expected_code"),
    [("prayerSound", "unsupported_sound"), ("video", "unsupported_video")],
)
def test_image_is_refused_as_another_kind(admin, purpose, expected_code):
    assert get_error_code(post_media(admin, purpose)) == expected_code
    assert list_stored_files() == []


def test_playlist_that_names_another_file_is_refused(media, tmp_path):
    encode_test_video(tmp_path / "other.ts")
    playlist = f"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n{tmp_path}/other.ts\n#EXT-X-ENDLIST"

    assert get_error_code(post_media(media, "video", playlist.encode())) == "unsupported_video"


def test_unprocessed_video_serves_its_thumbnail_only(media, tmp_path):
    media_key = upload_media(media, "video", encode_test_video(tmp_path / "a.mp4"))

    assert media.get(f"/media/{media_key}/thumbnail").content_type == "image/webp"
    assert media.get(f"/media/{media_key}").status_code == 404
