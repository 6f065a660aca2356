"""Writes each stored row again with one field at an extreme, then reads every route.

A wholly generated body seldom passes validation, so it seldom reaches the rules behind it.
"""

from datetime import timedelta
from uuid import UUID

from tabuh.api.openapi import build_openapi_document
from tabuh.box.service import get_box, get_site_date
from tabuh.clients import get_current_time
from tests.support.fuzzing import EXAMPLE_COUNT, is_server_error, isolate_network
from tests.support.kuliah import build_session

# The quick run takes a fixed sample of the bodies, and 60 examples or more take them all.
SAMPLE_STRIDE = max(1, 60 // EXAMPLE_COUNT)
VALUES_BY_FORMAT = {
    "date": ["2000-01-01", "2028-02-29", "2100-12-31"],
    "date-time": ["2000-01-01T00:00:00Z", "2100-12-31T23:59:59Z", "2100-12-31T23:59:59-23:59"],
    "time": ["00:00", "23:59:59.999999", "12:00+08:00"],
    "uuid": [str(UUID(int=0)), str(UUID(int=7))],
}
INTEGERS = [-(2**63) - 1, -1, 0, 2**31, 2**63]


def list_boundary_values(schema, stored_value, definitions):
    if "$ref" in schema:
        schema = definitions[schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return [
            value
            for option in schema["anyOf"]
            for value in list_boundary_values(option, stored_value, definitions)
        ]
    if values := schema.get("enum") or VALUES_BY_FORMAT.get(schema.get("format")):
        return values
    match schema.get("type"):
        case "object" if isinstance(stored_value, dict):
            return [
                stored_value | {name: value}
                for name, field in schema.get("properties", {}).items()
                for value in list_boundary_values(field, stored_value.get(name), definitions)
            ]
        case "array":
            first_item = stored_value[0] if stored_value else None
            items = list_boundary_values(schema["items"], first_item, definitions)
            return [[], (stored_value or []) * 2, *([item] for item in items)]
        case "integer" | "number":
            return INTEGERS + [int(schema[key]) for key in ("minimum", "maximum") if key in schema]
        case "string":
            return ["", "a\x00", "../%s{0}\r\n", "\U0001f54c" * schema.get("maxLength", 10_000)]
        case "boolean":
            return [False, True]
    return [None]


def build_period_query():
    month = f"{get_site_date():%Y-%m}"
    return {"from": f"{month}-01", "to": f"{month}-28", "yearMonth": month, "year": month[:4]}


def fetch_row(client, path):
    """Return the first row of the collection in path, or the singleton at path."""
    reply = client.get(path.split("/{id}")[0], query_string=build_period_query()).json or {}
    return next(iter(reply["items"]), {}) if "items" in reply else reply


def build_bodies_without_a_row():
    """Return a valid body for routes at whose path no row can be read."""
    today, now = str(get_site_date()), get_current_time()
    period = {"startAt": now.isoformat(), "endAt": (now + timedelta(hours=1)).isoformat()}
    return {
        "/box": {"name": "Surau", "tvLang": "ms", "version": get_box().version},
        "/kuliah-series": build_session(date=today, repeat="weekly"),
        "/kuliah-suspensions": {"startDate": today, "endDate": today},
        "/live-sources": {"name": "Dewan", "kind": "camera", "url": "rtsp://198.51.100.7/1"},
        "/manual-prayers": {"kind": "raya", **period},
        "/rosters/assign": {"duty": "Imam", "personName": "Hafiz", "dates": [today]},
    }


def collect_write_errors(client, method, path, body_schema, definitions):
    row = build_bodies_without_a_row().get(path) or fetch_row(client, path)
    url, version = path.replace("{id}", row.get("id", "")), row.get("version")
    template = {name: value for name, value in row.items() if name not in ("id", "version")}
    for body in list_boundary_values(body_schema, template, definitions)[::SAMPLE_STRIDE]:
        response = client.open(url, method=method, json={"version": version} | body)
        if is_server_error(response):
            yield f"{method} {url} {body}"[:600]
        elif response.status_code == 200:
            version = response.json.get("version")


def collect_read_errors(client, path):
    if is_server_error(client.get(path, query_string=build_period_query())):
        yield f"get {path}"


def test_no_boundary_value_causes_a_server_error(sample_site, admin, display):
    document = build_openapi_document()
    definitions, errors = document["components"]["schemas"], []

    with isolate_network():
        for path, operations in document["paths"].items():
            for method, operation in operations.items():
                content = operation.get("requestBody", {}).get("content", {})
                # A changed clock would move the sample rows out of the period that is read.
                if "application/json" in content and path != "/clock":
                    schema = content["application/json"]["schema"]
                    errors += collect_write_errors(admin, method, path, schema, definitions)
        for path, operations in document["paths"].items():
            client = display if path.startswith("/display/") else admin
            if "get" in operations and "{" not in path:
                errors += collect_read_errors(client, path)

    assert errors == []
