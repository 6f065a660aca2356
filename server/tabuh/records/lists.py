"""List routes that take no filter."""

from collections.abc import Sequence
from typing import Any

from flask import Blueprint
from sqlalchemy import SQLColumnExpression

from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.api.schemas import Schema
from tabuh.records.resource import Resource
from tabuh.records.service import RecordT, select_records


def declare_list_route(
    blueprint: Blueprint,
    resource: Resource[RecordT],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> None:
    item_schema = resource.response_schema
    page_schema = Page[item_schema]  # type: ignore[valid-type]  # The type is a run-time value.

    @declare_route(
        blueprint,
        "GET",
        resource.path,
        resource.read_access,
        endpoint=f"list_{resource.path.removeprefix('/').replace('-', '_')}",
        type_hints={"query": PageQuery, "return": page_schema},
    )
    def list_records(query: PageQuery) -> Page[Schema]:
        statement = select_records(resource.model)
        return fetch_page(statement, query, item_schema, sort_keys, descending=descending)
