"""What the rest of the package knows about a push service."""

from http import HTTPStatus
from typing import Protocol

TIMEOUT_SECONDS = 10
# The app also refetches on launch and foreground, so an older push has no use.
TIME_TO_LIVE_SECONDS = 3600


class UnregisteredTokenError(Exception):
    """The device token will never work again."""


class PushUnavailableError(Exception):
    """A temporary failure of the push service."""


class PushRejectedError(Exception):
    """The push service refused the request, which usually means a configuration error."""


class PushSender(Protocol):
    def send_silent_push(self, device_token: str, event_type: str) -> None:
        """Raises UnregisteredTokenError, PushUnavailableError or PushRejectedError."""


def check_response_status(service_name: str, status: int, body: str) -> None:
    if status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise PushUnavailableError(f"{service_name}: HTTP {status}.")
    if status != HTTPStatus.OK:
        raise PushRejectedError(f"{service_name}: HTTP {status}: {body}")
