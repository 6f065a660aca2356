"""The sweep that resends due retries and jobs that a crash or a broker outage interrupted."""

from datetime import timedelta

from sqlalchemy import select

from tabuh.database import db
from tabuh.jobs.celery_app import periodic_task
from tabuh.jobs.models import Job
from tabuh.jobs.service import dispatch_job, is_job_due


@periodic_task(timedelta(seconds=20))
def requeue_jobs() -> None:
    for job in db.session.scalars(select(Job)):
        if is_job_due(job):
            dispatch_job(job)
