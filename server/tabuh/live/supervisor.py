"""The process that runs MediaMTX and the open broadcast. All of its state is in the database."""

import json
import logging
import signal
import threading
from pathlib import Path
from typing import IO

from flask import Flask
from sqlalchemy.exc import OperationalError

from tabuh.database import db
from tabuh.live import mediamtx, service
from tabuh.live.models import DestinationState, LiveSession, LiveStatus
from tabuh.live.processes import RestartingProcess
from tabuh.live.runner import BroadcastRunner
from tabuh.live.schemas import LiveSessionResponse
from tabuh.live.status import announce_status, find_open_session
from tabuh.settings import get_settings

logger = logging.getLogger(__name__)

TICK_INTERVAL_SECONDS = 0.25


class MediaServer(RestartingProcess):
    def __init__(self, configuration_path: Path, configuration: dict[str, object]) -> None:
        super().__init__("mediamtx")
        self._configuration_path = configuration_path
        configuration_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        # JSON is valid YAML.
        configuration_path.write_text(json.dumps(configuration))

    def build_command(self) -> list[str]:
        return ["mediamtx", str(self._configuration_path)]

    def read_output(self, output: IO[bytes]) -> None:
        self.log_lines(output)


class Supervisor:
    def __init__(self, app: Flask) -> None:
        self.runner: BroadcastRunner | None = None
        self.stop_requested = threading.Event()
        self._app = app
        with app.app_context():
            configuration_path = get_settings().data_directory / "live" / "mediamtx.yml"
            self.media_server = MediaServer(configuration_path, mediamtx.build_configuration())

    def run(self) -> None:
        self.media_server.start()
        try:
            while not self.stop_requested.wait(TICK_INTERVAL_SECONDS):
                self._run_tick()
        finally:
            self._close_runner()
            self.media_server.stop()

    def _run_tick(self) -> None:
        try:
            with self._app.app_context():
                if session := find_open_session(lock=True):
                    self._supervise(session)
                    db.session.commit()
        except OperationalError as error:
            # The media keeps flowing while the database restarts.
            logger.warning("The database is unavailable: %s", error.orig)

    def _supervise(self, session: LiveSession) -> None:
        if self.runner is None or self.runner.session_id != session.id:
            self._close_runner()
            self.runner = BroadcastRunner(session)
        self.runner.enforce_limits(session)
        if session.status is not LiveStatus.STOPPING:
            self._update_broadcast(self.runner, session)
        elif self._stop_broadcast(self.runner):
            service.finish_session(session)
            self._close_runner()

    def _update_broadcast(self, runner: BroadcastRunner, session: LiveSession) -> None:
        previous_state = LiveSessionResponse.model_validate(session)
        try:
            runner.update(session)
        except mediamtx.MediaServerError as error:
            logger.warning("%s", error)
            report_signal_loss(session)
        if LiveSessionResponse.model_validate(session) != previous_state:
            announce_status(session)

    def _stop_broadcast(self, runner: BroadcastRunner) -> bool:
        try:
            return runner.stop_media()
        except mediamtx.MediaServerError:
            # A MediaMTX that cannot start has nothing left to stop.
            process = self.media_server.process
            return process is None or process.poll() is not None

    def _close_runner(self) -> None:
        if self.runner is not None:
            self.runner.pipeline.close()
            self.runner = None


def report_signal_loss(session: LiveSession) -> None:
    session.has_signal = False
    for name in ("screen_state", "platform_state", "record_state"):
        if getattr(session, name) is DestinationState.ACTIVE:
            setattr(session, name, DestinationState.WAITING)


def run_supervisor(app: Flask) -> None:
    """Supervise until SIGTERM or SIGINT. An open broadcast resumes at the next start."""
    supervisor = Supervisor(app)
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: supervisor.stop_requested.set())
    supervisor.run()
