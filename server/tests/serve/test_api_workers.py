import os
import signal
import subprocess

import pytest

from tests.support.gunicorn import open_https_client, run_api_process
from tests.support.polling import wait_until

REQUEST_COUNT = 10


@pytest.fixture
def api(admin):
    with run_api_process() as process:
        yield process


def list_modes(address, token):
    with open_https_client(address, token) as client:
        return {client.get("/session").json()["mode"] for _ in range(REQUEST_COUNT)}


def list_worker_pids(api):
    return [int(pid) for pid in subprocess.check_output(["pgrep", "-P", str(api.pid)]).split()]


def test_each_port_is_served_in_its_own_mode(api, admin):
    assert list_modes(api.local_address, admin.token) == {"local"}
    assert list_modes(api.cloud_address, admin.token) == {"cloud"}


@pytest.mark.parametrize("worker_index", [0, 1])
def test_replacement_worker_takes_the_mode_of_the_killed_one(api, admin, worker_index):
    pid = list_worker_pids(api)[worker_index]

    os.kill(pid, signal.SIGKILL)
    wait_until(lambda: pid not in list_worker_pids(api), "the worker's exit")

    assert list_modes(api.local_address, admin.token) == {"local"}
    assert list_modes(api.cloud_address, admin.token) == {"cloud"}
