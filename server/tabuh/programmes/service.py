from sqlalchemy import Select

from tabuh.box.service import get_site_date
from tabuh.programmes.models import Programme
from tabuh.records.dates import build_start_sort_key
from tabuh.records.schedule import SchedulePeriod
from tabuh.records.service import select_records

SORT_KEYS = (
    Programme.date,
    build_start_sort_key(Programme.time, Programme.after_prayer),
    Programme.id,
)


def select_programmes(period: SchedulePeriod | None) -> Select[Programme]:
    """A programme is current until its date ends at the site."""
    statement = select_records(Programme)
    if period is None:
        return statement
    today = get_site_date()
    is_current = period is SchedulePeriod.CURRENT
    return statement.where(Programme.date >= today if is_current else Programme.date < today)
