import subprocess
from datetime import timedelta
from io import BytesIO

from PIL import Image

from tabuh.clients import get_current_time
from tabuh.settings import get_settings


def encode_test_image(image_format="JPEG", size=(60, 40), mode="RGB", color="teal", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def encode_with_ffmpeg(output_path, *options):
    subprocess.run(["ffmpeg", "-v", "error", *options, output_path], check=True)
    return output_path.read_bytes()


def encode_test_video(output_path, *options, seconds=0.5, size="96x64"):
    picture = ["-f", "lavfi", "-i", f"testsrc=duration={seconds}:size={size}:rate=10"]
    sound = ["-f", "lavfi", "-i", f"sine=duration={seconds}"]
    return encode_with_ffmpeg(output_path, *picture, *sound, "-pix_fmt", "yuv420p", *options)


def post_media(client, purpose="poster", content=None, **query):
    content = encode_test_image() if content is None else content
    return client.post(
        "/media",
        query_string={"purpose": purpose, **query},
        data={"file": (BytesIO(content), "upload.jpg")},
    )


def upload_media(client, purpose="poster", content=None):
    """Return the key of a new file. content defaults to a small JPEG."""
    response = post_media(client, purpose, content)
    assert response.status_code == 201, response.json
    return response.json["id"]


def list_stored_files():
    return [path for path in (get_settings().data_directory / "media").rglob("*") if path.is_file()]


def build_poster(image_key, start_hours=-1, end_hours=24, **fields):
    now = get_current_time()
    return {
        "imageKey": image_key,
        "startAt": (now + timedelta(hours=start_hours)).isoformat(),
        "endAt": (now + timedelta(hours=end_hours)).isoformat(),
        **fields,
    }


def post_poster(client, **fields):
    response = client.post("/posters", json=build_poster(upload_media(client), **fields))
    assert response.status_code == 201, response.json
    return response.json


def post_video(client, content):
    body = {"source": "upload", "mediaKey": upload_media(client, "video", content)}
    return client.post("/videos", json=body).json
