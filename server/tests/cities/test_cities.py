import pytest


@pytest.mark.parametrize(
    ("search", "expected_name", "expected_time_zone"),
    [
        ("London", "London", "Europe/London"),
        ("lond", "London", "Europe/London"),
        ("london, uk", "London", "Europe/London"),
        ("sao paulo", "São Paulo", "America/Sao_Paulo"),
        ("Mecca", "Makkah", "Asia/Riyadh"),
        ("القاهرة", "Cairo", "Africa/Cairo"),
        ("new york", "New York City", "America/New_York"),
    ],
)
def test_best_known_city_is_first(media, search, expected_name, expected_time_zone):
    city = media.get("/cities", query_string={"search": search}).json["items"][0]

    assert (city["name"], city["timeZone"]) == (expected_name, expected_time_zone)


@pytest.mark.parametrize("search", ["%%", "zzzzqq", "';--"])
def test_search_without_a_match_is_empty(media, search):
    assert media.get("/cities", query_string={"search": search}).json["items"] == []
