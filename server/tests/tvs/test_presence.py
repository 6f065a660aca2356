from datetime import timedelta

from tests.support.tvs import pair_follower


def list_online_flags(admin):
    return [tv["isOnline"] for tv in admin.get("/tvs").json["items"]]


def test_status_poll_marks_only_that_tv_online(app, admin):
    _, follower = pair_follower(app, admin)

    follower.get("/display/status")

    assert list_online_flags(admin) == [False, True]


def test_tv_is_offline_after_missed_polls(admin, display, clock):
    display.get("/display/status")
    clock.set_time(clock.get_time() + timedelta(minutes=2))

    assert list_online_flags(admin) == [False]


def test_status_poll_keeps_the_version(admin, display):
    expected_version = admin.get("/tvs").json["items"][0]["version"]

    display.get("/display/status")

    assert admin.get("/tvs").json["items"][0]["version"] == expected_version


def test_follower_shows_no_join_code(app, admin):
    _, follower = pair_follower(app, admin)
    invitation = admin.post(f"/users/{admin.user_id}/invitations").json
    admin.post(f"/invitations/{invitation['id']}/show-on-tv")

    assert follower.get("/display/invitation").json == {"invitation": None}
