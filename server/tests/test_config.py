import pytest

from counterfoil.app import create_app
from counterfoil.config import ConfigurationError, parse_database_url


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET_KEY"])
def test_factory_names_a_missing_variable(environment, name):
    del environment[name]

    with pytest.raises(ConfigurationError, match=name):
        create_app(environment)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite://"),
        ("REDIS_URL", "localhost"),
        ("JWT_SECRET_KEY", "short"),
        ("PROXY_COUNT", "-1"),
        ("MAIL_USE_TLS", "maybe"),
    ],
)
def test_factory_names_an_invalid_variable(environment, name, value):
    with pytest.raises(ConfigurationError, match=name):
        create_app({**environment, name: value})


def test_postgres_scheme_selects_the_psycopg_driver():
    assert parse_database_url("postgres:///counterfoil").drivername == "postgresql+psycopg"
