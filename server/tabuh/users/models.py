from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tabuh.access.permissions import Permission, Role
from tabuh.clients import get_current_time
from tabuh.database import Model
from tabuh.records.models import Record

INACTIVITY_PERIOD = timedelta(days=90)


class User(Record):
    __tablename__ = "user"
    audience = (Permission.VIEW_HOME,)

    # Empty for the first Administrator until set-up is complete.
    display_name: Mapped[str]
    role: Mapped[Role]

    def get_summary(self) -> str:
        return self.display_name


class Device(Model):
    __tablename__ = "device"
    audience = (Permission.MANAGE_USERS,)
    unlogged_columns = frozenset({"last_seen", "enrolled_at", "user_id"})

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    platform: Mapped[str]
    enrolled_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_inactive(self) -> bool:
        return get_current_time() - self.last_seen > INACTIVITY_PERIOD

    def get_summary(self) -> str:
        return self.name


class JoinCode(Model):
    __tablename__ = "join_code"
    audience = (Permission.MANAGE_USERS, Permission.DISPLAY)
    unlogged_columns = frozenset({"code_hash", "nonce_hash", "user_id", "device_id"})

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    used: Mapped[bool] = mapped_column(default=False)
    shown_on_tv_until: Mapped[datetime | None]
    # Set on use, so that a repeated join with the same nonce returns the same device.
    nonce_hash: Mapped[str | None]
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("device.id", ondelete="SET NULL"))

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    def get_summary(self) -> str:
        return self.user.display_name
