"""The authenticated caller of the current request."""

from __future__ import annotations

from dataclasses import dataclass
from typing import TYPE_CHECKING

from flask import g

from tabuh.access.permissions import ROLE_PERMISSIONS, Permission

# The kiosk imports this module, and does not load the database layer.
if TYPE_CHECKING:
    from tabuh.users.models import Device

MAIN_DISPLAY_ID = "main"


@dataclass(frozen=True)
class Principal:
    """A phone, with device set, or a TV, with display_id set."""

    permissions: frozenset[Permission]
    device: Device | None = None
    display_id: str | None = None


def create_device_principal(device: Device) -> Principal:
    return Principal(ROLE_PERMISSIONS[device.user.role], device=device)


def set_principal(principal: Principal) -> None:
    g.principal = principal


def find_principal() -> Principal | None:
    """Return None in jobs, commands and public routes."""
    principal: Principal | None = g.get("principal")
    return principal


def has_permission(permission: Permission) -> bool:
    principal = find_principal()
    return principal is not None and permission in principal.permissions


def get_current_device() -> Device:
    principal = find_principal()
    if principal is None or principal.device is None:
        raise RuntimeError("The current request was not authenticated with a device token.")
    return principal.device
