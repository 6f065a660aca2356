from uuid import uuid4

import pytest

from tabuh.timetables import saving
from tests.support.client import get_error_code
from tests.support.timetables import create_ready_import, create_row, list_sessions

ROW_FIELDS = {"date": "2027-01-11", "startText": "7:40 malam", "speakerName": "Ust. Faris Noh"}


@pytest.fixture
def saved_session(media):
    body = {"date": "2027-01-11", "topic": "Tahlil", "afterPrayer": "maghrib"}
    return media.post("/kuliah-sessions", json=body).json


def get_first_row(client, url):
    return client.get(url).json["rows"][0]


def resolve_clash(client, url, choice):
    body = {"rowIds": [get_first_row(client, url)["id"]], "choice": choice}
    return client.post(f"{url}/clash-resolutions", json=body)


def test_only_valid_rows_are_saved(media):
    url = create_ready_import(create_row(day=11), create_row(day=12, start_text="7:90"))

    result = media.post(f"{url}/save").json

    assert (result["savedCount"], result["leftOutCount"]) == (1, 1)
    assert [session["date"] for session in list_sessions(media)] == ["2027-01-11"]


def test_new_speaker_is_created_once(media):
    url = create_ready_import(
        create_row(day=11), create_row(day=12, speaker_name="Ustaz Hakim bin Daud")
    )

    media.post(f"{url}/save")

    assert [speaker["name"] for speaker in media.get("/speakers").json["items"]] == [
        "Ust. Hakim Daud"
    ]


def test_second_import_of_the_same_rows_adds_nothing(media):
    media.post(f"{create_ready_import(create_row(kitab_title='Fiqh Solat'))}/save")

    result = media.post(f"{create_ready_import(create_row(kitab_title='Fiqh Solat'))}/save").json

    assert (result["savedCount"], result["duplicateCount"]) == (0, 1)


def test_repeated_row_is_saved_once(media):
    assert (
        media.post(f"{create_ready_import(create_row(), create_row())}/save").json["savedCount"]
        == 1
    )


def test_failed_save_stores_nothing(media, monkeypatch):
    url = create_ready_import(create_row())
    monkeypatch.setattr(saving, "get_current_time", lambda: "not a timestamp")

    assert media.post(f"{url}/save").status_code >= 400
    assert (list_sessions(media), media.get("/speakers").json["items"]) == ([], [])


def test_default_prayer_applies_to_rows_without_a_start(media):
    url = create_ready_import(create_row(day=11), create_row(day=12, start_text="Isyak"))

    rows = media.put(url, json={"defaultPrayer": "subuh"}).json["rows"]

    assert [row["afterPrayer"] for row in rows] == ["subuh", "isyak"]


def test_chosen_month_dates_the_rows(media):
    url = create_ready_import(create_row(), month=None, year=None)

    assert media.put(url, json={"yearMonth": "2027-02"}).json["rows"][0]["date"] == "2027-02-11"


def test_corrected_row_is_saved(media):
    row = create_row(start_text="7:90", weekday=4)
    url = create_ready_import(row)
    media.put(f"{url}/rows/{row.id}", json=ROW_FIELDS)

    media.post(f"{url}/save")

    [session] = list_sessions(media)
    assert (session["startTime"], session["speaker"]["name"]) == ("19:40", "Ust. Faris Noh")


def test_row_can_be_added(media):
    url = create_ready_import(create_row(day=12))

    rows = media.put(f"{url}/rows/{uuid4()}", json=ROW_FIELDS).json["rows"]

    assert [row["date"] for row in rows] == ["2027-01-11", "2027-01-12"]


def test_edit_with_a_malformed_time_is_refused(media):
    row = create_row()

    response = media.put(
        f"{create_ready_import(row)}/rows/{row.id}", json={**ROW_FIELDS, "startText": "7:90"}
    )

    assert list(response.json["details"]["fields"]) == ["startText"]


def test_excluded_row_is_not_saved(media):
    row = create_row()
    url = create_ready_import(row)
    media.put(f"{url}/rows/{row.id}/exclusion", json={"isExcluded": True})

    assert media.post(f"{url}/save").json["savedCount"] == 0


@pytest.mark.parametrize(
    ("start_text", "errors"),
    [("Maghrib", ["clash"]), ("7:45 mlm", ["clash"]), ("Subuh", []), ("9:30 mlm", [])],
)
def test_saved_session_clashes_only_at_the_same_time(media, saved_session, start_text, errors):
    assert (
        get_first_row(media, create_ready_import(create_row(start_text=start_text)))["errors"]
        == errors
    )


def test_clash_that_arises_after_the_review_is_not_saved(media):
    url = create_ready_import(create_row())
    assert get_first_row(media, url)["errors"] == []
    media.post("/kuliah-sessions", json={"date": "2027-01-11", "afterPrayer": "maghrib"})

    assert media.post(f"{url}/save").json["savedCount"] == 0


def test_row_replaces_the_clashing_session(media, saved_session):
    url = create_ready_import(create_row())
    resolve_clash(media, url, "replace")

    assert media.post(f"{url}/save").json["replacedCount"] == 1
    assert [session["speaker"]["name"] for session in list_sessions(media)] == ["Ust. Hakim Daud"]


def test_both_clashing_sessions_can_be_kept(media, saved_session):
    url = create_ready_import(create_row())
    resolve_clash(media, url, "keepBoth")

    media.post(f"{url}/save")

    assert len(list_sessions(media)) == 2


def test_two_rows_at_one_time_have_a_warning(media):
    url = create_ready_import(create_row(), create_row(speaker_name="Ust. Faris Noh"))

    assert media.get(url).json["rows"][1]["warnings"] == ["same_start"]


def test_unknown_row_is_not_found(media):
    response = media.put(
        f"{create_ready_import()}/rows/{uuid4()}/exclusion", json={"isExcluded": True}
    )

    assert get_error_code(response) == "not_found"
