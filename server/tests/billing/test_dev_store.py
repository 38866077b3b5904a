import pytest

from counterfoil_dev.billing import routes


@pytest.fixture
def dev_headers(app, client, simulator):
    """The headers of a new install on an application with the development routes."""
    app.extensions["app_store_simulator"] = simulator
    app.register_blueprint(routes.blueprint)
    return create_headers(client)


def create_headers(client):
    return {"Authorization": f"Bearer {client.post('/installs').json['token']}"}


def test_production_application_grants_no_trial(client):
    assert client.get("/entitlement", headers=create_headers(client)).json["plan"] == "free"


def test_production_application_has_no_simulator_routes(client, auth_headers):
    assert client.post("/dev/store/purchases", headers=auth_headers).status_code == 404


def test_new_install_gets_a_trial(client, dev_headers):
    assert client.get("/entitlement", headers=dev_headers).json["plan"] == "trial"


def test_simulated_purchase_is_accepted(client, dev_headers):
    body = client.post("/dev/store/purchases", json={"state": "yearly"}, headers=dev_headers).json

    assert client.post("/purchases", json=body, headers=dev_headers).json["plan"] == "yearly"


def test_delivered_cancellation_changes_only_auto_renew(client, dev_headers):
    expected = {**client.get("/entitlement", headers=dev_headers).json, "autoRenew": False}
    body = {"state": "cancelled", "deliver": True}

    client.post("/dev/store/notifications", json=body, headers=dev_headers)

    assert client.get("/entitlement", headers=dev_headers).json == expected


def test_deleting_the_subscription_gives_the_free_plan(client, dev_headers):
    client.delete("/dev/store/subscription", headers=dev_headers)

    assert client.get("/entitlement", headers=dev_headers).json["plan"] == "free"
