"""ffprobe and ffmpeg on untrusted files."""

import subprocess
from collections.abc import Sequence
from pathlib import Path

from pydantic import BaseModel

PROBE_TIMEOUT_SECONDS = 60
# Playlist formats such as HLS and concat are absent, because they make ffmpeg open other files.
INPUT_FORMATS = "mov,matroska,avi,mpeg,mpegts,asf,flv,ogg,mp3,wav,flac,aac,amr,aiff,caf"
# 8K. A decoder holds many frames, so a small file with larger ones could exhaust the memory.
MAX_FRAME_PIXEL_COUNT = 8192 * 4352
INPUT_OPTIONS = (
    *("-v", "error", "-protocol_whitelist", "file", "-format_whitelist", INPUT_FORMATS),
    *("-max_pixels", str(MAX_FRAME_PIXEL_COUNT)),
)
# Location data is in the container's and the streams' metadata.
STRIP_METADATA_OPTIONS = ("-map_metadata", "-1", "-map_chapters", "-1")


class FfmpegError(Exception):
    pass


class FfmpegInterruptedError(FfmpegError):
    """The program timed out or was killed, which says nothing about its input."""


class ProbedStream(BaseModel):
    index: int
    codec_type: str = ""
    codec_name: str = ""
    width: int = 0
    height: int = 0
    pix_fmt: str = ""
    has_b_frames: int = 0
    color_transfer: str = ""
    field_order: str = "progressive"
    disposition: dict[str, int] = {}
    side_data_list: list[dict[str, object]] = []

    @property
    def is_h264_420(self) -> bool:
        """True for 8-bit 4:2:0 H.264, which every browser and phone decodes."""
        return self.codec_name == "h264" and self.pix_fmt in ("yuv420p", "yuvj420p")

    def get_display_size(self) -> tuple[int, int]:
        """Return width and height after the rotation that the container specifies."""
        is_sideways = any(item.get("rotation") in (90, -90, 270) for item in self.side_data_list)
        return (self.height, self.width) if is_sideways else (self.width, self.height)


class ProbedFormat(BaseModel):
    duration: float | None = None


class ProbeResult(BaseModel):
    streams: list[ProbedStream]
    format: ProbedFormat

    def find_stream(self, codec_type: str) -> ProbedStream | None:
        """Return the first stream of codec_type that has a known codec and is not cover art."""
        for stream in self.streams:
            is_usable = stream.codec_name and not stream.disposition.get("attached_pic")
            if stream.codec_type == codec_type and is_usable:
                return stream
        return None


def run_program(arguments: Sequence[str | Path], timeout_seconds: float) -> bytes:
    try:
        result = subprocess.run(
            arguments, stdin=subprocess.DEVNULL, capture_output=True, timeout=timeout_seconds
        )
    except subprocess.TimeoutExpired as error:
        message = f"{arguments[0]} timed out after {timeout_seconds} s."
        raise FfmpegInterruptedError(message) from error
    if result.returncode < 0:
        raise FfmpegInterruptedError(f"{arguments[0]} received signal {-result.returncode}.")
    if result.returncode != 0:
        raise FfmpegError(result.stderr[-1000:].decode(errors="replace"))
    return result.stdout


def probe_file(path: Path) -> ProbeResult:
    arguments = ["ffprobe", *INPUT_OPTIONS, "-show_streams", "-show_format", "-of", "json"]
    output = run_program([*arguments, path], PROBE_TIMEOUT_SECONDS)
    return ProbeResult.model_validate_json(output)


def run_ffmpeg(
    input_path: Path,
    output_options: Sequence[str | Path],
    *,
    start_seconds: float = 0,
    timeout_seconds: float = PROBE_TIMEOUT_SECONDS,
) -> bytes:
    """Run ffmpeg at low CPU priority, so that the TV stays smooth, and return its stdout."""
    seek_options = ["-ss", str(start_seconds)] if start_seconds else []
    arguments = ["nice", "ffmpeg", *INPUT_OPTIONS, *seek_options, "-i", str(input_path)]
    return run_program([*arguments, *STRIP_METADATA_OPTIONS, *output_options], timeout_seconds)
