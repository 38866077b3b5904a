"""Flask configuration, read from environment variables."""

from collections.abc import Callable, Mapping
from pathlib import Path
from typing import Any, TypeAlias, TypeVar

from sqlalchemy import URL, make_url

Environment: TypeAlias = Mapping[str, str]
T = TypeVar("T")

CONNECT_TIMEOUT_SECONDS = 3
MAX_BODY_BYTES = 256 * 1024
MIN_SECRET_LENGTH = 32
REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "socket_timeout": CONNECT_TIMEOUT_SECONDS,
}


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def require_variable(environment: Environment, name: str) -> str:
    """Return the variable `name`, which must be set and not empty."""
    value = environment.get(name)
    if not value:
        raise ConfigurationError(f"The environment variable {name} is required.")
    return value


def get_integer(environment: Environment, name: str, default: int) -> int:
    """Return the variable `name` as a non-negative integer, or `default` if it is not set."""
    value = environment.get(name)
    if not value:
        return default
    if not value.isdecimal():
        raise ConfigurationError(f"{name} must be a non-negative integer, got {value!r}.")
    return int(value)


def get_boolean(environment: Environment, name: str, default: bool) -> bool:
    """Return the variable `name` as a boolean, or `default` if it is not set."""
    value = environment.get(name)
    if not value:
        return default
    if value not in ("true", "false"):
        raise ConfigurationError(f"{name} must be 'true' or 'false', got {value!r}.")
    return value == "true"


def is_configured(environment: Environment, prefix: str) -> bool:
    """Return whether any variable whose name starts with `prefix` is set."""
    return any(name.startswith(prefix) and value for name, value in environment.items())


def require_file(environment: Environment, name: str, parse: Callable[[bytes], T]) -> T:
    """Return `parse` applied to the content of the file whose path is the variable `name`."""
    path = Path(require_variable(environment, name))
    try:
        return parse(path.read_bytes())
    except (OSError, ValueError) as error:
        raise ConfigurationError(f"{name}: cannot load {path}: {error}") from error


def parse_database_url(url: str) -> URL:
    """Return the SQLAlchemy URL, with the psycopg driver, of the PostgreSQL address `url`."""
    if not url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
        raise ConfigurationError("DATABASE_URL must start with postgresql://.")
    return make_url(url).set(drivername="postgresql+psycopg")


def load_config(environment: Environment) -> dict[str, Any]:
    """Return the settings of Flask and its extensions. Each package reads its own settings.

    Raises:
        ConfigurationError: A variable is missing or invalid.
    """
    database_url = parse_database_url(require_variable(environment, "DATABASE_URL"))
    redis_url = _get_redis_url(environment)
    redis_key_prefix = environment.get("REDIS_KEY_PREFIX") or "counterfoil"
    return {
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "PROXY_COUNT": get_integer(environment, "PROXY_COUNT", 0),
        # When unset, a websocket handshake may carry only the server's own origin.
        "SOCKET_ALLOWED_ORIGIN": environment.get("SOCKET_ALLOWED_ORIGIN") or None,
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
            # Keeps bound values, such as purchase tokens, out of logged exceptions.
            "hide_parameters": True,
            "pool_pre_ping": True,
            "pool_timeout": 10,
        },
        "REDIS_URL": redis_url,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "RATELIMIT_HEADERS_ENABLED": True,
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{redis_key_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
        "JWT_SECRET_KEY": _get_jwt_secret(environment),
        # An install has no login that could renew a token. Deleting the install revokes it.
        "JWT_ACCESS_TOKEN_EXPIRES": False,
        "MAIL_SERVER": environment.get("MAIL_SERVER") or "localhost",
        "MAIL_PORT": get_integer(environment, "MAIL_PORT", 587),
        "MAIL_USE_TLS": get_boolean(environment, "MAIL_USE_TLS", True),
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment.get("MAIL_DEFAULT_SENDER") or "counterfoil@localhost",
    }


def _get_redis_url(environment: Environment) -> str:
    url = require_variable(environment, "REDIS_URL")
    if not url.startswith(("redis://", "rediss://")):
        raise ConfigurationError("REDIS_URL must start with redis:// or rediss://.")
    return url


def _get_jwt_secret(environment: Environment) -> str:
    secret = require_variable(environment, "JWT_SECRET_KEY")
    if len(secret) < MIN_SECRET_LENGTH:
        raise ConfigurationError(
            f"JWT_SECRET_KEY must have at least {MIN_SECRET_LENGTH} characters, got {len(secret)}."
        )
    return secret
