"""Checks of the local services. Each failure is one line that names the service."""

import click
import redis
from flask import Flask
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from counterfoil.extensions import get_redis


def ensure_database(app: Flask) -> None:
    """Create the database of `app` if it does not exist."""
    url = app.config["SQLALCHEMY_DATABASE_URI"]
    engine = create_engine(
        url.set(database="postgres"),
        connect_args=app.config["SQLALCHEMY_ENGINE_OPTIONS"]["connect_args"],
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    try:
        with engine.connect() as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if connection.scalar(query, {"name": url.database}) is None:
                quoted_name = engine.dialect.identifier_preparer.quote(url.database)
                connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(
            "PostgreSQL is required: start it with a role that can create databases, "
            f"or set DATABASE_URL ({cause})"
        ) from error


def check_redis(app: Flask) -> None:
    try:
        get_redis(app).ping()
    except redis.RedisError as error:
        raise click.ClickException(
            f"Redis is required: start it, or set REDIS_URL ({error})"
        ) from error
