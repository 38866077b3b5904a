"""Create subscriptions and push tokens"""

import sqlalchemy as sa
from alembic import op

revision = "be783c25659e"
down_revision = "5a6508455286"


def upgrade() -> None:
    op.create_table(
        "notification_inbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("APP_STORE", "GOOGLE_PLAY", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notification_id", sa.String(), nullable=False),
        sa.Column("store_key", sa.String(), nullable=False),
        sa.Column("needs_fetch", sa.Boolean(), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_inbox")),
        sa.UniqueConstraint(
            "store", "notification_id", name=op.f("uq_notification_inbox_store_notification_id")
        ),
    )
    op.create_index(
        op.f("ix_notification_inbox_processed_at"),
        "notification_inbox",
        ["processed_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("APP_STORE", "GOOGLE_PLAY", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("store_key", sa.String(), nullable=False),
        sa.Column("previous_store_key", sa.String(), nullable=True),
        sa.Column("product_id", sa.String(), nullable=False),
        sa.Column("pending_product_id", sa.String(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "ACTIVE",
                "GRACE",
                "ON_HOLD",
                "PAUSED",
                "EXPIRED",
                name="subscriptionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("auto_renew", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "checked_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("store", "store_key", name=op.f("uq_subscriptions_store_store_key")),
    )
    op.create_index(
        op.f("ix_subscriptions_previous_store_key"),
        "subscriptions",
        ["previous_store_key"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("IOS", "ANDROID", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["install_id"],
            ["installs.id"],
            name=op.f("fk_push_tokens_install_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("install_id", name=op.f("pk_push_tokens")),
    )
    op.create_table(
        "subscription_links",
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("subscription_id", sa.Uuid(), nullable=False),
        sa.Column(
            "linked_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["install_id"],
            ["installs.id"],
            name=op.f("fk_subscription_links_install_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_subscription_links_subscription_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "install_id", "subscription_id", name=op.f("pk_subscription_links")
        ),
    )
    op.create_index(
        op.f("ix_subscription_links_subscription_id"),
        "subscription_links",
        ["subscription_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_subscription_links_subscription_id"), table_name="subscription_links")
    op.drop_table("subscription_links")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_subscriptions_previous_store_key"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_notification_inbox_processed_at"), table_name="notification_inbox")
    op.drop_table("notification_inbox")
