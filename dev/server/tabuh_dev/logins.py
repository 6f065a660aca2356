"""One sample user per role."""

from uuid import uuid4

from tabuh.access.permissions import Role
from tabuh.database import db
from tabuh.records.service import select_records
from tabuh.users.join_codes import enroll_device
from tabuh.users.models import Device, User
from tabuh.users.schemas import DeviceDescription

USER_NAMES = {
    Role.ADMIN: "Haji Rosli Hamid",
    Role.TREASURER: "Puan Noraini Yusof",
    Role.MEDIA: "Aiman Hakimi",
    Role.LIVE: "Syafiq Ramli",
    Role.COMMITTEE: "Haji Kamarul Zaman",
}


def get_sample_user(role: Role) -> User:
    user = db.session.scalar(
        select_records(User).where(User.role == role).order_by(User.created_at)
    )
    if user is None:
        user = User(id=uuid4(), display_name=USER_NAMES[role], role=role)
        db.session.add(user)
    return user


def enroll_sample_device(role: Role) -> Device:
    """Enroll a phone and make it the actor of the change log rows that follow."""
    user = get_sample_user(role)
    description = DeviceDescription(device_name=f"Telefon {user.display_name}", platform="android")
    return enroll_device(user, description)
