"""Sample pictures, drawn in code."""

import math
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageDraw, ImageFont, ImageOps

from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file, store_media_file
from tabuh.media.storage import TEMPORARY_DIRECTORY_NAME, get_media_directory
from tabuh.settings import SERVER_DIRECTORY

FONT_PATH = (
    SERVER_DIRECTORY.parent / "node_modules/@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf"
)
GOLD = "#F0D584"


@dataclass(frozen=True)
class PosterDesign:
    title: str
    caption: str
    top_color: str
    bottom_color: str
    size: tuple[int, int] = (1920, 1080)


def build_star(x: float, y: float, radius: float) -> list[tuple[float, float]]:
    radii = [radius, radius * 0.765] * 8
    angles = [index * math.pi / 8 for index in range(16)]
    return [(x + r * math.sin(a), y + r * math.cos(a)) for r, a in zip(radii, angles, strict=True)]


def draw_poster(design: PosterDesign) -> Image.Image:
    width, height = design.size
    gradient = Image.linear_gradient("L").resize(design.size)
    image = ImageOps.colorize(gradient, design.top_color, design.bottom_color)
    draw = ImageDraw.Draw(image, "RGBA")
    for x in range(0, width + 1, 120):
        for y in range(0, height + 1, 120):
            draw.line(build_star(x, y, 60), fill=(255, 255, 255, 22), width=2)
    draw.rounded_rectangle((48, 48, width - 48, height - 48), 36, outline=GOLD, width=5)
    draw.polygon(build_star(width / 2, height * 0.22, 72), fill=GOLD)
    title_font, caption_font = (ImageFont.truetype(FONT_PATH, size) for size in (150, 54))
    title = "\n".join(design.title.rsplit(" ", 1))
    draw.text((width / 2, height * 0.5), title, "white", title_font, "mm", 24, "center")
    draw.text((width / 2, height * 0.78), design.caption, GOLD, caption_font, "mm")
    return image


def draw_logo() -> Image.Image:
    image = Image.new("RGBA", (800, 800))
    draw = ImageDraw.Draw(image)
    draw.polygon(build_star(400, 400, 396), fill=GOLD)
    draw.circle((400, 400), 270, fill="#0F5B45")
    draw.circle((400, 400), 180, fill=GOLD)
    draw.circle((455, 370), 150, fill="#0F5B45")
    draw.polygon(build_star(480, 360, 56), fill=GOLD)
    return image


def draw_qr_code(text: str) -> Image.Image:
    import cv2

    modules = Image.fromarray(cv2.QRCodeEncoder.create().encode(text))
    return modules.resize((modules.width * 24, modules.height * 24), Image.Resampling.NEAREST)


def get_scratch_path(name: str) -> Path:
    return get_media_directory(TEMPORARY_DIRECTORY_NAME) / name


def store_picture(image: Image.Image, purpose: MediaPurpose) -> UUID:
    """Return the key of an attached file."""
    path = get_scratch_path("sample.png")
    image.save(path, compress_level=0)
    media_key = store_media_file(purpose, path).id
    path.unlink()
    attach_media_file(media_key, purpose, "key")
    return media_key
