from flask import Blueprint, Response, send_from_directory

from tabuh.access.permissions import Permission
from tabuh.api.routing import PUBLIC, declare_route
from tabuh.box.schemas import BoxResponse
from tabuh.box.service import get_box
from tabuh.display.schemas import DisplayInvitation, DisplayStatus
from tabuh.display.service import build_display_status
from tabuh.settings import get_settings
from tabuh.tvs.service import get_current_tv, update_current_tv_last_seen
from tabuh.users.join_codes import build_invitation, find_tv_join_code

blueprint = Blueprint("display", __name__)

ASSET_MAX_AGE_SECONDS = 365 * 24 * 3600


# The page and its assets hold no site data; that needs a token. Cloud mode serves them too,
# because the phone's theme preview embeds the page.
@declare_route(blueprint, "GET", "/tv/", PUBLIC)
def get_tv_page() -> Response:
    return send_from_directory(get_settings().tv_directory, "index.html")


@declare_route(blueprint, "GET", "/tv/assets/<path:name>", PUBLIC)
def get_tv_asset(name: str) -> Response:
    asset_directory = get_settings().tv_directory / "assets"
    return send_from_directory(asset_directory, name, max_age=ASSET_MAX_AGE_SECONDS)


@declare_route(blueprint, "GET", "/display/status", Permission.DISPLAY)
def get_display_status() -> DisplayStatus:
    update_current_tv_last_seen()
    return build_display_status()


@declare_route(blueprint, "GET", "/display/box", Permission.DISPLAY)
def get_display_box() -> BoxResponse:
    return BoxResponse.model_validate(get_box())


@declare_route(blueprint, "GET", "/display/invitation", Permission.DISPLAY)
def get_display_invitation() -> DisplayInvitation:
    # A follower can hang in any room, so only the main TV shows a join code.
    join_code = find_tv_join_code() if get_current_tv().is_main else None
    return DisplayInvitation(invitation=build_invitation(join_code) if join_code else None)
