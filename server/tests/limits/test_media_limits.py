import os
import struct
import zlib

import pytest
from pillow_heif import register_heif_opener

from tabuh.media.purposes import MEBIBYTE
from tests.support.media import encode_test_image, encode_test_video, encode_with_ffmpeg
from tests.support.polling import wait_until

# More than the multipart headers, for which the limits leave room.
MARGIN_BYTES = 32 * 1024
MAX_IMAGE_SIZE = (11_000, 10_000)
FIFTY_MEGAPIXEL_FORMATS = [("AVIF", {"speed": 10}), ("WEBP", {"method": 0})]

register_heif_opener()


def upload_media(box, purpose, content):
    return box.upload_file(f"/media?purpose={purpose}", content)


def process_video(box, content):
    body = {"source": "upload", "mediaKey": upload_media(box, "video", content)["id"]}
    path = f"/videos/{box.send_request('POST', '/videos', json=body).json()['id']}"
    busy_seconds = box.busy_seconds

    def find_processed_video():
        video = box.send_request("GET", path).json()
        box.busy_seconds = busy_seconds
        return video if video["status"] != "pending" else None

    with box.measure_usage():
        return wait_until(find_processed_video, "the conversion")


def build_png(width, height, *chunks):
    """Return a black, 1-bit PNG, without ever holding its pixels."""
    header = struct.pack(">IIBBBBB", width, height, 1, 0, 0, 0, 0)
    pixels = zlib.compress(bytes((1 + (width + 7) // 8) * height))
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(data)) + name + data + struct.pack(">I", zlib.crc32(name + data))
        for name, data in [(b"IHDR", header), *chunks, (b"IDAT", pixels), (b"IEND", b"")]
    )


def write_padded_video(path, size_bytes):
    """An MP4 box of size 0 extends to the end of the file."""
    path.write_bytes(encode_test_video(path) + b"\0\0\0\0free")
    os.truncate(path, size_bytes)
    return path


def test_image_at_25_mib_is_stored(box):
    assert "id" in upload_media(box, "poster", encode_test_image().ljust(25 * MEBIBYTE))


def test_image_over_25_mib_is_refused(box):
    content = encode_test_image().ljust(25 * MEBIBYTE + MARGIN_BYTES)

    assert upload_media(box, "poster", content) == "file_too_large"


@pytest.mark.parametrize(
    ("image_format", "mode", "options"),
    [
        pytest.param("JPEG", "RGB", {}, id="jpeg"),
        pytest.param("JPEG", "CMYK", {"progressive": True}, id="progressive-cmyk-jpeg"),
        pytest.param("PNG", "RGB", {"compress_level": 1}, id="png"),
        pytest.param("PNG", "RGBA", {"compress_level": 1}, id="png-with-alpha"),
        pytest.param("PNG", "P", {"transparency": 0}, id="png-with-palette"),
        pytest.param("PNG", "I;16", {"compress_level": 1}, id="16-bit-png"),
        pytest.param("HEIF", "RGB", {"enc_params": {"preset": "ultrafast"}}, id="heic"),
    ],
)
def test_image_at_110_megapixels_is_stored(box, image_format, mode, options):
    content = encode_test_image(image_format, MAX_IMAGE_SIZE, mode, 0, **options)

    assert upload_media(box, "poster", content)["width"] == 4096


@pytest.mark.parametrize(("image_format", "options"), FIFTY_MEGAPIXEL_FORMATS, ids=["avif", "webp"])
def test_image_at_50_megapixels_is_stored(box, image_format, options):
    content = encode_test_image(image_format, (8000, 6250), "RGBA", 0, **options)

    assert upload_media(box, "poster", content)["width"] == 4096


@pytest.mark.parametrize(("image_format", "options"), FIFTY_MEGAPIXEL_FORMATS, ids=["avif", "webp"])
def test_image_over_50_megapixels_is_refused(box, image_format, options):
    content = encode_test_image(image_format, (8000, 6251), **options)

    assert upload_media(box, "poster", content) == "image_too_large"


@pytest.mark.parametrize(
    "size", [(11_000, 10_001), (50_000, 50_000), (110_000_000, 1), (1, 110_000_000)], ids=str
)
def test_png_bomb_is_refused(box, size):
    assert upload_media(box, "poster", build_png(*size)) == "image_too_large"


def test_png_with_a_text_bomb_is_refused(box):
    text_chunk = (b"zTXt", b"Comment\0\0" + zlib.compress(bytes(500 * MEBIBYTE)))

    assert upload_media(box, "poster", build_png(8, 8, text_chunk)) == "unsupported_image"


def encode_silence(path, seconds):
    return encode_with_ffmpeg(path, "-f", "lavfi", "-i", f"anullsrc=r=8000:cl=mono:d={seconds}")


def test_sound_under_10_minutes_is_stored(box, tmp_path):
    assert "id" in upload_media(box, "prayerSound", encode_silence(tmp_path / "a.flac", 599))


@pytest.mark.parametrize("seconds", [601, 7200])
def test_sound_over_10_minutes_is_refused(box, tmp_path, seconds):
    content = encode_silence(tmp_path / "a.flac", seconds)

    assert upload_media(box, "prayerSound", content) == "sound_too_long"


def test_video_at_2_gib_becomes_ready(box, tmp_path):
    with write_padded_video(tmp_path / "a.mp4", 2048 * MEBIBYTE).open("rb") as file:
        assert process_video(box, file)["status"] == "ready"


def test_video_over_2_gib_is_refused(box, tmp_path):
    with write_padded_video(tmp_path / "a.mp4", 2048 * MEBIBYTE + MARGIN_BYTES).open("rb") as file:
        assert upload_media(box, "video", file) == "file_too_large"


def encode_black_video(path, size, seconds):
    source = ["-f", "lavfi", "-i", f"color=size={size}:rate=10:duration={seconds}"]
    return encode_with_ffmpeg(path, *source, "-preset", "ultrafast", "-threads", "1")


def test_8k_video_becomes_ready(box, tmp_path):
    content = encode_black_video(tmp_path / "a.mp4", "7680x4320", 2)

    assert process_video(box, content)["status"] == "ready"


def test_video_over_8k_is_refused(box, tmp_path):
    content = encode_black_video(tmp_path / "a.mp4", "16000x16000", 0.1)

    assert upload_media(box, "video", content) == "unsupported_video"
