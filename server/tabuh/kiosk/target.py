"""The server that a kiosk displays, and the credentials for it."""

import base64
import hashlib
from dataclasses import dataclass
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from tabuh.access.principal import MAIN_DISPLAY_ID
from tabuh.access.tokens import create_token
from tabuh.box.identity import load_identity
from tabuh.kiosk.settings import KioskSettings


@dataclass(frozen=True)
class DisplayTarget:
    base_url: str
    certificate_path: Path
    token: str

    def get_page_url(self) -> str:
        # A fragment is never sent in a request, so the token stays out of logs and referrers.
        return f"{self.base_url}/tv/#token={self.token}"

    def get_public_key_hash(self) -> str:
        certificate = x509.load_pem_x509_certificate(self.certificate_path.read_bytes())
        key = certificate.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
        return base64.b64encode(hashlib.sha256(key).digest()).decode()


def load_main_target(settings: KioskSettings) -> DisplayTarget:
    identity = load_identity(settings.data_directory)
    return DisplayTarget(
        base_url=f"https://127.0.0.1:{settings.port}",
        certificate_path=identity.certificate_path,
        token=create_token(identity.signing_key, "display", MAIN_DISPLAY_ID),
    )
