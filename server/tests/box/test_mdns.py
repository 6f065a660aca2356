from contextlib import contextmanager
from types import SimpleNamespace

from tabuh.box.mdns import announce_hosts
from tabuh.settings import Settings


def record_announcements(hosts):
    """Run announce_hosts against a responder that sends no multicast."""
    events = []

    def register_service(info, **_options):
        events.append((info.server, *info.parsed_addresses(), info.port))

    @contextmanager
    def open_responder(_host):
        yield SimpleNamespace(register_service=register_service)
        events.append("closed")

    announce_hosts(Settings(database_url="postgresql://"), hosts, open_responder)
    return events


def test_unchanged_address_is_announced_once():
    assert record_announcements([None, "192.0.2.5", "192.0.2.5"]) == [
        ("tabuh.local.", "192.0.2.5", 8443),
        "closed",
    ]


def test_new_address_replaces_the_old_one():
    assert record_announcements(["192.0.2.5", "192.0.2.9"])[1:3] == [
        "closed",
        ("tabuh.local.", "192.0.2.9", 8443),
    ]
