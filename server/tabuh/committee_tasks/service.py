from datetime import date

from sqlalchemy import Select, func, inspect

from tabuh.clients import get_current_time
from tabuh.committee_tasks.models import Task
from tabuh.records.resource import WriteRules
from tabuh.records.service import check_reference, get_singleton, select_records
from tabuh.themes.models import DisplaySettings, SlideKind
from tabuh.themes.service import list_slide_settings
from tabuh.users.models import User

# Tasks without a due date sort last.
DUE_SORT_KEYS = (func.coalesce(Task.due, date.max), Task.created_at, Task.id)
COMPLETION_SORT_KEYS = (func.coalesce(Task.completed_at, Task.created_at), Task.id)


class TaskRules(WriteRules[Task]):
    def before_save(self, record: Task) -> None:
        attributes = inspect(record).attrs
        # A task may keep an assignee who was deleted later.
        if attributes.assignee_id.history.has_changes():
            check_reference(User, record.assignee_id, "assigneeId")
        if attributes.done.history.has_changes():
            record.completed_at = get_current_time() if record.done else None


def select_tasks(*, done: bool | None) -> Select[Task]:
    statement = select_records(Task)
    return statement if done is None else statement.where(Task.done == done)


def is_task_slide_enabled() -> bool:
    slides = list_slide_settings(get_singleton(DisplaySettings))
    return any(slide.enabled for slide in slides if slide.kind is SlideKind.TASKS)
