"""Totals for the phone's overview and month list."""

from uuid import UUID

from sqlalchemy import select

from tabuh.box.service import get_site_date
from tabuh.database import db
from tabuh.finance.balances import (
    IS_COLLECTION,
    LEDGER_ORDER,
    build_sum,
    list_funds_with_balances,
)
from tabuh.finance.fund_rules import is_currency_locked
from tabuh.finance.models import EntryCategory, EntryType, FinanceEntry
from tabuh.finance.months import (
    add_months,
    build_month_filter,
    get_year_month,
    list_months,
)
from tabuh.finance.periods import find_first_month, find_last_closed_month
from tabuh.finance.statement_schemas import FinanceOverview, MonthTotals
from tabuh.finance.sum_models import MonthlySum
from tabuh.prayer.settings import get_prayer_settings

OVERVIEW_MONTH_COUNT = 6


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
