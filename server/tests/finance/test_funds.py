from tests.support.client import get_error_code
from tests.support.finance import get_balances, post_entry, post_fund, put_fund, send_entry

OPENING = {"openingBalanceSen": 50_000, "openingDate": "2026-12-01"}


def test_balance_includes_the_opening_balance(treasurer):
    fund = post_fund(treasurer, **OPENING)
    post_entry(treasurer, fund)

    assert treasurer.get(f"/funds/{fund['id']}").json["balanceSen"] == 60_000


def test_opening_balance_needs_a_date(treasurer):
    response = treasurer.post("/funds", json={"name": "Am", "openingBalanceSen": 100})

    assert get_error_code(response) == "invalid_request"


def test_entry_before_the_opening_date_is_refused(treasurer):
    fund = post_fund(treasurer, **OPENING)

    assert get_error_code(send_entry(treasurer, fund, date="2026-11-30")) == "before_opening_date"


def test_opening_date_after_an_entry_is_refused(treasurer, fund):
    post_entry(treasurer, fund, date="2026-11-30")

    assert get_error_code(put_fund(treasurer, fund, **OPENING)) == "before_opening_date"


def test_name_that_differs_only_in_case_is_refused(treasurer, fund):
    assert get_error_code(treasurer.post("/funds", json={"name": "AM"})) == "fund_name_taken"


def test_fund_without_entries_can_be_deleted(treasurer, fund):
    treasurer.delete(f"/funds/{fund['id']}")

    assert get_balances(treasurer) == {}


def test_fund_that_received_a_transfer_cannot_be_deleted(treasurer, fund):
    building = post_fund(treasurer, "Pembangunan")
    post_entry(treasurer, fund, type="transfer", destinationFundId=building["id"])

    assert get_error_code(treasurer.delete(f"/funds/{building['id']}")) == "fund_has_entries"
    assert "Pembangunan" in get_balances(treasurer)


def test_archived_fund_still_counts_in_the_total(treasurer, fund):
    post_entry(treasurer, fund)
    put_fund(treasurer, fund, archived=True)

    assert treasurer.get("/finance/overview").json["totalSen"] == 10_000


def test_currency_can_change_before_any_amount_is_recorded(treasurer, fund):
    treasurer.put("/finance/currency", json={"currency": "GBP"})

    assert treasurer.get("/session").json["box"]["currency"] == "GBP"


def test_currency_is_locked_by_a_recorded_amount(treasurer, fund):
    post_entry(treasurer, fund)

    response = treasurer.put("/finance/currency", json={"currency": "KWD"})

    assert get_error_code(response) == "currency_locked"
