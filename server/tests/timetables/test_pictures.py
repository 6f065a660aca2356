from unittest.mock import Mock

import numpy as np
import pytest
from PIL import Image, ImageDraw

from tabuh.timetables.reader import recognition
from tabuh.timetables.reader.geometry import Box
from tabuh.timetables.reader.pages import read_picture
from tabuh.timetables.reader.text_detection import TextRegion
from tests.support.timetables import FIXTURE_DIRECTORY

EXPECTED_DAYS = [11, 13, 15, 16, 17]
FULL_PAGE = [(0, 0), (1, 0), (1, 1), (0, 1)]


@pytest.fixture
def photo():
    with Image.open(FIXTURE_DIRECTORY / "malformed-time.jpg") as image:
        return image.convert("RGB")


def read_days(image, corners=None):
    return [entry.day for entry in read_picture(image, 0, corners).entries]


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_rotated_photo_is_read(photo, angle):
    assert read_days(photo.rotate(angle, expand=True)) == EXPECTED_DAYS


def test_sideways_photo_with_marked_corners_is_read(photo):
    assert read_days(photo.rotate(90, expand=True), FULL_PAGE) == EXPECTED_DAYS


def test_striped_background_does_not_set_the_direction_of_the_text(photo):
    stripes = np.random.default_rng(0).integers(40, 200, (300, 1), np.uint8)
    background = Image.fromarray(stripes).resize((2600, 2000)).rotate(9).convert("RGB")
    background = background.crop((300, 250, 2300, 1750))
    background.paste(photo, (360, 270))

    assert read_days(background) == EXPECTED_DAYS


def test_short_bold_word_is_not_discarded_as_noise():
    image = Image.new("L", (240, 120), "white")
    ImageDraw.Draw(image).text(
        (120, 60), "Musa", "black", font_size=64, anchor="mm", stroke_width=3
    )
    region = TextRegion(Box(13, 11, 59, 26), is_light=False, glyph_count=4)

    words = recognition.recognize_words(np.asarray(image.resize((72, 36))), [region])

    assert [word.text for word in words] == ["Musa"]


def test_noise_is_rejected_without_ocr(monkeypatch):
    run_tesseract = Mock()
    monkeypatch.setattr(recognition, "run_tesseract", run_tesseract)
    noise = Image.fromarray(np.random.default_rng(0).integers(0, 256, (960, 1280, 3), np.uint8))

    assert read_picture(noise, 0, None) is None
    run_tesseract.assert_not_called()
