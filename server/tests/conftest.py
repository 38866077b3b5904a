"""Fixtures on real PostgreSQL and Redis.

Each run has its own database and Redis key prefix on the servers that DATABASE_URL and REDIS_URL
name. A package's conftest.py overrides `environment` and `collaborators` to configure `app`.
"""

import os
import socket
from uuid import uuid4

import flask_migrate
import pytest
import redis
from flask.testing import FlaskClient
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from counterfoil.app import Collaborators, create_app
from counterfoil.config import parse_database_url
from counterfoil.database import db
from tests.factories import build_auth_headers, create_install


class IsolatedClient(FlaskClient):
    """Gives each request its own application context, and so its own database session."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def run_id():
    return f"counterfoil_test_{uuid4().hex}"


@pytest.fixture(scope="session")
def database_url(run_id):
    server_url = parse_database_url(os.environ.get("DATABASE_URL", "postgresql://"))
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    try:
        with engine.connect() as connection:
            connection.execute(text(f"CREATE DATABASE {run_id}"))
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        pytest.exit(f"PostgreSQL is required: start it, or set DATABASE_URL ({cause})", 1)
    yield server_url.set(database=run_id).render_as_string(hide_password=False)
    with engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE {run_id} WITH (FORCE)"))


@pytest.fixture(scope="session")
def redis_url():
    return os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


@pytest.fixture(scope="session")
def redis_client(redis_url):
    with redis.Redis.from_url(redis_url) as client:
        try:
            client.ping()
        except redis.RedisError as error:
            pytest.exit(f"Redis is required: start it, or set REDIS_URL ({error})", 1)
        yield client


@pytest.fixture(scope="session")
def base_environment(database_url, redis_url, run_id):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": run_id,
        "JWT_SECRET_KEY": "test-secret-of-at-least-32-characters",
    }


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
def create_test_app(environment, collaborators, migrated_engine, redis_client, run_id):
    """A factory whose keyword arguments override variables. Deletes all data after the test."""
    apps = []

    def create(**variables):
        app = create_app({**environment, **variables}, collaborators)
        app.testing = True
        app.test_client_class = IsolatedClient
        app.extensions["mail"].suppress = True
        apps.append(app)
        return app

    yield create

    for app in apps:
        with app.app_context():
            db.engine.dispose()
    with migrated_engine.begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            connection.execute(table.delete())
    for key in redis_client.scan_iter(f"{run_id}:*", count=1000):
        redis_client.delete(key)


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
