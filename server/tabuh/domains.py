"""Discovery of the modules that make up each domain package."""

import importlib
import pkgutil
from types import ModuleType

import tabuh


def import_domain_modules(kind: str) -> list[ModuleType]:
    """Import every module in the tabuh package that is named <kind> or <prefix>_<kind>."""
    return [
        importlib.import_module(module.name)
        for module in pkgutil.walk_packages(tabuh.__path__, "tabuh.")
        if not module.ispkg and module.name.endswith((f".{kind}", f"_{kind}"))
    ]
