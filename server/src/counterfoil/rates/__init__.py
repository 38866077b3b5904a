"""Official, dated exchange rates."""

from dataclasses import dataclass

from flask import Flask

from counterfoil.api import Api
from counterfoil.config import Environment, get_integer
from counterfoil.rates import routes
from counterfoil.rates.clock import Clock, get_system_time


@dataclass(frozen=True)
class RatesCollaborators:
    """Replacements for this package's clients of outside services."""

    clock: Clock | None = None


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: RatesCollaborators
) -> None:
    """Read this package's settings and register its routes, commands and tasks."""
    app.config.update(
        RATES_PER_MINUTE=get_integer(environment, "RATES_PER_MINUTE", 600),
        RATE_SERIES_PER_MINUTE=get_integer(environment, "RATE_SERIES_PER_MINUTE", 120),
    )
    app.extensions["rates_clock"] = collaborators.clock or get_system_time
    api.register_blueprint(routes.blueprint)
