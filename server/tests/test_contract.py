"""Schemathesis sends each route valid and invalid requests that it derives from openapi.json."""

from dataclasses import replace

import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from counterfoil.openapi import OPENAPI_PATH
from counterfoil_dev import reading
from tests.billing.factories import create_subscription

BINARY_MEDIA_TYPES = ["audio/m4a", "audio/mp4", "audio/x-m4a", "image/jpeg"]
CONFIG = {
    "seed": 1,
    # JSON Schema cannot describe a JPEG, a signed purchase or the order of two dates.
    "checks": {"positive_data_acceptance": {"enabled": False}},
    # A generated currency is almost never real, so it would not reach the rate lookup.
    "parameters": {"base": "EUR", "quote": "HRK"},
}

schemathesis.serializer.alias(BINARY_MEDIA_TYPES, "application/octet-stream")
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config.from_dict(CONFIG))


@pytest.fixture
def environment(environment, store_variables):
    return {**environment, **store_variables}


@pytest.fixture
def collaborators(store_collaborators):
    return replace(store_collaborators, reading=reading.create_collaborators({}))


@pytest.fixture
def subscriber_headers(install, auth_headers):
    create_subscription(install)
    return auth_headers


@schema.parametrize()
@settings(max_examples=20, database=None, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_document(case, server_url, subscriber_headers):
    case.call_and_validate(base_url=server_url, headers=subscriber_headers)
