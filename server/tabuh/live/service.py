"""The rules for starting, changing and ending a broadcast."""

from datetime import timedelta
from uuid import UUID, uuid4

from tabuh.access.permissions import Permission
from tabuh.access.principal import Principal, get_current_device
from tabuh.api.errors import ApiError, InvalidRequestError, NotFoundError
from tabuh.clients import get_current_time
from tabuh.database import acquire_transaction_lock, db
from tabuh.live.models import (
    RUNNING_STATUSES,
    Destination,
    DestinationState,
    EndReason,
    LiveSession,
    LiveSource,
    LiveStatus,
    SourceKind,
)
from tabuh.live.platform_tasks import PREPARE_PLATFORM_BROADCAST, release_platform_broadcast
from tabuh.live.schemas import LiveSessionCreate, LiveSessionUpdate
from tabuh.live.status import announce_status, find_open_session
from tabuh.recordings.service import finish_recording
from tabuh.records.service import get_record

MAX_DURATION = timedelta(hours=4)
EXTENSION = timedelta(hours=1)


class BroadcastInProgressError(ApiError):
    status = 409
    code = "broadcast_in_progress"


class BroadcastEndedError(ApiError):
    status = 409
    code = "broadcast_ended"


class NotPublisherError(ApiError):
    status = 409
    code = "not_publisher"


def get_session(session_id: UUID, *, lock: bool = False) -> LiveSession:
    session = db.session.get(LiveSession, session_id, with_for_update=lock or None)
    if session is None:
        raise NotFoundError(f"LiveSession {session_id} does not exist.")
    return session


def get_running_session(session_id: UUID, *, lock: bool = False) -> LiveSession:
    session = get_session(session_id, lock=lock)
    if session.status not in RUNNING_STATUSES:
        raise BroadcastEndedError(f"LiveSession {session_id} is {session.status}.")
    return session


def start_session(body: LiveSessionCreate) -> LiveSession:
    acquire_transaction_lock("live-session")
    if body.id is not None and (repeated_session := db.session.get(LiveSession, body.id)):
        return repeated_session
    if open_session := find_open_session():
        raise BroadcastInProgressError(f"LiveSession {open_session.id} has not ended.")
    check_source_kind(body.camera_id, SourceKind.CAMERA)
    check_source_kind(body.audio_source_id, SourceKind.AUDIO)
    now = get_current_time()
    session = LiveSession(
        id=body.id or uuid4(),
        created_at=now,
        ends_at=now + MAX_DURATION,
        **body.model_dump(exclude={"id"}),
    )
    assign_publisher(session)
    db.session.add(session)
    db.session.flush()
    if Destination.PLATFORM in session.destinations:
        request_platform_broadcast(session)
    announce_status(session)
    return session


def check_source_kind(source_id: UUID | None, kind: SourceKind) -> None:
    if source_id is not None and get_record(LiveSource, source_id, lock=True).kind is not kind:
        raise InvalidRequestError(f"LiveSource {source_id} is not of kind {kind}.")


def assign_publisher(session: LiveSession) -> None:
    device = get_current_device()
    session.device_id, session.user_name = device.id, device.user.display_name


def update_session(session: LiveSession, body: LiveSessionUpdate) -> None:
    if body.extra_audio_volume is not None:
        session.extra_audio_volume = body.extra_audio_volume
    if body.destinations is not None:
        if Destination.PLATFORM in set(body.destinations) - set(session.destinations):
            request_platform_broadcast(session)
        session.destinations = body.destinations


def request_platform_broadcast(session: LiveSession) -> None:
    session.platform_failure = None
    PREPARE_PLATFORM_BROADCAST.enqueue(session.id)


def extend_session(session: LiveSession) -> None:
    session.ends_at = min(session.ends_at + EXTENSION, get_current_time() + MAX_DURATION)


def request_stop(session: LiveSession, reason: EndReason) -> None:
    """The supervisor stops the media, then calls finish_session."""
    if session.status in RUNNING_STATUSES:
        session.status, session.end_reason = LiveStatus.STOPPING, reason
        announce_status(session)


def finish_session(session: LiveSession) -> None:
    has_failed = session.end_reason is EndReason.NO_SIGNAL
    session.status = LiveStatus.ERROR if has_failed else LiveStatus.ENDED
    session.ended_at = get_current_time()
    session.has_signal = session.has_extra_audio = False
    session.screen_state = session.platform_state = session.record_state = DestinationState.OFF
    release_platform_broadcast(session)
    finish_recording(session.id, session.title, session.speaker_name)
    announce_status(session)


def can_publish(session: LiveSession, principal: Principal) -> bool:
    is_owner = principal.device is not None and principal.device.id == session.device_id
    return is_owner and session.uses_phone and Permission.BROADCAST in principal.permissions


def can_view(session: LiveSession, principal: Principal) -> bool:
    if Permission.DISPLAY in principal.permissions:
        return Destination.SCREEN in session.destinations
    return Permission.BROADCAST in principal.permissions


def check_platform_is_idle() -> None:
    session = find_open_session()
    if session is not None and session.platform_broadcast_id is not None:
        raise BroadcastInProgressError(f"LiveSession {session.id} is using the channel.")
