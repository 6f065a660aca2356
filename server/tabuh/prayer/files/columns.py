"""Recognition of column names in Malay, Indonesian, English and Arabic."""

from tabuh.prayer.files.words import index_words, split_tokens

# Where a name has words of several columns, as in "Tarikh Hijri", the earlier column wins.
COLUMN_SPELLINGS = {
    "hijri": "hijri hijrah hijriah hijriyah hijry islamic هجري الهجري",
    "imsak": "imsak imsaak emsak suhoor suhur sehri إمساك الإمساك",
    "subuh": "subuh shubuh suboh subh fajr fajar fajir fadjr فجر الفجر الصبح صبح",
    "syuruk": "syuruk syuruq shuruk shuruq shurooq shorouk chourouk sunrise terbit شروق الشروق",
    "dhuha": "dhuha duha doha ضحى الضحى",
    "zohor": "zohor zuhur zuhr zohr zuhar zhuhur dhuhr dhuhur dhuhar dhur dhohr duhr duhur dzuhur "
    "dzuhr ظهر الظهر",
    "asar": "asar asr ashar asser assr عصر العصر",
    "maghrib": "maghrib magrib maghreb maghrb مغرب المغرب",
    "isyak": "isyak isya isha ishaa ishak esha icha عشاء العشاء",
    "date": "date tarikh tanggal tgl miladi masihi masehi gregorian تاريخ التاريخ ميلادي الميلادي",
    "year": "year tahun سنة السنة",
    "month": "month bulan شهر الشهر",
    "day": "day hari haribulan hb يوم اليوم",
}
COLUMNS_BY_WORD = index_words(COLUMN_SPELLINGS)
# Timetables list congregation times and the ends of periods beside the start times.
IGNORED_WORDS = frozenset(
    split_tokens("iqamah iqama iqamat jamaah jamah jamaat jamat jemaah end ends akhir إقامة")
)


def identify_column(name: str) -> str | None:
    words = split_tokens(name)
    if not IGNORED_WORDS.isdisjoint(words):
        return None
    matches = {COLUMNS_BY_WORD.get(word) for word in words}
    return next((column for column in COLUMN_SPELLINGS if column in matches), None)


def find_columns(cells: list[str]) -> dict[str, list[int]]:
    """Return the indexes of the cells that name each column."""
    indexes: dict[str, list[int]] = {}
    for index, cell in enumerate(cells):
        if cell and not cell[0].isdigit() and (column := identify_column(cell)):
            indexes.setdefault(column, []).append(index)
    return indexes
