"""Idempotent create, versioned update, soft delete and restore."""

import hashlib
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import Select, inspect, select
from sqlalchemy.dialects.postgresql import insert

from tabuh.api.errors import ApiError, NotFoundError, VersionConflictError, create_field_error
from tabuh.api.schemas import CreateRequest, Schema, UpdateRequest
from tabuh.clock.trust import estimate_real_time
from tabuh.database import Model, acquire_transaction_lock, db
from tabuh.records.models import SINGLETON_ID, Record, VersionedModel

ModelT = TypeVar("ModelT", bound=Model)
RecordT = TypeVar("RecordT", bound=Record)
VersionedT = TypeVar("VersionedT", bound=VersionedModel)


class IdConflictError(ApiError):
    status = 409
    code = "id_conflict"


def select_records(model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(model.deleted_at.is_(None))


def get_record(
    model: type[RecordT], record_id: UUID, *, lock: bool = False, include_deleted: bool = False
) -> RecordT:
    record = db.session.get(
        model, record_id, with_for_update={"of": model} if lock else None, populate_existing=lock
    )
    if record is None or (record.deleted_at is not None and not include_deleted):
        raise NotFoundError(f"{model.__name__} {record_id} does not exist.")
    return record


def check_reference(model: type[Record], record_id: UUID | None, field_name: str) -> None:
    """Raise unless record_id is None or names a row of model that is not deleted."""
    if record_id is None:
        return
    with db.session.no_autoflush:
        record = db.session.get(model, record_id)
    if record is None or record.deleted_at is not None:
        raise create_field_error(field_name, f"{model.__name__} {record_id} does not exist")


def get_singleton(model: type[VersionedT], *, lock: bool = False) -> VersionedT:
    """Return the only row of a settings table, inserting the column defaults on first use."""
    row = db.session.get(model, SINGLETON_ID, with_for_update=lock or None, populate_existing=lock)
    if row is not None:
        return row
    statement = insert(model).values(id=SINGLETON_ID, version=1).on_conflict_do_nothing()
    db.session.execute(statement.execution_options(skip_change_log=True))
    return get_singleton(model, lock=lock)


def find_created_row(model: type[ModelT], row_id: UUID) -> ModelT | None:
    """Return the row with a client's row_id. A concurrent create of it waits for the commit."""
    acquire_transaction_lock(f"create:{row_id}")
    return db.session.get(model, row_id)


def find_repeated_create(model: type[RecordT], body: CreateRequest) -> RecordT | None:
    """Return the row that an identical earlier request created, if any."""
    if body.id is None:
        return None
    record = find_created_row(model, body.id)
    if record is not None and record.request_hash != hash_request(body):
        raise IdConflictError(f"{model.__name__} {body.id} was created with a different body.")
    return record


def build_record(model: type[RecordT], body: CreateRequest) -> RecordT:
    """Return a row that is not yet in the session."""
    return model(id=body.id or uuid4(), request_hash=hash_request(body), **dump_fields(body))


def apply_update(row: VersionedModel, body: UpdateRequest) -> None:
    """Copy the body's fields to row, which the caller loaded with lock=True."""
    if row.version != body.version:
        raise VersionConflictError(
            f"version is {body.version}, but the stored version is {row.version}.",
            {"currentVersion": row.version},
        )
    for name, value in dump_fields(body).items():
        setattr(row, name, value)


def flush_record(record: Record) -> None:
    """Flush, and reload on next access the relationships, which a foreign key edit leaves stale."""
    db.session.flush()
    if relationship_names := inspect(record).mapper.relationships.keys():
        db.session.expire(record, relationship_names)


def mark_deleted(record: Record) -> None:
    # With the time of a clock that is behind, its correction would end the retention at once.
    record.deleted_at = estimate_real_time()


def dump_fields(body: Schema) -> dict[str, Any]:
    return body.model_dump(exclude={"id", "version"})


def hash_request(body: Schema) -> str:
    return hashlib.sha256(body.model_dump_json().encode()).hexdigest()
