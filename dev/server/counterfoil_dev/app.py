"""The development application: the production factory with local defaults and fakes."""

import os

from flask import Flask
from flask_cors import CORS

from counterfoil.app import Collaborators, create_app
from counterfoil.extensions import AsyncMode
from counterfoil_dev import billing, rates, reading

DEFAULT_ENVIRONMENT = {
    # Without a host and a user, libpq connects to the local socket as the developer's own role.
    "DATABASE_URL": "postgresql:///counterfoil_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": "counterfoil_dev",
    "JWT_SECRET_KEY": "development-only-secret-never-deploy-this",
    "SOCKET_ALLOWED_ORIGIN": "*",
    "INSTALLS_PER_HOUR": "1000",
    **rates.DEFAULT_ENVIRONMENT,
    **reading.DEFAULT_ENVIRONMENT,
    **billing.DEFAULT_ENVIRONMENT,
}


def create_dev_app(async_mode: AsyncMode = "threading") -> Flask:
    environment = {**DEFAULT_ENVIRONMENT, **os.environ}
    collaborators = Collaborators(
        rates=rates.create_collaborators(environment),
        reading=reading.create_collaborators(environment),
        billing=billing.create_collaborators(environment),
    )
    app = create_app(environment, collaborators, async_mode)
    for module in (rates, reading, billing):
        module.init_app(app)
    # The browser preview has another origin. A phone needs no CORS.
    CORS(app, expose_headers=["Retry-After"])
    return app
