"""The app's and the stores' side of each billing request."""

import base64
import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from counterfoil.billing.products import MONTHLY_PRODUCT_ID
from tests.factories import build_auth_headers, create_install
from tests.fake_google import sign_identity_token

PACKAGE_NAME = "test.example.counterfoil"
PUSH_AUDIENCE = "https://example.test/notifications/google-play"
PUSH_SENDER = "pubsub@example.test"
PLAY_ENVIRONMENT = {
    "GOOGLE_PLAY_PACKAGE_NAME": PACKAGE_NAME,
    "GOOGLE_PLAY_PUSH_AUDIENCE": PUSH_AUDIENCE,
    "GOOGLE_PLAY_PUSH_SENDER": PUSH_SENDER,
}
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3"
    f"/applications/{PACKAGE_NAME}/purchases"
)
PLAY_TOKEN = "first.AO-J1_token"
FETCH_URL = f"{PURCHASES_URL}/subscriptionsv2/tokens/{PLAY_TOKEN}"
ACKNOWLEDGE_URL = (
    f"{PURCHASES_URL}/subscriptions/{MONTHLY_PRODUCT_ID}/tokens/{PLAY_TOKEN}:acknowledge"
)


def get_time(days_from_now):
    return datetime.now(UTC) + timedelta(days=days_from_now)


def build_line_item(expires_in_days=30, **fields):
    return {
        "productId": MONTHLY_PRODUCT_ID,
        "expiryTime": get_time(expires_in_days).strftime("%Y-%m-%dT%H:%M:%S.123456789Z"),
        "autoRenewingPlan": {"autoRenewEnabled": True},
        "offerDetails": {"basePlanId": "standard"},
        "offerPhase": {"basePrice": {}},
        **fields,
    }


def build_play_purchase(state="ACTIVE", *line_items, **fields):
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": line_items or [build_line_item()],
        **fields,
    }


class Device:
    def __init__(self, client):
        self.install = create_install()
        self.headers = build_auth_headers(self.install)
        self._client = client

    def post_purchase(self, store, purchase_token):
        body = {"store": store, "purchaseToken": purchase_token}
        return self._client.post("/purchases", json=body, headers=self.headers)

    def get_entitlement(self):
        return self._client.get("/entitlement", headers=self.headers).json

    def get_plan_and_status(self):
        entitlement = self.get_entitlement()
        return entitlement["plan"], entitlement["status"]


class AppStoreDriver:
    def __init__(self, client, simulator):
        self._client = client
        self._simulator = simulator

    def buy_subscription(self, device, record):
        self._simulator.save_record(record)
        purchase = self._simulator.sign_purchase(record)
        return device.post_purchase("app_store", purchase["purchaseToken"])

    def send_notification(self, record, **data_fields):
        return self.post_body(self._simulator.sign_notification(record, **data_fields))

    def post_body(self, body):
        return self._client.post("/notifications/app-store", json=body)


class GooglePlayDriver:
    def __init__(self, client, adapter):
        self._client = client
        self._adapter = adapter

    def save_purchase(self, purchase, token=PLAY_TOKEN):
        self._adapter.set_responses(FETCH_URL.replace(PLAY_TOKEN, token), (200, purchase))

    def buy_subscription(self, device, purchase, token=PLAY_TOKEN):
        self.save_purchase(purchase, token)
        return device.post_purchase("google_play", token)

    def send_notification(self, purchase, token=PLAY_TOKEN, **options):
        self.save_purchase(purchase, token)
        event = {"notificationType": 2, "purchaseToken": token}
        return self.post_message({"subscriptionNotification": event}, **options)

    def post_message(self, fields, message_id=None, **claims):
        data = json.dumps({"version": "1.0", "packageName": PACKAGE_NAME, **fields})
        message = {
            "data": base64.b64encode(data.encode()).decode(),
            "messageId": message_id or str(uuid4().int),
        }
        return self.post_body({"message": message}, **claims)

    def post_body(self, body, **claims):
        defaults = {"aud": PUSH_AUDIENCE, "email": PUSH_SENDER, "email_verified": True}
        headers = {"Authorization": f"Bearer {sign_identity_token(**defaults | claims)}"}
        return self._client.post("/notifications/google-play", json=body, headers=headers)
