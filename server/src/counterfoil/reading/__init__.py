"""Reading of receipts, speech and text into draft fields."""

from dataclasses import dataclass

from flask import Flask

from counterfoil.api import Api
from counterfoil.config import Environment


@dataclass(frozen=True)
class ReadingCollaborators:
    """Replacements for this package's clients of outside services."""


def init_app(
    app: Flask, api: Api, environment: Environment, collaborators: ReadingCollaborators
) -> None:
    """Read this package's settings and register its routes, commands and tasks."""
