"""Refetches subscriptions on a schedule, in case a store's notification never arrives."""

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select, update

from counterfoil.billing.announcements import announce_change
from counterfoil.billing.clients import get_store_client
from counterfoil.billing.models import InboxEntry, Subscription, SubscriptionLink, SubscriptionState
from counterfoil.billing.purchases import acknowledge_subscription
from counterfoil.billing.stores import InvalidPurchaseError, StoreUnavailableError
from counterfoil.billing.subscriptions import get_linked_install_ids, save_snapshot
from counterfoil.database import db

BATCH_SIZE = 1000
# A batch must not delay notifications. With Redis, 0 is the highest priority and the default.
LOWEST_PRIORITY = 9
REGULAR_INTERVAL = timedelta(days=1)
URGENT_INTERVAL = timedelta(minutes=15)
# Covers Google Play's longest pause (3 months) and an account hold (60 days) after it.
SUBSCRIPTION_RETENTION = timedelta(days=180)
# Longer than either store redelivers a notification (7 days).
INBOX_RETENTION = timedelta(days=30)

logger = logging.getLogger(__name__)


@shared_task
def queue_reconciliations() -> None:
    subscription_ids = db.session.scalars(
        select(Subscription.id)
        .where(_build_due_condition())
        .order_by(Subscription.checked_at)
        .limit(BATCH_SIZE)
    ).all()
    for subscription_id in subscription_ids:
        reconcile_subscription.apply_async((subscription_id,), priority=LOWEST_PRIORITY)
    db.session.execute(
        update(Subscription)
        .where(Subscription.id.in_(subscription_ids))
        .values(checked_at=func.now())
    )
    db.session.commit()


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=30, max_retries=4)
def reconcile_subscription(subscription_id: UUID) -> None:
    subscription = db.session.get(Subscription, subscription_id)
    if subscription is None:
        return
    try:
        snapshot = get_store_client(subscription.store).fetch_snapshot(subscription.store_key)
    except InvalidPurchaseError as error:
        # The stored state ends on its own date, so a store's mistake cuts nobody off early.
        logger.warning("Subscription %s was not reconciled: %s", subscription_id, error)
        return
    has_changed = save_snapshot(snapshot).has_changed
    db.session.commit()
    if has_changed:
        announce_change(get_linked_install_ids(subscription))
    acknowledge_subscription(subscription)


@shared_task
def delete_expired_records() -> None:
    """Delete old processed notifications, and long-ended subscriptions that have no install."""
    db.session.execute(
        delete(InboxEntry).where(InboxEntry.processed_at < func.now() - INBOX_RETENTION)
    )
    db.session.execute(
        delete(Subscription).where(
            Subscription.expires_at < func.now() - SUBSCRIPTION_RETENTION,
            ~exists().where(SubscriptionLink.subscription_id == Subscription.id),
        )
    )
    db.session.commit()


def _build_due_condition() -> ColumnElement[bool]:
    now = func.now()
    state_end = func.coalesce(Subscription.grace_until, Subscription.expires_at)
    has_just_lapsed = and_(
        Subscription.state.in_([SubscriptionState.ACTIVE, SubscriptionState.GRACE]),
        state_end.between(now - REGULAR_INTERVAL, now),
    )
    is_urgent = or_(has_just_lapsed, Subscription.needs_acknowledgement)
    return and_(
        Subscription.expires_at > now - SUBSCRIPTION_RETENTION,
        or_(
            Subscription.checked_at < now - REGULAR_INTERVAL,
            and_(is_urgent, Subscription.checked_at < now - URGENT_INTERVAL),
        ),
    )
