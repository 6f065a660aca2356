from datetime import date, datetime, time
from zoneinfo import ZoneInfo

SITE_TIME_ZONE = ZoneInfo("Asia/Kuala_Lumpur")


def post_record(client, path, **fields):
    response = client.post(path, json=fields)
    assert response.status_code == 201, response.json
    return response.json


def put_record(client, path, record, **changes):
    response = client.put(f"{path}/{record['id']}", json={**record, **changes})
    assert response.status_code == 200, response.json
    return response.json


def list_values(client, path, field_name):
    return [item[field_name] for item in client.get(path).json["items"]]


def set_site_date(clock, iso_date, site_time=time(12)):
    clock.set_time(datetime.combine(date.fromisoformat(iso_date), site_time, SITE_TIME_ZONE))
