"""Capture of one preview frame from the TV's own browser."""

import base64
from io import BytesIO

from PIL import Image

from tabuh.display.preview_schemas import PreviewFrame
from tabuh.kiosk.browser import Browser

FRAME_MAX_SIZE = (960, 960)
FRAME_QUALITY = 75
# The TV page sets this attribute only while it is loaded and shows no join code.
CAPTURABLE_EXPRESSION = "document.documentElement.dataset.capturable === 'true'"
TITLE_EXPRESSION = "document.documentElement.dataset.previewTitle"


def capture_frame(browser: Browser) -> PreviewFrame | None:
    """Return None if a join code may have been on screen during the capture."""
    if not browser.evaluate_expression(CAPTURABLE_EXPRESSION):
        return None
    # CDP's clip.scale makes the display flicker, so the full frame is downscaled afterwards.
    screenshot = browser.send_command(
        "Page.captureScreenshot", format="jpeg", quality=85, optimizeForSpeed=True
    )
    title = browser.evaluate_expression(TITLE_EXPRESSION)
    if not browser.evaluate_expression(CAPTURABLE_EXPRESSION):
        return None
    image = Image.open(BytesIO(base64.b64decode(screenshot["data"])))
    image.thumbnail(FRAME_MAX_SIZE, reducing_gap=1)
    output = BytesIO()
    image.save(output, "JPEG", quality=FRAME_QUALITY)
    return PreviewFrame(
        image=f"data:image/jpeg;base64,{base64.b64encode(output.getvalue()).decode()}",
        title=str(title),
        width=image.width,
        height=image.height,
    )
