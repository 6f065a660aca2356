import re
from contextlib import suppress

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tabuh.clients import get_clients
from tabuh.videos.links import InvalidVideoLinkError, parse_youtube_id
from tests.support.client import get_error_code

YOUTUBE_ID = "aB3_dE6-gH9"
WATCH_URL = f"https://www.youtube.com/watch?v={YOUTUBE_ID}"


def inspect_with_reply(client, handle_request):
    get_clients().youtube = httpx.Client(transport=httpx.MockTransport(handle_request))
    return client.get("/video-link", query_string={"url": f"youtu.be/{YOUTUBE_ID}"})


@pytest.mark.parametrize(
    "template",
    [
        "https://www.youtube.com/watch?v={}",
        "http://m.youtube.com/watch?app=desktop&v={}&list=PL1&t=4s",
        "https://youtu.be/{}?si=x-Y_z",
        "Youtube.com/shorts/{}",
        "https://www.youtube.com/live/{}?feature=share",
        "https://www.youtube-nocookie.com/embed/{}",
        "Jom tonton:\nhttps://youtu.be/{}.",
        "\u200fhttps://youtu.be/{}\u200e",
    ],
)
def test_link_form_is_recognized(template):
    assert parse_youtube_id(template.format(YOUTUBE_ID)) == YOUTUBE_ID


@pytest.mark.parametrize(
    "template",
    [
        "{}",
        "https://example.org/watch?v={}",
        "https://notyoutube.com/watch?v={}",
        "https://youtube.com.example.org/watch?v={}",
        "https://example.org/youtu.be/{}",
        "https://youtu.be/{}x",
        "https://www.youtube.com/@surau",
        "https://www.youtube.com/playlist?list={}",
        "https://www.youtube.com/embed/videoseries?list={}",
    ],
)
def test_text_that_names_no_youtube_video_is_refused(template):
    with pytest.raises(InvalidVideoLinkError):
        parse_youtube_id(template.format(YOUTUBE_ID))


@given(st.sampled_from(["", "youtu.be/", "https://youtube.com/watch?v="]), st.text())
def test_any_text_gives_a_valid_id_or_a_refusal(prefix, text):
    with suppress(InvalidVideoLinkError):
        assert re.fullmatch(r"[A-Za-z0-9_-]{11}", parse_youtube_id(prefix + text))


def test_saved_link_reaches_the_tv_without_tracking_parameters(media, display):
    media.post("/videos", json={"source": "link", "url": f"https://youtu.be/{YOUTUBE_ID}?si=1"})

    [video] = display.get("/display/videos").json["items"]

    assert (video["url"], video["youtubeId"]) == (WATCH_URL, YOUTUBE_ID)


def test_invalid_link_is_not_saved(media):
    response = media.post("/videos", json={"source": "link", "url": "https://example.org/a.mp4"})

    assert get_error_code(response) == "invalid_video_link"


def test_inspection_returns_the_title(media):
    response = inspect_with_reply(media, lambda _: httpx.Response(200, json={"title": "Tazkirah"}))

    assert response.json == {"url": WATCH_URL, "youtubeId": YOUTUBE_ID, "title": "Tazkirah"}


@pytest.mark.parametrize("status", [400, 401, 403, 404])
def test_inspection_refuses_a_video_that_cannot_be_embedded(media, status):
    response = inspect_with_reply(media, lambda _: httpx.Response(status))

    assert get_error_code(response) == "video_unavailable"


@pytest.mark.parametrize("status", [200, 429, 503])
def test_inspection_accepts_the_link_when_the_reply_is_not_oembed(media, status):
    response = inspect_with_reply(media, lambda _: httpx.Response(status, text="<html>"))

    assert response.json["title"] is None


def test_inspection_accepts_the_link_without_internet(media):
    def refuse_connection(_request):
        raise httpx.ConnectError("Network is unreachable")

    assert inspect_with_reply(media, refuse_connection).json["youtubeId"] == YOUTUBE_ID
