from sqlalchemy import select

from tabuh.cloud.link_code import RelayAccess, format_link_code, parse_link_code
from tabuh.cloud.models import CloudLink
from tabuh.cloud.ssh import check_relay_login
from tabuh.database import acquire_transaction_lock, db

LINK_LOCK_NAME = "cloud-link"


def find_cloud_link() -> CloudLink | None:
    return db.session.scalar(select(CloudLink))


def find_relay_access() -> RelayAccess | None:
    link = find_cloud_link()
    return parse_link_code(link.link_code) if link else None


def link_relay(link_code: str) -> CloudLink:
    """Replace the current link, but only with a relay that accepts the code."""
    access = parse_link_code(link_code)
    check_relay_login(access)
    return save_link(access)


def save_link(access: RelayAccess) -> CloudLink:
    unlink_relay()
    link = CloudLink(address=access.public_address, link_code=format_link_code(access))
    db.session.add(link)
    db.session.flush()
    return link


def unlink_relay() -> None:
    acquire_transaction_lock(LINK_LOCK_NAME)
    if link := find_cloud_link():
        db.session.delete(link)
        db.session.flush()
