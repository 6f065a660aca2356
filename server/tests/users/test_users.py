from datetime import timedelta

from tabuh.access.permissions import Role
from tests.support.client import get_error_code
from tests.support.concurrency import run_concurrently


def change_role(admin, user_id, role):
    user = admin.get(f"/users/{user_id}").json
    return admin.put(f"/users/{user_id}", json=user | {"role": role})


def test_deleted_user_is_refused_on_the_next_call(admin, media):
    admin.delete(f"/users/{media.user_id}")

    assert get_error_code(media.get("/session")) == "device_revoked"


def test_restoring_a_user_does_not_revive_the_device(admin, media):
    admin.delete(f"/users/{media.user_id}")

    assert admin.post(f"/users/{media.user_id}/restore").status_code == 200
    assert media.get("/session").status_code == 401


def test_bin_lists_only_deleted_users(admin, media):
    admin.delete(f"/users/{media.user_id}")

    assert [user["id"] for user in admin.get("/users?deleted=true").json["items"]] == [
        media.user_id
    ]


def test_role_change_applies_to_the_next_call(admin, media):
    change_role(admin, media.user_id, "Treasurer")

    assert media.get("/announcements").status_code == 403


def test_last_administrator_cannot_be_deleted(admin):
    assert get_error_code(admin.delete(f"/users/{admin.user_id}")) == "last_admin"


def test_last_administrator_cannot_be_demoted(admin):
    assert get_error_code(change_role(admin, admin.user_id, "Media")) == "last_admin"


def test_last_administrator_device_cannot_be_revoked(admin):
    assert get_error_code(admin.delete(f"/devices/{admin.device_id}")) == "last_admin"


def test_administrator_who_has_not_joined_does_not_count(admin):
    admin.post("/users", json={"displayName": "Second", "role": "Admin"})

    assert get_error_code(admin.delete(f"/users/{admin.user_id}")) == "last_admin"


def test_two_administrator_phones_cannot_revoke_each_other_at_once(enroll_client):
    first, second = enroll_client(Role.ADMIN), enroll_client(Role.ADMIN)

    run_concurrently(
        lambda: first.delete(f"/devices/{second.device_id}"),
        lambda: second.delete(f"/devices/{first.device_id}"),
    )

    assert sorted(phone.get("/session").status_code for phone in (first, second)) == [200, 401]


def test_device_can_be_renamed(admin):
    admin.put(f"/devices/{admin.device_id}", json={"name": "Telefon pejabat"})

    assert admin.get("/devices").json["items"][0]["name"] == "Telefon pejabat"


def test_remove_inactive_revokes_devices_unseen_for_90_days(admin, media, enroll_client, clock):
    clock.set_time(clock.get_time() + timedelta(days=2))
    recent_phone = enroll_client(Role.LIVE)
    clock.set_time(clock.get_time() + timedelta(days=89))

    assert admin.post("/devices/remove-inactive").json == {"revokedCount": 1}
    assert [phone.get("/session").status_code for phone in (media, recent_phone)] == [401, 200]
