"""Delete the database and the Redis keys of a throw-away server. The browser harness runs it."""

import click
from sqlalchemy import NullPool, create_engine, text

from counterfoil.extensions import get_redis
from counterfoil_dev.app import create_dev_app

THROWAWAY_PREFIX = "counterfoil_browser_"


@click.command()
def drop_data() -> None:
    app = create_dev_app()
    url = app.config["SQLALCHEMY_DATABASE_URI"]
    key_prefix = app.config["REDIS_KEY_PREFIX"]
    for name in (url.database, key_prefix):
        if not name.startswith(THROWAWAY_PREFIX):
            raise click.ClickException(f"{name!r} does not start with {THROWAWAY_PREFIX!r}.")

    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        quoted_name = engine.dialect.identifier_preparer.quote(url.database)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))

    redis_client = get_redis(app)
    for key in redis_client.scan_iter(f"{key_prefix}:*", count=1000):
        redis_client.delete(key)


if __name__ == "__main__":
    drop_data()
