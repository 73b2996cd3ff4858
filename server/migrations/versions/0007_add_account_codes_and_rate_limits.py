"""Add account codes and rate limits."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "counted_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "login",
                "password_change",
                "reset_request",
                "code_redemption",
                name="limitedaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_counted_attempts")),
    )
    op.create_index(op.f("ix_counted_attempts_at"), "counted_attempts", ["at"], unique=False)
    op.create_index(op.f("ix_counted_attempts_email"), "counted_attempts", ["email"], unique=False)
    op.create_index(
        op.f("ix_counted_attempts_source"), "counted_attempts", ["source"], unique=False
    )
    op.create_table(
        "account_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_account_codes_user_id")),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_account_codes")),
    )
    op.create_index(op.f("ix_account_codes_user_id"), "account_codes", ["user_id"], unique=False)
