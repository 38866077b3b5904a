"""The daily number of reads, counted in Redis.

The installs of a subscription share one quota, because a new install costs nothing.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from flask import current_app

from counterfoil.extensions import get_redis
from counterfoil.installs.models import get_utc_date
from counterfoil.reading.errors import ErrorCode, ReadingError

COUNTER_TTL = timedelta(days=1)


@contextmanager
def reserve_read(subscription_id: UUID) -> Iterator[None]:
    """Count one read, unless the block raises. Counting first bounds concurrent reads too.

    Raises:
        ReadingError: The subscription has used its quota for the current UTC day.
    """
    daily_quota = current_app.config["READING_DAILY_QUOTA"]
    key = f"{current_app.config['REDIS_KEY_PREFIX']}:reads:{subscription_id}:{get_utc_date()}"
    read_count = _increment_counter(key, 1)
    try:
        if read_count > daily_quota:
            message = f"The quota of {daily_quota} reads a day is used. It resets at 00:00 UTC."
            raise ReadingError(ErrorCode.QUOTA_EXCEEDED, message)
        yield
    except Exception:
        _increment_counter(key, -1)
        raise


def _increment_counter(key: str, increment: int) -> int:
    with get_redis(current_app).pipeline() as pipeline:
        pipeline.incrby(key, increment)
        pipeline.expire(key, COUNTER_TTL)
        return int(pipeline.execute()[0])
