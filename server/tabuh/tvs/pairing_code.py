"""The format of a follower's pairing code, shared by the server and the kiosk."""

from tabuh.access.codes import format_code, normalize_code

SECRET_LENGTH = 8
FINGERPRINT_PREFIX_LENGTH = 16


def format_pairing_code(secret: str, fingerprint: str) -> str:
    return format_code(secret + fingerprint[:FINGERPRINT_PREFIX_LENGTH].upper())


def parse_fingerprint_prefix(code: str) -> str:
    prefix = normalize_code(code)[SECRET_LENGTH:].lower()
    if len(prefix) != FINGERPRINT_PREFIX_LENGTH:
        expected_length = SECRET_LENGTH + FINGERPRINT_PREFIX_LENGTH
        raise ValueError(f"code must have {expected_length} letters and digits.")
    return prefix
