import io
import zipfile
from dataclasses import replace
from itertools import repeat

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tabuh.media.purposes import MEBIBYTE
from tabuh.prayer.files.workbook import MAX_MEMORY_BYTES
from tabuh.prayer.times import format_time, parse_time
from tabuh_dev.fakes.esolat import KUALA_LUMPUR
from tests.support.prayer import (
    HEADER,
    build_table,
    format_xlsx,
    parse_table,
    read_zip_members,
    write_zip_members,
)

LONDON = replace(KUALA_LUMPUR, latitude=51.5, longitude=-0.12, time_zone="Europe/London")


def list_issues(parsed):
    assert parsed.days == []
    return [(issue.code, issue.row, issue.field) for issue in parsed.report.issues]


def edit_cell(table, row_number, column, change):
    row = table[row_number - 1]
    row[HEADER.index(column)] = change(row[HEADER.index(column)])
    return table


def shift_by(minutes):
    return lambda text: format_time(parse_time(text) + minutes)


@pytest.mark.parametrize(
    ("column", "change", "expected_issue"),
    [
        ("asar", lambda _: "16:7x", ("invalidTime", 11, "asar")),
        ("asar", lambda _: "25:00", ("invalidTime", 11, "asar")),
        ("dhuha", lambda _: "", ("invalidTime", 11, "dhuha")),
        ("maghrib", shift_by(-720), ("notAscending", 11, "maghrib")),
        ("asar", shift_by(-60), ("implausibleTime", 11, "asar")),
        ("date", lambda _: "2027-01-32", ("invalidDate", 11, None)),
        ("date", lambda _: "2026-01-10", ("wrongYear", 11, None)),
        ("date", lambda _: "2027-01-09", ("duplicateDate", 11, None)),
    ],
)
def test_bad_cell_is_named_by_its_row(column, change, expected_issue):
    table = edit_cell(build_table(), 11, column, change)

    assert list_issues(parse_table(table)) == [expected_issue]


def test_row_numbers_count_title_and_blank_rows():
    table = [["Takwim"], [], *edit_cell(build_table(), 11, "asar", lambda _: "x")]

    assert list_issues(parse_table(table)) == [("invalidTime", 13, "asar")]


def test_leap_year_needs_366_rows():
    table = [row for row in build_table(2028) if row[0] != "2028-02-29"]

    report = parse_table(table, 2028).report

    assert (report.is_valid, report.expected_row_count, report.missing_count) == (False, 366, 1)


def test_file_of_another_year_names_that_year():
    assert parse_table(build_table(2026)).report.detected_year == 2026


def test_missing_column_is_named():
    table = [row[:-1] for row in build_table()]

    assert list_issues(parse_table(table)) == [("missingColumn", 1, "isyak")]


def test_two_columns_for_one_prayer_are_ambiguous():
    table = [[*row, row[HEADER.index("asar")]] for row in build_table()]

    assert list_issues(parse_table(table)) == [("duplicateColumn", 1, "asar")]


def test_workbook_that_expands_past_the_memory_cap_is_unreadable():
    members = read_zip_members(format_xlsx(build_table()))
    styles_xml = members.pop("xl/styles.xml")
    output = io.BytesIO(write_zip_members(members))
    with (
        zipfile.ZipFile(output, "a", zipfile.ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("xl/styles.xml", "w") as styles,
    ):
        styles.write(styles_xml)
        styles.writelines(repeat(b" " * MEBIBYTE, MAX_MEMORY_BYTES // MEBIBYTE))

    assert parse_table(output.getvalue()).report.issues[0].code == "unreadableFile"


def test_damaged_workbook_is_unreadable():
    assert list_issues(parse_table(b"PK\x03\x04 damaged")) == [("unreadableFile", None, None)]


def test_isha_after_midnight_is_accepted():
    assert parse_table(build_table(site=LONDON), time_zone="Europe/London").report.is_valid


def test_wrong_cell_is_found_outside_malaysia():
    table = edit_cell(build_table(site=LONDON), 11, "subuh", shift_by(60))

    parsed = parse_table(table, time_zone="Europe/London")

    assert list_issues(parsed) == [("implausibleTime", 11, "subuh")]


def test_file_without_the_sites_clock_changes_is_rejected():
    table = build_table(site=replace(LONDON, time_zone="UTC"))

    assert list_issues(parse_table(table, time_zone="Europe/London")) == [
        ("daylightSavingMismatch", 88, None),
        ("daylightSavingMismatch", 305, None),
    ]


@given(st.binary(max_size=200))
def test_arbitrary_bytes_are_rejected_without_an_error(content):
    assert not parse_table(content).report.is_valid


@given(st.lists(st.text("0123456789:./- apm²٣", max_size=12), min_size=9, max_size=9))
def test_arbitrary_cells_are_rejected_without_an_error(cells):
    assert not parse_table([HEADER, cells]).report.is_valid
