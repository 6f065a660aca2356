"""Queries for the imported days that are in force."""

from datetime import date
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.dialects.postgresql import distinct_on

from tabuh.prayer.models import PrayerDay, PrayerImport


def select_days_in_force(
    zone: str | None, first_date: date, last_date: date, *columns: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Select columns from the newest import that is not undone, one row for each date."""
    return (
        select(*columns)
        .join_from(PrayerDay, PrayerImport)
        .where(
            PrayerImport.zone == zone,
            PrayerImport.year.between(first_date.year, last_date.year),
            ~PrayerImport.undone,
            PrayerDay.date.between(first_date, last_date),
        )
        .ext(distinct_on(PrayerDay.date))
        .order_by(PrayerDay.date, PrayerImport.sequence.desc())
    )
