"""Fast insertion of benchmark rows, without change log rows or events."""

from collections.abc import Iterable

from sqlalchemy import insert

from tabuh.database import Model, db


def insert_rows(model: type[Model], rows: Iterable[dict[str, object]]) -> None:
    db.session.execute(insert(model).execution_options(skip_change_log=True), list(rows))
