from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from sqlalchemy import text

from tabuh.box.identity import get_identity
from tabuh.database import db
from tests.support.client import get_error_code
from tests.support.concurrency import run_concurrently


@pytest.fixture
def first_code(display):
    return get_tv_invitation(display)["code"]


def get_tv_invitation(display):
    return display.get("/display/invitation").json["invitation"]


def join_box(client, code, **fields):
    body = {"code": code, "deviceName": "Pixel", "platform": "android", **fields}
    return client.post("/join", json=body)


def test_first_code_enrolls_an_administrator(anonymous, first_code):
    anonymous.token = join_box(anonymous, first_code).json["token"]

    assert anonymous.get("/session").json["user"]["role"] == "Admin"


def test_invitation_link_carries_address_code_and_fingerprint(display):
    invitation = get_tv_invitation(display)

    assert parse_qs(urlsplit(invitation["link"]).query) == {
        "address": ["127.0.0.1:8443"],
        "mdns": ["tabuh.local:8443"],
        "code": [invitation["code"]],
        "fingerprint": [get_identity().fingerprint],
    }


@pytest.mark.parametrize("remote_address", ["127.0.0.1", "192.168.1.50"])
def test_first_code_needs_the_display_token(anonymous, remote_address):
    response = anonymous.get("/display/invitation", environ_base={"REMOTE_ADDR": remote_address})

    assert response.status_code == 401


def test_claimed_box_shows_no_code(anonymous, display, first_code):
    join_box(anonymous, first_code)

    assert get_tv_invitation(display) is None


def test_unclaimed_box_replaces_an_expired_code(display, clock, first_code):
    clock.set_time(clock.get_time() + timedelta(hours=25))

    assert get_tv_invitation(display)["code"] != first_code


def test_code_ignores_case_spaces_and_hyphens(anonymous, first_code):
    typed_code = f" {first_code[:4].lower()} - {first_code[4:]}"

    assert join_box(anonymous, typed_code).status_code == 200


def test_code_is_not_stored(first_code):
    assert first_code not in db.session.scalar(text("SELECT join_code::text FROM join_code"))


def test_code_is_single_use(anonymous, first_code):
    join_box(anonymous, first_code)

    assert get_error_code(join_box(anonymous, first_code)) == "join_code_used"


def test_code_expires_after_24_hours(anonymous, clock, first_code):
    clock.set_time(clock.get_time() + timedelta(hours=24, seconds=1))

    assert get_error_code(join_box(anonymous, first_code)) == "join_code_expired"


def test_repeated_join_with_the_same_nonce_returns_the_same_token(anonymous, first_code):
    first, second = (join_box(anonymous, first_code, nonce="abc") for _ in range(2))

    assert second.json["token"] == first.json["token"]


def test_repeated_join_with_another_nonce_is_refused(anonymous, first_code):
    join_box(anonymous, first_code, nonce="abc")

    assert get_error_code(join_box(anonymous, first_code, nonce="xyz")) == "join_code_used"


def test_simultaneous_joins_give_one_token(anonymous, first_code):
    responses = run_concurrently(*[lambda: join_box(anonymous, first_code)] * 6)

    assert sorted(response.status_code for response in responses) == [200] + [410] * 5


def test_failed_attempts_are_rate_limited(anonymous, first_code):
    for _ in range(10):
        join_box(anonymous, "AAAAAAAA")

    assert get_error_code(join_box(anonymous, first_code)) == "rate_limited"


def test_cloud_mode_refuses_join(anonymous, first_code, enter_cloud_mode):
    enter_cloud_mode()

    assert get_error_code(join_box(anonymous, first_code)) == "local_only"


def test_new_invitation_invalidates_the_previous_one(admin, anonymous):
    path = f"/users/{admin.user_id}/invitations"
    old_code = admin.post(path).json["code"]
    admin.post(path)

    assert get_error_code(join_box(anonymous, old_code)) == "join_code_invalid"


def test_deleted_user_cannot_join(admin, media, anonymous):
    code = admin.post(f"/users/{media.user_id}/invitations").json["code"]
    admin.delete(f"/users/{media.user_id}")

    assert get_error_code(join_box(anonymous, code)) == "join_code_invalid"


@pytest.mark.parametrize(("elapsed_seconds", "is_shown"), [(100, True), (121, False)])
def test_code_is_on_the_tv_for_two_minutes(admin, display, clock, elapsed_seconds, is_shown):
    invitation = admin.post(f"/users/{admin.user_id}/invitations").json
    admin.post(f"/invitations/{invitation['id']}/show-on-tv")
    clock.set_time(clock.get_time() + timedelta(seconds=elapsed_seconds))

    assert (get_tv_invitation(display) is not None) is is_shown


def test_setup_names_the_site_and_the_administrator(anonymous, first_code):
    anonymous.token = join_box(anonymous, first_code).json["token"]

    body = {"siteName": "Surau An-Nur", "displayName": "Rosli", "tvLang": "en"}
    session = anonymous.post("/box/setup", json=body).json

    assert (session["box"]["name"], session["user"]["displayName"]) == ("Surau An-Nur", "Rosli")
