"""Short ffprobe and ffmpeg runs that inspect a stream."""

import base64
import subprocess
from dataclasses import dataclass

from tabuh.live.addresses import SourceError
from tabuh.live.ffmpeg import FFMPEG, build_input_arguments
from tabuh.live.models import SourceFailure, SourceKind
from tabuh.media.ffmpeg import ProbeResult

# Below the phone's request timeout of 10 s.
PROBE_TIMEOUT_SECONDS = 8
MAX_COPIED_PIXELS = 1920 * 1088
STILL_FILTER = "scale='min(1280,iw)':-2"
FAILURES_BY_LOG_TEXT = {
    "401 Unauthorized": SourceFailure.UNAUTHORIZED,
    "403 Forbidden": SourceFailure.UNAUTHORIZED,
    "404 Not Found": SourceFailure.PATH_NOT_FOUND,
}


@dataclass(frozen=True)
class VideoFormat:
    codec: str
    width: int
    height: int
    needs_transcoding: bool


@dataclass(frozen=True)
class StreamFormat:
    video: VideoFormat | None
    has_audio: bool


def probe_stream(url: str, kind: SourceKind) -> StreamFormat:
    """Raise SourceError unless url delivers the track that kind needs."""
    command = ["ffprobe", "-loglevel", "error", "-of", "json", "-show_streams", "-show_format"]
    try:
        result = subprocess.run(
            [*command, *build_input_arguments(url)],
            capture_output=True,
            text=True,
            errors="replace",
            timeout=PROBE_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired:
        # TimeoutExpired quotes the command, which contains the password.
        raise SourceError(SourceFailure.UNREACHABLE, "ffprobe timed out.") from None
    if result.returncode != 0:
        failure = classify_probe_log(result.stderr)
        raise SourceError(failure, f"ffprobe exited with status {result.returncode}: {failure}.")
    stream_format = parse_probe_output(result.stdout)
    if kind is SourceKind.CAMERA and stream_format.video is None:
        raise SourceError(SourceFailure.NO_VIDEO, "The stream has no video track.")
    if kind is SourceKind.AUDIO and not stream_format.has_audio:
        raise SourceError(SourceFailure.NO_AUDIO, "The stream has no audio track.")
    return stream_format


def classify_probe_log(log: str) -> SourceFailure:
    failures = (failure for text, failure in FAILURES_BY_LOG_TEXT.items() if text in log)
    return next(failures, SourceFailure.UNREACHABLE)


def parse_probe_output(output: str) -> StreamFormat:
    probe = ProbeResult.model_validate_json(output)
    video, has_audio = probe.find_stream("video"), probe.find_stream("audio") is not None
    if video is None:
        return StreamFormat(None, has_audio)
    # WebRTC carries only 8-bit 4:2:0 H.264 without B-frames.
    is_copyable = (
        video.is_h264_420
        and video.has_b_frames == 0
        and video.width * video.height <= MAX_COPIED_PIXELS
    )
    video_format = VideoFormat(video.codec_name, video.width, video.height, not is_copyable)
    return StreamFormat(video_format, has_audio)


def capture_still(url: str) -> str | None:
    """Return the stream's next keyframe as a JPEG data URI, or None if none arrives in time."""
    arguments = ["-skip_frame", "nokey", *build_input_arguments(url)]
    arguments += ["-an", "-frames:v", "1", "-vf", STILL_FILTER, "-q:v", "4", "-f", "mjpeg", "-"]
    try:
        result = subprocess.run(
            [*FFMPEG, "-nostdin", "-threads", "1", *arguments],
            capture_output=True,
            timeout=PROBE_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired:
        return None
    if not result.stdout:
        return None
    return f"data:image/jpeg;base64,{base64.b64encode(result.stdout).decode()}"
