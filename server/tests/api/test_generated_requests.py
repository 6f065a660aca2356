"""Sends requests generated from the OpenAPI document, valid and invalid, to every route."""

import json
import os
import socket
import subprocess
from io import BytesIO

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tabuh.api.openapi import build_openapi_document

EXAMPLE_COUNT = int(os.environ.get("TABUH_FUZZ_EXAMPLES", "3"))
NETWORK_PROGRAMS = {"ssh", "restic", "ffprobe", "ffmpeg"}
# A route may answer these by design, when a process or a host that it needs is absent.
UNAVAILABLE_STATUSES = {502, 503}


@pytest.fixture
def isolated_network(monkeypatch):
    """Keep a generated address from being resolved or passed to a program that would dial it."""
    resolve_address, start_process = socket.getaddrinfo, subprocess.Popen

    def resolve_loopback_only(host, *args, **kwargs):
        if host not in ("127.0.0.1", "localhost"):
            raise socket.gaierror(socket.EAI_NONAME, "Name or service not known")
        return resolve_address(host, *args, **kwargs)

    def start_offline_process(command, **kwargs):
        return start_process(["false"] if command[0] in NETWORK_PROGRAMS else command, **kwargs)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_loopback_only)
    monkeypatch.setattr(subprocess, "Popen", start_offline_process)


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

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def send_request(case):
        if existing_id is not None:
            case.path_parameters["id"] = existing_id
        response = client.open(
            case.formatted_path, method=case.method, query_string=case.query, **encode_body(case)
        )
        if response.status_code >= 500 and response.status_code not in UNAVAILABLE_STATUSES:
            errors.append(f"{case.method} {case.formatted_path} {case.query} {case.body!r}"[:400])

    send_request()
    return errors[:1]


def test_no_generated_request_causes_a_server_error(sample_site, admin, display, isolated_network):
    schema = schemathesis.openapi.from_dict(build_openapi_document())
    schema.config.generation.update(with_security_parameters=False)
    operations = [result.ok() for result in schema.get_all_operations()]
    # Deletes go last, so that the other routes still find the sample rows.
    operations.sort(key=lambda operation: operation.method == "delete")

    errors = [
        error
        for operation in operations
        for error in collect_server_errors(
            operation, display if operation.path.startswith("/display/") else admin
        )
    ]

    assert errors == []
