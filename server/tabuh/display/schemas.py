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


class PreviewFrame(Schema):
    # A JPEG data URI.
    image: str
    # The title of the slide or phase on the TV.
    title: str
    width: int
    height: int


class PreviewDemand(Schema):
    # True when a phone has just started watching and has no frame yet.
    is_immediate: bool
