"""Official, dated exchange rates."""

from dataclasses import dataclass

from celery.schedules import crontab
from flask import Flask

from counterfoil.api import Api
from counterfoil.config import Environment, get_integer
from counterfoil.extensions import get_celery
from counterfoil.rates import commands, routes
from counterfoil.rates.cache import PublicationCache
from counterfoil.rates.clock import Clock, get_system_time
from counterfoil.rates.publishers import HttpPublisherClient, PublisherClient
from counterfoil.rates.tasks import run_scheduled_refresh


@dataclass(frozen=True)
class RatesCollaborators:
    """Replacements for this package's clients of outside services."""

    publisher_client: PublisherClient | None = None
    clock: Clock | None = None


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: RatesCollaborators
) -> None:
    """Read this package's settings and register its routes, commands and tasks."""
    app.config.update(
        OPERATOR_EMAIL=environment.get("OPERATOR_EMAIL"),
        RATES_PER_MINUTE=get_integer(environment, "RATES_PER_MINUTE", 600),
        RATE_SERIES_PER_MINUTE=get_integer(environment, "RATE_SERIES_PER_MINUTE", 120),
    )
    app.extensions["rates"] = collaborators.publisher_client or HttpPublisherClient()
    app.extensions["rates_clock"] = collaborators.clock or get_system_time
    app.extensions["rates_cache"] = PublicationCache()
    routes.limiter.init_app(app)
    api.register_blueprint(routes.blueprint)
    app.cli.add_command(commands.group)
    get_celery(app).add_periodic_task(
        crontab(minute="10,40"), run_scheduled_refresh.s(), name="refresh-rates"
    )
