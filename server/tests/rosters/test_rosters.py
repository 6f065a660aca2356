from tests.support.records import list_values, set_site_date

WEEK_START = "2027-01-11"


def assign_duty(client, duty, person_name, *dates):
    body = {"duty": duty, "personName": person_name, "dates": dates}
    return client.post("/rosters/assign", json=body).json["items"]


def copy_week(client):
    return client.post("/rosters/copy-week", json={"weekStart": WEEK_START}).json["items"]


def list_week(client):
    slots = client.get(f"/roster-slots?from={WEEK_START}&to=2027-01-17").json["items"]
    return [(slot["date"], slot["duty"], slot["personName"]) for slot in slots]


def test_assignment_skips_dates_that_the_person_already_has(media):
    assign_duty(media, "Imam", "Kamarul", "2027-01-11")

    assign_duty(media, "imam", "KAMARUL", "2027-01-11", "2027-01-12", "2027-01-12")

    assert [slot[0] for slot in list_week(media)] == ["2027-01-11", "2027-01-12"]


def test_copy_moves_exactly_the_previous_seven_days(media):
    assign_duty(media, "Imam", "Kamarul", "2027-01-03", "2027-01-04", "2027-01-10")

    assert [slot["date"] for slot in copy_week(media)] == ["2027-01-11", "2027-01-17"]


def test_copy_keeps_the_order_of_duties(media):
    duties = ["Khatib", "Imam", "Bilal", "Siak", "Pengerusi"]
    for duty in duties:
        assign_duty(media, duty, "Kamarul", "2027-01-08")

    copy_week(media)

    assert [slot[1] for slot in list_week(media)] == duties


def test_copy_keeps_a_duty_that_is_already_filled(media):
    assign_duty(media, "Imam", "Kamarul", "2027-01-04")
    assign_duty(media, "Bilal", "Roslan", "2027-01-04")
    assign_duty(media, "imam", "Nazri", "2027-01-11")

    copy_week(media)

    assert list_week(media) == [(WEEK_START, "imam", "Nazri"), (WEEK_START, "Bilal", "Roslan")]


def test_copy_includes_everyone_who_shares_a_duty(media):
    assign_duty(media, "Siak", "Azhar", "2027-01-04")
    assign_duty(media, "Siak", "Syukri", "2027-01-04")

    assert len(copy_week(media)) == 2


def test_repeated_copy_adds_nothing(media):
    assign_duty(media, "Imam", "Kamarul", "2027-01-04")
    copy_week(media)

    assert copy_week(media) == []


def test_deleting_the_copied_slots_leaves_the_others(media):
    assign_duty(media, "Imam", "Kamarul", "2027-01-04")
    assign_duty(media, "Bilal", "Roslan", "2027-01-11")
    copied_ids = [slot["id"] for slot in copy_week(media)]

    media.post("/rosters/delete-slots", json={"ids": copied_ids})

    assert list_week(media) == [(WEEK_START, "Bilal", "Roslan")]


def test_suggestions_list_recent_values_by_frequency(media, clock):
    set_site_date(clock, "2027-01-10")
    assign_duty(media, "Siak", "Azhar", "2026-01-04")
    assign_duty(media, "Bilal", "Roslan", "2027-01-04")
    assign_duty(media, "Imam", "Zaidi", "2027-01-04", "2027-01-05")

    suggestions = media.get("/rosters/suggestions").json

    assert suggestions == {"duties": ["Imam", "Bilal"], "personNames": ["Zaidi", "Roslan"]}


def test_display_receives_no_past_slots(media, display, clock):
    set_site_date(clock, "2027-01-10")
    assign_duty(media, "Imam", "Kamarul", "2027-01-09", "2027-01-10", "2027-01-30")

    assert list_values(display, "/display/rosters", "date") == ["2027-01-10", "2027-01-30"]


def test_copy_stops_at_the_last_supported_year(media):
    assign_duty(media, "Imam", "Kamarul", "2100-12-24", "2100-12-25")

    response = media.post("/rosters/copy-week", json={"weekStart": "2100-12-31"})

    assert [slot["date"] for slot in response.json["items"]] == ["2100-12-31"]
