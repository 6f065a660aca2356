"""Child processes that restart until they are stopped."""

import logging
import re
import subprocess
import threading
import time
from abc import ABC, abstractmethod
from collections.abc import Callable, Hashable
from typing import IO, Generic, TypeVar

from tabuh.live.addresses import SourceError
from tabuh.live.models import SourceFailure

logger = logging.getLogger(__name__)

URL_PATTERN = re.compile(r"\w+://\S+")
MAX_RESTART_DELAY_SECONDS = 5
RESTART_DELAY_STEP_SECONDS = 0.5
PROGRESS_TIMEOUT_SECONDS = 3
STALL_TIMEOUT_SECONDS = 20


def redact_urls(text: str) -> str:
    """URLs hold camera passwords and stream keys."""
    return URL_PATTERN.sub("<url>", text)


class RestartingProcess(ABC):
    """Runs one command on its own thread, so that a slow start delays nothing else."""

    inherited_descriptors: tuple[int, ...] = ()

    def __init__(self, name: str) -> None:
        self.name = name
        self.process: subprocess.Popen[bytes] | None = None
        # Both describe the runs since the last progress.
        self.failure_count = 0
        self.source_failure: SourceFailure | None = None
        self._started_at = self._progressed_at = float("-inf")
        self._stop_requested = threading.Event()
        self._spawn_lock = threading.Lock()

    @abstractmethod
    def build_command(self) -> list[str]:
        """Called before each run. Raise SourceError to skip the run."""

    def read_output(self, output: IO[bytes]) -> None:
        """Consume standard output until it closes. The default reads ffmpeg's -progress."""
        previous_line = b""
        for line in output:
            if line.startswith(b"out_time_us=") and line != previous_line:
                if previous_line:
                    self.record_progress()
                previous_line = line

    @property
    def is_progressing(self) -> bool:
        return time.monotonic() - self._progressed_at < PROGRESS_TIMEOUT_SECONDS

    def record_progress(self) -> None:
        self._progressed_at = time.monotonic()
        self.failure_count, self.source_failure = 0, None

    def start(self) -> None:
        threading.Thread(target=self._run_until_stopped, name=self.name, daemon=True).start()

    def stop(self) -> None:
        with self._spawn_lock:
            self._stop_requested.set()
            if self.process is not None:
                self.process.kill()
                self.process.wait()

    def restart_if_stalled(self) -> None:
        stalled_seconds = time.monotonic() - max(self._started_at, self._progressed_at)
        if self.process is not None and stalled_seconds > STALL_TIMEOUT_SECONDS:
            self.process.kill()

    def log_lines(self, output: IO[bytes]) -> None:
        with output:
            for line in output:
                if text := line.decode(errors="replace").strip():
                    self.log_line(text)

    def log_line(self, line: str) -> None:
        logger.warning("%s: %s", self.name, redact_urls(line))

    def _run_until_stopped(self) -> None:
        while not self._stop_requested.is_set():
            try:
                self._run_command(self.build_command())
            except SourceError as error:
                self.source_failure = error.failure
            except OSError as error:
                logger.error("%s did not start: %s", self.name, error)
            self._progressed_at = float("-inf")
            self.failure_count += 1
            delay = self.failure_count * RESTART_DELAY_STEP_SECONDS
            self._stop_requested.wait(min(delay, MAX_RESTART_DELAY_SECONDS))

    def _run_command(self, command: list[str]) -> None:
        with self._spawn_lock:
            if self._stop_requested.is_set():
                return
            self._started_at = time.monotonic()
            self.process = process = subprocess.Popen(
                command,
                stdin=subprocess.PIPE,
                stdout=subprocess.PIPE,
                stderr=subprocess.PIPE,
                pass_fds=self.inherited_descriptors,
            )
        assert process.stdout is not None
        threading.Thread(target=self.log_lines, args=[process.stderr], daemon=True).start()
        self.read_output(process.stdout)
        process.wait()


ProcessT = TypeVar("ProcessT", bound=RestartingProcess)


class ProcessSlot(Generic[ProcessT]):
    """Holds at most one process, and replaces it when its inputs change."""

    def __init__(self) -> None:
        self.current: ProcessT | None = None
        self._inputs: Hashable = None

    def ensure_running(self, inputs: Hashable, create_process: Callable[[], ProcessT]) -> ProcessT:
        if self.current is None or inputs != self._inputs:
            self.stop()
            self.current, self._inputs = create_process(), inputs
            self.current.start()
        self.current.restart_if_stalled()
        return self.current

    def stop(self) -> None:
        if self.current is not None:
            self.current.stop()
            self.current = None
