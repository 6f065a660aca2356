"""A real sshd on loopback, with deploy/relay/sshd_config.conf and keys in its own directory.

Usage: python -m tabuh_dev.relay DIRECTORY. It writes DIRECTORY/link-code once it listens.
"""

import getpass
import os
import shutil
import signal
import socket
import socketserver
import subprocess
import sys
import threading
from contextlib import suppress
from pathlib import Path

from tabuh.box.files import replace_file
from tabuh.cloud.link_code import format_link_code, generate_relay_access
from tabuh.settings import SERVER_DIRECTORY
from tabuh_dev.fakes.ports import reserve_port

DEPLOYED_CONFIG_PATH = SERVER_DIRECTORY.parent / "deploy" / "relay" / "sshd_config.conf"
# sshd uses the first value of each keyword. These replace the ones that need root or the internet.
CONFIG_TEMPLATE = """\
HostKey {directory}/host_key
UsePAM no
StrictModes no
Subsystem sftp internal-sftp
Match User *
    AuthorizedKeysFile {directory}/authorized_keys
    ChrootDirectory none
    ForceCommand internal-sftp -d {directory}/backups
    GatewayPorts no
"""


class LoopbackRelay:
    """Runs one `sshd -i` per connection, so that stop() can end every session."""

    def __init__(self, directory: Path) -> None:
        if os.geteuid() == 0 and not Path("/run/sshd").is_dir():
            raise RuntimeError("As root, sshd needs its runtime directory: mkdir /run/sshd")
        self.directory = directory
        self.backup_directory = directory / "backups"
        self.backup_directory.mkdir(parents=True)
        self._processes: list[subprocess.Popen[bytes]] = []
        self._connections: list[socket.socket] = []
        self._server: socketserver.TCPServer | None = None
        self.access = generate_relay_access(
            "127.0.0.1",
            reserve_port(),
            getpass.getuser(),
            reserve_port(),
            self.replace_host_key(),
        )
        self.link_code = format_link_code(self.access)
        (directory / "authorized_keys").write_text(self.access.format_authorized_key())
        deployed_config = DEPLOYED_CONFIG_PATH.read_text().replace("Group tabuh-sites", "User *")
        config = CONFIG_TEMPLATE.format(directory=directory) + deployed_config
        (directory / "sshd_config").write_text(config)

    def replace_host_key(self) -> str:
        """Generate a host key and return its public line."""
        path = self.directory / "host_key"
        path.unlink(missing_ok=True)
        subprocess.run(["ssh-keygen", "-q", "-t", "ed25519", "-N", "", "-f", path], check=True)
        return path.with_suffix(".pub").read_text()

    def start(self) -> None:
        relay = self

        class SshdServer(socketserver.TCPServer):
            allow_reuse_address = True

            def process_request(self, request: object, client_address: object) -> None:
                assert isinstance(request, socket.socket)
                relay._serve_connection(request)

        address = ("127.0.0.1", self.access.ssh_port)
        self._server = SshdServer(address, socketserver.BaseRequestHandler)
        threading.Thread(target=self._server.serve_forever, args=(0.05,), daemon=True).start()

    def stop(self) -> None:
        if self._server is not None:
            self._server.shutdown()
            self._server.server_close()
        while self._connections:
            with self._connections.pop() as connection, suppress(OSError):
                # OSError means that the client has already disconnected.
                connection.shutdown(socket.SHUT_RDWR)
        while self._processes:
            self._processes.pop().wait()

    def _serve_connection(self, connection: socket.socket) -> None:
        executable = shutil.which("sshd") or "/usr/sbin/sshd"
        command = [executable, "-i", "-f", f"{self.directory}/sshd_config"]
        command += ["-E", f"{self.directory}/sshd.log"]
        descriptor = connection.fileno()
        self._connections.append(connection)
        self._processes.append(subprocess.Popen(command, stdin=descriptor, stdout=descriptor))


if __name__ == "__main__":
    loopback_relay = LoopbackRelay(Path(sys.argv[1]))
    loopback_relay.start()
    replace_file(loopback_relay.directory / "link-code", loopback_relay.link_code.encode())
    signal.pause()
