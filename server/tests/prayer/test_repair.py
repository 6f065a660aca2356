import json
from datetime import date

import pytest

from tabuh.prayer.esolat import parse_reply
from tabuh.prayer.repair import repair_year
from tabuh.prayer.times import format_time, parse_time
from tabuh_dev.fakes.esolat import build_reply


def repair_reply(key, indexes, change):
    reply = build_reply("WLY01", 2027)
    for index in indexes:
        row = reply["prayerTime"][index]
        row[key] = change(row[key])
    return repair_year(parse_reply(json.dumps(reply).encode(), "WLY01", 2027))


def shift_by(minutes):
    return lambda text: f"{format_time(parse_time(text) + minutes)}:00"


@pytest.fixture(scope="module")
def sound_days():
    return repair_reply("asr", [], None).days


@pytest.mark.parametrize("key", ["dhuhr", "asr", "maghrib", "isha"])
def test_year_on_a_12_hour_clock_is_corrected(sound_days, key):
    assert repair_reply(key, range(365), shift_by(-720)).days == sound_days


@pytest.mark.parametrize("change", [shift_by(-60), shift_by(8), lambda _: "", lambda _: None])
def test_single_bad_cell_takes_the_value_of_its_neighbours(sound_days, change):
    year = repair_reply("maghrib", [100], change)

    assert abs(year.days[100].times["maghrib"] - sound_days[100].times["maghrib"]) <= 1
    assert [repair.date for repair in year.repairs] == [date(2027, 4, 11)]


def test_imsak_in_the_afternoon_is_corrected(sound_days):
    year = repair_reply("imsak", [40, 41], lambda _: "15:20:00")

    assert year.days == sound_days
    assert [repair.published for repair in year.repairs] == ["15:20", "15:20"]


@pytest.mark.parametrize("indexes", [[0], [364], range(100, 131)])
def test_bad_cells_without_two_sound_neighbours_are_left_out(sound_days, indexes):
    expected = [day for index, day in enumerate(sound_days) if index not in indexes]

    assert repair_reply("asr", indexes, shift_by(-60)).days == expected


def test_revision_from_the_middle_of_the_year_is_kept():
    year = repair_reply("fajr", range(300, 365), shift_by(8))

    assert (len(year.days), year.repairs) == (365, [])


def test_both_spellings_of_august_are_read(sound_days):
    year = repair_reply("date", range(365), lambda text: text.replace("Ogos", "Ogo"))

    assert year.days == sound_days
