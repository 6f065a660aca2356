"""The recovery sheet, and enrolment of an Administrator's phone without a join code."""

import hmac
from collections.abc import Sequence
from urllib.parse import urlencode

from tabuh.access.codes import normalize_code
from tabuh.access.permissions import Role
from tabuh.box.identity import get_identity
from tabuh.box.network import format_join_link, get_local_address
from tabuh.box.service import get_box
from tabuh.clients import get_current_time
from tabuh.cloud.service import find_cloud_link
from tabuh.database import db
from tabuh.records.service import select_records
from tabuh.recovery.keys import find_current_key, get_current_key
from tabuh.recovery.models import RecoveryKey
from tabuh.recovery.schemas import RecoverySheet
from tabuh.settings import get_settings
from tabuh.users.join_codes import InvalidJoinCodeError, enroll_device
from tabuh.users.models import Device, User
from tabuh.users.schemas import JoinRequest


def list_admins() -> Sequence[User]:
    statement = select_records(User).where(User.role == Role.ADMIN).order_by(User.created_at)
    return db.session.scalars(statement).all()


def issue_recovery_sheet(admin: User) -> RecoverySheet:
    key, link = get_current_key(), find_cloud_link()
    key.sheet_issued_at = get_current_time()
    key.sheet_user_id = admin.id
    key.sheet_link_id = link.id if link else None
    fingerprint = get_identity().fingerprint
    join_link = format_join_link(get_settings(), key.key, fingerprint)
    if link is not None:
        join_link += f"&{urlencode({'relay': link.link_code})}"
    return RecoverySheet(
        site_name=get_box().name,
        admin_name=admin.display_name,
        issued_at=key.sheet_issued_at,
        recovery_key=key.key,
        join_link=join_link,
        address=get_local_address(get_settings()),
        cert_fingerprint=fingerprint,
    )


def is_recovery_sheet_current() -> bool:
    """True if the latest sheet has the current key and can reach the current relay."""
    key, link = find_current_key(), find_cloud_link()
    if key is None or key.sheet_issued_at is None:
        return False
    return link is None or link.id == key.sheet_link_id


def recover_admin_device(body: JoinRequest) -> Device:
    key = find_current_key()
    submitted_key = normalize_code(body.code).encode()
    if key is None or not hmac.compare_digest(key.key.encode(), submitted_key):
        raise InvalidJoinCodeError("code is not the current recovery key.")
    device = enroll_device(get_sheet_admin(key), body)
    key.last_used_at = get_current_time()
    return device


def get_sheet_admin(key: RecoveryKey) -> User:
    """Return the Administrator named on the sheet, or else the longest-serving one."""
    admins = list_admins()
    return next((admin for admin in admins if admin.id == key.sheet_user_id), admins[0])
