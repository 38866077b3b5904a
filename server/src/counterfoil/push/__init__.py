"""Silent push notifications."""

from dataclasses import dataclass

from flask import Flask

from counterfoil.api import Api
from counterfoil.config import Environment
from counterfoil.push import routes


@dataclass(frozen=True)
class PushCollaborators:
    """Replacements for this package's clients of outside services."""


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: PushCollaborators
) -> None:
    """Read this package's settings and register its routes, commands and tasks."""
    api.register_blueprint(routes.blueprint)
