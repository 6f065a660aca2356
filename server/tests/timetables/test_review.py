from datetime import date
from uuid import uuid4

import pytest

from tabuh.timetables.draft import Draft
from tabuh.timetables.review import SavedNames, review_rows
from tabuh.timetables.row_dates import suggest_month
from tabuh.timetables.schemas import TimetableNameMatch
from tests.support.timetables import TODAY, create_row


def review_draft(*rows, speakers=(), kitabs=(), month=1, year=2027):
    saved_names = SavedNames(
        *(
            [TimetableNameMatch(id=uuid4(), name=name) for name in names]
            for names in (speakers, kitabs)
        )
    )
    return review_rows(Draft(rows=list(rows), month=month, year=year), saved_names, TODAY)


@pytest.mark.parametrize(
    ("fields", "error"),
    [
        ({"start_text": "7:90"}, "invalid_time"),
        ({"day": 11, "weekday": 1}, "weekday_mismatch"),
        ({"day": 30, "month": 2}, "invalid_date"),
        ({"day": None}, "invalid_date"),
        ({"speaker_name": ""}, "missing_speaker"),
        ({"speaker_name": "A" * 81}, "text_too_long"),
    ],
)
def test_row_with_an_error_is_invalid(fields, error):
    [row] = review_draft(create_row(**fields))

    assert (row.status, row.errors) == ("invalid", [error])


def test_row_needs_a_month():
    assert review_draft(create_row(), month=None, year=None)[0].errors == ["missing_month"]


def test_missing_year_is_the_nearest_one():
    assert review_draft(create_row(), month=12, year=None)[0].date == date(2026, 12, 11)


@pytest.mark.parametrize(
    ("title_month", "row_month", "expected_year"),
    [(12, 1, 2028), (11, 1, 2028), (1, 12, 2026), (3, 4, 2027)],
)
def test_row_across_new_year_takes_the_adjacent_year(title_month, row_month, expected_year):
    [row] = review_draft(create_row(month=row_month), month=title_month)

    assert row.date.year == expected_year


def test_timetable_of_a_whole_year_stays_in_that_year():
    rows = review_draft(*(create_row(month=month) for month in range(1, 13)), month=12)

    assert {row.date.year for row in rows} == {2027}


def test_third_monday_is_resolved():
    assert review_draft(create_row(day=None, weekday=0, weekday_ordinal=3))[0].date == date(
        2027, 1, 18
    )


def test_fifth_weekday_that_the_month_lacks_is_excluded():
    assert review_draft(create_row(day=None, weekday=0, weekday_ordinal=5))[0].status == "excluded"


def test_suggested_month_agrees_with_the_weekdays():
    assert suggest_month(Draft(rows=[create_row(day=1, weekday=3)]), TODAY) == (2027, 4)


def test_speaker_matches_despite_titles():
    [row] = review_draft(
        create_row(speaker_name="UST.DR. HAKIM BIN DAUD"), speakers=["Ustaz Hakim Daud"]
    )

    assert (row.speaker.name, row.warnings) == ("Ustaz Hakim Daud", [])


@pytest.mark.parametrize("name", ["Ust. Hakem Daud", "Ust. Hakim Daud"])
def test_similar_speaker_matches_with_a_warning(name):
    [row] = review_draft(create_row(speaker_name=name), speakers=["Ustaz Hakiem Daud"])

    assert (row.speaker.name, row.warnings) == ("Ustaz Hakiem Daud", ["similar_speaker"])


def test_different_speaker_is_new():
    [row] = review_draft(create_row(speaker_name="Ust. Hakim Omar"), speakers=["Ust. Hakim Daud"])

    assert row.speaker.id is None


def test_checked_row_keeps_a_similar_name():
    [row] = review_draft(
        create_row(speaker_name="Ust. Hakem Daud", is_checked=True), speakers=["Ust. Hakim Daud"]
    )

    assert (row.speaker.id, row.speaker.name) == (None, "Ust. Hakem Daud")


def test_rare_spelling_joins_the_frequent_one():
    rows = review_draft(create_row(speaker_name="Ust. Hakim Daua"), create_row(), create_row())

    assert {row.speaker.name for row in rows} == {"Ust. Hakim Daud"}


def test_clear_spelling_outweighs_a_more_frequent_uncertain_one():
    uncertain_rows = [
        create_row(speaker_name="Ust. Hakim Daua", is_name_uncertain=True) for _ in range(2)
    ]

    assert {row.speaker.name for row in review_draft(*uncertain_rows, create_row())} == {
        "Ust. Hakim Daud"
    }


def test_kitab_matches_despite_spelling():
    [row] = review_draft(
        create_row(kitab_title="Kitab Riyadus Salihin"), kitabs=["Riyadhus Salihin"]
    )

    assert row.kitab.name == "Riyadhus Salihin"


def test_another_volume_is_a_new_kitab():
    [row] = review_draft(create_row(kitab_title="Sirah Jilid 2"), kitabs=["Sirah Jilid 1"])

    assert row.kitab.id is None


def test_uncertain_name_has_a_warning():
    assert review_draft(create_row(is_name_uncertain=True))[0].warnings == ["low_confidence"]


def test_saved_speaker_confirms_an_uncertain_name():
    assert (
        review_draft(create_row(is_name_uncertain=True), speakers=["Hakim Daud"])[0].warnings == []
    )
