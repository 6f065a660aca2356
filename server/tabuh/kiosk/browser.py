"""Chromium in kiosk mode, controlled over a CDP pipe so that no debugging port is open."""

import json
import os
import queue
import subprocess
import threading
from collections.abc import Callable, Iterator, Sequence
from itertools import count
from typing import Any

COMMAND_TIMEOUT_SECONDS = 30
READ_SIZE_BYTES = 1 << 20
# Chromium reads CDP commands from descriptor 3 and writes replies to descriptor 4.
PIPE_REDIRECTION = 'exec "$0" "$@" 3<&0 4>&1 0</dev/null 1>/dev/null'
# The page runs for months and is mostly idle. Optimized code would keep accumulating in its heap.
V8_FLAG = "--js-flags=--disable-optimizing-compilers"
CHROMIUM_FLAGS = (
    V8_FLAG,
    "--remote-debugging-pipe",
    "--kiosk",
    "--no-first-run",
    "--noerrdialogs",
    "--hide-crash-restore-bubble",
    "--hide-scrollbars",
    "--autoplay-policy=no-user-gesture-required",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    # Each omnibox feature starts a renderer process.
    "--disable-features=Translate,MediaRouter,WebRtcHideLocalIpsWithMdns,"
    "WebUIOmniboxPopup,WebUIOmniboxAimPopup",
    "--password-store=basic",
)

Message = dict[str, Any]


class BrowserError(Exception):
    pass


class Browser:
    """One Chromium process with one page. on_event runs on the reader thread."""

    def __init__(
        self, executable: str, extra_flags: Sequence[str], on_event: Callable[[Message], None]
    ) -> None:
        # Chromium's sandbox refuses to start as root.
        sandbox_flags = ["--no-sandbox"] if os.geteuid() == 0 else []
        command = [executable, *CHROMIUM_FLAGS, *sandbox_flags, *extra_flags, "about:blank"]
        self._process = subprocess.Popen(
            ["sh", "-c", PIPE_REDIRECTION, *command],
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            stderr=subprocess.DEVNULL,
            bufsize=0,
        )
        self._on_event = on_event
        self._command_ids = count(1)
        self._replies: queue.Queue[Message] = queue.Queue()
        self._page_targets: queue.Queue[str] = queue.Queue()
        self._session: Message = {}
        threading.Thread(target=self._dispatch_messages, daemon=True).start()

    def attach_to_page(self) -> None:
        self.send_command("Target.setDiscoverTargets", discover=True)
        target_id = self._page_targets.get(timeout=COMMAND_TIMEOUT_SECONDS)
        self._session = self.send_command("Target.attachToTarget", targetId=target_id, flatten=True)

    def send_command(self, method: str, **parameters: object) -> Message:
        """Send a CDP command and return its result. Call it from one thread only."""
        assert self._process.stdin is not None
        command = {"id": next(self._command_ids), "method": method, "params": parameters}
        self._process.stdin.write(json.dumps(command | self._session).encode() + b"\0")
        reply = self._replies.get(timeout=COMMAND_TIMEOUT_SECONDS)
        if "error" in reply:
            raise BrowserError(f"{method} failed: {reply['error']}")
        result: Message = reply["result"]
        return result

    def evaluate_expression(self, expression: str) -> object:
        reply = self.send_command("Runtime.evaluate", expression=expression, returnByValue=True)
        return reply["result"].get("value")

    def close(self) -> None:
        self._process.terminate()
        self._process.wait()

    def _dispatch_messages(self) -> None:
        for message in self._read_messages():
            if "id" in message:
                self._replies.put(message)
            elif message["method"] != "Target.targetCreated":
                self._on_event(message)
            elif (target := message["params"]["targetInfo"])["type"] == "page":
                self._page_targets.put(target["targetId"])
        self._replies.put({"error": "Chromium exited"})

    def _read_messages(self) -> Iterator[Message]:
        assert self._process.stdout is not None
        buffer = b""
        while chunk := self._process.stdout.read(READ_SIZE_BYTES):
            *messages, buffer = (buffer + chunk).split(b"\0")
            yield from map(json.loads, messages)
