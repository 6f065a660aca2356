"""Loopback ports for servers that start later, or in another process."""

import socket

_reservations: list[socket.socket] = []


def reserve_port() -> int:
    """Return a port that the kernel assigns to no other socket while this process runs.

    The reserving socket never listens, so connections are refused until a server binds the port.
    That server must set SO_REUSEADDR, as gunicorn, sshd and MediaMTX do.
    """
    reservation = socket.socket()
    reservation.bind(("127.0.0.1", 0))
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    _reservations.append(reservation)
    port: int = reservation.getsockname()[1]
    return port
