from pydantic import Field, field_validator

from tabuh.api.schemas import RecordResponse, Schema


class TickerFields(Schema):
    text: str = Field(min_length=1, max_length=300)
    active: bool = True

    @field_validator("text")
    @classmethod
    def join_lines(cls, text: str) -> str:
        lines = [line.strip() for line in text.splitlines() if line.strip()]
        if not lines:
            raise ValueError("text has only separator characters")
        return " ".join(lines)


class TickerResponse(TickerFields, RecordResponse):
    pass


class DisplayTickers(Schema):
    items: list[TickerResponse]
