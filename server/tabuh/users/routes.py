from flask import Blueprint
from sqlalchemy import select

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records
from tabuh.users.locking import lock_write_request
from tabuh.users.models import User
from tabuh.users.schemas import UserFields, UserName, UserQuery, UserResponse
from tabuh.users.service import UserRules

blueprint = Blueprint("users", __name__)
blueprint.before_request(lock_write_request)

SORT_KEYS = (User.display_name, User.id)

declare_resource_routes(
    blueprint,
    Resource(
        path="/users",
        model=User,
        fields_schema=UserFields,
        response_schema=UserResponse,
        read_access=Permission.MANAGE_USERS,
        write_access=Permission.MANAGE_USERS,
        rules=UserRules(),
    ),
)


@declare_route(blueprint, "GET", "/users", Permission.MANAGE_USERS)
def list_users(query: UserQuery) -> Page[UserResponse]:
    statement = select(User).where(User.deleted_at.is_not(None) == query.deleted)
    return fetch_page(statement, query, UserResponse, SORT_KEYS)


@declare_route(blueprint, "GET", "/user-names", Permission.READ_USER_NAMES)
def list_user_names(query: PageQuery) -> Page[UserName]:
    return fetch_page(select_records(User), query, UserName, SORT_KEYS)
