"""Development fakes for `counterfoil.rates`."""

from flask import Flask

from counterfoil.config import Environment
from counterfoil.rates import RatesCollaborators

DEFAULT_ENVIRONMENT: Environment = {}


def create_collaborators(environment: Environment) -> RatesCollaborators:
    return RatesCollaborators()


def init_app(app: Flask) -> None:
    """Register development-only routes and commands."""
