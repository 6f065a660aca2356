import json
import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing
from itertools import repeat

import pytest

from tabuh.media.purposes import MEBIBYTE
from tests.support.capped_box import run_capped_box
from tests.support.media import encode_test_image, encode_test_video
from tests.support.sockets import TlsSocket

JSON_LIMIT_BYTES = 256 * 1024


def post_follower(box, content):
    return box.send_request("POST", "/tvs", content=content)


def build_padded_json(size_bytes):
    return json.dumps({"name": "Dewan"}).encode().ljust(size_bytes)


def test_json_at_the_limit_is_accepted(box):
    assert post_follower(box, build_padded_json(JSON_LIMIT_BYTES)).status_code == 201


def test_json_over_the_limit_is_refused(box):
    response = post_follower(box, build_padded_json(JSON_LIMIT_BYTES + 1))

    assert response.json()["code"] == "payload_too_large"


def test_2_gib_of_json_without_a_length_is_refused(box):
    assert post_follower(box, repeat(b" " * MEBIBYTE, 2048)).is_client_error


def test_deeply_nested_json_is_refused(box):
    assert post_follower(box, b"[" * JSON_LIMIT_BYTES).json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/change-log?limit=200", 200),
        ("/change-log?limit=201", 422),
        ("/prayer/days?from=2000-01-01&to=2000-01-01", 200),
        ("/prayer/days?from=1999-12-31&to=2000-01-01", 422),
        ("/prayer/days?from=2100-12-31&to=2100-12-31", 200),
        ("/prayer/days?from=2100-12-31&to=2101-01-01", 422),
    ],
)
def test_page_size_and_dates(box, path, expected_status):
    assert box.send_request("GET", path).status_code == expected_status


def test_81st_socket_is_refused_and_requests_go_on(box):
    with ExitStack() as stack:
        with box.measure_usage():
            sockets = [
                stack.enter_context(closing(TlsSocket(box.url, box.token))) for _ in range(81)
            ]

        assert [socket.is_accepted for socket in sockets] == [True] * 80 + [False]
        assert box.send_request("GET", "/session").status_code == 200


def test_upload_may_not_take_the_last_gibibyte(small_disk):
    with run_capped_box(small_disk) as box:
        (small_disk / "ballast").write_bytes(bytes(20 * MEBIBYTE))
        image = encode_test_image()

        assert "id" in box.upload_file("/media?purpose=poster", image.ljust(19 * MEBIBYTE))
        assert box.upload_file("/media?purpose=poster", image.ljust(21 * MEBIBYTE)) == "disk_full"


def test_concurrent_uploads_may_not_take_the_last_gibibyte(small_disk, tmp_path_factory):
    video = encode_test_video(tmp_path_factory.mktemp("video") / "a.mp4").ljust(
        30 * MEBIBYTE, b"\0"
    )

    with run_capped_box(small_disk) as box, ThreadPoolExecutor() as executor:
        for _ in range(4):
            executor.submit(box.send_request, "POST", "/media?purpose=video", files={"file": video})
        executor.shutdown()

        status = os.statvfs(small_disk)
        assert status.f_bavail * status.f_frsize >= 1024 * MEBIBYTE
