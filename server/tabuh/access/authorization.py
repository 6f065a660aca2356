"""Authentication and authorization of the current HTTP request."""

from collections.abc import Collection
from datetime import timedelta

from flask import request

from tabuh.access.authentication import authenticate_token
from tabuh.access.permissions import Permission
from tabuh.access.principal import set_principal
from tabuh.api.errors import ForbiddenError
from tabuh.box.identity import get_identity
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.users.models import Device

# <img> and <video> cannot send a header, so the TV page also stores its token in this cookie.
DISPLAY_COOKIE_NAME = "display_token"
LAST_SEEN_RESOLUTION = timedelta(minutes=5)


def authorize_request(accepted_permissions: Collection[Permission]) -> None:
    """Raise unless the caller holds at least one of accepted_permissions."""
    principal = authenticate_token(get_identity().signing_key, read_request_token())
    if principal.permissions.isdisjoint(accepted_permissions):
        raise ForbiddenError(f"The route requires one of: {', '.join(accepted_permissions)}.")
    set_principal(principal)
    if principal.device is not None:
        update_last_seen(principal.device)


def read_request_token() -> str:
    if request.authorization is not None:
        return request.authorization.token or ""
    if request.method == "GET":
        return request.cookies.get(DISPLAY_COOKIE_NAME, "")
    return ""


def update_last_seen(device: Device) -> None:
    now = get_current_time()
    if abs(now - device.last_seen) > LAST_SEEN_RESOLUTION:
        device.last_seen = now
        db.session.commit()
