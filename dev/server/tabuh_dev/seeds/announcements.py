from datetime import date, datetime, time, timedelta

from tabuh.announcements.models import Announcement, AnnouncementKind
from tabuh.api.schemas import Language
from tabuh.box.service import get_site_date, get_site_time_zone
from tabuh.database import db
from tabuh_dev.bulk import insert_rows

BASELINE_ROW_COUNT = 1000
BASELINE_DAY_COUNT = 5 * 365
# The app ends a schedule at the last millisecond of a day.
END_OF_DAY = time(23, 59, 59, 999_000)

# Title, body, first day and last day relative to today.
SAMPLE_ANNOUNCEMENTS = [
    ("Bekalan air terputus", "Sila berwuduk di rumah sebelum ke surau petang ini.", -1, 1),
    ("Pendaftaran kelas mengaji", "Borang boleh diambil di pejabat selepas Isyak.", -2, 5),
    ("Gotong-royong perdana", "Sabtu ini, 8:00 pagi. Semua dijemput. Sarapan disediakan.", -1, 6),
    ("Mesyuarat agung tahunan", "Semua ahli kariah dijemput hadir selepas Maghrib.", 8, 15),
    ("Bantuan banjir", "Terima kasih kepada semua penyumbang.", -14, -7),
]


def build_row(title: str, body: str, first_date: date, last_date: date) -> dict[str, object]:
    time_zone = get_site_time_zone()
    return {
        "title": title,
        "body": body,
        "urgent": title == SAMPLE_ANNOUNCEMENTS[0][0],
        "lang": Language.MALAY,
        "kind": AnnouncementKind.GENERAL,
        "start_at": datetime.combine(first_date, time.min, time_zone),
        "end_at": datetime.combine(last_date, END_OF_DAY, time_zone),
    }


def seed_sample_data() -> None:
    today = get_site_date()
    for title, body, first_day, last_day in SAMPLE_ANNOUNCEMENTS:
        row = build_row(title, body, today + timedelta(first_day), today + timedelta(last_day))
        db.session.add(Announcement(**row))


def seed_baseline_data(scale: int) -> None:
    row_count = BASELINE_ROW_COUNT * scale
    yesterday = get_site_date() - timedelta(1)
    last_dates = (
        yesterday - timedelta(BASELINE_DAY_COUNT * index // row_count) for index in range(row_count)
    )
    insert_rows(
        Announcement,
        (
            build_row(f"Pengumuman {index}", "Semua dijemput hadir.", day - timedelta(3), day)
            for index, day in enumerate(last_dates)
        ),
    )
