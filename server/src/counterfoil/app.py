"""The application factory."""

import os
from dataclasses import dataclass, field

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from counterfoil import billing, database, extensions, health, installs, push, rates, reading
from counterfoil.api import create_api
from counterfoil.billing import BillingCollaborators
from counterfoil.config import Environment, load_config
from counterfoil.push import PushCollaborators
from counterfoil.rates import RatesCollaborators
from counterfoil.reading import ReadingCollaborators


@dataclass(frozen=True)
class Collaborators:
    """Clients of outside services. A package builds the real client for each one left out."""

    rates: RatesCollaborators = field(default_factory=RatesCollaborators)
    reading: ReadingCollaborators = field(default_factory=ReadingCollaborators)
    billing: BillingCollaborators = field(default_factory=BillingCollaborators)
    push: PushCollaborators = field(default_factory=PushCollaborators)


def create_app(
    environment: Environment = os.environ,
    collaborators: Collaborators | None = None,
    async_mode: extensions.AsyncMode = "threading",
) -> Flask:
    """Build the application without opening any connection.

    `async_mode` must be "gevent" in a gunicorn gevent worker and "threading" elsewhere.

    Raises:
        ConfigurationError: A variable in `environment` is missing or invalid.
    """
    collaborators = collaborators or Collaborators()
    app = Flask("counterfoil", static_folder=None)
    app.config.update(load_config(environment))

    proxy_count = app.config["PROXY_COUNT"]
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )
    database.init_app(app)
    extensions.init_app(app, async_mode)

    api = create_api(app)
    api.register_blueprint(health.blueprint)
    installs.init_app(app, api, environment)
    rates.init_app(app, api, environment, collaborators.rates)
    reading.init_app(app, api, environment, collaborators.reading)
    billing.init_app(app, api, environment, collaborators.billing)
    push.init_app(app, api, environment, collaborators.push)
    return app
