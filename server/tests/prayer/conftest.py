import pytest

from tests.support.prayer import NOW


@pytest.fixture
def clock(clock):
    clock.set_time(NOW)
    return clock


@pytest.fixture
def admin(admin, clock):
    return admin


@pytest.fixture
def run_update(admin, run_jobs):
    def request_and_run_update():
        admin.post("/prayer/update")
        run_jobs()

    return request_and_run_update
