"""Store subscriptions and the entitlement that they grant."""

from dataclasses import dataclass

from flask import Flask

from counterfoil.api import Api
from counterfoil.billing import routes
from counterfoil.config import Environment


@dataclass(frozen=True)
class BillingCollaborators:
    """Replacements for this package's clients of outside services."""


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: BillingCollaborators
) -> None:
    """Read this package's settings and register its routes, commands and tasks."""
    api.register_blueprint(routes.blueprint)
