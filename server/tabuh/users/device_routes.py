from uuid import UUID

from flask import Blueprint
from sqlalchemy import select

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_page
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.users.locking import lock_write_request
from tabuh.users.models import Device
from tabuh.users.schemas import DeviceQuery, DeviceResponse, DeviceUpdate, RevokedDevices
from tabuh.users.service import get_device, revoke_devices, select_enrolled_devices

blueprint = Blueprint("devices", __name__)
blueprint.before_request(lock_write_request)


@declare_route(blueprint, "GET", "/devices", Permission.MANAGE_USERS)
def list_devices(query: DeviceQuery) -> Page[DeviceResponse]:
    statement = select(Device) if query.include_revoked else select_enrolled_devices()
    return fetch_page(statement, query, DeviceResponse, (Device.enrolled_at, Device.id))


@declare_route(blueprint, "PUT", "/devices/<uuid:id>", Permission.MANAGE_USERS)
def rename_device(id: UUID, body: DeviceUpdate) -> DeviceResponse:
    device = get_device(id)
    device.name = body.name
    return DeviceResponse.model_validate(device)


@declare_route(blueprint, "DELETE", "/devices/<uuid:id>", Permission.MANAGE_USERS)
def revoke_device(id: UUID) -> None:
    revoke_devices([get_device(id)])


@declare_route(blueprint, "POST", "/devices/remove-inactive", Permission.MANAGE_USERS)
def revoke_inactive_devices() -> RevokedDevices:
    enrolled_devices = db.session.scalars(select_enrolled_devices())
    inactive_devices = [device for device in enrolled_devices if device.is_inactive]
    revoke_devices(inactive_devices)
    return RevokedDevices(revoked_count=len(inactive_devices))
