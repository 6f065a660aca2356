from uuid import UUID

from pydantic import Field

from tabuh.api.schemas import CalendarDate, RecordResponse, Schema


class DutyFields(Schema):
    duty: str = Field(min_length=1, max_length=30)
    person_name: str = Field(min_length=1, max_length=60)


class RosterSlotFields(DutyFields):
    date: CalendarDate


class RosterSlotResponse(RosterSlotFields, RecordResponse):
    pass


class RosterAssignment(DutyFields):
    """One person's duty on several dates."""

    dates: list[CalendarDate] = Field(min_length=1, max_length=7)


class RosterWeekCopy(Schema):
    """weekStart is the first of the seven dates that receive the copy."""

    week_start: CalendarDate


class RosterSlotIds(Schema):
    ids: list[UUID] = Field(max_length=1000)


class RosterSlots(Schema):
    items: list[RosterSlotResponse]


class RosterSuggestions(Schema):
    """Recently used values, the most frequent first."""

    duties: list[str]
    person_names: list[str]
