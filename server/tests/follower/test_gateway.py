import ssl

import httpx
import pytest
from werkzeug.serving import make_server

from tabuh.box.identity import get_identity, load_identity
from tabuh.follower.gateway import Gateway
from tabuh.follower.main_box import MainBox
from tabuh_dev.fakes.ports import reserve_port
from tests.support.servers import serve_in_thread
from tests.support.tvs import create_pairing_code


def serve_tls(wsgi_app, certificate_path, private_key_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, private_key_path)
    return serve_in_thread(make_server("127.0.0.1", 0, wsgi_app, True, ssl_context=context))


@pytest.fixture
def address(app, monkeypatch):
    """The main box's HTTPS address. The box advertises no other, so nothing leaves loopback."""
    monkeypatch.setattr("tabuh.tvs.routes.list_local_addresses", lambda _settings: [])
    identity = get_identity()
    with serve_tls(app, identity.certificate_path, identity.private_key_path) as address:
        yield address


@pytest.fixture
def main_box(tmp_path):
    return MainBox(tmp_path / "follower")


@pytest.fixture
def browser(main_box, clock):
    with (
        serve_in_thread(Gateway(0, main_box, clock)) as gateway_address,
        httpx.Client(base_url=f"http://{gateway_address}", trust_env=False, timeout=30) as client,
    ):
        yield client


@pytest.fixture
def tv_id(admin, address, main_box, browser):
    """Pair the follower through its form, and give the browser its token."""
    tv_id, code = create_pairing_code(admin)
    browser.post("/tv/", data={"address": address, "code": code.lower()})
    browser.headers["Authorization"] = f"Bearer {main_box.pairing.token}"
    main_box.synchronize()
    return tv_id


def disconnect_main_box(main_box):
    main_box.pairing.addresses = [f"127.0.0.1:{reserve_port()}"]


def test_paired_follower_reaches_the_main_box(browser, tv_id):
    assert browser.get("/display/tv").json()["name"] == "Dewan Muslimat"


def test_pairing_survives_a_restart(main_box, tv_id, tmp_path):
    assert MainBox(tmp_path / "follower").pairing == main_box.pairing


def test_wrong_code_is_shown_again_as_text(address, browser):
    page = browser.post("/tv/", data={"address": address, "code": '"><b>'}).text

    assert "The code is wrong" in page
    assert '"><b>' not in page


def test_host_that_only_appends_the_box_certificate_gets_no_request(
    main_box, browser, tv_id, tmp_path
):
    other_identity = load_identity(tmp_path / "other")
    chain_path = tmp_path / "chain.pem"
    chain_path.write_bytes(
        other_identity.certificate_path.read_bytes() + get_identity().certificate_path.read_bytes()
    )
    requests = []

    with serve_tls(
        lambda environ, _: requests.append(environ), chain_path, other_identity.private_key_path
    ) as other_address:
        main_box.pairing.addresses = [other_address]
        response = browser.get("/display/tv")

    assert (response.status_code, requests) == (502, [])


def test_follower_finds_the_main_box_at_its_second_address(main_box, browser, address, tv_id):
    disconnect_main_box(main_box)
    main_box.pairing.addresses.append(address)

    assert browser.get("/display/tv").status_code == 200


def test_saved_page_is_served_while_the_main_box_is_away(main_box, browser, tv_id):
    expected_page = browser.get("/tv/").text

    disconnect_main_box(main_box)

    assert browser.get("/tv/").text == expected_page


def test_follower_without_a_reliable_clock_waits_for_the_main_box(main_box, browser, tv_id, clock):
    disconnect_main_box(main_box)
    clock.reboot_without_ntp()

    assert "Waiting for the main box" in browser.get("/tv/").text


def test_revoked_follower_returns_to_the_pairing_form(admin, main_box, browser, tv_id):
    admin.delete(f"/tvs/{tv_id}")

    main_box.synchronize()

    assert "Pair this TV" in browser.get("/tv/").text
