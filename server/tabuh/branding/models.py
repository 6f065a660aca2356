from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.media.models import MediaKey
from tabuh.records.models import VersionedModel


class Branding(VersionedModel):
    """The table has one row. The site name is Box.name."""

    __tablename__ = "branding"
    audience = (Permission.VIEW_HOME, Permission.DISPLAY)

    logo_key: Mapped[MediaKey | None]
    donation_qr_key: Mapped[MediaKey | None]
    # Shown beside the QR code, for example the bank and account number.
    donation_text: Mapped[str] = mapped_column(default="")
