"""The fake YouTube's state: one JSON file that the server, its workers and tests share."""

import fcntl
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

from pydantic import BaseModel


class InjectedFailure(BaseModel):
    """Fails requests whose "<method> <path>" contains operation."""

    operation: str
    # None is a connection error.
    status: int | None = None
    reason: str = ""
    skip_count: int = 0
    # None fails until the entry is removed.
    remaining_count: int | None = None
    # Process the request, and lose only the reply.
    is_processed: bool = False


class Upload(BaseModel):
    resource: dict[str, Any]
    size_bytes: int
    received_bytes: int = 0
    transferred_bytes: int = 0
    crc32: int = 0


class YouTubeState(BaseModel):
    # OAuth errors that the next polls return. After them, the user has consented.
    poll_errors: list[str] = ["authorization_pending"]
    refresh_tokens: list[str] = []
    channel_title: str | None = "Surau Al-Ikhlas TV"
    long_uploads_status: str = "allowed"
    # Empty until an RTMP sink is running.
    ingestion_address: str = ""
    streams: dict[str, dict[str, Any]] = {}
    broadcasts: dict[str, dict[str, Any]] = {}
    # The lifeCycleStatus after bind. "live" stands for enableAutoStart having received video.
    bound_status: str = "live"
    uploads: dict[str, Upload] = {}
    failures: list[InjectedFailure] = []


@contextmanager
def edit_youtube_state(state_directory: Path) -> Iterator[YouTubeState]:
    with (state_directory / "youtube.json").open("a+") as file:
        fcntl.flock(file, fcntl.LOCK_EX)
        file.seek(0)
        state = YouTubeState.model_validate_json(file.read() or "{}")
        yield state
        file.truncate(0)
        file.write(state.model_dump_json())
