from datetime import UTC, datetime, timedelta

import pytest

from tabuh.access.permissions import Role
from tests.support.client import get_error_code
from tests.support.media import encode_with_ffmpeg, upload_media
from tests.support.prayer import (
    NOW,
    build_table,
    get_day,
    select_district,
    update_settings,
    upload_table,
)

OFFSETS = {"subuh": 15, "zohor": 10, "asar": 10, "maghrib": 5, "isyak": 10}
SILENT_ALARMS = dict.fromkeys(("syuruk", "isyraq", "dhuha", "azan", "iqamah"), "none")


@pytest.fixture
def uploaded_year(admin):
    select_district(admin)
    upload_table(admin, build_table())


def count_minutes_after_syuruk(day, field):
    syuruk, time = (datetime.fromisoformat(f"{day['date']}T{day[n]}") for n in ("syuruk", field))
    return (time - syuruk) / timedelta(minutes=1)


def test_site_without_a_location_has_no_times(display, clock):
    schedule = display.get("/display/prayer").json

    assert (schedule["days"], schedule["firstMissingDate"]) == ([], "2027-01-10")


def test_schedule_covers_this_month_and_two_more(display, uploaded_year):
    schedule = display.get("/display/prayer").json

    assert [schedule["days"][index]["date"] for index in (0, -1)] == ["2027-01-01", "2027-03-13"]
    assert schedule["firstMissingDate"] == "2028-01-01"


def test_every_role_reads_the_schedule_and_only_the_administrator_edits(
    enroll_client, uploaded_year
):
    clients = {role: enroll_client(role) for role in Role}

    assert all(client.get("/prayer/schedule").json["days"] for client in clients.values())
    editors = [role for role, client in clients.items() if select_district(client).json.get("zone")]
    assert editors == [Role.ADMIN]


def test_times_of_the_previous_zone_are_not_shown(admin, uploaded_year):
    select_district(admin, "SWK12", "Kuching")

    assert get_day(admin, "2027-01-10") is None


def test_district_of_another_zone_is_refused(admin):
    assert get_error_code(select_district(admin, "SWK08", "Kuching")) == "invalid_request"


def test_dhuha_offset_replaces_the_published_dhuha(admin, uploaded_year):
    update_settings(admin, dhuhaOffsetMin=28)

    assert count_minutes_after_syuruk(get_day(admin, "2027-01-10"), "dhuha") == 28


@pytest.mark.parametrize(("dhuha_offset", "expected_minutes"), [(None, 16), (15, 15)])
def test_isyraq_is_never_after_dhuha(admin, uploaded_year, dhuha_offset, expected_minutes):
    update_settings(admin, dhuhaOffsetMin=dhuha_offset)

    assert count_minutes_after_syuruk(get_day(admin, "2027-01-10"), "isyraq") == expected_minutes


def test_hijri_adjustment_shifts_an_unpublished_date(admin, uploaded_year):
    update_settings(admin, hijriAdjustmentDays=-1)

    assert get_day(admin, "2027-02-09")["hijriDate"] == "1448-09-01"


def test_published_hijri_date_survives_an_upload_and_an_adjustment(admin, run_jobs):
    select_district(admin)
    run_jobs()
    upload_table(admin, build_table(shift_minutes=1))

    update_settings(admin, hijriAdjustmentDays=-1)

    assert get_day(admin, "2027-02-08")["hijriDate"] == "1448-09-01"


@pytest.mark.parametrize(("offset", "expected_status"), [(-1, 422), (0, 200), (60, 200), (61, 422)])
def test_iqamah_offset_is_0_to_60(admin, offset, expected_status):
    response = update_settings(admin, iqamahMin=OFFSETS | {"asar": offset})

    assert response.status_code == expected_status


def test_date_range_is_limited(admin):
    assert admin.get("/prayer/days?from=2020-01-01&to=2030-01-01").status_code == 422


def test_alarm_with_an_unknown_sound_is_refused(admin):
    alarms = SILENT_ALARMS | {"azan": "7f1c1b0e-0000-4000-8000-000000000000"}

    assert get_error_code(update_settings(admin, alarms=alarms)) == "invalid_request"


def test_sound_of_an_alarm_cannot_be_deleted(admin, tmp_path):
    content = encode_with_ffmpeg(tmp_path / "azan.wav", "-f", "lavfi", "-i", "sine=d=0.2")
    body = {"name": "Azan", "mediaKey": upload_media(admin, "prayerSound", content)}
    sound_id = admin.post("/prayer-sounds", json=body).json["id"]
    update_settings(admin, alarms=SILENT_ALARMS | {"azan": sound_id})

    assert get_error_code(admin.delete(f"/prayer-sounds/{sound_id}")) == "sound_in_use"


def post_manual_prayer(client, duration):
    times = {"startAt": NOW.isoformat(), "endAt": (NOW + duration).isoformat()}
    return client.post("/manual-prayers", json={"kind": "jenazah", **times})


def test_manual_prayer_is_in_the_schedule_until_it_ends(media, display, clock):
    post_manual_prayer(media, timedelta(minutes=10))
    assert len(display.get("/display/prayer").json["manualPrayers"]) == 1

    clock.set_time(datetime(2027, 1, 11, tzinfo=UTC))

    assert display.get("/display/prayer").json["manualPrayers"] == []


def test_manual_prayer_lasts_at_most_four_hours(media):
    assert post_manual_prayer(media, timedelta(hours=5)).status_code == 422
