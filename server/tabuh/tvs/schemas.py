from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tabuh.api.schemas import CreateRequest, Schema, UpdateRequest

MAX_NAME_LENGTH = 60


class TvCreate(CreateRequest):
    name: Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]


class TvUpdate(UpdateRequest):
    name: str = Field(max_length=MAX_NAME_LENGTH)
    sound_enabled: bool
    live_sound_enabled: bool


class DisplayTv(Schema):
    name: str
    is_main: bool
    sound_enabled: bool
    live_sound_enabled: bool


class TvResponse(DisplayTv):
    id: UUID
    version: int
    is_paired: bool
    is_online: bool
    last_seen: datetime | None


class TvList(Schema):
    items: list[TvResponse]


class TvPairingCode(Schema):
    # A single-use secret followed by a prefix of the certificate fingerprint.
    code: str
    address: str
    expires_at: datetime


class TvPairingRequest(Schema):
    code: str = Field(max_length=40)


class TvCredentials(Schema):
    token: str
    # Each address is host:port.
    addresses: list[str]
