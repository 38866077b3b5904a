"""Development fakes for `counterfoil.push`."""

from flask import Flask

from counterfoil.config import Environment
from counterfoil.push import PushCollaborators

DEFAULT_ENVIRONMENT: Environment = {}


def create_collaborators(environment: Environment) -> PushCollaborators:
    return PushCollaborators()


def init_app(app: Flask) -> None:
    """Register development-only routes and commands."""
