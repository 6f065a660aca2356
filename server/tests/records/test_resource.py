from uuid import uuid4

import pytest

from tests.support.announcements import build_announcement, list_titles, post_announcement
from tests.support.client import get_error_code
from tests.support.concurrency import run_concurrently


def test_repeated_create_returns_the_first_result(media):
    body = build_announcement(id=str(uuid4()))

    first, second = (media.post("/announcements", json=body) for _ in range(2))

    assert (second.status_code, second.json) == (201, first.json)


def test_concurrent_identical_creates_store_one_row(media):
    body = build_announcement(id=str(uuid4()))

    responses = run_concurrently(*[lambda: media.post("/announcements", json=body)] * 4)

    assert {response.status_code for response in responses} == {201}
    assert len(list_titles(media)) == 1


def test_reused_id_with_a_different_body_conflicts(media):
    body = build_announcement(id=str(uuid4()))
    media.post("/announcements", json=body)

    response = media.post("/announcements", json=body | {"title": "other"})

    assert (response.status_code, get_error_code(response)) == (409, "id_conflict")


def test_create_response_equals_a_later_read(media):
    created = post_announcement(media, startAt="2026-01-01T08:00:00+08:00")

    assert media.get(f"/announcements/{created['id']}").json == created


def test_time_before_the_first_supported_year_in_utc_is_rejected(media):
    body = build_announcement(startAt="2000-01-01T00:00:00+08:00")

    assert media.post("/announcements", json=body).status_code == 422


def test_update_increments_the_version(media):
    created = post_announcement(media)

    updated = media.put(f"/announcements/{created['id']}", json=created | {"title": "new"}).json

    assert (updated["title"], updated["version"]) == ("new", created["version"] + 1)


def test_stale_update_conflicts_and_changes_nothing(media):
    created = post_announcement(media)
    path = f"/announcements/{created['id']}"
    media.put(path, json=created | {"title": "first"})

    response = media.put(path, json=created | {"title": "second"})

    assert (response.status_code, get_error_code(response)) == (409, "version_conflict")
    assert list_titles(media) == ["first"]


def test_deleted_record_is_not_found(media):
    path = f"/announcements/{post_announcement(media)['id']}"

    media.delete(path)

    assert media.get(path).status_code == 404


def test_restore_undoes_a_delete(media):
    path = f"/announcements/{post_announcement(media, title='kept')['id']}"
    media.delete(path)

    media.post(f"{path}/restore")

    assert list_titles(media) == ["kept"]


def test_pages_cover_every_row_once_in_order(media):
    for index in range(7):
        post_announcement(media, title=str(index), start_hours=index, urgent=index % 3 == 0)
    titles, query = [], {"limit": 2}

    while True:
        page = media.get("/announcements", query_string=query).json
        titles += [item["title"] for item in page["items"]]
        if page["nextCursor"] is None:
            break
        query["cursor"] = page["nextCursor"]

    assert titles == ["0", "3", "6", "1", "2", "4", "5"]


@pytest.mark.parametrize("cursor", ["%%%", "W10=", "NQ==", "WzEsMiwzXQ=="])
def test_malformed_cursor_is_rejected(media, cursor):
    assert media.get("/announcements", query_string={"cursor": cursor}).status_code == 422


def test_json_over_the_size_limit_is_refused(media):
    response = media.post("/announcements", json=build_announcement(body="x" * 300_000))

    assert (response.status_code, get_error_code(response)) == (413, "payload_too_large")
