from datetime import timedelta

import pytest

from tabuh.api.schemas import Language
from tabuh.clients import get_clients
from tabuh.health.mail import UNMAILED_WARNINGS, load_text
from tabuh.health.schemas import HealthWarning
from tabuh.health.tasks import mail_health_warnings
from tests.support.client import get_error_code
from tests.support.tvs import create_pairing_code, pair_follower


def list_warnings(admin):
    return admin.get("/box/health").json["warnings"]


def set_recipient(admin, recipient="nazir@example.org"):
    version = admin.get("/mail-preference").json["version"]
    body = {"version": version, "recipient": recipient, "language": "en"}
    return admin.put("/mail-preference", json=body)


def run_mail_task_after(clock, **duration):
    """Return the number of messages sent so far."""
    clock.set_time(clock.get_time() + timedelta(**duration))
    mail_health_warnings()
    return len(get_clients().mail.list_messages())


def test_health_counts_paired_tvs_that_are_online(app, admin, display):
    pair_follower(app, admin)
    create_pairing_code(admin)
    display.get("/display/status")

    health = admin.get("/box/health").json

    assert (health["onlineTvCount"], health["tvCount"]) == (1, 2)


def test_untrusted_clock_is_a_warning(admin, clock):
    earlier_warnings = list_warnings(admin)

    clock.reboot_without_ntp()

    assert set(list_warnings(admin)) - set(earlier_warnings) == {"clockUntrusted"}


def test_low_disk_is_a_warning(admin, monkeypatch):
    monkeypatch.setattr("tabuh.health.service.LOW_DISK_BYTES", 1 << 60)

    assert "diskLow" in list_warnings(admin)


def test_no_mail_is_sent_without_a_recipient(admin, clock):
    assert run_mail_task_after(clock) == 0


def test_mail_lists_the_warnings_in_the_chosen_language(admin):
    set_recipient(admin)

    mail_health_warnings()

    (message,) = get_clients().mail.list_messages()
    assert "- The recovery sheet needs printing." in message["body"]


def test_unchanged_warnings_are_repeated_weekly(admin, clock):
    set_recipient(admin)

    assert [run_mail_task_after(clock, days=days) for days in (0, 6, 1)] == [1, 1, 2]


def test_new_warning_is_mailed_the_next_day(admin, clock):
    set_recipient(admin)
    mail_health_warnings()
    clock.reboot_without_ntp()

    assert [run_mail_task_after(clock, hours=hours) for hours in (1, 23)] == [1, 2]


def test_recipient_with_a_header_is_refused(admin):
    response = set_recipient(admin, "nazir@example.org\nBcc: other@example.org")

    assert get_error_code(response) == "invalid_request"


@pytest.mark.parametrize("language", Language)
def test_every_mailed_warning_has_wording(language):
    assert set(HealthWarning) - UNMAILED_WARNINGS <= set(load_text(language))
