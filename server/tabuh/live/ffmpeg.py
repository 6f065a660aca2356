"""Command lines of the long-running ffmpeg processes. No shell ever sees them."""

from urllib.parse import urlsplit

FFMPEG = ("ffmpeg", "-hide_banner", "-loglevel", "error")
PROGRESS_ARGUMENTS = ("-progress", "pipe:1", "-stats_period", "0.25")
# Without file, and without playlist formats, a source cannot make ffmpeg open anything else.
ALLOWED_PROTOCOLS = "rtsp,rtsps,rtmp,rtmps,http,https,tcp,tls,rtp"
ALLOWED_FORMATS = "rtsp,flv,live_flv,mpegts,mpjpeg,mjpeg,mp3,aac,ogg,wav,flac"
IO_TIMEOUT_MICROSECONDS = "5000000"
SAMPLE_RATE = 48_000
PCM_ARGUMENTS = ("-f", "s16le", "-ar", str(SAMPLE_RATE), "-ac", "1")
MIX_GRAPH = (
    f"[0:a:0]aresample=async=1,aformat=sample_rates={SAMPLE_RATE}:channel_layouts=mono[main];"
    "[main][1:a]amix=duration=first:normalize=0"
)
VOLUME_FILTER_NAME = "volume@extra"
TRANSCODE_ARGUMENTS = (
    *("-vf", "fps=25,scale=1280:720:force_original_aspect_ratio=decrease:force_divisible_by=2"),
    *("-c:v", "libx264", "-preset", "veryfast", "-tune", "zerolatency", "-pix_fmt", "yuv420p"),
    *("-profile:v", "baseline", "-crf", "23", "-maxrate", "2500k", "-bufsize", "2500k"),
    *("-g", "50"),
)


def build_transport_arguments(url: str) -> list[str]:
    scheme = urlsplit(url).scheme
    if scheme.startswith("rtsp"):
        return ["-rtsp_transport", "tcp", "-timeout", IO_TIMEOUT_MICROSECONDS]
    # A redirect would bypass check_source_url. The RTSP demuxer has no such option.
    redirect_arguments = ["-max_redirects", "0"] if scheme.startswith("http") else []
    return ["-rw_timeout", IO_TIMEOUT_MICROSECONDS, *redirect_arguments]


def build_input_arguments(url: str) -> list[str]:
    return [
        *("-protocol_whitelist", ALLOWED_PROTOCOLS, "-format_whitelist", ALLOWED_FORMATS),
        # Measuring the frame rate would delay every start by about a second.
        *("-fpsprobesize", "0", *build_transport_arguments(url), "-i", url),
    ]


def build_audio_decoder_command(url: str, volume: float) -> list[str]:
    """Decode a stream's audio to PCM on standard output."""
    return [
        *FFMPEG,
        *("-probesize", "4096", *build_input_arguments(url), "-vn"),
        *("-af", f"{VOLUME_FILTER_NAME}={volume}"),
        *(*PCM_ARGUMENTS, "-flush_packets", "1", "pipe:1"),
    ]


def build_mixer_command(
    input_url: str,
    output_url: str,
    *,
    needs_transcoding: bool,
    has_audio: bool,
    extra_audio_descriptor: int,
) -> list[str]:
    """Publish H.264 and Opus from input_url, mixed with the PCM on extra_audio_descriptor.

    The PCM input never ends, so the output has an audio track even if the camera has none.
    """
    audio_graph = MIX_GRAPH if has_audio else "[1:a]anull"
    return [
        *FFMPEG,
        *PROGRESS_ARGUMENTS,
        *("-nostdin", *build_input_arguments(input_url)),
        *(*PCM_ARGUMENTS, "-probesize", "32", "-thread_queue_size", "1"),
        *("-i", f"pipe:{extra_audio_descriptor}"),
        *("-filter_complex", f"{audio_graph}[mixed]", "-map", "0:v:0", "-map", "[mixed]"),
        *(TRANSCODE_ARGUMENTS if needs_transcoding else ("-c:v", "copy")),
        *("-c:a", "libopus", "-b:a", "96k", "-ac", "2"),
        # RTP tracks are independent, so video need not wait for the audio that precedes it.
        *("-max_interleave_delta", "1", "-f", "rtsp", "-rtsp_transport", "tcp", output_url),
    ]


def build_volume_command(volume: float) -> bytes:
    """Return the interactive command that sets the gain of a running audio decoder."""
    return f"c{VOLUME_FILTER_NAME} -1 volume {volume}\n".encode()


def build_forwarder_command(input_url: str, ingest_url: str) -> list[str]:
    """Send H.264 unchanged, with one AAC track, to an RTMP ingest."""
    tls_arguments = ["-tls_verify", "1"] if urlsplit(ingest_url).scheme == "rtmps" else []
    return [
        *FFMPEG,
        *PROGRESS_ARGUMENTS,
        *("-nostdin", *build_input_arguments(input_url)),
        *("-map", "0:v:0", "-map", "0:a:0", "-c:v", "copy"),
        *("-af", "aresample=async=1", "-c:a", "aac", "-b:a", "128k", "-ar", "48000", "-ac", "2"),
        *("-f", "flv", "-flvflags", "no_duration_filesize", *tls_arguments),
        *("-rw_timeout", IO_TIMEOUT_MICROSECONDS, ingest_url),
    ]
