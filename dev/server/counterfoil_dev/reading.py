"""Development fakes for `counterfoil.reading`."""

from flask import Flask

from counterfoil.config import Environment
from counterfoil.reading import ReadingCollaborators

DEFAULT_ENVIRONMENT: Environment = {}


def create_collaborators(environment: Environment) -> ReadingCollaborators:
    return ReadingCollaborators()


def init_app(app: Flask) -> None:
    """Register development-only routes and commands."""
