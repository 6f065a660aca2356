import threading
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from tabuh.finance import entry_rules
from tabuh.finance.months import list_months
from tests.support.client import get_error_code
from tests.support.concurrency import run_concurrently, wait_until_done_or_blocked
from tests.support.finance import get_report, post_entry, put_entry, put_fund, send_entry

TIMEOUT_SECONDS = 20


def test_close_waits_for_a_write_that_passed_its_check(treasurer, admin, fund, monkeypatch):
    # The first read inserts the Box row. Left to the write, that insert would block the close.
    admin.get("/session")
    write_checked, write_resumed = threading.Event(), threading.Event()
    record_author = entry_rules.record_author

    def pause_write(entry):
        write_checked.set()
        write_resumed.wait(TIMEOUT_SECONDS)
        record_author(entry)

    monkeypatch.setattr(entry_rules, "record_author", pause_write)
    with ThreadPoolExecutor() as executor:
        write = executor.submit(send_entry, treasurer, fund)
        assert write_checked.wait(TIMEOUT_SECONDS)
        close = executor.submit(admin.post, "/months/2026-12/close")
        wait_until_done_or_blocked(close)
        write_resumed.set()

    assert (write.result().status_code, close.result().status_code) == (201, 200)
    actions = [change["action"] for change in admin.get("/change-log?limit=2").json["items"]]
    assert actions == ["close", "create"]


def test_no_write_lands_in_a_month_after_its_close(treasurer, admin, fund):
    for year_month in list_months("2026-07", "2026-12"):
        date = f"{year_month}-15"
        edited, deleted = (post_entry(treasurer, fund, date=date) for _ in range(2))

        close, *writes = run_concurrently(
            partial(admin.post, f"/months/{year_month}/close"),
            partial(send_entry, treasurer, fund, date=date, amountSen=1),
            partial(put_entry, treasurer, edited, amountSen=10_020),
            partial(treasurer.delete, f"/finance-entries/{deleted['id']}"),
        )

        assert close.status_code == 200
        assert all(
            write.status_code < 300 or get_error_code(write) == "month_closed" for write in writes
        )
        assert admin.get("/change-log?limit=1").json["items"][0]["action"] == "close"
        effects = [
            sen
            for sen, write in zip((1, 20, -10_000), writes, strict=True)
            if write.status_code < 300
        ]
        assert get_report(admin, year_month)["statement"]["collectionsSen"] == 20_000 + sum(effects)


def test_fund_update_and_new_entries_do_not_deadlock(treasurer, fund):
    for index in range(5):
        update, *creates = run_concurrently(
            partial(put_fund, treasurer, fund, name=f"Am {index}"),
            *[partial(send_entry, treasurer, fund)] * 3,
        )
        fund = update.json

        assert [response.status_code for response in (update, *creates)] == [200, 201, 201, 201]
