from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tabuh.media.tasks import purge_unreferenced_files
from tests.support.client import get_error_code
from tests.support.finance import (
    close_month,
    get_balances,
    get_report,
    post_entry,
    post_fund,
    put_entry,
    put_fund,
    send_entry,
)
from tests.support.media import post_media, upload_media


@pytest.fixture
def closed_entry(treasurer, admin, fund):
    entry = post_entry(treasurer, fund)
    close_month(admin, "2026-12")
    return entry


@pytest.mark.parametrize("date", ["2026-12-31", "2020-01-01"])
def test_entry_in_or_before_a_closed_month_is_refused(treasurer, fund, closed_entry, date):
    assert get_error_code(send_entry(treasurer, fund, date=date)) == "month_closed"
    assert get_balances(treasurer) == {"Am": 10_000}


@pytest.mark.parametrize(
    "fields", [{"amountSen": 1}, {"date": "2027-01-02"}, {"photoKeys": [str(uuid4())]}]
)
def test_closed_entry_cannot_be_edited(treasurer, closed_entry, fields):
    assert get_error_code(put_entry(treasurer, closed_entry, **fields)) == "month_closed"


def test_closed_entry_cannot_be_deleted(admin, closed_entry):
    assert get_error_code(admin.delete(f"/finance-entries/{closed_entry['id']}")) == "month_closed"


def test_entry_cannot_move_into_a_closed_month(treasurer, fund, closed_entry):
    entry = post_entry(treasurer, fund, date="2027-01-01")

    assert get_error_code(put_entry(treasurer, entry, date="2026-12-31")) == "month_closed"


def test_entry_cannot_be_restored_into_a_closed_month(treasurer, admin, fund):
    path = f"/finance-entries/{post_entry(treasurer, fund)['id']}"
    treasurer.delete(path)
    close_month(admin, "2026-12")

    assert get_error_code(treasurer.post(f"{path}/restore")) == "month_closed"


@pytest.mark.parametrize(
    "fields", [{"openingBalanceSen": 1}, {"openingBalanceSen": 0}, {"openingDate": "2027-01-01"}]
)
def test_closed_opening_balance_cannot_change(treasurer, admin, fields):
    fund = post_fund(treasurer, openingBalanceSen=500, openingDate="2026-12-01")
    close_month(admin, "2026-12")

    assert get_error_code(put_fund(treasurer, fund, **fields)) == "month_closed"


def test_fund_with_a_closed_opening_balance_cannot_be_deleted(treasurer, admin):
    fund = post_fund(treasurer, openingBalanceSen=500, openingDate="2026-12-01")
    close_month(admin, "2026-12")

    assert get_error_code(treasurer.delete(f"/funds/{fund['id']}")) == "month_closed"


def test_renaming_a_fund_changes_open_reports_only(treasurer, fund, closed_entry):
    put_fund(treasurer, fund, name="Umum")

    assert get_report(treasurer, "2026-12")["fundNames"] == {fund["id"]: "Am"}
    assert get_report(treasurer, "2027-01")["fundNames"] == {fund["id"]: "Umum"}


def test_current_month_cannot_be_closed(admin):
    assert get_error_code(admin.post("/months/2027-01/close")) == "month_not_ended"


def test_month_ends_at_midnight_in_the_site_time_zone(admin, clock):
    clock.set_time(datetime(2027, 1, 31, 16, 0, tzinfo=UTC))

    assert admin.post("/months/2027-01/close").status_code == 200


def test_close_waits_for_a_trusted_clock(admin, clock):
    clock.reboot_without_ntp()

    assert get_error_code(admin.post("/months/2026-12/close")) == "clock_untrusted"


@pytest.mark.parametrize("year_month", ["2026-13", "2026-1", "december"])
def test_malformed_month_is_not_found(admin, year_month):
    assert admin.post(f"/months/{year_month}/close").status_code == 404


def test_preview_covers_earlier_open_months_and_names_the_empty_ones(treasurer, admin, fund):
    post_entry(treasurer, fund, date="2026-10-02")
    post_entry(treasurer, fund, date="2026-12-04")

    preview = admin.get("/months/2026-12/close").json

    assert preview["statement"]["firstMonth"] == "2026-10"
    assert preview["emptyMonths"] == ["2026-11"]


def test_close_is_refused_when_the_figures_differ_from_the_preview(treasurer, admin, fund):
    digest = admin.get("/months/2026-12/close").json["digest"]
    post_entry(treasurer, fund)

    response = admin.post("/months/2026-12/close", json={"digest": digest})

    assert get_error_code(response) == "statement_changed"


def test_repeated_close_returns_the_first_result(admin):
    assert close_month(admin, "2026-12") == close_month(admin, "2026-12")


def test_entry_with_a_missing_photo_blocks_the_close(treasurer, admin, fund):
    arrived_key, missing_key = upload_media(treasurer, "financePhoto"), str(uuid4())
    post_entry(treasurer, fund, photoKeys=[arrived_key])
    entry = post_entry(treasurer, fund, photoKeys=[arrived_key, missing_key])

    response = admin.post("/months/2026-12/close")

    assert entry["pendingPhotoKeys"] == [missing_key]
    assert get_error_code(response) == "entries_pending"
    assert response.json["details"] == {"entryIds": [entry["id"]]}


def test_arrival_of_the_photo_unblocks_the_close(treasurer, admin, fund):
    photo_key = str(uuid4())
    post_entry(treasurer, fund, photoKeys=[photo_key])
    post_media(treasurer, "financePhoto", id=photo_key)

    assert admin.post("/months/2026-12/close").status_code == 200


def test_dropping_the_photo_unblocks_the_close(treasurer, admin, fund):
    entry = post_entry(treasurer, fund, photoKeys=[str(uuid4())])
    put_entry(treasurer, entry, photoKeys=[])

    assert admin.post("/months/2026-12/close").status_code == 200


def test_photo_of_an_entry_is_never_purged(treasurer, fund, clock):
    photo_key = upload_media(treasurer, "financePhoto")
    post_entry(treasurer, fund, photoKeys=[photo_key])
    clock.set_time(clock.get_time() + timedelta(days=400))
    purge_unreferenced_files()

    assert treasurer.get(f"/media/{photo_key}").status_code == 200


def test_reopening_allows_edits_again(treasurer, admin, closed_entry):
    admin.post("/months/2026-12/reopen", json={"reason": "Resit tertinggal"})

    assert put_entry(treasurer, closed_entry, amountSen=1).status_code == 200


def test_close_and_reopening_are_logged_with_the_reason(admin, closed_entry):
    admin.post("/months/2026-12/reopen", json={"reason": "Resit tertinggal"})

    reopen, close = admin.get("/change-log?limit=2").json["items"]

    assert (close["action"], reopen["action"]) == ("close", "reopen")
    assert reopen["changes"]["reopenReason"]["after"] == "Resit tertinggal"


def test_reopening_stays_on_record_after_the_next_close(treasurer, admin, closed_entry):
    admin.post("/months/2026-12/reopen", json={"reason": "Resit tertinggal"})
    close_month(admin, "2026-12")

    [reopening] = treasurer.get("/months/2026-12/reopenings").json["items"]

    assert reopening["reopenReason"] == "Resit tertinggal"


def test_only_the_latest_closed_month_reopens(admin, closed_entry):
    response = admin.post("/months/2026-11/reopen", json={"reason": "Resit tertinggal"})

    assert get_error_code(response) == "not_latest_closed_month"
