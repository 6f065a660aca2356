"""Issuing and redeeming single-use join codes. A route that writes holds the access lock."""

import hmac
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, exists, select

from tabuh.access.codes import CODE_ALPHABET, normalize_code
from tabuh.access.permissions import Role
from tabuh.access.principal import create_device_principal, set_principal
from tabuh.api.errors import ApiError
from tabuh.box.identity import get_identity
from tabuh.box.network import format_join_link, get_local_address
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.records.service import select_records
from tabuh.settings import get_settings
from tabuh.users.locking import acquire_access_lock
from tabuh.users.models import Device, JoinCode, User
from tabuh.users.schemas import DeviceDescription, Invitation, JoinRequest

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(hours=24)
TV_DISPLAY_DURATION = timedelta(minutes=2)


class InvalidJoinCodeError(ApiError):
    status = 404
    code = "join_code_invalid"


class ExpiredJoinCodeError(ApiError):
    status = 410
    code = "join_code_expired"


class UsedJoinCodeError(ApiError):
    status = 410
    code = "join_code_used"


def compute_digest(purpose: str, value: str) -> bytes:
    return hmac.digest(get_identity().signing_key, f"{purpose}:{value}".encode(), "sha256")


def derive_code(join_code_id: UUID) -> str:
    """Derive the code from the signing key, so the TV can show it although it is not stored."""
    digest = compute_digest("code", str(join_code_id))
    return "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in digest[:CODE_LENGTH])


def hash_code(code: str) -> str:
    return compute_digest("code-hash", normalize_code(code)).hex()


def select_valid_codes() -> Select[JoinCode]:
    return select(JoinCode).where(~JoinCode.used, JoinCode.expires_at > get_current_time())


def delete_unused_codes(user: User) -> None:
    statement = select(JoinCode).where(JoinCode.user_id == user.id, ~JoinCode.used)
    for join_code in db.session.scalars(statement).all():
        db.session.delete(join_code)


def issue_join_code(user: User) -> JoinCode:
    """Create a code for user and invalidate the user's earlier unused codes."""
    acquire_access_lock()
    delete_unused_codes(user)
    join_code_id = uuid4()
    join_code = JoinCode(
        id=join_code_id,
        user=user,
        code_hash=hash_code(derive_code(join_code_id)),
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    db.session.add(join_code)
    db.session.flush()
    return join_code


def build_invitation(join_code: JoinCode) -> Invitation:
    settings = get_settings()
    code, fingerprint = derive_code(join_code.id), get_identity().fingerprint
    return Invitation(
        id=join_code.id,
        code=code,
        link=format_join_link(settings, code, fingerprint),
        address=get_local_address(settings),
        cert_fingerprint=fingerprint,
        expires_at=join_code.expires_at,
        shown_on_tv_until=join_code.shown_on_tv_until,
    )


def is_box_claimed() -> bool:
    return bool(db.session.scalar(select(exists(Device))))


def find_tv_join_code() -> JoinCode | None:
    """Return the first Administrator's code on an unclaimed box, or a code sent to the TV."""
    acquire_access_lock()
    if not is_box_claimed():
        return get_first_admin_code()
    now = get_current_time()
    return db.session.scalar(
        select_valid_codes()
        .where(JoinCode.shown_on_tv_until.between(now, now + TV_DISPLAY_DURATION))
        .order_by(JoinCode.shown_on_tv_until.desc())
    )


def get_first_admin_code() -> JoinCode:
    admin = db.session.scalar(select_records(User).where(User.role == Role.ADMIN))
    if admin is None:
        admin = User(id=uuid4(), display_name="", role=Role.ADMIN)
        db.session.add(admin)
    join_code = db.session.scalar(select_valid_codes().where(JoinCode.user_id == admin.id))
    return join_code or issue_join_code(admin)


def redeem_join_code(body: JoinRequest) -> Device:
    join_code = db.session.scalar(
        select(JoinCode).where(JoinCode.code_hash == hash_code(body.code))
    )
    if join_code is None:
        raise InvalidJoinCodeError("code matches no join code.")
    nonce_hash = compute_digest("nonce", body.nonce).hex() if body.nonce else None
    if join_code.used:
        return get_repeated_join_device(join_code, nonce_hash)
    if join_code.expires_at <= get_current_time():
        raise ExpiredJoinCodeError(f"code expired at {join_code.expires_at.isoformat()}.")
    device = enroll_device(join_code.user, body)
    join_code.used = True
    join_code.nonce_hash = nonce_hash
    join_code.device_id = device.id
    return device


def get_repeated_join_device(join_code: JoinCode, nonce_hash: str | None) -> Device:
    is_repeat = nonce_hash is not None and nonce_hash == join_code.nonce_hash
    device = db.session.get(Device, join_code.device_id) if is_repeat else None
    if device is None or device.revoked:
        raise UsedJoinCodeError("code was already used.")
    return device


def enroll_device(user: User, description: DeviceDescription) -> Device:
    device = Device(
        id=uuid4(), user=user, name=description.device_name, platform=description.platform
    )
    db.session.add(device)
    set_principal(create_device_principal(device))
    db.session.flush()
    return device
