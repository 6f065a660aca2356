import pytest

from tabuh.access.permissions import Role
from tests.support.client import get_error_code
from tests.support.kuliah import build_session, list_sessions, post_session, post_speaker
from tests.support.media import upload_media
from tests.support.records import list_values, post_record, put_record, set_site_date


def test_session_embeds_its_speaker_and_kitab(media):
    speaker = post_speaker(media)
    kitab = post_record(media, "/kitabs", title="Bidayatul Hidayah")

    session = post_session(media, speakerId=speaker["id"], kitabId=kitab["id"])

    assert (session["speaker"], session["kitab"]) == (speaker, kitab)


@pytest.mark.parametrize(
    "fields",
    [
        {"afterPrayer": None},
        {"startTime": "09:00"},
        {"endTime": "21:00"},
        {"afterPrayer": "syuruk"},
        {"afterPrayer": None, "startTime": "7:90"},
        {"afterPrayer": None, "startTime": "24:00"},
        {"afterPrayer": None, "startTime": "09:00", "endTime": "09:00"},
        {"speakerId": "7b0e7b55-51b5-4a4e-9c59-3f6f3f1d7a10"},
        {"kitabId": "7b0e7b55-51b5-4a4e-9c59-3f6f3f1d7a10"},
    ],
)
def test_invalid_session_is_rejected(media, fields):
    response = media.post("/kuliah-sessions", json=build_session(**fields))

    assert response.status_code == 422
    assert list_sessions(media) == []


def test_clock_times_and_prayers_sort_together_across_pages(media):
    post_session(media, topic="isyak", afterPrayer="isyak")
    post_session(media, topic="morning", afterPrayer=None, startTime="09:00")
    post_session(media, topic="subuh", afterPrayer="subuh")

    first_page = media.get("/kuliah-sessions?limit=2").json
    second_page = media.get(f"/kuliah-sessions?cursor={first_page['nextCursor']}").json

    topics = [item["topic"] for item in first_page["items"] + second_page["items"]]
    assert topics == ["subuh", "morning", "isyak"]


def test_date_range_includes_both_ends(media):
    for day in range(17, 21):
        post_session(media, date=f"2027-01-{day}")

    dates = list_values(media, "/kuliah-sessions?from=2027-01-18&to=2027-01-19", "date")

    assert dates == ["2027-01-18", "2027-01-19"]


def test_update_returns_the_new_speaker(media):
    session = post_session(media, speakerId=post_speaker(media)["id"])
    substitute = post_speaker(media, "Ustaz Zaidi Omar")

    updated = put_record(media, "/kuliah-sessions", session, speakerId=substitute["id"])

    assert updated["speaker"] == substitute


def test_live_role_reads_sessions_but_cannot_write(media, enroll_client):
    post_session(media)
    live = enroll_client(Role.LIVE)

    assert len(list_sessions(live)) == 1
    assert live.post("/kuliah-sessions", json=build_session()).status_code == 403


@pytest.mark.parametrize(
    ("path", "fields", "reference"),
    [("/speakers", {"name": "Ustaz"}, "speakerId"), ("/kitabs", {"title": "Kitab"}, "kitabId")],
)
def test_record_of_an_upcoming_session_cannot_be_deleted(media, path, fields, reference):
    record = post_record(media, path, **fields)
    post_session(media, **{reference: record["id"]})

    response = media.delete(f"{path}/{record['id']}")

    assert get_error_code(response) == "used_by_kuliah"
    assert list_values(media, path, "id") == [record["id"]]


def test_past_session_keeps_a_deleted_speaker(media, clock):
    speaker = post_speaker(media)
    session = post_session(media, speakerId=speaker["id"])
    set_site_date(clock, "2027-01-19")
    assert media.delete(f"/speakers/{speaker['id']}").status_code == 204

    updated = put_record(media, "/kuliah-sessions", session, topic="Tafsir")

    assert updated["speaker"]["name"] == speaker["name"]


def test_tv_can_read_a_speakers_photo(media, display):
    photo_key = upload_media(media, "speakerPhoto")
    speaker = post_record(media, "/speakers", name="Ustaz Hakim Daud", photoKey=photo_key)

    assert display.get(f"/media/{speaker['photoKey']}").status_code == 200


def test_photo_uploaded_for_another_purpose_is_refused(media):
    fields = {"name": "Ustaz Hakim Daud", "photoKey": upload_media(media, "poster")}

    assert get_error_code(media.post("/speakers", json=fields)) == "media_missing"


def test_speakers_sort_by_name_ignoring_case(media):
    for name in ["Zaidi", "amirul", "Hakim"]:
        post_speaker(media, name)

    assert list_values(media, "/speakers", "name") == ["amirul", "Hakim", "Zaidi"]


def test_display_receives_postponed_sessions_but_no_past_or_deleted_ones(media, display):
    post_session(media, topic="past", date="2027-01-09")
    post_session(media, topic="today", date="2027-01-10")
    post_session(media, topic="postponed", status="postponed")
    media.delete(f"/kuliah-sessions/{post_session(media, topic='deleted')['id']}")

    sessions = display.get("/display/kuliah").json["sessions"]

    assert [session["topic"] for session in sessions] == ["today", "postponed"]
