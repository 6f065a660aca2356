"""The sessions that a generated timetable lists."""

import calendar
from dataclasses import dataclass
from datetime import date
from random import Random

from tabuh_dev.timetables.profiles import Profile

MALAY_MONTHS = (
    "Januari", "Februari", "Mac", "April", "Mei", "Jun",
    "Julai", "Ogos", "September", "Oktober", "November", "Disember",
)  # fmt: skip
MALAY_WEEKDAYS = ("Isnin", "Selasa", "Rabu", "Khamis", "Jumaat", "Sabtu", "Ahad")
TITLES = ("Ust.", "Ust. ", "Ust ", "Ustaz ", "Ustaz ", "Ust.Dr.Hj. ", "Dato' ", "Imam ", "Dr. ")
ACTIVITIES = ("Bacaan Yasin & Tahlil", "Imam Bertugas", "(Jemputan)", "Tazkirah Jumaat")
SPEAKER_COUNT = 20


@dataclass(frozen=True)
class ExpectedSession:
    date: date
    prayer: str
    # Both are empty for an activity without a speaker.
    speaker: str
    kitab: str
    activity: str = ""


def create_speakers(random: Random, profile: Profile) -> list[str]:
    names = [
        f"{given} {family}" for given in profile.given_names for family in profile.family_names
    ]
    return [random.choice(TITLES) + name for name in random.sample(names, SPEAKER_COUNT)]


def create_sessions(random: Random, profile: Profile, month: date) -> list[ExpectedSession]:
    """Return a Maghrib session on most days, and a Subuh session before it on Sundays."""
    speakers = create_speakers(random, profile)
    sessions = []
    for day in range(1, calendar.monthrange(month.year, month.month)[1] + 1):
        session_date = month.replace(day=day)
        is_sunday = session_date.weekday() == calendar.SUNDAY
        if not is_sunday and random.random() < 0.06:
            continue
        if session_date.weekday() == calendar.THURSDAY and random.random() < 0.7:
            activity = random.choice(ACTIVITIES)
            sessions.append(ExpectedSession(session_date, "maghrib", "", "", activity))
            continue
        for prayer in ("subuh", "maghrib") if is_sunday else ("maghrib",):
            speaker, kitab = random.choice(speakers), random.choice(profile.kitab_titles)
            sessions.append(ExpectedSession(session_date, prayer, speaker, kitab))
    return sessions


def arrange_weeks(month: date, first_weekday: int, wraps: bool) -> list[list[int]]:
    """Return day numbers by week, with 0 for an empty cell. wraps moves week 6 into week 1."""
    weeks = calendar.Calendar(first_weekday).monthdayscalendar(month.year, month.month)
    if wraps and len(weeks) == 6:
        weeks[0] = [first or last for first, last in zip(weeks[0], weeks.pop(), strict=True)]
    return weeks
