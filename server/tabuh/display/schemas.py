from datetime import datetime

from tabuh.api.schemas import Schema
from tabuh.users.schemas import Invitation


class DisplayStatus(Schema):
    # Changes with every logged write.
    revision: int
    server_time: datetime
    is_clock_trusted: bool
    # Changes when the TV page is rebuilt.
    page_version: str


class DisplayInvitation(Schema):
    invitation: Invitation | None
