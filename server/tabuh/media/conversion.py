"""For each kind of file: validate the upload, write the stored files and describe them."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from pathlib import Path

from tabuh.media.errors import SoundTooLongError, UnsupportedSoundError, UnsupportedVideoError
from tabuh.media.ffmpeg import FfmpegError, probe_file, run_ffmpeg
from tabuh.media.images import (
    THUMBNAIL_EDGE_PIXELS,
    decode_image,
    encode_image,
    encode_thumbnail,
    fit_size,
)
from tabuh.media.models import MediaFile
from tabuh.media.purposes import PURPOSE_RULES
from tabuh.media.storage import (
    get_file_path,
    get_original_path,
    get_thumbnail_path,
    write_atomically,
)

MAX_SOUND_SECONDS = 600
# The first frame of a video is often black.
THUMBNAIL_POSITION_SECONDS = 1

# Decoding an image can take 1 GB, so one thread decodes them all.
image_decoder = ThreadPoolExecutor(max_workers=1)


def store_image(media_file: MediaFile, source_path: Path) -> None:
    rules = PURPOSE_RULES[media_file.purpose]
    image = image_decoder.submit(decode_image, source_path, rules.max_edge_pixels).result()
    with write_atomically(get_file_path(media_file)) as output_path:
        media_file.content_type = encode_image(image, output_path, is_lossless=rules.is_lossless)
    with write_atomically(get_thumbnail_path(media_file)) as output_path:
        encode_thumbnail(image, output_path)
    media_file.width, media_file.height = image.size
    media_file.size_bytes = get_file_path(media_file).stat().st_size


def store_sound(media_file: MediaFile, source_path: Path) -> None:
    try:
        probe = probe_file(source_path)
        stream = probe.find_stream("audio")
        if stream is None:
            raise UnsupportedSoundError("file has no audio stream.")
        codec = "copy" if stream.codec_name == "mp3" else "libmp3lame"
        # The container's duration may be absent or wrong, so the output is capped and measured.
        options = ["-map", f"0:{stream.index}", "-c:a", codec, "-t", str(MAX_SOUND_SECONDS + 1)]
        with write_atomically(get_file_path(media_file)) as output_path:
            run_ffmpeg(source_path, [*options, "-f", "mp3", output_path])
            media_file.duration_sec = probe_file(output_path).format.duration or 0
            if media_file.duration_sec > MAX_SOUND_SECONDS:
                raise SoundTooLongError(f"The sound is longer than {MAX_SOUND_SECONDS} s.")
    except FfmpegError as error:
        raise UnsupportedSoundError("file is not a decodable sound.") from error
    media_file.content_type = "audio/mpeg"
    media_file.size_bytes = get_file_path(media_file).stat().st_size


def store_video(media_file: MediaFile, source_path: Path) -> None:
    """Hard-link source_path. A job in tabuh.videos writes the playable file."""
    try:
        describe_video(media_file, source_path)
    except FfmpegError as error:
        raise UnsupportedVideoError("file is not a decodable video.") from error
    with write_atomically(get_original_path(media_file)) as output_path:
        output_path.hardlink_to(source_path)
    media_file.content_type = "video/mp4"


def describe_video(media_file: MediaFile, video_path: Path) -> None:
    """Write the thumbnail, and set the dimensions, the duration and the size."""
    probe = probe_file(video_path)
    stream = probe.find_stream("video")
    if stream is None or not (stream.width and stream.height):
        raise UnsupportedVideoError("file has no decodable video stream.")
    position = min(THUMBNAIL_POSITION_SECONDS, (probe.format.duration or 0) / 2)
    width, height = fit_size(stream.get_display_size(), THUMBNAIL_EDGE_PIXELS)
    options = [
        *("-map", f"0:{stream.index}", "-frames:v", "1", "-s", f"{width}x{height}"),
        *("-c:v", "bmp", "-f", "rawvideo", "-"),
    ]
    # Seeking finds no frame in a video with one frame, or with no keyframe after position.
    frame = run_ffmpeg(video_path, options, start_seconds=position) or run_ffmpeg(
        video_path, options
    )
    if not frame:
        raise UnsupportedVideoError("file has no decodable frame.")
    with write_atomically(get_thumbnail_path(media_file)) as output_path:
        encode_thumbnail(decode_image(BytesIO(frame), THUMBNAIL_EDGE_PIXELS), output_path)
    media_file.width, media_file.height = stream.get_display_size()
    media_file.duration_sec = probe.format.duration
    media_file.size_bytes = video_path.stat().st_size
