from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.database import Model


class Job(Model):
    """Unfinished background work. The row is deleted when the job ends."""

    __tablename__ = "job"
    is_logged = False

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    argument: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set after a failed attempt.
    retry_at: Mapped[datetime | None]
