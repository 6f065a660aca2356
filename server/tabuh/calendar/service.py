from datetime import date

from tabuh.api.schemas import Language
from tabuh.calendar.models import CalendarEvent
from tabuh.calendar.public_holidays import get_holiday_state, list_holidays
from tabuh.calendar.schemas import CalendarEntry, CalendarResponse, EventSource
from tabuh.database import db
from tabuh.prayer.hijri import get_hijri_dates
from tabuh.records.service import select_records

SORT_KEYS = (CalendarEvent.date, CalendarEvent.created_at, CalendarEvent.id)


def build_calendar(first_date: date, last_date: date, language: Language) -> CalendarResponse:
    holiday_entries = [
        CalendarEntry(id=None, title=title, date=day, source=EventSource.HOLIDAY)
        for day, title in list_holidays(first_date, last_date, language)
    ]
    statement = select_records(CalendarEvent).where(
        CalendarEvent.date.between(first_date, last_date)
    )
    manual_entries = [
        CalendarEntry(id=event.id, title=event.title, date=event.date, source=EventSource.MANUAL)
        for event in db.session.scalars(statement.order_by(*SORT_KEYS))
    ]
    hijri_dates = get_hijri_dates(first_date, last_date)
    return CalendarResponse(
        hijri_dates={day: str(hijri_date) for day, hijri_date in hijri_dates.items()},
        events=sorted(holiday_entries + manual_entries, key=lambda entry: entry.date),
        holiday_state=get_holiday_state(),
    )
