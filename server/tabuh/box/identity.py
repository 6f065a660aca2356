"""The box's TLS certificate and token signing key, created on first start."""

import secrets
import shutil
import tempfile
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from flask import current_app

from tabuh.box.files import replace_file, sync_to_disk
from tabuh.settings import get_settings

IDENTITY_DIRECTORY_NAME = "identity"
CERTIFICATE_FILE = "certificate.pem"
PRIVATE_KEY_FILE = "private-key.pem"
SIGNING_KEY_FILE = "signing-key"
CERTIFICATE_NAME = "tabuh.local"
# Clients pin the fingerprint. Fixed validity dates keep the certificate independent of the clock.
NOT_BEFORE = datetime(1970, 1, 2, tzinfo=UTC)
NOT_AFTER = datetime(9999, 12, 31, tzinfo=UTC)


@dataclass(frozen=True)
class BoxIdentity:
    certificate_path: Path
    private_key_path: Path
    signing_key: bytes
    # SHA-256 of the DER certificate, in lowercase hexadecimal.
    fingerprint: str
    certificate_modified_ns: int

    def is_replaced(self) -> bool:
        """True once a restore has installed another identity in the same directory."""
        return self.certificate_path.stat().st_mtime_ns != self.certificate_modified_ns


def get_identity() -> BoxIdentity:
    identity: BoxIdentity = current_app.extensions["identity"]
    if identity.is_replaced():
        identity = current_app.extensions["identity"] = read_identity(get_settings().data_directory)
    return identity


def load_identity(data_directory: Path) -> BoxIdentity:
    directory = data_directory / IDENTITY_DIRECTORY_NAME
    if not directory.exists():
        create_identity_directory(directory)
    return read_identity(data_directory)


def read_identity(data_directory: Path) -> BoxIdentity:
    directory = data_directory / IDENTITY_DIRECTORY_NAME
    certificate_modified_ns = (directory / CERTIFICATE_FILE).stat().st_mtime_ns
    certificate = x509.load_pem_x509_certificate((directory / CERTIFICATE_FILE).read_bytes())
    return BoxIdentity(
        certificate_path=directory / CERTIFICATE_FILE,
        private_key_path=directory / PRIVATE_KEY_FILE,
        signing_key=(directory / SIGNING_KEY_FILE).read_bytes(),
        fingerprint=certificate.fingerprint(hashes.SHA256()).hex(),
        certificate_modified_ns=certificate_modified_ns,
    )


def replace_identity(data_directory: Path, source_data_directory: Path) -> None:
    """Safe to repeat. gunicorn reads the files on each handshake, so nothing needs a restart."""
    directory = data_directory / IDENTITY_DIRECTORY_NAME
    # The certificate is last because its change makes other processes reload.
    for file_name in (SIGNING_KEY_FILE, PRIVATE_KEY_FILE, CERTIFICATE_FILE):
        content = (source_data_directory / IDENTITY_DIRECTORY_NAME / file_name).read_bytes()
        replace_file(directory / file_name, content)


def create_identity_directory(directory: Path) -> None:
    """Stage the files in a mode 0700 directory and rename it, so the identity is never partial."""
    directory.parent.mkdir(parents=True, exist_ok=True)
    staging_directory = Path(tempfile.mkdtemp(dir=directory.parent))
    private_key = ec.generate_private_key(ec.SECP256R1())
    contents = {
        CERTIFICATE_FILE: create_certificate(private_key).public_bytes(serialization.Encoding.PEM),
        PRIVATE_KEY_FILE: private_key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ),
        SIGNING_KEY_FILE: secrets.token_bytes(32),
    }
    for file_name, content in contents.items():
        replace_file(staging_directory / file_name, content)
    try:
        staging_directory.rename(directory)
    except OSError:
        shutil.rmtree(staging_directory)
        # Another process that started at the same time may have created the identity first.
        if not directory.exists():
            raise
    sync_to_disk(directory.parent)


def create_certificate(private_key: ec.EllipticCurvePrivateKey) -> x509.Certificate:
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, CERTIFICATE_NAME)])
    return (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(NOT_BEFORE)
        .not_valid_after(NOT_AFTER)
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(CERTIFICATE_NAME)]), False)
        .sign(private_key, hashes.SHA256())
    )
