import time
from datetime import timedelta
from uuid import uuid4

import pytest

from tabuh.media.storage import get_media_directory
from tabuh.media.tasks import purge_stray_files, purge_unreferenced_files
from tabuh.records.tasks import purge_deleted_records
from tests.support.media import list_stored_files, post_poster, upload_media


@pytest.fixture
def purge_after(app, clock):
    def advance_and_purge(**duration):
        clock.set_time(clock.get_time() + timedelta(**duration))
        with app.app_context():
            purge_deleted_records()
            purge_unreferenced_files()

    return advance_and_purge


def is_served(client, media_key):
    return client.get(f"/media/{media_key}").status_code == 200


def test_upload_survives_while_its_form_may_be_open(media, purge_after):
    media_key = upload_media(media)

    purge_after(hours=23)

    assert is_served(media, media_key)


def test_upload_that_was_never_attached_is_removed_after_a_day(media, purge_after):
    upload_media(media)

    purge_after(hours=25)

    assert list_stored_files() == []


def test_referenced_file_is_kept(media, purge_after):
    poster = post_poster(media)

    purge_after(days=400)

    assert is_served(media, poster["imageKey"])


def test_file_of_a_restorable_row_is_kept(media, purge_after):
    poster = post_poster(media)
    media.delete(f"/posters/{poster['id']}")

    purge_after(days=29)

    assert is_served(media, poster["imageKey"])


def test_file_of_a_purged_row_is_removed(media, purge_after):
    media.delete(f"/posters/{post_poster(media)['id']}")

    purge_after(days=31)

    assert list_stored_files() == []


def test_replaced_file_is_removed(media, purge_after):
    poster = post_poster(media)
    media.put(f"/posters/{poster['id']}", json=poster | {"imageKey": upload_media(media)})

    purge_after(minutes=1)

    assert not is_served(media, poster["imageKey"])


def test_finance_photo_is_never_removed(admin, purge_after):
    media_key = upload_media(admin, "financePhoto")

    purge_after(days=4000)

    assert is_served(admin, media_key)


def test_nothing_is_removed_while_the_clock_is_untrusted(media, clock, purge_after):
    media_key = upload_media(media)
    clock.reboot_without_ntp()

    purge_after(days=2)

    assert is_served(media, media_key)


@pytest.mark.parametrize(("age_hours", "is_kept"), [(1, True), (25, False)])
def test_file_without_a_row_is_removed_after_a_day(media, monkeypatch, age_hours, is_kept):
    media_key = upload_media(media)
    stray_path = get_media_directory("temporary") / "interrupted"
    stray_path.touch()
    later = time.time() + age_hours * 3600
    monkeypatch.setattr(time, "time", lambda: later)

    purge_stray_files()

    assert stray_path.exists() == is_kept
    assert is_served(media, media_key)


@pytest.mark.parametrize(("database_age_days", "is_kept"), [(29, True), (31, False)])
def test_new_database_leaves_the_videos_of_a_lost_one(
    media, clock, monkeypatch, database_age_days, is_kept
):
    video_path = get_media_directory("video") / str(uuid4())
    video_path.touch()
    monkeypatch.setattr("tabuh.media.tasks.STRAY_FILE_RETENTION", timedelta(days=-1))
    clock.set_time(clock.get_time() + timedelta(days=database_age_days))

    purge_stray_files()

    assert video_path.exists() == is_kept
