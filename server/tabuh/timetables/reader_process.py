"""Runs the reader in a subprocess, whose exit frees the memory of OpenCV, NumPy and PDFium."""

import os
import subprocess
import sys
from collections.abc import Callable

from pydantic import TypeAdapter

from tabuh.settings import SERVER_DIRECTORY
from tabuh.timetables.entries import Timetable
from tabuh.timetables.reader_messages import PageImages, ReadingRequest

READER_COMMAND = (sys.executable, "-m", "tabuh.timetables.reader")
MESSAGE_ADAPTER: TypeAdapter[PageImages | Timetable] = TypeAdapter(PageImages | Timetable)


def run_reader(request: ReadingRequest, on_page_read: Callable[[PageImages], None]) -> Timetable:
    """Raise CalledProcessError if the reader exits without a result."""
    with subprocess.Popen(
        [*READER_COMMAND, request.model_dump_json()],
        # The reader kills its process group when this pipe closes, as it does if the caller dies.
        stdin=subprocess.PIPE,
        process_group=0,
        stdout=subprocess.PIPE,
        cwd=SERVER_DIRECTORY,
        # NumPy otherwise starts a thread for each core when it is imported.
        env=os.environ | {"OPENBLAS_NUM_THREADS": "1"},
    ) as process:
        for line in process.stdout or ():
            message = MESSAGE_ADAPTER.validate_json(line)
            if isinstance(message, Timetable):
                return message
            on_page_read(message)
        raise subprocess.CalledProcessError(process.wait(), READER_COMMAND)
