"""The SQLAlchemy base class, session and transaction helpers."""

import enum
import logging
from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from psycopg import OperationalError as DriverOperationalError
from sqlalchemy import DateTime, Enum, MetaData, Text, event, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction

from tabuh.access.permissions import Permission

logger = logging.getLogger(__name__)

# PostgreSQL is down or a lock wait timed out, or every pooled connection stayed in use.
# COPY bypasses SQLAlchemy, so it raises the driver's own error.
DATABASE_OUTAGE_ERRORS = (OperationalError, DriverOperationalError, PoolTimeoutError)
COMMIT_CALLBACKS_KEY = "commit_callbacks"
ACQUIRE_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:lock_name, 0))")


class Model(DeclarativeBase):
    """Base class of stored data. Its class variables configure tabuh.changes.recording."""

    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    # False only for bookkeeping tables and for rows that another logged row accounts for.
    is_logged: ClassVar[bool] = True
    # Secrets and bookkeeping columns. A change to these alone is not logged or announced.
    unlogged_columns: ClassVar[frozenset[str]] = frozenset()
    # Sockets with any of these permissions receive content:changed for this table.
    audience: ClassVar[tuple[Permission, ...]] = ()

    def get_summary(self) -> str:
        """Return the text that identifies this row in the change log."""
        return ""


class DerivedModel(DeclarativeBase):
    """Base class of tables that only triggers write. Backups omit them; a restore refills them."""

    metadata = MetaData(naming_convention=Model.metadata.naming_convention)
    type_annotation_map = Model.type_annotation_map


ALL_METADATA = (Model.metadata, DerivedModel.metadata)

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def list_models() -> list[type[Model]]:
    return [mapper.class_ for mapper in Model.registry.mappers]


def acquire_transaction_lock(lock_name: str) -> None:
    """Block until no other transaction holds lock_name. Commit or rollback releases it."""
    db.session.execute(ACQUIRE_LOCK, {"lock_name": lock_name})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run callback once the current transaction commits. It cannot use db.session."""
    db.session.info.setdefault(COMMIT_CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(COMMIT_CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The transaction is already durable, so no callback error may fail the write.
            logger.exception("Commit callback %r failed", callback)


@event.listens_for(Session, "after_transaction_end")
def discard_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(COMMIT_CALLBACKS_KEY, None)
