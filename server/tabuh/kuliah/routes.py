"""Routes of sessions, series and suspensions."""

from uuid import UUID

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_page
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.kuliah import series
from tabuh.kuliah.models import SESSION_SORT_KEYS, KuliahSeries, KuliahSession, KuliahSuspension
from tabuh.kuliah.schemas import (
    DisplayKuliah,
    KuliahFollowingQuery,
    KuliahFollowingUpdate,
    KuliahSeriesCreate,
    KuliahSeriesResponse,
    KuliahSessionFields,
    KuliahSessionResponse,
    KuliahSuspensionFields,
    KuliahSuspensionResponse,
)
from tabuh.kuliah.service import SessionRules, select_current_suspensions, select_sessions
from tabuh.records.dates import DatePageQuery, build_date_filter, get_display_range
from tabuh.records.lists import declare_list_route
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import find_repeated_create, select_records

FOLLOWING_RULE = "/kuliah-sessions/<uuid:id>/following"
SUSPENSION_SORT_KEYS = (KuliahSuspension.start_date, KuliahSuspension.id)

blueprint = Blueprint("kuliah", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/kuliah-sessions",
        model=KuliahSession,
        fields_schema=KuliahSessionFields,
        response_schema=KuliahSessionResponse,
        read_access=Permission.READ_KULIAH,
        write_access=Permission.EDIT_CONTENT,
        rules=SessionRules(),
    ),
)

SUSPENSIONS = Resource(
    path="/kuliah-suspensions",
    model=KuliahSuspension,
    fields_schema=KuliahSuspensionFields,
    response_schema=KuliahSuspensionResponse,
    read_access=Permission.READ_KULIAH,
    write_access=Permission.EDIT_CONTENT,
)

declare_resource_routes(blueprint, SUSPENSIONS)
declare_list_route(blueprint, SUSPENSIONS, SUSPENSION_SORT_KEYS)


@declare_route(blueprint, "GET", "/kuliah-sessions", Permission.READ_KULIAH)
def list_kuliah_sessions(query: DatePageQuery) -> Page[KuliahSessionResponse]:
    statement = select_records(KuliahSession).where(build_date_filter(KuliahSession.date, query))
    return fetch_page(statement, query, KuliahSessionResponse, SESSION_SORT_KEYS)


@declare_route(blueprint, "POST", "/kuliah-series", Permission.EDIT_CONTENT, status=201)
def create_kuliah_series(body: KuliahSeriesCreate) -> KuliahSeriesResponse:
    record = find_repeated_create(KuliahSeries, body) or series.create_series(body)
    return KuliahSeriesResponse.model_validate(record)


@declare_route(blueprint, "PUT", FOLLOWING_RULE, Permission.EDIT_CONTENT)
def update_following_sessions(
    id: UUID, body: KuliahFollowingUpdate, query: KuliahFollowingQuery
) -> KuliahSessionResponse:
    session = series.update_following(id, body, includes_speaker=query.includes_speaker)
    return KuliahSessionResponse.model_validate(session)


@declare_route(blueprint, "DELETE", FOLLOWING_RULE, Permission.EDIT_CONTENT)
def delete_following_sessions(id: UUID) -> None:
    series.delete_following(id)


@declare_route(blueprint, "POST", f"{FOLLOWING_RULE}/restore", Permission.EDIT_CONTENT)
def restore_following_sessions(id: UUID) -> KuliahSessionResponse:
    return KuliahSessionResponse.model_validate(series.restore_following(id))


@declare_route(blueprint, "GET", "/display/kuliah", Permission.DISPLAY)
def get_display_kuliah() -> DisplayKuliah:
    sessions = select_sessions(*get_display_range()).where(~KuliahSession.is_suspended)
    suspensions = select_current_suspensions()
    return DisplayKuliah.model_validate(
        {
            "sessions": db.session.scalars(sessions.order_by(*SESSION_SORT_KEYS)).all(),
            "suspensions": db.session.scalars(suspensions.order_by(*SUSPENSION_SORT_KEYS)).all(),
        }
    )
