"""The purpose of a file decides its kind, its limits and who may upload and read it."""

from dataclasses import dataclass
from enum import StrEnum

from tabuh.access.permissions import Permission

MEBIBYTE = 1024 * 1024


class MediaKind(StrEnum):
    """Each value is also the name of a subdirectory of the media directory."""

    IMAGE = "image"
    SOUND = "sound"
    VIDEO = "video"


MAX_BYTES_BY_KIND = {
    MediaKind.IMAGE: 25 * MEBIBYTE,
    MediaKind.SOUND: 25 * MEBIBYTE,
    MediaKind.VIDEO: 2048 * MEBIBYTE,
}


class MediaPurpose(StrEnum):
    POSTER = "poster"
    SPEAKER_PHOTO = "speakerPhoto"
    LOGO = "logo"
    DONATION_QR = "donationQr"
    THEME_BACKGROUND = "themeBackground"
    FINANCE_PHOTO = "financePhoto"
    PRAYER_SOUND = "prayerSound"
    VIDEO = "video"


@dataclass(frozen=True)
class PurposeRules:
    kind: MediaKind
    upload_permission: Permission
    read_permission: Permission
    # A private file is unreadable by TVs and is never stored in an HTTP cache.
    is_private: bool = False
    # A permanent file is kept even if no row references it.
    is_permanent: bool = False
    # An image is downscaled until its longer edge fits. A 12 MP photo fits without resampling.
    max_edge_pixels: int = 4096
    # Stored as PNG, because JPEG artifacts blur sharp edges.
    is_lossless: bool = False


PURPOSE_RULES = {
    MediaPurpose.POSTER: PurposeRules(
        MediaKind.IMAGE, Permission.EDIT_CONTENT, Permission.READ_CONTENT
    ),
    MediaPurpose.SPEAKER_PHOTO: PurposeRules(
        MediaKind.IMAGE, Permission.EDIT_CONTENT, Permission.READ_KULIAH, max_edge_pixels=1000
    ),
    MediaPurpose.LOGO: PurposeRules(
        MediaKind.IMAGE,
        Permission.EDIT_CONTENT,
        Permission.VIEW_HOME,
        max_edge_pixels=800,
        is_lossless=True,
    ),
    MediaPurpose.DONATION_QR: PurposeRules(
        MediaKind.IMAGE,
        Permission.EDIT_CONTENT,
        Permission.VIEW_HOME,
        max_edge_pixels=1600,
        is_lossless=True,
    ),
    MediaPurpose.THEME_BACKGROUND: PurposeRules(
        MediaKind.IMAGE, Permission.EDIT_CONTENT, Permission.READ_CONTENT
    ),
    MediaPurpose.FINANCE_PHOTO: PurposeRules(
        MediaKind.IMAGE,
        Permission.EDIT_FINANCE,
        Permission.EDIT_FINANCE,
        is_private=True,
        is_permanent=True,
        max_edge_pixels=3000,
    ),
    MediaPurpose.PRAYER_SOUND: PurposeRules(
        MediaKind.SOUND, Permission.MANAGE_PRAYER, Permission.VIEW_HOME
    ),
    MediaPurpose.VIDEO: PurposeRules(
        MediaKind.VIDEO, Permission.EDIT_CONTENT, Permission.READ_CONTENT
    ),
}
