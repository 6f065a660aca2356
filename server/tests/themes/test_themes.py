from uuid import uuid4

import pytest

from tests.support.announcements import post_announcement
from tests.support.client import get_error_code
from tests.support.media import upload_media


def get_theme(client, base):
    return next(theme for theme in client.get("/themes").json["items"] if theme["base"] == base)


def apply_theme(client, base, **fields):
    theme = get_theme(client, base)
    return client.put(f"/themes/{theme['id']}", json=theme | fields)


def test_new_site_has_six_themes_with_mihrab_active(media):
    themes = media.get("/themes").json

    assert len(themes["items"]) == 6
    assert themes["activeThemeId"] == get_theme(media, "mihrab")["id"]


def test_applied_theme_reaches_the_tv(media, display):
    apply_theme(media, "songket", colours={"accent": "#FF8800"}, font="archivo")

    theme = display.get("/display/settings").json["theme"]

    assert (theme["base"], theme["font"]) == ("songket", "archivo")
    assert theme["colours"] == {"background": None, "text": None, "accent": "#FF8800"}


def test_theme_keeps_its_changes_while_another_is_active(media):
    apply_theme(media, "bar", font="sora")

    apply_theme(media, "paper")

    assert get_theme(media, "bar")["font"] == "sora"


@pytest.mark.parametrize("colour", ["red", "#FFF", "#12345G", "#000000; display: none"])
def test_colour_must_be_six_hexadecimal_digits(media, colour):
    assert apply_theme(media, "bar", colours={"text": colour}).status_code == 422


def test_background_photo_is_stored(media):
    key = upload_media(media, "themeBackground")

    assert apply_theme(media, "bar", backgroundKey=key).json["backgroundKey"] == key


def test_missing_background_leaves_the_active_theme_unchanged(media, display):
    response = apply_theme(media, "bar", backgroundKey=str(uuid4()))

    assert get_error_code(response) == "media_missing"
    assert display.get("/display/settings").json["theme"]["base"] == "mihrab"


def test_stale_theme_version_is_refused(media):
    apply_theme(media, "bar", font="sora")

    assert apply_theme(media, "bar", version=1).status_code == 409


def test_unknown_theme_is_not_found(media):
    assert media.put(f"/themes/{uuid4()}", json=get_theme(media, "bar")).status_code == 404


def test_preview_leaves_out_announcements_that_hide_the_theme(media):
    post_announcement(media, title="Biasa")
    post_announcement(media, title="Segera", urgent=True)

    announcements = media.get("/theme-preview").json["announcements"]["items"]

    assert [announcement["title"] for announcement in announcements] == ["Biasa"]


def test_preview_fields_match_the_display_routes(media, display):
    preview = media.get("/theme-preview").json

    for name in preview.keys() - {"status"}:
        assert preview[name] == display.get(f"/display/{name}").json
