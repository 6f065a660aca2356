"""Mistyped links, addresses, codes and keys. No example reaches the network."""

import base64

import pytest
from hypothesis import given

from tabuh.api.rate_limits import limiter
from tabuh.cloud.link_code import LINK_CODE_PREFIX, RelayAccess, format_link_code
from tests.support.fuzzing import isolate_network, limit_examples, mutate_content
from tests.support.tvs import create_pairing_code

RELAY_ACCESS = RelayAccess(
    host="relay.example",
    ssh_port=22,
    username="surau",
    public_port=9001,
    host_key=bytes(32),
    private_key=bytes(32),
)


@pytest.fixture(autouse=True)
def isolated_network(app):
    with isolate_network():
        yield


def encode_link_code(text):
    return LINK_CODE_PREFIX + base64.urlsafe_b64encode(text.encode()).decode()


def collect_error_codes(texts, send_request):
    error_codes = set()

    @limit_examples(10)
    @given(texts)
    def send_text(text):
        limiter.reset()
        response = send_request(text)
        if response.status_code >= 400:
            error_codes.add(response.json["code"])

    send_text()
    return error_codes - {"invalid_request"}


@pytest.mark.parametrize(
    "link",
    ["Kuliah https://youtu.be/aaaaaaaaaaa?si=x", "m.youtube.com/watch?v=aaaaaaaaaaa&t=1"],
)
def test_video_link_is_saved_or_refused(media, link):
    error_codes = collect_error_codes(
        mutate_content(link), lambda url: media.post("/videos", json={"source": "link", "url": url})
    )

    assert error_codes == {"invalid_video_link"}


@pytest.mark.parametrize("path", ["/live-sources", "/live-sources/test"])
@pytest.mark.parametrize(
    "address", ["rtsp://admin:secret@198.51.100.7:554/live?channel=1", "http://[2001:db8::7]:80/"]
)
def test_camera_address_is_accepted_or_refused(admin, path, address):
    body = {"name": "Dewan", "kind": "camera", "password": "p@ss"}

    error_codes = collect_error_codes(
        mutate_content(address), lambda url: admin.post(path, json=body | {"url": url})
    )

    assert error_codes == {"source_failed"}


def test_link_code_is_refused_with_its_cause(admin):
    damaged_payloads = mutate_content(RELAY_ACCESS.model_dump_json()).map(encode_link_code)

    error_codes = collect_error_codes(
        mutate_content(format_link_code(RELAY_ACCESS)) | damaged_payloads,
        lambda code: admin.put("/cloud-link", json={"linkCode": code}),
    )

    assert error_codes - {"relay_unreachable"} == {"link_code_invalid"}


def test_recovery_key_joins_or_is_refused(admin, anonymous):
    key = admin.post("/recovery-sheet").json["recoveryKey"]
    body = {"deviceName": "A", "platform": "ios"}

    error_codes = collect_error_codes(
        mutate_content(key), lambda code: anonymous.post("/join", json=body | {"code": code})
    )

    assert error_codes == {"join_code_invalid"}


def test_recovery_key_of_a_restore_is_refused_with_its_cause(admin):
    key = admin.post("/recovery-sheet").json["recoveryKey"]

    error_codes = collect_error_codes(
        mutate_content(key),
        lambda text: admin.post(
            "/restore/snapshots", json={"location": "box", "recoveryKey": text}
        ),
    )

    assert error_codes - {"backup_damaged"} == {"recovery_key_wrong"}


def test_pairing_code_pairs_or_is_refused(admin, anonymous):
    _tv_id, pairing_code = create_pairing_code(admin)

    error_codes = collect_error_codes(
        mutate_content(pairing_code), lambda code: anonymous.post("/tvs/pair", json={"code": code})
    )

    assert error_codes == {"join_code_invalid"}
