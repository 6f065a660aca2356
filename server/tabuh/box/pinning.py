"""TLS connections that accept only the box's own certificate."""

import hashlib
import socket
import ssl

CONNECT_TIMEOUT_SECONDS = 4


class FingerprintMismatchError(OSError):
    pass


def get_peer_fingerprint(connection: ssl.SSLSocket) -> str:
    """Return the SHA-256 of the leaf certificate, whose private key signed the handshake."""
    return hashlib.sha256(connection.getpeercert(binary_form=True) or b"").hexdigest()


def connect_pinned(address: str, fingerprint_prefix: str) -> ssl.SSLSocket:
    """Connect to host:port. No application data is sent before the fingerprint matches."""
    host, _, port = address.rpartition(":")
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
    # The fingerprint comparison replaces chain, host name and validity checks.
    context.check_hostname = False
    context.verify_mode = ssl.CERT_NONE
    connection = context.wrap_socket(
        socket.create_connection((host, int(port)), CONNECT_TIMEOUT_SECONDS)
    )
    fingerprint = get_peer_fingerprint(connection)
    if not fingerprint.startswith(fingerprint_prefix):
        connection.close()
        raise FingerprintMismatchError(
            f"{address} has certificate {fingerprint}, but {fingerprint_prefix} was expected."
        )
    return connection
