from datetime import time

import pytest

from tests.support.records import list_values, post_record, set_site_date


def post_programme(client, title, date, **fields):
    return post_record(client, "/programmes", title=title, date=date, **fields)


@pytest.mark.parametrize(
    ("site_date", "site_time", "expected_titles"),
    [("2027-01-10", time(23, 58), ["Iftar"]), ("2027-01-11", time(0, 1), [])],
)
def test_programme_leaves_the_display_at_the_sites_midnight(
    media, display, clock, site_date, site_time, expected_titles
):
    post_programme(media, "Iftar", "2027-01-10")
    set_site_date(clock, site_date, site_time)

    assert list_values(display, "/display/programmes", "title") == expected_titles


def test_programmes_of_one_day_sort_by_start(media):
    post_programme(media, "night", "2027-02-01", afterPrayer="isyak")
    post_programme(media, "morning", "2027-02-01", time="08:00")
    post_programme(media, "all day", "2027-02-01")

    assert list_values(media, "/programmes", "title") == ["all day", "morning", "night"]


def test_ended_period_lists_the_latest_first(media, clock):
    set_site_date(clock, "2027-01-10")
    post_programme(media, "old", "2026-12-01")
    post_programme(media, "recent", "2027-01-09")
    post_programme(media, "today", "2027-01-10")

    assert list_values(media, "/programmes?period=ended", "title") == ["recent", "old"]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"date": "2027-02-30"},
        {"time": "8pm"},
        {"time": "20:00", "afterPrayer": "isyak"},
    ],
)
def test_invalid_programme_is_rejected(media, fields):
    body = {"title": "Iftar", "date": "2027-02-10", **fields}

    assert media.post("/programmes", json=body).status_code == 422
