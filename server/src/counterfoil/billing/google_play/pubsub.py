"""Authenticates and parses the Pub/Sub pushes that carry real-time developer notifications."""

import base64
import json
import logging
import time
from http import HTTPStatus
from typing import Any

from google.auth import transport
from google.auth.exceptions import GoogleAuthError, TransportError
from google.oauth2.id_token import verify_oauth2_token
from requests.adapters import BaseAdapter

from counterfoil.billing.models import Store
from counterfoil.billing.stores import Notification, StoreUnavailableError
from counterfoil.config import Environment, require_variable
from counterfoil.credentials import create_google_transport
from counterfoil.errors import ApiError

CERTIFICATE_CACHE_SECONDS = 600
# Pub/Sub waits 10 seconds for our response.
CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 10

logger = logging.getLogger(__name__)


class CertificateCache:
    """A google-auth transport. The library itself downloads the certificates for every token."""

    def __init__(self, adapter: BaseAdapter) -> None:
        self._send_request = create_google_transport(adapter)
        self._response: transport.Response | None = None
        self._expires_at = 0.0

    def __call__(self, url: str, method: str) -> transport.Response:
        if self._response and time.monotonic() < self._expires_at:
            return self._response
        response: transport.Response = self._send_request(
            url, method, timeout=CERTIFICATE_TIMEOUT_SECONDS
        )
        if response.status == HTTPStatus.OK:
            self._response = response
            self._expires_at = time.monotonic() + CERTIFICATE_CACHE_SECONDS
        return response


class PubSubVerifier:
    def __init__(self, environment: Environment, adapter: BaseAdapter) -> None:
        self._package_name = require_variable(environment, "GOOGLE_PLAY_PACKAGE_NAME")
        self._audience = require_variable(environment, "GOOGLE_PLAY_PUSH_AUDIENCE")
        self._sender_email = require_variable(environment, "GOOGLE_PLAY_PUSH_SENDER")
        self._certificate_cache = CertificateCache(adapter)

    def verify_notification(self, bearer_token: str, body: bytes) -> Notification | None:
        """Return the notification, or None if it is genuine but changes no subscription.

        Raises:
            ApiError: 401, because `bearer_token` is not from our push subscription.
            StoreUnavailableError: Google's certificates could not be downloaded.
        """
        claims = self._verify_token(bearer_token)
        # Any Google account can obtain a validly signed token for our audience.
        if claims.get("email") != self._sender_email or claims.get("email_verified") is not True:
            raise ApiError(401, "notification_invalid", "The token's email is not the sender's.")
        try:
            return self._parse_message(json.loads(body)["message"])
        except (KeyError, TypeError, ValueError) as error:
            # Pub/Sub would redeliver a refused message for 7 days and slow all other deliveries.
            logger.warning("Ignored a malformed Pub/Sub message: %s", type(error).__name__)
            return None

    def _verify_token(self, bearer_token: str) -> dict[str, Any]:
        try:
            return dict(
                verify_oauth2_token(
                    bearer_token, self._certificate_cache, self._audience, CLOCK_SKEW_SECONDS
                )
            )
        except TransportError as error:
            raise StoreUnavailableError("Google's certificates are unreachable.") from error
        except (GoogleAuthError, TypeError, ValueError) as error:
            raise ApiError(401, "notification_invalid", "The bearer token is invalid.") from error

    def _parse_message(self, message: dict[str, Any]) -> Notification | None:
        data = json.loads(base64.b64decode(message["data"]))
        if data["packageName"] != self._package_name:
            logger.warning("Ignored a notification for packageName %r.", data["packageName"])
            return None
        event = data.get("subscriptionNotification") or data.get("voidedPurchaseNotification")
        if event is None:
            return None
        return Notification(Store.GOOGLE_PLAY, message["messageId"], event["purchaseToken"])
