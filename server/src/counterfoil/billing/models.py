from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from counterfoil.database import Base


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class SubscriptionState(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    ON_HOLD = "on_hold"
    PAUSED = "paused"
    EXPIRED = "expired"


class Subscription(Base):
    """The newest state that a store reported for one subscription."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_key"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store: Mapped[Store]
    # App Store: "<environment>:<originalTransactionId>". Google Play: the purchase token.
    store_key: Mapped[str]
    # Google Play only: the `store_key` of the subscription that this one supersedes.
    previous_store_key: Mapped[str | None] = mapped_column(index=True)
    product_id: Mapped[str]
    # The product of the next period, if the subscriber has changed plan.
    pending_product_id: Mapped[str | None]
    state: Mapped[SubscriptionState]
    is_trial: Mapped[bool]
    auto_renew: Mapped[bool]
    expires_at: Mapped[datetime]
    grace_until: Mapped[datetime | None]
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)
    # When the store reported this state. An older report never overwrites it.
    reported_at: Mapped[datetime]
    # When the state was last saved or queued for reconciliation.
    checked_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SubscriptionLink(Base):
    """An install that has proved its purchase of a subscription."""

    __tablename__ = "subscription_links"

    install_id: Mapped[UUID] = mapped_column(
        ForeignKey("installs.id", ondelete="CASCADE"), primary_key=True
    )
    subscription_id: Mapped[UUID] = mapped_column(
        ForeignKey("subscriptions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    linked_at: Mapped[datetime] = mapped_column(server_default=func.now())


class InboxEntry(Base):
    """A verified store notification, committed before the store gets its acknowledgement."""

    __tablename__ = "notification_inbox"
    __table_args__ = (UniqueConstraint("store", "notification_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store: Mapped[Store]
    notification_id: Mapped[str]
    store_key: Mapped[str]
    # True if the notification carried no state, which the worker must then fetch from the store.
    needs_fetch: Mapped[bool]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now())
    queued_at: Mapped[datetime | None]
    processed_at: Mapped[datetime | None] = mapped_column(index=True)
