from datetime import timedelta
from itertools import cycle

from sqlalchemy import select

from tabuh.access.permissions import Role
from tabuh.changes.models import ChangeAction, ChangeLog
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.users.models import Device
from tabuh_dev.bulk import insert_rows
from tabuh_dev.logins import enroll_sample_device

BASELINE_ROW_COUNT = 50_000
BASELINE_PERIOD = timedelta(days=5 * 365)


def seed_sample_data() -> None:
    """The other seed modules fill the change log as they write."""


def seed_baseline_data(scale: int) -> None:
    for role in reversed(Role):
        enroll_sample_device(role)
    devices = db.session.scalars(select(Device)).all()
    row_count = BASELINE_ROW_COUNT * scale
    start = get_current_time() - BASELINE_PERIOD
    insert_rows(
        ChangeLog,
        (
            {
                "at": start + BASELINE_PERIOD * index / row_count,
                "user_id": device.user_id,
                "user_name": device.user.display_name,
                "device_id": device.id,
                "device_name": device.name,
                "entity": "Announcement",
                "entity_id": str(index),
                "action": ChangeAction.UPDATE,
                "summary": f"Pengumuman {index}",
                "changes": {"urgent": {"before": False, "after": True}},
            }
            for index, device in zip(range(row_count), cycle(devices))
        ),
    )
