import io
import json
import zipfile
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from openpyxl import Workbook

from tabuh.prayer.calculation import calculate_times
from tabuh.prayer.files.year import parse_year_file
from tabuh.prayer.times import TIME_FIELDS, format_time, list_year_dates
from tabuh.settings import get_settings
from tabuh_dev.fakes.esolat import KUALA_LUMPUR

NOW = datetime(2027, 1, 10, 4, tzinfo=UTC)
LONDON_CITY_ID = 2643743
HEADER = ["date", *TIME_FIELDS]


def build_table(year=2027, site=KUALA_LUMPUR, shift_minutes=0):
    """Return a header and one row for each date, as the template has them."""
    return [HEADER] + [
        [str(day)]
        + [format_time(calculate_times(site, day)[field] + shift_minutes) for field in TIME_FIELDS]
        for day in list_year_dates(year)
    ]


def format_csv(table, delimiter=",", newline="\n"):
    return "".join(delimiter.join(row) + newline for row in table)


def format_xlsx(table):
    workbook, output = Workbook(), io.BytesIO()
    for row in table:
        workbook.active.append(row)
    workbook.save(output)
    return output.getvalue()


def read_zip_members(content):
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def write_zip_members(members):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def parse_table(table, year=2027, time_zone="Asia/Kuala_Lumpur"):
    content = table if isinstance(table, bytes) else format_csv(table).encode()
    is_malaysian = time_zone == "Asia/Kuala_Lumpur"
    return parse_year_file(content, year, ZoneInfo(time_zone), is_malaysian=is_malaysian)


def upload_table(client, table, year=2027, path="/prayer/imports", **fields):
    content = table if isinstance(table, bytes) else format_csv(table).encode()
    return client.post(path, data={"file": (io.BytesIO(content), "t.csv"), "year": year, **fields})


def select_district(client, zone="WLY01", district="Kuala Lumpur"):
    return client.put("/prayer/district", json={"zone": zone, "district": district})


def update_settings(client, **fields):
    return client.put("/prayer/settings", json=client.get("/prayer/settings").json | fields)


def list_days(client, first_date, last_date):
    return client.get(f"/prayer/days?from={first_date}&to={last_date}").json["items"]


def get_day(client, day):
    return next(iter(list_days(client, day, day)), None)


def list_imports(client):
    return client.get("/prayer/imports").json["items"]


def get_outcomes(client):
    outcomes = client.get("/prayer/update").json["outcomes"]
    return {item["year"]: item["outcome"] for item in outcomes}


def write_esolat_file(name, content):
    directory = get_settings().data_directory / "fakes" / "esolat"
    directory.mkdir(exist_ok=True)
    path = directory / name
    path.write_bytes(content if isinstance(content, bytes) else json.dumps(content).encode())
    return path
