"""Damaged copies of valid images, sounds and videos, through the upload route."""

from io import BytesIO

import pytest
from hypothesis import given
from PIL import ExifTags, Image, ImageCms

from tabuh.videos.tasks import PROCESS_VIDEO
from tests.support.fuzzing import limit_examples, mutate_content
from tests.support.media import encode_test_video, encode_with_ffmpeg, list_stored_files, post_media
from tests.support.youtube import advance_clock


def encode_photo(image_format, mode):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.XResolution] = 72.0
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (3.0, 8.0, 20.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    output = BytesIO()
    image = Image.linear_gradient("L").resize((48, 32)).convert(mode)
    image.save(output, image_format, exif=exif.tobytes(), icc_profile=profile)
    return output.getvalue()


def upload_or_refuse(client, purpose, content):
    """Return the new file's key, or None after a refusal that left no file."""
    previous_files = set(list_stored_files())
    response = post_media(client, purpose, content)
    if response.status_code == 201:
        return response.json["id"]
    assert response.status_code in (413, 415), response.json
    assert set(list_stored_files()) == previous_files
    return None


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::RuntimeWarning")
@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        *(("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("PNG", "I;16")),
        *(("WEBP", "RGBA"), ("HEIF", "RGB"), ("AVIF", "RGB"), ("GIF", "P"), ("BMP", "RGB")),
    ],
)
def test_damaged_image_is_stored_or_refused(media, image_format, mode):
    @limit_examples(5)
    @given(mutate_content(encode_photo(image_format, mode)))
    def upload_image(content):
        if media_key := upload_or_refuse(media, "poster", content):
            Image.open(BytesIO(media.get(f"/media/{media_key}").data)).load()

    upload_image()


@pytest.mark.parametrize("extension", ["mp3", "m4a", "wav"])
def test_damaged_sound_is_stored_or_refused(admin, tmp_path, extension):
    original = encode_with_ffmpeg(tmp_path / f"a.{extension}", "-f", "lavfi", "-i", "sine=d=0.3")

    @limit_examples()
    @given(mutate_content(original))
    def upload_sound(content):
        upload_or_refuse(admin, "prayerSound", content)

    upload_sound()


@pytest.mark.parametrize("extension", ["mp4", "mkv", "avi"])
def test_damaged_video_is_refused_or_never_stays_pending(
    media, run_jobs, tmp_path, monkeypatch, extension
):
    # A damaged timestamp can make a video hours long.
    monkeypatch.setattr("tabuh.videos.encoding.TIMEOUT_SECONDS", 5)

    @limit_examples()
    @given(mutate_content(encode_test_video(tmp_path / f"a.{extension}")))
    def upload_video(content):
        if media_key := upload_or_refuse(media, "video", content):
            video = media.post("/videos", json={"source": "upload", "mediaKey": media_key}).json
            for _ in range(PROCESS_VIDEO.max_attempts):
                run_jobs()
                advance_clock(seconds=PROCESS_VIDEO.retry_delay.total_seconds())
            assert media.get(f"/videos/{video['id']}").json["status"] in ("ready", "failed")

    upload_video()
