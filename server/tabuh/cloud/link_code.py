"""The link code: everything that a box needs to reach its relay, as one line of text."""

import base64
import re
from typing import Annotated

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey, Ed25519PublicKey
from pydantic import BaseModel, ConfigDict, Field

from tabuh.api.errors import ApiError

LINK_CODE_PREFIX = "tabuh-relay:"
MAX_LINK_CODE_LENGTH = 1200

Port = Annotated[int, Field(ge=1, le=65535)]
RawKey = Annotated[bytes, Field(min_length=32, max_length=32)]


class InvalidLinkCodeError(ApiError):
    status = 422
    code = "link_code_invalid"


class RelayAccess(BaseModel):
    """host and username go into an ssh_config file, so their patterns exclude its syntax."""

    model_config = ConfigDict(frozen=True, ser_json_bytes="base64", val_json_bytes="base64")

    host: str = Field(pattern=r"^[A-Za-z0-9][A-Za-z0-9.-]{0,252}$")
    ssh_port: Port
    username: str = Field(pattern=r"^[A-Za-z_][A-Za-z0-9_.-]{0,31}$")
    public_port: Port
    # Both keys are Ed25519.
    host_key: RawKey
    private_key: RawKey = Field(repr=False)

    @property
    def public_address(self) -> str:
        return f"{self.host}:{self.public_port}"

    def format_host_key(self) -> str:
        return format_public_key(Ed25519PublicKey.from_public_bytes(self.host_key))

    def format_private_key(self) -> bytes:
        return Ed25519PrivateKey.from_private_bytes(self.private_key).private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.OpenSSH,
            serialization.NoEncryption(),
        )

    def format_authorized_key(self) -> str:
        """Return the relay's authorized_keys line, which permits listening on public_port only."""
        public_key = Ed25519PrivateKey.from_private_bytes(self.private_key).public_key()
        options = f'restrict,port-forwarding,permitlisten="{self.public_port}"'
        return f"{options} {format_public_key(public_key)}"


def format_public_key(key: Ed25519PublicKey) -> str:
    return key.public_bytes(
        serialization.Encoding.OpenSSH, serialization.PublicFormat.OpenSSH
    ).decode()


def generate_relay_access(
    host: str, ssh_port: int, username: str, public_port: int, host_key_line: str
) -> RelayAccess:
    """Create a new private key. host_key_line is the content of ssh_host_ed25519_key.pub."""
    host_key = serialization.load_ssh_public_key(host_key_line.encode())
    if not isinstance(host_key, Ed25519PublicKey):
        raise ValueError("host_key_line must hold an ssh-ed25519 key.")
    return RelayAccess(
        host=host,
        ssh_port=ssh_port,
        username=username,
        public_port=public_port,
        host_key=host_key.public_bytes_raw(),
        private_key=Ed25519PrivateKey.generate().private_bytes_raw(),
    )


def format_link_code(access: RelayAccess) -> str:
    return LINK_CODE_PREFIX + base64.urlsafe_b64encode(access.model_dump_json().encode()).decode()


def parse_link_code(link_code: str) -> RelayAccess:
    # Mail and messaging apps wrap long lines.
    encoded = re.sub(r"\s", "", link_code).removeprefix(LINK_CODE_PREFIX)
    try:
        return RelayAccess.model_validate_json(base64.urlsafe_b64decode(encoded))
    except ValueError:
        # The cause quotes the input, which contains the private key.
        raise InvalidLinkCodeError("linkCode is incomplete or is not a link code.") from None
