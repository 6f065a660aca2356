from enum import StrEnum

from sqlalchemy.orm import Mapped

from tabuh.access.permissions import Permission
from tabuh.records.models import Record


class CardKind(StrEnum):
    HADITH = "hadith"
    ZIKIR = "zikir"
    QURAN = "quran"


class Card(Record):
    __tablename__ = "card"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    kind: Mapped[CardKind]
    # Stored as entered: Unicode normalization would reorder the vowel marks of Quran text.
    arabic_text: Mapped[str]
    # The translation.
    text: Mapped[str]
    reference: Mapped[str]
    active: Mapped[bool]

    def get_summary(self) -> str:
        return self.reference or self.text or self.arabic_text
