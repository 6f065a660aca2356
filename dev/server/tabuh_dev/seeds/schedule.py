"""Programmes, calendar events, tasks and rosters."""

from datetime import date, timedelta

from tabuh.access.permissions import Role
from tabuh.box.service import get_site_date
from tabuh.calendar.models import CalendarEvent
from tabuh.committee_tasks.models import Task
from tabuh.database import db
from tabuh.prayer.anchors import PrayerAnchor
from tabuh.programmes.models import Programme
from tabuh.rosters.models import RosterSlot
from tabuh.rosters.service import save_slots
from tabuh_dev.bulk import insert_rows
from tabuh_dev.logins import get_sample_user

BASELINE_DAY_COUNT = 5 * 365
FRIDAY = 4

# Days are relative to today.
SAMPLE_PROGRAMMES = [
    (6, "Ceramah Perdana Menyambut Ramadan", None, PrayerAnchor.MAGHRIB, "Dewan solat utama"),
    (13, "Kursus Pengurusan Jenazah", "08:30", None, "Dewan serbaguna"),
    (34, "Iftar Bersama Anak Yatim", "18:30", None, "Perkarangan surau"),
    (-12, "Majlis Khatam al-Quran", "09:00", None, "Dewan solat utama"),
]
SAMPLE_EVENTS = [(2, "Mesyuarat AJK"), (6, "Gotong-royong perdana"), (17, "Lawatan audit")]
SAMPLE_TASKS = [
    (-2, "Baiki paip tempat wuduk", Role.COMMITTEE, False),
    (5, "Tempah khemah untuk ceramah perdana", Role.MEDIA, False),
    (None, "Kemas kini senarai ahli kariah", None, False),
    (-6, "Servis pendingin hawa", Role.ADMIN, True),
]
# One name for each weekday, from Monday.
SAMPLE_ROSTER = {
    "Imam": ["Haji Kamarul"] * 2
    + ["Ustaz Nazri"] * 2
    + ["Ustaz Fauzan"] * 2
    + ["Ustaz Hafizuddin"],
    "Bilal": ["En. Azhar"] * 2 + ["En. Syukri"] * 2 + ["Haji Roslan"] * 3,
}


def get_relative_date(day_count: int) -> date:
    return get_site_date() + timedelta(days=day_count)


def seed_sample_data() -> None:
    for day, title, time, after_prayer, location in SAMPLE_PROGRAMMES:
        fields = {"title": title, "time": time, "after_prayer": after_prayer, "location": location}
        db.session.add(Programme(date=get_relative_date(day), **fields))
    for day, title in SAMPLE_EVENTS:
        db.session.add(CalendarEvent(date=get_relative_date(day), title=title))
    for due_day, title, role, done in SAMPLE_TASKS:
        due = None if due_day is None else get_relative_date(due_day)
        assignee_id = get_sample_user(role).id if role else None
        db.session.add(Task(title=title, due=due, assignee_id=assignee_id, done=done))
    week_start_day = -get_site_date().weekday()
    for day in range(week_start_day, week_start_day + 14):
        seed_roster_date(get_relative_date(day))


def seed_roster_date(day: date) -> None:
    duties = {duty: names[day.weekday()] for duty, names in SAMPLE_ROSTER.items()}
    if day.weekday() == FRIDAY:
        duties["Khatib"] = "Dr. Amirul Hakim"
    save_slots([RosterSlot(date=day, duty=duty, person_name=name) for duty, name in duties.items()])


def seed_baseline_data(scale: int) -> None:
    last_date = get_relative_date(-14)
    dates = [last_date - timedelta(days=index) for index in range(BASELINE_DAY_COUNT)] * scale
    insert_rows(
        RosterSlot,
        (
            {"date": day, "duty": duty, "person_name": names[day.weekday()]}
            for day in dates
            for duty, names in SAMPLE_ROSTER.items()
        ),
    )
    insert_rows(Programme, ({"date": day, "title": f"Program {day}"} for day in dates[::14]))
    insert_rows(CalendarEvent, ({"date": day, "title": f"Acara {day}"} for day in dates[::7]))
    insert_rows(Task, ({"due": day, "title": f"Tugasan {day}", "done": True} for day in dates[::7]))
