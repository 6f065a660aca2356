"""Failures of Google's OAuth and YouTube endpoints."""

from enum import StrEnum

from tabuh.api.errors import ApiError


class PlatformFailure(StrEnum):
    UNREACHABLE = "unreachable"
    NOT_CONNECTED = "notConnected"
    CONSENT_EXPIRED = "consentExpired"
    INVALID_CLIENT = "invalidClient"
    ACCESS_DENIED = "accessDenied"
    CODE_EXPIRED = "codeExpired"
    API_DISABLED = "apiDisabled"
    NO_CHANNEL = "noChannel"
    LIVE_NOT_ENABLED = "liveNotEnabled"
    LIVE_BLOCKED = "liveBlocked"
    QUOTA_EXCEEDED = "quotaExceeded"
    LONG_UPLOAD_NOT_ALLOWED = "longUploadNotAllowed"
    REJECTED = "rejected"


class PlatformError(ApiError):
    status = 502
    code = "platform_failed"

    def __init__(self, failure: PlatformFailure, reason: str = "") -> None:
        """reason is Google's own error code. It never contains a URL or a token."""
        super().__init__(f"YouTube request failed: {reason or failure}", {"failure": failure})
        self.failure = failure
        self.reason = reason

    @property
    def is_transient(self) -> bool:
        return self.failure is PlatformFailure.UNREACHABLE
