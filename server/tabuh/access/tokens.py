"""Signing and verification of tokens. They carry no expiry, so they do not depend on the clock.

The kiosk imports this module, so it does not import the database layer.
"""

from functools import lru_cache
from typing import Literal

import jwt

TOKEN_ALGORITHM = "HS256"

TokenKind = Literal["device", "display"]


def load_key(signing_key: bytes) -> jwt.Key:
    return jwt.Key.load(signing_key, TOKEN_ALGORITHM)


def create_token(signing_key: bytes, kind: TokenKind, subject: str) -> str:
    return jwt.encode({"kind": kind, "sub": subject}, load_key(signing_key), TOKEN_ALGORITHM)


@lru_cache(maxsize=256)
def decode_token(signing_key: bytes, token: str) -> tuple[TokenKind, str]:
    """Return the kind and subject, even of a revoked token, or raise jwt.InvalidTokenError."""
    claims = jwt.decode(token, load_key(signing_key), [TOKEN_ALGORITHM])
    return claims["kind"], claims["sub"]
