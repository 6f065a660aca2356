from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from tabuh.api.pagination import PageQuery
from tabuh.api.schemas import CalendarDate, RecordResponse, Schema
from tabuh.finance.models import EntryCategory, EntryType, PaymentMethod
from tabuh.finance.months import YearMonth

# A sum of 9,000 maximal amounts is still exact in a JavaScript number.
MAX_AMOUNT_SEN = 999_999_999_999

AmountSen = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT_SEN)]


class DenominationCount(Schema):
    # Stored in camelCase too, because the change log passes the stored keys to clients.
    model_config = ConfigDict(serialize_by_alias=True)

    value_sen: AmountSen
    count: int = Field(strict=True, ge=1, le=99_999)


class FinanceEntryFields(Schema):
    fund_id: UUID
    destination_fund_id: UUID | None = None
    type: EntryType
    category: EntryCategory | None = None
    amount_sen: AmountSen
    date: CalendarDate
    note: str = Field("", max_length=300)
    payment_method: PaymentMethod | None = None
    voucher_number: str = Field("", max_length=30)
    denominations: list[DenominationCount] = Field([], max_length=20)
    witnesses: list[Annotated[str, Field(min_length=1, max_length=60)]] = Field([], max_length=3)
    photo_keys: list[UUID] = Field([], max_length=10)

    @model_validator(mode="after")
    def validate_transfer(self) -> Self:
        is_transfer = self.type is EntryType.TRANSFER
        if is_transfer != (self.destination_fund_id is not None):
            raise ValueError("destinationFundId is required for a transfer, and only for one")
        if self.destination_fund_id == self.fund_id:
            raise ValueError("destinationFundId equals fundId")
        if is_transfer and self.category is not None:
            raise ValueError("a transfer has no category")
        if not is_transfer and self.category is None:
            self.category = EntryCategory.OTHER
        return self

    @model_validator(mode="after")
    def validate_count(self) -> Self:
        counted_sen = sum(item.value_sen * item.count for item in self.denominations)
        if self.denominations and counted_sen != self.amount_sen:
            raise ValueError(f"denominations total {counted_sen}, not amountSen {self.amount_sen}")
        return self

    @model_validator(mode="after")
    def validate_photo_keys(self) -> Self:
        if len(set(self.photo_keys)) != len(self.photo_keys):
            raise ValueError("photoKeys contains a duplicate")
        return self


class FinanceEntryResponse(FinanceEntryFields, RecordResponse):
    created_by: UUID
    created_by_name: str
    updated_by_name: str | None
    updated_at: datetime | None
    # The photoKeys whose upload has not arrived.
    pending_photo_keys: list[UUID]


class LedgerQuery(PageQuery):
    fund_id: UUID | None = None
    year_month: YearMonth | None = None
    # An entry matches the search if it matches any of these three. The phone derives the last
    # two from the typed text, because it knows the language and the amount notation.
    search: str = Field("", max_length=100)
    search_amount_sen: int | None = Field(None, ge=0, le=MAX_AMOUNT_SEN)
    # Comma-separated EntryCategory values.
    search_categories: str = Field("", max_length=300)
    # List the deleted entries instead.
    deleted: bool = False


class LedgerEntry(FinanceEntryResponse):
    # The balance of the queried fund, or of all funds, after this entry. Null if it is deleted.
    balance_sen: int | None = None
