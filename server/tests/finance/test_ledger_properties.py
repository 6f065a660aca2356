"""Random write sequences against the API, checked against an independent model in Python."""

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete

from tabuh.database import db
from tabuh.finance.models import FinanceEntry, Fund, MonthClose
from tests.support.client import get_error_code
from tests.support.finance import (
    assert_monthly_sums_equal_plain_sums,
    close_month,
    get_report,
    list_entries,
    post_fund,
    put_entry,
    put_fund,
)

MONTHS = ["2026-10", "2026-11", "2026-12", "2027-01"]
DATES = ["2026-10-31", "2026-11-01", "2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01"]

amounts = st.integers(1, 999_999_999_999)
dates = st.sampled_from(DATES)
indexes = st.integers(0, 99)
entry_types = st.sampled_from(["collection", "expense", "transfer"])


def get_effect(entry, fund_id):
    sign = 1 if entry["type"] == "collection" else -1
    outgoing = sign * entry["amountSen"] if entry["fundId"] == fund_id else 0
    return outgoing + (entry["amountSen"] if entry["destinationFundId"] == fund_id else 0)


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, client):
        super().__init__()
        for model in (FinanceEntry, MonthClose, Fund):
            db.session.execute(delete(model).execution_options(skip_change_log=True))
        db.session.commit()
        self.client = client
        self.funds = []
        self.entries = []
        self.deleted_entries = []
        self.closed_month = ""
        self.closed_reports = {}

    def is_open(self, date):
        return date[:7] > self.closed_month

    def assert_outcome(self, response, *dates):
        """Return whether the write was expected to succeed, after checking that it did."""
        if all(map(self.is_open, dates)):
            assert response.status_code < 300, response.json
            return True
        assert get_error_code(response) == "month_closed"
        return False

    def build_fields(self, entry_type, fund_index, amount_sen, date):
        funds = [fund for fund in self.funds if (fund["openingDate"] or "") <= date]
        destination = funds[(fund_index + 1) % len(funds)]
        return {
            "type": entry_type,
            "category": None,
            "fundId": funds[fund_index % len(funds)]["id"],
            "destinationFundId": destination["id"] if entry_type == "transfer" else None,
            "amountSen": amount_sen,
            "date": date,
        }

    @initialize(amount_sen=amounts)
    def create_first_funds(self, amount_sen):
        self.funds = [
            post_fund(self.client, "A", openingBalanceSen=amount_sen, openingDate="2026-10-01"),
            post_fund(self.client, "B"),
        ]

    @precondition(lambda self: len(self.funds) < 4)
    @rule(amount_sen=amounts, date=dates)
    def create_fund(self, amount_sen, date):
        body = {"name": f"F{len(self.funds)}", "openingBalanceSen": amount_sen, "openingDate": date}
        response = self.client.post("/funds", json=body)
        if self.assert_outcome(response, date):
            self.funds.append(response.json)

    @rule()
    def rename_fund(self):
        self.funds[0] = put_fund(self.client, self.funds[0], name=f"{self.funds[0]['name']}x").json

    @rule(batch=st.lists(st.tuples(entry_types, indexes, amounts, dates), min_size=1, max_size=3))
    def create_entries(self, batch):
        for values in batch:
            fields = self.build_fields(*values)
            response = self.client.post("/finance-entries", json=fields)
            if self.assert_outcome(response, fields["date"]):
                self.entries.append(response.json)

    @precondition(lambda self: self.entries)
    @rule(index=indexes, values=st.tuples(entry_types, indexes, amounts, dates))
    def edit_entry(self, index, values):
        index %= len(self.entries)
        fields = self.build_fields(*values)
        response = put_entry(self.client, self.entries[index], **fields)
        if self.assert_outcome(response, self.entries[index]["date"], fields["date"]):
            self.entries[index] = response.json

    @precondition(lambda self: self.entries)
    @rule(index=indexes)
    def delete_entry(self, index):
        entry = self.entries[index % len(self.entries)]
        response = self.client.delete(f"/finance-entries/{entry['id']}")
        if self.assert_outcome(response, entry["date"]):
            self.entries.remove(entry)
            self.deleted_entries.append(entry)

    @precondition(lambda self: self.deleted_entries)
    @rule()
    def restore_entry(self):
        entry = self.deleted_entries[-1]
        response = self.client.post(f"/finance-entries/{entry['id']}/restore")
        if self.assert_outcome(response, entry["date"]):
            self.deleted_entries.pop()
            self.entries.append(response.json)

    @rule(year_month=st.sampled_from(MONTHS[:-1]))
    def close_months(self, year_month):
        close_month(self.client, year_month)
        self.closed_month = max(self.closed_month, year_month)
        for month in MONTHS:
            if month <= self.closed_month and month not in self.closed_reports:
                self.closed_reports[month] = get_report(self.client, month)

    @precondition(lambda self: self.closed_month)
    @rule()
    def reopen_month(self):
        self.assert_closed_reports_unchanged()
        response = self.client.post(f"/months/{self.closed_month}/reopen", json={"reason": "Typo"})
        assert response.status_code == 204
        del self.closed_reports[self.closed_month]
        self.closed_month = max(self.closed_reports, default="")

    @invariant()
    def check_monthly_sums(self):
        assert_monthly_sums_equal_plain_sums()

    def sum_balance(self, funds, last_month):
        return sum(
            (fund["openingBalanceSen"] if (fund["openingDate"] or "")[:7] <= last_month else 0)
            + sum(
                get_effect(entry, fund["id"])
                for entry in self.entries
                if entry["date"][:7] <= last_month
            )
            for fund in funds
        )

    def sum_amounts(self, funds, month, entry_type):
        fund_ids = {fund["id"] for fund in funds}
        return sum(
            entry["amountSen"]
            for entry in self.entries
            if (entry["date"][:7], entry["type"]) == (month, entry_type)
            and entry["fundId"] in fund_ids
        )

    def assert_closed_reports_unchanged(self):
        for month, report in self.closed_reports.items():
            assert get_report(self.client, month) == report

    def assert_statements_match_model(self, funds, **query):
        previous_closing_sen = 0
        for month in MONTHS:
            report = get_report(self.client, month, **query)
            statement = report["statement"]
            assert statement["openingBalanceSen"] == previous_closing_sen
            assert statement["closingBalanceSen"] == self.sum_balance(funds, month)
            assert statement["collectionsSen"] == self.sum_amounts(funds, month, "collection")
            assert statement["expensesSen"] == self.sum_amounts(funds, month, "expense")
            if report["entries"] and not report["openings"]:
                [latest] = list_entries(self.client, yearMonth=month, limit=1, **query)
                assert latest["balanceSen"] == statement["closingBalanceSen"]
            previous_closing_sen = statement["closingBalanceSen"]

    def teardown(self):
        """Checking once per sequence, not per step, keeps the test within a few seconds."""
        overview = self.client.get("/finance/overview").json
        expected_balances = [self.sum_balance([fund], MONTHS[-1]) for fund in self.funds]
        assert [fund["balanceSen"] for fund in overview["funds"]] == expected_balances
        self.assert_closed_reports_unchanged()
        self.assert_statements_match_model(self.funds)
        for fund in self.funds[1:3]:
            self.assert_statements_match_model([fund], fundId=fund["id"])


def test_ledger_agrees_with_an_independent_model(admin):
    machine_settings = settings(settings.default, max_examples=15, stateful_step_count=20)

    run_state_machine_as_test(lambda: LedgerMachine(admin), settings=machine_settings)
