"""Entry point of gunicorn, whose gevent worker patches the standard library before this import."""

from counterfoil.app import create_app

app = create_app(async_mode="gevent")
