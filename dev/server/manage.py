"""Development commands. Run in server/: `poetry run python ../dev/server/manage.py --help`."""

import os
import sys
from pathlib import Path

import click
import flask_migrate
from flask.cli import FlaskGroup

from counterfoil.extensions import get_celery
from counterfoil_dev.app import create_dev_app, get_dev_environment
from counterfoil_dev.storage import ensure_storage

DEV_SERVER_DIRECTORY = Path(__file__).resolve().parent
GUNICORN_CONFIG_PATH = DEV_SERVER_DIRECTORY.parents[1] / "server" / "gunicorn.conf.py"

cli = FlaskGroup(
    create_app=create_dev_app,
    add_default_commands=False,
    load_dotenv=False,
    help="Run the Counterfoil server with local defaults and fake outside services.",
)


@cli.command("migrate", with_appcontext=False)
def migrate_database() -> None:
    """Create the database if it is missing and apply the migrations."""
    ensure_storage(get_dev_environment())
    with create_dev_app().app_context():
        flask_migrate.upgrade()
    click.echo("The database is up to date.")


@cli.command("serve", with_appcontext=False)
@click.option("--host", envvar="SERVER_HOST", default="127.0.0.1", show_envvar=True)
@click.option("--port", envvar="SERVER_PORT", default=5050, show_envvar=True)
def run_server(host: str, port: int) -> None:
    """Serve HTTP and websockets with the production gunicorn configuration."""
    ensure_storage(get_dev_environment())
    arguments = [
        f"--config={GUNICORN_CONFIG_PATH}",
        f"--pythonpath={DEV_SERVER_DIRECTORY}",
        f"--bind={host}:{port}",
        "--graceful-timeout=1",
        "counterfoil_dev.app:create_dev_app('gevent')",
    ]
    os.execv(sys.executable, [sys.executable, "-m", "gunicorn", *arguments])


@cli.command("worker", with_appcontext=False)
def run_worker() -> None:
    """Run the Celery worker with its scheduler."""
    ensure_storage(get_dev_environment())
    celery = get_celery(create_dev_app())
    # Beat's in-memory scheduler leaves no schedule file behind.
    beat_options = ["--beat", "--scheduler=celery.beat:Scheduler"]
    celery.worker_main(
        ["--quiet", "worker", *beat_options, "--concurrency=2", "--loglevel=WARNING"]
    )


if __name__ == "__main__":
    cli()
