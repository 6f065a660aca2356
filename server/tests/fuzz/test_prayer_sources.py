"""Damaged prayer files and e-Solat replies."""

import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tabuh.prayer.auto_update import update_year
from tabuh.prayer.outliers import MAX_REVISION_MINUTES
from tabuh.prayer.times import parse_time
from tabuh.prayer.uploads import AZAN_FIELDS
from tabuh_dev.fakes.esolat import build_reply
from tests.support.fuzzing import limit_examples, mutate_content
from tests.support.media import list_stored_files
from tests.support.prayer import (
    build_table,
    format_csv,
    format_xlsx,
    list_days,
    read_zip_members,
    select_district,
    upload_table,
    write_esolat_file,
    write_zip_members,
)

TABLE = build_table()
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.text() | mutate_content("01-Jan-2027 06:04:00"),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=2,
)


@st.composite
def mutate_cell(draw):
    table = [list(row) for row in TABLE]
    row = draw(st.sampled_from(table))
    index = draw(st.integers(0, len(row) - 1))
    row[index] = draw(mutate_content(row[index]))
    return format_csv(table).encode()


@st.composite
def mutate_zip_member(draw, content):
    members = read_zip_members(content)
    name = draw(st.sampled_from([name for name in members if name.startswith("xl/")]))
    return write_zip_members(members | {name: draw(mutate_content(members[name]))})


@st.composite
def mutate_reply_value(draw):
    reply = build_reply("WLY01", 2027)
    parent = draw(st.just(reply) | st.sampled_from(reply["prayerTime"]))
    parent[draw(st.sampled_from(list(parent)))] = draw(JSON_VALUES)
    return json.dumps(reply).encode()


def read_azan_minutes(client):
    days = list_days(client, "2027-01-01", "2027-12-31")
    return [parse_time(day[field]) for day in days for field in AZAN_FIELDS]


@pytest.mark.parametrize(
    "create_strategy",
    [
        mutate_cell,
        lambda: mutate_content(format_csv(TABLE).encode()),
        lambda: mutate_content(format_csv(TABLE, ";").encode("utf-16")),
        lambda: mutate_content(format_xlsx(TABLE)),
        lambda: mutate_zip_member(format_xlsx(TABLE)),
    ],
    ids=["cell", "csv", "utf-16", "zip", "xml"],
)
def test_damaged_file_is_imported_or_rejected(admin, create_strategy):
    @limit_examples(2)
    @given(create_strategy())
    def upload_file(content):
        response = upload_table(admin, content, zone="WLY01")

        assert response.status_code == 201 or response.json["code"] == "prayer_file_rejected"
        assert list_stored_files() == []

    upload_file()


def test_damaged_reply_puts_no_wrong_time_in_force(admin):
    select_district(admin)
    reply = build_reply("WLY01", 2027)
    write_esolat_file("WLY01_2027.json", reply)
    update_year("WLY01", 2027)
    expected_times = read_azan_minutes(admin)

    @limit_examples(3)
    @given(mutate_reply_value() | mutate_content(json.dumps(reply).encode()))
    def apply_reply(content):
        write_esolat_file("WLY01_2027.json", content)

        update_year("WLY01", 2027)

        assert read_azan_minutes(admin) == pytest.approx(expected_times, abs=MAX_REVISION_MINUTES)

    apply_reply()
