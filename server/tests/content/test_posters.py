from uuid import uuid4

import pytest

from tests.support.announcements import list_titles
from tests.support.client import get_error_code
from tests.support.media import build_poster, post_poster, upload_media


def test_tv_receives_current_and_scheduled_posters_in_start_order(media, display):
    post_poster(media, title="scheduled", start_hours=5)
    post_poster(media, title="current")
    post_poster(media, title="ended", start_hours=-9, end_hours=-1)

    assert list_titles(display, "/display/posters") == ["current", "scheduled"]


def test_ended_posters_are_listed_latest_first(media):
    post_poster(media, title="earlier", start_hours=-9, end_hours=-5)
    post_poster(media, title="later", start_hours=-8, end_hours=-1)
    post_poster(media, title="current")

    assert list_titles(media, "/posters?period=ended") == ["later", "earlier"]


@pytest.mark.parametrize("fields", [{"durationSec": 4}, {"durationSec": 121}, {"end_hours": -2}])
def test_invalid_poster_is_refused(media, fields):
    response = media.post("/posters", json=build_poster(upload_media(media), **fields))

    assert get_error_code(response) == "invalid_request"


def test_unknown_image_is_refused(media):
    response = media.post("/posters", json=build_poster(str(uuid4())))

    assert get_error_code(response) == "media_missing"


def test_finance_photo_cannot_become_a_poster(admin):
    response = admin.post("/posters", json=build_poster(upload_media(admin, "financePhoto")))

    assert get_error_code(response) == "media_missing"
