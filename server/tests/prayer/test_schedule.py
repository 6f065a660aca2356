def test_site_without_a_location_has_no_times(display):
    schedule = display.get("/display/prayer").json

    assert schedule["days"] == []
    assert schedule["firstMissingDate"] is not None
