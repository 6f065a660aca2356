from tabuh.api.errors import ApiError


class UnreadableTimetableError(ApiError):
    status = 415
    code = "unreadable_timetable"


class EncryptedPdfError(ApiError):
    status = 422
    code = "encrypted_pdf"


class TooManyPagesError(ApiError):
    status = 413
    code = "too_many_pages"


class ImportNotEditableError(ApiError):
    status = 409
    code = "import_not_editable"
