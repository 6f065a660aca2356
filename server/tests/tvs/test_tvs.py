from datetime import timedelta
from uuid import uuid4

from tests.support.announcements import list_titles, post_announcement
from tests.support.client import get_error_code
from tests.support.concurrency import run_concurrently
from tests.support.tvs import create_pairing_code, pair_follower


def get_main_tv(admin):
    return admin.get("/tvs").json["items"][0]


def test_main_tv_mutes_the_live_feed_by_default(display):
    assert display.get("/display/tv").json == {
        "name": "",
        "isMain": True,
        "soundEnabled": True,
        "liveSoundEnabled": False,
    }


def test_follower_plays_the_live_feed_by_default(app, admin):
    _, follower = pair_follower(app, admin)

    assert follower.get("/display/tv").json == {
        "name": "Dewan Muslimat",
        "isMain": False,
        "soundEnabled": True,
        "liveSoundEnabled": True,
    }


def test_follower_reads_the_same_content(app, admin):
    _, follower = pair_follower(app, admin)
    post_announcement(admin, title="Solat hajat")

    assert list_titles(follower, "/display/announcements") == ["Solat hajat"]


def test_sound_setting_applies_to_one_tv(app, admin, display):
    _, follower = pair_follower(app, admin)
    main_tv = get_main_tv(admin)

    admin.put(f"/tvs/{main_tv['id']}", json={**main_tv, "soundEnabled": False})

    assert not display.get("/display/tv").json["soundEnabled"]
    assert follower.get("/display/tv").json["soundEnabled"]


def test_repeated_create_adds_one_tv(admin):
    body = {"id": str(uuid4()), "name": "Serambi"}
    admin.post("/tvs", json=body)
    admin.post("/tvs", json=body)

    assert [tv["name"] for tv in admin.get("/tvs").json["items"]] == ["", "Serambi"]


def test_pairing_code_works_once(admin, anonymous):
    _, code = create_pairing_code(admin)
    anonymous.post("/tvs/pair", json={"code": code})

    assert get_error_code(anonymous.post("/tvs/pair", json={"code": code})) == "join_code_invalid"


def test_pairing_code_expires_after_24_hours(admin, anonymous, clock):
    _, code = create_pairing_code(admin)
    clock.set_time(clock.get_time() + timedelta(hours=24))

    assert get_error_code(anonymous.post("/tvs/pair", json={"code": code})) == "join_code_expired"


def test_revoked_follower_is_refused(app, admin):
    tv_id, follower = pair_follower(app, admin)

    admin.delete(f"/tvs/{tv_id}")

    assert get_error_code(follower.get("/display/announcements")) == "device_revoked"


def test_revocation_closes_the_follower_socket(app, admin, connect_socket):
    tv_id, follower = pair_follower(app, admin)
    listener = connect_socket(follower)

    admin.delete(f"/tvs/{tv_id}")

    assert listener.wait_for_event("disconnect") == "server disconnect"


def test_main_tv_cannot_be_revoked(admin):
    assert get_error_code(admin.delete(f"/tvs/{get_main_tv(admin)['id']}")) == "main_tv"


def test_paired_follower_gets_no_second_code(app, admin):
    tv_id, _ = pair_follower(app, admin)

    assert get_error_code(admin.post(f"/tvs/{tv_id}/pairing-codes")) == "tv_already_paired"


def test_concurrent_repeats_of_a_create_all_succeed(admin):
    body = {"id": str(uuid4()), "name": "Dewan Muslimat"}

    responses = run_concurrently(*[lambda: admin.post("/tvs", json=body)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
