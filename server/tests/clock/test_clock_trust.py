import subprocess
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.announcements import post_announcement
from tests.support.client import get_error_code

PHONE_TIME = datetime(2027, 6, 1, 4, 0, tzinfo=UTC)


def is_trusted(client):
    return client.get("/clock").json["isTrusted"]


def test_synchronized_clock_is_trusted(media):
    assert is_trusted(media)


def test_clock_is_untrusted_after_a_boot_without_ntp(media, clock):
    clock.reboot_without_ntp()

    assert not is_trusted(media)


def test_administrator_sets_and_confirms_the_time(admin, clock):
    clock.reboot_without_ntp()

    response = admin.put("/clock", json={"time": PHONE_TIME.isoformat()})

    assert response.json["isTrusted"]
    assert response.json["serverTime"].startswith("2027-06-01T04:0")


def test_confirmation_expires_at_the_next_boot(admin, clock):
    admin.put("/clock", json={"time": PHONE_TIME.isoformat()})

    clock.reboot_without_ntp()

    assert not is_trusted(admin)


def test_failure_to_set_the_clock_leaves_it_untrusted(admin, clock, monkeypatch):
    def fail_to_set_time(_time):
        raise subprocess.CalledProcessError(1, "timedatectl")

    clock.reboot_without_ntp()
    monkeypatch.setattr(clock, "set_time", fail_to_set_time)

    response = admin.put("/clock", json={"time": PHONE_TIME.isoformat()})

    assert get_error_code(response) == "clock_not_set"
    assert not is_trusted(admin)


@pytest.mark.parametrize(
    ("system_time", "hardware_time", "expected_trust"),
    [
        (PHONE_TIME + timedelta(hours=3), PHONE_TIME + timedelta(hours=3), True),
        (PHONE_TIME - timedelta(days=3), PHONE_TIME - timedelta(days=3), False),
        (PHONE_TIME, datetime(2015, 1, 1, tzinfo=UTC), False),
        (PHONE_TIME, PHONE_TIME + timedelta(hours=8), False),
    ],
    ids=["kept running", "before the last write", "firmware date", "differs from system"],
)
def test_hardware_clock_is_trusted_only_when_plausible(
    media, clock, monkeypatch, system_time, hardware_time, expected_trust
):
    clock.set_time(PHONE_TIME)
    post_announcement(media)
    clock.reboot_without_ntp()
    clock.set_time(system_time)
    monkeypatch.setattr(clock, "read_hardware_time", lambda: hardware_time)

    assert is_trusted(media) is expected_trust
