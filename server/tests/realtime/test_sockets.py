from unittest.mock import Mock

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tabuh.access.permissions import Role
from tabuh.realtime import connections
from tabuh.settings import get_settings
from tests.support.announcements import post_announcement
from tests.support.polling import wait_until

FRAME = {"image": "data:image/jpeg;base64,AA==", "title": "Slide", "width": 960, "height": 540}


def test_socket_without_a_valid_token_is_refused(anonymous, connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(anonymous)


def test_socket_over_the_limit_is_refused(media, connect_socket, monkeypatch):
    monkeypatch.setattr(get_settings(), "max_socket_count", 0)

    with pytest.raises(SocketConnectionError):
        connect_socket(media)


def test_change_event_carries_only_the_entity_and_id(media, display, connect_socket):
    listener = connect_socket(display)

    created = post_announcement(media)

    assert listener.wait_for_event("content:changed") == {
        "entity": "Announcement",
        "id": created["id"],
    }


def test_change_event_skips_roles_that_cannot_read_the_entity(media, enroll_client, connect_socket):
    listener = connect_socket(enroll_client(Role.TREASURER))

    post_announcement(media, urgent=True)

    listener.wait_for_event("urgent:notice")
    assert listener.events["content:changed"] == []


def test_deleting_a_user_closes_the_open_socket(admin, media, connect_socket):
    listener = connect_socket(media)

    admin.delete(f"/users/{media.user_id}")

    assert listener.wait_for_event("disconnect") == "server disconnect"


def test_revalidation_continues_after_a_pool_timeout(admin, media, connect_socket, monkeypatch):
    listener = connect_socket(media)
    with monkeypatch.context() as patch:
        failing_check = Mock(side_effect=PoolTimeoutError("Full"))
        patch.setattr(connections, "disconnect_stale_connections", failing_check)
        connections.request_revalidation()
        wait_until(lambda: failing_check.called, "the failed revalidation")

    admin.delete(f"/users/{media.user_id}")

    assert listener.wait_for_event("disconnect") == "server disconnect"


def test_watching_phone_receives_the_main_display_frame(media, display, connect_socket):
    phone, tv = connect_socket(media), connect_socket(display)
    phone.client.emit("preview:watch", True)
    tv.wait_for_event("preview:demand")

    tv.client.emit("preview:publish", FRAME)

    assert phone.wait_for_event("preview:frame") == FRAME


def test_phone_cannot_publish_a_frame(media, display, connect_socket):
    phone, tv = connect_socket(media), connect_socket(display)
    phone.client.call("preview:watch", True)

    phone.client.call("preview:publish", FRAME | {"title": "forged"})
    tv.client.emit("preview:publish", FRAME)

    assert phone.wait_for_event("preview:frame") == FRAME
