"""Each form of timetable, printed by Chromium and read from the file."""

import calendar
from datetime import date
from html import escape
from random import Random

import pypdfium2
import pytest

from tabuh.timetables.draft import Draft
from tabuh.timetables.reader.timetable import read_timetable
from tabuh.timetables.row_dates import resolve_date
from tabuh.timetables.text.names import create_speaker_key
from tabuh_dev.timetables.content import MALAY_WEEKDAYS, create_sessions
from tabuh_dev.timetables.generator import FORMS, generate_timetable, print_pdf
from tabuh_dev.timetables.layouts import BASE_STYLE, LayoutInput, render_text_grid
from tabuh_dev.timetables.profiles import TUNING

# Starts on a Saturday, so it spans six weeks.
MONTH = date(2026, 8, 1)
SESSIONS = create_sessions(Random(3), TUNING, MONTH)
FIRST_SESSIONS = [session for session in SESSIONS if session.date.day <= 10]
FRAME_HEAD = f"<!doctype html><style>{BASE_STYLE} body {{ font-family: sans-serif }}</style>"
PRAYERS = ("subuh", "maghrib")
WEEKS = calendar.Calendar().monthdayscalendar(MONTH.year, MONTH.month)


def list_read_sessions(path):
    timetable = read_timetable(path)
    draft = Draft(month=timetable.month, year=timetable.year)
    return sorted(
        (resolve_date(entry, draft, MONTH), create_speaker_key(entry.speaker_name))
        for entry in timetable.entries
    )


def list_expected_sessions(sessions):
    return sorted((session.date, create_speaker_key(session.speaker)) for session in sessions)


def render_day(day, prayer=None):
    return "<br>".join(
        f"{session.speaker or session.activity}<br>{session.kitab}"
        for session in SESSIONS
        if session.date.day == day and prayer in (None, session.prayer)
    )


def render_nth_weekday(weekday, week_index):
    return render_day(1 + (weekday - MONTH.weekday()) % 7 + 7 * week_index)


def render_table(rows, style=""):
    cells = "".join("<tr>" + "".join(f"<td>{cell}" for cell in row) for row in rows)
    return f"""<style>table {{ width: 1120px; margin: auto; border-collapse: collapse;
    table-layout: fixed; font-size: 12px }} td {{ position: relative; border: 1px solid;
    padding: 6px }} {style}</style><h1>KULIAH OGOS 2026 / SAFAR 1448H</h1><table>{cells}</table>
    <p>Sebarang pertanyaan hubungi setiausaha masjid"""


def render_grid(header, style, format_number=str):
    weeks = [
        [f"<b>{format_number(day)}</b><br>{render_day(day)}" if day else "" for day in week]
        for week in WEEKS
    ]
    return render_table(
        [header, *weeks], f"tr + tr td {{ height: 110px; vertical-align: top }} {style}"
    )


def render_merged_dates():
    rows = ""
    for day in sorted({session.date for session in FIRST_SESSIONS}):
        sessions = [session for session in FIRST_SESSIONS if session.date == day]
        merged = f"<td rowspan={len(sessions)}>{day.day} Ogos<br>({MALAY_WEEKDAYS[day.weekday()]})"
        for session in sessions:
            name = session.speaker or session.activity
            rows += f"<tr>{merged}<td>{session.prayer}<td>{name}<td>Dewan Solat"
            merged = ""
    header = ["TARIKH /<br>HARI", "MASA", "NAMA<br>PENCERAMAH", "TEMPAT"]
    return render_table([header]).replace("</table>", f"{rows}</table>")


def format_session(session, template):
    weekday = MALAY_WEEKDAYS[session.date.weekday()]
    return template.format(session, weekday=weekday, name=session.speaker or session.activity)


def render_rows(sessions, style=""):
    template = "{0.date.day}/8|{0.prayer}|{name}"
    rows = [format_session(session, template).split("|") for session in sessions]
    return render_table([["Tarikh", "Waktu", "Penceramah"], *rows], style)


def render_adjacent_tables():
    cells = [
        format_session(session, "{0.date.day}/8<td>{weekday}<td>{name}") for session in SESSIONS
    ]
    header = "Tarikh<td>Hari<td>Penceramah"
    return render_table([[header, header], *zip(cells[:8], cells[8:16], strict=True)])


def render_column_groups():
    header = [
        "<td rowspan=2>TARIKH<td colspan=2>KULIAH SUBUH<td colspan=2>KULIAH MAGHRIB",
        "<td>PENCERAMAH<td>KITAB" * 2,
    ]
    rows = [
        [day, *(render_day(day, prayer).replace("<br>", "<td>") or "<td>" for prayer in PRAYERS)]
        for day in range(1, 11)
    ]
    return render_table(rows).replace("<table>", "<table><tr>" + "<tr>".join(header))


def render_list(template):
    items = "".join(f"<p>{format_session(session, template)}" for session in FIRST_SESSIONS)
    return f"<h1>KULIAH OGOS 2026</h1><div style='font-size: 12px'>{items}</div>"


LAYOUTS = {
    "wrapped sixth week": (render_text_grid(LayoutInput(Random(0), MONTH, SESSIONS, "")), SESSIONS),
    "numbers below the text": (
        render_grid(MALAY_WEEKDAYS, "b { position: absolute; right: 4px; bottom: 2px }"),
        SESSIONS,
    ),
    "no ruling lines": (
        render_grid(calendar.day_abbr, "td { border: 0; text-align: left }"),
        SESSIONS,
    ),
    "Hijri days": (
        render_grid(MALAY_WEEKDAYS, "", lambda day: f"{day} Ogos / {(day + 16) % 29 + 1} Safar"),
        SESSIONS,
    ),
    "Jawi header": (
        render_grid(["اثنين", "ثلاثاء", "رابو", "خميس", "جمعة", "سبتو", "احد"], ""),
        SESSIONS,
    ),
    "row for each week, without dates": (
        render_table(
            [
                MALAY_WEEKDAYS,
                *([render_nth_weekday(weekday, week) for weekday in range(7)] for week in range(5)),
            ],
            "tr + tr td { height: 110px }",
        ),
        SESSIONS,
    ),
    "column for each week": (
        render_table(
            [
                ["HARI", *(f"MINGGU {week + 1}" for week in range(5))],
                *(
                    [name, *(render_nth_weekday(weekday, week) for week in range(5))]
                    for weekday, name in enumerate(MALAY_WEEKDAYS)
                ),
            ]
        ),
        SESSIONS,
    ),
    "column for each prayer": (
        render_table(
            [
                ["Tarikh", "Kuliah Subuh", "Kuliah Maghrib"],
                *(
                    [day, render_day(day, "subuh") or "-", render_day(day, "maghrib")]
                    for day in range(1, 11)
                ),
            ]
        ),
        FIRST_SESSIONS,
    ),
    "merged date cells": (render_merged_dates(), FIRST_SESSIONS),
    "outer border only": (
        render_rows(FIRST_SESSIONS, "td { border: 0 } table { border: 1px solid }"),
        FIRST_SESSIONS,
    ),
    "adjacent tables": (render_adjacent_tables(), SESSIONS[:16]),
    "column group for each prayer": (render_column_groups(), FIRST_SESSIONS),
    "list with one line a session": (
        render_list("{0.date.day}/8 ({weekday}) {0.prayer} - {name}"),
        FIRST_SESSIONS,
    ),
    "list with dates as headings": (
        render_list("<b>{weekday}, {0.date.day} Ogos</b><br>Selepas {0.prayer}<br>{name}"),
        FIRST_SESSIONS,
    ),
}


@pytest.fixture(scope="module")
def layout_pages(tmp_path_factory):
    """Print every layout with one Chromium process, and return a one-page PDF for each."""
    directory = tmp_path_factory.mktemp("layouts")
    frames = "".join(
        f'<section><iframe width=1200 height=890 srcdoc="{escape(FRAME_HEAD + body)}">'
        "</iframe></section>"
        for body, _ in LAYOUTS.values()
    )
    print_pdf(frames, "Liberation Sans", directory / "all.pdf")
    source = pypdfium2.PdfDocument(directory / "all.pdf")
    for index, name in enumerate(LAYOUTS):
        document = pypdfium2.PdfDocument.new()
        document.import_pages(source, [index])
        document.save(directory / name)
    return directory


@pytest.mark.parametrize("name", LAYOUTS)
def test_layout_is_read(layout_pages, name):
    assert list_read_sessions(layout_pages / name) == list_expected_sessions(LAYOUTS[name][1])


def test_ruling_line_divides_two_speakers_without_titles(tmp_path):
    split_cell = "<div style='height: 50px; border-bottom: 1px solid'>Hakim Daud</div>Zaidi Omar"
    weeks = [
        [f"{day}<br>{split_cell if day == 9 else 'Faris Noh'}" if day else "" for day in week]
        for week in WEEKS
    ]
    style = "tr + tr td { height: 110px; vertical-align: top; padding: 0 }"
    print_pdf(render_table([MALAY_WEEKDAYS, *weeks], style), "Liberation Sans", tmp_path / "a.pdf")

    entries = read_timetable(tmp_path / "a.pdf").entries

    assert [entry.speaker_name for entry in entries if entry.day == 9] == [
        "Hakim Daud",
        "Zaidi Omar",
    ]


def test_topic_column_is_not_a_kitab(tmp_path):
    rows = [["Tarikh", "Penceramah", "Kitab", "Tajuk"], ["3/8", "Ust Noh", "Fiqh Solat", "Wuduk"]]
    print_pdf(render_table(rows), "Liberation Sans", tmp_path / "table.pdf")

    [entry] = read_timetable(tmp_path / "table.pdf").entries

    assert (entry.kitab_title, entry.topic) == ("Fiqh Solat", "Wuduk")


@pytest.mark.parametrize("name", ["designed-poster-pdf", "row-table-pdf", "ruled-grid-photo"])
def test_generated_form_is_read(tmp_path, name):
    timetable = generate_timetable(FORMS[name], TUNING, 0, tmp_path)

    sessions = list_read_sessions(timetable.path)

    assert sessions == list_expected_sessions(timetable.sessions)


def test_last_days_of_an_existing_row_need_no_printed_number(tmp_path):
    def format_number(day):
        return "" if day == 29 else str(day)

    path = tmp_path / "grid.pdf"
    print_pdf(render_grid(MALAY_WEEKDAYS, "", format_number), "Liberation Sans", path)

    entries = read_timetable(path).entries

    assert [entry.is_uncertain for entry in entries if entry.day == 29] == [False]


def test_generator_rejects_a_missing_font(tmp_path):
    with pytest.raises(LookupError, match="Missing Font"):
        print_pdf("", "Missing Font", tmp_path / "page.pdf")
