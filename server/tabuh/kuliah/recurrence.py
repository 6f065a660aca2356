"""The dates on which a series takes place."""

from datetime import date, timedelta

from tabuh.kuliah.models import RepeatRule

WEEK = timedelta(weeks=1)


def list_occurrences(rule: RepeatRule, first_date: date, last_date: date) -> list[date]:
    """Return the dates from first_date to last_date, both inclusive, that match rule."""
    week_count = (last_date - first_date).days // 7 + 1
    weekly_dates = [first_date + WEEK * index for index in range(week_count)]
    if rule is RepeatRule.MONTHLY:
        ordinal = get_weekday_ordinal(first_date)
        return [day for day in weekly_dates if get_weekday_ordinal(day) == ordinal]
    if rule is RepeatRule.MONTHLY_LAST:
        return [day for day in weekly_dates if is_last_weekday_of_month(day)]
    return weekly_dates


def get_weekday_ordinal(day: date) -> int:
    """Return 3 for the third Monday of a month."""
    return (day.day - 1) // 7 + 1


def is_last_weekday_of_month(day: date) -> bool:
    return (day + WEEK).month != day.month
