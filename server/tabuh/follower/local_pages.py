"""What a follower serves itself while it is unpaired or the main box is unreachable."""

import logging
import socket
from http import HTTPStatus
from http.client import HTTPException
from http.server import BaseHTTPRequestHandler
from socketserver import BaseServer
from urllib.parse import parse_qsl

from jinja2 import Environment, PackageLoader

from tabuh.box.pinning import FingerprintMismatchError
from tabuh.clock.system_clock import SystemClock
from tabuh.follower.main_box import MainBox

logger = logging.getLogger(__name__)

PAGE_PATH = "/tv/"
DEFAULT_ADDRESS = "tabuh.local:8443"
MAX_FORM_BYTES = 1024

templates = Environment(loader=PackageLoader("tabuh.follower", "."), autoescape=True)


def render_page(**values: object) -> bytes:
    return templates.get_template("page.html.jinja").render(values).encode()


class LocalPageHandler(BaseHTTPRequestHandler):
    # Chromium opens connections ahead of need. An idle one must not outlast the outage.
    timeout = 5

    def __init__(
        self,
        request: socket.socket,
        client_address: tuple[str, int],
        server: BaseServer,
        main_box: MainBox,
        clock: SystemClock,
    ) -> None:
        self._main_box = main_box
        self._clock = clock
        super().__init__(request, client_address, server)

    def do_GET(self) -> None:
        if self.path != PAGE_PATH:
            self.send_error(HTTPStatus.BAD_GATEWAY)
        elif self._main_box.pairing is None:
            self._send_page(render_page(has_form=True, address=DEFAULT_ADDRESS))
        elif self._is_saved_page_usable():
            self._send_page(self._main_box.page_path.read_bytes())
        else:
            self._send_page(render_page())

    def do_POST(self) -> None:
        if self.path != PAGE_PATH or self._main_box.pairing is not None:
            self.send_error(HTTPStatus.BAD_GATEWAY)
            return
        length = min(int(self.headers.get("Content-Length", 0)), MAX_FORM_BYTES)
        form = dict(parse_qsl(self.rfile.read(length).decode(errors="replace")))
        address, code = form.get("address", "").strip(), form.get("code", "")
        error = self._attempt_pairing(address, code)
        self._send_page(render_page(has_form=bool(error), error=error, address=address, code=code))

    def log_message(self, format: str, *args: object) -> None:
        logger.debug(format, *args)

    def _attempt_pairing(self, address: str, code: str) -> str | None:
        """Return the name of the field to correct, or None on success."""
        try:
            self._main_box.pair(address, code)
        except (ValueError, FingerprintMismatchError) as error:
            logger.warning("Pairing was refused: %s", error)
            return "code"
        except (OSError, HTTPException) as error:
            logger.warning("Pairing could not reach %s: %s", address, error)
            return "address"
        return None

    def _is_saved_page_usable(self) -> bool:
        """Without the main box the page counts down on this box's clock, which must be right."""
        page_path = self._main_box.page_path
        if not page_path.exists():
            return False
        hardware_time = self._clock.read_hardware_time()
        has_kept_time = hardware_time and hardware_time.timestamp() >= page_path.stat().st_mtime
        return self._clock.is_ntp_synchronized() or bool(has_kept_time)

    def _send_page(self, content: bytes) -> None:
        self.send_response(HTTPStatus.OK)
        self.send_header("Content-Type", "text/html; charset=utf-8")
        self.send_header("Cache-Control", "no-store")
        self.end_headers()
        self.wfile.write(content)
