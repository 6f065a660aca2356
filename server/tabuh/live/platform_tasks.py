"""Jobs that create and end the YouTube broadcast of a session."""

import logging
from datetime import timedelta
from uuid import UUID

from tabuh.channel.errors import PlatformError
from tabuh.channel.service import create_youtube_client
from tabuh.clients import get_current_time
from tabuh.database import acquire_transaction_lock, db
from tabuh.jobs.service import JobType
from tabuh.live.models import RUNNING_STATUSES, Destination, LiveSession
from tabuh.live.status import announce_status

logger = logging.getLogger(__name__)

# YouTube refuses a scheduledStartTime that has passed when the request arrives.
SCHEDULE_MARGIN = timedelta(minutes=1)


def prepare_platform_broadcast(session_id: str) -> None:
    acquire_transaction_lock("platform-broadcast")
    session = db.session.get_one(LiveSession, UUID(session_id))
    is_requested = (
        session.status in RUNNING_STATUSES and Destination.PLATFORM in session.destinations
    )
    if not is_requested or session.platform_ingest_url is not None:
        return
    try:
        create_platform_broadcast(session)
    except PlatformError as error:
        session.platform_failure = error.failure
        save_platform_result(session)
        if error.is_transient:
            raise
    else:
        session.platform_failure = None
        save_platform_result(session)


def create_platform_broadcast(session: LiveSession) -> None:
    """Nothing here flushes session, whose row lock would block the supervisor during a request."""
    youtube = create_youtube_client()
    if session.platform_broadcast_id is None:
        title = " - ".join(filter(None, [session.title, session.speaker_name]))
        start_time = get_current_time() + SCHEDULE_MARGIN
        session.platform_broadcast_id = youtube.create_broadcast(title, start_time, session.privacy)
    stream = youtube.create_stream()
    youtube.bind_broadcast(session.platform_broadcast_id, stream.id)
    session.platform_ingest_url = stream.url


def save_platform_result(session: LiveSession) -> None:
    db.session.flush()
    db.session.refresh(session, with_for_update=True)
    if session.ended_at is not None:
        release_platform_broadcast(session)
    announce_status(session)
    db.session.commit()


def release_platform_broadcast(session: LiveSession) -> None:
    session.platform_ingest_url = None
    if session.platform_broadcast_id is not None:
        END_PLATFORM_BROADCAST.enqueue(session.platform_broadcast_id)


def end_platform_broadcast(broadcast_id: str) -> None:
    try:
        create_youtube_client().end_broadcast(broadcast_id)
    except PlatformError as error:
        # invalidTransition means that the broadcast is between states, which passes.
        if error.is_transient or error.reason == "invalidTransition":
            raise
        logger.warning("YouTube broadcast %s was not ended: %s", broadcast_id, error)


def log_abandoned_job(argument: str) -> None:
    logger.error("YouTube stayed unreachable for broadcast %s", argument)


PREPARE_PLATFORM_BROADCAST = JobType(
    "prepare_platform_broadcast",
    prepare_platform_broadcast,
    on_failure=log_abandoned_job,
    max_attempts=1000,
    retry_delay=timedelta(seconds=10),
)
END_PLATFORM_BROADCAST = JobType(
    "end_platform_broadcast",
    end_platform_broadcast,
    on_failure=log_abandoned_job,
    max_attempts=1000,
    retry_delay=timedelta(minutes=1),
)
