import platform
import shutil
from importlib.metadata import version

from sqlalchemy import func, select

from tabuh.backups.models import BackupState
from tabuh.backups.schemas import BackupStatus
from tabuh.backups.status import build_backup_status
from tabuh.box.identity import get_identity
from tabuh.box.network import get_local_address
from tabuh.clients import get_current_time
from tabuh.clock.trust import is_clock_trusted
from tabuh.cloud.models import TunnelStatus
from tabuh.cloud.service import find_cloud_link
from tabuh.database import db
from tabuh.health.schemas import BoxHealth, HealthWarning, SoftwareVersion
from tabuh.prayer.models import PrayerImport
from tabuh.prayer.service import build_schedule, is_prayer_data_ending
from tabuh.settings import get_settings
from tabuh.tvs.service import list_tvs

# Above the 2 GB at which recording stops, so that the warning comes first.
LOW_DISK_BYTES = 5 * 1024**3


def build_box_health() -> BoxHealth:
    settings = get_settings()
    disk = shutil.disk_usage(settings.data_directory)
    tvs = [tv for tv in list_tvs() if tv.is_paired]
    first_missing_date = build_schedule().first_missing_date
    backups, link = build_backup_status(), find_cloud_link()
    conditions = {
        HealthWarning.DISK_LOW: disk.free < LOW_DISK_BYTES,
        HealthWarning.CLOCK_UNTRUSTED: not is_clock_trusted(),
        HealthWarning.TV_OFFLINE: not all(tv.is_online for tv in tvs),
        HealthWarning.PRAYER_DATA_ENDING: is_prayer_data_ending(first_missing_date),
        HealthWarning.BACKUP_FAILED: has_last_backup_failed(backups),
        HealthWarning.NO_OFF_BOX_BACKUP: not backups.has_recent_off_box_copy,
        HealthWarning.RECOVERY_SHEET_OUTDATED: not backups.is_recovery_sheet_current,
        HealthWarning.CLOUD_DISCONNECTED: link is not None and link.status is TunnelStatus.FAILED,
    }
    backup_times = filter(None, (location.last_success_at for location in backups.locations))
    return BoxHealth(
        warnings=[warning for warning, applies in conditions.items() if applies],
        disk_free_bytes=disk.free,
        disk_total_bytes=disk.total,
        server_time=get_current_time(),
        tv_count=len(tvs),
        online_tv_count=sum(tv.is_online for tv in tvs),
        prayer_updated_at=db.session.scalar(
            select(func.max(PrayerImport.created_at)).where(~PrayerImport.undone)
        ),
        first_missing_prayer_date=first_missing_date,
        last_backup_at=max(backup_times, default=None),
        tunnel_status=link.status if link else None,
        local_address=get_local_address(settings),
        cert_fingerprint=get_identity().fingerprint,
        versions=list_versions(),
    )


def has_last_backup_failed(status: BackupStatus) -> bool:
    states = (item.state for item in status.recent_backups if item.state is not BackupState.RUNNING)
    return next(states, None) in (BackupState.PARTIAL, BackupState.FAILED)


def list_versions() -> list[SoftwareVersion]:
    versions = {
        "Tabuh": version("tabuh"),
        "Python": platform.python_version(),
        "PostgreSQL": ".".join(map(str, db.engine.dialect.server_version_info or ())),
    }
    return [SoftwareVersion(name=name, version=number) for name, number in versions.items()]
