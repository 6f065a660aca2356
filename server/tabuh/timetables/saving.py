"""Stores the valid rows of an import as kuliah sessions."""

from collections import Counter
from uuid import UUID, uuid4

from tabuh.clients import get_current_time
from tabuh.database import acquire_transaction_lock, db
from tabuh.kuliah.models import Kitab, KuliahSession, Speaker
from tabuh.kuliah.schemas import KuliahSessionFields
from tabuh.records.service import get_record, mark_deleted
from tabuh.timetables.errors import ImportNotEditableError
from tabuh.timetables.models import TimetableImport, TimetableImportStatus
from tabuh.timetables.responses import validate_draft
from tabuh.timetables.schemas import TimetableNameMatch, TimetableRowStatus, TimetableSaveResult


def assign_new_ids(matches: list[TimetableNameMatch | None]) -> dict[str, UUID]:
    return {match.name: uuid4() for match in matches if match and match.id is None}


def get_reference_id(match: TimetableNameMatch | None, new_ids: dict[str, UUID]) -> UUID | None:
    return match.id or new_ids[match.name] if match else None


def save_valid_rows(record: TimetableImport) -> TimetableSaveResult:
    """Validate every row against the current data. Repeating the call saves nothing more."""
    if record.status is not TimetableImportStatus.READY:
        raise ImportNotEditableError(f"TimetableImport {record.id} has status {record.status}.")
    # Two imports of one timetable must see each other's sessions and speakers.
    acquire_transaction_lock("timetable:save")
    all_rows = validate_draft(record.load_draft())
    rows = [row for row in all_rows if row.status is TimetableRowStatus.VALID]

    speaker_ids = assign_new_ids([row.speaker for row in rows])
    kitab_ids = assign_new_ids([row.kitab for row in rows])
    db.session.add_all(
        Speaker(id=speaker_id, name=name) for name, speaker_id in speaker_ids.items()
    )
    db.session.add_all(Kitab(id=kitab_id, title=title) for title, kitab_id in kitab_ids.items())
    replaced_ids = {session.id for row in rows for session in row.clashes}
    for session_id in replaced_ids:
        mark_deleted(get_record(KuliahSession, session_id, lock=True))
    db.session.flush()
    for row in rows:
        fields = KuliahSessionFields(
            **row.model_dump(include={"date", "topic", "after_prayer", "start_time", "end_time"}),
            speaker_id=get_reference_id(row.speaker, speaker_ids),
            kitab_id=get_reference_id(row.kitab, kitab_ids),
        )
        db.session.add(KuliahSession(**fields.model_dump()))
    record.saved_at = get_current_time()

    counts = Counter(row.status for row in all_rows)
    return TimetableSaveResult(
        saved_count=len(rows),
        left_out_count=counts[TimetableRowStatus.INVALID] + counts[TimetableRowStatus.EXCLUDED],
        duplicate_count=counts[TimetableRowStatus.DUPLICATE],
        replaced_count=len(replaced_ids),
        new_speaker_count=len(speaker_ids),
        new_kitab_count=len(kitab_ids),
    )
