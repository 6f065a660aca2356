from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from tabuh.api.schemas import Schema, UpdateRequest
from tabuh.themes.models import SlideKind, ThemeBase, ThemeFont

HexColour = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]


class ThemeColours(Schema):
    """The colours as chosen. The TV corrects a pair that is unreadable when it draws them."""

    background: HexColour | None = None
    text: HexColour | None = None
    accent: HexColour | None = None


class ThemeFields(Schema):
    colours: ThemeColours
    font: ThemeFont | None
    background_key: UUID | None


class ThemeUpdate(ThemeFields, UpdateRequest):
    pass


class ThemeResponse(ThemeFields):
    id: UUID
    version: int
    base: ThemeBase


class ThemeList(Schema):
    items: list[ThemeResponse]
    active_theme_id: UUID


class SlideSetting(Schema):
    kind: SlideKind
    enabled: bool
    # For each page. Posters and videos have their own durations.
    duration_sec: int = Field(ge=5, le=120)


class DisplaySettingsUpdate(UpdateRequest):
    slides: list[SlideSetting] = Field(max_length=len(SlideKind))

    @field_validator("slides")
    @classmethod
    def check_unique_kinds(cls, slides: list[SlideSetting]) -> list[SlideSetting]:
        if len({slide.kind for slide in slides}) != len(slides):
            raise ValueError("slides lists a kind more than once")
        return slides


class DisplaySettingsResponse(Schema):
    version: int
    slides: list[SlideSetting]
    theme: ThemeResponse
