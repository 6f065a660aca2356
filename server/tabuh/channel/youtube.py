"""The YouTube Data API calls for a channel, its broadcasts and its uploads."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any

import httpx

from tabuh.channel.errors import PlatformError, PlatformFailure
from tabuh.channel.transport import send_request
from tabuh.clients import get_clients

API_URL = "https://youtube.googleapis.com/youtube/v3"
UPLOAD_URL = "https://youtube.googleapis.com/upload/youtube/v3/videos"
MAX_TITLE_LENGTH = 100
# YouTube refuses angle brackets in titles.
TITLE_REPLACEMENTS = str.maketrans("<>", "‹›")
RESUME_INCOMPLETE_STATUS = 308
EXPIRED_UPLOAD_STATUSES = (404, 410)

Json = dict[str, Any]


class Privacy(StrEnum):
    PUBLIC = "public"
    UNLISTED = "unlisted"
    PRIVATE = "private"


class UploadExpiredError(Exception):
    """The upload URL is no longer valid, so the upload has to start again."""


@dataclass(frozen=True)
class ChannelDetails:
    title: str
    allows_long_uploads: bool


@dataclass(frozen=True)
class IngestStream:
    id: str
    # Contains the stream key.
    url: str


@dataclass(frozen=True)
class UploadProgress:
    received_bytes: int
    # Set once YouTube has the whole file.
    video_id: str | None = None


def build_share_url(video_id: str) -> str:
    return f"https://youtu.be/{video_id}"


def format_title(title: str) -> str:
    return title.translate(TITLE_REPLACEMENTS)[:MAX_TITLE_LENGTH]


class YouTubeClient:
    def __init__(self, access_token: str) -> None:
        self._headers = {"Authorization": f"Bearer {access_token}"}

    def fetch_channel(self) -> ChannelDetails:
        items = self._call_api("GET", "channels", part="snippet,status", mine="true").get("items")
        if not items:
            raise PlatformError(PlatformFailure.NO_CHANNEL)
        long_uploads_status = items[0]["status"].get("longUploadsStatus")
        return ChannelDetails(items[0]["snippet"]["title"], long_uploads_status == "allowed")

    def create_stream(self) -> IngestStream:
        body = {
            "snippet": {"title": "Tabuh"},
            "cdn": {"ingestionType": "rtmp", "resolution": "variable", "frameRate": "variable"},
            # A reused stream would also feed an earlier broadcast that has yet to be completed.
            "contentDetails": {"isReusable": False},
        }
        stream = self._call_api("POST", "liveStreams", body, part="id,snippet,cdn,contentDetails")
        ingestion = stream["cdn"]["ingestionInfo"]
        url = f"{ingestion['rtmpsIngestionAddress']}/{ingestion['streamName']}"
        return IngestStream(stream["id"], url)

    def create_broadcast(self, title: str, start_time: datetime, privacy: Privacy) -> str:
        body = {
            "snippet": {"title": format_title(title), "scheduledStartTime": start_time.isoformat()},
            "status": {"privacyStatus": privacy},
            # With enableAutoStop, a one-minute outage would end the link that was shared.
            "contentDetails": {"enableAutoStart": True, "enableAutoStop": False},
        }
        part = "id,snippet,status,contentDetails"
        return str(self._call_api("POST", "liveBroadcasts", body, part=part)["id"])

    def bind_broadcast(self, broadcast_id: str, stream_id: str) -> None:
        self._call_api(
            "POST", "liveBroadcasts/bind", part="id", id=broadcast_id, streamId=stream_id
        )

    def end_broadcast(self, broadcast_id: str) -> None:
        """Complete a broadcast that went live, and delete one that never received video."""
        items = self._call_api("GET", "liveBroadcasts", part="status", id=broadcast_id).get("items")
        life_cycle_status = items[0]["status"]["lifeCycleStatus"] if items else "revoked"
        if life_cycle_status in ("created", "ready"):
            self._call_api("DELETE", "liveBroadcasts", id=broadcast_id)
        elif life_cycle_status not in ("complete", "revoked"):
            parameters = {"part": "status", "id": broadcast_id, "broadcastStatus": "complete"}
            self._call_api("POST", "liveBroadcasts/transition", None, **parameters)

    def start_upload(self, title: str, privacy: Privacy, size_bytes: int) -> str:
        """Return the URL of a new resumable upload."""
        request = get_clients().youtube.build_request(
            "POST",
            UPLOAD_URL,
            params={"uploadType": "resumable", "part": "snippet,status"},
            headers=self._headers
            | {"X-Upload-Content-Length": str(size_bytes), "X-Upload-Content-Type": "video/mp4"},
            json={"snippet": {"title": format_title(title)}, "status": {"privacyStatus": privacy}},
        )
        return send_request(request).headers["Location"]

    def fetch_upload_progress(self, upload_url: str, size_bytes: int) -> UploadProgress:
        return self._put_upload(upload_url, f"bytes */{size_bytes}", b"")

    def upload_chunk(
        self, upload_url: str, offset: int, chunk: bytes, size_bytes: int
    ) -> UploadProgress:
        content_range = f"bytes {offset}-{offset + len(chunk) - 1}/{size_bytes}"
        return self._put_upload(upload_url, content_range, chunk)

    def _put_upload(self, upload_url: str, content_range: str, content: bytes) -> UploadProgress:
        headers = self._headers | {"Content-Range": content_range}
        request = get_clients().youtube.build_request(
            "PUT", upload_url, headers=headers, content=content
        )
        response = send_request(request, (RESUME_INCOMPLETE_STATUS, *EXPIRED_UPLOAD_STATUSES))
        if response.status_code in EXPIRED_UPLOAD_STATUSES:
            raise UploadExpiredError
        if response.is_success:
            return UploadProgress(int(content_range.rpartition("/")[2]), response.json()["id"])
        # Range is "bytes=0-<last index>", and absent while nothing has arrived.
        received_range = response.headers.get("Range")
        return UploadProgress(int(received_range.rpartition("-")[2]) + 1 if received_range else 0)

    def _call_api(self, method: str, path: str, body: Json | None = None, **query: str) -> Json:
        request = get_clients().youtube.build_request(
            method, f"{API_URL}/{path}", params=query, headers=self._headers, json=body
        )
        response = send_request(request)
        reply: Json = {} if response.status_code == httpx.codes.NO_CONTENT else response.json()
        return reply
