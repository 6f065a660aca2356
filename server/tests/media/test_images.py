from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.client import get_error_code
from tests.support.media import encode_test_image, list_stored_files, post_media, upload_media

TEAL = (0, 128, 128)


def store_and_open(client, content, purpose="poster", suffix=""):
    media_key = upload_media(client, purpose, content)
    return Image.open(BytesIO(client.get(f"/media/{media_key}{suffix}").data))


def build_camera_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (3.0, 8.0, 20.0)}
    return exif.tobytes()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF", "BMP"])
def test_opaque_image_is_stored_as_jpeg_whatever_its_name(media, image_format):
    image = store_and_open(media, encode_test_image(image_format))

    assert (image.format, image.size) == ("JPEG", (60, 40))
    assert image.getpixel((30, 20)) == pytest.approx(TEAL, abs=6)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_exif_orientation_is_applied_once(media, image_format):
    source = Image.new("RGB", (64, 32), "white")
    source.paste("black", (0, 0, 32, 32))
    content = BytesIO()
    source.save(content, image_format, exif=build_camera_exif(orientation=6))

    image = store_and_open(media, content.getvalue()).convert("L")

    assert image.size == (32, 64)
    assert image.getpixel((16, 8)) < 50 < image.getpixel((16, 56))


@pytest.mark.parametrize("purpose", ["poster", "logo"])
@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_location_data_is_removed(media, purpose, suffix):
    content = encode_test_image(exif=build_camera_exif(), xmp=b"<gps/>", comment=b"3.14N")

    image = store_and_open(media, content, purpose, suffix)

    assert {"exif", "xmp", "comment"}.isdisjoint(image.info)


def test_transparency_is_preserved(media):
    image = store_and_open(media, encode_test_image("PNG", mode="RGBA", color=(9, 9, 9, 0)))

    assert image.getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("JPEG", "CMYK", (255, 0, 0, 0), (0, 255, 255)),
        ("JPEG", "L", 100, (100, 100, 100)),
        ("PNG", "I;16", 25700, (100, 100, 100)),
        ("PNG", "1", 1, (255, 255, 255)),
        ("PNG", "RGBA", (*TEAL, 255), TEAL),
    ],
)
def test_pixel_mode_keeps_its_color(media, image_format, mode, color, expected_color):
    image = store_and_open(media, encode_test_image(image_format, mode=mode, color=color))

    assert image.getpixel((0, 0)) == pytest.approx(expected_color, abs=3)


@pytest.mark.parametrize(
    "profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"damaged"],
    ids=["valid", "damaged"],
)
@pytest.mark.parametrize("color", [(*TEAL, 255), (*TEAL, 128)])
def test_image_with_a_color_profile_keeps_its_color(media, profile, color):
    content = encode_test_image("PNG", mode="RGBA", color=color, icc_profile=profile)

    image = store_and_open(media, content).convert("RGBA")

    assert image.getpixel((0, 0)) == pytest.approx(color, abs=3)


def test_large_image_is_downscaled_without_cropping(media):
    image = store_and_open(media, encode_test_image(size=(3000, 1500)), "speakerPhoto")

    assert image.size == (1000, 500)


@pytest.mark.parametrize("mode", ["RGB", "RGBA", "P"])
def test_image_that_is_reduced_in_strips_keeps_every_row(media, mode):
    content = BytesIO()
    Image.linear_gradient("L").resize((300, 3001)).convert(mode).save(content, "PNG")

    image = store_and_open(media, content.getvalue(), "speakerPhoto").convert("L")

    column = [image.getpixel((50, y)) for y in range(1000)]
    assert column == pytest.approx([y * 0.255 for y in range(1000)], abs=3)


def test_photo_with_a_damaged_exif_tag_is_stored_upright(media):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    # The tag's number becomes that of XResolution, which must be a fraction.
    damaged_exif = exif.tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    assert store_and_open(media, encode_test_image(exif=damaged_exif, dpi=(72, 72))).size == (
        40,
        60,
    )


def test_thumbnail_keeps_the_aspect_ratio(media):
    image = store_and_open(media, encode_test_image(size=(1000, 2000)), suffix="/thumbnail")

    assert image.size == (320, 640)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(11_000, 10_001), (20_000, 12_000), (1, 70_000)])
def test_oversized_image_is_refused(media, size):
    header = bytearray(encode_test_image("BMP"))
    header[18:26] = size[0].to_bytes(4, "little") + size[1].to_bytes(4, "little")

    assert get_error_code(post_media(media, content=bytes(header))) == "image_too_large"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", b"%PDF-1.7", encode_test_image(size=(900, 900))[:2000]],
    ids=["empty", "svg", "pdf", "truncated"],
)
def test_undecodable_image_is_refused_and_leaves_no_file(media, content):
    assert get_error_code(post_media(media, content=content)) == "unsupported_image"
    assert list_stored_files() == []
