"""OpenSSH client invocations that use only the relay's pinned host key and the site's key."""

import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tabuh.api.errors import ApiError
from tabuh.cloud.link_code import RelayAccess

RELAY_ALIAS = "relay"
# Shorter than the phone's 10 s request timeout.
LOGIN_TIMEOUT_SECONDS = 8
CONFIG_TEMPLATE = """\
HostName {access.host}
Port {access.ssh_port}
User {access.username}
HostKeyAlias {alias}
HostKeyAlgorithms ssh-ed25519
StrictHostKeyChecking yes
UpdateHostKeys no
UserKnownHostsFile "{directory}/known_hosts"
GlobalKnownHostsFile none
IdentityFile "{directory}/private_key"
IdentitiesOnly yes
IdentityAgent none
BatchMode yes
ConnectTimeout 7
ServerAliveInterval 15
ServerAliveCountMax 3
ExitOnForwardFailure yes
LogLevel ERROR
"""


class RelayUnreachableError(ApiError):
    status = 502
    code = "relay_unreachable"


class RelayHostKeyError(ApiError):
    status = 502
    code = "relay_host_key_changed"


class RelayAccessDeniedError(ApiError):
    status = 502
    code = "relay_access_denied"


class RelayPortError(ApiError):
    status = 502
    code = "relay_port_unavailable"


ERRORS_BY_OUTPUT: dict[str, type[ApiError]] = {
    "Host key verification failed": RelayHostKeyError,
    "Permission denied (": RelayAccessDeniedError,
    "remote port forwarding failed": RelayPortError,
}


def convert_ssh_output(error_output: str) -> ApiError:
    matches = (error for text, error in ERRORS_BY_OUTPUT.items() if text in error_output)
    return next(matches, RelayUnreachableError)(f"ssh failed: {error_output.strip()[-300:]}")


@contextmanager
def prepare_sftp_command(access: RelayAccess, *options: str) -> Iterator[list[str]]:
    """Yield an ssh command that runs the relay's SFTP server until its stdin closes."""
    with TemporaryDirectory(prefix="tabuh-ssh-") as directory_name:
        directory = Path(directory_name)
        (directory / "known_hosts").write_text(f"{RELAY_ALIAS} {access.format_host_key()}\n")
        (directory / "private_key").touch(mode=0o600)
        (directory / "private_key").write_bytes(access.format_private_key())
        config = CONFIG_TEMPLATE.format(access=access, alias=RELAY_ALIAS, directory=directory)
        (directory / "config").write_text(config)
        yield ["ssh", "-F", str(directory / "config"), *options, "-s", RELAY_ALIAS, "sftp"]


def check_relay_login(access: RelayAccess) -> None:
    with prepare_sftp_command(access) as command:
        try:
            result = subprocess.run(
                command,
                stdin=subprocess.DEVNULL,
                capture_output=True,
                text=True,
                errors="replace",
                timeout=LOGIN_TIMEOUT_SECONDS,
            )
        except subprocess.TimeoutExpired as error:
            raise RelayUnreachableError(f"{access.host} did not answer in time.") from error
    if result.returncode != 0:
        raise convert_ssh_output(result.stderr)
