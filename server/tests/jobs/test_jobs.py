from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from tabuh.database import db
from tabuh.jobs import service
from tabuh.jobs.models import Job
from tabuh.jobs.service import JobType, run_job, try_lock_job


@pytest.fixture
def job_type(app):
    yield JobType("test_job", run=Mock(), on_failure=Mock(), max_attempts=2, max_restarts=2)
    del service.JOB_TYPES["test_job"]


def enqueue_job(job_type):
    job_type.enqueue("argument")
    db.session.commit()
    return db.session.scalar(select(Job))


def test_job_runs_once(job_type, run_jobs):
    job = enqueue_job(job_type)

    run_jobs()
    run_job(job.id)

    job_type.run.assert_called_once_with("argument")


def test_rolled_back_job_never_runs(job_type, run_jobs):
    job_type.enqueue("argument")
    db.session.rollback()

    run_jobs()

    job_type.run.assert_not_called()


def test_job_survives_a_broker_outage(job_type, run_jobs, monkeypatch):
    monkeypatch.setattr(service, "dispatch_job", Mock(side_effect=ConnectionError))
    enqueue_job(job_type)

    run_jobs()

    job_type.run.assert_called_once()


def test_running_job_is_not_started_twice(job_type):
    job = enqueue_job(job_type)

    with try_lock_job(job.id):
        run_job(job.id)

    job_type.run.assert_not_called()


@pytest.mark.parametrize("clock_change", [timedelta(minutes=1), timedelta(days=-365)])
def test_failing_job_is_retried_then_reported(job_type, run_jobs, clock, clock_change):
    job_type.run.side_effect = RuntimeError
    enqueue_job(job_type)
    run_jobs()
    clock.set_time(clock.get_time() + clock_change)

    run_jobs()

    assert job_type.run.call_count == 2
    job_type.on_failure.assert_called_once_with("argument")


def interrupt_job(job_type, job, interruption_count):
    job_type.run.side_effect = OperationalError("SELECT 1", None, ConnectionError())
    for _ in range(interruption_count):
        with pytest.raises(OperationalError):
            run_job(job.id)
    job_type.run.side_effect = None


def test_interrupted_job_starts_again_after_its_attempts(job_type):
    job = enqueue_job(job_type)
    interrupt_job(job_type, job, 3)

    run_job(job.id)

    assert job_type.run.call_count == 4
    job_type.on_failure.assert_not_called()


def test_job_that_is_always_interrupted_is_reported(job_type):
    job = enqueue_job(job_type)
    interrupt_job(job_type, job, 4)

    run_job(job.id)

    assert job_type.run.call_count == 4
    job_type.on_failure.assert_called_once_with("argument")
