"""Authentication of sockets, and disconnection when their access changes."""

import logging
import threading
from dataclasses import dataclass

from flask import Flask, current_app, request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from tabuh.access.authentication import authenticate_token
from tabuh.access.permissions import Permission
from tabuh.api.errors import ApiError, LocalOnlyError, ServiceUnavailableError
from tabuh.box.identity import get_identity
from tabuh.database import DATABASE_OUTAGE_ERRORS
from tabuh.realtime.events import handle_client_event, socketio
from tabuh.settings import ConnectionMode, Settings, get_settings

logger = logging.getLogger(__name__)

# Covers access changes made by another process: the cloud server, a job or a command.
REVALIDATION_INTERVAL_SECONDS = 3
MAX_MESSAGE_BYTES = 2_000_000


@dataclass(frozen=True)
class Connection:
    token: str
    permissions: frozenset[Permission]
    display_id: str | None


connections: dict[str, Connection] = {}
revalidation_requested = threading.Event()
revalidation_thread_lock = threading.Lock()


def init_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=f"{settings.redis_prefix}:events",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        ping_interval=10,
        ping_timeout=10,
        # Sockets authenticate with a token in the handshake, never with a cookie, and the
        # phone's origin is its loopback tunnel.
        cors_allowed_origins="*",
    )


def get_socket_id() -> str:
    socket_id: str = vars(request)["sid"]
    return socket_id


def find_connection() -> Connection | None:
    return connections.get(get_socket_id())


def authenticate_connection(token: str) -> Connection:
    principal = authenticate_token(get_identity().signing_key, token)
    return Connection(token, principal.permissions, principal.display_id)


@handle_client_event("connect")
def accept_connection(auth: object = None) -> None:
    token = str(auth.get("token", "")) if isinstance(auth, dict) else ""
    try:
        connection = authenticate_connection(token)
        check_connection_allowed(connection)
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    except DATABASE_OUTAGE_ERRORS as error:
        # An unhandled error sends no reply, and the client would wait for one forever.
        raise SocketRefusedError(ServiceUnavailableError.code) from error
    connections[get_socket_id()] = connection
    for permission in connection.permissions:
        join_room(permission.value)
    start_revalidation_thread()


def check_connection_allowed(connection: Connection) -> None:
    settings = get_settings()
    if connection.display_id is not None and settings.mode is ConnectionMode.CLOUD:
        raise LocalOnlyError("A display cannot connect in cloud mode.")
    if connection.display_id is None and len(connections) >= settings.max_socket_count:
        raise ServiceUnavailableError(f"max_socket_count {settings.max_socket_count} reached.")


@handle_client_event("disconnect")
def remove_connection(_reason: str) -> None:
    connections.pop(get_socket_id(), None)


def request_revalidation() -> None:
    """Recheck this process's sockets now instead of at the next interval."""
    revalidation_requested.set()


def start_revalidation_thread() -> None:
    # The lock is never released, so only the first caller starts the thread.
    if revalidation_thread_lock.acquire(blocking=False):
        socketio.start_background_task(run_revalidation_loop, current_app.app_context().app)


def run_revalidation_loop(app: Flask) -> None:
    while True:
        revalidation_requested.wait(REVALIDATION_INTERVAL_SECONDS)
        revalidation_requested.clear()
        try:
            with app.app_context():
                disconnect_stale_connections()
        except (*DATABASE_OUTAGE_ERRORS, OSError) as error:
            # If this thread ended, a revoked device would keep its socket.
            logger.warning("Socket revalidation skipped: %s", error)


def disconnect_stale_connections() -> None:
    for socket_id, connection in list(connections.items()):
        if not is_connection_current(connection):
            socketio.server.disconnect(socket_id, ignore_queue=True)


def is_connection_current(connection: Connection) -> bool:
    try:
        return authenticate_connection(connection.token) == connection
    except ApiError:
        return False
