from sqlalchemy import event

from tabuh.api.pagination import PageQuery
from tabuh.api.routing import find_route_spec
from tabuh.database import db


def list_paged_paths(app):
    for rule in app.url_map.iter_rules():
        query_schema = find_route_spec(rule.endpoint).inputs.get("query", object)
        if issubclass(query_schema, PageQuery) and not rule.arguments:
            yield rule.rule


def count_queries(client, path, limit):
    statements = []

    def record_statement(_connection, _cursor, statement, *_rest):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    client.get(path, query_string={"limit": limit})
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_query_count_of_a_page_does_not_grow_with_its_size(app, sample_site, admin):
    growing_paths = [
        path
        for path in list_paged_paths(app)
        if count_queries(admin, path, 1) < count_queries(admin, path, 200)
    ]

    assert growing_paths == []
