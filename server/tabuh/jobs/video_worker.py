"""The Celery application of the video queue: celery -A tabuh.jobs.video_worker worker.

The queue is empty on most days, so this process does not hold the Flask application in memory.
It runs the jobs in a subprocess, which loads the entry point that FLASK_APP names.
"""

import subprocess
import sys

from celery import Celery

from tabuh.jobs.celery_app import RUN_JOB_TASK_NAME, configure_celery
from tabuh.settings import Settings

QUEUE_NAME = "video"

celery = Celery("tabuh")
configure_celery(celery, Settings())


@celery.task(name=RUN_JOB_TASK_NAME, shared=False)
def run_video_jobs(_job_id: str) -> None:
    # A message follows its job's commit, so the subprocess finds the job of each purged message.
    with celery.connection_for_write() as connection:
        celery.amqp.queues[QUEUE_NAME].bind(connection).purge()
    subprocess.run([sys.executable, "-m", "flask", "run-jobs", QUEUE_NAME], check=True)
