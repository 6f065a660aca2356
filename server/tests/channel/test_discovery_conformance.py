"""Checks the client's requests and the fake's replies against Google's discovery document."""

import json

import pytest

from tabuh.channel.service import create_youtube_client
from tabuh.channel.youtube import Privacy
from tabuh.clients import get_clients, get_current_time
from tests.support.youtube import connect_channel, edit_youtube

JSON_TYPES = {"string": str, "boolean": bool, "array": list}
UPLOAD_PARAMETERS = {"uploadType"}


@pytest.fixture(scope="module")
def document(reference_directory):
    return json.loads((reference_directory / "youtube.v3.json").read_text())


@pytest.fixture
def responses(admin):
    """One response, with its request, for each Data API call that the client makes."""
    connect_channel(admin)
    youtube, recorded = create_youtube_client(), []
    get_clients().youtube.event_hooks["response"].append(recorded.append)
    youtube.fetch_channel()
    for bound_status in ("live", "ready"):
        with edit_youtube() as state:
            state.bound_status = bound_status
        broadcast_id = youtube.create_broadcast("Kuliah", get_current_time(), Privacy.UNLISTED)
        youtube.bind_broadcast(broadcast_id, youtube.create_stream().id)
        youtube.end_broadcast(broadcast_id)
    youtube.start_upload("Kuliah", Privacy.PRIVATE, 1)
    return recorded


def find_method(document, request):
    path = str(request.url.copy_with(query=None)).removeprefix(document["rootUrl"])
    [method] = [
        method
        for resource in document["resources"].values()
        for method in resource.get("methods", {}).values()
        if (method["httpMethod"], method["path"]) == (request.method, path.removeprefix("upload/"))
    ]
    return method


def check_value(document, schema, value):
    schema = document["schemas"][schema["$ref"]] if "$ref" in schema else schema
    if schema["type"] == "object":
        for name, item in value.items():
            check_value(document, schema["properties"][name], item)
        return
    assert isinstance(value, JSON_TYPES[schema["type"]])
    assert value in schema.get("enum", [value])
    for item in value if schema["type"] == "array" else []:
        check_value(document, schema["items"], item)


def test_requests_use_documented_parameters(document, responses):
    for response in responses:
        parameters = find_method(document, response.request)["parameters"]
        required = {name for name, parameter in parameters.items() if parameter.get("required")}

        assert required <= set(response.request.url.params) - UPLOAD_PARAMETERS <= set(parameters)


def test_request_bodies_match_their_schemas(document, responses):
    for request in (response.request for response in responses if response.request.content):
        body = json.loads(request.content)

        check_value(document, find_method(document, request)["request"], body)
        assert set(body) <= set(request.url.params["part"].split(","))


def test_fake_replies_match_their_schemas(document, responses):
    for response in (response for response in responses if response.content):
        check_value(document, find_method(document, response.request)["response"], response.json())
