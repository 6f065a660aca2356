from uuid import UUID

from sqlalchemy import select

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.changes.models import ChangeLog
from tabuh.changes.schemas import ChangeLogResponse
from tabuh.finance.balances import list_funds_with_balances
from tabuh.finance.display import build_display_funds
from tabuh.finance.entry_rules import EntryRules
from tabuh.finance.entry_schemas import (
    FinanceEntryFields,
    FinanceEntryResponse,
    LedgerEntry,
    LedgerQuery,
)
from tabuh.finance.fund_rules import FundRules, set_currency
from tabuh.finance.fund_schemas import CurrencyUpdate, DisplayFunds, FundFields, FundResponse
from tabuh.finance.ledger import fetch_ledger_page
from tabuh.finance.locking import create_finance_blueprint
from tabuh.finance.models import FinanceEntry, Fund
from tabuh.finance.overview import build_overview
from tabuh.finance.reports import build_report
from tabuh.finance.statement_schemas import (
    FinanceOverview,
    FinanceReport,
    Statement,
    StatementQuery,
)
from tabuh.finance.statements import build_statement
from tabuh.records.resource import Resource, declare_resource_routes

blueprint = create_finance_blueprint("finance")

declare_resource_routes(
    blueprint,
    Resource(
        path="/funds",
        model=Fund,
        fields_schema=FundFields,
        response_schema=FundResponse,
        read_access=Permission.READ_FINANCE_SUMMARY,
        write_access=Permission.EDIT_FINANCE,
        rules=FundRules(),
    ),
)

declare_resource_routes(
    blueprint,
    Resource(
        path="/finance-entries",
        model=FinanceEntry,
        fields_schema=FinanceEntryFields,
        response_schema=FinanceEntryResponse,
        read_access=Permission.EDIT_FINANCE,
        write_access=Permission.EDIT_FINANCE,
        rules=EntryRules(),
    ),
)


@declare_route(blueprint, "GET", "/funds", Permission.READ_FINANCE_SUMMARY)
def list_fund_balances() -> Page[FundResponse]:
    return Page(items=list_funds_with_balances(), next_cursor=None)


@declare_route(blueprint, "GET", "/finance-entries", Permission.EDIT_FINANCE)
def list_finance_entries(query: LedgerQuery) -> Page[LedgerEntry]:
    return fetch_ledger_page(query)


@declare_route(blueprint, "GET", "/finance-entries/<uuid:id>/history", Permission.EDIT_FINANCE)
def list_finance_entry_changes(id: UUID, query: PageQuery) -> Page[ChangeLogResponse]:
    statement = select(ChangeLog).where(
        ChangeLog.entity == FinanceEntry.__name__, ChangeLog.entity_id == str(id)
    )
    return fetch_page(statement, query, ChangeLogResponse, [ChangeLog.id], descending=True)


@declare_route(blueprint, "GET", "/finance/overview", Permission.READ_FINANCE_SUMMARY)
def get_finance_overview() -> FinanceOverview:
    return build_overview()


@declare_route(blueprint, "GET", "/finance/statement", Permission.READ_FINANCE_SUMMARY)
def get_finance_statement(query: StatementQuery) -> Statement:
    return build_statement(query)


@declare_route(blueprint, "GET", "/finance/report", Permission.EDIT_FINANCE)
def get_finance_report(query: StatementQuery) -> FinanceReport:
    return build_report(query)


@declare_route(blueprint, "PUT", "/finance/currency", Permission.EDIT_FINANCE)
def update_currency(body: CurrencyUpdate) -> None:
    set_currency(body.currency)


@declare_route(blueprint, "GET", "/display/funds", Permission.DISPLAY)
def get_display_funds() -> DisplayFunds:
    return build_display_funds()
