"""Migrate and seed a development box, then print its credentials as JSON.

Usage: python -m tabuh_dev.prepare {empty,blank,sample,baseline} [scale]
empty is unclaimed, blank has users only, and baseline adds scale times five years of data.
"""

import importlib
import json
import pkgutil
import sys
from types import ModuleType

from sqlalchemy import text

from tabuh.access.permissions import Role
from tabuh.access.principal import MAIN_DISPLAY_ID
from tabuh.access.tokens import create_token
from tabuh.box.identity import get_identity
from tabuh.box.migrations import upgrade_database
from tabuh.box.service import get_box
from tabuh.database import db
from tabuh.users import join_codes
from tabuh.users.service import create_device_token, select_enrolled_devices
from tabuh_dev import seeds
from tabuh_dev.logins import enroll_sample_device, get_sample_user


def import_seed_modules() -> list[ModuleType]:
    modules = pkgutil.iter_modules(seeds.__path__, f"{seeds.__name__}.")
    return [importlib.import_module(module.name) for module in modules]


def seed_site(dataset: str, scale: int) -> None:
    for role in reversed(Role):
        enroll_sample_device(role)
    get_box().name = "Surau Al-Ikhlas"
    if dataset == "blank":
        return
    for module in import_seed_modules():
        module.seed_sample_data()
        db.session.flush()
        if dataset == "baseline" and hasattr(module, "seed_baseline_data"):
            module.seed_baseline_data(scale)
    db.session.execute(text("ANALYZE"))


def issue_credentials() -> dict[str, object]:
    if join_codes.is_box_claimed():
        codes = [join_codes.issue_join_code(get_sample_user(role)) for role in Role]
    else:
        codes = [join_codes.get_first_admin_code()]
    identity = get_identity()
    return {
        "certFingerprint": identity.fingerprint,
        "displayToken": create_token(identity.signing_key, "display", MAIN_DISPLAY_ID),
        "invitations": {
            code.user.role: join_codes.build_invitation(code).model_dump(mode="json", by_alias=True)
            for code in codes
        },
        "deviceTokens": {
            device.user.role: create_device_token(device)
            for device in db.session.scalars(select_enrolled_devices())
        },
    }


def prepare_box(dataset: str, scale: str = "1") -> None:
    with db.engine.begin() as connection:
        upgrade_database(connection)
    if dataset != "empty" and not join_codes.is_box_claimed():
        seed_site(dataset, int(scale))
    credentials = issue_credentials()
    db.session.commit()
    print(json.dumps(credentials))


if __name__ == "__main__":
    # Importing the entry point creates an app from the environment, which tests must not do.
    from tabuh_dev.wsgi import app

    with app.app_context():
        prepare_box(*sys.argv[1:])
