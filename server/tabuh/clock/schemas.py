from datetime import datetime

from tabuh.api.schemas import Schema, Timestamp


class ClockStatus(Schema):
    server_time: datetime
    is_trusted: bool


class ClockUpdate(Schema):
    time: Timestamp
