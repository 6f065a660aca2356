"""A stand-in for Google's OAuth device flow and the parts of the YouTube Data API in use."""

import json
import re
import secrets
import zlib
from collections.abc import Callable
from pathlib import Path
from urllib.parse import parse_qsl

import httpx
from httpx import Request, Response

from tabuh_dev.fakes.youtube_state import InjectedFailure, Upload, YouTubeState, edit_youtube_state

ACCESS_TOKEN = "fake-access-token"
CLIENT_ID_SUFFIX = ".apps.googleusercontent.com"
CHUNK_MULTIPLE_BYTES = 256 * 1024
OAUTH_ERROR_STATUSES = {"authorization_pending": 428, "slow_down": 403, "access_denied": 403}


def create_id() -> str:
    return secrets.token_urlsafe(8)


def create_api_error(status: int, reason: str) -> Response:
    return Response(status, json={"error": {"code": status, "errors": [{"reason": reason}]}})


def read_form(request: Request) -> dict[str, str]:
    return dict(parse_qsl(request.content.decode()))


def is_title_valid(title: str) -> bool:
    return re.fullmatch(r"[^<>]{1,100}", title) is not None


def issue_device_code(_state: YouTubeState, request: Request) -> Response:
    if not read_form(request)["client_id"].endswith(CLIENT_ID_SUFFIX):
        return Response(401, json={"error": "invalid_client"})
    code = {"device_code": create_id(), "user_code": "GQVQ-JKEC", "expires_in": 1800, "interval": 5}
    return Response(200, json=code | {"verification_url": "https://www.google.com/device"})


def issue_token(state: YouTubeState, request: Request) -> Response:
    form = read_form(request)
    if form["grant_type"] == "refresh_token":
        if form["refresh_token"] not in state.refresh_tokens:
            return Response(400, json={"error": "invalid_grant"})
        return Response(200, json={"access_token": ACCESS_TOKEN})
    if state.poll_errors:
        error = state.poll_errors.pop(0)
        return Response(OAUTH_ERROR_STATUSES.get(error, 400), json={"error": error})
    state.refresh_tokens.append(f"refresh-{create_id()}")
    tokens = {"access_token": ACCESS_TOKEN, "refresh_token": state.refresh_tokens[-1]}
    return Response(200, json=tokens)


def revoke_token(state: YouTubeState, request: Request) -> Response:
    token = read_form(request)["token"]
    if token not in state.refresh_tokens:
        return Response(400, json={"error": "invalid_token"})
    state.refresh_tokens.remove(token)
    return Response(200, json={})


def list_channels(state: YouTubeState, _request: Request) -> Response:
    if state.channel_title is None:
        return Response(200, json={})
    status = {"longUploadsStatus": state.long_uploads_status}
    return Response(
        200, json={"items": [{"snippet": {"title": state.channel_title}, "status": status}]}
    )


def insert_stream(state: YouTubeState, request: Request) -> Response:
    stream = json.loads(request.content) | {"id": create_id()}
    stream["cdn"]["ingestionInfo"] = {
        "rtmpsIngestionAddress": state.ingestion_address,
        "streamName": f"key-{secrets.token_hex(8)}",
    }
    state.streams[stream["id"]] = stream
    return Response(200, json=stream)


def insert_broadcast(state: YouTubeState, request: Request) -> Response:
    broadcast = json.loads(request.content) | {"id": create_id()}
    if not is_title_valid(broadcast["snippet"]["title"]):
        return create_api_error(400, "invalidTitle")
    broadcast["status"]["lifeCycleStatus"] = "created"
    state.broadcasts[broadcast["id"]] = broadcast
    return Response(200, json=broadcast)


def list_broadcasts(state: YouTubeState, request: Request) -> Response:
    broadcast = state.broadcasts.get(request.url.params["id"])
    return Response(200, json={"items": [broadcast] if broadcast else []})


def bind_broadcast(state: YouTubeState, request: Request) -> Response:
    broadcast = state.broadcasts[request.url.params["id"]]
    broadcast["contentDetails"]["boundStreamId"] = request.url.params["streamId"]
    broadcast["status"]["lifeCycleStatus"] = state.bound_status
    return Response(200, json=broadcast)


def transition_broadcast(state: YouTubeState, request: Request) -> Response:
    broadcast = state.broadcasts[request.url.params["id"]]
    current_status = broadcast["status"]["lifeCycleStatus"]
    if current_status == request.url.params["broadcastStatus"]:
        return create_api_error(403, "redundantTransition")
    if current_status != "live":
        return create_api_error(403, "invalidTransition")
    broadcast["status"]["lifeCycleStatus"] = request.url.params["broadcastStatus"]
    return Response(200, json=broadcast)


def delete_broadcast(state: YouTubeState, request: Request) -> Response:
    del state.broadcasts[request.url.params["id"]]
    return Response(204)


def start_upload(state: YouTubeState, request: Request) -> Response:
    resource, upload_id = json.loads(request.content), create_id()
    if not is_title_valid(resource["snippet"]["title"]):
        return create_api_error(400, "invalidTitle")
    resource["status"] = {"privacyStatus": "public"} | resource.get("status", {})
    size_bytes = int(request.headers["X-Upload-Content-Length"])
    state.uploads[upload_id] = Upload(resource=resource, size_bytes=size_bytes)
    location = request.url.copy_add_param("upload_id", upload_id)
    return Response(200, headers={"Location": str(location)})


def receive_chunk(state: YouTubeState, request: Request) -> Response:
    upload_id, chunk = request.url.params["upload_id"], request.content
    if (upload := state.uploads.get(upload_id)) is None:
        return Response(404)
    if chunk:
        end = upload.received_bytes + len(chunk)
        expected_range = f"bytes {upload.received_bytes}-{end - 1}/{upload.size_bytes}"
        is_size_valid = end == upload.size_bytes or len(chunk) % CHUNK_MULTIPLE_BYTES == 0
        upload.transferred_bytes += len(chunk)
        if request.headers["Content-Range"] != expected_range or not is_size_valid:
            return create_api_error(400, "badContent")
        upload.received_bytes, upload.crc32 = end, zlib.crc32(chunk, upload.crc32)
    if upload.received_bytes == upload.size_bytes:
        return Response(201, json=upload.resource | {"id": upload_id})
    headers = {"Range": f"bytes=0-{upload.received_bytes - 1}"} if upload.received_bytes else {}
    return Response(308, headers=headers)


def describe_video(_state: YouTubeState, _request: Request) -> Response:
    return Response(200, json={"title": "Tazkirah ringkas: adab di masjid"})


HANDLERS: dict[str, Callable[[YouTubeState, Request], Response]] = {
    "GET /oembed": describe_video,
    "POST /device/code": issue_device_code,
    "POST /token": issue_token,
    "POST /revoke": revoke_token,
    "GET /youtube/v3/channels": list_channels,
    "POST /youtube/v3/liveStreams": insert_stream,
    "POST /youtube/v3/liveBroadcasts": insert_broadcast,
    "GET /youtube/v3/liveBroadcasts": list_broadcasts,
    "DELETE /youtube/v3/liveBroadcasts": delete_broadcast,
    "POST /youtube/v3/liveBroadcasts/bind": bind_broadcast,
    "POST /youtube/v3/liveBroadcasts/transition": transition_broadcast,
    "POST /upload/youtube/v3/videos": start_upload,
    "PUT /upload/youtube/v3/videos": receive_chunk,
}


def take_failure(state: YouTubeState, operation: str) -> InjectedFailure | None:
    for failure in state.failures:
        if failure.operation not in operation or failure.remaining_count == 0:
            continue
        if failure.skip_count > 0:
            failure.skip_count -= 1
            continue
        if failure.remaining_count is not None:
            failure.remaining_count -= 1
        return failure
    return None


def route_request(state: YouTubeState, request: Request) -> Response | None:
    """Return None for a connection error."""
    operation = f"{request.method} {request.url.path}"
    is_authorized = request.headers.get("Authorization") == f"Bearer {ACCESS_TOKEN}"
    if "/youtube/" in operation and not is_authorized:
        return create_api_error(401, "authError")
    failure = take_failure(state, operation)
    if failure is None:
        return HANDLERS[operation](state, request)
    if failure.is_processed:
        HANDLERS[operation](state, request)
    return create_api_error(failure.status, failure.reason) if failure.status else None


def create_youtube_transport(state_directory: Path) -> httpx.BaseTransport:
    def handle_request(request: Request) -> Response:
        with edit_youtube_state(state_directory) as state:
            response = route_request(state, request)
        if response is None:
            raise httpx.ConnectError("Injected connection error.", request=request)
        return response

    return httpx.MockTransport(handle_request)
