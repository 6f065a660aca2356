from datetime import datetime, timedelta

import pytest
from sqlalchemy import update

from tabuh.announcements.models import Announcement
from tabuh.changes import recording
from tabuh.database import db
from tabuh.realtime.events import socketio
from tabuh.records.tasks import purge_deleted_records
from tests.support.announcements import build_announcement, list_titles, post_announcement


def list_changes(admin, entity, **query):
    items = admin.get("/change-log", query_string=query).json["items"]
    return [item for item in items if item["entity"] == entity]


def raise_connection_error(*_args, **_kwargs):
    raise ConnectionError("injected failure")


def test_every_write_is_logged_newest_first(admin):
    created = post_announcement(admin)
    path = f"/announcements/{created['id']}"
    admin.put(path, json=created | {"title": "new"})
    admin.delete(path)
    admin.post(f"{path}/restore")

    actions = [change["action"] for change in list_changes(admin, "Announcement")]

    assert actions == ["restore", "delete", "update", "create"]


def test_update_logs_only_the_changed_values(admin):
    created = post_announcement(admin, title="old")
    admin.put(f"/announcements/{created['id']}", json=created | {"title": "new"})

    changes = list_changes(admin, "Announcement")[0]["changes"]

    assert changes == {"title": {"before": "old", "after": "new"}}


def test_row_names_the_user_and_device(admin, media):
    post_announcement(media)

    [change] = list_changes(admin, "Announcement")

    assert (change["userId"], change["deviceId"]) == (media.user_id, media.device_id)


@pytest.mark.parametrize(
    ("parameter", "attribute"), [("userId", "user_id"), ("deviceId", "device_id")]
)
def test_log_filters_by_actor(admin, media, parameter, attribute):
    post_announcement(admin, title="by admin")
    post_announcement(media, title="by media")

    changes = list_changes(admin, "Announcement", **{parameter: getattr(media, attribute)})

    assert [change["summary"] for change in changes] == ["by media"]


def test_date_filter_uses_the_site_time_zone(admin, clock):
    clock.set_time(datetime.fromisoformat("2027-03-01T17:00:00Z"))
    post_announcement(admin)

    assert len(list_changes(admin, "Announcement", date="2027-03-02")) == 1
    assert list_changes(admin, "Announcement", date="2027-03-01") == []


def test_user_name_outlives_a_purge(admin, media, clock):
    post_announcement(media)
    admin.delete(f"/users/{media.user_id}")
    clock.set_time(clock.get_time() + timedelta(days=31))

    purge_deleted_records()

    assert admin.get("/users?deleted=true").json["items"] == []
    assert list_changes(admin, "Announcement")[0]["userName"] == "Aiman Hakimi"


def test_join_code_secrets_are_not_logged(admin):
    admin.post(f"/users/{admin.user_id}/invitations")

    [change] = list_changes(admin, "JoinCode")

    assert set(change["changes"]) == {"expiresAt", "used"}


def test_write_rolls_back_when_its_log_row_fails(admin, monkeypatch):
    monkeypatch.setattr(recording, "get_actor_columns", raise_connection_error)

    response = admin.post("/announcements", json=build_announcement())

    assert (response.status_code, list_titles(admin)) == (500, [])


def test_failed_emit_does_not_fail_the_write(admin, monkeypatch):
    monkeypatch.setattr(socketio, "emit", raise_connection_error)

    post_announcement(admin, title="stored")

    assert list_titles(admin) == ["stored"]


def test_bulk_write_to_a_logged_table_is_refused(app):
    with pytest.raises(RuntimeError, match="bypasses the change log"):
        db.session.execute(update(Announcement).values(title="x"))
