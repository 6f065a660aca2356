from itertools import permutations

import pytest

from tests.support.client import get_error_code
from tests.support.prayer import (
    build_table,
    get_day,
    list_days,
    list_imports,
    select_district,
    upload_table,
)

PREVIEW_PATH = "/prayer/imports/preview"


@pytest.fixture(autouse=True)
def district(admin):
    select_district(admin)


def test_file_with_364_rows_is_rejected_with_the_missing_count(admin):
    response = upload_table(admin, build_table()[:-1])

    assert get_error_code(response) == "prayer_file_rejected"
    assert response.json["details"]["missingCount"] == 1
    assert response.json["details"]["missingDates"] == ["2027-12-31"]
    assert list_imports(admin) == []


def test_undo_restores_the_previous_times(admin):
    upload_table(admin, build_table())
    previous_days = list_days(admin, "2027-01-01", "2027-12-31")
    import_id = upload_table(admin, build_table(shift_minutes=3)).json["id"]

    response = admin.post(f"/prayer/imports/{import_id}/undo")

    assert response.json["undone"]
    assert list_days(admin, "2027-01-01", "2027-12-31") == previous_days


@pytest.mark.parametrize("undo_order", list(permutations(range(3))))
def test_newest_remaining_import_is_in_force_after_each_undo(admin, undo_order):
    ids = [upload_table(admin, build_table(shift_minutes=shift)).json["id"] for shift in range(3)]
    remaining_ids = list(ids)

    for index in undo_order:
        admin.post(f"/prayer/imports/{ids[index]}/undo")
        remaining_ids.remove(ids[index])

        days = list_days(admin, "2027-06-01", "2027-06-01")
        assert [day["importId"] for day in days] == remaining_ids[-1:]


def test_repeated_upload_adds_no_import(admin):
    upload_table(admin, build_table())
    upload_table(admin, build_table())

    assert len(list_imports(admin)) == 1


def test_undone_file_can_be_uploaded_again(admin):
    admin.post(f"/prayer/imports/{upload_table(admin, build_table()).json['id']}/undo")

    import_id = upload_table(admin, build_table()).json["id"]

    assert get_day(admin, "2027-06-01")["importId"] == import_id


def test_upload_for_another_zone_is_not_in_force(admin):
    assert upload_table(admin, build_table(), zone="SGR03").status_code == 201
    assert get_day(admin, "2027-06-01") is None


def test_unknown_zone_is_refused(admin):
    assert get_error_code(upload_table(admin, build_table(), zone="XXX99")) == "invalid_request"


def test_preview_saves_nothing(admin):
    preview = upload_table(admin, build_table(), path=PREVIEW_PATH).json

    assert (preview["isValid"], len(preview["sampleDays"])) == (True, 12)
    assert list_imports(admin) == []


def test_preview_measures_the_difference_from_the_times_in_force(admin):
    upload_table(admin, build_table())

    preview = upload_table(admin, build_table(shift_minutes=-9), path=PREVIEW_PATH).json

    assert preview["maxDifferenceMin"] == 9


def test_template_of_a_filled_year_imports_unchanged(admin):
    import_id = upload_table(admin, build_table()).json["id"]

    template = admin.get("/prayer/template?year=2027").data

    assert upload_table(admin, template).json["id"] == import_id


def test_template_of_an_empty_year_lists_every_date(admin):
    lines = admin.get("/prayer/template?year=2028").text.splitlines()

    assert (len(lines), lines[60]) == (367, "2028-02-29,,,,,,,,")


def test_file_over_the_size_limit_is_refused(admin):
    assert upload_table(admin, b"x" * (5 * 1024 * 1024 + 1)).status_code == 413
