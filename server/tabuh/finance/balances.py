"""Balances. None is stored: each read adds the opening balance to the monthly sums."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    SQLColumnExpression,
    case,
    func,
    inspect,
    or_,
    select,
    true,
)
from sqlalchemy.orm import column_property, undefer

from tabuh.database import db
from tabuh.finance.fund_schemas import FundResponse
from tabuh.finance.models import EntryType, FinanceEntry, Fund
from tabuh.finance.months import get_first_day
from tabuh.finance.sum_models import MonthlySum
from tabuh.records.service import select_records

# Both have fund_id, destination_fund_id, type, category and amount_sen.
AmountModel = type[FinanceEntry] | type[MonthlySum]
FundId = UUID | SQLColumnExpression[UUID]

IS_ACTIVE_ENTRY = FinanceEntry.deleted_at.is_(None)
IS_COLLECTION = IS_ACTIVE_ENTRY & (FinanceEntry.type == EntryType.COLLECTION)
LEDGER_ORDER = (FinanceEntry.date, FinanceEntry.created_at, FinanceEntry.id)


def select_funds(fund_id: UUID | None = None) -> Select[Fund]:
    """Select all funds in creation order, or only the one with fund_id."""
    statement = select_records(Fund).order_by(Fund.created_at, Fund.id)
    return statement.where(Fund.id == fund_id) if fund_id else statement


def list_funds(fund_id: UUID | None = None) -> Sequence[Fund]:
    return db.session.scalars(select_funds(fund_id)).all()


def build_sum(value: SQLColumnExpression[int]) -> ColumnElement[int]:
    return func.coalesce(func.sum(value), 0).cast(BigInteger)


def build_fund_filter(model: AmountModel, fund_id: FundId | None) -> ColumnElement[bool]:
    if fund_id is None:
        return true()
    return or_(model.fund_id == fund_id, model.destination_fund_id == fund_id)


def build_signed_amount(model: AmountModel, fund_id: FundId | None) -> ColumnElement[int]:
    """Return a row's effect on the balance of fund_id, or of all funds together."""
    amount = model.amount_sen
    transfer_effect = (
        0 if fund_id is None else case((model.fund_id == fund_id, -amount), else_=amount)
    )
    return case(
        (model.type == EntryType.COLLECTION, amount),
        (model.type == EntryType.EXPENSE, -amount),
        else_=transfer_effect,
    )


def build_fund_balance(month_start: date | None) -> ColumnElement[int]:
    """Return a fund's balance before month_start, or over all time."""
    is_counted = MonthlySum.month_start < month_start if month_start else true()
    is_opened = Fund.opening_date < month_start if month_start else true()
    entry_sum = (
        select(build_sum(build_signed_amount(MonthlySum, Fund.id)))
        .where(is_counted, build_fund_filter(MonthlySum, Fund.id))
        .correlate(Fund)
        .scalar_subquery()
    )
    return case((is_opened, Fund.opening_balance_sen), else_=0) + entry_sum


inspect(Fund).add_property("balance_sen", column_property(build_fund_balance(None), deferred=True))


def list_funds_with_balances() -> list[FundResponse]:
    funds = db.session.scalars(select_funds().options(undefer(Fund.balance_sen)))
    return [FundResponse.model_validate(fund) for fund in funds]


def compute_opening_balances(year_month: str, fund_id: UUID | None) -> dict[UUID, int]:
    balance = build_fund_balance(get_first_day(year_month))
    statement = select_funds(fund_id).with_only_columns(Fund.id, balance)
    return {row[0]: row[1] for row in db.session.execute(statement)}


def build_running_balance(first_month: str, fund_id: UUID | None) -> ColumnElement[int]:
    """Return a window expression for the balance after each entry.

    The enclosing query must select every active entry of fund_id from the start of first_month.
    """
    signed_amount = build_signed_amount(FinanceEntry, fund_id)
    balance: ColumnElement[int] = (
        func.sum(signed_amount).over(order_by=LEDGER_ORDER).cast(BigInteger)
    )
    for fund in list_funds(fund_id):
        if fund.opening_date is not None and fund.opening_date >= get_first_day(first_month):
            is_opened = FinanceEntry.date >= fund.opening_date
            balance += case((is_opened, fund.opening_balance_sen), else_=0)
    return balance + sum(compute_opening_balances(first_month, fund_id).values())
