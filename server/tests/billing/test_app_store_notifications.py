from datetime import datetime
from itertools import permutations

import pytest

from counterfoil.billing.products import YEARLY_PRODUCT_ID
from counterfoil_dev.billing.records import build_record
from counterfoil_dev.billing.signing import get_timestamp
from counterfoil_dev.billing.simulator import AppStoreSimulator
from tests.assertions import assert_error
from tests.task_queue import dequeue_tasks, run_queued_tasks


@pytest.fixture(autouse=True)
def buy_monthly_plan(app_store, device):
    app_store.buy_subscription(device, build_record("monthly"))


def parse_timestamp(iso_time):
    return round(datetime.fromisoformat(iso_time).timestamp() * 1000)


def assert_rejected(response, device):
    assert_error(response, 401, "notification_invalid")
    assert dequeue_tasks() == []
    assert device.get_plan_and_status() == ("monthly", "active")


def build_refund():
    record = build_record("monthly")
    record.status = 5
    record.notification["notificationType"] = "REFUND"
    record.transaction["revocationDate"] = get_timestamp()
    return record


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("trial", ("trial", "active")),
        ("yearly", ("yearly", "active")),
        ("grace", ("monthly", "grace")),
        ("on_hold", ("monthly", "on_hold")),
        ("expired", ("free", "expired")),
    ],
)
def test_notification_sets_the_state(app_store, device, state, expected):
    assert app_store.send_notification(build_record(state)).status_code == 204
    assert device.get_plan_and_status() == expected


def test_cancellation_stays_active_with_its_end_date(app_store, device):
    record = build_record("cancelled")

    app_store.send_notification(record)

    entitlement = device.get_entitlement()
    assert (entitlement["status"], entitlement["autoRenew"]) == ("active", False)
    assert parse_timestamp(entitlement["expiresAt"]) == record.transaction["expiresDate"]


def test_grace_carries_its_end_date(app_store, device):
    record = build_record("grace")

    app_store.send_notification(record)

    grace_until = parse_timestamp(device.get_entitlement()["graceUntil"])
    assert grace_until == record.renewal_info["gracePeriodExpiresDate"]


def test_grace_without_an_end_date_keeps_access(app_store, device):
    record = build_record("grace")
    del record.renewal_info["gracePeriodExpiresDate"]

    app_store.send_notification(record)

    assert device.get_plan_and_status() == ("monthly", "grace")


def test_plan_change_at_renewal_is_pending(app_store, device):
    record = build_record("monthly")
    record.notification["notificationType"] = "DID_CHANGE_RENEWAL_PREF"
    record.renewal_info["autoRenewProductId"] = YEARLY_PRODUCT_ID

    app_store.send_notification(record)

    entitlement = device.get_entitlement()
    assert (entitlement["plan"], entitlement["pendingPlan"]) == ("monthly", "yearly")


def test_paid_introductory_offer_is_not_a_trial(app_store, device):
    record = build_record("yearly")
    record.transaction.update(offerType=1, offerDiscountType="PAY_UP_FRONT")

    app_store.send_notification(record)

    assert device.get_plan_and_status() == ("yearly", "active")


def test_refund_of_the_current_period_ends_access(app_store, simulator, device):
    simulator.save_record(build_refund())

    app_store.send_notification(build_refund())
    run_queued_tasks()

    assert device.get_plan_and_status() == ("free", "expired")


def test_refund_of_an_earlier_period_keeps_access(app_store, device):
    app_store.send_notification(build_refund())
    run_queued_tasks()

    assert device.get_plan_and_status() == ("monthly", "active")


@pytest.mark.parametrize("notification_type", ["TEST", "CONSUMPTION_REQUEST", "FUTURE_TYPE"])
def test_irrelevant_type_is_acknowledged_without_a_change(app_store, device, notification_type):
    record = build_record("expired")
    record.notification["notificationType"] = notification_type

    assert app_store.send_notification(record).status_code == 204
    assert device.get_plan_and_status() == ("monthly", "active")


def test_same_transaction_id_in_another_environment_is_another_subscription(app_store, device):
    response = app_store.send_notification(build_record("expired", environment="Production"))

    assert response.status_code == 204
    assert device.get_plan_and_status() == ("monthly", "active")


def test_duplicate_is_acknowledged_and_queued_once(app_store, simulator):
    body = simulator.sign_notification(build_record("cancelled"))

    assert [app_store.post_body(body).status_code for _ in range(2)] == [204, 204]
    assert len(dequeue_tasks()) == 1


@pytest.mark.parametrize("delivery_order", list(permutations(range(3))), ids=str)
def test_every_delivery_order_gives_the_newest_state(app_store, simulator, device, delivery_order):
    bodies = []
    for index, state in enumerate(["grace", "on_hold", "yearly"]):
        record = build_record(state)
        record.notification["signedDate"] = get_timestamp() + index
        bodies.append(simulator.sign_notification(record))

    for index in delivery_order * 2:
        app_store.post_body(bodies[index])
    run_queued_tasks()

    assert device.get_plan_and_status() == ("yearly", "active")


def test_rejects_an_untrusted_chain(app_store, untrusted_signer, redis_client, run_id, device):
    untrusted_store = AppStoreSimulator(untrusted_signer, redis_client, run_id)

    response = app_store.post_body(untrusted_store.sign_notification(build_record("yearly")))

    assert_rejected(response, device)


def test_rejects_the_signature_of_another_payload(app_store, simulator, device):
    yearly, monthly = (
        simulator.sign_notification(build_record(state))["signedPayload"].rsplit(".", 1)
        for state in ("yearly", "monthly")
    )

    assert_rejected(app_store.post_body({"signedPayload": f"{yearly[0]}.{monthly[1]}"}), device)


@pytest.mark.parametrize("field_name", ["signedTransactionInfo", "signedRenewalInfo"])
def test_rejects_an_untrusted_inner_payload(app_store, untrusted_signer, device, field_name):
    record = build_record("yearly")
    data_fields = {field_name: untrusted_signer.sign_payload(record.transaction)}

    assert_rejected(app_store.send_notification(record, **data_fields), device)


@pytest.mark.parametrize("data_fields", [{"bundleId": "test.example.other"}, {"appAppleId": 1}])
def test_rejects_another_app(app_store, device, data_fields):
    record = build_record("yearly", environment="Production")

    assert_rejected(app_store.send_notification(record, **data_fields), device)


@pytest.mark.parametrize("store_environment", ["Xcode", "LocalTesting"])
def test_rejects_an_environment_that_skips_verification(app_store, device, store_environment):
    record = build_record("yearly", environment=store_environment)

    assert_rejected(app_store.send_notification(record), device)
