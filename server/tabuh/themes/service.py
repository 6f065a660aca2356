from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tabuh.api.errors import NotFoundError
from tabuh.database import db
from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file
from tabuh.records.service import apply_update, get_singleton
from tabuh.themes.models import DisplaySettings, SlideKind, Theme, ThemeBase
from tabuh.themes.schemas import (
    DisplaySettingsResponse,
    SlideSetting,
    ThemeResponse,
    ThemeUpdate,
)

DEFAULT_DURATION_SEC = 12


def list_themes() -> list[Theme]:
    """Return one row for each base in declaration order, inserting the missing rows."""
    themes = {theme.base: theme for theme in db.session.scalars(select(Theme))}
    missing_bases = [base for base in ThemeBase if base not in themes]
    if not missing_bases:
        return [themes[base] for base in ThemeBase]
    statement = insert(Theme).values([{"base": base, "version": 1} for base in missing_bases])
    db.session.execute(statement.on_conflict_do_nothing().execution_options(skip_change_log=True))
    return list_themes()


def get_active_theme() -> Theme:
    active_theme_id = get_singleton(DisplaySettings).active_theme_id
    themes = list_themes()
    return next((theme for theme in themes if theme.id == active_theme_id), themes[0])


def apply_theme(theme_id: UUID, body: ThemeUpdate) -> Theme:
    settings = get_singleton(DisplaySettings, lock=True)
    theme = db.session.get(Theme, theme_id, with_for_update=True, populate_existing=True)
    if theme is None:
        raise NotFoundError(f"Theme {theme_id} does not exist.")
    attach_media_file(body.background_key, MediaPurpose.THEME_BACKGROUND, "backgroundKey")
    apply_update(theme, body)
    settings.active_theme_id = theme.id
    db.session.flush()
    return theme


def list_slide_settings(settings: DisplaySettings) -> list[SlideSetting]:
    """Return the stored settings, followed by the default of each kind that they omit."""
    stored_slides = [SlideSetting.model_validate(slide) for slide in settings.slides]
    stored_kinds = {slide.kind for slide in stored_slides}
    return stored_slides + [
        # Tasks are the committee's own business until the site publishes them.
        SlideSetting(
            kind=kind, enabled=kind is not SlideKind.TASKS, duration_sec=DEFAULT_DURATION_SEC
        )
        for kind in SlideKind
        if kind not in stored_kinds
    ]


def build_display_settings() -> DisplaySettingsResponse:
    settings = get_singleton(DisplaySettings)
    return DisplaySettingsResponse(
        version=settings.version,
        slides=list_slide_settings(settings),
        theme=ThemeResponse.model_validate(get_active_theme()),
    )
