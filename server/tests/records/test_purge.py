from datetime import timedelta

import pytest

from tabuh.records.tasks import purge_deleted_records
from tests.support.announcements import post_announcement


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (31, 404)])
def test_deleted_record_is_restorable_for_30_days(media, clock, elapsed_days, expected_status):
    path = f"/announcements/{post_announcement(media)['id']}"
    media.delete(path)
    clock.set_time(clock.get_time() + timedelta(days=elapsed_days))

    purge_deleted_records()

    assert media.post(f"{path}/restore").status_code == expected_status


def test_purge_waits_for_a_trusted_clock(media, clock):
    path = f"/announcements/{post_announcement(media)['id']}"
    media.delete(path)
    clock.reboot_without_ntp()
    clock.set_time(clock.get_time() + timedelta(days=31))

    purge_deleted_records()

    assert media.post(f"{path}/restore").status_code == 200


def test_row_deleted_while_the_clock_is_behind_outlasts_its_correction(admin, clock):
    path = f"/announcements/{post_announcement(admin)['id']}"
    real_time = clock.get_time()
    clock.reboot_without_ntp()
    clock.set_time(real_time - timedelta(days=365))
    admin.delete(path)
    assert admin.put("/clock", json={"time": real_time.isoformat()}).json["isTrusted"]

    purge_deleted_records()

    assert admin.post(f"{path}/restore").status_code == 200
