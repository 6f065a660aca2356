"""Route declaration: permission, validation, transaction and serialization in one place."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import wraps
from typing import Any, Literal, TypeVar, get_type_hints

from flask import Blueprint, Flask, Response, current_app, request
from pydantic import BaseModel, ValidationError

from tabuh.access.authorization import authorize_request
from tabuh.access.permissions import Permission
from tabuh.api.errors import ForbiddenError, LocalOnlyError, convert_validation_error
from tabuh.database import db
from tabuh.settings import ConnectionMode, get_settings

MAX_JSON_BYTES = 256 * 1024
# Handler parameters with these names receive the validated part of the request.
INPUT_PARAMETERS = ("body", "query", "form")
PUBLIC: Literal["public"] = "public"

Method = Literal["GET", "POST", "PUT", "PATCH", "DELETE"]
Access = Permission | tuple[Permission, ...] | Literal["public"]
HandlerT = TypeVar("HandlerT", bound=Callable[..., Any])


@dataclass(frozen=True)
class RouteSpec:
    method: Method
    # The caller needs any one of these. None marks a public route.
    permissions: tuple[Permission, ...] | None
    inputs: dict[str, type[BaseModel]]
    # A Schema subclass, flask.Response for a non-JSON body, or NoneType for 204.
    output: type
    status: int
    is_local_only: bool
    max_body_bytes: int


def declare_route(
    blueprint: Blueprint,
    method: Method,
    rule: str,
    access: Access,
    *,
    status: int = 200,
    local_only: bool = False,
    max_body_bytes: int = MAX_JSON_BYTES,
    endpoint: str | None = None,
    type_hints: Mapping[str, Any] | None = None,
) -> Callable[[HandlerT], HandlerT]:
    """Register a handler. Its annotations drive validation and the OpenAPI document.

    The transaction commits when the handler returns and rolls back when it raises.
    endpoint and type_hints replace the handler's own name and annotations in generic handlers.
    """

    def register_handler(handler: HandlerT) -> HandlerT:
        hints = type_hints or get_type_hints(handler)
        permissions = normalize_access(access)
        spec = RouteSpec(
            method=method,
            permissions=permissions,
            inputs={name: hints[name] for name in INPUT_PARAMETERS if name in hints},
            output=hints["return"],
            status=204 if hints["return"] is type(None) else status,
            is_local_only=local_only or permissions == (Permission.DISPLAY,),
            max_body_bytes=max_body_bytes,
        )

        @wraps(handler)
        def handle_request(**path_parameters: object) -> Response:
            result = handler(**path_parameters, **parse_inputs(spec))
            response = serialize_result(result, spec.status)
            db.session.commit()
            return response

        vars(handle_request)["route_spec"] = spec
        blueprint.add_url_rule(rule, endpoint or handler.__name__, handle_request, methods=[method])
        return handler

    return register_handler


def normalize_access(access: Access) -> tuple[Permission, ...] | None:
    if isinstance(access, Permission):
        return (access,)
    return access if isinstance(access, tuple) else None


def find_route_spec(endpoint: str) -> RouteSpec | None:
    return getattr(current_app.view_functions[endpoint], "route_spec", None)


def parse_inputs(spec: RouteSpec) -> dict[str, BaseModel]:
    try:
        return {name: parse_input(name, schema) for name, schema in spec.inputs.items()}
    except ValidationError as error:
        raise convert_validation_error(error) from error


def parse_input(parameter_name: str, schema: type[BaseModel]) -> BaseModel:
    if parameter_name == "body":
        return schema.model_validate_json(request.get_data() or b"{}")
    if parameter_name == "query":
        return schema.model_validate(request.args.to_dict())
    return schema.model_validate({**request.form.to_dict(), **request.files.to_dict()})


def serialize_result(result: BaseModel | Response | None, status: int) -> Response:
    if isinstance(result, Response):
        return result
    if result is None:
        return Response(status=status)
    return Response(
        result.model_dump_json(by_alias=True),
        status,
        headers={"Cache-Control": "no-store"},
        mimetype="application/json",
    )


def register_access_checks(app: Flask) -> None:
    """Deny by default: a view that declare_route did not register is refused."""

    @app.before_request
    def check_access() -> None:
        if request.endpoint is None:
            return
        spec = find_route_spec(request.endpoint)
        if spec is None:
            raise ForbiddenError(f"Endpoint {request.endpoint} declares no permission.")
        if spec.is_local_only and get_settings().mode is ConnectionMode.CLOUD:
            raise LocalOnlyError(f"{request.method} {request.path} is refused in cloud mode.")
        request.max_content_length = spec.max_body_bytes
        if spec.permissions is not None:
            authorize_request(spec.permissions)

    @app.after_request
    def disable_content_sniffing(response: Response) -> Response:
        response.headers["X-Content-Type-Options"] = "nosniff"
        return response
