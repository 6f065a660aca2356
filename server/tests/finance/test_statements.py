from tabuh.database import db
from tabuh.prayer.settings import get_prayer_settings
from tests.support.client import get_error_code
from tests.support.finance import close_month, get_report, post_entry, post_fund


def test_statement_totals_each_category(treasurer, fund):
    post_entry(treasurer, fund, category="infaq", amountSen=5)
    post_entry(treasurer, fund, category="friday", amountSen=100)
    post_entry(treasurer, fund, category="friday", amountSen=200, date="2026-12-31")
    post_entry(treasurer, fund, type="expense", amountSen=40)

    statement = get_report(treasurer, "2026-12")["statement"]

    assert statement["collections"] == [
        {"category": "friday", "amountSen": 300},
        {"category": "infaq", "amountSen": 5},
    ]
    assert statement["expenses"] == [{"category": "other", "amountSen": 40}]


def test_opening_balance_of_a_new_fund_is_not_income(treasurer, fund):
    post_entry(treasurer, fund, date="2026-11-06", amountSen=100)
    post_fund(treasurer, "Baharu", openingBalanceSen=900, openingDate="2026-12-15")

    statement = get_report(treasurer, "2026-12")["statement"]

    assert statement["openingBalanceSen"] == 100
    assert statement["broughtForwardSen"] == 900
    assert statement["collectionsSen"] == 0
    assert statement["closingBalanceSen"] == 1_000


def test_report_for_one_fund_names_the_other_side_of_a_transfer(treasurer, fund):
    building = post_fund(treasurer, "Pembangunan")
    post_entry(treasurer, fund, type="transfer", destinationFundId=building["id"])

    report = get_report(treasurer, "2026-12", fundId=building["id"])

    assert report["fundNames"] == {fund["id"]: "Am", building["id"]: "Pembangunan"}


def test_reversed_range_is_refused(treasurer):
    response = treasurer.get("/finance/statement?firstMonth=2026-12&lastMonth=2026-11")

    assert get_error_code(response) == "invalid_request"


def test_overview_lists_six_months_with_their_state(treasurer, admin, fund):
    post_entry(treasurer, fund, date="2026-11-30", amountSen=100)
    post_entry(treasurer, fund, date="2026-12-01", amountSen=30, type="expense")
    close_month(admin, "2026-11")

    months = treasurer.get("/finance/overview").json["months"]

    assert [tuple(month.values()) for month in months] == [
        ("2027-01", 0, 0, False),
        ("2026-12", 0, 30, False),
        ("2026-11", 100, 0, True),
        ("2026-10", 0, 0, True),
        ("2026-09", 0, 0, True),
        ("2026-08", 0, 0, True),
    ]


def test_month_list_starts_at_the_first_entry(treasurer, fund):
    post_entry(treasurer, fund, date="2026-11-30")

    months = treasurer.get("/months").json["items"]

    assert [month["yearMonth"] for month in months] == ["2027-01", "2026-12", "2026-11"]


def test_overview_names_the_fund_of_the_latest_friday_collection(treasurer, fund):
    friday_fund = post_fund(treasurer, "Jumaat")
    post_entry(treasurer, friday_fund, category="friday")
    post_entry(treasurer, fund, category="infaq", date="2026-12-20")

    assert treasurer.get("/finance/overview").json["defaultFundId"] == friday_fund["id"]


def test_site_without_jumaat_defaults_to_the_daily_collection(treasurer):
    get_prayer_settings().jumaat_enabled = False
    db.session.commit()

    assert treasurer.get("/finance/overview").json["defaultCategory"] == "daily"
