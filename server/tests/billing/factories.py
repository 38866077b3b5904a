from datetime import UTC, datetime, timedelta
from uuid import uuid4

from counterfoil.billing.models import Store, Subscription, SubscriptionLink, SubscriptionState
from counterfoil.billing.products import MONTHLY_PRODUCT_ID
from counterfoil.database import db


def build_subscription(**columns):
    """Return an active monthly subscription, unless `columns` say otherwise."""
    now = datetime.now(UTC)
    defaults = {
        "store": Store.APP_STORE,
        "store_key": f"Sandbox:{uuid4().int}",
        "product_id": MONTHLY_PRODUCT_ID,
        "state": SubscriptionState.ACTIVE,
        "is_trial": False,
        "auto_renew": True,
        "expires_at": now + timedelta(days=30),
        "reported_at": now,
    }
    return Subscription(**{**defaults, **columns})


def create_subscription(install, **columns):
    """Save `build_subscription(**columns)` and link `install` to it."""
    subscription = build_subscription(**columns)
    db.session.add(subscription)
    db.session.flush()
    db.session.add(SubscriptionLink(install_id=install.id, subscription_id=subscription.id))
    db.session.commit()
    return subscription
