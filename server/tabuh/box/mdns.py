"""Announces the box's .local name by multicast DNS. Entry point: python -m tabuh.box.mdns."""

import logging
import time
from collections.abc import Callable, Iterable, Iterator
from contextlib import ExitStack

from zeroconf import ServiceInfo, Zeroconf

from tabuh.box.network import find_lan_host
from tabuh.settings import Settings

logger = logging.getLogger(__name__)

SERVICE_TYPE = "_tabuh._tcp.local."
ADDRESS_POLL_INTERVAL_SECONDS = 10


def poll_lan_host() -> Iterator[str | None]:
    while True:
        yield find_lan_host()
        time.sleep(ADDRESS_POLL_INTERVAL_SECONDS)


def build_service_info(settings: Settings, host: str) -> ServiceInfo:
    return ServiceInfo(
        SERVICE_TYPE,
        f"{settings.mdns_name.removesuffix('.local')}.{SERVICE_TYPE}",
        port=settings.port,
        server=f"{settings.mdns_name}.",
        parsed_addresses=[host],
    )


def announce_hosts(
    settings: Settings, hosts: Iterable[str | None], open_responder: Callable[[str], Zeroconf]
) -> None:
    """Announce each value of hosts until it changes. None means that the box has no address."""
    announced_host = None
    with ExitStack() as responders:
        for host in hosts:
            if host == announced_host:
                continue
            # A responder's sockets are bound to the address that it was opened with.
            responders.close()
            announced_host = host
            if host is not None:
                logger.info("Announcing %s at %s", settings.mdns_name, host)
                responder = responders.enter_context(open_responder(host))
                service_info = build_service_info(settings, host)
                responder.register_service(service_info, allow_name_change=True)


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO)
    announce_hosts(Settings(), poll_lan_host(), lambda host: Zeroconf(interfaces=[host]))
