from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.access.principal import get_current_device
from tabuh.api.routing import declare_route
from tabuh.box.schemas import BoxResponse, BoxSetup, BoxUpdate, SessionResponse
from tabuh.box.service import build_session, get_box
from tabuh.database import db
from tabuh.records.service import apply_update

blueprint = Blueprint("box", __name__)


@declare_route(blueprint, "GET", "/session", Permission.VIEW_HOME)
def get_session() -> SessionResponse:
    return build_session(get_current_device())


@declare_route(blueprint, "PUT", "/box", Permission.EDIT_CONTENT)
def update_box(body: BoxUpdate) -> BoxResponse:
    box = get_box(lock=True)
    apply_update(box, body)
    db.session.flush()
    return BoxResponse.model_validate(box)


@declare_route(blueprint, "POST", "/box/setup", Permission.MANAGE_BOX)
def complete_setup(body: BoxSetup) -> SessionResponse:
    device = get_current_device()
    box = get_box(lock=True)
    box.name = body.site_name
    box.tv_lang = body.tv_lang
    device.user.display_name = body.display_name
    db.session.flush()
    return build_session(device)
