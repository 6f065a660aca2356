"""The loopback server through which a follower's Chromium reaches the main box.

Chromium can only be told to accept a key anywhere in a certificate chain, which any host can
present. The gateway compares the leaf certificate on every handshake instead.
"""

import logging
import select
import socket
import ssl
import threading
from http.client import HTTPException
from socketserver import BaseRequestHandler, ThreadingTCPServer

from tabuh.clock.system_clock import SystemClock
from tabuh.follower.local_pages import LocalPageHandler
from tabuh.follower.main_box import MainBox

logger = logging.getLogger(__name__)

# Larger than a TLS record, so that no decrypted data waits unseen by select.
READ_SIZE_BYTES = 1 << 16
SYNCHRONIZATION_INTERVAL_SECONDS = 30


class Gateway(ThreadingTCPServer):
    allow_reuse_address = True
    daemon_threads = True
    request_queue_size = 64

    def __init__(self, port: int, main_box: MainBox, clock: SystemClock) -> None:
        super().__init__(("127.0.0.1", port), BaseRequestHandler)
        self._main_box = main_box
        self._clock = clock

    def start(self) -> None:
        threading.Thread(target=self.serve_forever, daemon=True).start()
        threading.Thread(target=self._synchronize_forever, daemon=True).start()

    def finish_request(self, request: object, client_address: tuple[str, int]) -> None:
        assert isinstance(request, socket.socket)
        try:
            upstream = self._main_box.connect()
        except ConnectionError:
            LocalPageHandler(request, client_address, self, self._main_box, self._clock)
            return
        with upstream:
            try:
                forward_streams(request, upstream)
            except OSError as error:
                logger.debug("A forwarded connection ended: %s", error)

    def _synchronize_forever(self) -> None:
        while True:
            try:
                self._main_box.synchronize()
            except (OSError, HTTPException) as error:
                logger.warning("Synchronizing with the main box failed: %s", error)
            self._main_box.pairing_created.wait(SYNCHRONIZATION_INTERVAL_SECONDS)
            self._main_box.pairing_created.clear()


def forward_streams(client: socket.socket, upstream: ssl.SSLSocket) -> None:
    """Copy both directions on one thread, because a TLS socket is not thread-safe."""
    destinations: dict[socket.socket, socket.socket] = {client: upstream, upstream: client}
    for connection in destinations:
        connection.setblocking(True)
        connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
    while True:
        for source in select.select(destinations, [], [])[0]:
            data = read_available(source)
            if data == b"":
                return
            if data is not None:
                destinations[source].sendall(data)


def read_available(source: socket.socket) -> bytes | None:
    """Return None if only a partial record or a TLS session ticket has arrived."""
    source.setblocking(False)
    try:
        return source.recv(READ_SIZE_BYTES)
    except ssl.SSLWantReadError:
        return None
    finally:
        source.setblocking(True)
