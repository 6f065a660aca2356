from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select

from tabuh.api.schemas import MAX_DATE
from tabuh.box.service import get_site_date
from tabuh.clients import get_current_time
from tabuh.database import acquire_transaction_lock, db
from tabuh.records.service import mark_deleted, select_records
from tabuh.rosters.models import RosterSlot
from tabuh.rosters.schemas import RosterAssignment

WEEK = timedelta(weeks=1)
SUGGESTION_PERIOD = timedelta(days=90)
MAX_SUGGESTION_COUNT = 30
# Serializes the writes that skip existing slots, so that a repeated request adds nothing.
ROSTER_LOCK_NAME = "roster-slots"

# Within a day, duties keep the order in which they were entered.
SORT_KEYS = (RosterSlot.date, RosterSlot.created_at, RosterSlot.id)


def select_slots(first_date: date, last_date: date) -> Select[RosterSlot]:
    statement = select_records(RosterSlot).where(RosterSlot.date.between(first_date, last_date))
    return statement.order_by(*SORT_KEYS)


def list_week_slots(week_start: date) -> Sequence[RosterSlot]:
    return db.session.scalars(select_slots(week_start, week_start + timedelta(days=6))).all()


def assign_duty(assignment: RosterAssignment) -> list[RosterSlot]:
    """Create a slot on each date where the person does not have the duty yet."""
    acquire_transaction_lock(ROSTER_LOCK_NAME)
    statement = select_records(RosterSlot).where(
        RosterSlot.date.in_(assignment.dates),
        func.lower(RosterSlot.duty) == func.lower(assignment.duty),
        func.lower(RosterSlot.person_name) == func.lower(assignment.person_name),
    )
    assigned_dates = {slot.date for slot in db.session.scalars(statement)}
    return save_slots(
        [
            RosterSlot(duty=assignment.duty, person_name=assignment.person_name, date=day)
            for day in sorted(set(assignment.dates) - assigned_dates)
        ]
    )


def copy_previous_week(week_start: date) -> list[RosterSlot]:
    """Copy the previous week's slots, except duties that already have a person on that date."""
    acquire_transaction_lock(ROSTER_LOCK_NAME)
    filled_duties = {(slot.date, slot.duty.casefold()) for slot in list_week_slots(week_start)}
    return save_slots(
        [
            RosterSlot(duty=slot.duty, person_name=slot.person_name, date=slot.date + WEEK)
            for slot in list_week_slots(week_start - WEEK)
            if (slot.date + WEEK, slot.duty.casefold()) not in filled_duties
            and slot.date + WEEK <= MAX_DATE
        ]
    )


def save_slots(slots: list[RosterSlot]) -> list[RosterSlot]:
    now = get_current_time()
    for index, slot in enumerate(slots):
        # Distinct timestamps preserve the list order under SORT_KEYS.
        slot.created_at = now + timedelta(microseconds=index)
    db.session.add_all(slots)
    db.session.flush()
    return slots


def delete_slots(slot_ids: list[UUID]) -> None:
    statement = select_records(RosterSlot).where(RosterSlot.id.in_(slot_ids)).with_for_update()
    for slot in db.session.scalars(statement).all():
        mark_deleted(slot)


def list_frequent_values(column: SQLColumnExpression[str]) -> list[str]:
    statement = (
        select(column)
        .where(
            RosterSlot.deleted_at.is_(None),
            RosterSlot.date >= get_site_date() - SUGGESTION_PERIOD,
        )
        .group_by(column)
        .order_by(func.count().desc(), column)
        .limit(MAX_SUGGESTION_COUNT)
    )
    return list(db.session.scalars(statement))
