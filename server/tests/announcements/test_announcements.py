import pytest

from tabuh.access.permissions import Role
from tests.support.announcements import build_announcement, list_titles, post_announcement


def test_urgent_announcements_sort_first_then_by_start(media):
    post_announcement(media, title="later", start_hours=-1)
    post_announcement(media, title="urgent", start_hours=2, urgent=True)
    post_announcement(media, title="earlier", start_hours=-5)

    assert list_titles(media) == ["urgent", "earlier", "later"]


def test_end_before_start_is_rejected(media):
    response = media.post("/announcements", json=build_announcement(start_hours=2, end_hours=1))

    assert response.status_code == 422
    assert list_titles(media) == []


@pytest.mark.parametrize("title", ["", "   ", "x" * 121, "null\0byte"])
def test_invalid_title_is_rejected(media, title):
    assert media.post("/announcements", json=build_announcement(title=title)).status_code == 422


def test_validation_error_names_the_field(media):
    response = media.post("/announcements", json=build_announcement(endAt="tomorrow"))

    assert list(response.json["details"]["fields"]) == ["endAt"]


def test_ended_period_lists_the_latest_first(media):
    post_announcement(media, title="current")
    post_announcement(media, title="old", start_hours=-9, end_hours=-8)
    post_announcement(media, title="recent", start_hours=-9, end_hours=-2)

    assert list_titles(media, "/announcements?period=ended") == ["recent", "old"]


def test_display_receives_current_and_scheduled_announcements_only(media, display):
    post_announcement(media, title="current")
    post_announcement(media, title="scheduled", start_hours=5)
    post_announcement(media, title="ended", start_hours=-9, end_hours=-8)
    media.delete(f"/announcements/{post_announcement(media, title='deleted')['id']}")

    assert list_titles(display, "/display/announcements") == ["current", "scheduled"]


def test_urgent_announcement_notifies_every_role(media, enroll_client, connect_socket):
    listener = connect_socket(enroll_client(Role.TREASURER))

    post_announcement(media, title="Air terputus", urgent=True)

    assert listener.wait_for_event("urgent:notice")["title"] == "Air terputus"


def test_scheduled_or_ordinary_announcement_sends_no_urgent_notice(media, connect_socket):
    listener = connect_socket(media)

    post_announcement(media, title="ordinary")
    post_announcement(media, title="scheduled", urgent=True, start_hours=3)
    post_announcement(media, title="now", urgent=True)

    listener.wait_for_event("urgent:notice", title="now")
    assert len(listener.events["urgent:notice"]) == 1


def test_urgent_announcement_is_sent_whole_to_the_tv(media, display, connect_socket):
    listener = connect_socket(display)

    created = post_announcement(media, urgent=True)

    assert listener.wait_for_event("urgent:announcement") == created
