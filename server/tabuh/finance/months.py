"""Calendar months as YYYY-MM strings, which sort in calendar order."""

from datetime import date
from typing import Annotated

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, SQLColumnExpression

from tabuh.api.errors import NotFoundError

YearMonth = Annotated[str, Field(pattern=r"^(20[0-9]{2}|2100)-(0[1-9]|1[0-2])$")]

YEAR_MONTH_ADAPTER = TypeAdapter(YearMonth)


def parse_year_month(path_segment: str) -> str:
    try:
        return YEAR_MONTH_ADAPTER.validate_python(path_segment)
    except ValidationError as error:
        raise NotFoundError(f"{path_segment!r} is not a month in the form YYYY-MM.") from error


def get_year_month(day: date) -> str:
    return f"{day:%Y-%m}"


def get_first_day(year_month: str) -> date:
    return date.fromisoformat(f"{year_month}-01")


def get_end_date(year_month: str) -> date:
    """Return the exclusive end of year_month: the first day of the next month."""
    return get_first_day(add_months(year_month, 1))


def add_months(year_month: str, month_count: int) -> str:
    first_day = get_first_day(year_month)
    year, month_index = divmod(first_day.year * 12 + first_day.month - 1 + month_count, 12)
    return get_year_month(date(year, month_index + 1, 1))


def build_month_filter(
    column: SQLColumnExpression[date], first_month: str, last_month: str
) -> ColumnElement[bool]:
    return (column >= get_first_day(first_month)) & (column < get_end_date(last_month))


def list_months(first_month: str, last_month: str) -> list[str]:
    """Return the months from first_month to last_month, both included."""
    months = []
    while first_month <= last_month:
        months.append(first_month)
        first_month = add_months(first_month, 1)
    return months
