"""Decoding of uploaded images and encoding of their stored copies."""

from io import BytesIO
from pathlib import Path
from typing import IO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from tabuh.media.errors import ImageTooLargeError, UnsupportedImageError

MAX_PIXEL_COUNT = 110_000_000
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF", "BMP")
THUMBNAIL_EDGE_PIXELS = 640
JPEG_QUALITY = 88
# Half of a 50 MP photo is 4080 px wide, just under the 4096 px limit.
DRAFT_TOLERANCE = 0.95

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def decode_image(source: Path | IO[bytes], max_edge_pixels: int) -> Image.Image:
    """Return an upright sRGB image in mode RGB or RGBA, without any metadata."""
    try:
        with Image.open(source, formats=INPUT_FORMATS) as original:
            if original.width * original.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"The image size is {original.size}.")
            # JPEG can decode at a fraction of its size, which saves most of the time and memory.
            original.draft(None, fit_size(original.size, round(max_edge_pixels * DRAFT_TOLERANCE)))
            original.load()
        image = downscale_image(convert_pixel_mode(original), max_edge_pixels)
        ImageOps.exif_transpose(image, in_place=True)
        image = convert_to_srgb(image)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"The limit is {MAX_PIXEL_COUNT} pixels. {error}") from error
    # Decoder plugins report damaged input with any of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        formats = ", ".join(INPUT_FORMATS)
        raise UnsupportedImageError(f"file is not an intact image in: {formats}.") from error
    image.info.clear()
    return image


def fit_size(size: tuple[int, int], max_edge_pixels: int) -> tuple[int, int]:
    scale = min(1, max_edge_pixels / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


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
        return image.convert("RGBA")
    return image if image.mode in ("RGB", "CMYK", "L") else image.convert("RGB")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    has_alpha = image.mode == "RGBA" and image.getchannel("A").getextrema()[0] != 255
    output_mode = "RGBA" if has_alpha else "RGB"
    if not (profile := image.info.get("icc_profile")):
        return image.convert(output_mode)
    try:
        transform = ImageCms.buildTransform(
            ImageCms.getOpenProfile(BytesIO(profile)),
            ImageCms.createProfile("sRGB"),
            image.mode,
            output_mode,
        )
    except ImageCms.PyCMSError:
        # Browsers also ignore a profile that is damaged or does not match the pixel mode.
        return image.convert(output_mode)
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
