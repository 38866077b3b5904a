import pytest
import requests

from counterfoil.billing.products import YEARLY_PRODUCT_ID
from tests.assertions import assert_error
from tests.billing.drivers import (
    ACKNOWLEDGE_URL,
    FETCH_URL,
    PLAY_TOKEN,
    build_line_item,
    build_play_purchase,
)
from tests.fake_google import ACCESS_TOKEN


@pytest.mark.parametrize(
    ("state", "item_fields", "expected"),
    [
        ("ACTIVE", {}, {"plan": "monthly", "status": "active", "autoRenew": True}),
        ("ACTIVE", {"productId": YEARLY_PRODUCT_ID}, {"plan": "yearly", "store": "google_play"}),
        ("ACTIVE", {"offerPhase": {"freeTrial": {}}}, {"plan": "trial"}),
        ("ACTIVE", {"offerDetails": {"offerId": "trial"}}, {"plan": "monthly"}),
        ("CANCELED", {"autoRenewingPlan": {}}, {"status": "active", "autoRenew": False}),
        ("CANCELED", {"expires_in_days": -0.1}, {"plan": "free", "status": "expired"}),
        (
            "IN_GRACE_PERIOD",
            {"expiryTime": "2099-01-02T03:04:05Z"},
            {"status": "grace", "graceUntil": "2099-01-02T03:04:05+00:00"},
        ),
        ("ON_HOLD", {"expires_in_days": -1}, {"status": "on_hold", "isPaused": False}),
        ("PAUSED", {"expires_in_days": -1}, {"status": "on_hold", "isPaused": True}),
        ("EXPIRED", {}, {"plan": "free", "status": "expired"}),
    ],
)
def test_maps_the_subscription_state(google_play, device, state, item_fields, expected):
    purchase = build_play_purchase(state, build_line_item(**item_fields))

    entitlement = google_play.buy_subscription(device, purchase).json

    assert {name: entitlement[name] for name in expected} == expected


def test_deferred_replacement_is_a_pending_plan(google_play, device):
    next_item = {"productId": YEARLY_PRODUCT_ID, "autoRenewingPlan": {"autoRenewEnabled": True}}
    current_item = build_line_item(
        autoRenewingPlan={}, deferredItemReplacement={"productId": YEARLY_PRODUCT_ID}
    )
    purchase = build_play_purchase("ACTIVE", next_item, current_item)

    entitlement = google_play.buy_subscription(device, purchase).json

    assert (entitlement["plan"], entitlement["pendingPlan"]) == ("monthly", "yearly")
    assert entitlement["autoRenew"]


@pytest.mark.parametrize(
    ("purchase", "expected"),
    [
        (build_play_purchase("PENDING"), (409, "purchase_pending")),
        (build_play_purchase("PENDING_PURCHASE_CANCELED"), (422, "purchase_invalid")),
        (build_play_purchase("ACTIVE", build_line_item(productId="x")), (422, "purchase_invalid")),
    ],
)
def test_unpaid_or_unknown_product_grants_nothing(google_play, device, purchase, expected):
    assert_error(google_play.buy_subscription(device, purchase), *expected)
    assert device.get_plan_and_status() == ("free", "active")


@pytest.mark.parametrize(
    ("api_response", "expected"),
    [
        ((400, {}), (422, "purchase_invalid")),
        ((410, {}), (422, "purchase_invalid")),
        ((403, {}), (503, "store_unavailable")),
        ((503, {}), (503, "store_unavailable")),
        (requests.Timeout(), (503, "store_unavailable")),
    ],
)
def test_api_error_is_final_or_retryable(google_adapter, device, api_response, expected):
    google_adapter.set_responses(FETCH_URL, api_response)

    assert_error(device.post_purchase("google_play", PLAY_TOKEN), *expected)


def test_fetch_is_authorized_for_the_publisher_scope(google_play, google_adapter, device):
    google_play.buy_subscription(device, build_play_purchase())

    [request] = google_adapter.get_requests(FETCH_URL)
    assert request.headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"
    assert google_adapter.get_requested_scope().endswith("/auth/androidpublisher")


def test_acknowledges_a_new_purchase(google_play, google_adapter, device):
    google_adapter.set_responses(ACKNOWLEDGE_URL, (200, {}))
    purchase = build_play_purchase(acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")

    google_play.buy_subscription(device, purchase)

    [request] = google_adapter.get_requests(ACKNOWLEDGE_URL)
    assert (request.method, request.body) == ("POST", b"{}")


def test_does_not_acknowledge_twice(google_play, google_adapter, device):
    google_play.buy_subscription(device, build_play_purchase())

    assert google_adapter.get_requests(ACKNOWLEDGE_URL) == []


def test_failed_acknowledgement_still_grants_the_plan(google_play, google_adapter, device):
    google_adapter.set_responses(ACKNOWLEDGE_URL, (503, {}))
    purchase = build_play_purchase(acknowledgementState="ACKNOWLEDGEMENT_STATE_PENDING")

    assert google_play.buy_subscription(device, purchase).json["plan"] == "monthly"
