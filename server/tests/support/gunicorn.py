import os
import subprocess
import sys
from contextlib import contextmanager

from tabuh.box.identity import get_identity
from tabuh.box.pinning import connect_pinned
from tabuh.settings import SERVER_DIRECTORY, get_settings
from tests.support.polling import wait_until

PYTHON_PATH = f"{SERVER_DIRECTORY}:{SERVER_DIRECTORY.parent / 'dev' / 'server'}"
GUNICORN_COMMAND = [
    *(sys.executable, "-m", "gunicorn"),
    *("-c", "python:tabuh.gunicorn_config", "tabuh_dev.wsgi:app"),
]


def is_box_listening(address, fingerprint=None):
    try:
        connect_pinned(address, fingerprint or get_identity().fingerprint).close()
    except OSError:
        return False
    return True


@contextmanager
def run_cloud_process():
    """Run the current app's box under gunicorn in cloud mode, on its cloud_port."""
    settings = get_settings()
    environment = {
        **os.environ,
        "PYTHONPATH": PYTHON_PATH,
        "DATABASE_URL": settings.database_url,
        "TABUH_REDIS_PREFIX": settings.redis_prefix,
        "TABUH_DATA_DIRECTORY": str(settings.data_directory),
        "TABUH_MODE": "cloud",
        "TABUH_CLOUD_PORT": str(settings.cloud_port),
    }
    with subprocess.Popen(GUNICORN_COMMAND, env=environment) as server:
        try:
            wait_until(
                lambda: is_box_listening(f"127.0.0.1:{settings.cloud_port}"), "the cloud process"
            )
            yield
        finally:
            server.terminate()
