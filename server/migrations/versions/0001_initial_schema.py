"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "announcement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("urgent", sa.Boolean(), nullable=False),
        sa.Column(
            "lang",
            sa.Enum("ms", "en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("general", "death", name="announcementkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_announcement_schedule")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcement")),
    )
    op.create_index(op.f("ix_announcement_end_at"), "announcement", ["end_at"], unique=False)
    op.create_index(
        "ix_announcement_order",
        "announcement",
        [sa.literal_column("(NOT urgent)"), "start_at", "id"],
        unique=False,
    )
    op.create_table(
        "backup",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "nightly", "manual", "preRestore", name="backupkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "running",
                "succeeded",
                "partial",
                "failed",
                name="backupstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_backup")),
    )
    op.create_index(op.f("ix_backup_created_at"), "backup", ["created_at"], unique=False)
    op.create_table(
        "box",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "tv_lang",
            sa.Enum("ms", "en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_box")),
    )
    op.create_table(
        "calendar_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_event")),
    )
    op.create_index(op.f("ix_calendar_event_date"), "calendar_event", ["date"], unique=False)
    op.create_table(
        "card",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("hadith", "zikir", "quran", name="cardkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("arabic_text", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card")),
    )
    op.create_table(
        "change_log",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("user_name", sa.Text(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "delete",
                "restore",
                "close",
                "reopen",
                "purge",
                name="changeaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_log")),
    )
    op.create_index(op.f("ix_change_log_at"), "change_log", ["at"], unique=False)
    op.create_index("ix_change_log_device", "change_log", ["device_id", "id"], unique=False)
    op.create_index("ix_change_log_entity", "change_log", ["entity_id", "id"], unique=False)
    op.create_index("ix_change_log_user", "change_log", ["user_id", "id"], unique=False)
    op.create_table(
        "channel",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("client_secret", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.Column(
            "failure",
            sa.Enum(
                "unreachable",
                "notConnected",
                "consentExpired",
                "invalidClient",
                "accessDenied",
                "codeExpired",
                "apiDisabled",
                "noChannel",
                "liveNotEnabled",
                "liveBlocked",
                "quotaExceeded",
                "longUploadNotAllowed",
                "rejected",
                name="platformfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("device_code", sa.Text(), nullable=True),
        sa.Column("user_code", sa.Text(), nullable=True),
        sa.Column("verification_url", sa.Text(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("poll_interval_seconds", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel")),
    )
    op.create_table(
        "clock_confirmation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("boot_id", sa.Text(), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clock_confirmation")),
    )
    op.create_table(
        "cloud_link",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("link_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "connecting",
                "connected",
                "failed",
                name="tunnelstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cloud_link")),
    )
    op.create_table(
        "fund",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("display_on_tv", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("opening_balance_sen", sa.BigInteger(), nullable=False),
        sa.Column("opening_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(opening_balance_sen = 0) = (opening_date IS NULL)", name=op.f("ck_fund_opening")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fund")),
    )
    op.create_table(
        "job",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("argument", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job")),
    )
    op.create_table(
        "kitab",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kitab")),
    )
    op.create_table(
        "kuliah_suspension",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_kuliah_suspension_date_order")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kuliah_suspension")),
    )
    op.create_table(
        "live_source",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("camera", "audio", name="sourcekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_source")),
    )
    op.create_table(
        "mail_preference",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("ms", "en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mailed_warnings", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_preference")),
    )
    op.create_table(
        "manual_prayer",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "jenazah",
                "raya",
                "tarawih",
                "other",
                name="manualprayerkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_manual_prayer_schedule")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_manual_prayer")),
    )
    op.create_index(op.f("ix_manual_prayer_end_at"), "manual_prayer", ["end_at"], unique=False)
    op.create_table(
        "media_file",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "poster",
                "speakerPhoto",
                "logo",
                "donationQr",
                "themeBackground",
                "financePhoto",
                "prayerSound",
                "video",
                name="mediapurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("was_attached", sa.Boolean(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_file")),
    )
    op.create_table(
        "month_close",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("year_month", sa.Text(), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=False),
        sa.Column("closed_by_name", sa.Text(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fund_names", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reopened_by_name", sa.Text(), nullable=True),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopen_reason", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_month_close")),
    )
    op.create_index(
        "ix_month_close_current",
        "month_close",
        ["year_month"],
        unique=True,
        postgresql_where=sa.text("reopened_at IS NULL"),
    )
    op.create_table(
        "prayer_import",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("zone", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("auto", "csv", name="prayerimportsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("rows", sa.Integer(), nullable=False),
        sa.Column("undone", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("repairs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("skipped_dates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("derived_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prayer_import")),
        sa.UniqueConstraint("sequence", name=op.f("uq_prayer_import_sequence")),
    )
    op.create_index("ix_prayer_import_zone_year", "prayer_import", ["zone", "year"], unique=False)
    op.create_table(
        "prayer_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone", sa.Text(), nullable=True),
        sa.Column("location_name", sa.Text(), nullable=True),
        sa.Column("region_name", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column(
            "calculation_method",
            sa.Enum(
                "muslimWorldLeague",
                "moonsightingCommittee",
                "northAmerica",
                "ummAlQura",
                "egyptian",
                "karachi",
                "singapore",
                "dubai",
                "kuwait",
                "qatar",
                "uoif",
                name="calculationmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "asr_school",
            sa.Enum("shafi", "hanafi", name="asrschool", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "high_latitude_rule",
            sa.Enum(
                "middleOfTheNight",
                "seventhOfTheNight",
                "twilightAngle",
                name="highlatituderule",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("auto_update", sa.Boolean(), nullable=False),
        sa.Column("iqamah_min", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("iqamah_fixed_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dhuha_offset_min", sa.Integer(), nullable=True),
        sa.Column("isyraq_offset_min", sa.Integer(), nullable=False),
        sa.Column("alarms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("pre_azan_min", sa.Integer(), nullable=False),
        sa.Column("azan_min", sa.Integer(), nullable=False),
        sa.Column("prayer_min", sa.Integer(), nullable=False),
        sa.Column("khutbah_min", sa.Integer(), nullable=False),
        sa.Column("tarawih_min", sa.Integer(), nullable=False),
        sa.Column("jumaat_enabled", sa.Boolean(), nullable=False),
        sa.Column("hijri_adjustment_days", sa.Integer(), nullable=False),
        sa.Column("hijri_changes_at_maghrib", sa.Boolean(), nullable=False),
        sa.Column("uses_24_hour_clock", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prayer_settings")),
    )
    op.create_table(
        "prayer_update_state",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("zone", sa.Text(), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("outcomes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prayer_update_state")),
    )
    op.create_table(
        "programme",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Text(), nullable=True),
        sa.Column(
            "after_prayer",
            sa.Enum(
                "subuh",
                "dhuha",
                "zohor",
                "asar",
                "maghrib",
                "isyak",
                name="prayeranchor",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programme")),
    )
    op.create_index(op.f("ix_programme_date"), "programme", ["date"], unique=False)
    op.create_table(
        "recovery_key",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sheet_issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sheet_user_id", sa.Uuid(), nullable=True),
        sa.Column("sheet_link_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recovery_key")),
        sa.UniqueConstraint("key", name=op.f("uq_recovery_key_key")),
    )
    op.create_table(
        "restore",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "location",
            sa.Enum("box", "usb", "relay", name="backuplocation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("snapshot_id", sa.Text(), nullable=False),
        sa.Column("recovery_key", sa.Text(), nullable=True),
        sa.Column("link_code", sa.Text(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "preparing", "ready", "failed", name="restorestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("snapshot_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_takeover", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restore")),
    )
    op.create_table(
        "roster_slot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("duty", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("person_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roster_slot")),
    )
    op.create_index(op.f("ix_roster_slot_date"), "roster_slot", ["date"], unique=False)
    op.create_table(
        "ticker",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticker")),
    )
    op.create_table(
        "timetable_import",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("file_hash", sa.Text(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("read_page_count", sa.Integer(), nullable=False),
        sa.Column("reading_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "reading",
                "ready",
                "failed",
                name="timetableimportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "not_found", "reader_error", name="timetablefailure", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("draft_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timetable_import")),
        sa.UniqueConstraint("file_hash", name=op.f("uq_timetable_import_file_hash")),
    )
    op.create_table(
        "tv",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sound_enabled", sa.Boolean(), nullable=False),
        sa.Column("live_sound_enabled", sa.Boolean(), nullable=False),
        sa.Column("paired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pairing_code_hash", sa.Text(), nullable=True),
        sa.Column("pairing_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tv")),
        sa.UniqueConstraint("pairing_code_hash", name=op.f("uq_tv_pairing_code_hash")),
    )
    op.create_table(
        "user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "Admin",
                "Treasurer",
                "Media",
                "Live",
                "Committee",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user")),
    )
    op.create_table(
        "world_clock",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("tz", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_world_clock")),
    )
    op.create_table(
        "backup_copy",
        sa.Column("backup_id", sa.Uuid(), nullable=False),
        sa.Column(
            "location",
            sa.Enum("box", "usb", "relay", name="backuplocation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["backup_id"], ["backup.id"], name=op.f("fk_backup_copy_backup_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("backup_id", "location", name=op.f("pk_backup_copy")),
    )
    op.create_table(
        "branding",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("logo_key", sa.Uuid(), nullable=True),
        sa.Column("donation_qr_key", sa.Uuid(), nullable=True),
        sa.Column("donation_text", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["donation_qr_key"], ["media_file.id"], name=op.f("fk_branding_donation_qr_key")
        ),
        sa.ForeignKeyConstraint(["logo_key"], ["media_file.id"], name=op.f("fk_branding_logo_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branding")),
    )
    op.create_index(
        op.f("ix_branding_donation_qr_key"), "branding", ["donation_qr_key"], unique=False
    )
    op.create_index(op.f("ix_branding_logo_key"), "branding", ["logo_key"], unique=False)
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("enrolled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_device_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device")),
    )
    op.create_index(op.f("ix_device_user_id"), "device", ["user_id"], unique=False)
    op.create_table(
        "finance_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fund_id", sa.Uuid(), nullable=False),
        sa.Column("destination_fund_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "collection", "expense", "transfer", name="entrytype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "friday",
                "daily",
                "infaq",
                "ramadan",
                "qurban",
                "khairat",
                "grant",
                "rental",
                "utilities",
                "allowances",
                "honorarium",
                "maintenance",
                "refreshments",
                "welfare",
                "supplies",
                "bankCharges",
                "other",
                name="entrycategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("amount_sen", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("cash", "bank", name="paymentmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("voucher_number", sa.Text(), nullable=False),
        sa.Column("denominations", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("witnesses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_by_name", sa.Text(), nullable=False),
        sa.Column("updated_by_name", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(type = 'transfer') = (destination_fund_id IS NOT NULL)",
            name=op.f("ck_finance_entry_transfer"),
        ),
        sa.CheckConstraint("amount_sen > 0", name=op.f("ck_finance_entry_amount")),
        sa.CheckConstraint(
            "destination_fund_id <> fund_id", name=op.f("ck_finance_entry_destination")
        ),
        sa.ForeignKeyConstraint(
            ["destination_fund_id"], ["fund.id"], name=op.f("fk_finance_entry_destination_fund_id")
        ),
        sa.ForeignKeyConstraint(["fund_id"], ["fund.id"], name=op.f("fk_finance_entry_fund_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_finance_entry")),
    )
    op.create_index(
        "ix_finance_entry_destination_sum",
        "finance_entry",
        ["destination_fund_id", "date"],
        unique=False,
        postgresql_include=["amount_sen"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_finance_entry_fund_sum",
        "finance_entry",
        ["fund_id", "type", "date"],
        unique=False,
        postgresql_include=["amount_sen"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_finance_entry_order", "finance_entry", ["date", "created_at", "id"], unique=False
    )
    op.create_table(
        "live_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "idle",
                "starting",
                "live",
                "stopping",
                "ended",
                "error",
                name="livestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("speaker_name", sa.Text(), nullable=False),
        sa.Column(
            "destinations",
            sa.ARRAY(
                sa.Enum(
                    "screen", "platform", "record", name="destination", native_enum=False, length=32
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "privacy",
            sa.Enum("public", "unlisted", "private", name="privacy", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("user_name", sa.Text(), nullable=False),
        sa.Column("camera_id", sa.Uuid(), nullable=True),
        sa.Column(
            "extra_audio",
            sa.Enum("none", "phone", "stream", name="extraaudio", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("audio_source_id", sa.Uuid(), nullable=True),
        sa.Column("extra_audio_volume", sa.Double(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "stopped",
                "noSignal",
                "abandoned",
                "timeLimit",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("has_signal", sa.Boolean(), nullable=False),
        sa.Column("has_extra_audio", sa.Boolean(), nullable=False),
        sa.Column(
            "source_failure",
            sa.Enum(
                "invalidAddress",
                "forbiddenAddress",
                "unreachable",
                "unauthorized",
                "pathNotFound",
                "noVideo",
                "noAudio",
                name="sourcefailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "screen_state",
            sa.Enum(
                "off",
                "waiting",
                "active",
                "failed",
                name="destinationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "platform_state",
            sa.Enum(
                "off",
                "waiting",
                "active",
                "failed",
                name="destinationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "record_state",
            sa.Enum(
                "off",
                "waiting",
                "active",
                "failed",
                name="destinationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "platform_failure",
            sa.Enum(
                "unreachable",
                "notConnected",
                "consentExpired",
                "invalidClient",
                "accessDenied",
                "codeExpired",
                "apiDisabled",
                "noChannel",
                "liveNotEnabled",
                "liveBlocked",
                "quotaExceeded",
                "longUploadNotAllowed",
                "rejected",
                name="platformfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("platform_broadcast_id", sa.Text(), nullable=True),
        sa.Column("platform_ingest_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["audio_source_id"],
            ["live_source.id"],
            name=op.f("fk_live_session_audio_source_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["camera_id"],
            ["live_source.id"],
            name=op.f("fk_live_session_camera_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_session")),
    )
    op.create_index(
        op.f("ix_live_session_audio_source_id"), "live_session", ["audio_source_id"], unique=False
    )
    op.create_index(op.f("ix_live_session_camera_id"), "live_session", ["camera_id"], unique=False)
    op.create_index(
        op.f("ix_live_session_created_at"), "live_session", ["created_at"], unique=False
    )
    op.create_index(
        "uq_live_session_open",
        "live_session",
        [sa.literal_column("(ended_at IS NULL)")],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "poster",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Uuid(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_poster_schedule")),
        sa.ForeignKeyConstraint(["image_key"], ["media_file.id"], name=op.f("fk_poster_image_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poster")),
    )
    op.create_index(op.f("ix_poster_end_at"), "poster", ["end_at"], unique=False)
    op.create_index(op.f("ix_poster_image_key"), "poster", ["image_key"], unique=False)
    op.create_table(
        "prayer_day",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hijri_date", sa.Text(), nullable=True),
        sa.Column("imsak", sa.Text(), nullable=False),
        sa.Column("subuh", sa.Text(), nullable=False),
        sa.Column("syuruk", sa.Text(), nullable=False),
        sa.Column("dhuha", sa.Text(), nullable=False),
        sa.Column("zohor", sa.Text(), nullable=False),
        sa.Column("asar", sa.Text(), nullable=False),
        sa.Column("maghrib", sa.Text(), nullable=False),
        sa.Column("isyak", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"], ["prayer_import.id"], name=op.f("fk_prayer_day_import_id")
        ),
        sa.PrimaryKeyConstraint("import_id", "date", name=op.f("pk_prayer_day")),
    )
    op.create_table(
        "prayer_sound",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_key"], ["media_file.id"], name=op.f("fk_prayer_sound_media_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prayer_sound")),
    )
    op.create_index(op.f("ix_prayer_sound_media_key"), "prayer_sound", ["media_key"], unique=False)
    op.create_table(
        "speaker",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_key"], ["media_file.id"], name=op.f("fk_speaker_photo_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_speaker")),
    )
    op.create_index(op.f("ix_speaker_photo_key"), "speaker", ["photo_key"], unique=False)
    op.create_table(
        "task",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due", sa.Date(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["user.id"], name=op.f("fk_task_assignee_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task")),
    )
    op.create_index(op.f("ix_task_assignee_id"), "task", ["assignee_id"], unique=False)
    op.create_table(
        "theme",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "base",
            sa.Enum(
                "mihrab",
                "bar",
                "flipboard",
                "horizon",
                "songket",
                "paper",
                name="themebase",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("colours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "font",
            sa.Enum(
                "sora",
                "outfit",
                "archivo",
                "barlowCondensed",
                "sourceSerif",
                name="themefont",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("background_key", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["background_key"], ["media_file.id"], name=op.f("fk_theme_background_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_theme")),
        sa.UniqueConstraint("base", name=op.f("uq_theme_base")),
    )
    op.create_index(op.f("ix_theme_background_key"), "theme", ["background_key"], unique=False)
    op.create_table(
        "video",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("upload", "link", "clip", name="videosource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sound_enabled", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="videostatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "conversionFailed",
                "diskFull",
                "fileMissing",
                name="videofailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("youtube_id", sa.Text(), nullable=True),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.Column("clip_start", sa.Integer(), nullable=True),
        sa.Column("clip_end", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["media_key"], ["media_file.id"], name=op.f("fk_video_media_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_video")),
    )
    op.create_index(op.f("ix_video_media_key"), "video", ["media_key"], unique=False)
    op.create_table(
        "display_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("active_theme_id", sa.Uuid(), nullable=True),
        sa.Column("slides", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["active_theme_id"], ["theme.id"], name=op.f("fk_display_settings_active_theme_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_display_settings")),
    )
    op.create_table(
        "join_code",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used", sa.Boolean(), nullable=False),
        sa.Column("shown_on_tv_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("nonce_hash", sa.Text(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["device.id"], name=op.f("fk_join_code_device_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user.id"], name=op.f("fk_join_code_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_join_code")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_join_code_code_hash")),
    )
    op.create_index(op.f("ix_join_code_user_id"), "join_code", ["user_id"], unique=False)
    op.create_table(
        "kuliah_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "repeat",
            sa.Enum(
                "weekly", "monthly", "monthlyLast", name="repeatrule", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("until", sa.Date(), nullable=True),
        sa.Column("generated_until", sa.Date(), nullable=True),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("speaker_id", sa.Uuid(), nullable=True),
        sa.Column("kitab_id", sa.Uuid(), nullable=True),
        sa.Column(
            "after_prayer",
            sa.Enum(
                "subuh",
                "dhuha",
                "zohor",
                "asar",
                "maghrib",
                "isyak",
                name="prayeranchor",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("start_time", sa.Text(), nullable=True),
        sa.Column("end_time", sa.Text(), nullable=True),
        sa.Column("ignores_suspension", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(after_prayer IS NULL) <> (start_time IS NULL)",
            name=op.f("ck_kuliah_series_one_start"),
        ),
        sa.ForeignKeyConstraint(["kitab_id"], ["kitab.id"], name=op.f("fk_kuliah_series_kitab_id")),
        sa.ForeignKeyConstraint(
            ["speaker_id"], ["speaker.id"], name=op.f("fk_kuliah_series_speaker_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kuliah_series")),
    )
    op.create_index(op.f("ix_kuliah_series_kitab_id"), "kuliah_series", ["kitab_id"], unique=False)
    op.create_index(
        op.f("ix_kuliah_series_speaker_id"), "kuliah_series", ["speaker_id"], unique=False
    )
    op.create_table(
        "recording",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("speaker_name", sa.Text(), nullable=False),
        sa.Column(
            "file_status",
            sa.Enum(
                "recording",
                "processing",
                "ready",
                "failed",
                "absent",
                name="recordingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column(
            "upload_status",
            sa.Enum(
                "none",
                "queued",
                "uploading",
                "done",
                "failed",
                name="uploadstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("upload_title", sa.Text(), nullable=False),
        sa.Column(
            "upload_privacy",
            sa.Enum("public", "unlisted", "private", name="privacy", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_waiting_for_wifi", sa.Boolean(), nullable=False),
        sa.Column(
            "upload_failure",
            sa.Enum(
                "unreachable",
                "notConnected",
                "consentExpired",
                "invalidClient",
                "accessDenied",
                "codeExpired",
                "apiDisabled",
                "noChannel",
                "liveNotEnabled",
                "liveBlocked",
                "quotaExceeded",
                "longUploadNotAllowed",
                "rejected",
                name="platformfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("upload_url", sa.Text(), nullable=True),
        sa.Column("uploaded_bytes", sa.BigInteger(), nullable=False),
        sa.Column("platform_url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["live_session.id"], name=op.f("fk_recording_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recording")),
        sa.UniqueConstraint("session_id", name=op.f("uq_recording_session_id")),
    )
    op.create_index("ix_recording_order", "recording", ["created_at", "id"], unique=False)
    op.create_table(
        "kuliah_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "postponed",
                "cancelled",
                name="sessionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("overridden_columns", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("speaker_id", sa.Uuid(), nullable=True),
        sa.Column("kitab_id", sa.Uuid(), nullable=True),
        sa.Column(
            "after_prayer",
            sa.Enum(
                "subuh",
                "dhuha",
                "zohor",
                "asar",
                "maghrib",
                "isyak",
                name="prayeranchor",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("start_time", sa.Text(), nullable=True),
        sa.Column("end_time", sa.Text(), nullable=True),
        sa.Column("ignores_suspension", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(after_prayer IS NULL) <> (start_time IS NULL)",
            name=op.f("ck_kuliah_session_one_start"),
        ),
        sa.ForeignKeyConstraint(
            ["kitab_id"], ["kitab.id"], name=op.f("fk_kuliah_session_kitab_id")
        ),
        sa.ForeignKeyConstraint(
            ["series_id"], ["kuliah_series.id"], name=op.f("fk_kuliah_session_series_id")
        ),
        sa.ForeignKeyConstraint(
            ["speaker_id"], ["speaker.id"], name=op.f("fk_kuliah_session_speaker_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kuliah_session")),
    )
    op.create_index("ix_kuliah_session_date", "kuliah_session", ["date"], unique=False)
    op.create_index(
        op.f("ix_kuliah_session_kitab_id"), "kuliah_session", ["kitab_id"], unique=False
    )
    op.create_index(
        op.f("ix_kuliah_session_series_id"), "kuliah_session", ["series_id"], unique=False
    )
    op.create_index(
        op.f("ix_kuliah_session_speaker_id"), "kuliah_session", ["speaker_id"], unique=False
    )
