"""Subscriptions as the App Store describes them, in each state that the app shows."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from appstoreserverlibrary.models.Status import Status

from counterfoil.billing.products import MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID
from counterfoil_dev.billing.signing import get_timestamp

BUNDLE_ID = "app.counterfoil.simulator"
APP_ID = 1234567890


@dataclass(frozen=True)
class Scenario:
    notification_type: str
    subtype: str | None
    status: Status
    expires_in_days: int
    auto_renew: bool = True
    product_id: str | None = None


SCENARIOS_BY_STATE = {
    "trial": Scenario("SUBSCRIBED", "INITIAL_BUY", Status.ACTIVE, 7),
    "monthly": Scenario("DID_RENEW", None, Status.ACTIVE, 30, product_id=MONTHLY_PRODUCT_ID),
    "yearly": Scenario("DID_RENEW", None, Status.ACTIVE, 365, product_id=YEARLY_PRODUCT_ID),
    "cancelled": Scenario(
        "DID_CHANGE_RENEWAL_STATUS", "AUTO_RENEW_DISABLED", Status.ACTIVE, 30, auto_renew=False
    ),
    "grace": Scenario("DID_FAIL_TO_RENEW", "GRACE_PERIOD", Status.BILLING_GRACE_PERIOD, -1),
    "on_hold": Scenario("GRACE_PERIOD_EXPIRED", None, Status.BILLING_RETRY, -17),
    "expired": Scenario("EXPIRED", "VOLUNTARY", Status.EXPIRED, -1, auto_renew=False),
}


@dataclass
class SubscriptionRecord:
    """The unsigned payloads of one subscription, with the App Store's field names."""

    status: int
    notification: dict[str, Any]
    transaction: dict[str, Any]
    renewal_info: dict[str, Any]


def build_record(
    state: str,
    original_transaction_id: str = "1000",
    product_id: str = MONTHLY_PRODUCT_ID,
    environment: str = "Sandbox",
) -> SubscriptionRecord:
    scenario = SCENARIOS_BY_STATE[state]
    product_id = scenario.product_id or product_id
    shared_fields = {
        "originalTransactionId": original_transaction_id,
        "productId": product_id,
        "environment": environment,
    }
    record = SubscriptionRecord(
        status=scenario.status.value,
        notification={"notificationType": scenario.notification_type, "version": "2.0"},
        transaction={
            **shared_fields,
            "transactionId": str(uuid4().int),
            "bundleId": BUNDLE_ID,
            "type": "Auto-Renewable Subscription",
            "inAppOwnershipType": "PURCHASED",
            "expiresDate": get_timestamp(scenario.expires_in_days),
        },
        renewal_info={
            **shared_fields,
            "autoRenewStatus": int(scenario.auto_renew),
            "autoRenewProductId": product_id,
        },
    )
    if scenario.subtype:
        record.notification["subtype"] = scenario.subtype
    if state == "trial":
        record.transaction.update(offerType=1, offerDiscountType="FREE_TRIAL")
    if state == "grace":
        record.renewal_info["gracePeriodExpiresDate"] = get_timestamp(days_from_now=15)
    return record
