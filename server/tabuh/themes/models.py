from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.media.models import MediaKey
from tabuh.records.models import VersionedModel


class ThemeBase(StrEnum):
    MIHRAB = "mihrab"
    BAR = "bar"
    FLIPBOARD = "flipboard"
    HORIZON = "horizon"
    SONGKET = "songket"
    PAPER = "paper"


class ThemeFont(StrEnum):
    SORA = "sora"
    OUTFIT = "outfit"
    ARCHIVO = "archivo"
    BARLOW_CONDENSED = "barlowCondensed"
    SOURCE_SERIF = "sourceSerif"


class SlideKind(StrEnum):
    """Declared in the default rotation order."""

    ANNOUNCEMENTS = "announcements"
    KULIAH_TODAY = "kuliahToday"
    POSTERS = "posters"
    KULIAH_WEEK = "kuliahWeek"
    PROGRAMMES = "programmes"
    CARDS = "cards"
    FUNDS = "funds"
    DONATION = "donation"
    ROSTERS = "rosters"
    CALENDAR = "calendar"
    WORLD_TIME = "worldTime"
    VIDEOS = "videos"
    TASKS = "tasks"


class Theme(VersionedModel):
    """The site's changes to one base theme. A null or absent value means the base's own."""

    __tablename__ = "theme"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    base: Mapped[ThemeBase] = mapped_column(unique=True)
    colours: Mapped[dict[str, Any]] = mapped_column(default=dict)
    font: Mapped[ThemeFont | None]
    background_key: Mapped[MediaKey | None]

    def get_summary(self) -> str:
        return self.base.title()


class DisplaySettings(VersionedModel):
    """The table has one row."""

    __tablename__ = "display_settings"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    # Null until a theme is applied, which means Mihrab.
    active_theme_id: Mapped[UUID | None] = mapped_column(ForeignKey("theme.id"))
    # SlideSetting values in rotation order. A kind that is absent has its default setting.
    slides: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
