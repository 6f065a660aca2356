from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.channel import service
from tabuh.channel.schemas import ChannelAuthorizationCreate, ChannelResponse
from tabuh.live.service import check_platform_is_idle

blueprint = Blueprint("channel", __name__)

ACCESS = Permission.MANAGE_CHANNEL


@declare_route(blueprint, "GET", "/channel", ACCESS)
def get_channel() -> ChannelResponse:
    return ChannelResponse.model_validate(service.get_channel())


@declare_route(blueprint, "POST", "/channel/authorization", ACCESS, local_only=True)
def start_channel_authorization(body: ChannelAuthorizationCreate) -> ChannelResponse:
    channel = service.get_channel(lock=True)
    service.start_authorization(channel, body)
    return ChannelResponse.model_validate(channel)


@declare_route(blueprint, "POST", "/channel/authorization/poll", ACCESS, local_only=True)
def poll_channel_authorization() -> ChannelResponse:
    channel = service.get_channel(lock=True)
    service.poll_authorization(channel)
    return ChannelResponse.model_validate(channel)


@declare_route(blueprint, "DELETE", "/channel", ACCESS, local_only=True)
def disconnect_channel() -> None:
    # Ending the YouTube broadcast needs the channel.
    check_platform_is_idle()
    service.disconnect_channel(service.get_channel(lock=True))
