from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.cloud.schemas import CloudLinkRequest, CloudStatus
from tabuh.cloud.service import find_cloud_link, link_relay, unlink_relay

blueprint = Blueprint("cloud", __name__)


@declare_route(blueprint, "GET", "/cloud-link", Permission.MANAGE_BOX)
def get_cloud_status() -> CloudStatus:
    return CloudStatus.model_validate({"link": find_cloud_link()})


@declare_route(blueprint, "PUT", "/cloud-link", Permission.MANAGE_BOX)
def replace_cloud_link(body: CloudLinkRequest) -> CloudStatus:
    return CloudStatus.model_validate({"link": link_relay(body.link_code)})


@declare_route(blueprint, "DELETE", "/cloud-link", Permission.MANAGE_BOX)
def delete_cloud_link() -> None:
    unlink_relay()
