from sqlalchemy import text

from tabuh.database import db

STORED_SUMS = text(
    "SELECT to_char(month_start, 'YYYY-MM-DD'), fund_id, destination_fund_id, type, category,"
    " amount_sen, entry_count FROM finance_monthly_sum WHERE (amount_sen, entry_count) <> (0, 0)"
)
PLAIN_SUMS = text(
    "SELECT to_char(date, 'YYYY-MM-01'), fund_id, destination_fund_id, type, category,"
    " sum(amount_sen), count(*) FROM finance_entry WHERE deleted_at IS NULL GROUP BY 1, 2, 3, 4, 5"
)


def assert_monthly_sums_equal_plain_sums():
    assert set(db.session.execute(STORED_SUMS)) == set(db.session.execute(PLAIN_SUMS))


def post_fund(client, name="Am", **fields):
    response = client.post("/funds", json={"name": name, **fields})
    assert response.status_code == 201, response.json
    return response.json


def build_entry(fund, **fields):
    return {
        "fundId": fund["id"],
        "type": "collection",
        "amountSen": 10_000,
        "date": "2026-12-04",
        **fields,
    }


def send_entry(client, fund, **fields):
    return client.post("/finance-entries", json=build_entry(fund, **fields))


def post_entry(client, fund, **fields):
    response = send_entry(client, fund, **fields)
    assert response.status_code == 201, response.json
    return response.json


def put_entry(client, entry, **fields):
    return client.put(f"/finance-entries/{entry['id']}", json={**entry, **fields})


def put_fund(client, fund, **fields):
    return client.put(f"/funds/{fund['id']}", json={**fund, **fields})


def close_month(admin, year_month):
    response = admin.post(f"/months/{year_month}/close")
    assert response.status_code == 200, response.json
    return response.json


def get_balances(client):
    return {fund["name"]: fund["balanceSen"] for fund in client.get("/funds").json["items"]}


def list_entries(client, **query):
    return client.get("/finance-entries", query_string=query).json["items"]


def get_report(client, first_month, last_month=None, **query):
    query = {"firstMonth": first_month, "lastMonth": last_month or first_month, **query}
    response = client.get("/finance/report", query_string=query)
    assert response.status_code == 200, response.json
    return response.json
