from uuid import UUID

import pytest

from tabuh.access.permissions import Role
from tests.support.finance import post_entry, post_fund, put_fund

SUMMARY_ROLES = {Role.ADMIN, Role.TREASURER, Role.COMMITTEE}
EDITOR_ROLES = {Role.ADMIN, Role.TREASURER}


@pytest.mark.parametrize(
    ("method", "path", "expected_roles"),
    [
        ("GET", "/funds", SUMMARY_ROLES),
        ("GET", "/months", SUMMARY_ROLES),
        ("GET", "/finance/overview", SUMMARY_ROLES),
        ("GET", "/finance/statement", SUMMARY_ROLES),
        ("GET", "/finance/report", EDITOR_ROLES),
        ("GET", "/finance-entries", EDITOR_ROLES),
        ("GET", f"/finance-entries/{UUID(int=1)}/history", EDITOR_ROLES),
        ("POST", "/finance-entries", EDITOR_ROLES),
        ("POST", "/funds", EDITOR_ROLES),
        ("POST", "/months/2026-12/close", {Role.ADMIN}),
        ("POST", "/months/2026-12/reopen", {Role.ADMIN}),
    ],
)
def test_finance_route_admits_exactly_these_roles(enroll_client, method, path, expected_roles):
    statuses = {role: enroll_client(role).open(path, method=method).status_code for role in Role}

    assert {role for role, status in statuses.items() if status != 403} == expected_roles


@pytest.mark.parametrize(
    "path",
    ["/finance/overview", "/months", "/finance/statement?firstMonth=2026-12&lastMonth=2026-12"],
)
def test_summary_holds_no_note_or_witness(enroll_client, treasurer, fund, path):
    post_entry(treasurer, fund, note="Sulit", witnesses=["Sulit"])

    response = enroll_client(Role.COMMITTEE).get(path)

    assert response.status_code == 200
    assert "Sulit" not in response.text


@pytest.mark.parametrize("role", [Role.MEDIA, Role.LIVE])
def test_socket_without_finance_access_receives_no_finance_event(
    enroll_client, admin, connect_socket, role
):
    listener = connect_socket(enroll_client(role))
    post_entry(admin, post_fund(admin))
    admin.post("/months/2026-12/close")
    # Events arrive in order, so this public one marks the end of the finance events.
    admin.put("/box", json={**admin.get("/session").json["box"], "name": "Surau"})

    listener.wait_for_event("content:changed", entity="Box")

    entities = {event["entity"] for event in listener.events["content:changed"]}
    assert entities.isdisjoint({"Fund", "FinanceEntry", "MonthClose"})


def test_tv_receives_totals_of_displayed_funds_only(treasurer, display, fund):
    public_fund = post_fund(treasurer, "Pembangunan", displayOnTv=True)
    post_entry(treasurer, public_fund, amountSen=500)
    post_entry(treasurer, public_fund, amountSen=70, date="2027-01-08", category="friday", note="X")
    post_entry(treasurer, fund, amountSen=9, date="2027-01-08", category="friday")

    assert display.get("/display/funds").json == {
        "currency": "MYR",
        "yearMonth": "2027-01",
        "items": [
            {
                "id": public_fund["id"],
                "name": "Pembangunan",
                "balanceSen": 570,
                "collectionsSen": 70,
                "expensesSen": 0,
            }
        ],
        "fridayCollection": {"date": "2027-01-08", "amountSen": 70},
    }


def test_tv_omits_an_archived_fund(treasurer, display, fund):
    put_fund(treasurer, fund, displayOnTv=True, archived=True)

    assert display.get("/display/funds").json["items"] == []
