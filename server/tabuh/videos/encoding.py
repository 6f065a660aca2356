"""The ffmpeg options that give an MP4 file that the TV and both phone platforms play."""

from pathlib import Path

from tabuh.api.errors import DiskFullError
from tabuh.media.ffmpeg import FfmpegError, ProbedStream, probe_file, run_ffmpeg

TIMEOUT_SECONDS = 12 * 3600
MAX_LONG_EDGE_PIXELS = 1920
# Some encoders pad 1080 rows to a multiple of 16.
MAX_SHORT_EDGE_PIXELS = 1088
HDR_TRANSFERS = ("arib-std-b67", "smpte2084")
INTERLACED_FIELD_ORDERS = ("tt", "bb", "tb", "bt")
# Without tone mapping, HDR video looks washed out on an SDR display.
TONE_MAPPING_FILTER = (
    "zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,"
    "tonemap=hable:desat=0,zscale=t=bt709:m=bt709:r=tv"
)
H264_OPTIONS = ("-c:v", "libx264", "-preset", "superfast", "-crf", "23", "-fpsmax", "30")


def is_playable(stream: ProbedStream) -> bool:
    return (
        stream.is_h264_420
        and stream.field_order not in INTERLACED_FIELD_ORDERS
        and stream.color_transfer not in HDR_TRANSFERS
        and max(stream.width, stream.height) <= MAX_LONG_EDGE_PIXELS
        and min(stream.width, stream.height) <= MAX_SHORT_EDGE_PIXELS
    )


def build_filters(stream: ProbedStream) -> str:
    width, height = stream.get_display_size()
    scale = min(1, MAX_LONG_EDGE_PIXELS / max(width, height), 1080 / min(width, height))
    # 4:2:0 chroma subsampling needs even dimensions.
    even_width, even_height = (max(2, round(edge * scale / 2) * 2) for edge in (width, height))
    filters = ["yadif"] if stream.field_order in INTERLACED_FIELD_ORDERS else []
    filters.append(f"scale={even_width}:{even_height}:flags=bilinear")
    if stream.color_transfer in HDR_TRANSFERS:
        filters.append(TONE_MAPPING_FILTER)
    return ",".join([*filters, "format=yuv420p"])


def encode_video(
    input_path: Path, output_path: Path, clip_range: tuple[int, int] | None, max_bytes: int
) -> None:
    """Copy each stream that is playable and transcode the rest. clip_range is in seconds."""
    probe = probe_file(input_path)
    video, audio = probe.find_stream("video"), probe.find_stream("audio")
    if video is None:
        raise FfmpegError(f"{input_path} has no video stream.")
    options = ["-map", f"0:{video.index}"]
    # A stream copy can start only at a keyframe, so a clip is always transcoded.
    if is_playable(video) and clip_range is None:
        options += ["-c:v", "copy"]
    else:
        options += ["-vf", build_filters(video), *H264_OPTIONS]
    if audio is not None:
        is_audio_copied = audio.codec_name == "aac" and clip_range is None
        options += ["-map", f"0:{audio.index}"]
        options += ["-c:a", "copy"] if is_audio_copied else ["-c:a", "aac", "-ac", "2"]
    if clip_range is not None:
        options += ["-t", str(clip_range[1] - clip_range[0])]
    run_ffmpeg(
        input_path,
        [*options, "-fs", str(max_bytes), "-movflags", "+faststart", "-f", "mp4", output_path],
        start_seconds=clip_range[0] if clip_range else 0,
        timeout_seconds=TIMEOUT_SECONDS,
    )
    # ffmpeg stops without an error at the size limit.
    if output_path.stat().st_size >= max_bytes:
        raise DiskFullError(f"The converted video exceeds the {max_bytes} available bytes.")
