"""A follower's gateway with a fake clock and no kiosk, for a browser that a test controls."""

import signal

from tabuh.follower.gateway import Gateway
from tabuh.follower.main_box import MainBox
from tabuh.kiosk.settings import KioskSettings
from tabuh_dev.fakes.clock import FakeSystemClock

if __name__ == "__main__":
    settings = KioskSettings()
    main_box = MainBox(settings.data_directory)
    Gateway(settings.port, main_box, FakeSystemClock(settings.data_directory)).start()
    signal.pause()
