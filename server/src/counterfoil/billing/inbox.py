"""The durable inbox of store notifications.

PostgreSQL holds a notification before its store gets a response. The Celery message only makes
processing prompt: if it is never published or is lost, `requeue_notifications` replaces it.
"""

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from counterfoil.billing.announcements import announce_change
from counterfoil.billing.clients import get_store_client
from counterfoil.billing.models import InboxEntry, Subscription
from counterfoil.billing.purchases import acknowledge_subscription
from counterfoil.billing.stores import (
    InvalidPurchaseError,
    Notification,
    PendingPurchaseError,
    StoreUnavailableError,
)
from counterfoil.billing.subscriptions import (
    get_chain_head,
    get_linked_install_ids,
    lock_subscription,
    save_snapshot,
)
from counterfoil.database import db
from counterfoil.errors import BROKER_OUTAGE_ERRORS, DATABASE_OUTAGE_ERRORS

# Longer than all Celery retries of one message together.
REQUEUE_TIMEOUT = timedelta(minutes=5)
REQUEUE_BATCH_SIZE = 500

logger = logging.getLogger(__name__)


def receive_notification(notification: Notification) -> None:
    """Commit `notification` with the state that it carries, and queue it. Ignores a duplicate."""
    entry_id = db.session.scalar(
        insert(InboxEntry)
        .values(
            store=notification.store,
            notification_id=notification.notification_id,
            store_key=notification.store_key,
            needs_fetch=notification.snapshot is None,
        )
        .on_conflict_do_nothing()
        .returning(InboxEntry.id)
    )
    if entry_id is None:
        return
    if notification.snapshot is not None:
        save_snapshot(notification.snapshot)
    db.session.commit()

    try:
        _queue_entry(entry_id)
    except BROKER_OUTAGE_ERRORS as error:
        logger.warning("Inbox entry %s will be queued when Redis is back: %s", entry_id, error)


@shared_task(
    autoretry_for=(StoreUnavailableError, *DATABASE_OUTAGE_ERRORS),
    retry_backoff=True,
    max_retries=6,
)
def process_notification(entry_id: UUID) -> None:
    """Save, announce and acknowledge the subscription of an inbox entry. Idempotent."""
    entry = db.session.get(InboxEntry, entry_id)
    if entry is None or entry.processed_at is not None:
        return
    try:
        subscription = _load_subscription(entry)
    except (InvalidPurchaseError, PendingPurchaseError) as error:
        logger.warning("Inbox entry %s grants nothing: %s", entry_id, error)
    else:
        install_ids = get_linked_install_ids(get_chain_head(subscription))
        db.session.commit()
        announce_change(install_ids)
        acknowledge_subscription(subscription)
    entry.processed_at = func.now()
    db.session.commit()


@shared_task
def requeue_notifications() -> None:
    """Queue the unprocessed entries that were never queued, or whose message or retries ended."""
    entry_ids = db.session.scalars(
        select(InboxEntry.id)
        .where(
            InboxEntry.processed_at.is_(None),
            or_(
                InboxEntry.queued_at.is_(None), InboxEntry.queued_at < func.now() - REQUEUE_TIMEOUT
            ),
        )
        .order_by(InboxEntry.queued_at.nulls_first())
        .limit(REQUEUE_BATCH_SIZE)
    ).all()
    for entry_id in entry_ids:
        _queue_entry(entry_id)


def _queue_entry(entry_id: UUID) -> None:
    process_notification.delay(entry_id)
    db.session.execute(update(InboxEntry).filter_by(id=entry_id).values(queued_at=func.now()))
    db.session.commit()


def _load_subscription(entry: InboxEntry) -> Subscription:
    if not entry.needs_fetch:
        return lock_subscription(entry.store, entry.store_key)
    snapshot = get_store_client(entry.store).fetch_snapshot(entry.store_key)
    return save_snapshot(snapshot).subscription
