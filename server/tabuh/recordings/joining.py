"""Joins the segments of a broadcast into one MP4 that phones and YouTube can play."""

import logging
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

from tabuh.media.ffmpeg import (
    FfmpegError,
    FfmpegInterruptedError,
    ProbedStream,
    ProbeResult,
    run_ffmpeg,
    run_program,
)
from tabuh.media.storage import write_atomically

logger = logging.getLogger(__name__)

PROBE_TIMEOUT_SECONDS = 120
JOIN_TIMEOUT_SECONDS = 12 * 3600
# aresample fills the gaps that packet loss and reconnects leave.
AUDIO_OPTIONS = ("-af", "aresample=async=1:first_pts=0", "-c:a", "aac", "-b:a", "128k")


class HashedStream(ProbedStream):
    extradata_hash: str = ""


class SegmentProbe(ProbeResult):
    streams: list[HashedStream]  # type: ignore[assignment]  # The list is never mutated.


@dataclass(frozen=True)
class Segment:
    path: Path
    duration_seconds: float
    size: tuple[int, int]
    # Identifies the H.264 parameter sets. An MP4 track has one set.
    parameter_hash: str


def move_video_track_first(path: Path) -> None:
    """The concat demuxer matches tracks by index, and WebRTC tracks arrive in either order."""
    with write_atomically(path) as output_path:
        options = ["-map", "0:v", "-map", "0:a", "-c", "copy", "-f", "mp4"]
        run_ffmpeg(path, [*options, output_path], timeout_seconds=JOIN_TIMEOUT_SECONDS)


def prepare_segment(path: Path) -> Segment | None:
    """Return None for a segment that was cut off before it held both video and audio."""
    options = ["-v", "error", "-show_streams", "-show_format", "-show_data_hash", "md5"]
    try:
        output = run_program(["ffprobe", *options, "-of", "json", path], PROBE_TIMEOUT_SECONDS)
    except FfmpegInterruptedError:
        # A skipped segment is deleted after the join, and this one may be intact.
        raise
    except FfmpegError as error:
        logger.warning("Segment %s is unreadable: %s", path, error)
        return None
    probe = SegmentProbe.model_validate_json(output)
    codec_types = [stream.codec_type for stream in probe.streams]
    if sorted(codec_types) != ["audio", "video"] or not probe.format.duration:
        return None
    if codec_types[0] != "video":
        move_video_track_first(path)
        return prepare_segment(path)
    video = probe.streams[0]
    return Segment(path, probe.format.duration, (video.width, video.height), video.extradata_hash)


def build_video_options(segments: list[Segment]) -> list[str]:
    if len({segment.parameter_hash for segment in segments}) == 1:
        return ["-c:v", "copy"]
    milliseconds_by_size = Counter[tuple[int, int]]()
    for segment in segments:
        milliseconds_by_size[segment.size] += round(segment.duration_seconds * 1000)
    width, height = milliseconds_by_size.most_common(1)[0][0]
    fit_filter = (
        f"scale={width}:{height}:force_original_aspect_ratio=decrease:force_divisible_by=2,"
        f"pad={width}:{height}:-1:-1,setsar=1"
    )
    # The rate cap keeps the output within the space that was reserved for it.
    total_bits = 8 * sum(segment.path.stat().st_size for segment in segments)
    bit_rate = str(round(total_bits / sum(segment.duration_seconds for segment in segments)))
    return [
        *("-vf", fit_filter, "-fps_mode", "cfr", "-r", "30", "-pix_fmt", "yuv420p"),
        *("-c:v", "libx264", "-preset", "veryfast", "-crf", "21", "-g", "60"),
        *("-maxrate", bit_rate, "-bufsize", bit_rate),
    ]


def join_segments(segment_paths: list[Path], output_path: Path) -> None:
    """Copy the video if all segments share one format, and transcode it otherwise."""
    segments = [segment for path in segment_paths if (segment := prepare_segment(path))]
    if not segments:
        raise FfmpegError(f"None of {len(segment_paths)} segments holds video and audio.")
    playlist_path = segments[0].path.with_name("playlist.ffconcat")
    playlist_path.write_text("".join(f"file {segment.path.name}\n" for segment in segments))
    arguments: list[str | Path] = [
        *("nice", "ffmpeg", "-v", "error", "-f", "concat", "-i", playlist_path),
        *("-map", "0:v", "-map", "0:a", *build_video_options(segments), *AUDIO_OPTIONS),
        *("-movflags", "+faststart", "-f", "mp4", output_path),
    ]
    run_program(arguments, JOIN_TIMEOUT_SECONDS)
