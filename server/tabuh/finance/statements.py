"""The statement of a month range."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from tabuh.box.service import get_box
from tabuh.database import db
from tabuh.finance.balances import (
    IS_ACTIVE_ENTRY,
    build_fund_filter,
    build_sum,
    compute_opening_balances,
    list_funds,
)
from tabuh.finance.models import EntryCategory, EntryType, FinanceEntry, Fund, MonthClose
from tabuh.finance.months import build_month_filter, get_end_date, get_first_day
from tabuh.finance.periods import find_covering_close
from tabuh.finance.statement_schemas import (
    CategoryTotal,
    CloseRecord,
    FundTotals,
    PeriodTotals,
    ReportOpening,
    Statement,
    StatementQuery,
)
from tabuh.finance.sum_models import MonthlySum
from tabuh.records.service import get_record


@dataclass
class EntrySums:
    entry_count: int = 0
    # Keyed by the source fund.
    by_fund: Counter[tuple[UUID, EntryType]] = field(default_factory=Counter)
    by_destination: Counter[UUID | None] = field(default_factory=Counter)
    by_category: Counter[tuple[EntryType, EntryCategory | None]] = field(default_factory=Counter)


def build_entry_filter(query: StatementQuery) -> ColumnElement[bool]:
    is_in_period = build_month_filter(FinanceEntry.date, query.first_month, query.last_month)
    return and_(IS_ACTIVE_ENTRY, is_in_period, build_fund_filter(FinanceEntry, query.fund_id))


def sum_entries(query: StatementQuery) -> EntrySums:
    keys = (
        MonthlySum.fund_id,
        MonthlySum.destination_fund_id,
        MonthlySum.type,
        MonthlySum.category,
    )
    rows = db.session.execute(
        select(*keys, build_sum(MonthlySum.amount_sen), build_sum(MonthlySum.entry_count))
        .where(build_month_filter(MonthlySum.month_start, query.first_month, query.last_month))
        .where(build_fund_filter(MonthlySum, query.fund_id))
        .group_by(*keys)
    )
    sums = EntrySums()
    for fund_id, destination_fund_id, entry_type, category, amount_sen, entry_count in rows:
        sums.entry_count += entry_count
        sums.by_fund[fund_id, entry_type] += amount_sen
        sums.by_destination[destination_fund_id] += amount_sen
        sums.by_category[entry_type, category] += amount_sen
    return sums


def list_category_totals(sums: EntrySums, entry_type: EntryType) -> list[CategoryTotal]:
    return [
        CategoryTotal(category=category, amount_sen=amount_sen)
        for category in EntryCategory
        if (amount_sen := sums.by_category[entry_type, category])
    ]


def list_openings(funds: Sequence[Fund], query: StatementQuery) -> list[ReportOpening]:
    start_date, end_date = get_first_day(query.first_month), get_end_date(query.last_month)
    openings = [
        ReportOpening(date=fund.opening_date, fund_id=fund.id, amount_sen=fund.opening_balance_sen)
        for fund in funds
        if fund.opening_date is not None and start_date <= fund.opening_date < end_date
    ]
    return sorted(openings, key=lambda opening: opening.date)


def get_fund_name(fund: Fund, close: MonthClose | None) -> str:
    return str(close.fund_names.get(str(fund.id), fund.name)) if close else fund.name


def list_fund_totals(
    query: StatementQuery, sums: EntrySums, close: MonthClose | None
) -> list[FundTotals]:
    funds = [get_record(Fund, query.fund_id)] if query.fund_id else list_funds()
    opening_balances = compute_opening_balances(query.first_month, query.fund_id)
    brought_forward = {item.fund_id: item.amount_sen for item in list_openings(funds, query)}
    fund_totals = []
    for fund in funds:
        credits = {
            "opening_balance_sen": opening_balances[fund.id],
            "brought_forward_sen": brought_forward.get(fund.id, 0),
            "collections_sen": sums.by_fund[fund.id, EntryType.COLLECTION],
            "transfers_in_sen": sums.by_destination[fund.id],
        }
        debits = {
            "expenses_sen": sums.by_fund[fund.id, EntryType.EXPENSE],
            "transfers_out_sen": sums.by_fund[fund.id, EntryType.TRANSFER],
        }
        # An all-zero row is omitted, so that a new fund does not alter a closed month's report.
        if query.fund_id or any(credits.values()) or any(debits.values()):
            fund_totals.append(
                FundTotals(
                    id=fund.id,
                    name=get_fund_name(fund, close),
                    closing_balance_sen=sum(credits.values()) - sum(debits.values()),
                    **credits,
                    **debits,
                )
            )
    return fund_totals


def build_statement(query: StatementQuery) -> Statement:
    close = find_covering_close(query.last_month)
    sums = sum_entries(query)
    funds = list_fund_totals(query, sums, close)
    return Statement(
        **{name: sum(getattr(fund, name) for fund in funds) for name in PeriodTotals.model_fields},
        **query.model_dump(),
        currency=get_box().currency,
        entry_count=sums.entry_count,
        collections=list_category_totals(sums, EntryType.COLLECTION),
        expenses=list_category_totals(sums, EntryType.EXPENSE),
        funds=funds,
        close=CloseRecord.model_validate(close) if close else None,
    )
