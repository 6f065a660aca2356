from uuid import UUID

from pydantic import Field

from tabuh.api.schemas import Schema, UpdateRequest


class BrandingFields(Schema):
    logo_key: UUID | None = None
    donation_qr_key: UUID | None = None
    donation_text: str = Field("", max_length=160)


class BrandingUpdate(BrandingFields, UpdateRequest):
    pass


class BrandingResponse(BrandingFields):
    version: int
