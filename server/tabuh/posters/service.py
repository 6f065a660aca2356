from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file
from tabuh.posters.models import Poster
from tabuh.records.resource import WriteRules


class PosterRules(WriteRules[Poster]):
    def before_save(self, record: Poster) -> None:
        attach_media_file(record.image_key, MediaPurpose.POSTER, "imageKey")
