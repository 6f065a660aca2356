import subprocess
import textwrap

import pytest

from tabuh.cloud.link_code import format_link_code, parse_link_code
from tabuh.cloud.ssh import prepare_sftp_command
from tabuh_dev.fakes.ports import reserve_port
from tests.support.client import get_error_code


def link_relay(admin, link_code):
    return admin.put("/cloud-link", json={"linkCode": link_code})


def test_link_gives_every_phone_the_relay_address(admin, media, relay):
    link_relay(admin, relay.link_code)

    assert media.get("/session").json["relayAddress"] == relay.access.public_address


def test_unlink_withdraws_the_relay_address(admin, relay):
    link_relay(admin, relay.link_code)

    admin.delete("/cloud-link")

    assert admin.get("/session").json["relayAddress"] is None


def test_link_code_wrapped_over_lines_is_accepted(admin, relay):
    wrapped_code = "\r\n ".join(textwrap.wrap(relay.link_code, 40))

    assert link_relay(admin, wrapped_code).status_code == 200


def test_truncated_link_code_is_refused(admin, relay):
    assert get_error_code(link_relay(admin, relay.link_code[:-20])) == "link_code_invalid"


@pytest.mark.parametrize("field", ["host", "username"])
def test_link_code_cannot_add_an_ssh_option(admin, relay, field):
    access = relay.access.model_copy(update={field: "127.0.0.1\nLogLevel DEBUG"})

    assert get_error_code(link_relay(admin, format_link_code(access))) == "link_code_invalid"


def test_relay_with_another_host_key_is_refused(admin, relay):
    relay.replace_host_key()

    assert get_error_code(link_relay(admin, relay.link_code)) == "relay_host_key_changed"


def test_key_that_the_relay_does_not_know_is_refused(admin, relay):
    access = relay.access.model_copy(update={"private_key": bytes(32)})

    assert get_error_code(link_relay(admin, format_link_code(access))) == "relay_access_denied"


def test_failed_link_keeps_the_current_one(admin, relay):
    expected_status = link_relay(admin, relay.link_code).json
    relay.stop()

    assert get_error_code(link_relay(admin, relay.link_code)) == "relay_unreachable"
    assert admin.get("/cloud-link").json == expected_status


def test_change_log_omits_the_link_code(admin, relay):
    link_relay(admin, relay.link_code)

    change = admin.get("/change-log").json["items"][0]

    assert (change["entity"], list(change["changes"])) == ("CloudLink", ["address"])


def test_relay_permits_only_the_site_port(relay):
    forwarding = f"{reserve_port()}:127.0.0.1:{reserve_port()}"

    with prepare_sftp_command(relay.access, "-R", forwarding) as command:
        result = subprocess.run(command, input="", capture_output=True, text=True)

    assert "remote port forwarding failed" in result.stderr


def test_command_prints_a_matching_key_and_code(app, relay):
    arguments = ["--host", "relay.example", "--username", "surau", "--public-port", "9001"]

    output = (
        app.test_cli_runner()
        .invoke(args=["create-link-code", *arguments, "--host-key", relay.replace_host_key()])
        .output.splitlines()
    )

    assert parse_link_code(output[-1]).format_authorized_key() == output[1]
