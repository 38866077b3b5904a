from sqlalchemy import select

from counterfoil.database import db
from counterfoil.installs.auth import decode_install_id, require_install
from counterfoil.installs.models import Install
from tests.assertions import assert_error
from tests.factories import create_install


def post_install(app, forwarded_for="192.0.2.1"):
    return app.test_client().post("/installs", headers={"X-Forwarded-For": forwarded_for})


def test_created_token_identifies_the_install(app):
    response = post_install(app)

    assert response.status_code == 201
    assert str(require_install(decode_install_id(response.json["token"])).id) == response.json["id"]


def test_creation_is_rate_limited(create_test_app):
    app = create_test_app(INSTALLS_PER_HOUR="1")
    post_install(app)

    response = post_install(app)

    assert_error(response, 429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_rate_limit_ignores_forwarded_addresses_by_default(create_test_app):
    app = create_test_app(INSTALLS_PER_HOUR="1")
    post_install(app, "192.0.2.1")

    assert post_install(app, "192.0.2.2").status_code == 429


def test_rate_limit_uses_the_forwarded_address_behind_a_proxy(create_test_app):
    app = create_test_app(INSTALLS_PER_HOUR="1", PROXY_COUNT="1")
    post_install(app, "192.0.2.1")

    assert post_install(app, "192.0.2.2").status_code == 201


def test_creation_during_a_broker_outage_gives_503(create_test_app, closed_port):
    response = post_install(create_test_app(REDIS_URL=f"redis://127.0.0.1:{closed_port}"))

    assert_error(response, 503, "broker_unavailable")


def test_deletion_removes_only_the_current_install(client, auth_headers):
    other_install = create_install()

    response = client.delete("/installs/me", headers=auth_headers)

    assert response.status_code == 204
    assert db.session.scalars(select(Install.id)).all() == [other_install.id]
