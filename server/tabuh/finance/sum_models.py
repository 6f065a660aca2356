"""The sums of the entries by month, which PostgreSQL maintains."""

from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.database import DerivedModel
from tabuh.finance.models import EntryCategory, EntryType


class MonthlySum(DerivedModel):
    """The entries that are not deleted, grouped by month, funds, type and category.

    The trigger function update_finance_monthly_sum writes these rows in the same statement as
    each entry. A group whose entries are all gone remains, with zeros.
    """

    __tablename__ = "finance_monthly_sum"
    __table_args__ = (
        Index(
            "ix_finance_monthly_sum_group",
            "month_start",
            "fund_id",
            "destination_fund_id",
            "type",
            "category",
            unique=True,
            postgresql_nulls_not_distinct=True,
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    month_start: Mapped[date]
    fund_id: Mapped[UUID]
    destination_fund_id: Mapped[UUID | None]
    type: Mapped[EntryType]
    category: Mapped[EntryCategory | None]
    amount_sen: Mapped[int] = mapped_column(BigInteger)
    entry_count: Mapped[int]
