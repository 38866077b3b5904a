from datetime import date

import pytest

from counterfoil.billing.purchases import NEW_LINK_LIMIT
from counterfoil.billing.subscriptions import MAX_INSTALLS_PER_SUBSCRIPTION
from counterfoil.database import db
from counterfoil_dev.billing.records import build_record
from tests.assertions import assert_error
from tests.billing.drivers import Device


@pytest.fixture
def link_devices(client, app_store):
    def link(device_count):
        devices = [Device(client) for _ in range(device_count)]
        for device in devices:
            app_store.buy_subscription(device, build_record("monthly"))
        return devices

    return link


def get_plans(devices):
    return [device.get_entitlement()["plan"] for device in devices]


def test_install_past_the_cap_replaces_the_oldest_link(link_devices):
    devices = link_devices(MAX_INSTALLS_PER_SUBSCRIPTION + 1)

    assert get_plans(devices) == ["free"] + ["monthly"] * MAX_INSTALLS_PER_SUBSCRIPTION


def test_unused_install_is_unlinked_before_an_older_one_in_use(link_devices):
    oldest, unused, *_ = link_devices(MAX_INSTALLS_PER_SUBSCRIPTION)
    unused.install.last_seen_on = date(2020, 1, 1)
    db.session.commit()

    link_devices(1)

    assert get_plans([oldest, unused]) == ["monthly", "free"]


def test_repeated_purchase_unlinks_no_install(link_devices, app_store):
    devices = link_devices(MAX_INSTALLS_PER_SUBSCRIPTION)

    app_store.buy_subscription(devices[-1], build_record("monthly"))

    assert set(get_plans(devices)) == {"monthly"}


def test_new_installs_of_one_purchase_are_rate_limited(link_devices, app_store, device):
    link_devices(NEW_LINK_LIMIT.amount)

    response = app_store.buy_subscription(device, build_record("monthly"))

    assert_error(response, 429, "rate_limited")


def test_restoring_an_expired_purchase_keeps_the_active_one(app_store, device):
    app_store.buy_subscription(device, build_record("yearly", "2000"))

    response = app_store.buy_subscription(device, build_record("expired", "1000"))

    assert response.json["plan"] == "yearly"


def test_deleting_an_install_keeps_the_subscription_of_the_others(client, link_devices):
    deleted, remaining = link_devices(2)

    assert client.delete("/installs/me", headers=deleted.headers).status_code == 204
    assert get_plans([remaining]) == ["monthly"]


@pytest.mark.parametrize(
    ("store", "token"),
    [("other", "token"), ("app_store", ""), ("app_store", "x" * 20_000)],
    ids=len,
)
def test_rejects_an_invalid_body(device, store, token):
    assert_error(device.post_purchase(store, token), 422, "validation_failed")


@pytest.mark.parametrize("store", ["app_store", "google_play"])
@pytest.mark.parametrize("token", ["..", "a/b?c", "a\x00", "\ud800"], ids=ascii)
def test_rejects_a_malformed_token_without_calling_google(device, google_adapter, store, token):
    assert_error(device.post_purchase(store, token), 422, "purchase_invalid")
    assert google_adapter.requests == []
