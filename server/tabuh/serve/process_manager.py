"""Forks one process for each function, and restarts any that exits."""

import gc
import logging
import multiprocessing
import os
import signal
import threading
import time
from collections.abc import Callable, Collection, Mapping
from contextlib import suppress
from multiprocessing.process import BaseProcess
from types import FrameType

logger = logging.getLogger(__name__)
logger.setLevel(logging.INFO)

POLL_INTERVAL_SECONDS = 1
# An interrupted job is repeated after the next start.
STOP_TIMEOUT_SECONDS = 10
STOP_SIGNALS = (signal.SIGTERM, signal.SIGINT)


def run_processes(targets: Mapping[str, Callable[[], None]]) -> None:
    """Run until SIGTERM or SIGINT. The caller must have no threads and no open connections."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, raise_system_exit)
    # The collector writes to each object that it visits, which would copy the shared pages.
    gc.freeze()
    processes: dict[str, BaseProcess] = {}
    try:
        for name, target in targets.items():
            processes[name] = start_process(name, target)
        while True:
            time.sleep(POLL_INTERVAL_SECONDS)
            for name, process in processes.items():
                if not process.is_alive():
                    logger.error("%s exited with code %s", name, process.exitcode)
                    signal_process_group(process, signal.SIGKILL)
                    processes[name] = start_process(name, targets[name])
    finally:
        stop_processes(processes.values())


def raise_system_exit(_signal_number: int, _frame: FrameType | None) -> None:
    raise SystemExit


def start_process(name: str, target: Callable[[], None]) -> BaseProcess:
    process = multiprocessing.get_context("fork").Process(
        name=name, target=run_child, args=[target]
    )
    process.start()
    logger.info("Started %s with pid %s", name, process.pid)
    return process


def run_child(target: Callable[[], None]) -> None:
    # The new process group also holds the programs that target starts, such as ffmpeg.
    os.setsid()
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_DFL)
    threading.Thread(target=kill_group_after_parent_exit, daemon=True).start()
    target()


def kill_group_after_parent_exit() -> None:
    parent = multiprocessing.parent_process()
    assert parent is not None
    parent.join()
    os.killpg(os.getpgrp(), signal.SIGKILL)


def stop_processes(processes: Collection[BaseProcess]) -> None:
    for process in processes:
        signal_process_group(process, signal.SIGTERM)
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    for process in processes:
        process.join(max(0, deadline - time.monotonic()))
        process.kill()
        signal_process_group(process, signal.SIGKILL)


def signal_process_group(process: BaseProcess, signal_number: int) -> None:
    assert process.pid is not None
    # The group does not exist once its last member has exited.
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal_number)
