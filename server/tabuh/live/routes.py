from uuid import UUID

from flask import Blueprint

from tabuh.access.authorization import read_request_token
from tabuh.access.permissions import Permission
from tabuh.access.principal import find_principal
from tabuh.api.errors import ForbiddenError
from tabuh.api.routing import declare_route
from tabuh.channel.schemas import ChannelStatus
from tabuh.channel.service import get_channel
from tabuh.live import mediamtx, service
from tabuh.live.models import Destination, EndReason, LiveStatus
from tabuh.live.probing import capture_still
from tabuh.live.schemas import (
    DisplayBroadcast,
    DisplayLive,
    LiveOverview,
    LiveSessionCreate,
    LiveSessionResponse,
    LiveSessionUpdate,
    LiveStatusResponse,
    LiveStill,
    SessionDescription,
)
from tabuh.live.status import build_status, find_latest_session, find_open_session
from tabuh.recordings.service import estimate_recording_seconds_left

blueprint = Blueprint("live", __name__)

ACCESS = Permission.BROADCAST
SESSION_RULE = "/live-sessions/<uuid:id>"


@declare_route(blueprint, "GET", "/live/status", Permission.VIEW_HOME)
def get_live_status() -> LiveStatusResponse:
    return build_status(find_open_session())


@declare_route(blueprint, "GET", "/live/overview", ACCESS)
def get_live_overview() -> LiveOverview:
    session = find_latest_session()
    return LiveOverview(
        session=LiveSessionResponse.model_validate(session) if session else None,
        channel=ChannelStatus.model_validate(get_channel()),
        recording_seconds_left=estimate_recording_seconds_left(),
    )


@declare_route(blueprint, "GET", "/display/live", Permission.DISPLAY)
def get_display_live() -> DisplayLive:
    session = find_open_session()
    if session and session.status is LiveStatus.LIVE and Destination.SCREEN in session.destinations:
        return DisplayLive(broadcast=DisplayBroadcast.model_validate(session))
    return DisplayLive(broadcast=None)


@declare_route(blueprint, "POST", "/live-sessions", ACCESS, status=201, local_only=True)
def start_live_session(body: LiveSessionCreate) -> LiveSessionResponse:
    # Refuse at once if the supervisor is down, because nothing would ever end the session.
    mediamtx.fetch_published_paths()
    return LiveSessionResponse.model_validate(service.start_session(body))


@declare_route(blueprint, "PATCH", SESSION_RULE, ACCESS)
def update_live_session(id: UUID, body: LiveSessionUpdate) -> LiveSessionResponse:
    session = service.get_running_session(id, lock=True)
    service.update_session(session, body)
    return LiveSessionResponse.model_validate(session)


@declare_route(blueprint, "POST", f"{SESSION_RULE}/stop", ACCESS)
def stop_live_session(id: UUID) -> LiveSessionResponse:
    session = service.get_session(id, lock=True)
    service.request_stop(session, EndReason.STOPPED)
    return LiveSessionResponse.model_validate(session)


@declare_route(blueprint, "POST", f"{SESSION_RULE}/extend", ACCESS)
def extend_live_session(id: UUID) -> LiveSessionResponse:
    session = service.get_running_session(id, lock=True)
    service.extend_session(session)
    return LiveSessionResponse.model_validate(session)


@declare_route(blueprint, "POST", f"{SESSION_RULE}/retry-platform", ACCESS)
def retry_live_platform(id: UUID) -> LiveSessionResponse:
    session = service.get_running_session(id, lock=True)
    service.request_platform_broadcast(session)
    return LiveSessionResponse.model_validate(session)


@declare_route(blueprint, "POST", f"{SESSION_RULE}/take-over", ACCESS, local_only=True)
def take_over_live_session(id: UUID) -> LiveSessionResponse:
    session = service.get_running_session(id, lock=True)
    service.assign_publisher(session)
    return LiveSessionResponse.model_validate(session)


@declare_route(blueprint, "POST", f"{SESSION_RULE}/whip", ACCESS, local_only=True)
def publish_live_session(id: UUID, body: SessionDescription) -> SessionDescription:
    # The lock keeps a publisher from arriving after the supervisor has stopped the media.
    session, principal = service.get_running_session(id, lock=True), find_principal()
    if principal is None or not service.can_publish(session, principal):
        raise service.NotPublisherError(f"This device may not publish to LiveSession {id}.")
    path = mediamtx.PHONE_PATH if session.is_mixed else mediamtx.PROGRAM_PATH
    answer = mediamtx.exchange_sdp(path, "whip", body.sdp, read_request_token())
    return SessionDescription(sdp=answer)


@declare_route(
    blueprint, "POST", f"{SESSION_RULE}/whep", (ACCESS, Permission.DISPLAY), local_only=True
)
def view_live_session(id: UUID, body: SessionDescription) -> SessionDescription:
    session, principal = service.get_running_session(id), find_principal()
    if principal is None or not service.can_view(session, principal):
        raise ForbiddenError(f"LiveSession {id} is not sent to the screen.")
    answer = mediamtx.exchange_sdp(mediamtx.PROGRAM_PATH, "whep", body.sdp, read_request_token())
    return SessionDescription(sdp=answer)


@declare_route(blueprint, "GET", f"{SESSION_RULE}/still", ACCESS)
def get_live_still(id: UUID) -> LiveStill:
    service.get_running_session(id)
    image = capture_still(mediamtx.get_rtsp_url(mediamtx.PROGRAM_PATH))
    if image is None:
        raise mediamtx.NoSignalError(f"LiveSession {id} has no video.")
    return LiveStill(image=image)
