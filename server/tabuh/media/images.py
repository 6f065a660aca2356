"""Decoding of uploaded images and encoding of their stored copies."""

import struct
from io import BytesIO
from pathlib import Path
from typing import IO

from PIL import ExifTags, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from tabuh.media.errors import ImageTooLargeError, UnsupportedImageError

MAX_PIXEL_COUNT = 110_000_000
# These decoders hold up to four copies of the pixels.
MAX_PIXEL_COUNTS_BY_FORMAT = {"WEBP": 50_000_000, "AVIF": 50_000_000}
# JPEG's own limit. Each row and column costs memory too, which a pixel count does not bound.
MAX_SOURCE_EDGE_PIXELS = 65_535
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF", "BMP")
THUMBNAIL_EDGE_PIXELS = 640
JPEG_QUALITY = 88
# Half of a 50 MP photo is 4080 px wide, just under the 4096 px limit.
DRAFT_TOLERANCE = 0.95
STRIP_HEIGHT_PIXELS = 128
# Decoder plugins and the EXIF reader report damaged input with any of these types.
DECODER_ERRORS = (
    *(OSError, ValueError, SyntaxError, EOFError, RuntimeError),
    *(LookupError, TypeError, ArithmeticError, struct.error),
)

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
# glibc returns a freed block to the system only if it is larger than 32 MiB. The default is 16.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]  # Documented, not exported.


def decode_image(source: Path | IO[bytes], max_edge_pixels: int) -> Image.Image:
    """Return an upright sRGB image in mode RGB or RGBA, without any metadata."""
    try:
        image = load_image(source, max_edge_pixels)
        orientation = image.getexif().get(ExifTags.Base.Orientation)
        profile = image.info.get("icc_profile")
        # Reassigning image frees each large copy before the next one is allocated.
        image = reduce_image(image, max(image.size) // max_edge_pixels)
        image = downscale_image(image, max_edge_pixels)
        image = convert_to_srgb(image, profile)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except DECODER_ERRORS as error:
        formats = ", ".join(INPUT_FORMATS)
        raise UnsupportedImageError(f"file is not an intact image in: {formats}.") from error
    if image.format not in (None, "JPEG"):
        # Other plugins can restore their metadata on each load(), and keep their decoder's buffers.
        image = image.copy()
    # With the original EXIF block present, exif_transpose would parse and rewrite all of its tags.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def load_image(source: Path | IO[bytes], max_edge_pixels: int) -> Image.Image:
    with Image.open(source, formats=INPUT_FORMATS) as image:
        check_image_size(image)
        # JPEG can decode at a fraction of its size, which saves most of the time and memory.
        image.draft(None, fit_size(image.size, round(max_edge_pixels * DRAFT_TOLERANCE)))
        image.load()
        return image


def check_image_size(image: Image.Image) -> None:
    max_pixel_count = MAX_PIXEL_COUNTS_BY_FORMAT.get(image.format or "", MAX_PIXEL_COUNT)
    if image.width * image.height > max_pixel_count or max(image.size) > MAX_SOURCE_EDGE_PIXELS:
        raise ImageTooLargeError(
            f"The size {image.size} exceeds {max_pixel_count} pixels "
            f"or {MAX_SOURCE_EDGE_PIXELS} pixels an edge."
        )


def fit_size(size: tuple[int, int], max_edge_pixels: int) -> tuple[int, int]:
    scale = min(1, max_edge_pixels / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def reduce_image(image: Image.Image, factor: int) -> Image.Image:
    """Convert the pixel mode and divide the size by factor, in strips to bound the memory."""
    if factor <= 1:
        return convert_pixel_mode(image)
    source_height = STRIP_HEIGHT_PIXELS * factor
    strips = [
        convert_pixel_mode(
            image.crop((0, top, image.width, min(top + source_height, image.height)))
        ).reduce(factor)
        for top in range(0, image.height, source_height)
    ]
    result = Image.new(strips[0].mode, (strips[0].width, sum(strip.height for strip in strips)))
    for index, strip in enumerate(strips):
        result.paste(strip, (0, index * STRIP_HEIGHT_PIXELS))
    return result


def downscale_image(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    size = fit_size(image.size, max_edge_pixels)
    if size == image.size:
        return image
    return image.resize(size, Image.Resampling.HAMMING, reducing_gap=1.5)


def convert_pixel_mode(image: Image.Image) -> Image.Image:
    """Return image in a mode with 8 bits per channel and no palette."""
    if image.mode.startswith("I"):
        # convert() clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return ensure_mode(image, "RGBA")
    return image if image.mode in ("CMYK", "L") else ensure_mode(image, "RGB")


def ensure_mode(image: Image.Image, mode: str) -> Image.Image:
    """convert() copies an image that already has the mode."""
    return image if image.mode == mode else image.convert(mode)


def convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    has_alpha = image.mode == "RGBA" and image.getchannel("A").getextrema()[0] != 255
    output_mode = "RGBA" if has_alpha else "RGB"
    if not profile:
        return ensure_mode(image, output_mode)
    try:
        transform = ImageCms.buildTransform(
            ImageCms.getOpenProfile(BytesIO(profile)),
            ImageCms.createProfile("sRGB"),
            image.mode,
            output_mode,
        )
    except ImageCms.PyCMSError:
        # Browsers also ignore a profile that is damaged or does not match the pixel mode.
        return ensure_mode(image, output_mode)
    return transform.apply(image)


def encode_image(image: Image.Image, output_path: Path, *, is_lossless: bool) -> str:
    """Write image and return its content type."""
    if is_lossless or image.mode == "RGBA":
        image.save(output_path, "PNG", compress_level=3)
        return "image/png"
    # Chroma subsampling would blur the coloured text of a poster.
    image.save(output_path, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4")
    return "image/jpeg"


def encode_thumbnail(image: Image.Image, output_path: Path) -> None:
    downscale_image(image, THUMBNAIL_EDGE_PIXELS).save(output_path, "WEBP", quality=80, method=0)
