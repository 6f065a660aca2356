import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, exists
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from tabuh.access.permissions import Permission
from tabuh.media.models import MediaKey
from tabuh.prayer.anchors import PrayerAnchor
from tabuh.records.dates import build_start_sort_key
from tabuh.records.models import Record

KULIAH_AUDIENCE = (Permission.READ_KULIAH, Permission.DISPLAY)


class SessionStatus(StrEnum):
    SCHEDULED = "scheduled"
    POSTPONED = "postponed"
    CANCELLED = "cancelled"


class RepeatRule(StrEnum):
    WEEKLY = "weekly"
    # The same weekday ordinal as the first date, such as the third Monday.
    MONTHLY = "monthly"
    # The month's last occurrence of the first date's weekday.
    MONTHLY_LAST = "monthlyLast"


class Speaker(Record):
    __tablename__ = "speaker"
    audience = KULIAH_AUDIENCE

    name: Mapped[str]
    bio: Mapped[str] = mapped_column(default="")
    photo_key: Mapped[MediaKey | None]

    def get_summary(self) -> str:
        return self.name


class Kitab(Record):
    __tablename__ = "kitab"
    audience = KULIAH_AUDIENCE

    title: Mapped[str]
    author: Mapped[str] = mapped_column(default="")

    def get_summary(self) -> str:
        return self.title


class KuliahSuspension(Record):
    """Suspends every session from start_date to end_date, both inclusive."""

    __tablename__ = "kuliah_suspension"
    __table_args__ = (CheckConstraint("end_date >= start_date", name="date_order"),)
    audience = KULIAH_AUDIENCE

    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    reason: Mapped[str] = mapped_column(default="")

    def get_summary(self) -> str:
        return f"{self.start_date} - {self.end_date} {self.reason}".strip()


class KuliahDetails(Record):
    """The columns that a series copies to each of its sessions."""

    __abstract__ = True
    audience = KULIAH_AUDIENCE

    date: Mapped[dt.date]
    topic: Mapped[str] = mapped_column(default="")
    speaker_id: Mapped[UUID | None] = mapped_column(ForeignKey("speaker.id"), index=True)
    kitab_id: Mapped[UUID | None] = mapped_column(ForeignKey("kitab.id"), index=True)
    # Exactly one of after_prayer and start_time is set. Times are HH:mm at the site.
    after_prayer: Mapped[PrayerAnchor | None]
    start_time: Mapped[str | None]
    end_time: Mapped[str | None]
    # True for a session that takes place during a suspension, such as a Ramadan tazkirah.
    ignores_suspension: Mapped[bool] = mapped_column(default=False)

    @declared_attr
    @classmethod
    def speaker(cls) -> Mapped[Speaker | None]:
        return relationship(Speaker, lazy="joined", viewonly=True)

    @declared_attr
    @classmethod
    def kitab(cls) -> Mapped[Kitab | None]:
        return relationship(Kitab, lazy="joined", viewonly=True)

    def get_summary(self) -> str:
        return f"{self.date} {self.start_time or self.after_prayer} {self.topic}".strip()


class KuliahSeries(KuliahDetails):
    """A repeat rule. date is the first date. Each occurrence is stored as a KuliahSession."""

    __tablename__ = "kuliah_series"
    __table_args__ = (
        CheckConstraint("(after_prayer IS NULL) <> (start_time IS NULL)", name="one_start"),
    )
    unlogged_columns = frozenset({"generated_until"})

    repeat: Mapped[RepeatRule]
    # None repeats indefinitely.
    until: Mapped[dt.date | None]
    generated_until: Mapped[dt.date | None]
    # Equals deleted_at of the sessions that were deleted when the series was stopped.
    stopped_at: Mapped[dt.datetime | None]


class KuliahSession(KuliahDetails):
    __tablename__ = "kuliah_session"
    __table_args__ = (
        CheckConstraint("(after_prayer IS NULL) <> (start_time IS NULL)", name="one_start"),
        Index("ix_kuliah_session_date", "date"),
    )
    unlogged_columns = frozenset({"series_id", "overridden_columns"})

    status: Mapped[SessionStatus] = mapped_column(default=SessionStatus.SCHEDULED)
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("kuliah_series.id"), index=True)
    # Columns edited for this date only. A later edit of the series leaves them unchanged.
    overridden_columns: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    series: Mapped[KuliahSeries | None] = relationship(viewonly=True, lazy="selectin")

    @declared_attr
    @classmethod
    def is_suspended(cls) -> Mapped[bool]:
        return column_property(
            ~cls.ignores_suspension
            & exists().where(
                KuliahSuspension.deleted_at.is_(None),
                KuliahSuspension.start_date <= cls.date,
                KuliahSuspension.end_date >= cls.date,
            )
        )


SESSION_SORT_KEYS = (
    KuliahSession.date,
    build_start_sort_key(KuliahSession.start_time, KuliahSession.after_prayer),
    KuliahSession.id,
)
