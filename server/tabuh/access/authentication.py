"""The check of a token against its device or TV row."""

from uuid import UUID

import jwt
from sqlalchemy import bindparam, select

from tabuh.access.permissions import Permission
from tabuh.access.principal import MAIN_DISPLAY_ID, Principal, create_device_principal
from tabuh.access.tokens import decode_token
from tabuh.api.errors import ApiError
from tabuh.database import db
from tabuh.tvs.models import Tv
from tabuh.users.models import Device

# Built once because every request runs it.
SELECT_DEVICE = select(Device).where(Device.id == bindparam("device_id"))


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"


class DeviceRevokedError(ApiError):
    status = 401
    code = "device_revoked"


def authenticate_token(signing_key: bytes, token: str) -> Principal:
    try:
        kind, subject = decode_token(signing_key, token)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is missing or invalid.") from error
    if kind == "display":
        return authenticate_display(subject)
    return authenticate_device(UUID(subject))


def authenticate_display(display_id: str) -> Principal:
    if display_id != MAIN_DISPLAY_ID and db.session.get(Tv, UUID(display_id)) is None:
        raise DeviceRevokedError(f"Display {display_id} is not paired.")
    return Principal(frozenset({Permission.DISPLAY}), display_id=display_id)


def authenticate_device(device_id: UUID) -> Principal:
    device = db.session.scalar(SELECT_DEVICE, {"device_id": device_id})
    if device is None or device.revoked:
        raise DeviceRevokedError(f"Device {device_id} is revoked.")
    return create_device_principal(device)
