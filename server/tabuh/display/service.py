import hashlib

from sqlalchemy import func, select

from tabuh.changes.models import ChangeLog
from tabuh.clients import get_current_time
from tabuh.clock.trust import is_clock_trusted
from tabuh.database import db
from tabuh.display.schemas import DisplayStatus
from tabuh.settings import get_settings


def build_display_status() -> DisplayStatus:
    page = (get_settings().tv_directory / "index.html").read_bytes()
    return DisplayStatus(
        revision=db.session.scalar(select(func.max(ChangeLog.id))) or 0,
        server_time=get_current_time(),
        is_clock_trusted=is_clock_trusted(),
        page_version=hashlib.sha256(page).hexdigest(),
    )
