"""Anonymous installs, the only identity that the server knows."""

from flask import Flask

from counterfoil.api import Api
from counterfoil.config import Environment, get_integer
from counterfoil.installs import auth, routes


def init_app(app: Flask, api: Api, environment: Environment) -> None:
    app.config["INSTALLS_PER_HOUR"] = get_integer(environment, "INSTALLS_PER_HOUR", 30)
    auth.init_app(app)
    api.register_blueprint(routes.blueprint)
