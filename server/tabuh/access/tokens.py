"""Device and display tokens. They carry no expiry, so they do not depend on the clock."""

from functools import lru_cache
from typing import Literal
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select

from tabuh.access.permissions import Permission
from tabuh.access.principal import MAIN_DISPLAY_ID, Principal, create_device_principal
from tabuh.api.errors import ApiError
from tabuh.database import db
from tabuh.tvs.models import Tv
from tabuh.users.models import Device

TOKEN_ALGORITHM = "HS256"
# Built once because every request runs it.
SELECT_DEVICE = select(Device).where(Device.id == bindparam("device_id"))


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"


class DeviceRevokedError(ApiError):
    status = 401
    code = "device_revoked"


def load_key(signing_key: bytes) -> jwt.Key:
    return jwt.Key.load(signing_key, TOKEN_ALGORITHM)


def create_token(signing_key: bytes, kind: Literal["device", "display"], subject: str) -> str:
    return jwt.encode({"kind": kind, "sub": subject}, load_key(signing_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=256)
def decode_token(signing_key: bytes, token: str) -> tuple[str, str]:
    """Return the kind and subject of a correctly signed token, whether or not it is revoked."""
    try:
        claims = jwt.decode(token, load_key(signing_key), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is missing or invalid.") from error
    return claims["kind"], claims["sub"]


def authenticate_token(signing_key: bytes, token: str) -> Principal:
    kind, subject = decode_token(signing_key, token)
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
