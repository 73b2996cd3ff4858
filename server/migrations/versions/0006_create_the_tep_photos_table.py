"""Create the table of TEP species photos"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "tep_photos",
        sa.Column("species_id", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("species_id", name=op.f("pk_tep_photos")),
        sa.UniqueConstraint("id", name=op.f("uq_tep_photos_id")),
    )
