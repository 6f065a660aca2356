"""Conformance with data that JAKIM, mosques and the Adhan project published."""

import csv
import json
from datetime import UTC, date, datetime

import pytest

from tabuh.prayer.calculation import LIBRARY_ATTRIBUTES, CalculationInput, calculate_times
from tabuh.prayer.esolat import REPLY_KEYS
from tabuh.prayer.models import AsrSchool, CalculationMethod, HighLatitudeRule
from tabuh.prayer.zones import list_zone_districts, load_districts
from tests.support.prayer import (
    LONDON_CITY_ID,
    get_day,
    get_outcomes,
    list_days,
    list_imports,
    select_district,
    upload_table,
    write_esolat_file,
)

WLY02_CORRECTIONS = {("2027-01-10", "asar"): "15:50"} | {
    (f"2027-05-{day}", "maghrib"): "18:28" for day in range(20, 26)
}


def parse_12_hour_time(text):
    return datetime.strptime(f"{text} +0000", "%I:%M %p %z")


@pytest.fixture
def import_published_year(admin, clock, run_jobs, reference_directory):
    def import_year(zone, year):
        content = (reference_directory / "esolat" / "year" / f"{zone}_{year}.json").read_bytes()
        write_esolat_file(f"{zone}_{year}.json", content)
        clock.set_time(datetime(year, 1, 10, tzinfo=UTC))
        select_district(admin, zone, list_zone_districts(zone)[0].name)
        run_jobs()
        days = list_days(admin, f"{year}-01-01", f"{year}-12-31")
        return list(zip(days, json.loads(content)["prayerTime"], strict=True))

    return import_year


def find_differences(day_pairs):
    return {
        (day["date"], field): day[field]
        for day, published in day_pairs
        for field, key in REPLY_KEYS.items()
        if day[field] != published[key][:5]
    }


@pytest.mark.parametrize(
    ("zone", "year"), [("PLS01", 2027), ("PRK02", 2027), ("WLY01", 2026), ("WLY01", 2027)]
)
def test_sound_year_equals_the_published_times(import_published_year, zone, year):
    day_pairs = import_published_year(zone, year)

    assert find_differences(day_pairs) == {}
    assert all(day["hijriDate"] == published["hijri"] for day, published in day_pairs)


def test_labuan_faults_are_repaired_and_listed(admin, import_published_year):
    assert find_differences(import_published_year("WLY02", 2027)) == WLY02_CORRECTIONS
    repairs = list_imports(admin)[0]["repairs"]
    assert {(r["date"], r["field"]): r["corrected"] for r in repairs} == WLY02_CORRECTIONS


def test_zero_dhuha_is_derived(import_published_year):
    differences = find_differences(import_published_year("SWK08", 2025))

    assert {field for _, field in differences} == {"dhuha"}
    assert differences["2025-01-01", "dhuha"] == "07:08"


def test_syawal_follows_jakim(admin, import_published_year):
    import_published_year("WLY01", 2027)

    days = list_days(admin, "2027-03-09", "2027-03-10")

    assert [day["hijriDate"] for day in days] == ["1448-09-30", "1448-10-01"]


@pytest.mark.parametrize(
    ("name", "expected_outcome"),
    [
        ("SGR01-duration-next-year-no-record.json", "notPublished"),
        ("unknown-zone-no-record.json", "notPublished"),
        ("WLY01-duration-across-year-http500-body.txt", "invalidReply"),
        ("SGR01-duration-across-year-stops-at-31-december.json", "invalidReply"),
    ],
)
def test_reply_without_the_year_changes_nothing(
    admin, run_jobs, reference_directory, name, expected_outcome
):
    content = (reference_directory / "esolat" / "replies" / name).read_bytes()
    write_esolat_file("SGR01_2027.json", content)
    select_district(admin, "SGR01", "Hulu Selangor")

    run_jobs()

    assert get_outcomes(admin)[2027] == expected_outcome
    assert list_imports(admin) == []


@pytest.mark.parametrize(
    ("name", "year"),
    [("esolat_export_2026_malay_months.csv", 2026), ("esolat_resaved_2025_slash_dates.csv", 2025)],
)
def test_esolat_export_imports_whole(admin, reference_directory, name, year):
    path = reference_directory / "prayer_files" / name
    names = ("Imsak", "Subuh", "Syuruk", "Zohor", "Asar", "Maghrib", "Isyak")
    expected = [
        [f"{parse_12_hour_time(row[name]):%H:%M}" for name in names]
        for row in csv.DictReader(path.read_text().splitlines())
    ]
    select_district(admin)

    upload_table(admin, path.read_bytes(), year)

    days = list_days(admin, f"{year}-01-01", f"{year}-12-31")
    assert [[day[name.lower()] for name in names] for day in days] == expected


@pytest.fixture
def mawaqit_file(admin, reference_directory):
    admin.put("/prayer/city", json={"cityId": LONDON_CITY_ID})
    path = reference_directory / "prayer_files" / "mawaqit_importer_12h_no_meridiem.csv"
    return path.read_bytes()


def test_mawaqit_file_imports_for_its_own_year(admin, mawaqit_file):
    assert upload_table(admin, mawaqit_file, 2026).json["rows"] == 365

    day = get_day(admin, "2026-03-29")
    assert (day["subuh"], day["zohor"], day["isyak"]) == ("05:07", "13:10", "20:49")


def test_mawaqit_file_is_rejected_for_another_year(admin, mawaqit_file):
    issues = upload_table(admin, mawaqit_file, 2027).json["details"]["issues"]

    assert {issue["code"] for issue in issues} == {"daylightSavingMismatch"}


def test_zone_table_has_the_published_zones(reference_directory):
    zones = json.loads((reference_directory / "zones_2027.json").read_text())

    assert {(district.zone, district.state) for district in load_districts()} == {
        (zone["jakimCode"], zone["negeri"]) for zone in zones
    }


@pytest.mark.parametrize(
    "name",
    [
        "Doha-Qatar",
        "Dubai-Gulf",
        "London-MoonsightingCommittee",
        "Makkah-UmmAlQura",
        "Singapore-Singapore",
    ],
)
def test_calculated_times_match_published_timetables(reference_directory, name):
    reference = json.loads((reference_directory / "adhan" / f"{name}.json").read_text())
    parameters = reference["params"]
    site = CalculationInput(
        parameters["latitude"],
        parameters["longitude"],
        parameters["timezone"],
        CalculationMethod(parameters["method"][0].lower() + parameters["method"][1:]),
        AsrSchool(parameters["madhab"].lower()),
        HighLatitudeRule.MIDDLE_OF_THE_NIGHT,
    )
    for row in reference["times"]:
        times = calculate_times(site, date.fromisoformat(row["date"]))
        for field, key in LIBRARY_ATTRIBUTES.items():
            expected = parse_12_hour_time(row[key])
            tolerance = 3 if (name, field) == ("Dubai-Gulf", "asar") else 2
            difference = abs(times[field] - (expected.hour * 60 + expected.minute))
            assert difference <= tolerance, (row["date"], field)
