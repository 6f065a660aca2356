from datetime import date

from sqlalchemy import ColumnElement, Select, func, inspect, select

from tabuh.api.errors import ApiError
from tabuh.box.service import get_site_date
from tabuh.database import db
from tabuh.kuliah.models import Kitab, KuliahDetails, KuliahSession, KuliahSuspension, Speaker
from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file
from tabuh.records.resource import WriteRules
from tabuh.records.service import check_reference, select_records

SPEAKER_GROUP = ("speaker_id",)
# The columns of a group are valid only together, so they are overridden and copied together.
DETAIL_COLUMN_GROUPS = (
    ("topic",),
    SPEAKER_GROUP,
    ("kitab_id",),
    ("ignores_suspension",),
    ("after_prayer", "start_time", "end_time"),
)


class UsedByKuliahError(ApiError):
    status = 409
    code = "used_by_kuliah"


class SpeakerRules(WriteRules[Speaker]):
    def before_save(self, record: Speaker) -> None:
        attach_media_file(record.photo_key, MediaPurpose.SPEAKER_PHOTO, "photoKey")

    def after_write(self, record: Speaker) -> None:
        if record.deleted_at is not None:
            check_no_upcoming_sessions(KuliahSession.speaker_id == record.id)


class KitabRules(WriteRules[Kitab]):
    def after_write(self, record: Kitab) -> None:
        if record.deleted_at is not None:
            check_no_upcoming_sessions(KuliahSession.kitab_id == record.id)


class SessionRules(WriteRules[KuliahSession]):
    def before_save(self, record: KuliahSession) -> None:
        check_changed_references(record)
        if record.series_id is not None:
            changed_columns = [name for group in list_changed_groups(record) for name in group]
            record.overridden_columns = sorted({*record.overridden_columns, *changed_columns})


def check_no_upcoming_sessions(condition: ColumnElement[bool]) -> None:
    session_count = db.session.scalar(
        select(func.count()).where(
            condition, KuliahSession.deleted_at.is_(None), KuliahSession.date >= get_site_date()
        )
    )
    if session_count:
        raise UsedByKuliahError(
            f"{session_count} upcoming sessions refer to this record.",
            {"sessionCount": session_count},
        )


def check_changed_references(record: KuliahDetails) -> None:
    """A past session may keep a speaker or kitab that was deleted later."""
    attributes = inspect(record).attrs
    if attributes.speaker_id.history.has_changes():
        check_reference(Speaker, record.speaker_id, "speakerId")
    if attributes.kitab_id.history.has_changes():
        check_reference(Kitab, record.kitab_id, "kitabId")


def list_changed_groups(session: KuliahSession) -> list[tuple[str, ...]]:
    attributes = inspect(session).attrs
    return [
        group
        for group in DETAIL_COLUMN_GROUPS
        if any(attributes[name].history.has_changes() for name in group)
    ]


def select_sessions(first_date: date, last_date: date) -> Select[KuliahSession]:
    return select_records(KuliahSession).where(KuliahSession.date.between(first_date, last_date))


def select_current_suspensions() -> Select[KuliahSuspension]:
    return select_records(KuliahSuspension).where(KuliahSuspension.end_date >= get_site_date())
