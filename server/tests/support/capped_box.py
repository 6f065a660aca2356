"""A real gunicorn process and video worker, each under a memory cap."""

import json
import mmap
import os
import signal
import subprocess
import sys
import threading
import time
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import httpx

from tabuh.media.purposes import MEBIBYTE
from tabuh_dev.fakes.ports import reserve_port
from tests.support.database import create_temporary_database
from tests.support.gunicorn import PYTHON_PATH, SERVE_COMMAND, is_box_listening
from tests.support.polling import wait_until

# What the box's 4 GB leave beside Chromium, PostgreSQL and the other processes.
MEMORY_CAP_BYTES = 1536 * MEBIBYTE
REQUEST_TIMEOUT_SECONDS = 60
SAMPLE_INTERVAL_SECONDS = 0.02


def measure_resident_bytes(process_id):
    """Include descendants. A process can exit at any point."""
    with suppress(OSError):
        directory = Path(f"/proc/{process_id}")
        page_count = int((directory / "statm").read_text().split()[1])
        child_ids = " ".join(path.read_text() for path in directory.glob("task/*/children"))
        return page_count * mmap.PAGESIZE + sum(map(measure_resident_bytes, child_ids.split()))
    return 0


class CappedBox:
    def __init__(self, url, token, data_directory, process_ids):
        self.url, self.token, self.data_directory = url, token, data_directory
        self._process_ids = process_ids
        self.reset_measurements()

    def reset_measurements(self):
        self.busy_seconds = self.peak_bytes = 0

    @contextmanager
    def measure_usage(self):
        finished = threading.Event()

        def sample_memory():
            while True:
                resident_bytes = sum(map(measure_resident_bytes, self._process_ids))
                self.peak_bytes = max(self.peak_bytes, resident_bytes)
                if finished.wait(SAMPLE_INTERVAL_SECONDS):
                    return

        threading.Thread(target=sample_memory).start()
        start = time.monotonic()
        try:
            yield
        finally:
            self.busy_seconds += time.monotonic() - start
            finished.set()

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        client = httpx.Client(verify=False, trust_env=False, timeout=REQUEST_TIMEOUT_SECONDS)
        with client, self.measure_usage():
            return client.request(method, self.url + path, headers=headers, **options)

    def list_media_files(self):
        return {path for path in (self.data_directory / "media").rglob("*") if path.is_file()}

    def upload_file(self, path, content, **fields):
        """Return the error code of a refusal, which must leave no file, or else the reply."""
        previous_files = self.list_media_files()
        response = self.send_request("POST", path, files={"file": ("a", content)}, data=fields)
        if response.is_success:
            return response.json()
        wait_until(lambda: self.list_media_files() <= previous_files, "the upload's removal")
        return response.json()["code"]


@contextmanager
def run_capped_process(command, environment):
    # The cap counts each thread's whole stack, used or not.
    arguments = ["prlimit", f"--data={MEMORY_CAP_BYTES}", f"--stack={2 * MEBIBYTE}", *command]
    with subprocess.Popen(arguments, env=environment, start_new_session=True) as process:
        try:
            yield process.pid
        finally:
            os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def run_capped_box(data_directory):
    port = reserve_port()
    with ExitStack() as stack:
        environment = os.environ | {
            "PYTHONPATH": PYTHON_PATH,
            "DATABASE_URL": stack.enter_context(create_temporary_database()),
            "TABUH_REDIS_PREFIX": f"tabuh-test-{uuid4().hex}",
            "TABUH_DATA_DIRECTORY": str(data_directory),
            "TABUH_BIND_HOST": "127.0.0.1",
            "TABUH_ADVERTISED_HOST": "127.0.0.1",
            "TABUH_PORT": str(port),
            "TABUH_CLOUD_PORT": str(reserve_port()),
        }
        prepare_command = [sys.executable, "-m", "tabuh_dev.prepare", "blank"]
        credentials = json.loads(subprocess.check_output(prepare_command, env=environment))
        process_ids = [
            stack.enter_context(run_capped_process([*SERVE_COMMAND, service], environment))
            for service in ("api", "video-worker")
        ]
        address, token = f"127.0.0.1:{port}", credentials["deviceTokens"]["Admin"]
        wait_until(lambda: is_box_listening(address, credentials["certFingerprint"]), "gunicorn")
        yield CappedBox(f"https://{address}", token, data_directory, process_ids)
