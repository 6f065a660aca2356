"""Entry point: python -m tabuh.kiosk."""

import logging

from tabuh.clock.system_clock import SystemClock
from tabuh.follower.gateway import Gateway
from tabuh.follower.main_box import MainBox
from tabuh.kiosk.runner import run_kiosk
from tabuh.kiosk.settings import KioskSettings
from tabuh.kiosk.target import load_follower_target, load_main_target


def run_main_kiosk(settings: KioskSettings) -> None:
    while True:
        run_kiosk(settings, load_main_target(settings))


def run_follower_kiosk(settings: KioskSettings) -> None:
    main_box = MainBox(settings.data_directory)
    Gateway(settings.port, main_box, SystemClock()).start()
    while True:
        run_kiosk(settings, load_follower_target(settings, main_box))


if __name__ == "__main__":
    logging.basicConfig(level=logging.INFO)
    kiosk_settings = KioskSettings()
    if kiosk_settings.follower:
        run_follower_kiosk(kiosk_settings)
    else:
        run_main_kiosk(kiosk_settings)
