from uuid import uuid4

import pytest

from tabuh.kuliah.tasks import extend_kuliah_series
from tests.support.client import get_error_code
from tests.support.kuliah import build_session, list_sessions, post_session, post_speaker
from tests.support.records import list_values, post_record, put_record, set_site_date


def post_series(client, **fields):
    body = build_session(**{"repeat": "weekly", "until": "2027-02-08", **fields})
    post_record(client, "/kuliah-series", **body)
    return list_sessions(client)


def get_following_path(session):
    return f"/kuliah-sessions/{session['id']}/following"


def put_following(client, session, **changes):
    return client.put(get_following_path(session), json={**session, **changes})


def get_values(client, field_name):
    return [session[field_name] for session in list_sessions(client)]


@pytest.mark.parametrize(
    ("repeat", "first_date", "until", "expected_dates"),
    [
        ("weekly", "2027-01-18", "2027-02-01", ["2027-01-18", "2027-01-25", "2027-02-01"]),
        ("monthly", "2027-01-18", "2027-04-18", ["2027-01-18", "2027-02-15", "2027-03-15"]),
        ("monthly", "2027-01-29", "2027-07-31", ["2027-01-29", "2027-04-30", "2027-07-30"]),
        ("monthlyLast", "2027-01-25", "2027-03-31", ["2027-01-25", "2027-02-22", "2027-03-29"]),
    ],
)
def test_series_creates_a_session_on_each_date(media, repeat, first_date, until, expected_dates):
    post_series(media, repeat=repeat, date=first_date, until=until)

    assert get_values(media, "date") == expected_dates


@pytest.mark.parametrize(
    "fields",
    [
        {"repeat": "weekly", "until": "2027-01-17"},
        {"repeat": "monthlyLast"},
        {"repeat": "weekly", "date": "2020-01-06"},
        {"repeat": "weekly", "speakerId": str(uuid4())},
    ],
)
def test_invalid_series_is_rejected(media, fields):
    assert media.post("/kuliah-series", json=build_session(**fields)).status_code == 422


def test_repeated_create_adds_no_sessions(media):
    series_id = str(uuid4())
    post_series(media, id=series_id)

    assert len(post_series(media, id=series_id)) == 4


def test_series_is_one_change_log_row(admin):
    post_series(admin)

    entities = list_values(admin, "/change-log", "entity")
    assert [name for name in entities if name.startswith("Kuliah")] == ["KuliahSeries"]


def test_session_edit_affects_that_date_only(media):
    sessions = post_series(media)

    put_record(media, "/kuliah-sessions", sessions[1], status="postponed")

    assert get_values(media, "status") == ["scheduled", "postponed", "scheduled", "scheduled"]


def test_following_edit_leaves_earlier_sessions(media):
    sessions = post_series(media, topic="old")

    put_following(media, sessions[1], topic="new")

    assert get_values(media, "topic") == ["old", "new", "new", "new"]


def test_following_edit_applies_the_status_to_that_date_only(media):
    sessions = post_series(media)

    put_following(media, sessions[2], topic="new", status="cancelled")

    assert get_values(media, "status") == ["scheduled", "scheduled", "cancelled", "scheduled"]


def test_following_edit_keeps_a_substitute_speaker_and_still_moves_the_time(media):
    sessions = post_series(media)
    substitute_id, successor_id = post_speaker(media)["id"], post_speaker(media)["id"]
    put_record(media, "/kuliah-sessions", sessions[2], speakerId=substitute_id)

    put_following(media, sessions[1], speakerId=successor_id, afterPrayer=None, startTime="09:00")

    assert get_values(media, "speakerId") == [None, successor_id, substitute_id, successor_id]
    assert get_values(media, "startTime") == [None, "09:00", "09:00", "09:00"]


def test_substitute_can_become_the_regular_speaker(media):
    sessions = post_series(media)
    speaker_id = post_speaker(media)["id"]
    session = put_record(media, "/kuliah-sessions", sessions[1], speakerId=speaker_id)

    media.put(f"{get_following_path(session)}?includesSpeaker=true", json=session)

    assert get_values(media, "speakerId") == [None, speaker_id, speaker_id, speaker_id]


def test_following_edit_makes_an_open_form_of_a_later_session_stale(media):
    sessions = post_series(media)
    put_following(media, sessions[0], topic="new")

    response = media.put(f"/kuliah-sessions/{sessions[1]['id']}", json=sessions[1])

    assert get_error_code(response) == "version_conflict"


def test_following_edit_of_a_single_session_is_rejected(media):
    assert put_following(media, post_session(media), topic="new").status_code == 422


def test_following_delete_leaves_earlier_sessions(media):
    sessions = post_series(media)

    media.delete(get_following_path(sessions[1]))

    assert get_values(media, "date") == ["2027-01-18"]


def test_following_restore_skips_a_separately_deleted_session(media):
    sessions = post_series(media)
    media.delete(f"/kuliah-sessions/{sessions[2]['id']}")
    media.delete(get_following_path(sessions[1]))

    media.post(f"{get_following_path(sessions[1])}/restore")

    assert get_values(media, "date") == ["2027-01-18", "2027-01-25", "2027-02-08"]


def test_open_ended_series_is_extended_with_its_latest_details(media, clock):
    sessions = post_series(media, until=None)
    put_following(media, sessions[1], topic="new")
    set_site_date(clock, "2027-02-01")

    extend_kuliah_series()
    extend_kuliah_series()

    added_sessions = list_sessions(media)[len(sessions) :]
    assert [(session["date"], session["topic"]) for session in added_sessions] == [
        ("2028-01-24", "new"),
        ("2028-01-31", "new"),
    ]


def test_stopped_series_is_not_extended(media, clock):
    sessions = post_series(media, until=None)
    media.delete(get_following_path(sessions[1]))
    set_site_date(clock, "2027-06-01")

    extend_kuliah_series()

    assert get_values(media, "date") == ["2027-01-18"]


def test_restored_series_is_extended_again(media, clock):
    sessions = post_series(media, until=None)
    media.delete(get_following_path(sessions[1]))
    media.post(f"{get_following_path(sessions[1])}/restore")
    set_site_date(clock, "2027-02-01")

    extend_kuliah_series()

    assert get_values(media, "date")[-1] == "2028-01-31"


def test_open_ended_series_stops_at_the_last_supported_year(media):
    sessions = post_series(media, date="2100-12-20", until=None)

    assert [session["date"] for session in sessions] == ["2100-12-20", "2100-12-27"]
