from pathlib import Path

import httpx


def create_youtube_transport(state_directory: Path) -> httpx.BaseTransport:
    return httpx.MockTransport(lambda _request: httpx.Response(503))
