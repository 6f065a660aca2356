from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_all_items, fetch_page
from tabuh.api.routing import declare_route
from tabuh.committee_tasks.models import Task
from tabuh.committee_tasks.schemas import DisplayTasks, TaskFields, TaskPageQuery, TaskResponse
from tabuh.committee_tasks.service import (
    COMPLETION_SORT_KEYS,
    DUE_SORT_KEYS,
    TaskRules,
    is_task_slide_enabled,
    select_tasks,
)
from tabuh.records.resource import Resource, declare_resource_routes

blueprint = Blueprint("committee_tasks", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/tasks",
        model=Task,
        fields_schema=TaskFields,
        response_schema=TaskResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
        rules=TaskRules(),
    ),
)


@declare_route(blueprint, "GET", "/tasks", Permission.READ_CONTENT)
def list_tasks(query: TaskPageQuery) -> Page[TaskResponse]:
    statement = select_tasks(done=query.done)
    if query.done:
        return fetch_page(statement, query, TaskResponse, COMPLETION_SORT_KEYS, descending=True)
    return fetch_page(statement, query, TaskResponse, DUE_SORT_KEYS)


@declare_route(blueprint, "GET", "/display/tasks", Permission.DISPLAY)
def list_display_tasks() -> DisplayTasks:
    if not is_task_slide_enabled():
        return DisplayTasks(items=[])
    statement = select_tasks(done=False).order_by(*DUE_SORT_KEYS)
    return fetch_all_items(statement, DisplayTasks)
