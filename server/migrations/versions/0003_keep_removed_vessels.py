"""Keep a removed vessel's row, and release its mark"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("vessels", sa.Column("removed_at", sa.DateTime(timezone=True)))
    op.drop_constraint("uq_vessels_mark", "vessels")
    op.create_index(
        "uq_vessels_mark",
        "vessels",
        ["mark"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
