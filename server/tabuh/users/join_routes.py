from uuid import UUID

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.errors import NotFoundError
from tabuh.api.rate_limits import limit_failed_attempts
from tabuh.api.routing import PUBLIC, declare_route
from tabuh.box.schemas import JoinResponse
from tabuh.box.service import build_session
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.records.service import get_record
from tabuh.recovery.keys import is_recovery_key
from tabuh.recovery.service import recover_admin_device
from tabuh.users import join_codes
from tabuh.users.locking import acquire_access_lock
from tabuh.users.models import JoinCode, User
from tabuh.users.schemas import Invitation, JoinRequest
from tabuh.users.service import create_device_token

blueprint = Blueprint("join", __name__)


@declare_route(blueprint, "POST", "/join", PUBLIC, local_only=True)
@limit_failed_attempts
def join_box(body: JoinRequest) -> JoinResponse:
    acquire_access_lock()
    if is_recovery_key(body.code):
        device = recover_admin_device(body)
    else:
        device = join_codes.redeem_join_code(body)
    return JoinResponse(**dict(build_session(device)), token=create_device_token(device))


@declare_route(
    blueprint, "POST", "/users/<uuid:id>/invitations", Permission.MANAGE_USERS, status=201
)
def create_invitation(id: UUID) -> Invitation:
    acquire_access_lock()
    user = get_record(User, id)
    return join_codes.build_invitation(join_codes.issue_join_code(user))


@declare_route(blueprint, "POST", "/invitations/<uuid:id>/show-on-tv", Permission.MANAGE_USERS)
def show_invitation_on_tv(id: UUID) -> Invitation:
    acquire_access_lock()
    join_code = db.session.scalar(join_codes.select_valid_codes().where(JoinCode.id == id))
    if join_code is None:
        raise NotFoundError(f"JoinCode {id} does not exist or is no longer valid.")
    join_code.shown_on_tv_until = get_current_time() + join_codes.TV_DISPLAY_DURATION
    return join_codes.build_invitation(join_code)
