"""Creates and deletes a local server's storage: its PostgreSQL database and its Redis keys."""

import click
from redis import Redis, RedisError
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from counterfoil.config import (
    CONNECT_TIMEOUT_SECONDS,
    REDIS_TIMEOUT_OPTIONS,
    Environment,
    parse_database_url,
)

DEFAULT_ENVIRONMENT: Environment = {
    # Without a host and a user, libpq connects to the local socket as the developer's own role.
    "DATABASE_URL": "postgresql:///counterfoil_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": "counterfoil_dev",
}


class MissingServiceError(click.ClickException):
    """PostgreSQL or Redis is unreachable. `message` is one line that names the service."""


def ensure_storage(environment: Environment) -> None:
    """Check that Redis is reachable, and create the database if it does not exist."""
    try:
        with _connect_to_redis(environment) as redis:
            redis.ping()
        _ensure_database(parse_database_url(environment["DATABASE_URL"]))
    except DBAPIError as error:
        raise MissingServiceError(
            "PostgreSQL is required: start it with a role that can create databases, "
            f"or set DATABASE_URL ({str(error.orig).splitlines()[0]})"
        ) from error
    except RedisError as error:
        raise MissingServiceError(
            f"Redis is required: start it, or set REDIS_URL ({error})"
        ) from error


def delete_storage(environment: Environment) -> None:
    url = parse_database_url(environment["DATABASE_URL"])
    with _connect_to_maintenance_database(url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(url.database)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
    delete_redis_keys(environment)


def delete_redis_keys(environment: Environment) -> None:
    with _connect_to_redis(environment) as redis:
        for key in redis.scan_iter(f"{environment['REDIS_KEY_PREFIX']}:*", count=1000):
            redis.delete(key)


def _ensure_database(url: URL) -> None:
    with _connect_to_maintenance_database(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(url.database)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def _connect_to_maintenance_database(url: URL) -> Connection:
    return create_engine(
        url.set(database="postgres"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    ).connect()


def _connect_to_redis(environment: Environment) -> Redis:
    return Redis.from_url(environment["REDIS_URL"], **REDIS_TIMEOUT_OPTIONS)
