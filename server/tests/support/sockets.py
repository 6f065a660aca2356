import threading
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 20


class SocketListener:
    """A real Socket.IO client that records the events it receives."""

    def __init__(self, server_url, token):
        self.events = defaultdict(list)
        self._condition = threading.Condition()
        self.client = socketio.Client(reconnection=False, handle_sigint=False, ssl_verify=False)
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
