"""Entry point: python -m tabuh.kiosk."""

import logging

from tabuh.kiosk.runner import run_kiosk
from tabuh.kiosk.settings import KioskSettings
from tabuh.kiosk.target import load_main_target

if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO)
    settings = KioskSettings()
    run_kiosk(settings, load_main_target(settings))
