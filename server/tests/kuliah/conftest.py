import pytest

from tests.support.records import set_site_date


@pytest.fixture(autouse=True)
def fix_site_date(clock):
    set_site_date(clock, "2027-01-10")
