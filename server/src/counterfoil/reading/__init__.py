"""Reading of receipts, speech and text into draft fields."""

from dataclasses import dataclass

from flask import Flask

from counterfoil.api import Api
from counterfoil.config import Environment, get_integer
from counterfoil.reading import routes
from counterfoil.reading.deadline import DEFAULT_TIMEOUT_SECONDS
from counterfoil.reading.reader import Reader
from counterfoil.reading.settings import create_reader

DEFAULT_LIMITS = {
    "READING_DAILY_QUOTA": 100,
    "READING_REQUESTS_PER_HOUR": 200,
    "READING_TIMEOUT_SECONDS": DEFAULT_TIMEOUT_SECONDS,
}


@dataclass(frozen=True)
class ReadingCollaborators:
    """Replacements for this package's clients of outside services."""

    reader: Reader | None = None


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: ReadingCollaborators
) -> None:
    for name, default in DEFAULT_LIMITS.items():
        app.config[name] = get_integer(environment, name, default)
    app.extensions["reading"] = collaborators.reader or create_reader(environment)
    api.register_blueprint(routes.blueprint)
