"""Sends requests to Google, and converts every failure to a PlatformError."""

import httpx
from pydantic import BaseModel, Field, ValidationError

from tabuh.channel.errors import PlatformError, PlatformFailure
from tabuh.clients import get_clients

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


class ErrorItem(BaseModel):
    reason: str = ""


class DataApiError(BaseModel):
    errors: list[ErrorItem] = Field(default_factory=list)


class ErrorReply(BaseModel):
    # OAuth endpoints return a string.
    error: str | DataApiError = ""

    def get_reason(self) -> str:
        if isinstance(self.error, str):
            return self.error
        return self.error.errors[0].reason if self.error.errors else ""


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
    outage = PlatformError(PlatformFailure.UNREACHABLE, f"HTTP {response.status_code}")
    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        return outage
    try:
        reason = ErrorReply.model_validate_json(response.content).get_reason()
    except ValidationError:
        return outage
    return PlatformError(FAILURES_BY_REASON.get(reason, PlatformFailure.REJECTED), reason)
