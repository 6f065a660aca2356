"""Generation of the OpenAPI document from the declared routes and socket events."""

import re
from importlib.metadata import version
from typing import Any

from flask import current_app
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from tabuh.api.errors import ApiError
from tabuh.api.routing import RouteSpec, find_route_spec
from tabuh.changes.recording import list_entity_names, list_logged_fields
from tabuh.realtime.events import SERVER_EVENTS

Json = dict[str, Any]
References = dict[tuple[Any, JsonSchemaMode], Json]

PATH_PARAMETER = re.compile(r"<(?:(\w+):)?(\w+)>")
PATH_PARAMETER_SCHEMAS: dict[str, Json] = {
    "uuid": {"type": "string", "format": "uuid"},
    "int": {"type": "integer"},
}
BODY_MEDIA_TYPES = {"body": "application/json", "form": "multipart/form-data"}
REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document() -> Json:
    routes = [
        (rule, spec)
        for rule in sorted(current_app.url_map.iter_rules(), key=lambda rule: rule.rule)
        if (spec := find_route_spec(rule.endpoint))
    ]
    references, definitions = generate_schemas([spec for _, spec in routes])
    paths: dict[str, Json] = {}
    for rule, spec in routes:
        path = PATH_PARAMETER.sub(lambda match: f"{{{to_camel(match[2])}}}", rule.rule)
        operation = build_operation(rule.rule, spec, references)
        operation["operationId"] = to_camel(rule.endpoint.rpartition(".")[2])
        paths.setdefault(path, {})[spec.method.lower()] = operation
    return {
        "openapi": "3.1.0",
        "info": {"title": "Tabuh box API", "version": version("tabuh")},
        "paths": paths,
        "x-logged-fields": list_logged_fields(),
        "components": {
            "schemas": definitions | build_shared_schemas(references),
            "securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}},
        },
    }


def generate_schemas(specs: list[RouteSpec]) -> tuple[References, Json]:
    inputs = [schema for spec in specs for schema in spec.inputs.values()]
    outputs = [spec.output for spec in specs if issubclass(spec.output, BaseModel)]
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = []
    models += [(schema, "validation") for schema in inputs]
    models += [(schema, "serialization") for schema in [*outputs, *SERVER_EVENTS.values()]]
    references, document = models_json_schema(models, ref_template=REFERENCE_TEMPLATE)
    return references, document["$defs"]


def build_operation(rule: str, spec: RouteSpec, references: References) -> Json:
    operation: Json = {
        "security": [] if spec.permissions is None else [{"bearer": []}],
        "x-permissions": spec.permissions or [],
        "x-local-only": spec.is_local_only,
        "parameters": build_parameters(rule, spec),
        "responses": {
            str(spec.status): build_success_response(spec, references),
            "default": build_json_response("Error", build_reference("ErrorResponse")),
        },
    }
    for name, media_type in BODY_MEDIA_TYPES.items():
        if name in spec.inputs:
            schema = references[spec.inputs[name], "validation"]
            operation["requestBody"] = {
                "required": True,
                "content": {media_type: {"schema": schema}},
            }
    return operation


def build_parameters(rule: str, spec: RouteSpec) -> list[Json]:
    parameters: list[Json] = [
        {
            "name": to_camel(name),
            "in": "path",
            "required": True,
            "schema": PATH_PARAMETER_SCHEMAS.get(converter, {"type": "string"}),
        }
        for converter, name in PATH_PARAMETER.findall(rule)
    ]
    if "query" in spec.inputs:
        query = spec.inputs["query"].model_json_schema(ref_template=REFERENCE_TEMPLATE)
        required = query.get("required", [])
        parameters += [
            {"name": name, "in": "query", "required": name in required, "schema": schema}
            for name, schema in query["properties"].items()
        ]
    return parameters


def build_success_response(spec: RouteSpec, references: References) -> Json:
    if issubclass(spec.output, BaseModel):
        return build_json_response("Success", references[spec.output, "serialization"])
    if spec.output is type(None):
        return {"description": "No content"}
    return {"description": "Success", "content": {"*/*": {"schema": {"type": "string"}}}}


def build_json_response(description: str, schema: Json) -> Json:
    return {"description": description, "content": {"application/json": {"schema": schema}}}


def build_reference(schema_name: str) -> Json:
    return {"$ref": REFERENCE_TEMPLATE.format(model=schema_name)}


def build_object_schema(properties: Json) -> Json:
    return {"type": "object", "properties": properties, "required": sorted(properties)}


def build_shared_schemas(references: References) -> Json:
    error_codes = sorted({error.code for error in ApiError.__subclasses__()})
    return {
        "EntityName": {"type": "string", "enum": list_entity_names()},
        "ErrorCode": {"type": "string", "enum": error_codes},
        "ErrorResponse": build_object_schema(
            {
                "code": build_reference("ErrorCode"),
                "message": {"type": "string"},
                "details": {"type": "object", "additionalProperties": True},
            }
        ),
        "ServerEvents": build_object_schema(
            {name: references[schema, "serialization"] for name, schema in SERVER_EVENTS.items()}
        ),
    }
