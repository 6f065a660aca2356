from unittest.mock import Mock

import pytest
from sqlalchemy import event, text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tabuh.box.service import get_box
from tabuh.committee_tasks.models import Task
from tabuh.database import db
from tabuh.records.service import flush_record
from tests.support.announcements import build_announcement, post_announcement
from tests.support.client import get_error_code
from tests.support.database import terminate_session_connection

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 20000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND pid <> pg_backend_pid()"
)


@pytest.fixture
def short_lock_timeout(app):
    def set_lock_timeout(connection):
        connection.exec_driver_sql("SET LOCAL lock_timeout = 50")

    event.listen(db.engine, "begin", set_lock_timeout)
    yield
    event.remove(db.engine, "begin", set_lock_timeout)


def test_first_write_succeeds_after_postgresql_closed_the_pooled_connections(media):
    db.session.connection()
    post_announcement(media)
    db.session.execute(TERMINATE_OTHER_CONNECTIONS)

    assert media.post("/announcements", json=build_announcement()).status_code == 201


def test_connections_have_the_configured_lock_timeout(app):
    assert db.session.scalar(text("SHOW lock_timeout")) == "30s"


def test_request_that_exceeds_the_lock_timeout_is_refused(media, short_lock_timeout):
    get_box(lock=True)

    response = media.put("/box", json={"name": "Surau", "tvLang": "ms", "version": 1})

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


def test_request_without_a_free_connection_is_refused(media, monkeypatch):
    monkeypatch.setattr(db.engine, "raw_connection", Mock(side_effect=PoolTimeoutError("Full")))

    assert get_error_code(media.get("/session")) == "service_unavailable"


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/funds", {"name": "Am"}),
        ("/kuliah-sessions", {"date": "2027-03-01", "afterPrayer": "maghrib"}),
    ],
)
def test_outage_during_a_lazy_load_of_the_response_is_reported(admin, monkeypatch, path, body):
    def flush_and_lose_connection(record):
        flush_record(record)
        terminate_session_connection()

    monkeypatch.setattr("tabuh.records.service.flush_record", flush_and_lose_connection)

    response = admin.post(path, json=body)

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


def test_other_failure_to_read_an_attribute_is_a_server_error(admin, monkeypatch):
    monkeypatch.setattr(Task, "assignee_name", property(Mock(side_effect=KeyError("name"))))

    response = admin.post("/tasks", json={"title": "Cat pagar"})

    assert (response.status_code, get_error_code(response)) == (500, "internal_error")
