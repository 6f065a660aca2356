"""The addresses at which phones reach the box."""

from ipaddress import IPv4Address
from urllib.parse import urlencode

import ifaddr

from tabuh.settings import Settings

VIRTUAL_ADAPTER_PREFIXES = ("docker", "br-", "veth", "virbr", "tun", "tailscale", "wg")


def find_lan_host() -> str | None:
    for adapter in ifaddr.get_adapters():
        if adapter.name.startswith(VIRTUAL_ADAPTER_PREFIXES):
            continue
        for address in (IPv4Address(entry.ip) for entry in adapter.ips if entry.is_IPv4):
            if not address.is_loopback and not address.is_link_local:
                return str(address)
    return None


def get_local_address(settings: Settings) -> str:
    return f"{settings.advertised_host or find_lan_host() or settings.mdns_name}:{settings.port}"


def get_mdns_address(settings: Settings) -> str:
    return f"{settings.mdns_name}:{settings.port}"


def list_local_addresses(settings: Settings) -> list[str]:
    return [get_local_address(settings), get_mdns_address(settings)]


def format_join_link(settings: Settings, code: str, fingerprint: str) -> str:
    parameters = {
        "address": get_local_address(settings),
        "mdns": get_mdns_address(settings),
        "code": code,
        "fingerprint": fingerprint,
    }
    return f"tabuh://join?{urlencode(parameters)}"
