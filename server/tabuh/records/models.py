"""Abstract base classes for user-edited tables."""

from datetime import datetime, timedelta
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from tabuh.clients import get_current_time
from tabuh.database import Model

SINGLETON_ID = UUID(int=1)


class VersionedModel(Model):
    """A row whose version increases on every update."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    version: Mapped[int] = mapped_column()

    @declared_attr.directive
    def __mapper_args__(cls) -> dict[str, Any]:  # noqa: N805 - declared_attr passes the class
        return {"version_id_col": cls.version}


class Record(VersionedModel):
    """A versioned row with idempotent creation and soft deletion."""

    __abstract__ = True

    # How long a deleted row stays restorable. None keeps it forever.
    retention: ClassVar[timedelta | None] = timedelta(days=30)

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
    request_hash: Mapped[str | None]
