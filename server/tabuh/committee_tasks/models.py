from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tabuh.access.permissions import Permission
from tabuh.records.models import Record
from tabuh.users.models import User


class Task(Record):
    __tablename__ = "task"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)
    unlogged_columns = frozenset({"completed_at"})

    title: Mapped[str]
    assignee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user.id", ondelete="SET NULL"), index=True
    )
    due: Mapped[date | None]
    done: Mapped[bool] = mapped_column(default=False)
    completed_at: Mapped[datetime | None]

    assignee: Mapped[User | None] = relationship(lazy="joined", viewonly=True)

    @property
    def assignee_name(self) -> str | None:
        if self.assignee is None or self.assignee.deleted_at is not None:
            return None
        return self.assignee.display_name

    def get_summary(self) -> str:
        return self.title
