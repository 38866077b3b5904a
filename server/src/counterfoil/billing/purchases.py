"""Turns a store purchase into an install's subscription."""

import logging
from uuid import UUID

from limits import RateLimitItemPerDay

from counterfoil.billing.announcements import announce_change
from counterfoil.billing.clients import get_google_play_client, get_store_client
from counterfoil.billing.models import Store, Subscription
from counterfoil.billing.stores import StoreUnavailableError
from counterfoil.billing.subscriptions import (
    get_chain_head,
    get_linked_install_ids,
    link_install,
    save_snapshot,
)
from counterfoil.database import db
from counterfoil.errors import ApiError
from counterfoil.extensions import limiter

# Without this limit, any number of installs could share one purchase by unlinking each other.
NEW_LINK_LIMIT = RateLimitItemPerDay(10)

logger = logging.getLogger(__name__)


def redeem_purchase(install_id: UUID, store: Store, purchase_token: str) -> None:
    """Verify `purchase_token` with `store` and link the install to its subscription."""
    snapshot = get_store_client(store).verify_purchase(purchase_token)
    subscription, has_changed = save_snapshot(snapshot)
    chain_head = get_chain_head(subscription)
    previous_install_ids = get_linked_install_ids(chain_head)
    if install_id not in previous_install_ids:
        if not limiter.limiter.hit(NEW_LINK_LIMIT, "subscription_links", str(chain_head.id)):
            raise ApiError(429, "rate_limited", f"New installs of a purchase: {NEW_LINK_LIMIT}.")
        link_install(chain_head, install_id)
    unlinked_install_ids = previous_install_ids - get_linked_install_ids(chain_head)
    db.session.commit()

    try:
        acknowledge_subscription(subscription)
    except StoreUnavailableError as error:
        logger.warning("Reconciliation will retry the acknowledgement: %s", error)
    announce_change(previous_install_ids if has_changed else unlinked_install_ids)


def acknowledge_subscription(subscription: Subscription) -> None:
    """Acknowledge a new Google Play purchase, which is otherwise refunded after 3 days."""
    if not subscription.needs_acknowledgement:
        return
    get_google_play_client().acknowledge_purchase(subscription.product_id, subscription.store_key)
    subscription.needs_acknowledgement = False
    db.session.commit()
