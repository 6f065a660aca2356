"""The main function of each server process."""

import os
from collections.abc import Callable

from flask import Flask
from gunicorn.app.base import Application

from tabuh.app import create_app, create_base_app
from tabuh.clients import ExternalClients
from tabuh.jobs.celery_app import PERIODIC_INTERVALS
from tabuh.jobs.scheduler import start_scheduler
from tabuh.live.supervisor import run_supervisor
from tabuh.settings import Settings

ClientFactory = Callable[[], ExternalClients]
Service = Callable[[ClientFactory], None]

JOB_NICENESS = 5
VIDEO_JOB_NICENESS = 15


class ApiServer(Application):  # type: ignore[misc]  # gunicorn has no type annotations.
    def __init__(self, create_clients: ClientFactory) -> None:
        self._create_clients = create_clients
        super().__init__()

    def load_config(self) -> None:
        self.load_config_from_module_name_or_filename("python:tabuh.serve.gunicorn_config")

    def load(self) -> Flask:
        """Runs in each gunicorn worker, after its mode is in the environment."""
        return create_app(Settings(), self._create_clients())


def run_api(create_clients: ClientFactory) -> None:
    ApiServer(create_clients).run()


def run_worker(create_clients: ClientFactory) -> None:
    os.nice(JOB_NICENESS)
    celery = create_base_app(Settings(), create_clients()).extensions["celery"]
    start_scheduler(celery, PERIODIC_INTERVALS)
    celery.Worker(queues=["default"], pool="threads", concurrency=4, quiet=True).start()


def run_video_worker(create_clients: ClientFactory) -> None:
    os.nice(VIDEO_JOB_NICENESS)
    celery = create_base_app(Settings(), create_clients()).extensions["celery"]
    celery.Worker(queues=["video"], pool="solo", quiet=True).start()


def run_live(create_clients: ClientFactory) -> None:
    run_supervisor(create_base_app(Settings(), create_clients()))


SERVICES: dict[str, Service] = {
    "api": run_api,
    "worker": run_worker,
    "video-worker": run_video_worker,
    "live": run_live,
}
