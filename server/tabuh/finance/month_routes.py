from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page
from tabuh.api.routing import declare_route
from tabuh.finance.closing import close_months, list_reopenings, preview_close, reopen_latest_month
from tabuh.finance.locking import create_finance_blueprint
from tabuh.finance.months import parse_year_month
from tabuh.finance.overview import list_all_months
from tabuh.finance.statement_schemas import (
    ClosePreview,
    CloseRecord,
    CloseRequest,
    MonthTotals,
    Reopening,
    ReopenRequest,
)

blueprint = create_finance_blueprint("months")


@declare_route(blueprint, "GET", "/months", Permission.READ_FINANCE_SUMMARY)
def list_finance_months() -> Page[MonthTotals]:
    return Page(items=list_all_months(), next_cursor=None)


@declare_route(blueprint, "GET", "/months/<year_month>/close", Permission.CLOSE_MONTH)
def preview_month_close(year_month: str) -> ClosePreview:
    return preview_close(parse_year_month(year_month))


@declare_route(blueprint, "POST", "/months/<year_month>/close", Permission.CLOSE_MONTH)
def close_month(year_month: str, body: CloseRequest) -> CloseRecord:
    return CloseRecord.model_validate(close_months(parse_year_month(year_month), body.digest))


@declare_route(blueprint, "POST", "/months/<year_month>/reopen", Permission.CLOSE_MONTH)
def reopen_month(year_month: str, body: ReopenRequest) -> None:
    reopen_latest_month(parse_year_month(year_month), body.reason)


@declare_route(blueprint, "GET", "/months/<year_month>/reopenings", Permission.EDIT_FINANCE)
def list_month_reopenings(year_month: str) -> Page[Reopening]:
    return Page(items=list_reopenings(parse_year_month(year_month)), next_cursor=None)
