from datetime import date
from zoneinfo import ZoneInfo

from tabuh.access.permissions import ROLE_PERMISSIONS
from tabuh.box.identity import get_identity
from tabuh.box.models import Box
from tabuh.box.network import list_local_addresses
from tabuh.box.schemas import BoxResponse, SessionResponse
from tabuh.clients import get_current_time
from tabuh.cloud.service import find_cloud_link
from tabuh.records.service import get_singleton
from tabuh.settings import get_settings
from tabuh.users.models import Device
from tabuh.users.schemas import UserResponse


def get_box(*, lock: bool = False) -> Box:
    return get_singleton(Box, lock=lock)


def get_site_time_zone() -> ZoneInfo:
    return ZoneInfo(get_box().time_zone)


def get_site_date() -> date:
    return get_current_time().astimezone(get_site_time_zone()).date()


def build_session(device: Device) -> SessionResponse:
    settings = get_settings()
    cloud_link = find_cloud_link()
    return SessionResponse(
        box=BoxResponse.model_validate(get_box()),
        user=UserResponse.model_validate(device.user),
        device_id=device.id,
        permissions=sorted(ROLE_PERMISSIONS[device.user.role]),
        cert_fingerprint=get_identity().fingerprint,
        local_addresses=list_local_addresses(settings),
        relay_address=cloud_link.address if cloud_link else None,
        mode=settings.mode,
        server_time=get_current_time(),
    )
