"""Balances. None is stored: PostgreSQL sums each one from the entries."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ScalarSelect,
    Select,
    case,
    func,
    inspect,
    or_,
    select,
    true,
)
from sqlalchemy.orm import column_property

from tabuh.database import db
from tabuh.finance.models import EntryType, FinanceEntry, Fund
from tabuh.records.service import select_records

IS_ACTIVE_ENTRY = FinanceEntry.deleted_at.is_(None)
LEDGER_ORDER = (FinanceEntry.date, FinanceEntry.created_at, FinanceEntry.id)
AMOUNT_SUM = func.coalesce(func.sum(FinanceEntry.amount_sen), 0).cast(BigInteger)


def select_funds(fund_id: UUID | None = None) -> Select[Fund]:
    """Select all funds in creation order, or only the one with fund_id."""
    statement = select_records(Fund).order_by(Fund.created_at, Fund.id)
    return statement.where(Fund.id == fund_id) if fund_id else statement


def list_funds(fund_id: UUID | None = None) -> Sequence[Fund]:
    return db.session.scalars(select_funds(fund_id)).all()


def build_fund_filter(fund_id: UUID | None) -> ColumnElement[bool]:
    if fund_id is None:
        return true()
    return or_(FinanceEntry.fund_id == fund_id, FinanceEntry.destination_fund_id == fund_id)


def build_period_filter(start_date: date, end_date: date) -> ColumnElement[bool]:
    return (FinanceEntry.date >= start_date) & (FinanceEntry.date < end_date)


def build_signed_amount(fund_id: UUID | None) -> ColumnElement[int]:
    """Return an entry's effect on the balance of fund_id, or of all funds together."""
    amount = FinanceEntry.amount_sen
    transfer_effect = (
        case((FinanceEntry.fund_id == fund_id, -amount), else_=amount) if fund_id else 0
    )
    return case(
        (FinanceEntry.type == EntryType.COLLECTION, amount),
        (FinanceEntry.type == EntryType.EXPENSE, -amount),
        else_=transfer_effect,
    )


def build_fund_balance(end_date: date | None) -> ColumnElement[int]:
    """Return a fund's balance from the entries and the opening balance before end_date."""
    is_counted = IS_ACTIVE_ENTRY & (FinanceEntry.date < end_date) if end_date else IS_ACTIVE_ENTRY
    is_opened = Fund.opening_date < end_date if end_date else true()

    def build_sum(condition: ColumnElement[bool]) -> ScalarSelect[int]:
        return select(AMOUNT_SUM).where(is_counted, condition).correlate(Fund).scalar_subquery()

    # Each sum is one range of a covering index, which is cheaper than grouping every entry.
    is_source = FinanceEntry.fund_id == Fund.id
    return (
        case((is_opened, Fund.opening_balance_sen), else_=0)
        + build_sum(is_source & (FinanceEntry.type == EntryType.COLLECTION))
        - build_sum(is_source & (FinanceEntry.type == EntryType.EXPENSE))
        - build_sum(is_source & (FinanceEntry.type == EntryType.TRANSFER))
        + build_sum(FinanceEntry.destination_fund_id == Fund.id)
    )


inspect(Fund).add_property("balance_sen", column_property(build_fund_balance(None), deferred=True))


def compute_balances(end_date: date, fund_id: UUID | None) -> dict[UUID, int]:
    statement = select_funds(fund_id).with_only_columns(Fund.id, build_fund_balance(end_date))
    return {row[0]: row[1] for row in db.session.execute(statement)}


def build_running_balance(start_date: date, fund_id: UUID | None) -> ColumnElement[int]:
    """Return a window expression for the balance after each entry.

    The enclosing query must select every active entry of fund_id from start_date on.
    """
    balance: ColumnElement[int] = (
        func.sum(build_signed_amount(fund_id)).over(order_by=LEDGER_ORDER).cast(BigInteger)
    )
    for fund in list_funds(fund_id):
        if fund.opening_date is not None and fund.opening_date >= start_date:
            is_opened = FinanceEntry.date >= fund.opening_date
            balance += case((is_opened, fund.opening_balance_sen), else_=0)
    return balance + sum(compute_balances(start_date, fund_id).values())
