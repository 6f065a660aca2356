import pytest
from hypothesis import given
from hypothesis import strategies as st

from tabuh.kuliah.schemas import KuliahSessionFields
from tabuh.timetables.text.dates import (
    PartialDate,
    parse_date,
    parse_title_month,
    parse_weekday_ordinal,
)
from tabuh.timetables.text.names import create_speaker_key, format_speaker_name
from tabuh.timetables.text.start_times import parse_start


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9:00 PG", ("09:00", None)),
        ("02.30PTG", ("14:30", None)),
        ("8.30 malam", ("20:30", None)),
        ("9 pagi", ("09:00", None)),
        ("7:40", ("19:40", None)),
        ("19:40", ("19:40", None)),
        ("06:30", ("06:30", None)),
        ("12.15 tgh", ("12:15", None)),
        ("11.30 tengah hari", ("11:30", None)),
        ("1.00 tgh", ("13:00", None)),
        ("12.00 tengah malam", ("00:00", None)),
        ("11.00 - 1.00 ptg", ("11:00", "13:00")),
        ("7:30 p.m.", ("19:30", None)),
        ("٧:٤٠ م", ("19:40", None)),
        ("Subuh 6:20", ("06:20", None)),
        ("8.30 - 10.00 malam", ("20:30", "22:00")),
        ("11.00 - 12.30 tgh", ("11:00", "12:30")),
        ("11.30 pg - 1.00", ("11:30", "13:00")),
    ],
)
def test_clock_time_is_parsed(text, expected):
    start = parse_start(text)

    assert (start.start_time, start.end_time) == expected


@pytest.mark.parametrize("text", ["Selepas Maghrib", "KULIAH MAGRIB", "(Maghrlb)", "after maghrib"])
def test_prayer_is_parsed(text):
    assert parse_start(text).after_prayer == "maghrib"


@pytest.mark.parametrize(
    "text",
    ["7:90", "25:00", "7:4", "7:4O", "8", "malam", "9.00 - 8.00 mlm", "Maghrib 7:90", "Ishak"],
)
def test_malformed_start_is_rejected(text):
    assert parse_start(text) is None


def test_hour_that_fits_morning_and_evening_is_reported():
    assert parse_start("9:00").is_period_assumed


@given(
    st.lists(st.sampled_from([*"0123456789:.- ", "pg", "mlm", "ptg", "subuh", "12"])).map("".join)
)
def test_every_parsed_start_is_a_valid_session_start(text):
    if start := parse_start(text):
        session = KuliahSessionFields(
            date="2027-01-11",
            after_prayer=start.after_prayer,
            start_time=start.start_time,
            end_time=start.end_time,
        )
        assert session.after_prayer or session.start_time


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("11/1", PartialDate(11, 1)),
        ("05.02.2027", PartialDate(5, 2, 2027)),
        ("5-2-27", PartialDate(5, 2, 2027)),
        ("2027-02-05", PartialDate(5, 2, 2027)),
        ("5hb Ogos 2026 (Rabu)", PartialDate(5, 8, 2026)),
        ("Wed, August 5, 2026", PartialDate(5, 8, 2026)),
        ("Rabu 5", PartialDate(5)),
        ("Januari 2027", None),
    ],
)
def test_date_is_parsed(text, expected):
    assert parse_date(text) == expected


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["JADUAL KULIAH BULAN SEPTEMBER 2026"], (9, 2026)),
        (["Masjid Taman Mei", "OKT 2026"], (10, 2026)),
        (["Masjid Taman Mei Oktober 2026"], (10, 2026)),
        (["O0KT 2026"], (10, 2026)),
        (["BULAN 0G0S 2026"], (8, 2026)),
        (["BULAN 0G0 2026"], (8, 2026)),
        (["N0V 2026"], (11, 2026)),
        (["Bulan 3", "Tahun 2027"], (3, 2027)),
        (["Jadual Kuliah Rejab 1448H"], (None, None)),
    ],
)
def test_title_month_is_parsed(lines, expected):
    title = parse_title_month(lines)

    assert (title.month, title.year) == expected


@pytest.mark.parametrize("text", ["Isnin ketiga", "MINGGU 3", "Minggu ke-3", "3rd Monday"])
def test_weekday_ordinal_is_parsed(text):
    assert parse_weekday_ordinal(text) == 3


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("UST.AHMAD FULAN", "Ust. Ahmad Fulan"),
        ("USTAHMAD BIN FULAN", "Ust. Ahmad bin Fulan"),
        ("UST.DR.H). AHMAD", "Ust. Dr. Hj. Ahmad"),
        ("UST.DOR.HJ. AHMAD", "Ust. Dr. Hj. Ahmad"),
        ("UST.DR.4J. AHMAD", "Ust. Dr. Hj. Ahmad"),
        ("UST.DRH). AHMAD", "Ust. Dr. Hj. Ahmad"),
        ("UST.DR. KJ. AHMAD", "Ust. Dr. Hj. Ahmad"),
        ("DATO'AHMAD", "Dato' Ahmad"),
        ("Or. Ahmad", "Dr. Ahmad"),
        ("USTAZAH NUR'AIN", "Ustazah Nur'ain"),
        ("Penceramah: Dato’ Ahmad", "Dato' Ahmad"),
    ],
)
def test_speaker_name_is_formatted(text, expected):
    assert format_speaker_name(text) == expected


@pytest.mark.parametrize(
    "name", ["UST.DR.HJ. MOHD FAIZ BIN DAUD", "Dato' Muhammad Faiz Daud", "Mohamad Faiz b. Daud"]
)
def test_speaker_key_ignores_titles_and_spelling(name):
    assert create_speaker_key(name) == create_speaker_key("Ustaz Mohd Faiz Daud")
