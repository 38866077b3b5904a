import pytest

from tests.billing.factories import create_subscription
from tests.reading.fake_provider import FakeProvider


@pytest.fixture
def provider():
    with FakeProvider().serve_requests() as provider:
        yield provider


@pytest.fixture
def reader_variables(provider):
    """Selects the provider's reader. A module overrides this with {} to select OCR."""
    return {
        "READING_PROVIDER_URL": provider.url,
        "READING_PROVIDER_KEY": "test-key",
        "READING_PROVIDER_NAME": "Example AI",
        "READING_PROVIDER_RETENTION_DAYS": "30",
        "READING_MODEL": "vision-model",
        "READING_TRANSCRIPTION_MODEL": "speech-model",
    }


@pytest.fixture
def variables():
    """Further variables, which a test sets by parametrizing this name."""
    return {}


@pytest.fixture
def environment(environment, reader_variables, variables):
    return {**environment, **reader_variables, **variables}


@pytest.fixture
def subscription(install):
    return create_subscription(install)


@pytest.fixture
def post_read(client, auth_headers):
    def send_request(body=b"12.50 at Corner Shop", content_type="text/plain", headers=None):
        all_headers = {**auth_headers, "X-Client-Date": "2026-06-15", **(headers or {})}
        return client.post("/read", data=body, content_type=content_type, headers=all_headers)

    return send_request
