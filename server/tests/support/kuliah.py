from tests.support.records import post_record

# A Monday, the third of its month.
SESSION_DATE = "2027-01-18"


def build_session(**fields):
    return {"date": SESSION_DATE, "afterPrayer": "maghrib", "topic": "Fiqh Solat", **fields}


def post_session(client, **fields):
    return post_record(client, "/kuliah-sessions", **build_session(**fields))


def post_speaker(client, name="Ustaz Hakim Daud"):
    return post_record(client, "/speakers", name=name)


def list_sessions(client):
    return client.get("/kuliah-sessions?limit=200").json["items"]
