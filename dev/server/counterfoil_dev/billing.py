"""Development fakes for `counterfoil.billing`."""

from flask import Flask

from counterfoil.billing import BillingCollaborators
from counterfoil.config import Environment

DEFAULT_ENVIRONMENT: Environment = {}


def create_collaborators(environment: Environment) -> BillingCollaborators:
    return BillingCollaborators()


def init_app(app: Flask) -> None:
    """Register development-only routes and commands."""
