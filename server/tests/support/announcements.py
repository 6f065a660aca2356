from datetime import timedelta

from tabuh.clients import get_current_time


def build_announcement(start_hours=-1, end_hours=24, **fields):
    now = get_current_time()
    return {
        "title": "Gotong-royong",
        "startAt": (now + timedelta(hours=start_hours)).isoformat(),
        "endAt": (now + timedelta(hours=end_hours)).isoformat(),
        **fields,
    }


def post_announcement(client, **fields):
    response = client.post("/announcements", json=build_announcement(**fields))
    assert response.status_code == 201, response.json
    return response.json


def list_titles(client, path="/announcements"):
    return [item["title"] for item in client.get(path).json["items"]]
