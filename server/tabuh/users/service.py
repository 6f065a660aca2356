"""Rules for changing users and revoking devices. The caller holds the access lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from tabuh.access.permissions import Role
from tabuh.access.tokens import create_token
from tabuh.api.errors import ApiError, NotFoundError
from tabuh.box.identity import get_identity
from tabuh.database import db, run_after_commit
from tabuh.realtime.connections import request_revalidation
from tabuh.records.resource import WriteRules
from tabuh.users.join_codes import delete_unused_codes
from tabuh.users.models import Device, User


class LastAdminError(ApiError):
    status = 409
    code = "last_admin"


class UserRules(WriteRules[User]):
    def after_write(self, record: User) -> None:
        if record.deleted_at is not None:
            delete_unused_codes(record)
            revoke_devices(find_devices(Device.user_id == record.id))
        else:
            apply_access_change()


def create_device_token(device: Device) -> str:
    return create_token(get_identity().signing_key, "device", str(device.id))


def select_enrolled_devices() -> Select[Device]:
    return select(Device).where(~Device.revoked)


def find_devices(condition: ColumnElement[bool]) -> Sequence[Device]:
    return db.session.scalars(select_enrolled_devices().where(condition)).all()


def get_device(device_id: UUID) -> Device:
    device = db.session.get(Device, device_id)
    if device is None:
        raise NotFoundError(f"Device {device_id} does not exist.")
    return device


def revoke_devices(devices: Sequence[Device]) -> None:
    for device in devices:
        device.revoked = True
    apply_access_change()


def apply_access_change() -> None:
    """Refuse a change that leaves no Administrator with a device, else recheck open sockets."""
    if not find_devices(Device.user.has(User.role == Role.ADMIN)):
        raise LastAdminError("The change would leave no Administrator with an enrolled device.")
    run_after_commit(request_revalidation)
