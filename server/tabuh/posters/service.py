from sqlalchemy import Select

from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file
from tabuh.posters.models import Poster
from tabuh.records.resource import WriteRules
from tabuh.records.schedule import SchedulePeriod, build_period_filter
from tabuh.records.service import select_records


class PosterRules(WriteRules[Poster]):
    def before_save(self, record: Poster) -> None:
        attach_media_file(record.image_key, MediaPurpose.POSTER, "imageKey")


def select_posters(period: SchedulePeriod | None) -> Select[Poster]:
    return select_records(Poster).where(build_period_filter(Poster, period))
