"""Connecting, using and disconnecting the channel."""

import logging
from datetime import timedelta

from tabuh.api.errors import create_field_error
from tabuh.channel import oauth
from tabuh.channel.errors import PlatformError, PlatformFailure
from tabuh.channel.models import Channel
from tabuh.channel.schemas import ChannelAuthorizationCreate
from tabuh.channel.youtube import YouTubeClient
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.realtime.events import announce_change
from tabuh.records.service import get_singleton

logger = logging.getLogger(__name__)

# RFC 8628, section 3.5.
SLOW_DOWN_INCREMENT_SECONDS = 5
DISCONNECTING_FAILURES = (PlatformFailure.CONSENT_EXPIRED, PlatformFailure.INVALID_CLIENT)


def get_channel(*, lock: bool = False) -> Channel:
    return get_singleton(Channel, lock=lock)


def get_oauth_client(channel: Channel) -> oauth.OAuthClient:
    return oauth.OAuthClient(channel.client_id, channel.client_secret)


def announce_channel(channel: Channel) -> None:
    """A pending code and a failure are not logged, so no event announces them by itself."""
    announce_change(Channel, str(channel.id))


def reset_channel(channel: Channel, failure: PlatformFailure | None = None) -> None:
    """Forget the connection and any pending code. The Google client stays."""
    announce_channel(channel)
    channel.failure = failure
    channel.title = channel.refresh_token = None
    channel.device_code = channel.user_code = channel.verification_url = None
    channel.code_expires_at = channel.next_poll_at = None


def start_authorization(channel: Channel, body: ChannelAuthorizationCreate) -> None:
    if channel.is_connected:
        return
    if not body.client_secret and body.client_id != channel.client_id:
        raise create_field_error("clientSecret", "required for a new clientId")
    channel.client_id = body.client_id
    channel.client_secret = body.client_secret or channel.client_secret
    code = oauth.request_device_code(get_oauth_client(channel))
    announce_channel(channel)
    channel.failure = None
    channel.device_code, channel.user_code = code.device_code, code.user_code
    channel.verification_url = code.verification_url
    channel.code_expires_at = get_current_time() + timedelta(seconds=code.expires_in)
    channel.poll_interval_seconds = code.interval
    schedule_next_poll(channel)


def schedule_next_poll(channel: Channel) -> None:
    channel.next_poll_at = get_current_time() + timedelta(seconds=channel.poll_interval_seconds)


def poll_authorization(channel: Channel) -> None:
    """Ask Google whether the code was entered, at most once per poll interval."""
    now = get_current_time()
    if not (channel.device_code and channel.code_expires_at and channel.next_poll_at):
        return
    if now >= channel.code_expires_at:
        reset_channel(channel, PlatformFailure.CODE_EXPIRED)
    elif now >= channel.next_poll_at:
        try:
            complete_authorization(channel, channel.device_code)
        except PlatformError as error:
            handle_poll_error(channel, error)


def complete_authorization(channel: Channel, device_code: str) -> None:
    tokens = oauth.exchange_device_code(get_oauth_client(channel), device_code)
    details = YouTubeClient(tokens.access_token).fetch_channel()
    reset_channel(channel)
    channel.title, channel.refresh_token = details.title, tokens.refresh_token


def handle_poll_error(channel: Channel, error: PlatformError) -> None:
    if error.reason == "slow_down":
        channel.poll_interval_seconds += SLOW_DOWN_INCREMENT_SECONDS
    if error.is_transient or error.reason in ("authorization_pending", "slow_down"):
        schedule_next_poll(channel)
    else:
        reset_channel(channel, error.failure)


def disconnect_channel(channel: Channel) -> None:
    if channel.refresh_token is not None:
        try:
            oauth.revoke_token(channel.refresh_token)
        except PlatformError as error:
            # The box deletes its only copy of the token, so disconnecting works offline too.
            logger.warning("The refresh token was not revoked: %s", error)
    reset_channel(channel)


def create_youtube_client() -> YouTubeClient:
    """Return a client with a new access token. Commits if Google has ended the consent."""
    channel = get_channel()
    refresh_token = channel.refresh_token
    if refresh_token is None:
        raise PlatformError(PlatformFailure.NOT_CONNECTED)
    try:
        return YouTubeClient(oauth.refresh_access_token(get_oauth_client(channel), refresh_token))
    except PlatformError as error:
        if error.failure in DISCONNECTING_FAILURES:
            if get_channel(lock=True).refresh_token == refresh_token:
                reset_channel(channel, error.failure)
            db.session.commit()
        raise
