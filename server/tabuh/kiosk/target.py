"""The page that a kiosk displays, and the credentials for it."""

import base64
import hashlib
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from tabuh.access.principal import MAIN_DISPLAY_ID
from tabuh.access.tokens import create_token
from tabuh.box.identity import load_identity
from tabuh.follower.main_box import MainBox
from tabuh.kiosk.settings import KioskSettings


@dataclass(frozen=True)
class DisplayTarget:
    base_url: str
    token: str
    chromium_flags: list[str]
    # True once a takeover, a pairing or a revocation has changed the credentials.
    is_outdated: Callable[[], bool]

    def get_page_url(self) -> str:
        # A fragment is never sent in a request, so the token stays out of logs and referrers.
        return f"{self.base_url}/tv/#token={self.token}"


def hash_public_key(certificate_path: Path) -> str:
    certificate = x509.load_pem_x509_certificate(certificate_path.read_bytes())
    key = certificate.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    return base64.b64encode(hashlib.sha256(key).digest()).decode()


def load_main_target(settings: KioskSettings) -> DisplayTarget:
    identity = load_identity(settings.data_directory)
    key_hash = hash_public_key(identity.certificate_path)
    return DisplayTarget(
        base_url=f"https://127.0.0.1:{settings.port}",
        token=create_token(identity.signing_key, "display", MAIN_DISPLAY_ID),
        # This accepts any chain that contains the key, which is adequate on loopback only.
        chromium_flags=[f"--ignore-certificate-errors-spki-list={key_hash}"],
        is_outdated=identity.is_replaced,
    )


def load_follower_target(settings: KioskSettings, main_box: MainBox) -> DisplayTarget:
    pairing = main_box.pairing
    return DisplayTarget(
        base_url=f"http://127.0.0.1:{settings.port}",
        token=pairing.token if pairing else "",
        chromium_flags=[],
        is_outdated=lambda: main_box.pairing is not pairing,
    )
