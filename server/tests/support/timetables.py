"""Timetable files, and imports whose reading is replaced by given entries."""

import os
from datetime import date
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from tabuh.database import db
from tabuh.timetables.draft import Draft, DraftRow
from tabuh.timetables.models import TimetableImport, TimetableImportStatus
from tabuh.timetables.reader.geometry import Box, Word

FIXTURE_DIRECTORY = Path(__file__).parent.parent / "timetables" / "fixtures"
TODAY = date(2027, 1, 10)


def upload_timetable(client, content, **fields):
    return client.post("/kuliah/imports", data={"file": (BytesIO(content), "jadual"), **fields})


def read_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


def create_fake_tesseract(directory, script):
    """Return a value for PATH with which the tesseract command runs a shell script."""
    executable_path = directory / "tesseract"
    executable_path.write_text(f"#!/bin/sh\n{script}\n")
    executable_path.chmod(0o755)
    return f"{directory}{os.pathsep}{os.environ['PATH']}"


def create_row(**fields):
    return DraftRow(**{"day": 11, "speaker_name": "Ust. Hakim Daud", **fields})


def create_ready_import(*rows, month=1, year=2027):
    """Return the URL of an import that holds rows."""
    record = TimetableImport(
        file_name="jadual.pdf",
        file_hash=uuid4().hex,
        page_count=1,
        status=TimetableImportStatus.READY,
    )
    record.store_draft(Draft(rows=list(rows), month=month, year=year))
    db.session.add(record)
    db.session.commit()
    return f"/kuliah/imports/{record.id}"


def list_sessions(client):
    return client.get("/kuliah-sessions?from=2026-01-01&to=2027-12-31&limit=100").json["items"]


def create_words(text):
    """Lay out text in a monospaced font, with one line of words for each line of text."""
    words = []
    for line_index, line in enumerate(text.split("\n")):
        left = 0
        for word in line.split():
            top = 12 * line_index
            words.append(Word(word, Box(left, top, left + 6 * len(word), top + 10)))
            left += 6 * len(word) + 4
    return words
