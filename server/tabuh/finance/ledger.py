"""Entries, latest first, with search and a running balance."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, true

from tabuh.api.pagination import Page, fetch_page
from tabuh.database import db
from tabuh.finance.balances import (
    IS_ACTIVE_ENTRY,
    LEDGER_ORDER,
    build_fund_filter,
    build_running_balance,
)
from tabuh.finance.entry_schemas import LedgerEntry, LedgerQuery
from tabuh.finance.models import EntryCategory, FinanceEntry
from tabuh.finance.months import build_month_filter, get_first_day, get_year_month


def fetch_ledger_page(query: LedgerQuery) -> Page[LedgerEntry]:
    statement = select(FinanceEntry).where(
        ~IS_ACTIVE_ENTRY if query.deleted else IS_ACTIVE_ENTRY,
        build_fund_filter(FinanceEntry, query.fund_id),
        build_search_filter(query),
    )
    if query.year_month is not None:
        statement = statement.where(
            build_month_filter(FinanceEntry.date, query.year_month, query.year_month)
        )
    page = fetch_page(statement, query, LedgerEntry, LEDGER_ORDER, descending=True)
    if page.items and not query.deleted:
        assign_running_balances(page.items, query.fund_id)
    return page


def build_search_filter(query: LedgerQuery) -> ColumnElement[bool]:
    conditions: list[ColumnElement[bool]] = []
    if query.search:
        columns = (FinanceEntry.note, FinanceEntry.voucher_number, FinanceEntry.created_by_name)
        conditions += [column.icontains(query.search, autoescape=True) for column in columns]
    if query.search_amount_sen is not None:
        conditions.append(FinanceEntry.amount_sen == query.search_amount_sen)
    if query.search_categories:
        names = query.search_categories.split(",")
        conditions.append(
            FinanceEntry.category.in_(item for item in EntryCategory if item in names)
        )
    return or_(*conditions) if conditions else true()


def assign_running_balances(entries: list[LedgerEntry], fund_id: UUID | None) -> None:
    """The window also covers the entries that the search omitted, so a balance stays true."""
    first_month, last_date = get_year_month(entries[-1].date), entries[0].date
    window = (
        select(FinanceEntry.id, build_running_balance(first_month, fund_id).label("balance_sen"))
        .where(IS_ACTIVE_ENTRY, build_fund_filter(FinanceEntry, fund_id))
        .where(FinanceEntry.date.between(get_first_day(first_month), last_date))
        .subquery()
    )
    entries_by_id = {entry.id: entry for entry in entries}
    for row in db.session.execute(select(window).where(window.c.id.in_(entries_by_id))):
        entries_by_id[row.id].balance_sen = row.balance_sen
