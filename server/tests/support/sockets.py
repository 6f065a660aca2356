import json
import select
import ssl
import threading
from collections import defaultdict

import socketio
import websocket

EVENT_TIMEOUT_SECONDS = 20
PING_PACKET, PONG_PACKET, CONNECT_PACKET, EVENT_PACKET = "2", "3", "40", "42"


class SocketListener:
    """A real Socket.IO client that records the events it receives."""

    def __init__(self, server_url, token):
        self.events = defaultdict(list)
        self._condition = threading.Condition()
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self.client.on("*", self._record_event)
        self.client.on("disconnect", lambda reason: self._record_event("disconnect", reason))
        self.client.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )

    def _record_event(self, name, payload):
        with self._condition:
            self.events[name].append(payload)
            self._condition.notify_all()

    def wait_for_event(self, name, **expected_fields):
        def find_payload():
            for payload in self.events[name]:
                if all(payload[key] == value for key, value in expected_fields.items()):
                    return payload
            return None

        with self._condition:
            payload = self._condition.wait_for(find_payload, EVENT_TIMEOUT_SECONDS)
        assert payload is not None, f"No {name} event with {expected_fields} arrived."
        return payload


class TlsSocket:
    """A Socket.IO client on one thread.

    socketio.Client reads and writes on two, which an SSL socket does not support. About one of
    its TLS connections in 30 stalls.
    """

    def __init__(self, server_url, token):
        self._connection = websocket.create_connection(
            f"{server_url.replace('https', 'wss', 1)}/socket.io/?EIO=4&transport=websocket",
            timeout=EVENT_TIMEOUT_SECONDS,
            sslopt={"cert_reqs": ssl.CERT_NONE},
        )
        self._connection.recv()
        self._connection.send(CONNECT_PACKET + json.dumps({"token": token}))
        self.is_accepted = self._connection.recv().startswith(CONNECT_PACKET)

    def find_event(self, name):
        """Return the payload of the next event with name, or None if none arrives shortly."""
        while select.select([self._connection.sock], [], [], 0.5)[0]:
            packet = self._connection.recv()
            if packet == PING_PACKET:
                self._connection.send(PONG_PACKET)
            elif packet.startswith(f'{EVENT_PACKET}["{name}"'):
                return json.loads(packet.removeprefix(EVENT_PACKET))[1]
        return None

    def close(self):
        self._connection.shutdown()
