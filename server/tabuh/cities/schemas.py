from pydantic import Field

from tabuh.api.schemas import Schema


class CityQuery(Schema):
    search: str = Field(min_length=2, max_length=80)


class City(Schema):
    # The GeoNames id.
    id: int
    name: str
    # The state's abbreviation in the United States, where many city names repeat.
    region: str | None
    country_code: str
    country_name: str
    latitude: float
    longitude: float
    time_zone: str


class CityList(Schema):
    items: list[City]
