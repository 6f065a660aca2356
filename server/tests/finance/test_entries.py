from datetime import timedelta
from uuid import uuid4

import pytest

from tabuh.database import db
from tabuh.records.tasks import purge_deleted_records
from tabuh.users.models import User
from tests.support.client import get_error_code
from tests.support.concurrency import run_concurrently
from tests.support.finance import (
    get_balances,
    list_entries,
    post_entry,
    post_fund,
    put_entry,
    put_fund,
    send_entry,
)


def test_balance_is_collections_minus_expenses_and_transfers(treasurer, fund):
    building = post_fund(treasurer, "Pembangunan")
    post_entry(treasurer, fund, amountSen=10_000)
    post_entry(treasurer, fund, type="expense", amountSen=1_500)
    post_entry(treasurer, fund, type="transfer", amountSen=2_000, destinationFundId=building["id"])

    assert get_balances(treasurer) == {"Am": 6_500, "Pembangunan": 2_000}


@pytest.mark.parametrize(
    "fields",
    [
        {"amountSen": 0},
        {"amountSen": -5},
        {"amountSen": 12.5},
        {"amountSen": "100"},
        {"amountSen": True},
        {"amountSen": 10**12},
        {"type": "transfer"},
        {"destinationFundId": str(uuid4())},
        {"type": "transfer", "destinationFundId": str(uuid4())},
        {"fundId": str(uuid4())},
        {"denominations": [{"valueSen": 5_000, "count": 3}]},
        {"witnesses": ["A", "B", "C", "D"]},
        {"photoKeys": [str(uuid4())] * 2},
    ],
)
def test_invalid_entry_is_refused(treasurer, fund, fields):
    assert get_error_code(send_entry(treasurer, fund, **fields)) == "invalid_request"


def test_transfer_to_the_same_fund_is_refused(treasurer, fund):
    response = send_entry(treasurer, fund, type="transfer", destinationFundId=fund["id"])

    assert get_error_code(response) == "invalid_request"


def test_count_and_witnesses_are_stored(treasurer, fund):
    denominations = [{"valueSen": 5_000, "count": 1}, {"valueSen": 1_000, "count": 5}]
    post_entry(treasurer, fund, denominations=denominations, witnesses=["Ali", "Abu"])

    [entry] = list_entries(treasurer)

    assert (entry["denominations"], entry["witnesses"]) == (denominations, ["Ali", "Abu"])


def test_change_log_holds_the_count_with_the_api_field_names(treasurer, fund):
    denominations = [{"valueSen": 5_000, "count": 2}]
    entry = post_entry(treasurer, fund, denominations=denominations)

    [create] = treasurer.get(f"/finance-entries/{entry['id']}/history").json["items"]

    assert create["changes"]["denominations"]["after"] == denominations


def test_repeated_post_records_one_entry(treasurer, fund):
    entry_id = str(uuid4())

    responses = run_concurrently(*[lambda: send_entry(treasurer, fund, id=entry_id)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert get_balances(treasurer) == {"Am": 10_000}


def test_future_date_is_refused(treasurer, fund):
    assert get_error_code(send_entry(treasurer, fund, date="2027-01-11")) == "future_date"


def test_untrusted_clock_does_not_limit_the_date(treasurer, fund, clock):
    clock.reboot_without_ntp()

    assert send_entry(treasurer, fund, date="2027-03-01").status_code == 201


def test_archived_fund_takes_no_new_entry(treasurer, fund):
    put_fund(treasurer, fund, archived=True)

    assert get_error_code(send_entry(treasurer, fund)) == "fund_archived"


def test_entry_in_an_archived_fund_can_be_corrected(treasurer, fund):
    entry = post_entry(treasurer, fund)
    put_fund(treasurer, fund, archived=True)

    assert put_entry(treasurer, entry, amountSen=9_000).json["amountSen"] == 9_000


def test_entry_names_its_author_and_editor_after_the_author_is_purged(
    treasurer, admin, fund, clock
):
    entry = post_entry(treasurer, fund)
    put_entry(admin, entry, amountSen=9_000)
    admin.delete(f"/users/{treasurer.user_id}")
    clock.set_time(clock.get_time() + timedelta(days=31))
    purge_deleted_records()

    [stored] = list_entries(admin)

    assert db.session.get(User, treasurer.user_id) is None
    assert stored["createdByName"] == "Puan Noraini Yusof"
    assert stored["updatedByName"] == "Haji Rosli Hamid"


def test_saving_without_a_change_names_no_editor(treasurer, admin, fund):
    entry = post_entry(treasurer, fund)

    assert put_entry(admin, entry).json["updatedByName"] is None


def test_history_lists_each_change_with_its_values(treasurer, admin, fund):
    entry = post_entry(treasurer, fund)
    put_entry(admin, entry, amountSen=9_000)

    update, create = treasurer.get(f"/finance-entries/{entry['id']}/history").json["items"]

    assert (create["action"], create["userName"]) == ("create", "Puan Noraini Yusof")
    assert update["changes"] == {"amountSen": {"before": 10_000, "after": 9_000}}


def test_history_exposes_no_other_entity(treasurer):
    assert treasurer.get(f"/finance-entries/{treasurer.user_id}/history").json["items"] == []


def test_deleted_entry_is_never_purged(treasurer, fund, clock):
    entry = post_entry(treasurer, fund)
    treasurer.delete(f"/finance-entries/{entry['id']}")
    clock.set_time(clock.get_time() + timedelta(days=400))
    purge_deleted_records()

    assert [item["id"] for item in list_entries(treasurer, deleted=True)] == [entry["id"]]
