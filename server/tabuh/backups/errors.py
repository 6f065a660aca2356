from tabuh.api.errors import ApiError


class BackupNotFoundError(ApiError):
    status = 404
    code = "backup_not_found"


class WrongRecoveryKeyError(ApiError):
    status = 422
    code = "recovery_key_wrong"


class BackupDamagedError(ApiError):
    status = 422
    code = "backup_damaged"


class BackupTooNewError(ApiError):
    status = 422
    code = "backup_too_new"


class BackupFailedError(ApiError):
    status = 500
    code = "backup_failed"


class BackupLocationFullError(ApiError):
    status = 507
    code = "backup_location_full"


class UsbDriveAbsentError(ApiError):
    status = 404
    code = "usb_drive_absent"


class RestoreNotReadyError(ApiError):
    status = 409
    code = "restore_not_ready"


class RestoreDuringBroadcastError(ApiError):
    status = 409
    code = "restore_during_broadcast"


class BoxBusyError(ApiError):
    status = 409
    code = "box_busy"


class RepositoryLockedError(BackupFailedError):
    """A power cut has left one of restic's locks."""
