import random
from collections.abc import Iterator
from datetime import date, timedelta
from uuid import uuid4

from tabuh.access.permissions import Role
from tabuh.box.service import get_site_date
from tabuh.database import db
from tabuh.finance.balances import list_funds
from tabuh.finance.models import (
    EntryCategory,
    EntryType,
    FinanceEntry,
    Fund,
    MonthClose,
    PaymentMethod,
)
from tabuh.finance.months import add_months, get_first_day, get_year_month, list_months
from tabuh_dev.bulk import insert_rows
from tabuh_dev.logins import USER_NAMES, get_sample_user

BASELINE_ROW_COUNT = 5000
BASELINE_DAY_COUNT = 5 * 365
FRIDAY = 4

# Name and opening balance in sen.
SAMPLE_FUNDS = [("Tabung Am", 1_184_050), ("Pembangunan", 1_875_000), ("Anak Yatim", 412_380)]

# Day of the month, fund index, type, category, note, typical amount in sen.
MONTHLY_ENTRIES = [
    (2, 0, EntryType.EXPENSE, EntryCategory.ALLOWANCES, "Elaun imam dan bilal", 150_000),
    (5, 1, EntryType.COLLECTION, EntryCategory.INFAQ, "Infaq baik pulih bumbung", 85_000),
    (7, 0, EntryType.EXPENSE, EntryCategory.UTILITIES, "Bil elektrik dan air", 68_000),
    (9, 2, EntryType.COLLECTION, EntryCategory.INFAQ, "Sumbangan ahli kariah", 52_000),
    (14, 0, EntryType.EXPENSE, EntryCategory.HONORARIUM, "Saguhati kuliah Maghrib", 90_000),
    (18, 1, EntryType.EXPENSE, EntryCategory.MAINTENANCE, "Servis penyaman udara", 46_000),
    (21, 0, EntryType.EXPENSE, EntryCategory.REFRESHMENTS, "Jamuan malam Jumaat", 38_000),
    (25, 2, EntryType.EXPENSE, EntryCategory.WELFARE, "Bantuan persekolahan", 30_000),
    (28, 0, EntryType.TRANSFER, None, "Peruntukan bulanan", 50_000),
]

Row = dict[str, object]


def build_shared_columns() -> Row:
    treasurer = get_sample_user(Role.TREASURER)
    return {
        "created_by": treasurer.id,
        "created_by_name": treasurer.display_name,
        "voucher_number": "",
        "denominations": [],
        "witnesses": [],
        "photo_keys": [],
        "version": 1,
    }


def build_monthly_row(index: int, day: date, funds: list[Fund], generator: random.Random) -> Row:
    _, fund_index, entry_type, category, note, typical_sen = MONTHLY_ENTRIES[index]
    return {
        "fund_id": funds[fund_index].id,
        "destination_fund_id": funds[1].id if entry_type is EntryType.TRANSFER else None,
        "type": entry_type,
        "category": category,
        "amount_sen": round(int(typical_sen * generator.uniform(0.7, 1.3)), -3),
        "date": day,
        "note": note,
        "payment_method": PaymentMethod.BANK,
    }


def build_friday_row(day: date, fund: Fund, generator: random.Random) -> Row:
    return {
        "fund_id": fund.id,
        "destination_fund_id": None,
        "type": EntryType.COLLECTION,
        "category": EntryCategory.FRIDAY,
        "amount_sen": generator.randrange(80_000, 150_000, 10),
        "date": day,
        "note": "",
        "payment_method": PaymentMethod.CASH,
    }


def generate_sample_rows(first_day: date, funds: list[Fund]) -> Iterator[Row]:
    generator = random.Random(1)
    for offset in range((get_site_date() - first_day).days + 1):
        day = first_day + timedelta(days=offset)
        if day.weekday() == FRIDAY:
            yield build_friday_row(day, funds[0], generator)
        for index, (day_of_month, *_) in enumerate(MONTHLY_ENTRIES):
            if day.day == day_of_month:
                yield build_monthly_row(index, day, funds, generator)


def seed_sample_data() -> None:
    current_month = get_year_month(get_site_date())
    first_month = add_months(current_month, -7)
    funds = [
        Fund(
            id=uuid4(),
            name=name,
            display_on_tv=True,
            archived=False,
            opening_balance_sen=opening_balance_sen,
            opening_date=get_first_day(first_month),
        )
        for name, opening_balance_sen in SAMPLE_FUNDS
    ]
    for fund in funds:
        db.session.add(fund)
        db.session.flush()
    shared_columns = build_shared_columns()
    rows = generate_sample_rows(get_first_day(first_month), funds)
    insert_rows(FinanceEntry, (shared_columns | row for row in rows))
    db.session.add_all(
        MonthClose(
            year_month=year_month,
            closed_by=get_sample_user(Role.ADMIN).id,
            closed_by_name=USER_NAMES[Role.ADMIN],
            fund_names={str(fund.id): fund.name for fund in funds},
        )
        for year_month in list_months(first_month, add_months(current_month, -2))
    )


def seed_baseline_data(scale: int) -> None:
    generator = random.Random(2)
    today, row_count = get_site_date(), BASELINE_ROW_COUNT * scale
    funds = list(list_funds())
    for fund in funds:
        fund.opening_date = today - timedelta(days=BASELINE_DAY_COUNT)
    shared_columns = build_shared_columns()
    rows = []
    for index in reversed(range(row_count)):
        day = today - timedelta(days=BASELINE_DAY_COUNT * index // row_count)
        row = (
            build_friday_row(day, funds[0], generator)
            if generator.random() < 0.3
            else build_monthly_row(generator.randrange(len(MONTHLY_ENTRIES)), day, funds, generator)
        )
        rows.append(shared_columns | row)
    insert_rows(FinanceEntry, rows)
