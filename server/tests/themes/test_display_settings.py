import pytest

from tabuh.themes.models import SlideKind

CARDS = {"kind": "cards", "enabled": False, "durationSec": 30}


def put_settings(client, **fields):
    return client.put("/display-settings", json=client.get("/display-settings").json | fields)


def test_only_tasks_are_off_by_default(display):
    slides = display.get("/display/settings").json["slides"]

    assert [slide["kind"] for slide in slides if not slide["enabled"]] == ["tasks"]


def test_saved_order_reaches_the_tv(media, display):
    slides = media.get("/display-settings").json["slides"][::-1]

    put_settings(media, slides=slides)

    assert display.get("/display/settings").json["slides"] == slides


def test_omitted_kinds_follow_the_stored_ones(media):
    slides = put_settings(media, slides=[CARDS]).json["slides"]

    assert slides[0] == CARDS
    assert sorted(slide["kind"] for slide in slides) == sorted(SlideKind)


def test_repeated_kind_is_refused(media):
    assert put_settings(media, slides=[CARDS, CARDS]).status_code == 422


@pytest.mark.parametrize("duration_sec", [4, 121])
def test_duration_outside_the_limits_is_refused(media, duration_sec):
    assert put_settings(media, slides=[CARDS | {"durationSec": duration_sec}]).status_code == 422
