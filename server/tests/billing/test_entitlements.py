from datetime import UTC, datetime, timedelta

import pytest

from counterfoil.billing.entitlements import (
    Entitlement,
    Status,
    derive_entitlement,
    is_hosted_reading_allowed,
)
from counterfoil.billing.models import SubscriptionState
from counterfoil.billing.products import YEARLY_PRODUCT_ID, Plan
from tests.assertions import assert_error
from tests.billing.factories import build_subscription, create_subscription

NOW = datetime(2027, 3, 1, tzinfo=UTC)
HOUR = timedelta(hours=1)


def derive_status(**columns):
    return derive_entitlement([build_subscription(**columns)], NOW).status


def test_new_install_is_free(device):
    assert device.get_entitlement() == {
        "plan": "free",
        "status": "active",
        "expiresAt": None,
        "graceUntil": None,
        "autoRenew": False,
        "store": None,
        "productId": None,
        "isPaused": False,
        "pendingPlan": None,
    }


def test_entitlement_requires_an_install_token(client):
    assert_error(client.get("/entitlement"), 401, "token_missing")


def test_install_cannot_read_the_entitlement_of_another(client, device, install):
    create_subscription(install)

    response = client.get(f"/entitlement?installId={install.id}", headers=device.headers)

    assert response.json["plan"] == "free"


def test_cancelled_subscription_ends_exactly_at_its_expiry():
    assert derive_status(auto_renew=False, expires_at=NOW + HOUR) == Status.ACTIVE
    assert derive_status(auto_renew=False, expires_at=NOW) == Status.EXPIRED


def test_renewing_subscription_waits_one_day_for_a_late_renewal():
    assert derive_status(expires_at=NOW - 23 * HOUR) == Status.ACTIVE
    assert derive_status(expires_at=NOW - 24 * HOUR) == Status.EXPIRED


def test_grace_becomes_a_hold_at_its_end():
    assert derive_status(state=SubscriptionState.GRACE, grace_until=NOW + HOUR) == Status.GRACE
    assert derive_status(state=SubscriptionState.GRACE, grace_until=NOW) == Status.ON_HOLD


def test_active_subscription_takes_precedence_over_an_expired_one():
    expired = build_subscription(state=SubscriptionState.EXPIRED, expires_at=NOW + 9 * HOUR)
    active = build_subscription(expires_at=NOW + HOUR)

    assert derive_entitlement([expired, active], NOW).status == Status.ACTIVE


def test_later_expiry_takes_precedence_among_active_subscriptions():
    monthly = build_subscription(expires_at=NOW + HOUR)
    yearly = build_subscription(product_id=YEARLY_PRODUCT_ID, expires_at=NOW + 9 * HOUR)

    assert derive_entitlement([monthly, yearly], NOW).plan == Plan.YEARLY


@pytest.mark.parametrize(
    ("plan", "status", "expected"),
    [
        (Plan.TRIAL, Status.ACTIVE, True),
        (Plan.MONTHLY, Status.ACTIVE, True),
        (Plan.YEARLY, Status.GRACE, True),
        (Plan.MONTHLY, Status.ON_HOLD, False),
        (Plan.FREE, Status.ACTIVE, False),
        (Plan.FREE, Status.EXPIRED, False),
    ],
)
def test_hosted_reading_access(plan, status, expected):
    assert is_hosted_reading_allowed(Entitlement(plan, status)) is expected
