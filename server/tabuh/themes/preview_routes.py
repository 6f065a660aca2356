"""What the TV page draws in a theme preview. A phone's token opens no display route."""

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.announcements.models import AnnouncementKind
from tabuh.announcements.routes import list_display_announcements
from tabuh.announcements.schemas import DisplayAnnouncements
from tabuh.api.routing import declare_route
from tabuh.api.schemas import Schema
from tabuh.box.schemas import BoxResponse
from tabuh.branding.routes import get_display_branding
from tabuh.branding.schemas import BrandingResponse
from tabuh.display.routes import get_display_box
from tabuh.display.schemas import DisplayStatus
from tabuh.display.service import build_display_status
from tabuh.kuliah.routes import get_display_kuliah
from tabuh.kuliah.schemas import DisplayKuliah
from tabuh.prayer.routes import get_display_prayer
from tabuh.prayer.schemas import PrayerSchedule
from tabuh.themes.schemas import DisplaySettingsResponse
from tabuh.themes.service import build_display_settings
from tabuh.tickers.routes import list_display_tickers
from tabuh.tickers.schemas import DisplayTickers

blueprint = Blueprint("theme_preview", __name__)


class ThemePreview(Schema):
    """Each field is the response of GET /display/<field>."""

    announcements: DisplayAnnouncements
    box: BoxResponse
    branding: BrandingResponse
    kuliah: DisplayKuliah
    prayer: PrayerSchedule
    settings: DisplaySettingsResponse
    status: DisplayStatus
    tickers: DisplayTickers


@declare_route(blueprint, "GET", "/theme-preview", Permission.READ_CONTENT)
def get_theme_preview() -> ThemePreview:
    # Urgent announcements and death notices have their own colours, which would hide the theme's.
    announcements = [
        announcement
        for announcement in list_display_announcements().items
        if announcement.kind is AnnouncementKind.GENERAL and not announcement.urgent
    ]
    return ThemePreview(
        announcements=DisplayAnnouncements(items=announcements),
        box=get_display_box(),
        branding=get_display_branding(),
        kuliah=get_display_kuliah(),
        prayer=get_display_prayer(),
        settings=build_display_settings(),
        status=build_display_status(),
        tickers=list_display_tickers(),
    )
