from tabuh.api.schemas import Schema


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
