"""Detects lapsed consent before a broadcast needs the channel."""

import logging
from datetime import timedelta

from tabuh.channel.errors import PlatformError
from tabuh.channel.service import create_youtube_client, get_channel
from tabuh.jobs.celery_app import periodic_task

logger = logging.getLogger(__name__)


@periodic_task(timedelta(hours=1))
def check_channel_consent() -> None:
    if get_channel().is_connected:
        try:
            create_youtube_client()
        except PlatformError as error:
            logger.info("The channel's consent was not confirmed: %s", error)
