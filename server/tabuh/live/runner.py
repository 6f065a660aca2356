"""Drives one broadcast towards the state in its row, and writes back what it observes."""

import time
from datetime import datetime, timedelta

from tabuh.access.authentication import authenticate_token
from tabuh.access.principal import Principal
from tabuh.api.errors import ApiError
from tabuh.box.identity import get_identity
from tabuh.clients import get_current_time
from tabuh.live import mediamtx, service
from tabuh.live.mediamtx import PHONE_PATH, PROGRAM_PATH, PathState, Peer
from tabuh.live.models import Destination, DestinationState, EndReason, LiveSession, LiveStatus
from tabuh.live.pipeline import Pipeline
from tabuh.live.settings import get_live_settings
from tabuh.recordings.service import ensure_recording
from tabuh.recordings.storage import get_recordable_bytes, get_segment_directory

# MediaMTX keeps a silent publisher's path for much longer than this.
SIGNAL_LOSS_SECONDS = 3
PROGRAM_CODECS = frozenset({"H264", "Opus"})
CLOCK_STEP_THRESHOLD = timedelta(minutes=1)


def find_principal(peer: Peer) -> Principal | None:
    try:
        return authenticate_token(get_identity().signing_key, peer.token)
    except ApiError:
        return None


def disconnect_unauthorized_peers(session: LiveSession, peers: list[Peer]) -> bool:
    """Enforce revocations and takeovers on open streams. Return whether a TV is playing."""
    is_display_playing = False
    for peer in peers:
        principal = find_principal(peer)
        is_allowed = service.can_publish if peer.is_publisher else service.can_view
        if principal is None or not is_allowed(session, principal):
            mediamtx.disconnect_peer(peer)
        elif principal.display_id is not None and peer.is_connected:
            is_display_playing = True
    return is_display_playing


def disconnect_incomplete_publisher(session: LiveSession, paths: dict[str, PathState]) -> None:
    """Make a phone connect again if its stream lacks a track, which it cannot add later."""
    path = paths.get(PHONE_PATH if session.is_mixed else PROGRAM_PATH)
    if session.camera_id is None and path is not None and path.codecs != PROGRAM_CODECS:
        mediamtx.disconnect_publisher(path)


def derive_state(
    session: LiveSession, destination: Destination, *, is_active: bool, has_failed: bool = False
) -> DestinationState:
    if destination not in session.destinations:
        return DestinationState.OFF
    if has_failed:
        return DestinationState.FAILED
    return DestinationState.ACTIVE if is_active and session.has_signal else DestinationState.WAITING


class BroadcastRunner:
    def __init__(self, session: LiveSession) -> None:
        self.session_id = session.id
        self.pipeline = Pipeline()
        self._program: PathState | None = None
        self._signal_seen_at = time.monotonic()
        self._clock_origin = get_current_time() - timedelta(seconds=time.monotonic())

    def enforce_limits(self, session: LiveSession) -> None:
        # One reading serves both, so that a step cannot fall between compensation and comparison.
        now = get_current_time()
        self._compensate_clock_step(session, now)
        settings = get_live_settings()
        silent_seconds = time.monotonic() - self._signal_seen_at
        if now >= session.ends_at:
            service.request_stop(session, EndReason.TIME_LIMIT)
        elif session.started_at is None and silent_seconds > settings.start_timeout_seconds:
            service.request_stop(session, EndReason.NO_SIGNAL)
        elif session.started_at is not None and silent_seconds > settings.signal_timeout_seconds:
            service.request_stop(session, EndReason.ABANDONED)

    def update(self, session: LiveSession) -> None:
        paths, peers = mediamtx.fetch_published_paths(), mediamtx.fetch_peers()
        self._update_signal(session, paths.get(PROGRAM_PATH))
        self._update_recording(session)
        self.pipeline.update(session, paths)
        self._report_pipeline(session)
        is_playing = disconnect_unauthorized_peers(session, peers)
        session.screen_state = derive_state(session, Destination.SCREEN, is_active=is_playing)
        disconnect_incomplete_publisher(session, paths)

    def stop_media(self) -> bool:
        """Return True once nothing is published, which means that the last segment is closed."""
        self.pipeline.close()
        paths, peers = mediamtx.fetch_published_paths(), mediamtx.fetch_peers()
        for path in paths.values():
            mediamtx.disconnect_publisher(path)
        for peer in peers:
            mediamtx.disconnect_peer(peer)
        if paths or peers:
            return False
        mediamtx.set_recording_directory(None)
        return True

    def _compensate_clock_step(self, session: LiveSession, now: datetime) -> None:
        """A box without a clock battery can step by months when the internet returns."""
        origin = now - timedelta(seconds=time.monotonic())
        step, self._clock_origin = origin - self._clock_origin, origin
        if abs(step) > CLOCK_STEP_THRESHOLD:
            session.ends_at += step
            session.started_at = session.started_at and session.started_at + step

    def _update_signal(self, session: LiveSession, program: PathState | None) -> None:
        is_complete = program is not None and program.codecs == PROGRAM_CODECS
        if is_complete and program != self._program:
            self._signal_seen_at = time.monotonic()
            if session.status is LiveStatus.STARTING:
                session.status, session.started_at = LiveStatus.LIVE, get_current_time()
        self._program = program
        is_recent = time.monotonic() - self._signal_seen_at < SIGNAL_LOSS_SECONDS
        session.has_signal = is_complete and is_recent and session.started_at is not None

    def _update_recording(self, session: LiveSession) -> None:
        has_space = get_recordable_bytes(session.id) > 0
        is_recording = Destination.RECORD in session.destinations and has_space
        directory = get_segment_directory(session.id) if is_recording else None
        mediamtx.set_recording_directory(directory)
        if is_recording and session.has_signal:
            ensure_recording(session.id, session.title, session.speaker_name)
        session.record_state = derive_state(
            session, Destination.RECORD, is_active=True, has_failed=not has_space
        )

    def _report_pipeline(self, session: LiveSession) -> None:
        decoder, mixer = self.pipeline.decoder.current, self.pipeline.mixer.current
        forwarder = self.pipeline.forwarder.current
        session.has_extra_audio = decoder is not None and decoder.is_progressing
        session.source_failure = mixer.source_failure if mixer else None
        session.platform_state = derive_state(
            session,
            Destination.PLATFORM,
            is_active=forwarder is not None and forwarder.is_progressing,
            has_failed=bool(session.platform_failure or (forwarder and forwarder.failure_count)),
        )
