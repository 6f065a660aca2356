from datetime import UTC, datetime

import pytest

from tabuh.access.permissions import Role
from tests.support.finance import post_fund


@pytest.fixture(autouse=True)
def set_site_date(clock):
    clock.set_time(datetime(2027, 1, 10, 4, tzinfo=UTC))


@pytest.fixture
def treasurer(enroll_client):
    return enroll_client(Role.TREASURER)


@pytest.fixture
def fund(treasurer):
    return post_fund(treasurer)
