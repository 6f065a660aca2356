import re
import textwrap

from tabuh.access.permissions import Role
from tests.support.client import get_error_code


def join_with_code(client, code):
    return client.post("/join", json={"code": code, "deviceName": "Baharu", "platform": "ios"})


def issue_key(admin):
    return admin.post("/recovery-sheet").json["recoveryKey"]


def is_sheet_current(admin):
    return admin.get("/backups").json["isRecoverySheetCurrent"]


def test_key_enrols_a_phone_for_the_administrator_on_the_sheet(admin, anonymous):
    response = join_with_code(anonymous, issue_key(admin))

    assert response.json["user"]["id"] == admin.user_id


def test_key_ignores_case_and_spacing(admin, anonymous):
    typed_key = " ".join(textwrap.wrap(issue_key(admin).lower(), 4))

    assert join_with_code(anonymous, typed_key).status_code == 200


def test_wrong_key_is_refused(admin, anonymous):
    issue_key(admin)

    assert get_error_code(join_with_code(anonymous, "A" * 24)) == "join_code_invalid"


def test_rotation_invalidates_the_previous_key(admin, anonymous):
    previous_key = issue_key(admin)

    admin.post("/recovery-key/rotate")

    assert get_error_code(join_with_code(anonymous, previous_key)) == "join_code_invalid"


def test_key_is_refused_in_cloud_mode(admin, anonymous, enter_cloud_mode):
    key = issue_key(admin)
    enter_cloud_mode()

    assert get_error_code(join_with_code(anonymous, key)) == "local_only"


def test_change_log_records_use_without_the_key(admin, anonymous):
    key = issue_key(admin)
    join_with_code(anonymous, key)

    response = admin.get("/change-log")

    assert list(response.json["items"][0]["changes"]) == ["lastUsedAt"]
    assert key not in response.text


def test_linking_a_relay_outdates_the_sheet(admin, relay):
    issue_key(admin)
    was_current = is_sheet_current(admin)

    admin.put("/cloud-link", json={"linkCode": relay.link_code})

    assert (was_current, is_sheet_current(admin)) == (True, False)


def test_command_prints_a_working_code(app, admin, anonymous):
    output = app.test_cli_runner().invoke(args=["recover-admin"]).output

    response = join_with_code(anonymous, re.search(r"Code: (\w+)", output)[1])

    assert response.json["user"]["role"] == Role.ADMIN


def test_command_lists_administrators_for_an_unknown_name(app, admin):
    result = app.test_cli_runner().invoke(args=["recover-admin", "Fulan"])

    assert (result.exit_code, "Haji Rosli Hamid" in result.output) == (2, True)
