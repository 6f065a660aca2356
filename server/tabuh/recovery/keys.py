"""Creation and rotation of the recovery key."""

from sqlalchemy import select

from tabuh.access.codes import generate_code, normalize_code
from tabuh.clients import get_current_time
from tabuh.database import acquire_transaction_lock, db
from tabuh.recovery.models import RecoveryKey

# A key is a repository id, which survives rotation, followed by a 100-bit secret.
REPOSITORY_ID_LENGTH = 4
SECRET_LENGTH = 20
KEY_LENGTH = REPOSITORY_ID_LENGTH + SECRET_LENGTH
KEY_LOCK_NAME = "recovery-key"


def is_recovery_key(code: str) -> bool:
    return len(normalize_code(code)) == KEY_LENGTH


def get_repository_id(key: str) -> str:
    return key[:REPOSITORY_ID_LENGTH]


def find_current_key() -> RecoveryKey | None:
    return db.session.scalar(select(RecoveryKey).where(RecoveryKey.retired_at.is_(None)))


def get_current_key() -> RecoveryKey:
    """Return the key in force, creating the first one on first use."""
    if current_key := find_current_key():
        return current_key
    acquire_transaction_lock(KEY_LOCK_NAME)
    return find_current_key() or set_current_key(generate_code(KEY_LENGTH))


def list_keys() -> list[str]:
    """Return the current key, then the retired keys from newest to oldest."""
    get_current_key()
    order = RecoveryKey.retired_at.desc().nulls_first()
    return list(db.session.scalars(select(RecoveryKey.key).order_by(order)))


def rotate_key() -> RecoveryKey:
    acquire_transaction_lock(KEY_LOCK_NAME)
    return set_current_key(get_repository_id(get_current_key().key) + generate_code(SECRET_LENGTH))


def set_current_key(key: str) -> RecoveryKey:
    current_key = find_current_key()
    if current_key is not None and current_key.key != key:
        current_key.retired_at = get_current_time()
    row = db.session.scalar(select(RecoveryKey).where(RecoveryKey.key == key))
    row = row or RecoveryKey(key=key)
    row.retired_at = None
    db.session.add(row)
    db.session.flush()
    return row
