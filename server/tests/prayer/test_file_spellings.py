"""Each way of saving one year gives the same days as the template."""

import io
from datetime import date, time

import pytest
from openpyxl import Workbook

from tabuh.prayer.times import parse_time
from tests.support.prayer import HEADER, build_table, format_csv, parse_table

TABLE = build_table()
ROWS = TABLE[1:]
MALAY_MONTHS = ["Jan", "Feb", "Mac", "Apr", "Mei", "Jun", "Jul", "Ogos", "Sep", "Okt", "Nov", "Dis"]
ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


@pytest.fixture(scope="module")
def expected_days():
    days = parse_table(TABLE).days
    assert len(days) == 365
    return days


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize(
    ("encoding", "newline"),
    [("utf-8-sig", "\r\n"), ("utf-16", "\r\n"), ("utf-16-le", "\n"), ("cp1252", "\r")],
)
def test_delimiters_encodings_and_line_ends(expected_days, delimiter, encoding, newline):
    content = format_csv(TABLE, delimiter, newline).encode(encoding)

    assert parse_table(content).days == expected_days


@pytest.mark.parametrize(
    "header",
    [
        "TARIKH,IMSAK,SUBUH,SYURUK,DHUHA,ZOHOR,ASAR,MAGHRIB,ISYAK",
        "Date,Imsak,Fajr Begins,Sunrise,Duha,Dhuhr,'Asr,Maghrib,Isha'a",
        "Tanggal,Imsak,Shubuh,Terbit,Dhuha,Dzuhur,Ashar,Magrib,Isya",
        "التاريخ,الإمساك,الفجر,الشروق,الضحى,الظهر,العصر,المغرب,العشاء",
    ],
)
def test_header_languages(expected_days, header):
    assert parse_table([header.split(","), *ROWS]).days == expected_days


@pytest.mark.parametrize(
    "table",
    [
        [["Waktu Solat 2027"], ["Zon WLY01", "Kuala Lumpur"], [], *TABLE],
        [*TABLE[:32], [""] * 9, ["Februari 2027"], HEADER, *TABLE[32:]],
        [*TABLE, [], ["Sumber: JAKIM"]],
        [row[::-1] for row in TABLE],
        [HEADER, *ROWS[::-1]],
        [[*HEADER, "Asr Iqamah"], *([*row, "17:00"] for row in ROWS)],
        ROWS,
    ],
    ids=["titles", "months", "note", "column order", "row order", "iqamah column", "no header"],
)
def test_layouts(expected_days, table):
    assert parse_table(table).days == expected_days


@pytest.mark.parametrize(
    "format_date",
    [
        lambda day: f"{day:%d/%m/%Y}",
        lambda day: f"{day.month}/{day.day}/{day:%y}",
        lambda day: f"{day:%d.%m.%y}",
        lambda day: f"{day.day}-{MALAY_MONTHS[day.month - 1]}-{day.year}",
        lambda day: f'"{day:%A, %B} {day.day}, {day.year}"',
        lambda day: f"{day:%d-%b}",
        lambda day: f"{day:%Y%m%d}",
        lambda day: f"{day} 00:00:00",
        lambda day: str((day - date(1899, 12, 30)).days),
        lambda day: f"{day:%d/%m/%Y}".translate(ARABIC_DIGITS),
    ],
)
def test_date_forms(expected_days, format_date):
    rows = [[format_date(date.fromisoformat(day)), *times] for day, *times in ROWS]

    assert parse_table([HEADER, *rows]).days == expected_days


def test_month_and_day_columns_written_as_decimals(expected_days):
    rows = [[str(float(day[5:7])), str(float(day[8:])), *times] for day, *times in ROWS]

    assert parse_table([["Month", "Day", *HEADER[1:]], *rows]).days == expected_days


def test_day_numbers_without_a_month_count_from_january(expected_days):
    rows = [[day[8:], *times] for day, *times in ROWS]

    assert parse_table([HEADER, *rows]).days == expected_days


def test_month_named_only_on_its_first_row(expected_days):
    rows = [
        [MALAY_MONTHS[int(day[5:7]) - 1] if day.endswith("-01") else "", day[8:], *times]
        for day, *times in ROWS
    ]

    assert parse_table([["Bulan", *HEADER], *rows]).days == expected_days


def test_month_and_day_columns_with_a_perpetual_leap_day(expected_days):
    rows = [[day[5:7], day[8:], *times] for day, *times in ROWS]
    rows.insert(59, ["02", "29", *rows[58][2:]])

    assert parse_table([["Month", "Day", *HEADER[1:]], *rows]).days == expected_days


@pytest.mark.parametrize(
    "format_time",
    [
        lambda value: f"{value:%H:%M:%S}",
        lambda value: f"{value:%I:%M %p}".lower().lstrip("0"),
        lambda value: f"{value:%I:%M}\u202f{value:%p}",
        lambda value: f"{value:%I.%M} {'pagi' if value.hour < 12 else 'ptg'}",
        lambda value: f"{value:%I:%M}",
        lambda value: f"{value:%H%M}",
        lambda value: f"{float(f'{value:%H.%M}'):g}",
        lambda value: str(parse_time(f"{value:%H:%M}") / 1440),
        lambda value: f"{value:%I:%M} {'ص' if value.hour < 12 else 'م'}".translate(ARABIC_DIGITS),
    ],
)
def test_time_forms(expected_days, format_time):
    rows = [[day, *(format_time(time.fromisoformat(t)) for t in times)] for day, *times in ROWS]

    assert parse_table([HEADER, *rows]).days == expected_days


def test_absent_imsak_and_dhuha_are_derived(expected_days):
    parsed = parse_table([[row[0], *row[2:4], *row[5:]] for row in TABLE])

    assert parsed.days == expected_days
    assert parsed.derived_fields == ["imsak", "dhuha"]


def test_workbook_with_one_sheet_for_each_month(expected_days):
    workbook = Workbook()
    for day, *times in ROWS:
        if day.endswith("-01"):
            sheet = workbook.create_sheet(day)
            sheet.append(HEADER)
        sheet.append([date.fromisoformat(day), *map(time.fromisoformat, times)])
    content = io.BytesIO()
    workbook.save(content)

    assert parse_table(content.getvalue()).days == expected_days


@pytest.mark.parametrize(
    ("text", "expected"),
    [("22-Rej-1448", "1448-07-22"), ("22/07/1448", "1448-07-22"), ("22-Ram-1448", None)],
)
def test_hijri_date_is_kept_only_if_it_can_fall_on_the_date(text, expected):
    table = [[*HEADER, "Tarikh Hijri"], [*ROWS[0], text], *ROWS[1:]]

    assert parse_table(table).days[0].hijri_date == expected
