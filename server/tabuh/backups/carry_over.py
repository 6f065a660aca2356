"""The live rows that a restore keeps, by adding them to the staged rows.

Backups hold no video files. If a restore dropped the row of a recording or a video, not even the
pre-restore snapshot could bring it back.
"""

from sqlalchemy import ColumnElement, Connection, literal, select

from tabuh.backups.tables import build_insert, get_staged_table, select_stored_rows
from tabuh.database import Model
from tabuh.media.purposes import MediaPurpose

TABLES = Model.metadata.tables


def carry_over_rows(connection: Connection, *, is_takeover: bool) -> None:
    # This box's own rows are newer than its snapshot's. Before a takeover they can be rows that
    # were adopted from bare files, which lack the snapshot's titles and links.
    if not is_takeover:
        discard_staged_broadcasts(connection)
    carry_over_broadcasts(connection)
    carry_over_videos(connection)
    # These include unfinished conversions and uploads, and a backup that waits for the lock.
    stage_live_rows(connection, "job")


def discard_staged_broadcasts(connection: Connection) -> None:
    session_ids = select(TABLES["live_session"].c.id)
    for table_name in ("recording", "live_session"):
        staged_table = get_staged_table(TABLES[table_name])
        connection.execute(staged_table.delete().where(staged_table.c.id.in_(session_ids)))


def carry_over_broadcasts(connection: Connection) -> None:
    """A reference to a source that the snapshot lacks becomes null."""
    staged_source_id = get_staged_table(TABLES["live_source"]).c.id
    source_ids = {
        name: select(staged_source_id)
        .where(staged_source_id == TABLES["live_session"].c[name])
        .scalar_subquery()
        for name in ("camera_id", "audio_source_id")
    }
    stage_live_rows(connection, "live_session", **source_ids)
    stage_live_rows(connection, "recording")


def carry_over_videos(connection: Connection) -> None:
    """A video that the snapshot lacks is switched off, so the TV shows the snapshot's content."""
    stage_live_rows(connection, "media_file", TABLES["media_file"].c.purpose == MediaPurpose.VIDEO)
    has_file = TABLES["video"].c.media_key.is_not(None)
    stage_live_rows(connection, "video", has_file, active=literal(False))


def stage_live_rows(
    connection: Connection,
    table_name: str,
    *conditions: ColumnElement[bool],
    **overrides: ColumnElement[object],
) -> None:
    live_table = TABLES[table_name]
    staged_table = get_staged_table(live_table)
    rows = select_stored_rows(live_table, **overrides).where(*conditions)
    connection.execute(build_insert(staged_table, rows).on_conflict_do_nothing())
