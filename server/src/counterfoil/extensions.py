"""Rate limiter, mail, Redis client, Socket.IO server and Celery application."""

from typing import Any, Literal, TypeAlias, cast

from celery import Celery, Task
from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_socketio import SocketIO
from redis import Redis
from socketio import RedisManager

from counterfoil.config import CONNECT_TIMEOUT_SECONDS, REDIS_TIMEOUT_OPTIONS

AsyncMode: TypeAlias = Literal["gevent", "threading"]

MAX_SOCKET_MESSAGE_BYTES = 8 * 1024

limiter = Limiter(get_remote_address)
mail = Mail()


def init_app(app: Flask, async_mode: AsyncMode) -> None:
    limiter.init_app(app)
    mail.init_app(app)
    app.extensions["redis"] = Redis.from_url(app.config["REDIS_URL"], **REDIS_TIMEOUT_OPTIONS)
    _init_socketio(app, async_mode)
    _init_celery(app)


def get_redis(app: Flask) -> Redis:
    return cast(Redis, app.extensions["redis"])


def get_socketio(app: Flask) -> SocketIO:
    return cast(SocketIO, app.extensions["socketio"])


def get_celery(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def _init_socketio(app: Flask, async_mode: AsyncMode) -> None:
    client_manager = RedisManager(
        app.config["REDIS_URL"],
        channel=f"{app.config['REDIS_KEY_PREFIX']}:socketio",
        # No read timeout: the subscriber blocks until a message arrives.
        redis_options={"socket_connect_timeout": CONNECT_TIMEOUT_SECONDS, "socket_timeout": None},
    )
    SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode=async_mode,
        client_manager=client_manager,
        cors_allowed_origins=app.config["SOCKET_ALLOWED_ORIGIN"],
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # Long polling would need sticky sessions between processes.
        transports=["websocket"],
    )


def _init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Generic only in the stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:celery:",
            # Publishing fails at once during an outage, so that the request can answer.
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        task_ignore_result=True,
        # A prefetched message cannot be overtaken by one of higher priority.
        worker_prefetch_multiplier=1,
    )
    celery.set_default()
    app.extensions["celery"] = celery
