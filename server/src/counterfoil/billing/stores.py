"""What the rest of the package knows about a store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from counterfoil.billing.models import Store, SubscriptionState
from counterfoil.errors import ApiError


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    """A subscription's state at `reported_at`. Each field is a column of `Subscription`."""

    store: Store
    store_key: str
    previous_store_key: str | None = None
    product_id: str
    pending_product_id: str | None
    state: SubscriptionState
    is_trial: bool
    auto_renew: bool
    expires_at: datetime
    grace_until: datetime | None
    needs_acknowledgement: bool = False
    reported_at: datetime


@dataclass(frozen=True)
class Notification:
    """A verified notification. Without a `snapshot`, the state must be fetched from the store."""

    store: Store
    notification_id: str
    store_key: str
    snapshot: Snapshot | None = None


class InvalidPurchaseError(ApiError):
    """The data is not genuine or names no subscription of ours. A retry cannot succeed."""

    def __init__(self, message: str) -> None:
        super().__init__(422, "purchase_invalid", message)


class PendingPurchaseError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "purchase_pending", message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)


class StoreClient(Protocol):
    """Both methods raise InvalidPurchaseError, PendingPurchaseError or StoreUnavailableError."""

    def verify_purchase(self, purchase_token: str) -> Snapshot:
        """Return the current state of the subscription that `purchase_token` proves."""

    def fetch_snapshot(self, store_key: str) -> Snapshot: ...
