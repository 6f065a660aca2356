import re
import shutil
import subprocess
import sys
from pathlib import Path

from tabuh.settings import SERVER_DIRECTORY

UNIT_DIRECTORY = SERVER_DIRECTORY.parent / "deploy" / "systemd"


def test_systemd_accepts_every_unit(tmp_path):
    # systemd-analyze requires each command to exist, so the units point at this checkout.
    for path in UNIT_DIRECTORY.iterdir():
        text = path.read_text().replace("/opt/tabuh/server/.venv/bin", f"{Path(sys.prefix)}/bin")
        (tmp_path / path.name).write_text(text.replace("/usr/bin/cage", shutil.which("env")))

    result = subprocess.run(
        ["systemd-analyze", "verify", *tmp_path.iterdir()], capture_output=True, text=True
    )

    assert (result.returncode, result.stderr) == (0, "")


def test_every_service_runs_as_the_ordinary_user():
    texts = [path.read_text() for path in UNIT_DIRECTORY.glob("*.service")]

    assert {tuple(re.findall(r"^User=(.*)", text, re.M)) for text in texts} == {("tabuh",)}
