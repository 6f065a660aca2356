"""Prints a timetable with Chromium and converts it to the file that a user would upload."""

import subprocess
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory
from typing import Literal

import cv2
import numpy as np
import pypdfium2
from PIL import Image

from tabuh_dev.timetables import layouts
from tabuh_dev.timetables.content import ExpectedSession, create_sessions
from tabuh_dev.timetables.distortions import Pixels, create_homography, simulate_photo
from tabuh_dev.timetables.layouts import GRID_BOX, PAGE_HEIGHT, PAGE_WIDTH, LayoutInput
from tabuh_dev.timetables.profiles import Distortions, Profile
from tabuh_dev.timetables.row_layout import ROWS_PER_PAGE, render_row_table

NODE_MODULES = Path(__file__).resolve().parents[4] / "node_modules"
FONT_DIRECTORY = NODE_MODULES / "@fontsource"
PRINT_SCRIPT_PATH = Path(__file__).with_name("print-pdf.ts")
POSTER_WIDTH = 980
# A finger places a corner within this fraction of the image size.
CORNER_ERROR = 0.008

Medium = Literal["pdf", "screen_photo", "paper_photo", "png"]


@dataclass(frozen=True)
class Form:
    name: str
    render: Callable[[LayoutInput], str]
    medium: Medium


FORMS = {
    form.name: form
    for form in (
        Form("text-grid-pdf", layouts.render_text_grid, "pdf"),
        Form("designed-poster-pdf", layouts.render_designed_poster, "pdf"),
        Form("row-table-pdf", render_row_table, "pdf"),
        Form("ruled-grid-photo", layouts.render_ruled_grid, "screen_photo"),
        Form("row-table-photo", render_row_table, "paper_photo"),
        Form("card-poster-png", layouts.render_card_poster, "png"),
        Form("designed-poster-png", layouts.render_designed_poster, "png"),
    )
}


@dataclass(frozen=True)
class GeneratedTimetable:
    path: Path
    sessions: list[ExpectedSession]
    # Where a user would drag a poster's grid corners, as fractions of the image size.
    corners: list[tuple[float, float]]


def require_font(font: str) -> None:
    """Chromium substitutes a missing font silently, which would change what is measured."""
    if not (FONT_DIRECTORY / font).is_dir() and not subprocess.check_output(["fc-list", font]):
        raise LookupError(f"font {font!r} is neither a @fontsource package nor a system font.")


def create_font_style(font: str) -> str:
    files = {
        weight: FONT_DIRECTORY / font / "files" / f"{font}-latin-{weight}-normal.woff2"
        for weight in (400, 700)
    }
    faces = "".join(
        f"@font-face {{ font-family: '{font}'; font-weight: {weight}; src: url({path.as_uri()}) }}"
        for weight, path in files.items()
        if path.exists()
    )
    return f"{faces} body {{ font-family: '{font}' }}"


def print_pdf(body: str, font: str, output_path: Path) -> None:
    require_font(font)
    with TemporaryDirectory() as directory:
        page_path = Path(directory) / "timetable.html"
        style = layouts.BASE_STYLE + create_font_style(font)
        page_path.write_text(f"<!doctype html><meta charset=utf-8><style>{style}</style>{body}")
        command = [NODE_MODULES / ".bin" / "tsx", PRINT_SCRIPT_PATH, page_path, output_path]
        subprocess.run(command, check=True)


def render_first_page(pdf_path: Path, width: int) -> Image.Image:
    with pypdfium2.PdfDocument(pdf_path) as document:
        page = document[0]
        image: Image.Image = page.render(scale=width / page.get_width()).to_pil().convert("RGB")
        return image


def save_photo(pdf_path: Path, distortions: Distortions, seed: int, is_screen: bool) -> Path:
    generator = np.random.default_rng(seed)
    page: Pixels = np.asarray(render_first_page(pdf_path, 2 * PAGE_WIDTH), np.float32)
    homography = create_homography(generator, distortions, page.shape[1], page.shape[0])
    photo = simulate_photo(page, homography, generator, distortions, is_screen)
    photo_path = pdf_path.with_suffix(".jpg")
    Image.fromarray(photo.clip(0, 255).astype(np.uint8)).save(
        photo_path, quality=distortions.photo_jpeg_quality
    )
    return photo_path


def save_poster(pdf_path: Path, distortions: Distortions) -> Path:
    page = render_first_page(pdf_path, 2 * POSTER_WIDTH).reduce(2)
    if quality := distortions.poster_jpeg_quality:
        _, encoded = cv2.imencode(".jpg", np.asarray(page), [cv2.IMWRITE_JPEG_QUALITY, quality])
        page = Image.fromarray(np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR)))
    page.save(pdf_path.with_suffix(".png"))
    return pdf_path.with_suffix(".png")


def simulate_dragged_corners(random: Random) -> list[tuple[float, float]]:
    left, top, right, bottom = GRID_BOX
    return [
        (
            x / PAGE_WIDTH + random.uniform(-CORNER_ERROR, CORNER_ERROR),
            y / PAGE_HEIGHT + random.uniform(-CORNER_ERROR, CORNER_ERROR),
        )
        for x, y in ((left, top), (right, top), (right, bottom), (left, bottom))
    ]


def generate_timetable(
    form: Form, profile: Profile, index: int, output_directory: Path
) -> GeneratedTimetable:
    """Write timetable number index of the profile. A PDF in output_directory is reused."""
    seed = profile.first_seed + index
    random = Random(f"{form.name}:{seed}")
    month = date(random.choice((2026, 2027)), random.randint(1, 12), 1)
    sessions = create_sessions(random, profile, month)
    if form.medium == "paper_photo":
        sessions = sessions[:ROWS_PER_PAGE]
    body = form.render(LayoutInput(random, month, sessions, random.choice(profile.colors)))
    path = output_directory / f"{form.name}-{seed}.pdf"
    if not path.exists():
        print_pdf(body, profile.fonts[index % len(profile.fonts)], path)
    if form.medium == "png":
        path = save_poster(path, profile.distortions)
    elif form.medium != "pdf":
        path = save_photo(path, profile.distortions, seed, is_screen=form.medium == "screen_photo")
    return GeneratedTimetable(path, sessions, simulate_dragged_corners(random))
