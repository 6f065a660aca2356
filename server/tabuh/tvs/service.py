from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select, update

from tabuh.access.codes import generate_code
from tabuh.access.principal import MAIN_DISPLAY_ID, find_principal
from tabuh.api.errors import ApiError, NotFoundError
from tabuh.box.identity import get_identity
from tabuh.box.network import get_local_address
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.realtime.events import announce_change
from tabuh.records.models import SINGLETON_ID
from tabuh.records.service import IdConflictError, find_created_row, get_singleton
from tabuh.settings import get_settings
from tabuh.tvs.models import Tv
from tabuh.tvs.pairing_code import SECRET_LENGTH, format_pairing_code
from tabuh.tvs.schemas import TvCreate, TvPairingCode
from tabuh.users.join_codes import (
    CODE_LIFETIME,
    ExpiredJoinCodeError,
    InvalidJoinCodeError,
    hash_code,
)


class MainTvError(ApiError):
    status = 409
    code = "main_tv"


class TvAlreadyPairedError(ApiError):
    status = 409
    code = "tv_already_paired"


def list_tvs() -> Sequence[Tv]:
    get_singleton(Tv)
    return db.session.scalars(select(Tv).order_by(Tv.id != SINGLETON_ID, Tv.name, Tv.id)).all()


def get_tv(tv_id: UUID, *, lock: bool = False) -> Tv:
    if tv_id == SINGLETON_ID:
        return get_singleton(Tv, lock=lock)
    tv = db.session.get(Tv, tv_id, with_for_update=lock or None)
    if tv is None:
        raise NotFoundError(f"Tv {tv_id} does not exist.")
    return tv


def get_follower(tv_id: UUID) -> Tv:
    if tv_id == SINGLETON_ID:
        raise MainTvError("The main TV cannot be revoked.")
    return get_tv(tv_id, lock=True)


def get_current_tv() -> Tv:
    principal = find_principal()
    if principal is None or principal.display_id is None:
        raise RuntimeError("The current request was not authenticated with a display token.")
    is_main = principal.display_id == MAIN_DISPLAY_ID
    return get_tv(SINGLETON_ID if is_main else UUID(principal.display_id))


def update_current_tv_last_seen() -> None:
    tv = get_current_tv()
    if not tv.is_online:
        announce_change(Tv, str(tv.id))
    # An ORM write would increment version and make an open edit form stale.
    statement = update(Tv).where(Tv.id == tv.id).values(last_seen=get_current_time())
    db.session.execute(statement.execution_options(skip_change_log=True))


def create_follower(body: TvCreate) -> Tv:
    tv = find_created_row(Tv, body.id) if body.id else None
    if tv is None:
        tv = Tv(id=body.id or uuid4(), name=body.name, live_sound_enabled=True)
        db.session.add(tv)
        db.session.flush()
    if tv.name != body.name or tv.is_main:
        raise IdConflictError(f"Tv {body.id} was created with a different body.")
    return tv


def issue_pairing_code(tv: Tv) -> TvPairingCode:
    """Create a code for tv and invalidate its earlier one."""
    if tv.is_paired:
        raise TvAlreadyPairedError(f"Tv {tv.id} is already paired.")
    code = format_pairing_code(generate_code(SECRET_LENGTH), get_identity().fingerprint)
    tv.pairing_code_hash = hash_code(code)
    tv.pairing_expires_at = get_current_time() + CODE_LIFETIME
    address = get_local_address(get_settings())
    return TvPairingCode(code=code, address=address, expires_at=tv.pairing_expires_at)


def redeem_pairing_code(code: str) -> Tv:
    tv = db.session.scalar(
        select(Tv).where(Tv.pairing_code_hash == hash_code(code)).with_for_update()
    )
    if tv is None or tv.pairing_expires_at is None:
        raise InvalidJoinCodeError("code matches no unused pairing code.")
    if tv.pairing_expires_at <= get_current_time():
        raise ExpiredJoinCodeError(f"code expired at {tv.pairing_expires_at.isoformat()}.")
    tv.paired_at = get_current_time()
    tv.pairing_code_hash = tv.pairing_expires_at = None
    return tv
