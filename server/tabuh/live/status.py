"""Finding the current broadcast, and announcing its changes."""

from sqlalchemy import select

from tabuh.access.permissions import Permission
from tabuh.database import db
from tabuh.live.models import LiveSession, LiveStatus
from tabuh.live.schemas import LiveStatusResponse, LiveSummary
from tabuh.realtime.events import ServerEvent

LIVE_STATUS = ServerEvent("live:status", LiveStatusResponse)


def find_open_session(*, lock: bool = False) -> LiveSession | None:
    statement = select(LiveSession).where(LiveSession.ended_at.is_(None))
    return db.session.scalar(statement.with_for_update() if lock else statement)


def find_latest_session() -> LiveSession | None:
    statement = select(LiveSession).order_by(LiveSession.created_at.desc()).limit(1)
    return find_open_session() or db.session.scalar(statement)


def build_status(session: LiveSession | None) -> LiveStatusResponse:
    if session is None:
        return LiveStatusResponse(status=LiveStatus.IDLE, session=None)
    return LiveStatusResponse(status=session.status, session=LiveSummary.model_validate(session))


def announce_status(session: LiveSession) -> None:
    """Emit live:status to every phone after the commit."""
    LIVE_STATUS.emit_after_commit(build_status(session), [Permission.VIEW_HOME])
