import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tabuh.api.schemas import Schema
from tabuh.finance.entry_schemas import FinanceEntryResponse
from tabuh.finance.fund_schemas import FundResponse
from tabuh.finance.models import EntryCategory, EntryType, PaymentMethod
from tabuh.finance.months import YearMonth


class StatementQuery(Schema):
    first_month: YearMonth
    last_month: YearMonth
    fund_id: UUID | None = None

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.last_month < self.first_month:
            raise ValueError(f"lastMonth {self.last_month} precedes firstMonth {self.first_month}")
        return self


class PeriodTotals(Schema):
    # Always the closing balance of the previous month.
    opening_balance_sen: int
    # Opening balances of funds whose openingDate is inside the period.
    brought_forward_sen: int
    collections_sen: int
    expenses_sen: int
    transfers_in_sen: int
    transfers_out_sen: int
    closing_balance_sen: int


class FundTotals(PeriodTotals):
    id: UUID
    name: str


class CategoryTotal(Schema):
    category: EntryCategory
    amount_sen: int


class CloseRecord(Schema):
    year_month: str
    closed_by_name: str
    closed_at: dt.datetime


class Statement(PeriodTotals):
    first_month: str
    last_month: str
    fund_id: UUID | None
    currency: str
    entry_count: int
    collections: list[CategoryTotal]
    expenses: list[CategoryTotal]
    # The queried fund, or every fund with a balance or an entry in the period.
    funds: list[FundTotals]
    # Null while last_month is open.
    close: CloseRecord | None


class ReportEntry(Schema):
    id: UUID
    date: dt.date
    type: EntryType
    category: EntryCategory | None
    fund_id: UUID
    destination_fund_id: UUID | None
    amount_sen: int
    note: str
    payment_method: PaymentMethod | None
    voucher_number: str
    witnesses: list[str]
    photo_count: int
    created_by_name: str
    updated_by_name: str | None


class ReportOpening(Schema):
    """A fund's opening balance inside the period. It precedes the entries of its date."""

    date: dt.date
    fund_id: UUID
    amount_sen: int


class FinanceReport(Schema):
    statement: Statement
    openings: list[ReportOpening]
    entries: list[ReportEntry]
    # By fund id, for every fund that the report mentions.
    fund_names: dict[str, str]


class MonthTotals(Schema):
    year_month: str
    collections_sen: int
    expenses_sen: int
    closed: bool


class FinanceOverview(Schema):
    is_currency_locked: bool
    total_sen: int
    funds: list[FundResponse]
    # The current month and the five before it, latest first.
    months: list[MonthTotals]
    first_month: str | None
    last_closed_month: str | None
    # Defaults of a new collection: friday, or daily at a site without Jumaat, and the fund of
    # the latest collection in that category.
    default_category: EntryCategory
    default_fund_id: UUID | None


class Reopening(CloseRecord):
    reopened_by_name: str
    reopened_at: dt.datetime
    reopen_reason: str


class ClosePreview(Schema):
    # Covers the requested month and every earlier open month.
    statement: Statement
    # Identifies statement's figures. See CloseRequest.
    digest: str
    empty_months: list[str]
    pending_entries: list[FinanceEntryResponse]


class CloseRequest(Schema):
    # If set, the close is refused when the figures differ from those of the preview.
    digest: str | None = Field(None, max_length=64)


class ReopenRequest(Schema):
    reason: str = Field(min_length=3, max_length=300)
