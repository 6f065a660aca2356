import datetime as dt
from enum import StrEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    Uuid,
    exists,
    func,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.database import Model
from tabuh.media.models import MediaFile
from tabuh.media.purposes import MediaPurpose
from tabuh.records.models import Record


class EntryType(StrEnum):
    COLLECTION = "collection"
    EXPENSE = "expense"
    TRANSFER = "transfer"


class EntryCategory(StrEnum):
    """Statements list categories in this order."""

    FRIDAY = "friday"
    DAILY = "daily"
    INFAQ = "infaq"
    RAMADAN = "ramadan"
    QURBAN = "qurban"
    KHAIRAT = "khairat"
    GRANT = "grant"
    RENTAL = "rental"
    UTILITIES = "utilities"
    ALLOWANCES = "allowances"
    HONORARIUM = "honorarium"
    MAINTENANCE = "maintenance"
    REFRESHMENTS = "refreshments"
    WELFARE = "welfare"
    SUPPLIES = "supplies"
    BANK_CHARGES = "bankCharges"
    OTHER = "other"


class PaymentMethod(StrEnum):
    CASH = "cash"
    BANK = "bank"


class Fund(Record):
    __tablename__ = "fund"
    __table_args__ = (
        CheckConstraint("(opening_balance_sen = 0) = (opening_date IS NULL)", name="opening"),
    )
    audience = (Permission.READ_FINANCE_SUMMARY, Permission.DISPLAY)
    retention = None

    name: Mapped[str]
    display_on_tv: Mapped[bool]
    archived: Mapped[bool]
    # The balance at the start of opening_date, brought forward from earlier books.
    opening_balance_sen: Mapped[int] = mapped_column(BigInteger)
    opening_date: Mapped[dt.date | None]

    if TYPE_CHECKING:
        # Mapped in tabuh.finance.balances. It is a query, not a column.
        balance_sen: Mapped[int]

    def get_summary(self) -> str:
        return self.name


class FinanceEntry(Record):
    __tablename__ = "finance_entry"
    __table_args__ = (
        CheckConstraint("amount_sen > 0", name="amount"),
        CheckConstraint("(type = 'transfer') = (destination_fund_id IS NOT NULL)", name="transfer"),
        CheckConstraint("destination_fund_id <> fund_id", name="destination"),
        Index("ix_finance_entry_order", "date", "created_at", "id"),
        Index("ix_finance_entry_category", "category", "date", "created_at", "id"),
    )
    audience = (Permission.READ_FINANCE_SUMMARY, Permission.DISPLAY)
    unlogged_columns = frozenset({"created_by", "created_by_name", "updated_by_name", "updated_at"})
    retention = None

    fund_id: Mapped[UUID] = mapped_column(ForeignKey("fund.id"), index=True)
    destination_fund_id: Mapped[UUID | None] = mapped_column(ForeignKey("fund.id"), index=True)
    type: Mapped[EntryType]
    # Null for a transfer.
    category: Mapped[EntryCategory | None]
    amount_sen: Mapped[int] = mapped_column(BigInteger)
    date: Mapped[dt.date]
    note: Mapped[str]
    payment_method: Mapped[PaymentMethod | None]
    voucher_number: Mapped[str]
    # [{"valueSen": int, "count": int}]
    denominations: Mapped[list[dict[str, int]]] = mapped_column(JSONB)
    witnesses: Mapped[list[str]] = mapped_column(JSONB)
    # Not foreign keys: an entry may declare a photo whose upload has not arrived.
    photo_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # Names are copied, not referenced, so that they outlive a purged user.
    created_by: Mapped[UUID]
    created_by_name: Mapped[str]
    updated_by_name: Mapped[str | None]
    updated_at: Mapped[dt.datetime | None]

    @declared_attr
    @classmethod
    def pending_photo_keys(cls) -> Mapped[list[UUID]]:
        keys = func.unnest(cls.photo_keys).table_valued("photo_key").render_derived()
        has_arrived = exists().where(
            MediaFile.id == keys.c.photo_key, MediaFile.purpose == MediaPurpose.FINANCE_PHOTO
        )
        missing_keys = select(keys.c.photo_key).where(~has_arrived).scalar_subquery()
        return column_property(func.array(missing_keys, type_=ARRAY(Uuid)))

    def get_summary(self) -> str:
        return " · ".join(filter(None, [self.date.isoformat(), self.note]))


class MonthClose(Model):
    """Reopening keeps the row, so that every close of a month stays on record."""

    __tablename__ = "month_close"
    __table_args__ = (
        Index(
            "ix_month_close_current",
            "year_month",
            unique=True,
            postgresql_where=text("reopened_at IS NULL"),
        ),
    )
    audience = (Permission.READ_FINANCE_SUMMARY,)
    unlogged_columns = frozenset(
        {"closed_by", "closed_by_name", "closed_at", "reopened_by_name", "fund_names"}
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    year_month: Mapped[str]
    closed_by: Mapped[UUID]
    closed_by_name: Mapped[str]
    closed_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    # {fund id: name} at the close, so that a later rename leaves the month's report unchanged.
    fund_names: Mapped[dict[str, Any]]
    reopened_by_name: Mapped[str | None]
    reopened_at: Mapped[dt.datetime | None]
    reopen_reason: Mapped[str | None]

    def get_summary(self) -> str:
        return self.year_month
