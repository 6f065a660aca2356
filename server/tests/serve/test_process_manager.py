import os
import signal
import subprocess
import sys
from typing import NamedTuple

import pytest

from tests.support.polling import wait_until

# Each service starts a program, as live starts MediaMTX, and reports both pids.
MANAGER_SCRIPT = """
import os, subprocess
from functools import partial
from tabuh.serve.process_manager import run_processes

def run_service(name):
    program = subprocess.Popen(["sleep", "600"])
    os.write(1, f"{name} {os.getpid()} {program.pid}\\n".encode())
    program.wait()

run_processes({name: partial(run_service, name) for name in ("api", "live")})
"""


class StartedService(NamedTuple):
    name: str
    pid: int
    program_pid: int


@pytest.fixture
def manager():
    command = [sys.executable, "-c", MANAGER_SCRIPT]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        yield process
        process.terminate()


@pytest.fixture
def services(manager):
    return sorted(read_started_service(manager) for _ in range(2))


def read_started_service(manager):
    name, pid, program_pid = manager.stdout.readline().split()
    return StartedService(name, int(pid), int(program_pid))


def is_running(pid):
    state = subprocess.run(["ps", "-o", "stat=", "-p", str(pid)], capture_output=True, check=False)
    return state.stdout.strip()[:1] not in (b"", b"Z")


def test_killed_service_restarts_and_the_other_keeps_running(manager, services):
    api, live = services

    os.kill(live.pid, signal.SIGKILL)

    assert read_started_service(manager).name == "live"
    assert is_running(api.pid)


def test_programs_of_a_killed_service_are_stopped(services):
    _, live = services

    os.kill(live.pid, signal.SIGKILL)

    assert wait_until(lambda: not is_running(live.program_pid), "the program's exit")


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGKILL])
def test_no_process_outlives_the_manager(manager, services, signal_number):
    pids = [pid for service in services for pid in (service.pid, service.program_pid)]

    manager.send_signal(signal_number)

    assert wait_until(lambda: not any(map(is_running, pids)), "the exit of every process")
