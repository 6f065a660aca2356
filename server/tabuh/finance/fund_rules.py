from datetime import date

from sqlalchemy import func, inspect, select

from tabuh.box.service import get_box
from tabuh.database import db
from tabuh.finance.balances import IS_ACTIVE_ENTRY, build_fund_filter, list_funds
from tabuh.finance.errors import (
    BeforeOpeningDateError,
    CurrencyLockedError,
    FundHasEntriesError,
    FundNameTakenError,
)
from tabuh.finance.models import FinanceEntry, Fund
from tabuh.finance.periods import (
    check_month_open,
    check_not_future,
    find_first_month,
    find_last_closed_month,
)
from tabuh.records.resource import WriteRules


class FundRules(WriteRules[Fund]):
    def before_save(self, record: Fund) -> None:
        check_name_unique(record)
        attributes = inspect(record).attrs
        date_history = attributes.opening_date.history
        if not (
            date_history.has_changes()
            or attributes.opening_balance_sen.history.has_changes()
            or attributes.deleted_at.history.has_changes()
        ):
            return
        for opening_date in filter(None, [*date_history.deleted, record.opening_date]):
            check_month_open(opening_date)
        if record.opening_date is not None:
            check_not_future(record.opening_date)
            first_date = find_first_entry_date(record)
            if first_date is not None and first_date < record.opening_date:
                raise BeforeOpeningDateError(
                    f"An entry dated {first_date} precedes openingDate {record.opening_date}."
                )

    def after_write(self, record: Fund) -> None:
        if record.deleted_at is None:
            return
        if find_first_entry_date(record) is not None:
            raise FundHasEntriesError(f"Fund {record.id} has entries. Archive it instead.")
        if record.opening_date is not None:
            check_month_open(record.opening_date)


def check_name_unique(fund: Fund) -> None:
    for other in list_funds():
        if other.id != fund.id and other.name.casefold() == fund.name.casefold():
            raise FundNameTakenError(f"Fund {other.id} already has the name {fund.name!r}.")


def find_first_entry_date(fund: Fund) -> date | None:
    return db.session.scalar(
        select(func.min(FinanceEntry.date)).where(
            IS_ACTIVE_ENTRY, build_fund_filter(FinanceEntry, fund.id)
        )
    )


def is_currency_locked(first_month: str | None, last_closed_month: str | None) -> bool:
    """A new currency would relabel, and could rescale, every recorded amount."""
    return first_month is not None or last_closed_month is not None


def set_currency(currency: str) -> None:
    box = get_box(lock=True)
    if currency != box.currency and is_currency_locked(
        find_first_month(), find_last_closed_month()
    ):
        raise CurrencyLockedError(f"Amounts are already recorded in {box.currency}.")
    box.currency = currency
