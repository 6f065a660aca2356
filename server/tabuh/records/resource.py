"""The five routes that every editable collection has besides its list route."""

from dataclasses import dataclass
from typing import Generic
from uuid import UUID

from flask import Blueprint
from pydantic import create_model

from tabuh.api.routing import Access, declare_route
from tabuh.api.schemas import CreateRequest, Schema, UpdateRequest
from tabuh.database import db
from tabuh.records import service
from tabuh.records.service import RecordT


class WriteRules(Generic[RecordT]):
    """Domain rules that run inside a write's transaction. Raising refuses the write."""

    def before_change(self, record: RecordT) -> None:
        """Called with the stored values before an update or a delete."""

    def before_save(self, record: RecordT) -> None:
        """Called with the new values before a create, an update or a restore is flushed."""

    def after_write(self, record: RecordT) -> None:
        """Called after any write is flushed. record.deleted_at is set after a delete."""


@dataclass(frozen=True)
class Resource(Generic[RecordT]):
    path: str
    model: type[RecordT]
    # The user-edited fields. <Model>Create and <Model>Update are derived from this schema.
    fields_schema: type[Schema]
    response_schema: type[Schema]
    read_access: Access
    write_access: Access
    rules: WriteRules[RecordT] | None = None


def declare_resource_routes(blueprint: Blueprint, resource: Resource[RecordT]) -> None:
    model, response_schema = resource.model, resource.response_schema
    rules = resource.rules or WriteRules()
    write_access = resource.write_access
    name, table = model.__name__, model.__tablename__
    item_rule = f"{resource.path}/<uuid:id>"
    create_schema = create_model(f"{name}Create", __base__=(resource.fields_schema, CreateRequest))
    update_schema = create_model(f"{name}Update", __base__=(resource.fields_schema, UpdateRequest))

    def save_record(record: RecordT) -> Schema:
        with db.session.no_autoflush:
            rules.before_save(record)
        db.session.add(record)
        db.session.flush()
        rules.after_write(record)
        service.flush_record(record)
        return response_schema.model_validate(record)

    @declare_route(
        blueprint,
        "GET",
        item_rule,
        resource.read_access,
        endpoint=f"get_{table}",
        type_hints={"return": response_schema},
    )
    def get_record(id: UUID) -> Schema:
        return response_schema.model_validate(service.get_record(model, id))

    @declare_route(
        blueprint,
        "POST",
        resource.path,
        write_access,
        status=201,
        endpoint=f"create_{table}",
        type_hints={"body": create_schema, "return": response_schema},
    )
    def create_record(body: CreateRequest) -> Schema:
        if existing_record := service.find_repeated_create(model, body):
            return response_schema.model_validate(existing_record)
        return save_record(service.build_record(model, body))

    @declare_route(
        blueprint,
        "PUT",
        item_rule,
        write_access,
        endpoint=f"update_{table}",
        type_hints={"body": update_schema, "return": response_schema},
    )
    def update_record(id: UUID, body: UpdateRequest) -> Schema:
        record = service.get_record(model, id, lock=True)
        rules.before_change(record)
        service.apply_update(record, body)
        return save_record(record)

    @declare_route(blueprint, "DELETE", item_rule, write_access, endpoint=f"delete_{table}")
    def delete_record(id: UUID) -> None:
        record = service.get_record(model, id, lock=True, include_deleted=True)
        if record.deleted_at is None:
            rules.before_change(record)
            service.mark_deleted(record)
            db.session.flush()
            rules.after_write(record)

    @declare_route(
        blueprint,
        "POST",
        f"{item_rule}/restore",
        write_access,
        endpoint=f"restore_{table}",
        type_hints={"return": response_schema},
    )
    def restore_record(id: UUID) -> Schema:
        record = service.get_record(model, id, lock=True, include_deleted=True)
        if record.deleted_at is None:
            return response_schema.model_validate(record)
        record.deleted_at = None
        return save_record(record)
