"""Sends requests generated from the OpenAPI document, valid and invalid, to every route."""

import json
from io import BytesIO

import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tabuh.api.openapi import build_openapi_document
from tests.support.fuzzing import is_server_error, isolate_network, limit_examples


def find_existing_id(client, path):
    listing = client.get(path.split("/{id}")[0]).json if "/{id}" in path else {}
    return next((item["id"] for item in listing.get("items", [])), None)


def encode_body(case):
    if case.media_type == "multipart/form-data" and isinstance(case.body, dict):
        fields = {name: str(value) for name, value in case.body.items()}
        content = BytesIO(fields.pop("file", "").encode(errors="replace"))
        return {"data": fields | {"file": (content, "upload")}}
    return {"data": json.dumps(case.body, default=str)} if case.media_type else {}


def collect_server_errors(operation, client):
    errors = []
    existing_id = find_existing_id(client, operation.path)

    @limit_examples()
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def send_request(case):
        if existing_id is not None:
            case.path_parameters["id"] = existing_id
        response = client.open(
            case.formatted_path, method=case.method, query_string=case.query, **encode_body(case)
        )
        if is_server_error(response):
            errors.append(f"{case.method} {case.formatted_path} {case.query} {case.body!r}"[:400])

    send_request()
    return errors[:1]


def test_no_generated_request_causes_a_server_error(sample_site, admin, display):
    schema = schemathesis.openapi.from_dict(build_openapi_document())
    schema.config.generation.update(with_security_parameters=False)
    operations = [result.ok() for result in schema.get_all_operations()]
    # Deletes go last, so that the other routes still find the sample rows.
    operations.sort(key=lambda operation: operation.method == "delete")

    errors = []
    with isolate_network():
        for operation in operations:
            client = display if operation.path.startswith("/display/") else admin
            errors += collect_server_errors(operation, client)

    assert errors == []
