import os
import subprocess

import pytest

from tabuh.media.purposes import MEBIBYTE
from tests.support.capped_box import run_capped_box

if "TABUH_LIMIT_TESTS" not in os.environ:
    collect_ignore_glob = ["test_*.py"]

measurements = []


@pytest.fixture(scope="module")
def module_box(tmp_path_factory):
    with run_capped_box(tmp_path_factory.mktemp("data")) as box:
        yield box


@pytest.fixture
def box(module_box, request):
    module_box.reset_measurements()
    yield module_box
    measurements.append((request.node.name, module_box.busy_seconds, module_box.peak_bytes))


@pytest.fixture
def small_disk(tmp_path):
    """A file system of 1 GiB and 40 MiB."""
    if os.geteuid() != 0:
        pytest.skip("Mounting a file system needs root.")
    subprocess.run(["mount", "-t", "tmpfs", "-o", "size=1064m", "tmpfs", tmp_path], check=True)
    yield tmp_path
    subprocess.run(["umount", "--lazy", tmp_path], check=True)


def pytest_terminal_summary(terminalreporter):
    for name, seconds, peak_bytes in measurements:
        terminalreporter.write_line(f"{seconds:6.1f} s {peak_bytes / MEBIBYTE:6.0f} MiB  {name}")
