"""Index the inbox and arrivals"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_index(
        "ix_operations_arriving",
        "operations",
        ["expected_land_at"],
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_submissions_by_fishery", "submissions", ["fishery", "received_at", "sequence_number"]
    )
    op.create_index(
        "ix_submissions_by_licence", "submissions", ["licence_id", "received_at", "sequence_number"]
    )
    op.create_index(
        "ix_submissions_by_notice_kind",
        "submissions",
        ["notice_kind", "received_at", "sequence_number"],
        postgresql_where=sa.text("notice_kind IS NOT NULL"),
    )
    op.create_index(
        "ix_submissions_by_state", "submissions", ["state", "received_at", "sequence_number"]
    )
    op.create_index(
        "ix_submissions_by_type", "submissions", ["entity_type", "received_at", "sequence_number"]
    )
    op.create_index(
        "ix_submissions_by_vessel", "submissions", ["vessel_id", "received_at", "sequence_number"]
    )
    op.create_index(
        "ix_submissions_emergencies_to_review",
        "submissions",
        ["received_at", "sequence_number"],
        postgresql_where=sa.text("state = 'received' AND notice_kind = 'emergency'"),
    )
    op.create_index(
        "ix_submissions_emergency_operation",
        "submissions",
        ["operation_id"],
        postgresql_where=sa.text("notice_kind = 'emergency'"),
    )
    op.create_index(
        "ix_submissions_flagged",
        "submissions",
        ["received_at", "sequence_number"],
        postgresql_include=["flags", "entity_type", "notice_kind", "state", "fishery"],
        postgresql_where=sa.text("flags <> '{}'"),
    )
    op.create_index(
        "ix_submissions_flagged_to_review",
        "submissions",
        ["received_at", "sequence_number"],
        postgresql_where=sa.text("state = 'received' AND flags <> '{}'"),
    )
    op.create_index(
        "ix_submissions_by_flag",
        "submissions",
        ["flags"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("flags <> '{}'"),
    )
