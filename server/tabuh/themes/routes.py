from uuid import UUID

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.records.service import apply_update, get_singleton
from tabuh.themes import service
from tabuh.themes.models import DisplaySettings
from tabuh.themes.schemas import (
    DisplaySettingsResponse,
    DisplaySettingsUpdate,
    ThemeList,
    ThemeResponse,
    ThemeUpdate,
)

blueprint = Blueprint("themes", __name__)


@declare_route(blueprint, "GET", "/themes", Permission.READ_CONTENT)
def list_themes() -> ThemeList:
    return ThemeList.model_validate(
        {"items": service.list_themes(), "active_theme_id": service.get_active_theme().id}
    )


@declare_route(blueprint, "PUT", "/themes/<uuid:id>", Permission.EDIT_CONTENT)
def apply_theme(id: UUID, body: ThemeUpdate) -> ThemeResponse:
    """Save the theme and make it the active one."""
    return ThemeResponse.model_validate(service.apply_theme(id, body))


@declare_route(blueprint, "GET", "/display-settings", Permission.READ_CONTENT)
def get_display_settings() -> DisplaySettingsResponse:
    return service.build_display_settings()


@declare_route(blueprint, "PUT", "/display-settings", Permission.EDIT_CONTENT)
def update_display_settings(body: DisplaySettingsUpdate) -> DisplaySettingsResponse:
    apply_update(get_singleton(DisplaySettings, lock=True), body)
    db.session.flush()
    return service.build_display_settings()


@declare_route(blueprint, "GET", "/display/settings", Permission.DISPLAY)
def get_settings_for_display() -> DisplaySettingsResponse:
    return service.build_display_settings()
