"""Maps Google Play's `SubscriptionPurchaseV2` resource to a `Snapshot`."""

from datetime import datetime
from typing import Any

from counterfoil.billing.models import Store, SubscriptionState
from counterfoil.billing.products import PLANS_BY_PRODUCT_ID
from counterfoil.billing.stores import InvalidPurchaseError, PendingPurchaseError, Snapshot

STATES_BY_NAME = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    # A cancelled subscription stays active until its expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.GRACE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionState.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionState.PAUSED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionState.EXPIRED,
}


def build_snapshot(
    purchase_token: str, purchase: dict[str, Any], reported_at: datetime
) -> Snapshot:
    state_name = purchase["subscriptionState"]
    if state_name == "SUBSCRIPTION_STATE_PENDING":
        raise PendingPurchaseError("Google Play has not received the payment yet.")
    if state_name not in STATES_BY_NAME:
        raise InvalidPurchaseError(f"The subscriptionState {state_name} grants nothing.")

    state = STATES_BY_NAME[state_name]
    line_items = purchase.get("lineItems", [])
    item = _get_current_line_item(line_items)
    expires_at = datetime.fromisoformat(item["expiryTime"])
    expired_token = purchase.get("outOfAppPurchaseContext", {}).get("expiredPurchaseToken")
    is_unacknowledged = purchase.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
    return Snapshot(
        store=Store.GOOGLE_PLAY,
        store_key=purchase_token,
        previous_store_key=purchase.get("linkedPurchaseToken") or expired_token,
        product_id=item["productId"],
        pending_product_id=item.get("deferredItemReplacement", {}).get("productId"),
        state=state,
        # The marker's value is an empty object, so only its presence counts.
        is_trial="freeTrial" in item.get("offerPhase", {}),
        auto_renew=state_name != "SUBSCRIPTION_STATE_CANCELED" and _is_renewing(line_items),
        expires_at=expires_at,
        grace_until=expires_at if state == SubscriptionState.GRACE else None,
        needs_acknowledgement=is_unacknowledged and state != SubscriptionState.EXPIRED,
        reported_at=reported_at,
    )


def _get_current_line_item(line_items: list[dict[str, Any]]) -> dict[str, Any]:
    """A deferred plan change lists both products. The next one has no expiryTime yet."""
    started_items = [
        item
        for item in line_items
        if item["productId"] in PLANS_BY_PRODUCT_ID and "expiryTime" in item
    ]
    if not started_items:
        raise InvalidPurchaseError("The purchase has no line item with a known productId.")
    return max(started_items, key=lambda item: datetime.fromisoformat(item["expiryTime"]))


def _is_renewing(line_items: list[dict[str, Any]]) -> bool:
    return any(item.get("autoRenewingPlan", {}).get("autoRenewEnabled") for item in line_items)
