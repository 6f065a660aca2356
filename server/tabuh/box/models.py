from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.api.schemas import Language
from tabuh.records.models import VersionedModel


class Box(VersionedModel):
    """The site profile. The table has one row."""

    __tablename__ = "box"
    audience = (Permission.VIEW_HOME, Permission.DISPLAY)

    # Empty until the first Administrator completes set-up.
    name: Mapped[str] = mapped_column(default="")
    time_zone: Mapped[str] = mapped_column(default="Asia/Kuala_Lumpur")
    tv_lang: Mapped[Language] = mapped_column(default=Language.MALAY)
    currency: Mapped[str] = mapped_column(default="MYR")

    def get_summary(self) -> str:
        return self.name
