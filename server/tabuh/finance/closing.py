"""Closing and reopening months. The caller holds the finance lock."""

import hashlib

from sqlalchemy import func, select

from tabuh.access.principal import get_current_device
from tabuh.box.service import get_site_date
from tabuh.changes.models import ChangeAction
from tabuh.changes.recording import set_change_action
from tabuh.clients import get_current_time
from tabuh.clock.trust import is_clock_trusted
from tabuh.database import db
from tabuh.finance.balances import LEDGER_ORDER, list_funds
from tabuh.finance.entry_schemas import FinanceEntryResponse
from tabuh.finance.errors import (
    ClockUntrustedError,
    EntriesPendingError,
    MonthNotEndedError,
    NotLatestClosedMonthError,
    StatementChangedError,
)
from tabuh.finance.models import FinanceEntry, MonthClose
from tabuh.finance.months import add_months, get_first_day, get_year_month, list_months
from tabuh.finance.periods import (
    check_month_open,
    find_covering_close,
    find_first_month,
    find_last_closed_month,
)
from tabuh.finance.statement_schemas import ClosePreview, Reopening, StatementQuery
from tabuh.finance.statements import build_entry_filter, build_statement


def check_month_ended(year_month: str) -> None:
    if not is_clock_trusted():
        raise ClockUntrustedError("A month cannot be closed until the box's clock is trusted.")
    if year_month >= get_year_month(get_site_date()):
        raise MonthNotEndedError(f"Month {year_month} has not ended.")


def get_first_open_month(last_month: str) -> str:
    """Return the earliest month that closing last_month also closes."""
    if last_closed_month := find_last_closed_month():
        return add_months(last_closed_month, 1)
    return min(find_first_month() or last_month, last_month)


def preview_close(year_month: str) -> ClosePreview:
    check_month_open(get_first_day(year_month))
    check_month_ended(year_month)
    query = StatementQuery(first_month=get_first_open_month(year_month), last_month=year_month)
    statement = build_statement(query)
    is_in_period = build_entry_filter(query)
    entry_dates = db.session.scalars(select(FinanceEntry.date).where(is_in_period).distinct())
    used_months = {get_year_month(day) for day in entry_dates}
    pending_entries = db.session.scalars(
        select(FinanceEntry)
        .where(is_in_period, func.cardinality(FinanceEntry.pending_photo_keys) > 0)
        .order_by(*LEDGER_ORDER)
    )
    return ClosePreview(
        statement=statement,
        digest=hashlib.sha256(statement.model_dump_json().encode()).hexdigest(),
        empty_months=[
            month
            for month in list_months(query.first_month, year_month)
            if month not in used_months
        ],
        pending_entries=[FinanceEntryResponse.model_validate(entry) for entry in pending_entries],
    )


def close_months(year_month: str, expected_digest: str | None) -> MonthClose:
    """Close year_month and every earlier open month. A repeated call changes nothing."""
    if existing_close := find_covering_close(year_month):
        return existing_close
    preview = preview_close(year_month)
    if entry_ids := [str(entry.id) for entry in preview.pending_entries]:
        raise EntriesPendingError(
            f"{len(entry_ids)} entries declare photos that have not arrived.",
            {"entryIds": entry_ids},
        )
    if expected_digest not in (None, preview.digest):
        raise StatementChangedError("The figures differ from those that digest identifies.")
    user = get_current_device().user
    fund_names = {str(fund.id): fund.name for fund in list_funds()}
    for month in list_months(preview.statement.first_month, year_month):
        close = MonthClose(
            year_month=month,
            closed_by=user.id,
            closed_by_name=user.display_name,
            fund_names=fund_names,
        )
        set_change_action(close, ChangeAction.CLOSE)
        db.session.add(close)
    db.session.flush()
    return close


def reopen_latest_month(year_month: str, reason: str) -> None:
    close = find_covering_close(year_month)
    if close is None or year_month != find_last_closed_month():
        raise NotLatestClosedMonthError(f"Month {year_month} is not the latest closed month.")
    close.reopened_by_name = get_current_device().user.display_name
    close.reopened_at = get_current_time()
    close.reopen_reason = reason
    set_change_action(close, ChangeAction.REOPEN)


def list_reopenings(year_month: str) -> list[Reopening]:
    closes = db.session.scalars(
        select(MonthClose)
        .where(MonthClose.year_month == year_month, MonthClose.reopened_at.is_not(None))
        .order_by(MonthClose.reopened_at.desc())
    )
    return [Reopening.model_validate(close) for close in closes]
