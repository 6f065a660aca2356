import re

import pytest
from holidays import country_holidays

from tabuh.api.schemas import Language
from tabuh.box.service import get_box
from tabuh.calendar.arabic_titles import translate_to_arabic
from tabuh.database import db
from tabuh.prayer.settings import get_prayer_settings
from tabuh.prayer.zones import load_districts
from tests.support.records import post_record, set_site_date


def set_site_region(country_code, region_name, location_name):
    settings = get_prayer_settings()
    settings.country_code, settings.region_name = country_code, region_name
    settings.location_name = location_name
    db.session.commit()


def list_titles(client, first_date, last_date=None, lang="ms"):
    query = {"from": first_date, "to": last_date or first_date, "lang": lang}
    return [event["title"] for event in client.get("/calendar", query_string=query).json["events"]]


@pytest.mark.parametrize(
    ("state", "location_name", "expected_titles"),
    [("Selangor", "Petaling", ["Hari Keputeraan Sultan Selangor"]), ("Kedah", "Kulim", [])],
)
def test_state_holiday_appears_in_its_state_only(media, state, location_name, expected_titles):
    set_site_region("MY", state, location_name)

    assert list_titles(media, "2027-12-11") == expected_titles


@pytest.mark.parametrize(
    ("location_name", "expected_titles"), [("Labuan", ["Pesta Kaamatan"]), ("Putrajaya", [])]
)
def test_each_federal_territory_has_its_own_holidays(media, location_name, expected_titles):
    set_site_region("MY", "Wilayah Persekutuan", location_name)

    assert list_titles(media, "2026-05-30") == expected_titles


@pytest.mark.parametrize(
    ("lang", "expected_title"),
    [("ms", "Hari Kebangsaan"), ("en", "National Day"), ("ar", "اليوم الوطني")],
)
def test_site_without_a_state_has_national_holidays(media, lang, expected_title):
    assert list_titles(media, "2027-08-31", lang=lang) == [expected_title]


def test_every_malaysian_state_has_holidays(media):
    for district in {district.state: district for district in load_districts()}.values():
        set_site_region("MY", district.state, district.name)

        assert list_titles(media, "2027-08-31") == ["Hari Kebangsaan"], district


def test_every_malaysian_holiday_has_an_arabic_title():
    english_titles = set()
    for state in country_holidays("MY").subdivisions:
        holidays = country_holidays("MY", subdiv=state, years=range(2026, 2046), language="en_US")
        english_titles.update(title for day in holidays for title in holidays.get_list(day))

    arabic_titles = map(translate_to_arabic, english_titles)

    assert [title for title in arabic_titles if re.search("[A-Za-z]", title)] == []


def test_arabic_title_keeps_its_qualifiers():
    title = translate_to_arabic("Eid al-Fitr (Second Day) (estimated)")

    assert title == "عيد الفطر (اليوم الثاني، موعد تقديري)"


@pytest.mark.parametrize("english_title", ["Boxing Day", "Eid al-Fitr (Fourth Day)"])
def test_title_without_a_whole_arabic_translation_stays_english(english_title):
    assert translate_to_arabic(english_title) == english_title


def test_site_abroad_has_its_countrys_holidays(media):
    set_site_region("SG", "Singapore", "Singapore")

    assert list_titles(media, "2027-08-09", "2027-08-10", "en") == ["National Day"]


def test_country_without_holiday_data_has_none(media):
    set_site_region("ZZ", None, "Unknown")

    assert list_titles(media, "2027-01-01", "2027-12-31") == []


def test_events_and_holidays_merge_by_date_across_new_year(media):
    set_site_region("MY", "Selangor", "Petaling")
    post_record(media, "/calendar-events", title="Mesyuarat", date="2026-12-30")

    titles = list_titles(media, "2026-12-24", "2027-01-02")

    assert titles == ["Hari Krismas", "Mesyuarat", "Tahun Baharu"]


def test_each_date_has_a_hijri_date(media):
    hijri_dates = media.get("/calendar?from=2027-02-08&to=2027-02-09").json["hijriDates"]

    assert hijri_dates == {"2027-02-08": "1448-09-01", "2027-02-09": "1448-09-02"}


@pytest.mark.parametrize("last_date", ["2027-01-09", "2028-01-12"])
def test_reversed_or_oversized_range_is_rejected(media, last_date):
    assert media.get(f"/calendar?from=2027-01-10&to={last_date}").status_code == 422


def test_display_calendar_uses_the_tv_language(display, clock):
    set_site_date(clock, "2027-08-20")
    get_box().tv_lang = Language.ENGLISH
    db.session.commit()

    events = display.get("/display/calendar").json["events"]

    assert "National Day" in [event["title"] for event in events]
