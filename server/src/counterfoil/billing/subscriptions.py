"""Saves subscriptions and their links to installs. The caller commits."""

from dataclasses import asdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from counterfoil.billing.models import Store, Subscription, SubscriptionLink
from counterfoil.billing.stores import Snapshot
from counterfoil.database import db
from counterfoil.installs.models import Install

MAX_INSTALLS_PER_SUBSCRIPTION = 5


class SaveResult(NamedTuple):
    subscription: Subscription
    has_changed: bool


def save_snapshot(snapshot: Snapshot) -> SaveResult:
    """Create or update the subscription, unless its stored state is newer than `snapshot`."""
    inserted_id = db.session.scalar(
        insert(Subscription)
        .values(asdict(snapshot))
        .on_conflict_do_nothing()
        .returning(Subscription.id)
    )
    subscription = lock_subscription(snapshot.store, snapshot.store_key)
    has_changed = inserted_id is not None or _update_subscription(subscription, snapshot)
    if subscription.previous_store_key is not None:
        _move_links_from_predecessor(subscription)
    return SaveResult(subscription, has_changed)


def lock_subscription(store: Store, store_key: str) -> Subscription:
    """Return the subscription, locked until the transaction ends."""
    return db.session.scalars(
        select(Subscription)
        .filter_by(store=store, store_key=store_key)
        .with_for_update()
        .execution_options(populate_existing=True)
    ).one()


def get_chain_head(subscription: Subscription) -> Subscription:
    """Return the newest subscription in the chain of purchase tokens of `subscription`."""
    successor = db.session.scalar(
        select(Subscription)
        .filter_by(store=subscription.store, previous_store_key=subscription.store_key)
        .order_by(Subscription.expires_at.desc())
        .with_for_update()
    )
    return get_chain_head(successor) if successor else subscription


def get_linked_install_ids(subscription: Subscription) -> set[UUID]:
    query = select(SubscriptionLink.install_id).filter_by(subscription_id=subscription.id)
    return set(db.session.scalars(query))


def link_install(subscription: Subscription, install_id: UUID) -> None:
    """Link the install to `subscription`, which must be locked.

    Past the cap, the least recently seen install is unlinked. Refusing the new one would lock out
    a subscriber who reinstalls, because the server never learns that an app was removed.
    """
    db.session.execute(
        insert(SubscriptionLink)
        .values(install_id=install_id, subscription_id=subscription.id)
        .on_conflict_do_nothing()
    )
    links = db.session.scalars(
        select(SubscriptionLink)
        .filter_by(subscription_id=subscription.id)
        .join(Install)
        .order_by(Install.last_seen_on.desc(), SubscriptionLink.linked_at.desc())
    ).all()
    for link in links[MAX_INSTALLS_PER_SUBSCRIPTION:]:
        db.session.delete(link)


def _update_subscription(subscription: Subscription, snapshot: Snapshot) -> bool:
    """Return whether the state of `subscription` changed."""
    if snapshot.reported_at < subscription.reported_at:
        return False
    columns = asdict(snapshot)
    subscription.reported_at = columns.pop("reported_at")
    subscription.checked_at = func.now()
    # Google Play stops reporting an expired predecessor once the purchase is acknowledged.
    columns["previous_store_key"] = snapshot.previous_store_key or subscription.previous_store_key
    has_changed = any(getattr(subscription, name) != value for name, value in columns.items())
    for name, value in columns.items():
        setattr(subscription, name, value)
    return has_changed


def _move_links_from_predecessor(subscription: Subscription) -> None:
    predecessor_id = db.session.scalar(
        select(Subscription.id)
        .filter_by(store=subscription.store, store_key=subscription.previous_store_key)
        .with_for_update()
    )
    if predecessor_id is None:
        return
    install_ids = db.session.scalars(
        delete(SubscriptionLink)
        .filter_by(subscription_id=predecessor_id)
        .returning(SubscriptionLink.install_id)
    ).all()
    chain_head = get_chain_head(subscription)
    for install_id in install_ids:
        link_install(chain_head, install_id)
