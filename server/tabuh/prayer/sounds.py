"""Uploaded alarm sounds."""

from uuid import UUID

from tabuh.api.errors import ApiError
from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file
from tabuh.prayer.models import PrayerSound
from tabuh.prayer.schemas import PrayerAlarms
from tabuh.prayer.settings import get_prayer_settings
from tabuh.records.resource import WriteRules
from tabuh.records.service import check_reference


class SoundInUseError(ApiError):
    status = 409
    code = "sound_in_use"


class PrayerSoundRules(WriteRules[PrayerSound]):
    def before_save(self, record: PrayerSound) -> None:
        attach_media_file(record.media_key, MediaPurpose.PRAYER_SOUND, "mediaKey")

    def after_write(self, record: PrayerSound) -> None:
        if record.deleted_at and str(record.id) in get_prayer_settings(lock=True).alarms.values():
            raise SoundInUseError(f"PrayerSound {record.id} is the sound of an alarm.")


def check_alarm_sounds(alarms: PrayerAlarms) -> None:
    for event, sound_id in alarms:
        if isinstance(sound_id, UUID):
            check_reference(PrayerSound, sound_id, f"alarms.{event}")
