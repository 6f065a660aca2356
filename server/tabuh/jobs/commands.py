from typing import get_args

import click
from flask import Blueprint, current_app

from tabuh.database import db
from tabuh.jobs.celery_app import QueueName
from tabuh.jobs.service import JOB_TYPES, list_due_jobs, run_job

blueprint = Blueprint("job_commands", __name__, cli_group=None)


@blueprint.cli.command("run-jobs")
@click.argument("queue_name", type=click.Choice(get_args(QueueName)))
def run_queue_jobs(queue_name: QueueName) -> None:
    """Run each due job of a queue once."""
    job_ids = [job.id for job in list_due_jobs() if JOB_TYPES[job.name].queue == queue_name]
    db.session.close()
    for job_id in job_ids:
        with current_app.app_context():
            run_job(job_id)
