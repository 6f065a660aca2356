import pytest

from tests.support.kuliah import build_session, post_session
from tests.support.records import list_values, post_record, set_site_date


@pytest.fixture
def suspension(media):
    fields = {"startDate": "2027-01-18", "endDate": "2027-01-19", "reason": "Ramadan"}
    return post_record(media, "/kuliah-suspensions", **fields)


def test_suspension_covers_both_of_its_end_dates(media, suspension):
    for day in range(17, 21):
        post_session(media, date=f"2027-01-{day}")

    assert list_values(media, "/kuliah-sessions", "isSuspended") == [False, True, True, False]


def test_deleting_a_suspension_resumes_its_sessions(media, suspension):
    post_session(media)

    media.delete(f"/kuliah-suspensions/{suspension['id']}")

    assert list_values(media, "/kuliah-sessions", "isSuspended") == [False]


def test_display_receives_only_the_sessions_that_ignore_the_suspension(media, display, suspension):
    post_session(media, topic="suspended")
    post_session(media, topic="tazkirah", ignoresSuspension=True)

    kuliah = display.get("/display/kuliah").json

    assert [session["topic"] for session in kuliah["sessions"]] == ["tazkirah"]
    assert kuliah["suspensions"] == [suspension]


def test_series_can_ignore_the_suspension(media, suspension):
    fields = build_session(repeat="weekly", until="2027-01-18", ignoresSuspension=True)
    post_record(media, "/kuliah-series", **fields)

    assert list_values(media, "/kuliah-sessions", "isSuspended") == [False]


def test_ended_suspension_leaves_the_display(display, clock, suspension):
    set_site_date(clock, "2027-01-20")

    assert display.get("/display/kuliah").json["suspensions"] == []


def test_end_before_start_is_rejected(media):
    fields = {"startDate": "2027-01-18", "endDate": "2027-01-17"}

    assert media.post("/kuliah-suspensions", json=fields).status_code == 422
