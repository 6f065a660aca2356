from datetime import datetime

from pydantic import Field

from tabuh.api.schemas import Schema
from tabuh.cloud.link_code import MAX_LINK_CODE_LENGTH
from tabuh.cloud.models import TunnelStatus


class CloudLinkRequest(Schema):
    link_code: str = Field(min_length=1, max_length=MAX_LINK_CODE_LENGTH)


class CloudLinkResponse(Schema):
    address: str
    created_at: datetime
    status: TunnelStatus
    status_changed_at: datetime
    error_code: str | None


class CloudStatus(Schema):
    link: CloudLinkResponse | None
