"""Validation of YouTube links."""

import logging
import re
from http import HTTPStatus
from urllib.parse import parse_qs, urlsplit

import httpx
from pydantic import BaseModel, ValidationError

from tabuh.api.errors import ApiError
from tabuh.clients import get_clients
from tabuh.videos.schemas import MAX_TITLE_LENGTH, VideoLink

logger = logging.getLogger(__name__)

OEMBED_URL = "https://www.youtube.com/oembed"
# Below the phone's request timeout.
OEMBED_TIMEOUT_SECONDS = 4
# A shared message often has a title or a greeting around the link.
LINK_PATTERN = re.compile(
    r"(?<![\w./@=-])(?:https?://)?"
    r"((?:(?:www\.|m\.|music\.)?youtube(?:-nocookie)?\.com|youtu\.be)/[\w/?&=%.-]+)",
    re.ASCII | re.IGNORECASE,
)
ID_PATTERN = re.compile(r"[\w-]{11}", re.ASCII)
ID_PATH_PREFIXES = ("shorts", "live", "embed")
# These paths have the length of an id, but embed a playlist or a channel.
RESERVED_IDS = ("videoseries", "live_stream")


class InvalidVideoLinkError(ApiError):
    status = 422
    code = "invalid_video_link"


class VideoUnavailableError(ApiError):
    status = 422
    code = "video_unavailable"


class OembedResponse(BaseModel):
    title: str


def parse_youtube_id(text: str) -> str:
    match = LINK_PATTERN.search(text)
    youtube_id = extract_id_candidate(match[1].rstrip(".")) if match else ""
    if not ID_PATTERN.fullmatch(youtube_id) or youtube_id in RESERVED_IDS:
        raise InvalidVideoLinkError(f"url {text!r} does not name one YouTube video.")
    return youtube_id


def extract_id_candidate(link_without_scheme: str) -> str:
    url = urlsplit(f"//{link_without_scheme}")
    first_segment, _, second_segment = url.path.strip("/").partition("/")
    if url.hostname == "youtu.be":
        return first_segment
    if first_segment == "watch":
        return parse_qs(url.query).get("v", [""])[0]
    return second_segment if first_segment in ID_PATH_PREFIXES else ""


def build_watch_url(youtube_id: str) -> str:
    return f"https://www.youtube.com/watch?v={youtube_id}"


def inspect_link(text: str) -> VideoLink:
    youtube_id = parse_youtube_id(text)
    url = build_watch_url(youtube_id)
    return VideoLink(url=url, youtube_id=youtube_id, title=fetch_title(url))


def fetch_title(url: str) -> str | None:
    """Raise if the video is absent, private or not embeddable. Return None in an outage."""
    try:
        response = get_clients().youtube.get(
            OEMBED_URL, params={"url": url, "format": "json"}, timeout=OEMBED_TIMEOUT_SECONDS
        )
        if response.is_client_error and response.status_code != HTTPStatus.TOO_MANY_REQUESTS:
            raise VideoUnavailableError(f"oEmbed returned {response.status_code} for {url}.")
        content = response.raise_for_status().content
        return OembedResponse.model_validate_json(content).title[:MAX_TITLE_LENGTH]
    except (httpx.HTTPError, ValidationError) as error:
        logger.warning("The oEmbed request for %s failed: %s", url, error)
        return None
