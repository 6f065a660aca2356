"""Durable jobs: a Job row is the state, and a Celery message only wakes a worker."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from celery import shared_task
from sqlalchemy import delete, func, select

from tabuh.clients import get_current_time
from tabuh.database import DATABASE_OUTAGE_ERRORS, db, run_after_commit
from tabuh.jobs.celery_app import QueueName
from tabuh.jobs.models import Job

logger = logging.getLogger(__name__)

JOB_TYPES: dict[str, "JobType"] = {}


@dataclass(frozen=True)
class JobType:
    """run and on_failure receive the job's argument, normally a row id.

    run must be safe to repeat, because a power cut restarts it. It may commit progress.
    on_failure runs once, after max_attempts attempts. If a crash or a database outage interrupted
    the last of them, the job starts again, at most max_restarts times.
    """

    name: str
    run: Callable[[str], None]
    on_failure: Callable[[str], None]
    queue: QueueName = "default"
    max_attempts: int = 3
    max_restarts: int = 0
    retry_delay: timedelta = timedelta(seconds=30)

    def __post_init__(self) -> None:
        JOB_TYPES[self.name] = self

    def enqueue(self, argument: str | UUID = "") -> None:
        """Add the job to the current transaction."""
        job = Job(id=uuid4(), name=self.name, argument=str(argument))
        db.session.add(job)
        run_after_commit(lambda: dispatch_job(job))


def dispatch_job(job: Job) -> None:
    run_job_task.apply_async((str(job.id),), queue=JOB_TYPES[job.name].queue)


@shared_task(name="tabuh.run_job")
def run_job_task(job_id: str) -> None:
    run_job(UUID(job_id))


def is_job_due(job: Job) -> bool:
    if job.retry_at is None:
        return True
    # A wait longer than retry_delay means that the clock was set back.
    remaining = job.retry_at - get_current_time()
    return not timedelta(0) < remaining <= JOB_TYPES[job.name].retry_delay


def list_due_jobs() -> list[Job]:
    return [job for job in db.session.scalars(select(Job)) if is_job_due(job)]


def run_job(job_id: UUID) -> None:
    with try_lock_job(job_id) as is_locked:
        job = db.session.get(Job, job_id, populate_existing=True) if is_locked else None
        if job is None or not is_job_due(job):
            return
        job_type = JOB_TYPES[job.name]
        can_start = job.attempt_count < job_type.max_attempts + job_type.max_restarts
        if can_start and attempt_job(job, job_type):
            finish_job(job)
        elif job.attempt_count >= job_type.max_attempts:
            job_type.on_failure(job.argument)
            finish_job(job)


def attempt_job(job: Job, job_type: JobType) -> bool:
    job.attempt_count += 1
    db.session.commit()
    try:
        job_type.run(job.argument)
        db.session.flush()
    except DATABASE_OUTAGE_ERRORS:
        # An interruption, not a fault of the job. The sweep starts it again.
        raise
    except Exception:
        # Any other error counts as a failed attempt; otherwise the sweep would repeat it at once.
        db.session.rollback()
        logger.exception("Job %s(%s) failed attempt %d", job.name, job.argument, job.attempt_count)
        job.retry_at = get_current_time() + job_type.retry_delay
        db.session.commit()
        return False
    return True


def finish_job(job: Job) -> None:
    db.session.execute(delete(Job).where(Job.id == job.id))
    db.session.commit()


@contextmanager
def try_lock_job(job_id: UUID) -> Iterator[bool]:
    """Hold an advisory lock on a dedicated connection, which a crash releases."""
    with db.engine.begin() as connection:
        lock_key = func.hashtextextended(f"job:{job_id}", 0)
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))
