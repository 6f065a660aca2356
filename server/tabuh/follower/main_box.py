"""The follower's stored pairing, and its requests to the main box."""

import logging
import ssl
import threading
from dataclasses import dataclass
from http import HTTPStatus
from http.client import HTTPConnection
from pathlib import Path

from pydantic import BaseModel

from tabuh.box.files import replace_file
from tabuh.box.pinning import connect_pinned, get_peer_fingerprint
from tabuh.tvs.pairing_code import parse_fingerprint_prefix
from tabuh.tvs.schemas import TvCredentials, TvPairingRequest

logger = logging.getLogger(__name__)


class PairingRefusedError(ValueError):
    pass


class Pairing(BaseModel):
    fingerprint: str
    token: str
    addresses: list[str]


@dataclass(frozen=True)
class Reply:
    status: int
    body: bytes


def send_request(
    connection: ssl.SSLSocket, path: str, *, token: str = "", json_body: str | None = None
) -> Reply:
    """Send one request and close connection. json_body makes it a POST."""
    client = HTTPConnection("tabuh.local")
    client.sock = connection
    headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
    with connection:
        client.request("GET" if json_body is None else "POST", path, json_body, headers)
        response = client.getresponse()
        return Reply(response.status, response.read())


def request_pairing(address: str, code: str) -> Pairing:
    """The code carries a fingerprint prefix, which is checked before the code is sent."""
    body = TvPairingRequest(code=code).model_dump_json()
    connection = connect_pinned(address, parse_fingerprint_prefix(code))
    fingerprint = get_peer_fingerprint(connection)
    reply = send_request(connection, "/tvs/pair", json_body=body)
    if reply.status != HTTPStatus.OK:
        raise PairingRefusedError(f"POST /tvs/pair returned HTTP {reply.status}.")
    credentials = TvCredentials.model_validate_json(reply.body)
    addresses = list(dict.fromkeys([address, *credentials.addresses]))
    return Pairing(fingerprint=fingerprint, token=credentials.token, addresses=addresses)


class MainBox:
    def __init__(self, data_directory: Path) -> None:
        data_directory.mkdir(parents=True, exist_ok=True)
        self._pairing_path = data_directory / "pairing.json"
        # The latest TV page. Chromium caches its assets, and the page stores its own data.
        self.page_path = data_directory / "tv-page.html"
        self.pairing_created = threading.Event()
        self.pairing: Pairing | None = None
        if self._pairing_path.exists():
            self.pairing = Pairing.model_validate_json(self._pairing_path.read_bytes())

    def pair(self, address: str, code: str) -> None:
        pairing = request_pairing(address, code)
        replace_file(self._pairing_path, pairing.model_dump_json().encode())
        self.pairing = pairing
        self.pairing_created.set()

    def connect(self) -> ssl.SSLSocket:
        """Connect to the first address that presents the pinned certificate."""
        pairing = self.pairing
        if pairing is None:
            raise ConnectionError("The follower is not paired.")
        for address in pairing.addresses:
            try:
                connection = connect_pinned(address, pairing.fingerprint)
            except OSError as error:
                logger.debug("Connecting to %s failed: %s", address, error)
                continue
            pairing.addresses = list(dict.fromkeys([address, *pairing.addresses]))
            return connection
        raise ConnectionError(f"The main box answers at none of {pairing.addresses}.")

    def synchronize(self) -> None:
        """Save the current TV page, or erase the pairing if the main box has revoked it."""
        if self.pairing is None:
            return
        reply = send_request(self.connect(), "/display/tv", token=self.pairing.token)
        if reply.status == HTTPStatus.UNAUTHORIZED:
            self._pairing_path.unlink()
            self.page_path.unlink(missing_ok=True)
            self.pairing = None
        elif (page := send_request(self.connect(), "/tv/")).status == HTTPStatus.OK:
            replace_file(self.page_path, page.body)
