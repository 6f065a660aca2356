from uuid import UUID

from sqlalchemy import inspect

from tabuh.access.principal import get_current_device
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.finance.errors import BeforeOpeningDateError, FundArchivedError
from tabuh.finance.models import FinanceEntry, Fund
from tabuh.finance.periods import check_month_open, check_not_future
from tabuh.records.resource import WriteRules
from tabuh.records.service import check_reference, get_record


class EntryRules(WriteRules[FinanceEntry]):
    def before_change(self, record: FinanceEntry) -> None:
        check_month_open(record.date)

    def before_save(self, record: FinanceEntry) -> None:
        check_month_open(record.date)
        attributes = inspect(record).attrs
        if attributes.date.history.has_changes():
            check_not_future(record.date)
        added_fund_ids = [
            *attributes.fund_id.history.added,
            *attributes.destination_fund_id.history.added,
        ]
        check_fund(record, record.fund_id, "fundId", added_fund_ids)
        if record.destination_fund_id is not None:
            check_fund(record, record.destination_fund_id, "destinationFundId", added_fund_ids)
        record_author(record)


def check_fund(
    entry: FinanceEntry, fund_id: UUID, field_name: str, added_fund_ids: list[UUID]
) -> None:
    check_reference(Fund, fund_id, field_name)
    fund = get_record(Fund, fund_id)
    # An entry that is already in an archived fund can still be corrected.
    if fund.archived and fund_id in added_fund_ids:
        raise FundArchivedError(f"{field_name}: Fund {fund_id} is archived.")
    if fund.opening_date is not None and entry.date < fund.opening_date:
        raise BeforeOpeningDateError(
            f"date {entry.date} precedes openingDate {fund.opening_date} of Fund {fund_id}."
        )


def record_author(entry: FinanceEntry) -> None:
    user = get_current_device().user
    if inspect(entry).transient:
        entry.created_by, entry.created_by_name = user.id, user.display_name
    elif db.session.is_modified(entry):
        entry.updated_by_name, entry.updated_at = user.display_name, get_current_time()
