"""The Administrator's warning mail."""

import tomllib
from datetime import timedelta
from pathlib import Path

from tabuh.api.errors import ApiError
from tabuh.api.schemas import Language
from tabuh.box.service import get_box
from tabuh.clients import get_clients, get_current_time
from tabuh.health.models import MailPreference
from tabuh.health.schemas import HealthWarning, MailPreferenceResponse
from tabuh.health.service import build_box_health

TEXT_PATH = Path(__file__).with_name("mail_text.toml")
# A new warning is mailed at most daily, and an unchanged one weekly.
MIN_MAIL_INTERVAL = timedelta(days=1)
REMINDER_INTERVAL = timedelta(days=7)
# Sites switch TVs off between prayers.
UNMAILED_WARNINGS = frozenset({HealthWarning.TV_OFFLINE})


class MailFailedError(ApiError):
    status = 502
    code = "mail_failed"


def load_text(language: Language) -> dict[str, str]:
    text: dict[str, str] = tomllib.loads(TEXT_PATH.read_text("utf-8"))[language]
    return text


def build_preference_response(preference: MailPreference) -> MailPreferenceResponse:
    return MailPreferenceResponse(
        version=preference.version,
        recipient=preference.recipient,
        language=preference.language,
        last_sent_at=preference.last_sent_at,
        is_server_configured=get_clients().mail.is_configured(),
    )


def is_mail_enabled(preference: MailPreference) -> bool:
    return bool(preference.recipient) and get_clients().mail.is_configured()


def send_test_mail(preference: MailPreference) -> None:
    if not is_mail_enabled(preference):
        raise MailFailedError("recipient or TABUH_MAIL_HOST is empty.")
    text = load_text(preference.language)
    send_site_mail(preference.recipient, text["testSubject"], text["testBody"])


def send_due_warnings(preference: MailPreference) -> None:
    warnings = [item for item in build_box_health().warnings if item not in UNMAILED_WARNINGS]
    if not warnings or not is_mail_due(preference, warnings):
        return
    text = load_text(preference.language)
    lines = [*(f"- {text[warning]}" for warning in warnings), "", text["footer"]]
    send_site_mail(preference.recipient, text["warningSubject"], "\n".join(lines))
    preference.last_sent_at = get_current_time()
    preference.mailed_warnings = list(warnings)


def is_mail_due(preference: MailPreference, warnings: list[HealthWarning]) -> bool:
    if preference.last_sent_at is None:
        return True
    has_new_warning = not set(warnings) <= set(preference.mailed_warnings)
    interval = MIN_MAIL_INTERVAL if has_new_warning else REMINDER_INTERVAL
    return abs(get_current_time() - preference.last_sent_at) >= interval


def send_site_mail(recipient: str, topic: str, body: str) -> None:
    # A header is one line, whatever the site's name contains.
    subject = " ".join(f"{get_box().name or 'Tabuh'}: {topic}".split())
    try:
        get_clients().mail.send_mail(recipient, subject, body)
    except OSError as error:
        raise MailFailedError(f"Sending mail to {recipient} failed: {error}") from error
