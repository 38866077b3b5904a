from collections.abc import Callable
from datetime import UTC, date, datetime
from typing import TypeAlias, cast

from flask import current_app

Clock: TypeAlias = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_now() -> datetime:
    return cast(Clock, current_app.extensions["rates_clock"])()


def get_today() -> date:
    """Return the current date in UTC."""
    return get_now().astimezone(UTC).date()
