"""The kiosk's main loop: keep the TV page loaded, and capture frames while a phone watches.

The page holds the only socket to the server. It calls a CDP binding when it needs a frame, and
the kiosk hands the frame back to the page to publish.
"""

import logging
import threading

from tabuh.kiosk.browser import Browser, Message
from tabuh.kiosk.capture import capture_frame
from tabuh.kiosk.settings import KioskSettings
from tabuh.kiosk.target import DisplayTarget

logger = logging.getLogger(__name__)

CAPTURE_BINDING_NAME = "requestKioskCapture"
PAGE_CHECK_INTERVAL_SECONDS = 2
PAGE_LOADED_EXPRESSION = "'capturable' in document.documentElement.dataset"


def run_kiosk(settings: KioskSettings, target: DisplayTarget) -> None:
    """Return when target is outdated. Raise if Chromium fails, so that systemd restarts it."""
    capture_requested = threading.Event()

    def handle_event(message: Message) -> None:
        if message["method"] == "Runtime.bindingCalled":
            capture_requested.set()

    flags = [
        f"--user-data-dir={settings.data_directory / 'chromium'}",
        *target.chromium_flags,
        *settings.chromium_flags,
    ]
    browser = Browser(settings.chromium_executable, flags, handle_event)
    try:
        browser.attach_to_page()
        browser.send_command("Runtime.enable")
        browser.send_command("Runtime.addBinding", name=CAPTURE_BINDING_NAME)
        while not target.is_outdated():
            load_page_if_absent(browser, target)
            while capture_requested.wait(PAGE_CHECK_INTERVAL_SECONDS):
                capture_requested.clear()
                publish_frame(browser)
    finally:
        browser.close()


def load_page_if_absent(browser: Browser, target: DisplayTarget) -> None:
    is_loading = browser.evaluate_expression("document.readyState") != "complete"
    if is_loading or browser.evaluate_expression(PAGE_LOADED_EXPRESSION):
        return
    result = browser.send_command("Page.navigate", url=target.get_page_url())
    if "errorText" in result:
        logger.warning("Loading %s/tv/ failed: %s", target.base_url, result["errorText"])


def publish_frame(browser: Browser) -> None:
    if frame := capture_frame(browser):
        detail = frame.model_dump_json(by_alias=True)
        browser.evaluate_expression(
            f"dispatchEvent(new CustomEvent('kioskframe', {{detail: {detail}}}))"
        )
