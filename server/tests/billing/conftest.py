import pytest

from counterfoil_dev.billing.signing import Signer, generate_key_files
from tests.billing.drivers import AppStoreDriver, Device, GooglePlayDriver


@pytest.fixture
def environment(environment, store_variables):
    return {**environment, **store_variables}


@pytest.fixture
def collaborators(store_collaborators):
    return store_collaborators


@pytest.fixture
def untrusted_signer(tmp_path):
    generate_key_files(tmp_path)
    return Signer(tmp_path)


@pytest.fixture
def device(client):
    return Device(client)


@pytest.fixture
def app_store(client, simulator):
    return AppStoreDriver(client, simulator)


@pytest.fixture
def google_play(client, google_adapter):
    return GooglePlayDriver(client, google_adapter)
