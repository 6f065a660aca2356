"""Interprets and validates the rows of a draft, without the database."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from pydantic import ValidationError

from tabuh.timetables.draft import Draft, DraftRow
from tabuh.timetables.matching import NameMatcher
from tabuh.timetables.row_dates import is_month_missing, resolve_date
from tabuh.timetables.schemas import (
    TimetableNameMatch,
    TimetableRegion,
    TimetableRowError,
    TimetableRowFields,
    TimetableRowResponse,
    TimetableRowStatus,
    TimetableRowWarning,
)
from tabuh.timetables.text.names import create_kitab_key, create_speaker_key
from tabuh.timetables.text.start_times import Start, parse_start


@dataclass(frozen=True)
class SavedNames:
    speakers: list[TimetableNameMatch]
    kitabs: list[TimetableNameMatch]


class RowReviewer:
    def __init__(self, draft: Draft, saved_names: SavedNames, today: date) -> None:
        self.draft, self.today = draft, today
        self.speakers = NameMatcher(saved_names.speakers, create_speaker_key, matches_prefixes=True)
        self.kitabs = NameMatcher(saved_names.kitabs, create_kitab_key)
        for is_checked in (True, False):
            rows = [
                row for row in draft.rows if row.is_checked == is_checked and not row.is_excluded
            ]
            # A clear reading takes precedence over a more frequent uncertain one.
            for is_uncertain in (False, True):
                self.speakers.add_new_names(
                    (row.speaker_name for row in rows if row.is_name_uncertain == is_uncertain),
                    merges_similar=not is_checked,
                )
            self.kitabs.add_new_names(
                (row.kitab_title for row in rows), merges_similar=not is_checked
            )
        self.confident_key_counts = Counter(
            create_speaker_key(row.speaker_name)
            for row in draft.rows
            if row.is_checked or not row.is_name_uncertain
        )

    def review_row(self, row: DraftRow) -> TimetableRowResponse:
        start = parse_start(row.start_text) if row.start_text else Start(self.draft.default_prayer)
        response = TimetableRowResponse(
            id=row.id,
            date=resolve_date(row, self.draft, self.today),
            printed_weekday=row.weekday,
            start_text=row.start_text,
            after_prayer=start.after_prayer if start else None,
            start_time=start.start_time if start else None,
            end_time=start.end_time if start else None,
            speaker_name=row.speaker_name,
            kitab_title=row.kitab_title,
            topic=row.topic,
            speaker=self.speakers.find_match(row.speaker_name),
            kitab=self.kitabs.find_match(row.kitab_title),
            region=TimetableRegion.model_validate(row.region) if row.region else None,
        )
        is_absent_fifth_week = row.weekday_ordinal == 5 and self.draft.month and not response.date
        if row.is_excluded or is_absent_fifth_week:
            response.status = TimetableRowStatus.EXCLUDED
            return response
        response.errors = self.list_errors(row, response.date, start)
        response.warnings = (
            [] if row.is_checked else self.list_warnings(row, response.speaker, start)
        )
        if response.errors:
            response.status = TimetableRowStatus.INVALID
        return response

    def list_errors(
        self, row: DraftRow, row_date: date | None, start: Start | None
    ) -> list[TimetableRowError]:
        has_no_month = is_month_missing(row, self.draft)
        conditions = {
            TimetableRowError.MISSING_MONTH: has_no_month,
            TimetableRowError.INVALID_DATE: row_date is None and not has_no_month,
            TimetableRowError.WEEKDAY_MISMATCH: row_date
            and row.weekday not in (None, row_date.weekday()),
            TimetableRowError.INVALID_TIME: start is None,
            TimetableRowError.MISSING_SPEAKER: not (
                row.speaker_name or row.topic or row.kitab_title
            ),
            TimetableRowError.TEXT_TOO_LONG: self.is_text_too_long(row),
        }
        return [error for error, applies in conditions.items() if applies]

    def is_text_too_long(self, row: DraftRow) -> bool:
        try:
            TimetableRowFields(
                date=self.today,
                speaker_name=row.speaker_name,
                kitab_title=row.kitab_title,
                topic=row.topic,
            )
        except ValidationError:
            return True
        return False

    def list_warnings(
        self, row: DraftRow, speaker: TimetableNameMatch | None, start: Start | None
    ) -> list[TimetableRowWarning]:
        is_similar = bool(speaker and not self.speakers.find_equivalent(row.speaker_name))
        # A saved speaker, or a clearer reading in another row, confirms the spelling.
        is_confirmed = (
            bool(speaker and speaker.id)
            or self.confident_key_counts[create_speaker_key(row.speaker_name)] > 0
        )
        conditions = {
            TimetableRowWarning.LOW_CONFIDENCE: row.is_uncertain
            or (row.is_name_uncertain and not is_confirmed and not is_similar),
            TimetableRowWarning.SIMILAR_SPEAKER: is_similar,
            TimetableRowWarning.ASSUMED_PERIOD: start and start.is_period_assumed,
        }
        return [warning for warning, applies in conditions.items() if applies]


def review_rows(draft: Draft, saved_names: SavedNames, today: date) -> list[TimetableRowResponse]:
    """Return a response for each row, in the order of draft.rows."""
    reviewer = RowReviewer(draft, saved_names, today)
    return [reviewer.review_row(row) for row in draft.rows]
