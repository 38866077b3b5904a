import pytest

from counterfoil_dev.billing.records import build_record
from counterfoil_dev.billing.signing import get_timestamp
from counterfoil_dev.billing.simulator import build_json_response
from tests.assertions import assert_error


@pytest.mark.parametrize("store_environment", ["Production", "Sandbox"])
@pytest.mark.parametrize("plan", ["trial", "monthly", "yearly"])
def test_purchase_grants_its_plan(app_store, device, plan, store_environment):
    response = app_store.buy_subscription(device, build_record(plan, environment=store_environment))

    assert (response.json["plan"], response.json["store"]) == (plan, "app_store")


@pytest.mark.parametrize(
    "fields",
    [
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"bundleId": "test.example.other"},
        {"productId": "other.product"},
    ],
    ids=str,
)
def test_transaction_of_another_app_or_environment_grants_nothing(app_store, device, fields):
    record = build_record("monthly")
    record.transaction.update(fields)

    response = app_store.buy_subscription(device, record)

    assert_error(response, 422, "purchase_invalid")
    assert device.get_plan_and_status() == ("free", "active")


def test_forged_transaction_cannot_claim_a_real_subscription(simulator, untrusted_signer, device):
    record = build_record("monthly")
    simulator.save_record(record)

    response = device.post_purchase("app_store", untrusted_signer.sign_payload(record.transaction))

    assert_error(response, 422, "purchase_invalid")


def test_transaction_signed_before_a_refund_grants_nothing(simulator, device):
    record = build_record("monthly")
    purchase_token = simulator.sign_purchase(record)["purchaseToken"]
    record.status = 5
    record.transaction["revocationDate"] = get_timestamp()
    simulator.save_record(record)

    device.post_purchase("app_store", purchase_token)

    assert device.get_plan_and_status() == ("free", "expired")


@pytest.mark.parametrize(
    ("status", "error_code", "expected"),
    [
        (404, 4040010, (422, "purchase_invalid")),
        (404, 4040006, (503, "store_unavailable")),
        (401, None, (503, "store_unavailable")),
        (429, 4290000, (503, "store_unavailable")),
        (500, 5000001, (503, "store_unavailable")),
    ],
)
def test_api_error_is_final_or_retryable(
    app_store, simulator, device, status, error_code, expected
):
    error = {"errorCode": error_code, "errorMessage": "Failed."}
    simulator.handle_status_request = lambda url: build_json_response(status, error)

    assert_error(app_store.buy_subscription(device, build_record("monthly")), *expected)
