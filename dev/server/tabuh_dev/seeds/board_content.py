"""Posters, scrolling text, cards, world clocks, a video, the logo and the donation QR code."""

import subprocess
from datetime import datetime, time, timedelta

from tabuh.box.service import get_site_date, get_site_time_zone
from tabuh.branding.models import Branding
from tabuh.cards.models import Card, CardKind
from tabuh.database import db
from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file, store_media_file
from tabuh.posters.models import Poster
from tabuh.records.service import get_singleton
from tabuh.tickers.models import Ticker
from tabuh.videos.models import Video, VideoSource, VideoStatus
from tabuh.videos.tasks import process_video
from tabuh.world_clocks.models import WorldClock
from tabuh_dev.artwork import (
    PosterDesign,
    draw_logo,
    draw_poster,
    draw_qr_code,
    get_scratch_path,
    store_picture,
)

PORTRAIT_SIZE = (1080, 1520)

# Design, first day and last day relative to today.
SAMPLE_POSTERS = [
    (PosterDesign("Ceramah Perdana", "Sabtu · selepas Maghrib", "#0A1830", "#255C98"), -2, 6),
    (PosterDesign("Kelas Tajwid", "Setiap Selasa", "#06281F", "#17795C", PORTRAIT_SIZE), -1, 20),
    (PosterDesign("Iftar Perdana", "Semua dijemput", "#2A1038", "#A8492F"), 9, 16),
    (PosterDesign("Derma Darah", "9:00 pagi · dewan surau", "#4A0A12", "#B3261E"), -12, -5),
]
SAMPLE_TICKERS = [
    ("Sila senyapkan telefon bimbit di ruang solat", True),
    ("Kelas mengaji dewasa setiap Selasa selepas Isyak", True),
    ("Kaunter zakat dibuka selepas solat Jumaat", False),
]
SAMPLE_ZIKIR = [
    ("سُبْحَانَ اللهِ", "Maha Suci Allah", "Tasbih, 33 kali"),
    ("الْحَمْدُ لِلَّهِ", "Segala puji bagi Allah", "Tahmid, 33 kali"),
    ("اللهُ أَكْبَرُ", "Allah Maha Besar", "Takbir, 33 kali"),
]
SAMPLE_CLOCKS = [
    ("Makkah", "Asia/Riyadh"),
    ("Kaherah", "Africa/Cairo"),
    ("Jakarta", "Asia/Jakarta"),
    ("London", "Europe/London"),
]
VIDEO_DESIGN = PosterDesign("Selamat Datang", "Surau Al-Ikhlas", "#070D1F", "#43386E")


def seed_sample_data() -> None:
    seed_posters()
    seed_video()
    db.session.add_all(Ticker(text=text, active=active) for text, active in SAMPLE_TICKERS)
    db.session.add_all(WorldClock(label=label, tz=tz) for label, tz in SAMPLE_CLOCKS)
    db.session.add_all(
        Card(kind=CardKind.ZIKIR, arabic_text=arabic, text=text, reference=reference, active=True)
        for arabic, text, reference in SAMPLE_ZIKIR
    )
    branding = get_singleton(Branding)
    branding.logo_key = store_picture(draw_logo(), MediaPurpose.LOGO)
    branding.donation_qr_key = store_picture(
        draw_qr_code("Contoh sahaja"), MediaPurpose.DONATION_QR
    )
    branding.donation_text = "Tabung Am Surau Al-Ikhlas\nAkaun 0000 0000 0000"


def seed_posters() -> None:
    start_of_today = datetime.combine(get_site_date(), time.min, get_site_time_zone())
    for design, first_day, last_day in SAMPLE_POSTERS:
        poster = Poster(
            title=design.title,
            image_key=store_picture(draw_poster(design), MediaPurpose.POSTER),
            start_at=start_of_today + timedelta(days=first_day),
            end_at=start_of_today + timedelta(days=last_day + 1, seconds=-1),
            duration_sec=15,
        )
        db.session.add(poster)


def seed_video() -> None:
    frame_path, video_path = get_scratch_path("frame.bmp"), get_scratch_path("sample.mp4")
    draw_poster(VIDEO_DESIGN).reduce(2).save(frame_path)
    input_options = ["-v", "error", "-loop", "1", "-framerate", "5", "-t", "8", "-i", frame_path]
    output_options = ["-preset", "ultrafast", "-pix_fmt", "yuv420p", video_path]
    subprocess.run(["ffmpeg", *map(str, [*input_options, *output_options])], check=True)
    video = Video(
        title=VIDEO_DESIGN.title,
        source=VideoSource.UPLOAD,
        sound_enabled=False,
        active=True,
        status=VideoStatus.PENDING,
        media_key=store_media_file(MediaPurpose.VIDEO, video_path).id,
    )
    frame_path.unlink()
    video_path.unlink()
    attach_media_file(video.media_key, MediaPurpose.VIDEO, "mediaKey")
    db.session.add(video)
    db.session.flush()
    db.session.refresh(video)
    process_video(str(video.id))
