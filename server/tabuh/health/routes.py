from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.health.mail import build_preference_response, send_test_mail
from tabuh.health.models import MailPreference
from tabuh.health.schemas import BoxHealth, MailPreferenceResponse, MailPreferenceUpdate
from tabuh.health.service import build_box_health
from tabuh.records.service import apply_update, get_singleton

blueprint = Blueprint("health", __name__)


@declare_route(blueprint, "GET", "/box/health", Permission.MANAGE_BOX)
def get_box_health() -> BoxHealth:
    return build_box_health()


@declare_route(blueprint, "GET", "/mail-preference", Permission.MANAGE_BOX)
def get_mail_preference() -> MailPreferenceResponse:
    return build_preference_response(get_singleton(MailPreference))


@declare_route(blueprint, "PUT", "/mail-preference", Permission.MANAGE_BOX)
def update_mail_preference(body: MailPreferenceUpdate) -> MailPreferenceResponse:
    preference = get_singleton(MailPreference, lock=True)
    apply_update(preference, body)
    db.session.flush()
    return build_preference_response(preference)


@declare_route(blueprint, "POST", "/mail-preference/test", Permission.MANAGE_BOX)
def test_mail_preference() -> None:
    send_test_mail(get_singleton(MailPreference))
