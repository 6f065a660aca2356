from sqlalchemy import inspect

from tabuh.access.permissions import Permission
from tabuh.access.principal import get_current_device
from tabuh.announcements.models import Announcement
from tabuh.announcements.schemas import AnnouncementResponse, UrgentNotice
from tabuh.clients import get_current_time
from tabuh.database import run_after_commit
from tabuh.realtime.events import ServerEvent
from tabuh.records.resource import WriteRules

URGENT_NOTICE = ServerEvent("urgent:notice", UrgentNotice)
# Lets a TV paint the announcement without waiting for a refetch.
URGENT_ANNOUNCEMENT = ServerEvent("urgent:announcement", AnnouncementResponse)

# Urgent first, then by start time.
SORT_KEYS = (~Announcement.urgent, Announcement.start_at, Announcement.id)


class AnnouncementRules(WriteRules[Announcement]):
    def before_save(self, record: Announcement) -> None:
        attributes = inspect(record).attrs
        is_newly_urgent = record.urgent and (
            attributes.urgent.history.has_changes() or attributes.start_at.history.has_changes()
        )
        if is_newly_urgent and record.start_at <= get_current_time() < record.end_at:
            run_after_commit(lambda: send_to_displays(record))
            notice = UrgentNotice(
                id=record.id, title=record.title, author_device_id=get_current_device().id
            )
            # The announcement is public on the TV, so every role may receive its title.
            URGENT_NOTICE.emit_after_commit(notice, [Permission.VIEW_HOME])


def send_to_displays(announcement: Announcement) -> None:
    payload = AnnouncementResponse.model_validate(announcement)
    URGENT_ANNOUNCEMENT.emit(payload, [Permission.DISPLAY])
