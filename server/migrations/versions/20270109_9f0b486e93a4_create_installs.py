"""Create installs"""

import sqlalchemy as sa
from alembic import op

revision = "9f0b486e93a4"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "installs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("last_seen_on", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_installs")),
    )
    op.create_index(op.f("ix_installs_last_seen_on"), "installs", ["last_seen_on"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_installs_last_seen_on"), table_name="installs")
    op.drop_table("installs")
