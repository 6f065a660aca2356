import pytest

from tests.support.finance import list_entries, post_entry, post_fund


def list_balances(client, **query):
    return [entry["balanceSen"] for entry in list_entries(client, **query)]


def test_running_balance_continues_from_the_previous_month(treasurer, fund):
    post_entry(treasurer, fund, date="2026-11-27", amountSen=500)
    post_entry(treasurer, fund, date="2026-12-11", amountSen=30, type="expense")
    post_entry(treasurer, fund, date="2026-12-04", amountSen=100)

    assert list_balances(treasurer, yearMonth="2026-12") == [570, 600]


def test_running_balance_continues_across_pages_of_one_date(treasurer, fund):
    for amount_sen in (1, 10, 100):
        post_entry(treasurer, fund, amountSen=amount_sen)

    first_page = treasurer.get("/finance-entries?limit=2").json

    assert [entry["balanceSen"] for entry in first_page["items"]] == [111, 11]
    assert list_balances(treasurer, cursor=first_page["nextCursor"]) == [1]


def test_transfer_appears_in_the_ledger_of_both_funds(treasurer, fund):
    building = post_fund(treasurer, "Pembangunan")
    post_entry(treasurer, fund, type="transfer", amountSen=70, destinationFundId=building["id"])

    assert list_balances(treasurer, fundId=fund["id"]) == [-70]
    assert list_balances(treasurer, fundId=building["id"]) == [70]
    assert list_balances(treasurer) == [0]


def test_running_balance_counts_an_opening_balance_from_its_date(treasurer, fund):
    post_fund(treasurer, "Baharu", openingBalanceSen=9 * 10**11, openingDate="2026-12-05")
    post_entry(treasurer, fund, date="2026-12-04", amountSen=1)
    post_entry(treasurer, fund, date="2026-12-05", amountSen=1)

    assert list_balances(treasurer) == [9 * 10**11 + 2, 1]


def test_search_keeps_the_true_running_balance(treasurer, fund):
    for note in ("Bil air", "Jamuan", "Bil elektrik"):
        post_entry(treasurer, fund, note=note, amountSen=100)

    assert list_balances(treasurer, search="BIL") == [300, 100]


@pytest.mark.parametrize(
    "query",
    [
        {"search": "50%"},
        {"search": "%"},
        {"search": "pv-12"},
        {"search": "RM7.77", "searchAmountSen": 777},
        {"search": "utiliti", "searchCategories": "welfare,utilities"},
    ],
)
def test_search_matches_note_voucher_amount_or_category(treasurer, fund, query):
    post_entry(treasurer, fund, note="500 ringgit")
    expected = post_entry(
        treasurer,
        fund,
        type="expense",
        category="utilities",
        amountSen=777,
        note="Deposit 50%",
        voucherNumber="PV-12",
    )

    assert [entry["id"] for entry in list_entries(treasurer, **query)] == [expected["id"]]
