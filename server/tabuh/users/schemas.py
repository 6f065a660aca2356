from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tabuh.access.permissions import Role
from tabuh.api.pagination import PageQuery
from tabuh.api.schemas import RecordResponse, Schema

DisplayName = Annotated[str, Field(min_length=1, max_length=60)]
DeviceName = Annotated[str, Field(min_length=1, max_length=60)]


class UserFields(Schema):
    display_name: DisplayName
    role: Role


class UserResponse(RecordResponse):
    display_name: str
    role: Role
    deleted_at: datetime | None


class UserQuery(PageQuery):
    deleted: bool = False


class UserName(Schema):
    id: UUID
    display_name: str


class DeviceQuery(PageQuery):
    include_revoked: bool = False


class DeviceUpdate(Schema):
    name: DeviceName


class DeviceResponse(Schema):
    id: UUID
    user_id: UUID
    user: UserName
    name: str
    platform: str
    enrolled_at: datetime
    last_seen: datetime
    revoked: bool
    is_inactive: bool


class RevokedDevices(Schema):
    revoked_count: int


class DeviceDescription(Schema):
    device_name: DeviceName
    platform: str = Field(min_length=1, max_length=20)


class JoinRequest(DeviceDescription):
    code: str = Field(max_length=40)
    nonce: str | None = Field(None, min_length=1, max_length=200)


class Invitation(Schema):
    id: UUID
    code: str
    # The QR's content: tabuh://join?address=&mdns=&code=&fingerprint=
    link: str
    address: str
    cert_fingerprint: str
    expires_at: datetime
    shown_on_tv_until: datetime | None
