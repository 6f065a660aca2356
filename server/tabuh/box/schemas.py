from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tabuh.access.permissions import Permission
from tabuh.api.schemas import Language, Schema, UpdateRequest
from tabuh.settings import ConnectionMode
from tabuh.users.schemas import DisplayName, UserResponse

SiteName = Annotated[str, Field(min_length=1, max_length=60)]


class BoxUpdate(UpdateRequest):
    name: SiteName
    tv_lang: Language


class BoxSetup(Schema):
    site_name: SiteName
    display_name: DisplayName
    tv_lang: Language


class BoxResponse(Schema):
    id: UUID
    version: int
    name: str
    time_zone: str
    tv_lang: Language
    currency: str


class SessionResponse(Schema):
    box: BoxResponse
    user: UserResponse
    device_id: UUID
    permissions: list[Permission]
    cert_fingerprint: str
    # Each address is host:port.
    local_addresses: list[str]
    relay_address: str | None
    mode: ConnectionMode
    server_time: datetime


class JoinResponse(SessionResponse):
    token: str
