from dataclasses import replace
from datetime import date

import pytest

from tabuh.prayer.calculation import calculate_times
from tabuh.prayer.models import CalculationMethod
from tabuh_dev.fakes.esolat import KUALA_LUMPUR
from tests.support.prayer import LONDON_CITY_ID, get_day, list_days, update_settings


@pytest.fixture
def london_admin(admin):
    admin.put("/prayer/city", json={"cityId": LONDON_CITY_ID})
    return admin


def test_city_sets_the_time_zone_and_never_expires(london_admin):
    schedule = london_admin.get("/prayer/schedule").json

    assert schedule["timeZone"] == "Europe/London"
    assert schedule["isInternational"]
    assert schedule["firstMissingDate"] is None


def test_times_exist_for_any_later_year(london_admin):
    assert len(list_days(london_admin, "2040-01-01", "2040-12-31")) == 366


@pytest.mark.parametrize(
    ("first_date", "last_date", "expected_hours"),
    [("2027-03-27", "2027-03-28", ["12", "13"]), ("2027-10-30", "2027-10-31", ["12", "11"])],
)
def test_times_follow_daylight_saving(london_admin, first_date, last_date, expected_hours):
    days = list_days(london_admin, first_date, last_date)

    assert [day["zohor"][:2] for day in days] == expected_hours


def test_hanafi_asr_is_later(london_admin):
    standard_asr = get_day(london_admin, "2027-06-01")["asar"]

    update_settings(london_admin, asrSchool="hanafi")

    assert get_day(london_admin, "2027-06-01")["asar"] > standard_asr


def test_middle_of_the_night_rule_puts_isha_after_midnight(london_admin):
    update_settings(
        london_admin, calculationMethod="muslimWorldLeague", highLatitudeRule="middleOfTheNight"
    )

    assert get_day(london_admin, "2027-06-21")["isyak"].startswith("01:")


def test_malaysian_city_is_refused_in_favour_of_its_zone(admin):
    city = admin.get("/cities?search=Kuching").json["items"][0]

    assert admin.put("/prayer/city", json={"cityId": city["id"]}).status_code == 422


def test_polar_day_has_no_times():
    tromso = replace(KUALA_LUMPUR, latitude=69.65, longitude=18.96, time_zone="Europe/Oslo")

    assert calculate_times(tromso, date(2027, 6, 21)) is None


def test_times_beside_the_date_line_fall_on_the_local_date():
    apia = replace(KUALA_LUMPUR, latitude=-13.83, longitude=-171.77, time_zone="Pacific/Apia")

    assert calculate_times(apia, date(2027, 6, 21))["zohor"] // 60 == 12


@pytest.mark.parametrize(
    ("day", "expected_gap"), [(date(2027, 2, 1), 90), (date(2027, 2, 15), 120)]
)
def test_umm_al_qura_isha_is_later_in_ramadan(day, expected_gap):
    times = calculate_times(replace(KUALA_LUMPUR, method=CalculationMethod.UMM_AL_QURA), day)

    assert times["isyak"] - times["maghrib"] == expected_gap
