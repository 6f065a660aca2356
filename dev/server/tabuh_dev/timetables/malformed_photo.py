"""Writes the photo of acceptance check 10: python -m tabuh_dev.timetables.malformed_photo PATH"""

import shutil
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

from tabuh_dev.timetables.generator import print_pdf, save_photo
from tabuh_dev.timetables.profiles import TUNING

BODY = """<style>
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

if __name__ == "__main__":
    with TemporaryDirectory() as directory:
        pdf_path = Path(directory) / "timetable.pdf"
        print_pdf(BODY, "Liberation Serif", pdf_path)
        shutil.copyfile(save_photo(pdf_path, TUNING, seed=10, is_screen=False), sys.argv[1])
