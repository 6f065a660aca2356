"""Malaysia's prayer zones."""

import tomllib
from functools import cache
from pathlib import Path

from tabuh.api.schemas import Schema

MALAYSIA_COUNTRY_CODE = "MY"
MALAYSIA_TIME_ZONE = "Asia/Kuala_Lumpur"


class District(Schema):
    zone: str
    state: str
    name: str
    towns: list[str]


@cache
def load_districts() -> list[District]:
    table = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [
        parse_district(state, zone, entry)
        for state, zones in table.items()
        for zone, entries in zones.items()
        for entry in entries
    ]


def parse_district(state: str, zone: str, entry: str) -> District:
    name, _, towns = entry.partition(": ")
    return District(zone=zone, state=state, name=name, towns=towns.split(", ") if towns else [])


def list_zone_districts(zone: str | None) -> list[District]:
    return [district for district in load_districts() if district.zone == zone]


def is_malaysian_zone(zone: str | None) -> bool:
    return bool(list_zone_districts(zone))
