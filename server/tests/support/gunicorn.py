import os
import ssl
import subprocess
import sys
from contextlib import contextmanager
from typing import NamedTuple

import httpx

from tabuh.box.identity import get_identity
from tabuh.box.pinning import connect_pinned
from tabuh.settings import SERVER_DIRECTORY, get_settings
from tabuh_dev.fakes.ports import reserve_port
from tests.support.polling import wait_until

PYTHON_PATH = f"{SERVER_DIRECTORY}:{SERVER_DIRECTORY.parent / 'dev' / 'server'}"
SERVE_COMMAND = [sys.executable, "-m", "tabuh_dev.serve"]


class ApiProcess(NamedTuple):
    pid: int
    local_address: str
    cloud_address: str


def is_box_listening(address, fingerprint=None):
    try:
        connect_pinned(address, fingerprint or get_identity().fingerprint).close()
    except OSError:
        return False
    return True


@contextmanager
def run_api_process():
    """Serve the current app's box on free ports."""
    settings = get_settings()
    port, cloud_port = reserve_port(), reserve_port()
    environment = {
        **os.environ,
        "PYTHONPATH": PYTHON_PATH,
        "DATABASE_URL": settings.database_url,
        "TABUH_REDIS_PREFIX": settings.redis_prefix,
        "TABUH_DATA_DIRECTORY": str(settings.data_directory),
        "TABUH_BIND_HOST": "127.0.0.1",
        "TABUH_PORT": str(port),
        "TABUH_CLOUD_PORT": str(cloud_port),
    }
    with subprocess.Popen([*SERVE_COMMAND, "api"], env=environment) as process:
        try:
            api = ApiProcess(process.pid, f"127.0.0.1:{port}", f"127.0.0.1:{cloud_port}")
            wait_until(lambda: is_box_listening(api.cloud_address), "the cloud worker")
            yield api
        finally:
            process.terminate()


def open_https_client(address, token):
    context = ssl.create_default_context(cafile=get_identity().certificate_path)
    context.check_hostname = False
    return httpx.Client(
        base_url=f"https://{address}",
        headers={"Authorization": f"Bearer {token}", "Connection": "close"},
        verify=context,
        trust_env=False,
        timeout=60,
    )
