from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tabuh.api.schemas import CalendarDate, RecordResponse, Schema
from tabuh.finance.entry_schemas import MAX_AMOUNT_SEN


class FundFields(Schema):
    name: str = Field(min_length=1, max_length=60)
    display_on_tv: bool = False
    archived: bool = False
    opening_balance_sen: int = Field(0, strict=True, ge=0, le=MAX_AMOUNT_SEN)
    opening_date: CalendarDate | None = None

    @model_validator(mode="after")
    def validate_opening(self) -> Self:
        if self.opening_balance_sen == 0:
            self.opening_date = None
        elif self.opening_date is None:
            raise ValueError("openingDate is required when openingBalanceSen is not 0")
        return self


class FundResponse(FundFields, RecordResponse):
    balance_sen: int


class CurrencyUpdate(Schema):
    # ISO 4217 code.
    currency: str = Field(pattern=r"^[A-Z]{3}$")


class DisplayFund(Schema):
    id: UUID
    name: str
    balance_sen: int
    # Totals of DisplayFunds.year_month.
    collections_sen: int
    expenses_sen: int


class FridayCollection(Schema):
    date: date
    amount_sen: int


class DisplayFunds(Schema):
    """Totals of the funds with displayOnTv. It holds no note and no person's name."""

    currency: str
    year_month: str
    items: list[DisplayFund]
    # The latest Friday collection into these funds, if it is at most two weeks old.
    friday_collection: FridayCollection | None
