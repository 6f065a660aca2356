from uuid import UUID

from pydantic import Field

from tabuh.api.pagination import PageQuery
from tabuh.api.schemas import CalendarDate, RecordResponse, Schema


class TaskFields(Schema):
    title: str = Field(min_length=1, max_length=100)
    assignee_id: UUID | None = None
    due: CalendarDate | None = None
    done: bool = False


class TaskResponse(TaskFields, RecordResponse):
    assignee_name: str | None


class TaskPageQuery(PageQuery):
    done: bool | None = None


class DisplayTasks(Schema):
    """Open tasks, the earliest due date first. Empty while the task slide is off."""

    items: list[TaskResponse]
