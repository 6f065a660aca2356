import re
from uuid import uuid4

import pytest

from tabuh.access.permissions import ROLE_PERMISSIONS, Permission, Role
from tabuh.access.tokens import create_token
from tabuh.api.errors import ApiError
from tabuh.api.routing import find_route_spec
from tests.support.client import get_error_code

# Error codes that the access check itself returns, before a handler runs.
REFUSAL_CODES = {"forbidden", "unauthenticated"}


def list_protected_routes(app):
    for rule in app.url_map.iter_rules():
        spec = find_route_spec(rule.endpoint)
        if spec.permissions is not None:
            path = re.sub(r"<int:\w+>", "1", rule.rule)
            yield re.sub(r"<[^>]+>", str(uuid4()), path), spec


def is_refused_by_access_check(app, token, method, path):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    with (
        app.app_context(),
        app.test_request_context(path, method=method, headers=headers) as context,
    ):
        assert context.request.endpoint is not None, f"{method} {path} matches no route."
        try:
            app.preprocess_request()
        except ApiError as error:
            return error.code in REFUSAL_CODES
    return False


def find_wrong_decisions(app, token, permissions):
    return [
        f"{spec.method} {path}"
        for path, spec in list_protected_routes(app)
        if is_refused_by_access_check(app, token, spec.method, path)
        != permissions.isdisjoint(spec.permissions)
    ]


def test_every_route_declares_a_permission(app):
    rules = app.url_map.iter_rules()

    assert [rule.rule for rule in rules if find_route_spec(rule.endpoint) is None] == []


def test_view_without_a_declaration_is_refused(app, admin, monkeypatch):
    monkeypatch.setitem(app.view_functions, "box.get_session", lambda: "secret")

    assert get_error_code(admin.get("/session")) == "forbidden"


@pytest.mark.parametrize("role", Role)
def test_every_route_follows_the_matrix(app, enroll_client, role):
    assert find_wrong_decisions(app, enroll_client(role).token, ROLE_PERMISSIONS[role]) == []


def test_display_token_opens_display_routes_only(app, display):
    assert find_wrong_decisions(app, display.token, {Permission.DISPLAY}) == []


def test_every_protected_route_refuses_an_anonymous_request(app):
    assert find_wrong_decisions(app, None, set()) == []


@pytest.mark.parametrize(
    ("method", "path", "expected_roles"),
    [
        ("GET", "/session", set(Role)),
        ("GET", "/announcements", {Role.ADMIN, Role.MEDIA, Role.COMMITTEE}),
        ("POST", "/announcements", {Role.ADMIN, Role.MEDIA}),
        ("GET", "/user-names", {Role.ADMIN, Role.MEDIA}),
        ("GET", "/users", {Role.ADMIN}),
        ("GET", "/devices", {Role.ADMIN}),
        ("GET", "/change-log", {Role.ADMIN}),
        ("GET", "/display/invitation", set()),
    ],
)
def test_route_admits_exactly_these_roles(enroll_client, method, path, expected_roles):
    statuses = {role: enroll_client(role).open(path, method=method).status_code for role in Role}

    assert {role for role, status in statuses.items() if status != 403} == expected_roles


def test_token_signed_with_another_key_is_refused(admin):
    admin.token = create_token(b"x" * 32, "device", admin.device_id)

    assert admin.get("/session").status_code == 401


def test_display_cookie_authorizes_reads_only(admin, anonymous):
    anonymous.set_cookie("display_token", admin.token)

    assert anonymous.post("/announcements").status_code == 401
