"""Fund totals for the TV."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tabuh.box.service import get_box, get_site_date
from tabuh.database import db
from tabuh.finance.balances import (
    IS_COLLECTION,
    build_sum,
    list_funds_with_balances,
)
from tabuh.finance.fund_schemas import (
    DisplayFund,
    DisplayFunds,
    FridayCollection,
)
from tabuh.finance.models import EntryCategory, EntryType, FinanceEntry
from tabuh.finance.months import (
    get_year_month,
)
from tabuh.finance.statement_schemas import StatementQuery
from tabuh.finance.statements import sum_entries

FRIDAY_COLLECTION_MAX_AGE = timedelta(days=14)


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
