import unicodedata

import pytest

from tests.support.client import get_error_code


def list_field(client, path, field_name):
    return [item[field_name] for item in client.get(path).json["items"]]


@pytest.mark.parametrize(("path", "fields"), [("/tickers", {}), ("/cards", {"kind": "zikir"})])
def test_tv_receives_only_active_items_oldest_first(media, display, path, fields):
    for text, is_active in [("first", True), ("hidden", False), ("second", True)]:
        media.post(path, json={"text": text, "active": is_active, **fields})

    assert list_field(display, f"/display{path}", "text") == ["first", "second"]


def test_pages_list_active_items_before_hidden_ones(media):
    for text, is_active in [("active", True), ("hidden", False)]:
        media.post("/tickers", json={"text": text, "active": is_active})

    first_page = media.get("/tickers?limit=1").json

    assert first_page["items"][0]["text"] == "active"
    assert list_field(media, f"/tickers?cursor={first_page['nextCursor']}", "text") == ["hidden"]


def test_pasted_line_breaks_become_spaces_in_a_ticker(media):
    response = media.post("/tickers", json={"text": "Kelas mengaji \r\n\r\nmalam ini"})

    assert response.json["text"] == "Kelas mengaji malam ini"


def test_ticker_of_only_separator_characters_is_rejected(media):
    assert media.post("/tickers", json={"text": "\x1c\x1e"}).status_code == 422


def test_arabic_text_is_not_normalized(media, display):
    # Beh, shadda, fatha: normalization would put the fatha first.
    arabic_text = "\u0628\u0651\u064e"
    assert unicodedata.normalize("NFC", arabic_text) != arabic_text

    media.post("/cards", json={"kind": "quran", "arabicText": arabic_text})

    assert list_field(display, "/display/cards", "arabicText") == [arabic_text]


def test_card_without_any_text_is_refused(media):
    response = media.post("/cards", json={"kind": "hadith", "text": " ", "reference": "Muslim"})

    assert get_error_code(response) == "invalid_request"


def test_tv_receives_world_clocks(media, display):
    media.post("/world-clocks", json={"label": "Makkah", "tz": "Asia/Riyadh"})

    assert list_field(display, "/display/world-clocks", "tz") == ["Asia/Riyadh"]


@pytest.mark.parametrize("tz", ["Asia/Makkah", "Asia", "localtime", "Factory"])
def test_unknown_time_zone_is_refused(media, tz):
    response = media.post("/world-clocks", json={"label": "Makkah", "tz": tz})

    assert list(response.json["details"]["fields"]) == ["tz"]
