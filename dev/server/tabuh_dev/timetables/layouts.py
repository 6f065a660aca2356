"""HTML for each form of timetable. Every page is PAGE_WIDTH by PAGE_HEIGHT CSS pixels."""

import calendar
from dataclasses import dataclass
from datetime import date
from html import escape
from random import Random

from tabuh_dev.timetables.content import (
    MALAY_MONTHS,
    MALAY_WEEKDAYS,
    ExpectedSession,
    arrange_weeks,
)

PAGE_WIDTH, PAGE_HEIGHT = 1200, 900
# The left, top, right and bottom of a month grid, including its weekday header.
GRID_BOX = (40, 120, 1160, 810)
BASE_STYLE = f"""
@page {{ size: {PAGE_WIDTH}px {PAGE_HEIGHT}px; margin: 0 }}
* {{ box-sizing: border-box; print-color-adjust: exact }}
body {{ margin: 0; text-align: center; line-height: 1.2 }}
section {{ position: relative; height: {PAGE_HEIGHT}px; break-after: page; overflow: hidden }}
h1 {{ margin: 0; padding-top: 24px; font-size: 30px }} h2 {{ margin: 6px; font-size: 20px }}
.grid {{ position: absolute; display: grid; left: {GRID_BOX[0]}px; top: {GRID_BOX[1]}px;
  width: {GRID_BOX[2] - GRID_BOX[0]}px; height: {GRID_BOX[3] - GRID_BOX[1]}px;
  grid-template-rows: 32px; grid-auto-rows: 1fr }}
.head {{ display: grid; place-items: center; font-weight: 700; font-size: 16px }}
.cell {{ position: relative; display: flex; flex-direction: column }}
.session {{ flex: 1; display: flex; flex-direction: column; justify-content: center;
  padding: 0 4px }}
footer {{ position: absolute; left: 40px; right: 40px; top: 826px; padding: 8px; font-size: 14px }}
"""
FOOTER = (
    "<footer>KELAS TAJWID SETIAP SELASA 9:00 PG BERSAMA USTAZAH SALMI ISA<br>"
    "Muslimin dan muslimat dijemput hadir</footer>"
)


@dataclass(frozen=True)
class LayoutInput:
    random: Random
    month: date
    sessions: list[ExpectedSession]
    color: str

    def get_sessions(self, day: int) -> list[ExpectedSession]:
        return [session for session in self.sessions if session.date.day == day]

    def format_month(self) -> str:
        return f"{MALAY_MONTHS[self.month.month - 1]} {self.month.year}".upper()


def render_header(first_weekday: int) -> str:
    names = [MALAY_WEEKDAYS[(first_weekday + index) % 7].upper() for index in range(7)]
    return "".join(f"<div class=head>{name}</div>" for name in names)


def render_portrait(random: Random, size: int) -> str:
    skin = random.choice(("#c68e62", "#a9744f", "#e0b088"))
    robe = random.choice(("#222", "#eee", "#467", "#753"))
    return (
        f"<svg width={size} height={size * 1.2} viewBox='0 0 40 48' style='flex: none'>"
        f"<rect width=40 height=48 rx=6 fill='#9ab'/><path d='M2 48Q20 16 38 48' fill='{robe}'/>"
        f"<circle cx=20 cy=19 r=10 fill='{skin}'/><path d='M10 14V6H30V14' fill='#111'/>"
        "<path d='M14 18h4m4 0h4M16 25h8' stroke='#210' stroke-width=1.6 /></svg>"
    )


def render_name(session: ExpectedSession) -> str:
    return escape(session.speaker or session.activity)


def render_ruled_grid(layout: LayoutInput) -> str:
    """Monday first, upper-case speakers, and Sunday split into Subuh above Maghrib."""
    random = layout.random
    has_labels = random.random() < 0.5
    cells = ""
    for week in arrange_weeks(layout.month, calendar.MONDAY, wraps=False):
        for day in week:
            sessions = layout.get_sessions(day)
            cells += f"<div class=cell><small>{day or ''}</small>"
            for session in sessions:
                label = f"({session.prayer}) " if has_labels and len(sessions) > 1 else ""
                cells += (
                    f"<div class='session {session.prayer}'>{label}{render_name(session)}</div>"
                )
            cells += "</div>"
    return f"""<style>
    .grid {{ grid-template-columns: repeat(7, 1fr); border: 1px solid; text-transform: uppercase }}
    .cell, .head, footer {{ border: 1px solid #222 }}
    .head {{ background: {random.choice(("#ffe45c", "#cde", "#fff"))} }}
    .cell {{ font-size: {random.randint(13, 15)}px; font-weight: {random.choice((400, 700))} }}
    small {{ position: absolute; padding: 2px 5px; font-size: 13px }}
    .subuh {{ margin-top: 14px }}
    .subuh, .subuh + .session {{ font-size: 12.5px; line-height: 1.1 }}
    .subuh {{ color: #d01818; border-bottom: 1px solid #222 }}
    </style><section><h1>JADUAL KULIAH MAGHRIB BULAN {layout.format_month()}</h1>
    <h2>SURAU AL-IKHLAS</h2><div class=grid>{render_header(0)}{cells}</div>{FOOTER}</section>"""


def render_text_grid(layout: LayoutInput) -> str:
    """Sunday first, rotated week labels, three lines a session, and a wrapped sixth week."""
    cells = ""
    for index, week in enumerate(arrange_weeks(layout.month, calendar.SUNDAY, wraps=True)):
        cells += f"<div class='head week'>MINGGU {index + 1}</div>"
        for day in week:
            cells += f"<div class=cell><small>{day or ''}</small>"
            for session in layout.get_sessions(day):
                cells += (
                    f"<div class=session><div>Kuliah {session.prayer.title()}</div>"
                    f"<div class=name>{render_name(session)}</div>{escape(session.kitab)}</div>"
                )
            cells += "</div>"
    return f"""<style>
    .grid {{ grid-template-columns: 30px repeat(7, 1fr) }}
    .cell, .head {{ border: 0.5px solid #444 }} .cell {{ font-size: 11.5px; line-height: 1.1 }}
    .session {{ padding: 0 14px }} .name {{ font-weight: {layout.random.choice((400, 700))} }}
    .week {{ writing-mode: sideways-lr; font-size: 13px }}
    small {{ text-align: {layout.random.choice(("left", "right"))}; padding: 2px 5px 0 }}
    </style><section><h1>Jadual Pengajian Masjid An-Nur</h1><h2>{layout.format_month()}</h2>
    <div class=grid><div class=head></div>{render_header(6)}{cells}</div>{FOOTER}</section>"""


def render_designed_poster(layout: LayoutInput) -> str:
    """Portraits, a dark strip above each cell, a double-width Sunday and a Jawi title."""
    cells = ""
    for week in arrange_weeks(layout.month, calendar.MONDAY, wraps=True):
        for day in week:
            cells += "<div class=day>"
            for session in layout.get_sessions(day):
                cells += (
                    f"<div class=cell><div class=strip><b>{day}</b>{session.prayer.title()}</div>"
                    f"<div class=body>{render_portrait(layout.random, 32)}<div class=session>"
                    f"<b>{render_name(session)}</b><i>{escape(session.kitab)}</i></div></div></div>"
                )
            cells += "</div>"
    month = f"{MALAY_MONTHS[layout.month.month - 1][:3].upper()} {layout.month.year}"
    return f"""<style>
    section {{ background: linear-gradient(#fdf6e3, #e6d5a8) }}
    .grid {{ grid-template-columns: repeat(6, 1fr) 2.2fr; gap: 6px }}
    .head, .strip {{ background: {layout.color}; color: #fff }} .day {{ display: flex; gap: 6px }}
    .cell {{ flex: 1; background: #fff; font-size: 11.5px }} .session {{ padding: 0 2px }}
    .strip {{ display: flex; justify-content: space-between; padding: 4px 8px; font-size: 14px }}
    .body {{ flex: 1; display: flex; align-items: center; padding-left: 3px }}
    </style><section><h1>جدوال كوليه بولنن</h1><h2>{month}</h2>
    <div class=grid>{render_header(0)}{cells}</div>{FOOTER}</section>"""


def render_card_poster(layout: LayoutInput) -> str:
    """Rounded cards without grid lines, white text on color, and a QR code in an empty cell."""
    random = layout.random
    first_weekday = random.choice((calendar.MONDAY, calendar.SUNDAY))
    modules = "".join(f"M{random.randrange(21)} {random.randrange(21)}h1v1h-1z" for _ in range(300))
    donation = (
        "<div><svg width=84 height=84 viewBox='-1 -1 23 23' style='background: #fff'>"
        f"<path d='{modules}'/></svg><br>INFAQ MASJID</div>"
    )
    cells = ""
    for week in arrange_weeks(layout.month, first_weekday, wraps=True):
        for day in week:
            if not day:
                cells, donation = cells + (donation or "<div></div>"), ""
                continue
            sessions = layout.get_sessions(day)
            cells += f"<div class=cell><b class=number>{day}</b>"
            for session in sessions:
                portrait = render_portrait(random, 34) if len(sessions) == 1 else ""
                cells += (
                    f"<div class=session><div>{portrait}</div><div class=label>"
                    f"{session.prayer.upper()}</div><b class=name>{render_name(session)}</b></div>"
                )
            cells += "</div>"
    return f"""<style>
    section {{ background: linear-gradient(160deg, {layout.color}, #0b1f45); color: #fff }}
    h1 {{ font-size: 44px; padding-top: 14px }} h2 {{ color: #ffd95a; font-size: 26px }}
    .grid {{ grid-template-columns: repeat(7, 1fr); gap: 8px; font-size: 13px; line-height: 1.15 }}
    .cell {{ background: #fff; border-radius: 14px; padding: 8px 2px 4px; color: {layout.color} }}
    .number {{ position: absolute; left: 9px; top: 5px; font-size: 19px }}
    .label {{ font-size: 12px; margin-bottom: 2px }}
    .name {{ background: {layout.color}; color: #fff; border-radius: 7px; padding: 4px }}
    </style><section><h1>KULIAH BULANAN</h1><h2>{layout.format_month()}</h2>
    <div class=grid>{render_header(first_weekday)}{cells}</div>{FOOTER}</section>"""
