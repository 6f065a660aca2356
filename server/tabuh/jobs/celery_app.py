"""The Celery application and periodic tasks."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, Literal

from celery import Celery, Task, shared_task
from flask import Flask

from tabuh.settings import Settings

PeriodicFunction = Callable[[], None]
# Long ffmpeg and upload work uses "video", which has its own worker.
QueueName = Literal["default", "video"]

PERIODIC_INTERVALS: dict[str, timedelta] = {}


def periodic_task(interval: timedelta) -> Callable[[PeriodicFunction], PeriodicFunction]:
    """Run a function every interval. It commits its own writes."""

    def register_task(function: PeriodicFunction) -> PeriodicFunction:
        name = f"{function.__module__}.{function.__name__}"
        shared_task(name=name)(function)
        PERIODIC_INTERVALS[name] = interval
        return function

    return register_task


def configure_celery(celery: "Celery[Any]", settings: Settings) -> None:
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:",
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_default_queue="default",
        task_ignore_result=True,
        # The job sweep resends a lost message, so a request never waits for the broker.
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    configure_celery(celery, settings)
    celery.set_default()
    app.extensions["celery"] = celery
