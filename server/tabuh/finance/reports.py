"""A statement with its entries."""

from uuid import UUID

from sqlalchemy import func, select

from tabuh.database import db
from tabuh.finance.balances import (
    LEDGER_ORDER,
    list_funds,
)
from tabuh.finance.models import FinanceEntry
from tabuh.finance.periods import find_covering_close
from tabuh.finance.statement_schemas import (
    FinanceReport,
    ReportEntry,
    StatementQuery,
)
from tabuh.finance.statements import (
    build_entry_filter,
    build_statement,
    get_fund_name,
    list_openings,
)


def list_report_entries(query: StatementQuery) -> list[ReportEntry]:
    names = [name for name in ReportEntry.model_fields if name != "photo_count"]
    statement = select(
        *(getattr(FinanceEntry, name) for name in names),
        func.cardinality(FinanceEntry.photo_keys).label("photo_count"),
    )
    rows = db.session.execute(statement.where(build_entry_filter(query)).order_by(*LEDGER_ORDER))
    return [ReportEntry.model_validate(row._asdict()) for row in rows]


def build_report(query: StatementQuery) -> FinanceReport:
    statement = build_statement(query)
    entries = list_report_entries(query)
    referenced_fund_ids: set[UUID | None] = {fund.id for fund in statement.funds}
    for entry in entries:
        referenced_fund_ids |= {entry.fund_id, entry.destination_fund_id}
    close = find_covering_close(query.last_month)
    return FinanceReport(
        statement=statement,
        openings=list_openings(list_funds(query.fund_id), query),
        entries=entries,
        fund_names={
            str(fund.id): get_fund_name(fund, close)
            for fund in list_funds()
            if fund.id in referenced_fund_ids
        },
    )
