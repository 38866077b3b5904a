"""The development application: the production factory with local defaults and fakes."""

import os

from flask import Flask
from flask_cors import CORS

from counterfoil.app import Collaborators, create_app
from counterfoil.config import Environment
from counterfoil.extensions import AsyncMode
from counterfoil_dev import billing, rates, reading, storage

DEFAULT_ENVIRONMENT = {
    "JWT_SECRET_KEY": "development-only-secret-never-deploy-this",
    "SOCKET_ALLOWED_ORIGIN": "*",
    "INSTALLS_PER_HOUR": "1000",
    **storage.DEFAULT_ENVIRONMENT,
    **rates.DEFAULT_ENVIRONMENT,
    **billing.DEFAULT_ENVIRONMENT,
}


def get_dev_environment() -> Environment:
    return {**DEFAULT_ENVIRONMENT, **os.environ}


def create_dev_app(async_mode: AsyncMode = "threading") -> Flask:
    environment = get_dev_environment()
    collaborators = Collaborators(
        rates=rates.create_collaborators(),
        reading=reading.create_collaborators(environment),
        billing=billing.create_collaborators(environment),
    )
    app = create_app(environment, collaborators, async_mode)
    rates.init_app(app)
    billing.init_app(app)
    # The browser preview has another origin. A phone needs no CORS.
    CORS(app, expose_headers=["Retry-After"])
    return app
