"""The role matrix."""

from enum import StrEnum


class Role(StrEnum):
    ADMIN = "Admin"
    TREASURER = "Treasurer"
    MEDIA = "Media"
    LIVE = "Live"
    COMMITTEE = "Committee"


class Permission(StrEnum):
    VIEW_HOME = "viewHome"
    READ_CONTENT = "readContent"
    EDIT_CONTENT = "editContent"
    READ_KULIAH = "readKuliah"
    READ_USER_NAMES = "readUserNames"
    READ_FINANCE_SUMMARY = "readFinanceSummary"
    EDIT_FINANCE = "editFinance"
    CLOSE_MONTH = "closeMonth"
    BROADCAST = "broadcast"
    LIST_RECORDINGS = "listRecordings"
    MANAGE_CHANNEL = "manageChannel"
    MANAGE_PRAYER = "managePrayer"
    MANAGE_USERS = "manageUsers"
    MANAGE_BOX = "manageBox"
    # Held by TVs only. No role has it.
    DISPLAY = "display"


ROLE_PERMISSIONS: dict[Role, frozenset[Permission]] = {
    Role.ADMIN: frozenset(Permission) - {Permission.DISPLAY},
    Role.MEDIA: frozenset(
        {
            Permission.VIEW_HOME,
            Permission.READ_CONTENT,
            Permission.EDIT_CONTENT,
            Permission.READ_KULIAH,
            Permission.READ_USER_NAMES,
            Permission.LIST_RECORDINGS,
        }
    ),
    Role.TREASURER: frozenset(
        {Permission.VIEW_HOME, Permission.READ_FINANCE_SUMMARY, Permission.EDIT_FINANCE}
    ),
    Role.LIVE: frozenset(
        {
            Permission.VIEW_HOME,
            Permission.READ_KULIAH,
            Permission.BROADCAST,
            Permission.LIST_RECORDINGS,
        }
    ),
    Role.COMMITTEE: frozenset(
        {
            Permission.VIEW_HOME,
            Permission.READ_CONTENT,
            Permission.READ_KULIAH,
            Permission.READ_FINANCE_SUMMARY,
        }
    ),
}
