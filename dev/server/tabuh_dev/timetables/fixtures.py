"""Writes the tests' pictures: python -m tabuh_dev.timetables.fixtures OUTPUT_DIRECTORY"""

import shutil
import sys
from datetime import date
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

from tabuh_dev.timetables.content import create_sessions
from tabuh_dev.timetables.generator import POSTER_WIDTH, print_pdf, render_first_page, save_photo
from tabuh_dev.timetables.layouts import LayoutInput, render_card_poster
from tabuh_dev.timetables.profiles import TUNING

MALFORMED_TABLE = """<style>
section { background: #fbf8ee } h1 { font-size: 46px; padding: 70px 0 40px }
table { margin: auto; width: 1060px; border-collapse: collapse; font-size: 32px; text-align: left }
td { height: 116px; border-top: 2px solid #999 }
</style><section><h1>JADUAL KULIAH JANUARI 2027</h1><table>
<tr><td>11/1<td>Fiqh Solat<td>Ust. Hakim Daud<td>7:40 mlm
<tr><td>13/1<td>Sirah Nabawiyah<td>Ust. Zaidi Omar<td>7:40 mlm
<tr><td>15/1<td>Tafsir Juz Amma<td>Ust. Faris Noh<td>7:90 mlm
<tr><td>16/1<td>Adab Berkeluarga<td>Ustazah Salmi Isa<td>7:40 mlm
<tr><td>17/1<td>Asas Tajwid<td>Ust. Hakim Daud<td>7:40 mlm
</table></section>"""


def write_fixtures(output_directory: Path, pdf_path: Path) -> None:
    print_pdf(MALFORMED_TABLE, "Liberation Serif", pdf_path)
    photo_path = save_photo(pdf_path, TUNING.distortions, seed=10, is_screen=False)
    shutil.copyfile(photo_path, output_directory / "malformed-time.jpg")

    random, month = Random(1), date(2027, 2, 1)
    layout = LayoutInput(random, month, create_sessions(random, TUNING, month), TUNING.colors[0])
    print_pdf(
        render_card_poster(layout).replace(layout.format_month(), "MASJID AN-NUR"),
        "archivo",
        pdf_path,
    )
    render_first_page(pdf_path, POSTER_WIDTH).save(
        output_directory / "poster-without-month.jpg", quality=80
    )


if __name__ == "__main__":
    with TemporaryDirectory() as directory:
        write_fixtures(Path(sys.argv[1]), Path(directory) / "timetable.pdf")
