import time

import pytest
import requests

from counterfoil.billing.products import YEARLY_PRODUCT_ID
from tests.assertions import assert_error
from tests.billing.drivers import (
    ACKNOWLEDGE_URL,
    PLAY_TOKEN,
    Device,
    build_line_item,
    build_play_purchase,
)
from tests.fake_google import CERTIFICATES_URL
from tests.task_queue import dequeue_tasks, run_queued_tasks


@pytest.fixture(autouse=True)
def buy_monthly_plan(google_play, device):
    google_play.buy_subscription(device, build_play_purchase())


def build_yearly_purchase(state="ACTIVE", **fields):
    return build_play_purchase(state, build_line_item(365, productId=YEARLY_PRODUCT_ID), **fields)


def test_state_comes_from_the_api_not_from_the_notification_type(google_play, device):
    assert google_play.send_notification(build_play_purchase("ON_HOLD")).status_code == 204
    run_queued_tasks()

    assert device.get_plan_and_status() == ("monthly", "on_hold")


def test_voided_purchase_ends_access(google_play, device):
    google_play.save_purchase(build_play_purchase("EXPIRED"))

    google_play.post_message({"voidedPurchaseNotification": {"purchaseToken": PLAY_TOKEN}})
    run_queued_tasks()

    assert device.get_plan_and_status() == ("free", "expired")


def test_duplicate_is_queued_once(google_play):
    for _ in range(2):
        google_play.send_notification(build_play_purchase(), message_id="1")

    assert len(dequeue_tasks()) == 1


def test_reversed_processing_gives_the_newest_state(google_play, device):
    google_play.send_notification(build_play_purchase("IN_GRACE_PERIOD"))
    google_play.send_notification(build_play_purchase("ON_HOLD"))

    for signature in reversed(dequeue_tasks()):
        signature.apply().get()

    assert device.get_plan_and_status() == ("monthly", "on_hold")


def test_worker_retries_the_acknowledgement(google_play, google_adapter):
    google_adapter.set_responses(ACKNOWLEDGE_URL, (503, {}), (200, {}))
    purchase = build_play_purchase(acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")

    google_play.send_notification(purchase)
    run_queued_tasks()

    assert len(google_adapter.get_requests(ACKNOWLEDGE_URL)) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"linkedPurchaseToken": PLAY_TOKEN},
        {"outOfAppPurchaseContext": {"expiredPurchaseToken": PLAY_TOKEN}},
    ],
)
def test_new_token_takes_over_the_installs(google_play, device, fields):
    google_play.send_notification(build_yearly_purchase(**fields), "second")
    run_queued_tasks()

    assert device.get_plan_and_status() == ("yearly", "active")


def test_pending_new_token_leaves_the_old_one_valid(google_play, device):
    purchase = build_yearly_purchase("PENDING", linkedPurchaseToken=PLAY_TOKEN)

    google_play.send_notification(purchase, "second")
    run_queued_tasks()

    assert device.get_plan_and_status() == ("monthly", "active")


def test_superseded_token_cannot_overwrite_its_successor(google_play, device):
    google_play.send_notification(build_yearly_purchase(linkedPurchaseToken=PLAY_TOKEN), "second")
    google_play.send_notification(build_play_purchase("EXPIRED"), PLAY_TOKEN)
    run_queued_tasks()

    assert device.get_plan_and_status() == ("yearly", "active")


def test_restoring_a_superseded_token_links_its_successor(client, google_play):
    google_play.send_notification(build_yearly_purchase(linkedPurchaseToken=PLAY_TOKEN), "second")
    run_queued_tasks()

    assert Device(client).post_purchase("google_play", PLAY_TOKEN).json["plan"] == "yearly"


def test_token_chain_delivered_out_of_order_ends_at_its_head(google_play, device):
    second_purchase = build_play_purchase("EXPIRED", linkedPurchaseToken=PLAY_TOKEN)

    google_play.send_notification(build_yearly_purchase(linkedPurchaseToken="second"), "third")
    google_play.send_notification(second_purchase, "second")
    run_queued_tasks()

    assert device.get_plan_and_status() == ("yearly", "active")


@pytest.mark.parametrize(
    "token_options",
    [
        {"key_owner": "stranger"},
        {"aud": "https://example.test/other"},
        {"iss": "https://example.test"},
        {"email": "stranger@example.test"},
        {"email_verified": False},
        {"iat": 1000, "exp": 2000},
    ],
    ids=str,
)
def test_rejects_a_wrong_identity_token(google_play, token_options):
    response = google_play.send_notification(build_yearly_purchase(), **token_options)

    assert_error(response, 401, "notification_invalid")
    assert dequeue_tasks() == []


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer a.b.c"}])
def test_rejects_a_missing_or_malformed_token(client, headers):
    assert client.post("/notifications/google-play", json={}, headers=headers).status_code == 401


def test_tolerates_clock_skew(google_play):
    assert google_play.post_message({}, iat=int(time.time()) + 5).status_code == 204


@pytest.mark.parametrize(
    "fields",
    [
        {"testNotification": {"version": "1.0"}},
        {"subscriptionNotification": {"notificationType": 2}},
        {"packageName": "test.example.other", "subscriptionNotification": {"purchaseToken": "a"}},
    ],
)
def test_acknowledges_and_ignores_an_unusable_message(google_play, fields):
    assert google_play.post_message(fields).status_code == 204
    assert dequeue_tasks() == []


@pytest.mark.parametrize("body", [[], {}, {"message": {"data": "not base64"}}])
def test_acknowledges_a_malformed_body_from_the_right_sender(google_play, body):
    assert google_play.post_body(body).status_code == 204


def test_downloads_the_certificates_once(google_play, google_adapter):
    google_play.post_message({})
    google_play.post_message({})

    assert len(google_adapter.get_requests(CERTIFICATES_URL)) == 1


@pytest.mark.parametrize("failure", [(500, {}), requests.ConnectionError()])
def test_requests_redelivery_without_the_certificates(google_play, google_adapter, failure):
    google_adapter.set_responses(CERTIFICATES_URL, failure)

    assert_error(google_play.post_message({}), 503, "store_unavailable")
