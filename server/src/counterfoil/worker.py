"""Entry point of Celery: `celery --app counterfoil.worker worker`, or `beat`."""

from counterfoil.app import create_app
from counterfoil.extensions import get_celery

celery = get_celery(create_app())
