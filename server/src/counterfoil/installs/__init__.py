"""Anonymous installs, the only identity that the server knows."""

from celery.schedules import crontab
from flask import Flask

from counterfoil.api import Api
from counterfoil.config import Environment, get_integer
from counterfoil.extensions import get_celery
from counterfoil.installs import auth, routes
from counterfoil.installs.tasks import delete_unused_installs


def init_app(app: Flask, api: Api, environment: Environment) -> None:
    app.config["INSTALLS_PER_HOUR"] = get_integer(environment, "INSTALLS_PER_HOUR", 30)
    auth.init_app(app)
    api.register_blueprint(routes.blueprint)
    get_celery(app).add_periodic_task(
        crontab(hour=3, minute=0), delete_unused_installs.s(), name="delete-unused-installs"
    )
