from datetime import timedelta
from io import BytesIO

import pypdfium2
import pytest
from PIL import Image

from tabuh.access.permissions import Role
from tabuh.timetables.storage import get_imports_directory
from tabuh.timetables.tasks import RETENTION, purge_timetable_imports
from tests.support.client import get_error_code
from tests.support.timetables import (
    create_fake_tesseract,
    list_sessions,
    read_fixture,
    upload_timetable,
)

FULL_PAGE = [{"x": 0, "y": 0}, {"x": 1, "y": 0}, {"x": 1, "y": 1}, {"x": 0, "y": 1}]


@pytest.fixture
def import_file(media, run_jobs):
    """Return a function that uploads a file, runs its job and returns the import's URL."""

    def upload_and_read(content, **fields):
        url = f"/kuliah/imports/{upload_timetable(media, content, **fields).json['id']}"
        run_jobs()
        return url

    return upload_and_read


def encode_png(image):
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def create_blank_picture():
    return encode_png(Image.new("RGB", (400, 300), "white"))


def create_blank_pdf(page_count):
    document, output = pypdfium2.PdfDocument.new(), BytesIO()
    for _ in range(page_count):
        document.new_page(200, 200)
    document.save(output)
    return output.getvalue()


def test_photo_with_one_malformed_time_saves_the_other_rows(media, import_file):
    url = import_file(read_fixture("malformed-time.jpg"))

    errors = {row["date"]: row["errors"] for row in media.get(url).json["rows"] if row["errors"]}
    media.post(f"{url}/save")

    assert errors == {"2027-01-15": ["invalid_time"]}
    assert [session["date"][-2:] for session in list_sessions(media)] == ["11", "13", "16", "17"]


def test_clear_photo_has_no_warnings(media, import_file):
    rows = media.get(import_file(read_fixture("malformed-time.jpg"))).json["rows"]

    assert [row["warnings"] for row in rows] == [[]] * 5


def test_poster_without_a_month_asks_for_it(media, import_file):
    body = media.get(import_file(read_fixture("poster-without-month.jpg"))).json

    assert body["yearMonth"] is None
    assert {tuple(row["errors"]) for row in body["rows"]} == {("missing_month",)}


def test_pdf_without_a_text_layer_is_read_by_ocr(media, import_file):
    output = BytesIO()
    Image.open(BytesIO(read_fixture("malformed-time.jpg"))).save(output, "PDF")

    assert len(media.get(import_file(output.getvalue())).json["rows"]) == 5


def test_each_page_of_a_pdf_is_counted_and_stored(media, import_file):
    body = media.get(import_file(create_blank_pdf(2))).json

    assert body["readPageCount"] == 2
    assert [page["original"]["aspectRatio"] for page in body["pages"]] == [1, 1]


def test_transparent_background_becomes_white(media, import_file):
    body = media.get(import_file(encode_png(Image.new("RGBA", (400, 300))))).json

    page = Image.open(BytesIO(media.get(body["pages"][0]["original"]["url"]).data))

    assert page.getpixel((0, 0)) == (255, 255, 255)


def test_same_file_returns_the_same_import(import_file):
    assert import_file(read_fixture("malformed-time.jpg")) == import_file(
        read_fixture("malformed-time.jpg")
    )


def test_given_month_overrides_the_title(media, import_file):
    url = import_file(read_fixture("malformed-time.jpg"), yearMonth="2026-01")

    assert media.get(url).json["rows"][0]["date"] == "2026-01-11"


def test_marked_corners_replace_the_rows_of_the_page(media, import_file, run_jobs):
    url = import_file(read_fixture("malformed-time.jpg"))
    first_ids = {row["id"] for row in media.get(url).json["rows"]}

    media.post(f"{url}/corners", json={"pageIndex": 0, "corners": FULL_PAGE})
    run_jobs()

    second_ids = {row["id"] for row in media.get(url).json["rows"]}
    assert len(second_ids) == 5
    assert first_ids.isdisjoint(second_ids)


def test_crossed_corners_are_refused(media, import_file):
    corners = [FULL_PAGE[index] for index in (0, 2, 1, 3)]

    response = media.post(
        f"{import_file(create_blank_picture())}/corners", json={"pageIndex": 0, "corners": corners}
    )

    assert get_error_code(response) == "invalid_request"


def test_picture_without_a_timetable_fails_with_its_page_available(media, import_file):
    body = media.get(import_file(create_blank_picture())).json

    assert (body["status"], body["failure"]) == ("failed", "not_found")
    assert media.get(body["pages"][0]["original"]["url"]).mimetype == "image/jpeg"


@pytest.mark.parametrize("script", ["exit 1", "kill -KILL $PPID"], ids=["error", "killed"])
def test_reader_error_fails_the_import(
    media, import_file, run_jobs, clock, monkeypatch, tmp_path, script
):
    monkeypatch.setenv("PATH", create_fake_tesseract(tmp_path, script))
    url = import_file(read_fixture("malformed-time.jpg"))
    clock.set_time(clock.get_time() + timedelta(minutes=1))

    run_jobs()

    assert media.get(url).json["failure"] == "reader_error"


def test_import_cannot_be_saved_before_it_is_read(media):
    import_id = upload_timetable(media, create_blank_picture()).json["id"]

    assert get_error_code(media.post(f"/kuliah/imports/{import_id}/save")) == "import_not_editable"


def test_unsaved_import_is_listed(media):
    import_id = upload_timetable(media, create_blank_picture()).json["id"]

    assert [item["id"] for item in media.get("/kuliah/imports").json["items"]] == [import_id]


@pytest.mark.parametrize(
    ("create_content", "code"),
    [
        (lambda: b"", "unreadable_timetable"),
        (lambda: b"Tarikh,Penceramah", "unreadable_timetable"),
        (lambda: b"%PDF-1.7 truncated", "unreadable_timetable"),
        (lambda: read_fixture("malformed-time.jpg")[:5000], "unreadable_timetable"),
        (lambda: read_fixture("encrypted.pdf"), "encrypted_pdf"),
        (lambda: create_blank_pdf(13), "too_many_pages"),
        (lambda: bytes(26 * 1024 * 1024), "payload_too_large"),
    ],
    ids=["empty", "text", "damaged PDF", "truncated JPEG", "encrypted", "13 pages", "26 MB"],
)
def test_unusable_file_is_refused_and_not_stored(media, create_content, code):
    assert get_error_code(upload_timetable(media, create_content())) == code
    assert not get_imports_directory().exists()


def test_committee_cannot_import(enroll_client):
    assert (
        upload_timetable(enroll_client(Role.COMMITTEE), create_blank_picture()).status_code == 403
    )


@pytest.mark.parametrize(("age", "expected_count"), [(RETENTION / 2, 1), (RETENTION * 2, 0)])
def test_files_are_purged_after_the_retention(import_file, clock, age, expected_count):
    import_file(create_blank_picture())
    clock.set_time(clock.get_time() + age)

    purge_timetable_imports()

    assert len(list(get_imports_directory().iterdir())) == expected_count
