"""Deletes the database and the Redis keys of a browser test run or a benchmark."""

import click

from counterfoil.config import parse_database_url
from counterfoil_dev.app import get_dev_environment
from counterfoil_dev.storage import delete_storage

TEMPORARY_PREFIXES = ("counterfoil_benchmark_", "counterfoil_browser_")


@click.command()
def drop_data() -> None:
    environment = get_dev_environment()
    database_name = parse_database_url(environment["DATABASE_URL"]).database or ""
    for name in (database_name, environment["REDIS_KEY_PREFIX"]):
        if not name.startswith(TEMPORARY_PREFIXES):
            raise click.ClickException(f"{name!r} must start with one of {TEMPORARY_PREFIXES}.")
    delete_storage(environment)


if __name__ == "__main__":
    drop_data()
