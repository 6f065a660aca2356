"""A thread that keeps the reverse tunnel open for as long as a relay is linked."""

import logging
import subprocess
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryFile

from flask import Flask
from sqlalchemy import update

from tabuh.api.errors import ApiError
from tabuh.box.identity import get_identity
from tabuh.box.pinning import connect_pinned
from tabuh.clients import get_current_time
from tabuh.cloud.link_code import parse_link_code
from tabuh.cloud.models import CloudLink, TunnelStatus
from tabuh.cloud.service import find_cloud_link
from tabuh.cloud.ssh import RelayPortError, convert_ssh_output, prepare_sftp_command
from tabuh.database import db
from tabuh.realtime.events import announce_change
from tabuh.settings import get_settings

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 1
PROBE_INTERVAL_SECONDS = 60
# How long a new tunnel may stay unreachable before its status is FAILED.
STARTUP_TIMEOUT_SECONDS = 20
MAX_RETRY_DELAY_SECONDS = 30


class TunnelSupervisor(threading.Thread):
    def __init__(self, app: Flask) -> None:
        super().__init__(name="tunnel-supervisor", daemon=True)
        self._app = app
        self._stop_requested = threading.Event()
        self._retry_delay_seconds = POLL_INTERVAL_SECONDS

    def run(self) -> None:
        while not self._stop_requested.is_set():
            try:
                with self._app.app_context():
                    self._serve_current_link()
            except Exception:
                # Nothing restarts this thread, so it must outlive a database or ssh error.
                logger.exception("Tunnel supervision failed")
                self._stop_requested.wait(MAX_RETRY_DELAY_SECONDS)

    def stop(self) -> None:
        self._stop_requested.set()
        self.join()

    def _serve_current_link(self) -> None:
        link = load_link()
        if link is None:
            self._retry_delay_seconds = POLL_INTERVAL_SECONDS
            self._stop_requested.wait(POLL_INTERVAL_SECONDS)
            return
        try:
            with open_tunnel(link) as process:
                self._monitor_tunnel(link, process)
        except ApiError as error:
            logger.warning("Tunnel to %s closed: %s", link.address, error)
            save_status(link, TunnelStatus.FAILED, error.code)
            self._wait_while_linked(link, self._retry_delay_seconds)
            self._retry_delay_seconds = min(self._retry_delay_seconds * 2, MAX_RETRY_DELAY_SECONDS)

    def _monitor_tunnel(self, link: CloudLink, process: subprocess.Popen[bytes]) -> None:
        """Return when ssh exits, the link changes or the supervisor stops."""
        started_at = next_probe_at = time.monotonic()
        while self._wait_while_linked(link, POLL_INTERVAL_SECONDS) and process.poll() is None:
            if time.monotonic() < next_probe_at:
                continue
            if is_box_reachable(link):
                save_status(link, TunnelStatus.CONNECTED)
                self._retry_delay_seconds = POLL_INTERVAL_SECONDS
                next_probe_at = time.monotonic() + PROBE_INTERVAL_SECONDS
            elif time.monotonic() - started_at > STARTUP_TIMEOUT_SECONDS:
                save_status(link, TunnelStatus.FAILED, RelayPortError.code)
                next_probe_at = time.monotonic() + MAX_RETRY_DELAY_SECONDS

    def _wait_while_linked(self, link: CloudLink, duration_seconds: int) -> bool:
        """Return False as soon as link is replaced or the supervisor stops."""
        for _ in range(duration_seconds // POLL_INTERVAL_SECONDS):
            if self._stop_requested.wait(POLL_INTERVAL_SECONDS):
                return False
            current_link = load_link()
            if current_link is None or current_link.id != link.id:
                return False
        return True


def load_link() -> CloudLink | None:
    """Return a detached row, so that no transaction stays open while the tunnel runs."""
    link = find_cloud_link()
    db.session.close()
    return link


@contextmanager
def open_tunnel(link: CloudLink) -> Iterator[subprocess.Popen[bytes]]:
    """Run ssh for the block, and raise the matching ApiError if ssh exited by itself."""
    access = parse_link_code(link.link_code)
    forwarding = f"{access.public_port}:127.0.0.1:{get_settings().cloud_port}"
    with (
        prepare_sftp_command(access, "-R", forwarding) as command,
        TemporaryFile("w+", errors="replace") as error_file,
        # The idle SFTP session ends when stdin closes, so ssh does not outlive a killed server.
        subprocess.Popen(
            command, stdin=subprocess.PIPE, stdout=subprocess.DEVNULL, stderr=error_file
        ) as process,
    ):
        try:
            yield process
            if process.poll() is not None:
                error_file.seek(0)
                raise convert_ssh_output(error_file.read())
        finally:
            process.terminate()


def is_box_reachable(link: CloudLink) -> bool:
    """Connect as a phone does, which also tests the relay's firewall and the cloud process."""
    try:
        connect_pinned(link.address, get_identity().fingerprint).close()
    except OSError as error:
        logger.info("Probe of %s failed: %s", link.address, error)
        return False
    return True


def save_status(link: CloudLink, status: TunnelStatus, error_code: str | None = None) -> None:
    if (link.status, link.error_code) == (status, error_code):
        return
    changed_at = link.status_changed_at if link.status is status else get_current_time()
    link.status, link.status_changed_at, link.error_code = status, changed_at, error_code
    db.session.execute(
        update(CloudLink)
        .where(CloudLink.id == link.id)
        .values(status=status, status_changed_at=changed_at, error_code=error_code)
        .execution_options(skip_change_log=True)
    )
    announce_change(CloudLink, str(link.id))
    db.session.commit()
