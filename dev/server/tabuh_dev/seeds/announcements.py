from datetime import timedelta

from tabuh.announcements.models import Announcement, AnnouncementKind
from tabuh.api.schemas import Language
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh_dev.bulk import insert_rows

BASELINE_ROW_COUNT = 1000
BASELINE_PERIOD = timedelta(days=5 * 365)

# Title, body, first day and last day relative to today.
SAMPLE_ANNOUNCEMENTS = [
    ("Bekalan air terputus", "Sila berwuduk di rumah sebelum ke surau petang ini.", -1, 1),
    ("Pendaftaran kelas mengaji", "Borang boleh diambil di pejabat selepas Isyak.", -2, 5),
    ("Gotong-royong perdana", "Sabtu ini, 8:00 pagi. Semua dijemput. Sarapan disediakan.", -1, 6),
    ("Mesyuarat agung tahunan", "Semua ahli kariah dijemput hadir selepas Maghrib.", 8, 15),
    ("Bantuan banjir", "Terima kasih kepada semua penyumbang.", -14, -7),
]


def build_row(title: str, body: str, start: timedelta, end: timedelta) -> dict[str, object]:
    now = get_current_time()
    return {
        "title": title,
        "body": body,
        "urgent": title == SAMPLE_ANNOUNCEMENTS[0][0],
        "lang": Language.MALAY,
        "kind": AnnouncementKind.GENERAL,
        "start_at": now + start,
        "end_at": now + end,
    }


def seed_sample_data() -> None:
    for title, body, first_day, last_day in SAMPLE_ANNOUNCEMENTS:
        row = build_row(title, body, timedelta(days=first_day), timedelta(days=last_day))
        db.session.add(Announcement(**row))


def seed_baseline_data(scale: int) -> None:
    row_count = BASELINE_ROW_COUNT * scale
    ends = (-BASELINE_PERIOD * (index + 1) / row_count for index in range(row_count))
    insert_rows(
        Announcement,
        (
            build_row(f"Pengumuman {index}", "Semua dijemput hadir.", end - timedelta(days=3), end)
            for index, end in enumerate(ends)
        ),
    )
