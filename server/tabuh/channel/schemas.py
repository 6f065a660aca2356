from pydantic import Field

from tabuh.api.schemas import Schema
from tabuh.channel.errors import PlatformFailure


class ChannelStatus(Schema):
    is_connected: bool
    title: str | None
    failure: PlatformFailure | None


class ChannelResponse(ChannelStatus):
    client_id: str
    # Set while the Administrator has yet to enter user_code at verification_url.
    user_code: str | None
    verification_url: str | None


class ChannelAuthorizationCreate(Schema):
    client_id: str = Field(min_length=1, max_length=200)
    # Empty reuses the secret that is stored for client_id.
    client_secret: str = Field("", max_length=200)
