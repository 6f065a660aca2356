import threading
from concurrent.futures import ThreadPoolExecutor

from tabuh.users import join_codes
from tests.support.concurrency import wait_until_done_or_blocked

TIMEOUT_SECONDS = 20


def test_deleting_a_user_during_their_join_revokes_the_new_device(admin, anonymous, monkeypatch):
    user = admin.post("/users", json={"displayName": "Aminah", "role": "Media"}).json
    code = admin.post(f"/users/{user['id']}/invitations").json["code"]
    code_checked, join_resumed = threading.Event(), threading.Event()
    enroll_device = join_codes.enroll_device

    def pause_join(*arguments):
        code_checked.set()
        join_resumed.wait(TIMEOUT_SECONDS)
        return enroll_device(*arguments)

    monkeypatch.setattr(join_codes, "enroll_device", pause_join)
    with ThreadPoolExecutor() as executor:
        body = {"code": code, "deviceName": "Phone", "platform": "android"}
        join = executor.submit(anonymous.post, "/join", json=body)
        assert code_checked.wait(TIMEOUT_SECONDS)
        delete = executor.submit(admin.delete, f"/users/{user['id']}")
        wait_until_done_or_blocked(delete)
        join_resumed.set()

    assert (join.result().status_code, delete.result().status_code) == (200, 204)
    anonymous.token = join.result().json["token"]
    assert anonymous.get("/session").status_code == 401
