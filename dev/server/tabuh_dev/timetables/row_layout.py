"""HTML for a row table."""

from html import escape

from tabuh_dev.timetables.content import MALAY_MONTHS, MALAY_WEEKDAYS, ExpectedSession
from tabuh_dev.timetables.layouts import LayoutInput, render_name

ROWS_PER_PAGE = 16
MALAY_HEADERS = ("Tarikh", "Hari", "Waktu", "Penceramah", "Kitab")
ENGLISH_HEADERS = ("Date", "Day", "Time", "Speaker", "Topic")
COLUMN_ORDERS = ((0, 1, 2, 3, 4), (1, 0, 3, 4, 2), (0, 4, 3, 2), (3, 4, 0, 1, 2))
DATE_FORMATS = ("{0.day}/{0.month}/{0.year}", "{0:%d.%m.%Y}", "{0.day} {1} {0.year}", "{0.day} {1}")
START_FORMATS = (
    {"subuh": "Selepas Subuh", "maghrib": "Selepas Maghrib"},
    {"subuh": "6:30 PG", "maghrib": "8.30 malam"},
    {"subuh": "06.45PG", "maghrib": "07.45MLM"},
)
BORDERS = ("border: 1px solid #333", "border: 1px solid #333", "border-bottom: 1px solid #888")


def render_row_table(layout: LayoutInput) -> str:
    """Columns in any order, Malay or English headers, and ROWS_PER_PAGE rows a page."""
    random = layout.random
    is_english = random.random() < 0.3
    order = random.choice(COLUMN_ORDERS)
    date_format, starts = random.choice(DATE_FORMATS), random.choice(START_FORMATS)

    def format_values(session: ExpectedSession) -> tuple[str, ...]:
        return (
            date_format.format(session.date, MALAY_MONTHS[session.date.month - 1]),
            f"{session.date:%A}" if is_english else MALAY_WEEKDAYS[session.date.weekday()],
            starts[session.prayer],
            render_name(session),
            escape(session.kitab),
        )

    def render_row(values: tuple[str, ...], tag: str) -> str:
        return "<tr>" + "".join(f"<{tag}>{values[index]}</{tag}>" for index in order)

    header = render_row(ENGLISH_HEADERS if is_english else MALAY_HEADERS, "th")
    heading = f"<h1>JADUAL KULIAH {layout.format_month()}</h1><h2>Masjid Al-Falah</h2>"
    repeats_header = random.random() < 0.5
    pages = ""
    for offset in range(0, len(layout.sessions), ROWS_PER_PAGE):
        sessions = layout.sessions[offset : offset + ROWS_PER_PAGE]
        rows = "".join(render_row(format_values(session), "td") for session in sessions)
        pages += (
            f"<section>{'' if offset else heading}"
            f"<table>{header if repeats_header or not offset else ''}{rows}</table></section>"
        )
    return f"""<style>
    table {{ margin: 20px auto; width: {random.choice((820, 1100))}px; border-collapse: collapse;
      font-size: {random.randint(15, 17)}px; text-align: {random.choice(("left", "center"))} }}
    td, th {{ {random.choice(BORDERS)}; height: 38px; padding: 2px 10px; max-width: 220px }}
    th {{ {random.choice((f"background: {layout.color}; color: #fff", "background: #ddd"))} }}
    </style>{pages}"""
