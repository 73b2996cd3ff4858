"""Record when a symbol was withdrawn and when a vessel stopped being the primary one"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("vessels", sa.Column("primary_until", sa.DateTime(timezone=True)))
    op.create_table(
        "symbol_withdrawals",
        sa.Column("licence_id", sa.Uuid(), sa.ForeignKey("licences.id"), primary_key=True),
        sa.Column("symbol", sa.Text(), primary_key=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=False),
    )
