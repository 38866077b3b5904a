"""What an install may use, derived from its subscriptions and the current time."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from counterfoil.billing.models import Store, Subscription, SubscriptionLink, SubscriptionState
from counterfoil.billing.products import PLANS_BY_PRODUCT_ID, Plan
from counterfoil.database import db

# A store can report a renewal late, and Google Play stays active for a day after a failed one.
RENEWAL_LEEWAY = timedelta(hours=24)


class Status(StrEnum):
    """Members are in order of precedence for an install with several subscriptions."""

    ACTIVE = "active"
    GRACE = "grace"
    ON_HOLD = "on_hold"
    EXPIRED = "expired"


@dataclass(frozen=True)
class Entitlement:
    plan: Plan
    status: Status
    expires_at: datetime | None = None
    grace_until: datetime | None = None
    auto_renew: bool = False
    store: Store | None = None
    product_id: str | None = None
    is_paused: bool = False
    pending_plan: Plan | None = None
    # None with the plan FREE.
    subscription_id: UUID | None = None


def get_entitlement(install_id: UUID) -> Entitlement:
    subscriptions = db.session.scalars(
        select(Subscription)
        .join(SubscriptionLink)
        .where(SubscriptionLink.install_id == install_id)
        .execution_options(populate_existing=True)
    )
    return derive_entitlement(subscriptions, datetime.now(UTC))


def is_hosted_reading_allowed(entitlement: Entitlement) -> bool:
    return entitlement.plan != Plan.FREE and entitlement.status in (Status.ACTIVE, Status.GRACE)


def derive_entitlement(subscriptions: Iterable[Subscription], now: datetime) -> Entitlement:
    """Return what the best of `subscriptions` grants at `now`."""
    subscription = min(
        subscriptions,
        key=lambda item: (list(Status).index(_get_status(item, now)), now - item.expires_at),
        default=None,
    )
    if subscription is None:
        return Entitlement(Plan.FREE, Status.ACTIVE)

    status = _get_status(subscription, now)
    if status == Status.EXPIRED:
        return Entitlement(
            Plan.FREE,
            status,
            expires_at=subscription.expires_at,
            store=subscription.store,
            product_id=subscription.product_id,
        )
    return Entitlement(
        Plan.TRIAL if subscription.is_trial else PLANS_BY_PRODUCT_ID[subscription.product_id],
        status,
        expires_at=subscription.expires_at,
        grace_until=subscription.grace_until if status == Status.GRACE else None,
        auto_renew=subscription.auto_renew,
        store=subscription.store,
        product_id=subscription.product_id,
        is_paused=subscription.state == SubscriptionState.PAUSED,
        pending_plan=PLANS_BY_PRODUCT_ID.get(subscription.pending_product_id or ""),
        subscription_id=subscription.id,
    )


def _get_status(subscription: Subscription, now: datetime) -> Status:
    """Return the stored state, or its successor if it ended before `now` with no notification."""
    match subscription.state:
        case SubscriptionState.ACTIVE:
            leeway = RENEWAL_LEEWAY if subscription.auto_renew else timedelta()
            return Status.ACTIVE if now < subscription.expires_at + leeway else Status.EXPIRED
        case SubscriptionState.GRACE if subscription.grace_until and now < subscription.grace_until:
            return Status.GRACE
        case SubscriptionState.GRACE | SubscriptionState.ON_HOLD | SubscriptionState.PAUSED:
            return Status.ON_HOLD
        case SubscriptionState.EXPIRED:
            return Status.EXPIRED
