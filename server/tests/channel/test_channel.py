import pytest

from tabuh.channel.tasks import check_channel_consent
from tests.support.client import get_error_code
from tests.support.youtube import (
    GOOGLE_CLIENT,
    connect_channel,
    edit_youtube,
    inject_failure,
    poll_channel,
    read_youtube,
    start_authorization,
)


@pytest.fixture
def frozen_clock(clock, monkeypatch):
    """Time passes only through advance_clock, however long a request takes."""
    times = [clock.get_time()]
    monkeypatch.setattr(clock, "get_time", lambda: times[-1])
    monkeypatch.setattr(clock, "set_time", times.append)


def test_authorization_shows_the_code_and_its_page(admin):
    channel = start_authorization(admin).json

    assert channel["userCode"] == "GQVQ-JKEC"
    assert channel["verificationUrl"] == "https://www.google.com/device"


def test_channel_connects_once_the_user_consents(admin):
    start_authorization(admin, ["authorization_pending"])

    assert not poll_channel(admin)["isConnected"]
    assert poll_channel(admin)["title"] == "Surau Al-Ikhlas TV"


@pytest.mark.usefixtures("frozen_clock")
def test_google_is_not_polled_before_its_interval(admin):
    start_authorization(admin)

    assert not poll_channel(admin, after_seconds=0)["isConnected"]


@pytest.mark.usefixtures("frozen_clock")
def test_slow_down_lengthens_the_interval(admin):
    start_authorization(admin, ["slow_down"])
    poll_channel(admin)

    assert not poll_channel(admin, after_seconds=6)["isConnected"]
    assert poll_channel(admin, after_seconds=6)["isConnected"]


def test_outage_keeps_the_code(admin):
    start_authorization(admin)
    inject_failure("POST /token", remaining_count=1)

    assert poll_channel(admin)["userCode"] is not None


@pytest.mark.parametrize(
    ("poll_errors", "after_seconds", "expected_failure"),
    [(["access_denied"], 6, "accessDenied"), ([], 1801, "codeExpired")],
)
def test_failed_authorization_names_its_cause(admin, poll_errors, after_seconds, expected_failure):
    start_authorization(admin, poll_errors)

    channel = poll_channel(admin, after_seconds)

    assert (channel["failure"], channel["userCode"]) == (expected_failure, None)


def test_account_without_a_channel_is_not_connected(admin):
    with edit_youtube() as state:
        state.channel_title = None
    start_authorization(admin)

    assert poll_channel(admin)["failure"] == "noChannel"


def test_unknown_client_id_is_refused(admin):
    response = admin.post("/channel/authorization", json=GOOGLE_CLIENT | {"clientId": "typo"})

    assert response.json["details"] == {"failure": "invalidClient"}


def test_reconnecting_reuses_the_stored_secret(admin):
    connect_channel(admin)
    admin.delete("/channel")

    response = admin.post("/channel/authorization", json={"clientId": GOOGLE_CLIENT["clientId"]})

    assert response.json["userCode"] is not None


def test_disconnect_revokes_the_token(admin):
    connect_channel(admin)

    admin.delete("/channel")

    assert read_youtube().refresh_tokens == []


def test_disconnect_works_without_internet(admin):
    connect_channel(admin)
    inject_failure("POST /revoke")

    admin.delete("/channel")

    assert not admin.get("/channel").json["isConnected"]


def test_lapsed_consent_disconnects_with_its_reason(admin):
    connect_channel(admin)
    with edit_youtube() as state:
        state.refresh_tokens = []

    check_channel_consent()

    channel = admin.get("/live/overview").json["channel"]
    assert channel == {"isConnected": False, "title": None, "failure": "consentExpired"}


def test_secrets_stay_on_the_box(admin):
    connect_channel(admin)

    text = admin.get("/channel").text + admin.get("/change-log").text

    assert read_youtube().refresh_tokens[0] not in text
    assert GOOGLE_CLIENT["clientSecret"] not in text


def test_cloud_mode_refuses_to_connect(admin, enter_cloud_mode):
    enter_cloud_mode()

    assert get_error_code(start_authorization(admin)) == "local_only"
