"""MediaMTX's configuration, and a client for its loopback endpoints.

Phones and TVs never reach these endpoints. The API authorizes each WebRTC offer and forwards it
with a password that only the box's processes can derive.
"""

import hashlib
import hmac
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any, Literal
from urllib.parse import parse_qs

import httpx

from tabuh.api.errors import ApiError, InvalidRequestError
from tabuh.box.identity import get_identity
from tabuh.live.settings import get_live_settings
from tabuh.settings import get_settings

LOOPBACK_HOST = "127.0.0.1"
USERNAME = "box"
REQUEST_TIMEOUT_SECONDS = 5
# What the destinations receive.
PROGRAM_PATH = "program"
# What the phone sends while the mixer produces the program.
PHONE_PATH = "phone"


class MediaServerError(ApiError):
    status = 503
    code = "media_server_unavailable"


class NoSignalError(ApiError):
    status = 409
    code = "no_signal"


@dataclass(frozen=True)
class PathState:
    # Changes whenever the publisher reconnects.
    source_id: str
    # webRTCSession or rtspSession.
    source_type: str
    received_bytes: int
    codecs: frozenset[str]
    # The codecs with their parameters, such as the video's dimensions.
    tracks: str


@dataclass(frozen=True)
class Peer:
    id: str
    is_publisher: bool
    is_connected: bool
    # The device or display token with which the API admitted this peer.
    token: str


def derive_password() -> str:
    return hmac.new(get_identity().signing_key, b"mediamtx", hashlib.sha256).hexdigest()


def get_rtsp_url(path: str) -> str:
    port = get_live_settings().rtsp_port
    return f"rtsp://{USERNAME}:{derive_password()}@{LOOPBACK_HOST}:{port}/{path}"


def build_configuration() -> dict[str, Any]:
    settings, bind_host = get_live_settings(), get_settings().bind_host
    is_bound_to_all = bind_host == "0.0.0.0"
    return {
        "logLevel": "warn",
        "authInternalUsers": [
            {
                "user": USERNAME,
                "pass": derive_password(),
                "ips": [LOOPBACK_HOST],
                "permissions": [{"action": action} for action in ("publish", "read", "api")],
            }
        ],
        "api": True,
        "apiAddress": f"{LOOPBACK_HOST}:{settings.api_port}",
        "rtspAddress": f"{LOOPBACK_HOST}:{settings.rtsp_port}",
        "rtspTransports": ["tcp"],
        "webrtcAddress": f"{LOOPBACK_HOST}:{settings.signaling_port}",
        "webrtcLocalUDPAddress": f"{bind_host}:{settings.media_port}",
        "webrtcIPsFromInterfaces": is_bound_to_all,
        "webrtcAdditionalHosts": [] if is_bound_to_all else [bind_host],
        "webrtcTrackGatherTimeout": "5s",
        "writeQueueSize": 2048,
        "rtmp": False,
        "hls": False,
        "srt": False,
        "pathDefaults": {
            "recordDeleteAfter": "0s",
            # The API admits one phone only, so the publisher that is replaced is that phone's
            # own connection from before a Wi-Fi drop.
            "overridePublisher": True,
        },
        "paths": {PROGRAM_PATH: {}, PHONE_PATH: {}},
    }


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)


def send_request(request: httpx.Request) -> httpx.Response:
    try:
        return get_http_client().send(request, auth=(USERNAME, derive_password()))
    except httpx.TransportError as error:
        raise MediaServerError(f"MediaMTX is unreachable: {type(error).__name__}") from None


def exchange_sdp(path: str, protocol: Literal["whip", "whep"], offer: str, token: str) -> str:
    """Forward a WHIP or WHEP offer, and return the answer."""
    request = get_http_client().build_request(
        "POST",
        f"http://{LOOPBACK_HOST}:{get_live_settings().signaling_port}/{path}/{protocol}",
        params={"caller": token},
        headers={"Content-Type": "application/sdp"},
        content=offer,
    )
    response = send_request(request)
    if response.status_code == httpx.codes.NOT_FOUND:
        raise NoSignalError(f"Nothing is published on path {path}.")
    if not response.is_success:
        raise InvalidRequestError(f"MediaMTX refused the offer: {response.text}")
    return response.text


def call_api(method: str, path: str, body: dict[str, object] | None = None) -> dict[str, Any]:
    url = f"http://{LOOPBACK_HOST}:{get_live_settings().api_port}/v3/{path}"
    response = send_request(get_http_client().build_request(method, url, json=body))
    # A peer can leave between being listed and being disconnected.
    if not response.is_success and response.status_code != httpx.codes.NOT_FOUND:
        raise MediaServerError(f"{method} {path} returned HTTP {response.status_code}.")
    reply: dict[str, Any] = response.json()
    return reply


def fetch_published_paths() -> dict[str, PathState]:
    return {
        item["name"]: PathState(
            source_id=item["source"]["id"],
            source_type=item["source"]["type"],
            received_bytes=item["inboundBytes"],
            codecs=frozenset(track["codec"] for track in item["tracks2"]),
            tracks=str(item["tracks2"]),
        )
        for item in call_api("GET", "paths/list")["items"]
        if item["available"]
    }


def fetch_peers() -> list[Peer]:
    return [
        Peer(
            id=item["id"],
            is_publisher=item["state"] == "publish",
            is_connected=item["peerConnectionEstablished"],
            token=parse_qs(item["query"]).get("caller", [""])[0],
        )
        for item in call_api("GET", "webrtcsessions/list")["items"]
    ]


def disconnect_peer(peer: Peer) -> None:
    call_api("POST", f"webrtcsessions/kick/{peer.id}")


def disconnect_publisher(path: PathState) -> None:
    call_api("POST", f"{path.source_type.lower()}s/kick/{path.source_id}")


def set_recording_directory(directory: Path | None) -> None:
    """Record the program into directory, or stop recording if it is None."""
    expected: dict[str, object] = {"record": directory is not None}
    if directory is not None:
        expected["recordPath"] = f"{directory}/%path-%s-%f"
    current = call_api("GET", f"config/paths/get/{PROGRAM_PATH}")
    if any(current[key] != value for key, value in expected.items()):
        call_api("PATCH", f"config/paths/patch/{PROGRAM_PATH}", expected)
