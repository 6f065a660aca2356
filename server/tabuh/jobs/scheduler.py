"""A worker thread that sends each periodic task to the queue.

Celery beat follows the wall clock, so it would send nothing while the box's clock is behind its
last run, as after a power cut. This scheduler follows the monotonic clock.
"""

import logging
import sched
import threading
from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from celery import Celery
from kombu.exceptions import OperationalError as BrokerError

logger = logging.getLogger(__name__)


def schedule_tasks(
    scheduler: sched.scheduler, celery: "Celery[Any]", intervals: Mapping[str, timedelta]
) -> None:
    def schedule_task(name: str) -> None:
        scheduler.enter(intervals[name].total_seconds(), 0, send_task, (name,))

    def send_task(name: str) -> None:
        schedule_task(name)
        try:
            celery.send_task(name, expires=intervals[name].total_seconds())
        except BrokerError as error:
            logger.warning("Periodic task %s was not sent: %s", name, error)

    for name in intervals:
        schedule_task(name)


def start_scheduler(celery: "Celery[Any]", intervals: Mapping[str, timedelta]) -> None:
    scheduler = sched.scheduler()
    schedule_tasks(scheduler, celery, intervals)
    threading.Thread(target=scheduler.run, name="scheduler", daemon=True).start()
