from enum import StrEnum


class PrayerAnchor(StrEnum):
    """A prayer after which an activity starts."""

    SUBUH = "subuh"
    DHUHA = "dhuha"
    ZOHOR = "zohor"
    ASAR = "asar"
    MAGHRIB = "maghrib"
    ISYAK = "isyak"
