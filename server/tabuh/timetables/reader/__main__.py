"""The reader's process: python -m tabuh.timetables.reader READING_REQUEST_JSON

It prints one line of JSON for each page (PageImages), and then one for the Timetable.
"""

import os
import signal
import sys
import threading
from io import BytesIO

from PIL import Image

from tabuh.timetables.reader.timetable import read_timetable
from tabuh.timetables.reader_messages import PageImages, ReadingRequest

PAGE_TIMEOUT_SECONDS = 600
JPEG_QUALITY = 88


def exit_when_stdin_closes() -> None:
    """The process group includes a running Tesseract."""
    os.read(sys.stdin.fileno(), 1)
    os.killpg(os.getpid(), signal.SIGKILL)


def restart_page_timeout() -> None:
    """The default action of SIGALRM ends the process, also inside native code."""
    signal.alarm(PAGE_TIMEOUT_SECONDS)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4")
    return output.getvalue()


def report_page(page_index: int, original: Image.Image, rectified: Image.Image | None) -> None:
    images = PageImages(
        page_index=page_index,
        original_jpeg=encode_jpeg(original),
        rectified_jpeg=encode_jpeg(rectified) if rectified else None,
    )
    print(images.model_dump_json(), flush=True)
    restart_page_timeout()


def main() -> None:
    threading.Thread(target=exit_when_stdin_closes, daemon=True).start()
    restart_page_timeout()
    request = ReadingRequest.model_validate_json(sys.argv[1])
    timetable = read_timetable(request.path, request.corners_by_page, report_page)
    print(timetable.model_dump_json(ensure_ascii=True), flush=True)


if __name__ == "__main__":
    main()
