from datetime import date

import jwt
import pytest

from counterfoil.database import db
from counterfoil.installs.auth import require_install
from counterfoil.installs.models import get_utc_date
from tests.assertions import assert_error
from tests.factories import create_install


def assert_unauthorized(client, headers, expected_code):
    response = client.delete("/installs/me", headers=headers)

    assert_error(response, 401, expected_code)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer"}, {"Authorization": "Token a"}])
def test_rejects_a_request_without_a_bearer_token(client, headers):
    assert_unauthorized(client, headers, "token_missing")


def test_rejects_a_malformed_token(client):
    assert_unauthorized(client, {"Authorization": "Bearer malformed"}, "token_invalid")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_rejects_a_token_without_our_signature(client, install, key, algorithm):
    token = jwt.encode({"sub": str(install.id)}, key, algorithm)

    assert_unauthorized(client, {"Authorization": f"Bearer {token}"}, "token_invalid")


def test_rejects_the_token_of_a_deleted_install(client, auth_headers):
    client.delete("/installs/me", headers=auth_headers)

    assert_unauthorized(client, auth_headers, "install_not_found")


def test_authentication_updates_the_last_seen_date(app):
    start_date = get_utc_date()
    install = create_install(last_seen_on=date(2020, 1, 1))

    require_install(install.id)

    db.session.refresh(install)
    assert install.last_seen_on >= start_date
