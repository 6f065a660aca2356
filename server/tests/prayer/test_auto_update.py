from datetime import UTC, datetime, timedelta

import httpx
import pytest

from tabuh.clients import get_clients
from tabuh.prayer.auto_update import is_update_due
from tabuh_dev.fakes.esolat import build_reply
from tests.support.prayer import (
    NOW,
    build_table,
    get_day,
    get_outcomes,
    list_imports,
    select_district,
    update_settings,
    upload_table,
    write_esolat_file,
)


@pytest.fixture
def updated_site(admin, run_jobs):
    select_district(admin)
    run_jobs()


def test_choosing_a_district_fetches_this_year_and_the_next(admin, updated_site):
    assert get_outcomes(admin) == {2027: "updated", 2028: "notPublished"}
    assert list_imports(admin)[0]["rows"] == 365


def test_unchanged_year_adds_no_import(admin, updated_site, run_update):
    run_update()

    assert get_outcomes(admin)[2027] == "unchanged"
    assert len(list_imports(admin)) == 1


def test_uploaded_year_is_not_overwritten(admin, updated_site, run_update):
    upload_id = upload_table(admin, build_table(shift_minutes=2)).json["id"]

    run_update()

    assert get_outcomes(admin)[2027] == "keptUpload"
    assert get_day(admin, "2027-01-10")["importId"] == upload_id


def test_undone_import_is_not_applied_again(admin, updated_site, run_update):
    admin.post(f"/prayer/imports/{list_imports(admin)[0]['id']}/undo")

    run_update()

    assert get_outcomes(admin)[2027] == "keptUndo"
    assert get_day(admin, "2027-01-10") is None


def test_unrepairable_dates_keep_the_previous_rows(admin, updated_site, run_update):
    previous_day = get_day(admin, "2027-01-10")
    reply = build_reply("WLY01", 2027)
    for row in reply["prayerTime"][9:11]:
        row["asr"] = "15:00:00"
    write_esolat_file("WLY01_2027.json", reply)

    run_update()

    assert list_imports(admin)[0]["skippedDates"] == ["2027-01-10", "2027-01-11"]
    assert get_day(admin, "2027-01-10") == previous_day


def test_missing_leap_day_is_reported_and_warned_of(admin, clock, run_jobs):
    clock.set_time(datetime(2028, 2, 10, tzinfo=UTC))
    reply = build_reply("WLY01", 2028)
    del reply["prayerTime"][59]
    write_esolat_file("WLY01_2028.json", reply)
    select_district(admin)

    run_jobs()

    assert list_imports(admin)[0]["skippedDates"] == ["2028-02-29"]
    assert admin.get("/prayer/schedule").json["firstMissingDate"] == "2028-02-29"


def test_reply_for_another_zone_is_not_imported(admin, run_jobs):
    write_esolat_file("WLY01_2027.json", build_reply("SWK12", 2027))
    select_district(admin)

    run_jobs()

    assert get_outcomes(admin)[2027] == "invalidReply"


@pytest.mark.parametrize("status", [b"403", b"500"])
def test_outage_keeps_the_times_and_is_shown(admin, updated_site, run_update, status):
    write_esolat_file("status", status)

    run_update()

    assert get_outcomes(admin)[2027] == "refused"
    assert get_day(admin, "2027-01-10") is not None


def test_timeout_is_shown_as_unreachable(admin, run_jobs):
    def raise_timeout(request):
        raise httpx.ConnectTimeout("timed out", request=request)

    get_clients().esolat = httpx.Client(transport=httpx.MockTransport(raise_timeout))
    select_district(admin)

    run_jobs()

    assert get_outcomes(admin)[2027] == "unreachable"


def test_failed_update_is_retried(admin, clock, run_jobs):
    status_path = write_esolat_file("status", b"403")
    select_district(admin)
    run_jobs()
    status_path.unlink()
    clock.set_time(NOW + timedelta(minutes=1))

    run_jobs()

    assert get_outcomes(admin)[2027] == "updated"


@pytest.mark.parametrize(("elapsed_days", "expected"), [(6, False), (8, True), (-1, True)])
def test_update_is_due_weekly(updated_site, clock, elapsed_days, expected):
    clock.set_time(NOW + timedelta(days=elapsed_days))

    assert is_update_due() is expected


def test_update_is_due_sooner_when_the_data_is_running_out(updated_site, clock, run_update):
    clock.set_time(datetime(2027, 12, 20, tzinfo=UTC))
    run_update()

    clock.set_time(datetime(2027, 12, 20, 7, tzinfo=UTC))

    assert is_update_due()


def test_nothing_is_fetched_while_auto_update_is_off(admin, run_jobs):
    update_settings(admin, autoUpdate=False)
    select_district(admin)

    run_jobs()

    assert list_imports(admin) == []
    assert not is_update_due()
