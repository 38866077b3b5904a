"""Create rate publications"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "5a6508455286"
down_revision = "9f0b486e93a4"


def upgrade() -> None:
    op.create_table(
        "rate_publications",
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("units_per_euro", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("effective_date", "source", name=op.f("pk_rate_publications")),
    )


def downgrade() -> None:
    op.drop_table("rate_publications")
