"""Session listeners that write a ChangeLog row for every write, in the same transaction."""

from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import event, insert, inspect
from sqlalchemy.orm import ORMExecuteState, Session, UOWTransaction

from tabuh.access.principal import find_principal
from tabuh.changes.models import ChangeAction, ChangeLog
from tabuh.clients import get_current_time
from tabuh.database import Model, db, list_models
from tabuh.realtime.events import announce_change
from tabuh.records.models import Record

BOOKKEEPING_COLUMNS = frozenset({"id", "version", "created_at", "deleted_at", "request_hash"})
ACTION_OVERRIDE_KEY = "change_action"
# Built once because every write runs it. inline omits RETURNING, since the id is not used.
INSERT_CHANGE = insert(ChangeLog).inline()

FieldChanges = dict[str, dict[str, Any]]


def register_change_recording() -> None:
    if not event.contains(Session, "after_flush", record_flushed_changes):
        event.listen(Session, "after_flush", record_flushed_changes)
        event.listen(Session, "do_orm_execute", refuse_unlogged_statement)


def list_entity_names() -> list[str]:
    return sorted(model.__name__ for model in list_models())


def list_logged_fields() -> dict[str, list[str]]:
    """Map each logged entity to the field names that its change log rows can hold."""
    return {
        model.__name__: sorted(get_field_names(model).values())
        for model in list_models()
        if model.is_logged
    }


def set_change_action(row: Model, action: ChangeAction) -> None:
    """Log the next flush of row as action instead of create, update or delete."""
    inspect(row).info[ACTION_OVERRIDE_KEY] = action


def refuse_unlogged_statement(state: ORMExecuteState) -> None:
    """Bulk statements bypass the flush, so on a logged table they must opt out explicitly."""
    is_write = state.is_insert or state.is_update or state.is_delete
    if not is_write or state.bind_mapper is None or state.execution_options.get("skip_change_log"):
        return
    if state.bind_mapper.class_.is_logged:
        raise RuntimeError(
            f"A bulk write to {state.bind_mapper.class_.__name__} bypasses the change log. "
            "Modify the rows through the session, or set skip_change_log=True."
        )


def record_flushed_changes(session: Session, _context: UOWTransaction) -> None:
    for row in session.new:
        record_change(row, ChangeAction.CREATE, collect_initial_values(row))
    for row in session.dirty:
        changes = collect_field_changes(row)
        action = find_deletion_action(row)
        if action or changes:
            record_change(row, action or ChangeAction.UPDATE, changes)
    for row in session.deleted:
        is_purge = isinstance(row, Record) and row.deleted_at is not None
        record_change(row, ChangeAction.PURGE if is_purge else ChangeAction.DELETE, {})


def find_deletion_action(row: Model) -> ChangeAction | None:
    if not isinstance(row, Record) or not inspect(row).attrs.deleted_at.history.has_changes():
        return None
    return ChangeAction.RESTORE if row.deleted_at is None else ChangeAction.DELETE


@cache
def get_field_names(model: type[Model]) -> dict[str, str]:
    """Map each logged column of model to its field name in the API."""
    excluded_names = BOOKKEEPING_COLUMNS | model.unlogged_columns
    column_names = model.__table__.columns.keys()
    return {name: to_camel(name) for name in column_names if name not in excluded_names}


def collect_initial_values(row: Model) -> FieldChanges:
    values = inspect(row).dict
    return {
        field_name: {"before": None, "after": values[name]}
        for name, field_name in get_field_names(type(row)).items()
        if values.get(name) is not None
    }


def collect_field_changes(row: Model) -> FieldChanges:
    changes: FieldChanges = {}
    for name, field_name in get_field_names(type(row)).items():
        history = inspect(row).attrs[name].history
        before, after = next(iter(history.deleted), None), next(iter(history.added), None)
        if before != after:
            changes[field_name] = {"before": before, "after": after}
    return changes


def record_change(row: Model, action: ChangeAction, changes: FieldChanges) -> None:
    if not row.is_logged:
        return
    state = inspect(row)
    entity_id = ":".join(map(str, state.mapper.primary_key_from_instance(row)))
    values = {
        "at": get_current_time(),
        "entity": type(row).__name__,
        "entity_id": entity_id,
        "action": state.info.pop(ACTION_OVERRIDE_KEY, action),
        "summary": row.get_summary(),
        "changes": changes,
    }
    db.session.connection().execute(INSERT_CHANGE, values | get_actor_columns())
    announce_change(type(row), entity_id)


def get_actor_columns() -> dict[str, object]:
    principal = find_principal()
    if principal is None or principal.device is None:
        return {}
    device = principal.device
    return {
        "user_id": device.user.id,
        "user_name": device.user.display_name,
        "device_id": device.id,
        "device_name": device.name,
    }
