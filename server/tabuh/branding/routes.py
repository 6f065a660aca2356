from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.branding.models import Branding
from tabuh.branding.schemas import BrandingResponse, BrandingUpdate
from tabuh.database import db
from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file
from tabuh.records.service import apply_update, get_singleton

blueprint = Blueprint("branding", __name__)


@declare_route(blueprint, "GET", "/branding", Permission.VIEW_HOME)
def get_branding() -> BrandingResponse:
    return BrandingResponse.model_validate(get_singleton(Branding))


@declare_route(blueprint, "PUT", "/branding", Permission.EDIT_CONTENT)
def update_branding(body: BrandingUpdate) -> BrandingResponse:
    branding = get_singleton(Branding, lock=True)
    apply_update(branding, body)
    attach_media_file(body.logo_key, MediaPurpose.LOGO, "logoKey")
    attach_media_file(body.donation_qr_key, MediaPurpose.DONATION_QR, "donationQrKey")
    db.session.flush()
    return BrandingResponse.model_validate(branding)


@declare_route(blueprint, "GET", "/display/branding", Permission.DISPLAY)
def get_display_branding() -> BrandingResponse:
    return get_branding()
