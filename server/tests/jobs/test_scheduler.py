import sched
from datetime import timedelta
from unittest.mock import Mock

from celery import Celery

from tabuh.jobs.celery_app import configure_celery
from tabuh.jobs.scheduler import schedule_tasks
from tabuh.settings import get_settings

INTERVALS = {"sweep": timedelta(seconds=20), "purge": timedelta(seconds=50)}


def list_sent_tasks(celery, duration_seconds):
    """Run the scheduler on a simulated monotonic clock."""
    celery.send_task = Mock(wraps=celery.send_task)
    get_time = Mock(return_value=0)
    scheduler = sched.scheduler(get_time)
    schedule_tasks(scheduler, celery, INTERVALS)
    for second in range(duration_seconds + 1):
        get_time.return_value = second
        scheduler.run(blocking=False)
    return [call.args[0] for call in celery.send_task.call_args_list]


def test_each_task_is_sent_at_its_interval():
    celery = Celery(broker="memory://", set_as_current=False)

    assert list_sent_tasks(celery, 60) == ["sweep", "sweep", "purge", "sweep"]


def test_schedule_continues_while_the_broker_is_down(app, tmp_path):
    celery = Celery(set_as_current=False)
    absent_broker = {"redis_url": f"redis+socket://{tmp_path}/absent.sock"}
    configure_celery(celery, get_settings().model_copy(update=absent_broker))

    assert list_sent_tasks(celery, 40) == ["sweep", "sweep"]
