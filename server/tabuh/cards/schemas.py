from typing import Self

from pydantic import Field, model_validator

from tabuh.api.schemas import RecordResponse, Schema
from tabuh.cards.models import CardKind


class CardFields(Schema):
    kind: CardKind
    arabic_text: str = Field("", max_length=800)
    text: str = Field("", max_length=1000)
    reference: str = Field("", max_length=120)
    active: bool = True

    @model_validator(mode="after")
    def check_has_text(self) -> Self:
        if not self.arabic_text and not self.text:
            raise ValueError("arabicText and text are both empty")
        return self


class CardResponse(CardFields, RecordResponse):
    pass


class DisplayCards(Schema):
    items: list[CardResponse]
