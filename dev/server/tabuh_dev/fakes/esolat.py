from pathlib import Path

import httpx


def create_esolat_transport(state_directory: Path) -> httpx.BaseTransport:
    return httpx.MockTransport(lambda _request: httpx.Response(503))
