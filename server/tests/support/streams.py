"""Test signals, and measurements of the streams and files that carry them."""

import json
import subprocess
from contextlib import suppress

import httpx
import numpy as np

FFMPEG = ["ffmpeg", "-v", "error", "-nostdin"]
H264 = ["-c:v", "libx264", "-preset", "ultrafast", "-tune", "zerolatency", "-g", "5"]
H264_WITH_B_FRAMES = ["-c:v", "libx264", "-preset", "superfast", "-bf", "2", "-g", "5"]
H265 = ["-c:v", "libx265", "-preset", "ultrafast", "-x265-params", "log-level=none:keyint=5"]
OPUS = ["-c:a", "libopus", "-ac", "2"]
G711 = ["-c:a", "pcm_alaw", "-ar", "8000"]
# 25 ms, which is a whole number of the test tone's periods.
WINDOW_SAMPLE_COUNT = 1200


def build_signal_arguments(video=H264, audio=OPUS, size="320x180", is_paced=False):
    """Return ffmpeg's arguments for a test pattern and a 440 Hz tone. None omits a track."""
    pacing = ["-re"] if is_paced else []
    inputs = []
    if video:
        inputs += [*pacing, "-f", "lavfi", "-i", f"testsrc=size={size}:rate=15,format=yuv420p"]
    if audio:
        inputs += [*pacing, "-f", "lavfi", "-i", "sine=frequency=440:sample_rate=48000"]
    return [*inputs, *(video or []), *(audio or [])]


def start_publisher(url, **signal):
    arguments = build_signal_arguments(**signal, is_paced=True)
    output = ["-f", "rtsp", "-rtsp_transport", "tcp", url]
    return subprocess.Popen([*FFMPEG, *arguments, *output], stderr=subprocess.DEVNULL)


def write_segment(path, seconds, extra_arguments=(), **signal):
    path.parent.mkdir(parents=True, exist_ok=True)
    output = ["-t", str(seconds), "-movflags", "frag_keyframe+empty_moov", path]
    arguments = [*build_signal_arguments(**signal), *extra_arguments, *output]
    subprocess.run([*FFMPEG, *arguments], check=True)


def list_published_paths(stream_host):
    with suppress(httpx.TransportError):
        items = httpx.get(f"{stream_host.api_url}/paths/list", trust_env=False).json()["items"]
        return [item["name"] for item in items if item["available"]]


def get_transport_arguments(source):
    return ["-rtsp_transport", "tcp"] if str(source).startswith("rtsp") else []


def probe_media(source):
    arguments = ["-fpsprobesize", "0", "-show_streams", "-show_format", "-of", "json", source]
    command = ["ffprobe", "-v", "error", *get_transport_arguments(source), *arguments]
    return json.loads(subprocess.run(command, capture_output=True, check=True).stdout)


def list_codecs(source):
    return [stream["codec_name"] for stream in probe_media(source)["streams"]]


def record_window_levels_db(url):
    """Return the RMS level of each window in the stream's next 0.6 s of audio, in dBFS."""
    source = [*get_transport_arguments(url), "-allowed_media_types", "audio", "-probesize", "32"]
    output = ["-t", "0.6", "-ac", "1", "-ar", "48000", "-f", "f32le", "-"]
    result = subprocess.run([*FFMPEG, *source, "-i", url, *output], capture_output=True, check=True)
    samples = np.frombuffer(result.stdout, np.float32)
    windows = samples[: len(samples) - len(samples) % WINDOW_SAMPLE_COUNT]
    return 10 * np.log10(np.mean(windows.reshape(-1, WINDOW_SAMPLE_COUNT) ** 2, axis=1) + 1e-12)


def find_steady_level_db(url):
    """Return the level that most windows share, or None if they span a change or a dropout."""
    levels_db = record_window_levels_db(url)
    median_db = float(np.median(levels_db))
    return median_db if np.mean(abs(levels_db - median_db) < 0.5) >= 0.75 else None


def get_decoding_errors(path):
    command = [*FFMPEG, "-i", path, "-fps_mode", "passthrough", "-enc_time_base", "-1"]
    return subprocess.run([*command, "-f", "null", "-"], capture_output=True, text=True).stderr
