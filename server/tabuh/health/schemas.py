from datetime import date, datetime
from enum import StrEnum

from pydantic import Field

from tabuh.api.schemas import Language, Schema, UpdateRequest
from tabuh.cloud.models import TunnelStatus


class HealthWarning(StrEnum):
    DISK_LOW = "diskLow"
    CLOCK_UNTRUSTED = "clockUntrusted"
    TV_OFFLINE = "tvOffline"
    PRAYER_DATA_ENDING = "prayerDataEnding"
    BACKUP_FAILED = "backupFailed"
    NO_OFF_BOX_BACKUP = "noOffBoxBackup"
    RECOVERY_SHEET_OUTDATED = "recoverySheetOutdated"
    CLOUD_DISCONNECTED = "cloudDisconnected"


class SoftwareVersion(Schema):
    name: str
    version: str


class BoxHealth(Schema):
    warnings: list[HealthWarning]
    disk_free_bytes: int
    disk_total_bytes: int
    server_time: datetime
    tv_count: int
    online_tv_count: int
    prayer_updated_at: datetime | None
    # The first date without prayer times. None where they are calculated.
    first_missing_prayer_date: date | None
    last_backup_at: datetime | None
    # None if no relay is linked.
    tunnel_status: TunnelStatus | None
    local_address: str
    cert_fingerprint: str
    versions: list[SoftwareVersion]


class MailPreferenceUpdate(UpdateRequest):
    # One ASCII address, or empty.
    recipient: str = Field(
        max_length=254, pattern=r"^([A-Za-z0-9._%+'-]+@[A-Za-z0-9.-]+\.[A-Za-z]{2,})?$"
    )
    language: Language


class MailPreferenceResponse(Schema):
    version: int
    recipient: str
    language: Language
    last_sent_at: datetime | None
    # False until the box's environment names an SMTP server.
    is_server_configured: bool
