"""The sweep that resends due retries and jobs that a crash or a broker outage interrupted."""

from datetime import timedelta

from tabuh.jobs.celery_app import periodic_task
from tabuh.jobs.service import dispatch_job, list_due_jobs


@periodic_task(timedelta(seconds=20))
def requeue_jobs() -> None:
    for job in list_due_jobs():
        dispatch_job(job)
