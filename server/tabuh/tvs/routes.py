from uuid import UUID

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.access.tokens import create_token
from tabuh.api.rate_limits import limit_failed_attempts
from tabuh.api.routing import PUBLIC, declare_route
from tabuh.box.identity import get_identity
from tabuh.box.network import list_local_addresses
from tabuh.database import db, run_after_commit
from tabuh.realtime.connections import request_revalidation
from tabuh.records.service import apply_update
from tabuh.settings import get_settings
from tabuh.tvs import service
from tabuh.tvs.schemas import (
    DisplayTv,
    TvCreate,
    TvCredentials,
    TvList,
    TvPairingCode,
    TvPairingRequest,
    TvResponse,
    TvUpdate,
)

blueprint = Blueprint("tvs", __name__)


@declare_route(blueprint, "GET", "/tvs", Permission.MANAGE_BOX)
def list_tvs() -> TvList:
    return TvList.model_validate({"items": service.list_tvs()})


@declare_route(blueprint, "POST", "/tvs", Permission.MANAGE_BOX, status=201)
def create_tv(body: TvCreate) -> TvResponse:
    return TvResponse.model_validate(service.create_follower(body))


@declare_route(blueprint, "PUT", "/tvs/<uuid:id>", Permission.MANAGE_BOX)
def update_tv(id: UUID, body: TvUpdate) -> TvResponse:
    tv = service.get_tv(id, lock=True)
    apply_update(tv, body)
    db.session.flush()
    return TvResponse.model_validate(tv)


@declare_route(blueprint, "DELETE", "/tvs/<uuid:id>", Permission.MANAGE_BOX)
def revoke_tv(id: UUID) -> None:
    db.session.delete(service.get_follower(id))
    run_after_commit(request_revalidation)


@declare_route(blueprint, "POST", "/tvs/<uuid:id>/pairing-codes", Permission.MANAGE_BOX, status=201)
def create_tv_pairing_code(id: UUID) -> TvPairingCode:
    return service.issue_pairing_code(service.get_tv(id, lock=True))


@declare_route(blueprint, "POST", "/tvs/pair", PUBLIC, local_only=True)
@limit_failed_attempts
def pair_tv(body: TvPairingRequest) -> TvCredentials:
    tv = service.redeem_pairing_code(body.code)
    return TvCredentials(
        token=create_token(get_identity().signing_key, "display", str(tv.id)),
        addresses=list_local_addresses(get_settings()),
    )


@declare_route(blueprint, "GET", "/display/tv", Permission.DISPLAY)
def get_display_tv() -> DisplayTv:
    return DisplayTv.model_validate(service.get_current_tv())
