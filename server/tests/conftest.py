"""Fixtures on real PostgreSQL and Redis.

Each run has its own database and Redis key prefix on the servers that DATABASE_URL and REDIS_URL
name. A package's conftest.py overrides `environment` and `collaborators` to configure `app`.
"""

import os
import socket
from uuid import uuid4

import flask_migrate
import pytest
from flask.testing import FlaskClient
from redis import Redis

from counterfoil.app import Collaborators, create_app
from counterfoil.billing import BillingCollaborators
from counterfoil.config import parse_database_url
from counterfoil.database import db
from counterfoil_dev import storage
from counterfoil_dev.billing.signing import Signer, generate_key_files
from counterfoil_dev.billing.simulator import AppStoreSimulator, build_app_store_environment
from tests.billing.drivers import PLAY_ENVIRONMENT
from tests.factories import build_auth_headers, create_install
from tests.fake_google import FakeGoogleAdapter, write_service_account_file
from tests.loopback import run_server


class IsolatedClient(FlaskClient):
    """Gives each request its own application context, and so its own database session."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def run_id():
    return f"counterfoil_test_{uuid4().hex}"


@pytest.fixture(scope="session")
def base_environment(run_id):
    variables = {**storage.DEFAULT_ENVIRONMENT, **os.environ}
    database_url = parse_database_url(variables["DATABASE_URL"]).set(database=run_id)
    environment = {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "REDIS_URL": variables["REDIS_URL"],
        "REDIS_KEY_PREFIX": run_id,
        "JWT_SECRET_KEY": "test-secret-of-at-least-32-characters",
    }
    try:
        storage.ensure_storage(environment)
    except storage.MissingServiceError as error:
        pytest.exit(error.message, 1)
    yield environment
    storage.delete_storage(environment)


@pytest.fixture(scope="session")
def redis_client(base_environment):
    with Redis.from_url(base_environment["REDIS_URL"]) as client:
        yield client


@pytest.fixture(scope="session")
def migrated_engine(base_environment):
    with create_app(base_environment).app_context():
        flask_migrate.upgrade()
        engine = db.engine
    yield engine
    engine.dispose()


@pytest.fixture
def environment(base_environment):
    return dict(base_environment)


@pytest.fixture
def collaborators():
    return Collaborators()


@pytest.fixture
def create_test_app(environment, collaborators, migrated_engine):
    """A factory whose keyword arguments override variables. Deletes all data after the test."""
    apps = []

    def create_tracked_app(**variables):
        app = create_app({**environment, **variables}, collaborators)
        app.testing = True
        app.test_client_class = IsolatedClient
        app.extensions["mail"].suppress = True
        apps.append(app)
        return app

    yield create_tracked_app

    for app in apps:
        with app.app_context():
            db.engine.dispose()
    with migrated_engine.begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            connection.execute(table.delete())
    storage.delete_redis_keys(environment)


@pytest.fixture
def app(create_test_app):
    """The application, with a context pushed so that the test can use `db.session`."""
    app = create_test_app()
    with app.app_context():
        yield app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def server_url(app):
    with run_server(app) as url:
        yield url


@pytest.fixture
def install(app):
    return create_install()


@pytest.fixture
def auth_headers(install):
    return build_auth_headers(install)


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="session")
def key_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("keys")
    generate_key_files(directory)
    return directory


@pytest.fixture
def store_variables(key_directory):
    return {
        **build_app_store_environment(key_directory),
        **PLAY_ENVIRONMENT,
        "GOOGLE_PLAY_KEY_FILE": write_service_account_file(key_directory),
    }


@pytest.fixture
def simulator(key_directory, redis_client, run_id):
    return AppStoreSimulator(Signer(key_directory), redis_client, run_id)


@pytest.fixture
def google_adapter():
    return FakeGoogleAdapter()


@pytest.fixture
def store_collaborators(simulator, google_adapter):
    return Collaborators(
        billing=BillingCollaborators(
            create_app_store_api=simulator.create_api,
            check_certificate_revocation=False,
            google_adapter=google_adapter,
        )
    )
