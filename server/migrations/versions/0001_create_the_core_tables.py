"""Create the core tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "fisheries",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("manual_report_interval_minutes", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_fisheries")),
    )
    op.create_table(
        "landing_places",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_landing_places")),
    )
    op.create_table(
        "quota_categories",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fisheries", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("season_start", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_quota_categories")),
    )
    op.create_table(
        "receivers",
        sa.Column("buyer_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("buyer_number", name=op.f("pk_receivers")),
    )
    op.create_table(
        "species",
        sa.Column("caab_code", sa.Text(), nullable=False),
        sa.Column("common_name", sa.Text(), nullable=False),
        sa.Column("scientific_name", sa.Text(), nullable=False),
        sa.Column("fisheries", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("quota_category", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("caab_code", name=op.f("pk_species")),
    )
    op.create_table(
        "symbols",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("fishery", sa.Text(), nullable=True),
        sa.Column("supported", sa.Boolean(), nullable=False),
        sa.Column("gear", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "effort_unit",
            sa.Enum(
                "net_hours",
                "hooks",
                "pots",
                "shots",
                "diver_hours",
                name="effortunit",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("symbol", name=op.f("pk_symbols")),
    )
    op.create_table(
        "tep_species",
        sa.Column("caab_code", sa.Text(), nullable=False),
        sa.Column("common_name", sa.Text(), nullable=False),
        sa.Column("scientific_name", sa.Text(), nullable=False),
        sa.Column("group", sa.Text(), nullable=False),
        sa.Column("epbc_threat_status", sa.Text(), nullable=True),
        sa.Column("nca_status", sa.Text(), nullable=True),
        sa.Column("other_protection", sa.Text(), nullable=True),
        sa.Column("features", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("handling_instructions", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("caab_code", name=op.f("pk_tep_species")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("fisher", "officer", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "licences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("fisher", "primary", name="licencetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("holder_user_id", sa.Uuid(), nullable=False),
        sa.Column("expiry", sa.Date(), nullable=False),
        sa.Column("symbols", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["holder_user_id"], ["users.id"], name=op.f("fk_licences_holder_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_licences")),
        sa.UniqueConstraint("number", name=op.f("uq_licences_number")),
    )
    op.create_index(
        "uq_licences_fisher_holder",
        "licences",
        ["holder_user_id"],
        unique=True,
        postgresql_where=sa.text("type = 'fisher'"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "associations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fisher_licence_id", sa.Uuid(), nullable=False),
        sa.Column("primary_licence_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["fisher_licence_id"], ["licences.id"], name=op.f("fk_associations_fisher_licence_id")
        ),
        sa.ForeignKeyConstraint(
            ["primary_licence_id"], ["licences.id"], name=op.f("fk_associations_primary_licence_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_associations")),
    )
    op.create_index(
        op.f("ix_associations_fisher_licence_id"),
        "associations",
        ["fisher_licence_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_associations_primary_licence_id"),
        "associations",
        ["primary_licence_id"],
        unique=False,
    )
    op.create_index(
        "uq_associations_open",
        "associations",
        ["fisher_licence_id"],
        unique=True,
        postgresql_where=sa.text("ends_at IS NULL"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_audit_entries_actor_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["licence_id"], ["licences.id"], name=op.f("fk_audit_entries_licence_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_licence_id"), "audit_entries", ["licence_id"], unique=False
    )
    op.create_table(
        "quota_units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("season", sa.Text(), nullable=False),
        sa.Column("starts_on", sa.Date(), nullable=False),
        sa.Column("ends_on", sa.Date(), nullable=False),
        sa.Column("allocation_kg", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["licence_id"], ["licences.id"], name=op.f("fk_quota_units_licence_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quota_units")),
        sa.UniqueConstraint(
            "licence_id",
            "category",
            "starts_on",
            name=op.f("uq_quota_units_licence_id_category_starts_on"),
        ),
    )
    op.create_table(
        "suspensions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["licence_id"], ["licences.id"], name=op.f("fk_suspensions_licence_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suspensions")),
    )
    op.create_index(op.f("ix_suspensions_licence_id"), "suspensions", ["licence_id"], unique=False)
    op.create_table(
        "vessels",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mark", sa.Text(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("tracker_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["licence_id"], ["licences.id"], name=op.f("fk_vessels_licence_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vessels")),
        sa.UniqueConstraint("mark", name=op.f("uq_vessels_mark")),
        sa.UniqueConstraint("tracker_id", name=op.f("uq_vessels_tracker_id")),
    )
    op.create_index(op.f("ix_vessels_licence_id"), "vessels", ["licence_id"], unique=False)
    op.create_index(
        "uq_vessels_primary",
        "vessels",
        ["licence_id"],
        unique=True,
        postgresql_where=sa.text("is_primary"),
    )
    op.create_table(
        "operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("vessel_id", sa.Uuid(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("fishery", sa.Text(), nullable=False),
        sa.Column("crew", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "landed", "closed", name="operationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("landing_place", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("depart_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expected_land_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("landed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["licence_id"], ["licences.id"], name=op.f("fk_operations_licence_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_operations_user_id")),
        sa.ForeignKeyConstraint(
            ["vessel_id"], ["vessels.id"], name=op.f("fk_operations_vessel_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operations")),
    )
    op.create_index(
        "ix_operations_active",
        "operations",
        ["vessel_id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_operations_licence_id_created_at"),
        "operations",
        ["licence_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_operations_user_id"), "operations", ["user_id"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum(
                "pre_trip_notice",
                "quota_notice",
                "amending_notice",
                "effort_day",
                "disposal_record",
                "manual_position_report",
                "tep_report",
                "query_reply",
                name="entitytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "notice_kind",
            sa.Enum(
                "prior",
                "emergency",
                "weight",
                "retained",
                name="noticekind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=True),
        sa.Column("vessel_id", sa.Uuid(), nullable=True),
        sa.Column("fishery", sa.Text(), nullable=True),
        sa.Column("supersedes_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("derived_content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "received",
                "acknowledged",
                "queried",
                name="submissionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["licence_id"], ["licences.id"], name=op.f("fk_submissions_licence_id")
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"],
            ["operations.id"],
            name=op.f("fk_submissions_operation_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["supersedes_id"], ["submissions.id"], name=op.f("fk_submissions_supersedes_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_submissions_user_id")),
        sa.ForeignKeyConstraint(
            ["vessel_id"], ["vessels.id"], name=op.f("fk_submissions_vessel_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_submissions_sequence_number")),
    )
    op.create_index(
        op.f("ix_submissions_operation_id"), "submissions", ["operation_id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_received_at_sequence_number"),
        "submissions",
        ["received_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_user_id_received_at_sequence_number"),
        "submissions",
        ["user_id", "received_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "uq_submissions_supersedes_id",
        "submissions",
        ["supersedes_id"],
        unique=True,
        postgresql_where=sa.text("supersedes_id IS NOT NULL"),
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_name", sa.Text(), nullable=True),
        sa.Column("attachment_pdf", sa.LargeBinary(), nullable=True),
        sa.Column("submission_id", sa.Uuid(), nullable=True),
        sa.Column("buyer_number", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_queued_mails_submission_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mails")),
    )
    op.create_index(
        "ix_queued_mails_due",
        "queued_mails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_index(
        op.f("ix_queued_mails_submission_id"), "queued_mails", ["submission_id"], unique=False
    )
    op.create_table(
        "quota_debits",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("licence_id", sa.Uuid(), nullable=False),
        sa.Column("counted_on", sa.Date(), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["licence_id"], ["licences.id"], name=op.f("fk_quota_debits_licence_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_quota_debits_submission_id")
        ),
        sa.PrimaryKeyConstraint("submission_id", "category", name=op.f("pk_quota_debits")),
    )
    op.create_index(
        op.f("ix_quota_debits_licence_id_category_counted_on"),
        "quota_debits",
        ["licence_id", "category", "counted_on"],
        unique=False,
    )
    op.create_table(
        "submission_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "acknowledged", "queried", "replied", name="eventkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("actor_user_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_submission_events_actor_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_submission_events_submission_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submission_events")),
    )
    op.create_index(
        op.f("ix_submission_events_submission_id"),
        "submission_events",
        ["submission_id"],
        unique=False,
    )
