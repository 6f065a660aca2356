import os
import subprocess
import sys
from pathlib import Path

import pytest
from PIL import Image

from tabuh.settings import SERVER_DIRECTORY, get_settings
from tabuh.timetables.reader_messages import ReadingRequest
from tabuh.timetables.reader_process import run_reader
from tests.support.polling import wait_until
from tests.support.timetables import FIXTURE_DIRECTORY, create_fake_tesseract

PHOTO_PATH = FIXTURE_DIRECTORY / "malformed-time.jpg"
IMPORT_SCRIPT = """
import sys
from pathlib import Path
from tabuh.database import db
from tabuh.jobs.service import list_due_jobs, run_job
from tabuh.timetables.service import open_import
from tabuh_dev.wsgi import app

with app.app_context():
    record = open_import(Path(sys.argv[1]), "jadual", None)
    db.session.commit()
    run_job(list_due_jobs()[0].id)
    assert record.status == "ready"
print(*sys.modules)
"""
READ_SCRIPT = """
import sys
from tabuh.timetables.reader_messages import ReadingRequest
from tabuh.timetables.reader_process import run_reader

run_reader(ReadingRequest(path=sys.argv[1]), print)
"""


def run_python(script, *arguments, environment=None):
    command = [sys.executable, "-c", script, *arguments]
    return subprocess.check_output(command, cwd=SERVER_DIRECTORY, env=environment, text=True)


def is_running(process_id):
    try:
        return "zombie" not in Path(f"/proc/{process_id}/status").read_text()
    except (FileNotFoundError, ProcessLookupError):
        return False


def test_upload_and_job_load_none_of_the_reader_libraries(app, tmp_path):
    with Image.open(PHOTO_PATH) as photo:
        photo.save(tmp_path / "scan.pdf")
    settings = get_settings()
    environment = os.environ | {
        "PYTHONPATH": str(SERVER_DIRECTORY.parent / "dev" / "server"),
        "DATABASE_URL": settings.database_url,
        "TABUH_REDIS_PREFIX": settings.redis_prefix,
        "TABUH_DATA_DIRECTORY": str(settings.data_directory),
    }

    modules = run_python(IMPORT_SCRIPT, tmp_path / "scan.pdf", environment=environment).split()

    assert set(modules) & {"cv2", "numpy", "pypdfium2", "pdfplumber"} == set()


def test_reader_loads_none_of_the_server_libraries():
    script = (
        "import sys; from tabuh.timetables.reader import __main__, text_layer; print(*sys.modules)"
    )

    assert set(run_python(script).split()) & {"flask", "sqlalchemy", "celery"} == set()


def test_reader_and_tesseract_exit_when_the_worker_is_killed(tmp_path, monkeypatch):
    ids_path = tmp_path / "process-ids"
    script = f"echo $PPID $$ > {ids_path}; exec sleep 600"
    monkeypatch.setenv("PATH", create_fake_tesseract(tmp_path, script))

    command = [sys.executable, "-c", READ_SCRIPT, PHOTO_PATH]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY) as worker:
        try:
            process_ids = wait_until(lambda: ids_path.exists() and ids_path.read_text().split())
            assert list(map(is_running, process_ids)) == [True, True]
        finally:
            worker.kill()

    wait_until(lambda: not any(map(is_running, process_ids)), "the reader to exit")


def test_page_is_reported_before_a_later_page_fails(tmp_path, monkeypatch):
    with Image.open(PHOTO_PATH) as photo:
        blank_page = Image.new("RGB", photo.size, "white")
        blank_page.save(tmp_path / "scan.pdf", save_all=True, append_images=[photo])
    monkeypatch.setenv("PATH", create_fake_tesseract(tmp_path, "exit 1"))
    pages = []

    with pytest.raises(subprocess.CalledProcessError):
        run_reader(ReadingRequest(path=tmp_path / "scan.pdf"), pages.append)

    assert [page.page_index for page in pages] == [0]
