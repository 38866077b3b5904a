import pytest
from sqlalchemy import select

from counterfoil.billing.inbox import process_notification
from counterfoil.billing.models import InboxEntry, Store, Subscription, SubscriptionState
from counterfoil.billing.reconciliation import queue_reconciliations, reconcile_subscription
from counterfoil.database import db
from counterfoil_dev.billing.records import build_record
from tests.billing.drivers import (
    ACKNOWLEDGE_URL,
    FETCH_URL,
    PLAY_TOKEN,
    build_play_purchase,
    get_time,
)
from tests.billing.factories import build_subscription, create_subscription
from tests.task_queue import dequeue_tasks, run_scheduled_task

AN_HOUR_AGO = get_time(-1 / 24)
TWO_DAYS_AGO = get_time(-2)
A_YEAR_AGO = get_time(-365)


def create_play_subscription(device, **columns):
    create_subscription(device.install, store=Store.GOOGLE_PLAY, store_key=PLAY_TOKEN, **columns)


@pytest.mark.parametrize(
    "columns",
    [
        {"checked_at": TWO_DAYS_AGO},
        {"checked_at": TWO_DAYS_AGO, "state": SubscriptionState.EXPIRED},
        {"checked_at": AN_HOUR_AGO, "expires_at": AN_HOUR_AGO},
        {"checked_at": AN_HOUR_AGO, "state": SubscriptionState.GRACE, "grace_until": AN_HOUR_AGO},
    ],
    ids=["daily", "resubscribed", "period ended", "grace ended"],
)
def test_finds_a_change_that_had_no_notification(simulator, device, columns):
    create_subscription(device.install, store_key="Sandbox:1000", reported_at=A_YEAR_AGO, **columns)
    simulator.save_record(build_record("yearly", "1000"))

    run_scheduled_task("reconcile")

    assert device.get_plan_and_status() == ("yearly", "active")


@pytest.mark.parametrize(
    "columns", [{"checked_at": AN_HOUR_AGO}, {"checked_at": TWO_DAYS_AGO, "expires_at": A_YEAR_AGO}]
)
def test_skips_a_subscription_that_is_not_due(google_adapter, device, columns):
    create_play_subscription(device, **columns)

    run_scheduled_task("reconcile")

    assert google_adapter.requests == []


def test_retries_a_missing_acknowledgement(google_play, google_adapter, device):
    create_play_subscription(device, checked_at=AN_HOUR_AGO, needs_acknowledgement=True)
    purchase = build_play_purchase(acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")
    google_play.save_purchase(purchase)
    google_adapter.set_responses(ACKNOWLEDGE_URL, (200, {}))

    run_scheduled_task("reconcile")

    assert len(google_adapter.get_requests(ACKNOWLEDGE_URL)) == 1


def test_subscription_unknown_to_the_store_keeps_its_state(device):
    create_play_subscription(device, checked_at=TWO_DAYS_AGO)

    run_scheduled_task("reconcile")

    assert device.get_plan_and_status() == ("monthly", "active")


def test_failed_check_waits_for_the_next_interval(google_adapter, device):
    create_play_subscription(device, checked_at=TWO_DAYS_AGO)

    run_scheduled_task("reconcile")
    run_scheduled_task("reconcile")

    assert len(google_adapter.get_requests(FETCH_URL)) == 1


def test_notification_overtakes_a_queued_reconciliation(google_play, device):
    create_play_subscription(device, checked_at=TWO_DAYS_AGO)
    queue_reconciliations()

    google_play.send_notification(build_play_purchase())

    task_names = [signature.task for signature in dequeue_tasks()]
    assert task_names == [process_notification.name, reconcile_subscription.name]


def test_deletes_only_long_expired_subscriptions_without_installs(install):
    create_subscription(install, store_key="linked", expires_at=A_YEAR_AGO)
    db.session.add(build_subscription(store_key="recent", expires_at=TWO_DAYS_AGO))
    db.session.add(build_subscription(store_key="old", expires_at=A_YEAR_AGO))
    db.session.commit()

    run_scheduled_task("delete-billing-records")

    assert set(db.session.scalars(select(Subscription.store_key))) == {"linked", "recent"}


def test_deletes_only_old_processed_notifications(app):
    columns = {"store": Store.GOOGLE_PLAY, "store_key": PLAY_TOKEN, "needs_fetch": True}
    for name, processed_at in [("old", A_YEAR_AGO), ("recent", TWO_DAYS_AGO), ("pending", None)]:
        db.session.add(InboxEntry(notification_id=name, processed_at=processed_at, **columns))
    db.session.commit()

    run_scheduled_task("delete-billing-records")

    assert set(db.session.scalars(select(InboxEntry.notification_id))) == {"recent", "pending"}
