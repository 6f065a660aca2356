"""List responses: keyset pages, and complete lists for the TV."""

import base64
from collections.abc import Sequence
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, literal, tuple_

from tabuh.api.errors import InvalidRequestError
from tabuh.api.schemas import Schema
from tabuh.database import db

ItemT = TypeVar("ItemT", bound=Schema)
ListT = TypeVar("ListT", bound=Schema)


class PageQuery(Schema):
    cursor: str | None = Field(None, max_length=1000)
    limit: int = Field(50, ge=1, le=200)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_all_items(statement: Select[Any], list_schema: type[ListT]) -> ListT:
    """Return every row of statement as the items field of list_schema."""
    return list_schema.model_validate({"items": db.session.scalars(statement).all()})


def fetch_page(
    statement: Select[Any],
    query: PageQuery,
    item_schema: type[ItemT],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Return one page of a single-entity statement.

    sort_keys must be non-null and end with a unique column. They share one direction so that
    PostgreSQL can answer the row comparison from an index.
    """
    keys: list[ColumnElement[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
    ]
    if query.cursor is not None:
        row, boundary = tuple_(*sort_keys), tuple_(*decode_cursor(query.cursor, keys))
        statement = statement.where(row < boundary if descending else row > boundary)
    ordering = [key.desc() if descending else key.asc() for key in keys]
    rows = db.session.execute(
        statement.add_columns(*keys).order_by(*ordering).limit(query.limit + 1)
    ).all()
    page_rows = rows[: query.limit]
    return Page(
        items=[item_schema.model_validate(page_row[0]) for page_row in page_rows],
        next_cursor=encode_cursor(page_rows[-1][1:]) if len(rows) > query.limit else None,
    )


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, keys: Sequence[ColumnElement[Any]]) -> list[ColumnElement[Any]]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            literal(TypeAdapter(key.type.python_type).validate_python(value), key.type)
            for key, value in zip(keys, values, strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidRequestError(f"cursor {cursor!r} is malformed.") from error
