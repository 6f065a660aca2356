"""Validation of the camera and audio stream addresses that users enter."""

import re
import socket
from ipaddress import IPv4Address, IPv6Address, ip_address
from urllib.parse import SplitResult, quote, urlsplit

import ifaddr

from tabuh.api.errors import ApiError
from tabuh.live.models import SourceFailure
from tabuh.live.settings import get_live_settings

STREAM_SCHEMES = ("rtsp", "rtsps", "rtmp", "rtmps", "http", "https")
# Whitespace and backslashes are where URL parsers disagree, and RTMP reads options after a space.
URL_PATTERN = re.compile(r"[!-\[\]-~]+")
HOST_PATTERN = re.compile(r"[a-z0-9._:-]+")

IpAddress = IPv4Address | IPv6Address


class SourceError(ApiError):
    status = 422
    code = "source_failed"

    def __init__(self, failure: SourceFailure, message: str) -> None:
        """message never contains the URL, which can hold a password."""
        super().__init__(message, {"failure": failure})
        self.failure = failure


def parse_source_url(url: str) -> SplitResult:
    message = f"url must be an ASCII URL with a host and a scheme in {STREAM_SCHEMES}."
    try:
        parts = urlsplit(url)
        is_port_valid = parts.port != 0
    except ValueError:
        raise SourceError(SourceFailure.INVALID_ADDRESS, message) from None
    has_host = HOST_PATTERN.fullmatch(parts.hostname or "")
    if not (URL_PATTERN.fullmatch(url) and parts.scheme in STREAM_SCHEMES):
        raise SourceError(SourceFailure.INVALID_ADDRESS, message)
    if not (has_host and is_port_valid):
        raise SourceError(SourceFailure.INVALID_ADDRESS, message)
    return parts


def build_source_url(url: str, username: str, password: str) -> str:
    """Return url with a lowercase scheme, and with username and password if they are given."""
    parts = parse_source_url(url)
    if username or password:
        user_info = f"{quote(username, safe='') or parts.username or ''}:{quote(password, safe='')}"
        parts = parts._replace(netloc=f"{user_info}@{parts.netloc.rpartition('@')[2]}")
    return parts.geturl()


def check_source_url(url: str) -> None:
    """Raise unless url names a stream on another host. It resolves the host but never connects."""
    parts = parse_source_url(url)
    is_local_source = parts.port in get_live_settings().local_source_ports
    for address in resolve_host(parts.hostname or ""):
        is_special = address.is_link_local or address.is_multicast or address.is_unspecified
        if is_special or (is_box_address(address) and not is_local_source):
            message = f"url resolves to {address}, which is not another host on the network."
            raise SourceError(SourceFailure.FORBIDDEN_ADDRESS, message)


def resolve_host(host: str) -> list[IpAddress]:
    try:
        entries = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    except (socket.gaierror, UnicodeError) as error:
        raise SourceError(SourceFailure.UNREACHABLE, f"Host {host} does not resolve.") from error
    addresses = [ip_address(entry[4][0]) for entry in entries]
    return [getattr(address, "ipv4_mapped", None) or address for address in addresses]


def is_box_address(address: IpAddress) -> bool:
    return address.is_loopback or any(
        address == ip_address(entry.ip if isinstance(entry.ip, str) else entry.ip[0])
        for adapter in ifaddr.get_adapters()
        for entry in adapter.ips
    )
