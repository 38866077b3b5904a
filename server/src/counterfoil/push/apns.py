"""Sends background notifications through Apple's push service."""

import time
from http import HTTPStatus

import httpx
import jwt

from counterfoil.config import Environment, get_boolean, require_file, require_variable
from counterfoil.credentials import validate_apple_key
from counterfoil.push.senders import (
    TIME_TO_LIVE_SECONDS,
    TIMEOUT_SECONDS,
    PushUnavailableError,
    UnregisteredTokenError,
    check_response_status,
)

PRODUCTION_URL = "https://api.push.apple.com"
SANDBOX_URL = "https://api.sandbox.push.apple.com"
# APNs refuses a provider token older than 60 minutes, and a renewal within 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60


class ApnsSender:
    def __init__(self, environment: Environment, transport: httpx.BaseTransport | None) -> None:
        self._bundle_id = require_variable(environment, "APNS_BUNDLE_ID")
        self._team_id = require_variable(environment, "APNS_TEAM_ID")
        self._key_id = require_variable(environment, "APNS_KEY_ID")
        key_pem = require_file(environment, "APNS_KEY_FILE", validate_apple_key)
        self._key = jwt.Key.load(key_pem, "ES256")
        self._provider_token = ""
        self._issued_at = 0
        is_sandbox = get_boolean(environment, "APNS_SANDBOX", False)
        self._client = httpx.Client(
            base_url=SANDBOX_URL if is_sandbox else PRODUCTION_URL,
            http2=True,
            timeout=TIMEOUT_SECONDS,
            transport=transport,
        )

    def send_silent_push(self, device_token: str, event_type: str) -> None:
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            "apns-topic": self._bundle_id,
            "apns-push-type": "background",
            "apns-priority": "5",
            "apns-expiration": str(int(time.time()) + TIME_TO_LIVE_SECONDS),
        }
        # On iOS, expo-notifications reads a remote notification's data from the key `body`.
        payload = {"aps": {"content-available": 1}, "body": {"type": event_type}}
        try:
            response = self._client.post(f"/3/device/{device_token}", headers=headers, json=payload)
        except httpx.TransportError as error:
            raise PushUnavailableError("APNs is unreachable.") from error
        if response.status_code == HTTPStatus.GONE:
            raise UnregisteredTokenError
        check_response_status("APNs", response.status_code, response.text)

    def _get_provider_token(self) -> str:
        now = int(time.time())
        if now - self._issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            claims = {"iss": self._team_id, "iat": now}
            self._provider_token = jwt.encode(claims, self._key, "ES256", {"kid": self._key_id})
            self._issued_at = now
        return self._provider_token
