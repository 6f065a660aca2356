from tabuh.box.service import get_site_date
from tabuh.prayer.auto_update import run_update, update_year
from tabuh.prayer.settings import get_prayer_settings

ZONE = "SGR03"
BASELINE_YEAR_COUNT = 5


def seed_sample_data() -> None:
    settings = get_prayer_settings()
    settings.zone, settings.country_code = ZONE, "MY"
    settings.location_name, settings.region_name = "Petaling", "Selangor"
    run_update("")


def seed_baseline_data(scale: int) -> None:
    year = get_site_date().year
    for age in range(1, BASELINE_YEAR_COUNT * scale):
        update_year(ZONE, year - age)
