"""Which dates accept writes."""

from datetime import date

from sqlalchemy import Select, func, select

from tabuh.box.service import get_site_date
from tabuh.clock.trust import is_clock_trusted
from tabuh.database import db
from tabuh.finance.errors import FutureDateError, MonthClosedError
from tabuh.finance.models import FinanceEntry, Fund, MonthClose
from tabuh.finance.months import get_year_month


def select_current_closes() -> Select[MonthClose]:
    return select(MonthClose).where(MonthClose.reopened_at.is_(None))


def find_last_closed_month() -> str | None:
    """This month and every earlier one are closed."""
    statement = select_current_closes().with_only_columns(func.max(MonthClose.year_month))
    return db.session.scalar(statement)


def find_covering_close(year_month: str) -> MonthClose | None:
    """Return the close that protects year_month, or None if that month is open."""
    statement = select_current_closes().where(MonthClose.year_month >= year_month)
    return db.session.scalar(statement.order_by(MonthClose.year_month).limit(1))


def find_first_month() -> str | None:
    """Return the month of the earliest entry or opening balance."""
    first_entry = select(func.min(FinanceEntry.date)).where(FinanceEntry.deleted_at.is_(None))
    first_opening = select(func.min(Fund.opening_date)).where(Fund.deleted_at.is_(None))
    first_date = db.session.scalar(
        select(func.least(first_entry.scalar_subquery(), first_opening.scalar_subquery()))
    )
    return get_year_month(first_date) if first_date else None


def check_month_open(day: date) -> None:
    year_month = get_year_month(day)
    if find_covering_close(year_month) is not None:
        raise MonthClosedError(f"Month closed: {year_month}.", {"yearMonth": year_month})


def check_not_future(day: date) -> None:
    """An untrusted clock can be months behind, and must not stop a treasurer from recording."""
    today = get_site_date()
    if day > today and is_clock_trusted():
        raise FutureDateError(f"{day} is after the site's date, {today}.")
