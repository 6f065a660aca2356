"""Google's OAuth 2.0 flow for TVs and limited-input devices."""

from dataclasses import dataclass
from typing import Any

from pydantic import BaseModel

from tabuh.channel.transport import send_request
from tabuh.clients import get_clients

OAUTH_URL = "https://oauth2.googleapis.com"
SCOPE = "https://www.googleapis.com/auth/youtube"
DEVICE_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:device_code"


@dataclass(frozen=True)
class OAuthClient:
    client_id: str
    client_secret: str


class DeviceCode(BaseModel):
    device_code: str
    user_code: str
    verification_url: str
    expires_in: int
    interval: int


class Tokens(BaseModel):
    access_token: str
    refresh_token: str | None = None


def post_form(path: str, **fields: str) -> dict[str, Any]:
    request = get_clients().youtube.build_request("POST", f"{OAUTH_URL}/{path}", data=fields)
    reply: dict[str, Any] = send_request(request).json()
    return reply


def request_device_code(client: OAuthClient) -> DeviceCode:
    return DeviceCode(**post_form("device/code", client_id=client.client_id, scope=SCOPE))


def request_tokens(client: OAuthClient, **grant: str) -> Tokens:
    credentials = {"client_id": client.client_id, "client_secret": client.client_secret}
    return Tokens(**post_form("token", **credentials, **grant))


def exchange_device_code(client: OAuthClient, device_code: str) -> Tokens:
    """Raise PlatformError with reason authorization_pending until the user has consented."""
    return request_tokens(client, grant_type=DEVICE_GRANT_TYPE, device_code=device_code)


def refresh_access_token(client: OAuthClient, refresh_token: str) -> str:
    tokens = request_tokens(client, grant_type="refresh_token", refresh_token=refresh_token)
    return tokens.access_token


def revoke_token(token: str) -> None:
    post_form("revoke", token=token)
