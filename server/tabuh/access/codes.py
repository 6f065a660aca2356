"""Random codes that a person reads and types."""

import re
import secrets
import textwrap

# 32 symbols without 0, 1, I and O.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
GROUP_LENGTH = 4


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def format_code(code: str) -> str:
    return "-".join(textwrap.wrap(code, GROUP_LENGTH))
