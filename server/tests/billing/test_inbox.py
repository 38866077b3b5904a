import traceback

import pytest
import requests
from sqlalchemy import update

from counterfoil.billing.inbox import REQUEUE_TIMEOUT
from counterfoil.billing.models import InboxEntry
from counterfoil.billing.stores import StoreUnavailableError
from counterfoil.database import db
from counterfoil.extensions import get_celery
from tests.assertions import assert_error
from tests.billing.drivers import (
    FETCH_URL,
    PLAY_TOKEN,
    GooglePlayDriver,
    build_play_purchase,
)
from tests.task_queue import dequeue_tasks, run_queued_tasks, run_scheduled_task

ON_HOLD_PURCHASE = build_play_purchase("ON_HOLD")


@pytest.fixture(autouse=True)
def buy_monthly_plan(google_play, device):
    google_play.buy_subscription(device, build_play_purchase())


@pytest.fixture
def notify_during_outage(app, create_test_app, google_adapter):
    """Sends the notification to a second application, whose `variables` name a closed port."""

    def send_notification(**variables):
        driver = GooglePlayDriver(create_test_app(**variables).test_client(), google_adapter)
        response = driver.send_notification(ON_HOLD_PURCHASE)
        get_celery(app).set_current()
        return response

    return send_notification


def requeue_after_timeout():
    db.session.execute(update(InboxEntry).values(queued_at=InboxEntry.queued_at - REQUEUE_TIMEOUT))
    db.session.commit()
    run_scheduled_task("requeue-inbox")


def test_notification_survives_a_redis_outage(notify_during_outage, closed_port, device):
    response = notify_during_outage(REDIS_URL=f"redis://127.0.0.1:{closed_port}")

    run_scheduled_task("requeue-inbox")

    assert response.status_code == 204
    assert device.get_plan_and_status() == ("monthly", "on_hold")


def test_notification_is_not_acknowledged_in_a_database_outage(notify_during_outage, closed_port):
    response = notify_during_outage(DATABASE_URL=f"postgresql://127.0.0.1:{closed_port}/none")

    assert_error(response, 503, "database_unavailable")


def test_notification_survives_a_worker_that_dies_with_its_message(google_play, device):
    google_play.send_notification(ON_HOLD_PURCHASE)
    dequeue_tasks()

    requeue_after_timeout()

    assert device.get_plan_and_status() == ("monthly", "on_hold")


def test_worker_retries_a_store_failure(google_play, google_adapter, device):
    google_play.send_notification(ON_HOLD_PURCHASE)
    google_adapter.set_responses(FETCH_URL, (503, {}), requests.Timeout(), (200, ON_HOLD_PURCHASE))

    run_queued_tasks()

    assert device.get_plan_and_status() == ("monthly", "on_hold")


def test_notification_survives_its_last_retry(google_play, google_adapter, device):
    google_play.send_notification(ON_HOLD_PURCHASE)
    google_adapter.set_responses(FETCH_URL, (503, {}))
    with pytest.raises(StoreUnavailableError):
        run_queued_tasks()
    google_play.save_purchase(ON_HOLD_PURCHASE)

    requeue_after_timeout()

    assert device.get_plan_and_status() == ("monthly", "on_hold")


@pytest.mark.parametrize("api_response", [(200, ON_HOLD_PURCHASE), (410, {})])
def test_finished_notification_is_not_requeued(google_play, google_adapter, api_response):
    google_play.send_notification(ON_HOLD_PURCHASE)
    google_adapter.set_responses(FETCH_URL, api_response)
    run_queued_tasks()
    google_adapter.requests.clear()

    requeue_after_timeout()

    assert google_adapter.get_requests(FETCH_URL) == []


def test_task_failure_does_not_reveal_the_purchase_token(google_play, google_adapter):
    google_play.send_notification(ON_HOLD_PURCHASE)
    google_adapter.set_responses(FETCH_URL, requests.ConnectionError(FETCH_URL))

    with pytest.raises(StoreUnavailableError) as failure:
        run_queued_tasks()

    assert PLAY_TOKEN not in "".join(traceback.format_exception(failure.value))
