import os
import subprocess
import sys

import pytest
from redis import Redis
from sqlalchemy import select

from tabuh.database import db
from tabuh.jobs.models import Job
from tabuh.jobs.service import dispatch_job
from tabuh.settings import SERVER_DIRECTORY, get_settings
from tests.support.media import encode_test_video, upload_media
from tests.support.polling import wait_until

WORKER_ARGUMENTS = ["-A", "tabuh.jobs.video_worker", "worker", "--queues=video", "--pool=solo"]


@pytest.fixture
def environment(app):
    settings = get_settings()
    return {
        **os.environ,
        "PYTHONPATH": f"{SERVER_DIRECTORY}:{SERVER_DIRECTORY.parent / 'dev' / 'server'}",
        "FLASK_APP": "tabuh_dev.wsgi",
        "DATABASE_URL": settings.database_url,
        "TABUH_REDIS_PREFIX": settings.redis_prefix,
        "TABUH_DATA_DIRECTORY": str(settings.data_directory),
    }


@pytest.fixture
def video_path(media, tmp_path):
    encode_test_video(tmp_path / "video.mp4", seconds=1)
    media_key = upload_media(media, "video", (tmp_path / "video.mp4").read_bytes())
    video = media.post("/videos", json={"source": "upload", "mediaKey": media_key}).json
    return f"/videos/{video['id']}"


def count_video_messages():
    settings = get_settings()
    return Redis.from_url(settings.redis_url).llen(f"{settings.redis_prefix}:video")


def test_worker_runs_a_job_and_discards_its_repeated_messages(media, video_path, environment):
    job = db.session.scalar(select(Job))
    for _ in range(100):
        dispatch_job(job)

    command = [sys.executable, "-m", "celery", *WORKER_ARGUMENTS]
    with subprocess.Popen(command, env=environment) as worker:
        try:
            wait_until(lambda: media.get(video_path).json["status"] == "ready", "the video")
            message_count = count_video_messages()
        finally:
            worker.terminate()

    assert message_count == 0


def test_command_leaves_the_jobs_of_another_queue(app, media, video_path):
    result = app.test_cli_runner().invoke(args=["run-jobs", "default"])

    assert (result.exit_code, media.get(video_path).json["status"]) == (0, "pending")


@pytest.mark.parametrize("module_name", ["tabuh.jobs.video_worker", "tabuh.kiosk.__main__"])
def test_idle_process_does_not_load_the_database_layer(environment, module_name):
    script = f"import sys, {module_name}; print('sqlalchemy' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], env=environment, text=True)

    assert output == "False\n"
