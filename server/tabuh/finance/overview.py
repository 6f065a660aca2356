"""Totals for the phone's overview and for the TV."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from tabuh.box.service import get_box, get_site_date
from tabuh.database import db
from tabuh.finance.balances import (
    IS_ACTIVE_ENTRY,
    LEDGER_ORDER,
    build_sum,
    select_funds,
)
from tabuh.finance.fund_rules import is_currency_locked
from tabuh.finance.fund_schemas import (
    DisplayFund,
    DisplayFunds,
    FridayCollection,
    FundResponse,
)
from tabuh.finance.models import EntryCategory, EntryType, FinanceEntry, Fund
from tabuh.finance.months import (
    add_months,
    build_month_filter,
    get_year_month,
    list_months,
)
from tabuh.finance.periods import find_first_month, find_last_closed_month
from tabuh.finance.statement_schemas import FinanceOverview, MonthTotals, StatementQuery
from tabuh.finance.statements import sum_entries
from tabuh.finance.sum_models import MonthlySum
from tabuh.prayer.settings import get_prayer_settings

OVERVIEW_MONTH_COUNT = 6
FRIDAY_COLLECTION_MAX_AGE = timedelta(days=14)

IS_COLLECTION = IS_ACTIVE_ENTRY & (FinanceEntry.type == EntryType.COLLECTION)


def list_month_totals(
    first_month: str, last_month: str, last_closed_month: str | None
) -> list[MonthTotals]:
    """Return one row per month, latest first."""
    keys = (MonthlySum.month_start, MonthlySum.type)
    rows = db.session.execute(
        select(*keys, build_sum(MonthlySum.amount_sen))
        .where(build_month_filter(MonthlySum.month_start, first_month, last_month))
        .group_by(*keys)
    )
    sums = {(get_year_month(day), entry_type): amount_sen for day, entry_type, amount_sen in rows}
    return [
        MonthTotals(
            year_month=year_month,
            collections_sen=sums.get((year_month, EntryType.COLLECTION), 0),
            expenses_sen=sums.get((year_month, EntryType.EXPENSE), 0),
            closed=last_closed_month is not None and year_month <= last_closed_month,
        )
        for year_month in reversed(list_months(first_month, last_month))
    ]


def list_all_months() -> list[MonthTotals]:
    current_month = get_year_month(get_site_date())
    last_closed_month = find_last_closed_month()
    first_month = min(filter(None, [find_first_month(), last_closed_month, current_month]))
    return list_month_totals(first_month, current_month, last_closed_month)


def list_funds_with_balances() -> list[FundResponse]:
    funds = db.session.scalars(select_funds().options(undefer(Fund.balance_sen)))
    return [FundResponse.model_validate(fund) for fund in funds]


def find_latest_fund_id(category: EntryCategory) -> UUID | None:
    return db.session.scalar(
        select(FinanceEntry.fund_id)
        .where(IS_COLLECTION, FinanceEntry.category == category)
        .order_by(*(key.desc() for key in LEDGER_ORDER))
        .limit(1)
    )


def build_overview() -> FinanceOverview:
    current_month = get_year_month(get_site_date())
    first_month, last_closed_month = find_first_month(), find_last_closed_month()
    funds = list_funds_with_balances()
    category = EntryCategory.FRIDAY if get_prayer_settings().jumaat_enabled else EntryCategory.DAILY
    return FinanceOverview(
        is_currency_locked=is_currency_locked(first_month, last_closed_month),
        total_sen=sum(fund.balance_sen for fund in funds),
        funds=funds,
        months=list_month_totals(
            add_months(current_month, 1 - OVERVIEW_MONTH_COUNT), current_month, last_closed_month
        ),
        first_month=first_month,
        last_closed_month=last_closed_month,
        default_category=category,
        default_fund_id=find_latest_fund_id(category),
    )


def find_friday_collection(fund_ids: list[UUID]) -> FridayCollection | None:
    is_recent = FinanceEntry.date >= get_site_date() - FRIDAY_COLLECTION_MAX_AGE
    row = db.session.execute(
        select(FinanceEntry.date, build_sum(FinanceEntry.amount_sen).label("amount_sen"))
        .where(IS_COLLECTION, FinanceEntry.category == EntryCategory.FRIDAY)
        .where(is_recent, FinanceEntry.fund_id.in_(fund_ids))
        .group_by(FinanceEntry.date)
        .order_by(FinanceEntry.date.desc())
    ).first()
    return FridayCollection.model_validate(row) if row else None


def build_display_funds() -> DisplayFunds:
    year_month = get_year_month(get_site_date())
    sums = sum_entries(StatementQuery(first_month=year_month, last_month=year_month))
    items = [
        DisplayFund(
            id=fund.id,
            name=fund.name,
            balance_sen=fund.balance_sen,
            collections_sen=sums.by_fund[fund.id, EntryType.COLLECTION],
            expenses_sen=sums.by_fund[fund.id, EntryType.EXPENSE],
        )
        for fund in list_funds_with_balances()
        if fund.display_on_tv and not fund.archived
    ]
    return DisplayFunds(
        currency=get_box().currency,
        year_month=year_month,
        items=items,
        friday_collection=find_friday_collection([item.id for item in items]),
    )
