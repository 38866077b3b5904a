"""The time limit of a read, and the executor that enforces it."""

import threading
import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from counterfoil.reading.errors import ErrorCode, ReadingError

DEFAULT_TIMEOUT_SECONDS = 20

T = TypeVar("T")


class Deadline:
    """One time limit for all the steps of a read."""

    def __init__(self, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        self._expires_at = time.monotonic() + timeout_seconds

    def require_remaining_seconds(self) -> float:
        """Return the time left, or raise `reader_timeout` if there is none."""
        remaining_seconds = self._expires_at - time.monotonic()
        if remaining_seconds <= 0:
            raise self.build_timeout_error()
        return remaining_seconds

    def build_timeout_error(self) -> ReadingError:
        message = f"The read did not finish within {self._timeout_seconds:g} s."
        return ReadingError(ErrorCode.READER_TIMEOUT, message)


class BoundedExecutor:
    """Runs at most `worker_count` jobs at once, and lets at most `queue_size` more wait."""

    def __init__(self, worker_count: int, queue_size: int) -> None:
        self._executor = ThreadPoolExecutor(worker_count)
        self._capacity = threading.Semaphore(worker_count + queue_size)

    def run_job(self, job: Callable[[], T], deadline: Deadline) -> T:
        """Return the result of `job`. A job still running at `deadline` keeps its worker.

        Raises:
            ReadingError: The queue is full, or `deadline` passed.
        """
        timeout_seconds = deadline.require_remaining_seconds()
        if not self._capacity.acquire(blocking=False):
            raise ReadingError(ErrorCode.READER_BUSY, "The reader's queue is full.")
        future = self._executor.submit(job)
        try:
            return future.result(timeout_seconds)
        except TimeoutError:
            future.cancel()
            raise deadline.build_timeout_error() from None
        finally:
            self._capacity.release()
