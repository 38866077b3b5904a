import pytest

from counterfoil.app import Collaborators
from counterfoil.billing import BillingCollaborators
from counterfoil_dev.billing.signing import Signer, generate_key_files
from counterfoil_dev.billing.simulator import AppStoreSimulator, build_app_store_environment
from tests.billing.drivers import PLAY_ENVIRONMENT, AppStoreDriver, Device, GooglePlayDriver
from tests.fake_google import FakeGoogleAdapter, write_service_account_file


@pytest.fixture(scope="session")
def key_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("keys")
    generate_key_files(directory)
    return directory


@pytest.fixture
def environment(environment, key_directory):
    return {
        **environment,
        **build_app_store_environment(key_directory),
        **PLAY_ENVIRONMENT,
        "GOOGLE_PLAY_KEY_FILE": write_service_account_file(key_directory),
    }


@pytest.fixture
def simulator(key_directory, redis_client, run_id):
    return AppStoreSimulator(Signer(key_directory), redis_client, run_id)


@pytest.fixture
def untrusted_signer(tmp_path):
    generate_key_files(tmp_path)
    return Signer(tmp_path)


@pytest.fixture
def google_adapter():
    return FakeGoogleAdapter()


@pytest.fixture
def collaborators(simulator, google_adapter):
    return Collaborators(
        billing=BillingCollaborators(
            create_app_store_api=simulator.create_api,
            check_certificate_revocation=False,
            google_adapter=google_adapter,
        )
    )


@pytest.fixture
def device(client):
    return Device(client)


@pytest.fixture
def app_store(client, simulator):
    return AppStoreDriver(client, simulator)


@pytest.fixture
def google_play(client, google_adapter):
    return GooglePlayDriver(client, google_adapter)
