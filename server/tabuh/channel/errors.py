"""Failures of Google's OAuth and YouTube endpoints."""

from enum import StrEnum

import httpx

from tabuh.api.errors import ApiError
from tabuh.clients import get_clients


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


FAILURES_BY_REASON = {
    "invalid_grant": PlatformFailure.CONSENT_EXPIRED,
    "invalid_client": PlatformFailure.INVALID_CLIENT,
    "deleted_client": PlatformFailure.INVALID_CLIENT,
    "access_denied": PlatformFailure.ACCESS_DENIED,
    "expired_token": PlatformFailure.CODE_EXPIRED,
    "accessNotConfigured": PlatformFailure.API_DISABLED,
    "youtubeSignupRequired": PlatformFailure.NO_CHANNEL,
    "liveStreamingNotEnabled": PlatformFailure.LIVE_NOT_ENABLED,
    "livePermissionBlocked": PlatformFailure.LIVE_BLOCKED,
    "quotaExceeded": PlatformFailure.QUOTA_EXCEEDED,
    "uploadLimitExceeded": PlatformFailure.QUOTA_EXCEEDED,
    # Rate limits pass by themselves, so callers retry them like an outage.
    "rateLimitExceeded": PlatformFailure.UNREACHABLE,
    "userRequestsExceedRateLimit": PlatformFailure.UNREACHABLE,
}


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


def send_request(request: httpx.Request, accepted_statuses: tuple[int, ...] = ()) -> httpx.Response:
    """Raise PlatformError unless the reply's status is 2xx or in accepted_statuses."""
    try:
        response = get_clients().youtube.send(request)
    except httpx.TransportError as error:
        # The chained error would put the request's URL, which can be a credential, in the log.
        raise PlatformError(PlatformFailure.UNREACHABLE, type(error).__name__) from None
    if response.is_success or response.status_code in accepted_statuses:
        return response
    raise parse_error_response(response)


def parse_error_response(response: httpx.Response) -> PlatformError:
    is_json = response.headers.get("Content-Type", "").startswith("application/json")
    if response.is_server_error or response.status_code == 429 or not is_json:
        return PlatformError(PlatformFailure.UNREACHABLE, f"HTTP {response.status_code}")
    error = response.json().get("error", "")
    # OAuth endpoints return a string; the Data API returns an object.
    reason = error if isinstance(error, str) else error.get("errors", [{}])[0].get("reason", "")
    return PlatformError(FAILURES_BY_REASON.get(reason, PlatformFailure.REJECTED), reason)
