from tabuh.api.errors import ApiError


class MonthClosedError(ApiError):
    status = 409
    code = "month_closed"


class MonthNotEndedError(ApiError):
    status = 409
    code = "month_not_ended"


class ClockUntrustedError(ApiError):
    status = 409
    code = "clock_untrusted"


class EntriesPendingError(ApiError):
    status = 409
    code = "entries_pending"


class StatementChangedError(ApiError):
    status = 409
    code = "statement_changed"


class NotLatestClosedMonthError(ApiError):
    status = 409
    code = "not_latest_closed_month"


class FutureDateError(ApiError):
    status = 422
    code = "future_date"


class BeforeOpeningDateError(ApiError):
    status = 409
    code = "before_opening_date"


class FundArchivedError(ApiError):
    status = 409
    code = "fund_archived"


class FundHasEntriesError(ApiError):
    status = 409
    code = "fund_has_entries"


class FundNameTakenError(ApiError):
    status = 409
    code = "fund_name_taken"


class CurrencyLockedError(ApiError):
    status = 409
    code = "currency_locked"
