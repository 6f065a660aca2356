import pytest

from tabuh.media.purposes import MEBIBYTE
from tests.support.prayer import (
    build_table,
    format_csv,
    format_xlsx,
    read_zip_members,
    write_zip_members,
)

# The limit applies to the request, which includes the multipart headers.
MAX_FILE_BYTES = 5 * MEBIBYTE - 1024
TABLE = build_table()
HEADER_LINE = format_csv(TABLE[:1]).encode()
SHEET_NAME = "xl/worksheets/sheet1.xml"
SHEET_ELEMENT = b'<sheet name="s%d" sheetId="%d" r:id="rId1" xmlns:r="%s"/>'
RELATIONSHIP_NAMESPACE = b"http://schemas.openxmlformats.org/officeDocument/2006/relationships"


def upload_prayer_file(box, content):
    return box.upload_file("/prayer/imports", content, year="2027", zone="WLY01")


def build_workbook(member_name, marker, inserted_xml):
    """Return a workbook with a header row only, with inserted_xml before marker."""
    members = read_zip_members(format_xlsx(TABLE[:1]))
    assert marker in members[member_name]
    members[member_name] = members[member_name].replace(marker, inserted_xml + marker, 1)
    return write_zip_members(members)


def test_file_under_5_mib_is_imported(box):
    content = format_csv(TABLE).encode().ljust(MAX_FILE_BYTES, b"\n")

    assert upload_prayer_file(box, content)["rows"] == 365


def test_file_over_5_mib_is_refused(box):
    content = format_csv(TABLE).encode().ljust(5 * MEBIBYTE + 1, b"\n")

    assert upload_prayer_file(box, content) == "payload_too_large"


@pytest.mark.parametrize(
    "line",
    [
        pytest.param(b"Subuh Zohor Asr," * 64 + b"\n", id="words"),
        pytest.param(b",", id="commas"),
        pytest.param(b"1" + b" " * 100_000 + b"x1,", id="long-cells"),
        pytest.param(("\ufdfa" * 40_000 + ",").encode(), id="ligatures"),
    ],
)
def test_full_csv_without_times_is_rejected(box, line):
    content = HEADER_LINE + line * ((MAX_FILE_BYTES - len(HEADER_LINE)) // len(line))

    assert upload_prayer_file(box, content) == "prayer_file_rejected"


@pytest.mark.parametrize(
    ("member_name", "marker", "element", "element_count"),
    [
        pytest.param(SHEET_NAME, b"</sheetData>", b" ", 1024 * MEBIBYTE, id="1-gib"),
        pytest.param(SHEET_NAME, b"</row>", b"<c/>", 12_000_000, id="cells"),
        pytest.param("xl/styles.xml", b"</cellXfs>", b"<xf/>", 10_000_000, id="styles"),
    ],
)
def test_xlsx_bomb_is_rejected(box, member_name, marker, element, element_count):
    content = build_workbook(member_name, marker, element * element_count)

    assert upload_prayer_file(box, content) == "prayer_file_rejected"


def test_xlsx_that_repeats_one_sheet_is_rejected(box):
    sheets = b"".join(
        SHEET_ELEMENT % (index, index, RELATIONSHIP_NAMESPACE) for index in range(2, 100_000)
    )

    content = build_workbook("xl/workbook.xml", b"</sheets>", sheets)

    assert upload_prayer_file(box, content) == "prayer_file_rejected"
