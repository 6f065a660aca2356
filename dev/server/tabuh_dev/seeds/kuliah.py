from datetime import date, timedelta

from PIL import Image, ImageDraw

from tabuh.box.service import get_site_date
from tabuh.database import db
from tabuh.kuliah.models import Kitab, KuliahSession, RepeatRule, SessionStatus, Speaker
from tabuh.kuliah.schemas import KuliahSeriesCreate
from tabuh.kuliah.series import create_series
from tabuh.kuliah.service import select_sessions
from tabuh.media.purposes import MediaPurpose
from tabuh.prayer.anchors import PrayerAnchor
from tabuh_dev.artwork import store_picture
from tabuh_dev.bulk import insert_rows

BASELINE_ROW_COUNT = 2000
BASELINE_DAY_COUNT = 5 * 365

# Name, bio and the portrait's background colour.
SAMPLE_SPEAKERS = [
    ("Ustaz Hafizuddin Ramli", "Imam Besar, lulusan Universiti Al-Azhar", "#255C98"),
    ("Ustaz Zulkifli Omar", "Guru takmir daerah", "#17795C"),
    ("Dr. Amirul Hakim", "Pensyarah pengajian hadis", "#74530A"),
    ("Ustazah Salmi Isa", "", None),
    ("Ustaz Fauzan Noh", "Guru al-Quran", None),
]
SAMPLE_KITABS = [
    ("Bidayatul Hidayah", "Imam al-Ghazali"),
    ("Matla' al-Badrain", "Syeikh Muhammad bin Ismail al-Fatani"),
    ("Riyadhus Salihin", "Imam an-Nawawi"),
]
# First day relative to today, rule, prayer or clock time, topic, speaker index and kitab index.
SAMPLE_SERIES = [
    (0, RepeatRule.WEEKLY, PrayerAnchor.MAGHRIB, "Menjaga Hati dan Lisan", 0, 0),
    (1, RepeatRule.MONTHLY, PrayerAnchor.MAGHRIB, "Fiqh Solat", 1, 1),
    (3, RepeatRule.WEEKLY, PrayerAnchor.ISYAK, "Hadis Pilihan", 2, 2),
    (4, RepeatRule.WEEKLY, PrayerAnchor.MAGHRIB, "Bacaan Yasin dan Tahlil", None, None),
    (6, RepeatRule.MONTHLY, PrayerAnchor.SUBUH, "Asas Tajwid", 4, None),
    (6, RepeatRule.MONTHLY, "09:00", "Adab Berkeluarga", 3, None),
]
POSTPONED_DAY = 3


def draw_portrait(background: str) -> Image.Image:
    image = Image.new("RGB", (800, 800), background)
    draw = ImageDraw.Draw(image)
    draw.ellipse((100, 540, 700, 1100), fill="#F4F0E6")
    draw.rounded_rectangle((345, 460, 455, 590), 50, fill="#B9835A")
    draw.ellipse((265, 200, 535, 530), fill="#CE9A70")
    draw.rounded_rectangle((262, 150, 538, 300), 28, fill="#14161C")
    return image.resize((400, 400), Image.Resampling.LANCZOS)


def create_speaker(name: str, bio: str, background: str | None) -> Speaker:
    speaker = Speaker(name=name, bio=bio)
    if background:
        speaker.photo_key = store_picture(draw_portrait(background), MediaPurpose.SPEAKER_PHOTO)
    return speaker


def seed_sample_data() -> None:
    speakers = [create_speaker(*fields) for fields in SAMPLE_SPEAKERS]
    kitabs = [Kitab(title=title, author=author) for title, author in SAMPLE_KITABS]
    db.session.add_all([*speakers, *kitabs])
    db.session.flush()
    today = get_site_date()
    for day, repeat, start, topic, speaker_index, kitab_index in SAMPLE_SERIES:
        fields = {
            "date": today + timedelta(days=day),
            "repeat": repeat,
            "topic": topic,
            "after_prayer" if isinstance(start, PrayerAnchor) else "start_time": start,
            "speaker_id": None if speaker_index is None else speakers[speaker_index].id,
            "kitab_id": None if kitab_index is None else kitabs[kitab_index].id,
        }
        create_series(KuliahSeriesCreate.model_validate(fields))
    postpone_sessions(today + timedelta(days=POSTPONED_DAY))


def postpone_sessions(day: date) -> None:
    for session in db.session.scalars(select_sessions(day, day)):
        session.status = SessionStatus.POSTPONED


def seed_baseline_data(scale: int) -> None:
    speakers = [Speaker(name=f"Ustaz Jemputan {index}") for index in range(40 * scale)]
    db.session.add_all(speakers)
    db.session.flush()
    today, prayers = get_site_date(), list(PrayerAnchor)
    rows: list[dict[str, object]] = [
        {
            "date": today - timedelta(days=1 + index % BASELINE_DAY_COUNT),
            "topic": f"Kuliah {index}",
            "after_prayer": prayers[index % len(prayers)],
            "speaker_id": speakers[index % len(speakers)].id,
        }
        for index in range(BASELINE_ROW_COUNT * scale)
    ]
    insert_rows(KuliahSession, rows)
