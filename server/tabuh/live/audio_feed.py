"""An endless PCM stream that carries the extra sound source to the mixer.

ffmpeg's amix waits for all of its inputs. Were the extra source a direct input, losing it would
freeze the broadcast, so this feed fills its gaps with silence.
"""

import socket
import threading
from collections import deque
from contextlib import suppress

from tabuh.live.ffmpeg import SAMPLE_RATE

CHUNK_BYTES = SAMPLE_RATE * 2 // 50
SILENCE = bytes(CHUNK_BYTES)
# Playback starts at 120 ms of buffered audio, and never falls more than 500 ms behind.
START_CHUNK_COUNT = 6
MAX_CHUNK_COUNT = 25


class JitterBuffer:
    def __init__(self) -> None:
        self._chunks: deque[bytes] = deque(maxlen=MAX_CHUNK_COUNT)
        self._is_playing = False

    def add_chunk(self, chunk: bytes) -> None:
        self._chunks.append(chunk)

    def take_chunk(self) -> bytes:
        self._is_playing = len(self._chunks) >= (1 if self._is_playing else START_CHUNK_COUNT)
        return self._chunks.popleft() if self._is_playing else SILENCE


class AudioFeed:
    """The mixer sets the pace: writing blocks until it has read the previous chunks."""

    def __init__(self) -> None:
        self.buffer = JitterBuffer()
        self._reader, self._writer = socket.socketpair()
        self._writer.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, CHUNK_BYTES)
        self.descriptor = self._reader.fileno()
        threading.Thread(target=self._write_until_closed, daemon=True).start()

    def close(self) -> None:
        self._reader.close()

    def _write_until_closed(self) -> None:
        with self._writer, suppress(ConnectionError):
            while True:
                self._writer.sendall(self.buffer.take_chunk())
