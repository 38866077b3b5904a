"""Calls the Google Play Developer API."""

import re
from datetime import UTC, datetime
from http import HTTPStatus

import requests
from google.auth.exceptions import GoogleAuthError
from requests.adapters import BaseAdapter

from counterfoil.billing.google_play.snapshots import build_snapshot
from counterfoil.billing.stores import InvalidPurchaseError, Snapshot, StoreUnavailableError
from counterfoil.config import Environment, require_file, require_variable
from counterfoil.credentials import create_google_session, parse_service_account

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
# The token becomes a path segment of a URL that is requested with our credentials.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.=-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class GooglePlayClient:
    def __init__(self, environment: Environment, adapter: BaseAdapter) -> None:
        package_name = require_variable(environment, "GOOGLE_PLAY_PACKAGE_NAME")
        credentials = require_file(environment, "GOOGLE_PLAY_KEY_FILE", parse_service_account)
        self._purchases_url = f"{API_URL}/applications/{package_name}/purchases"
        self._session = create_google_session(credentials, SCOPE, adapter)

    def verify_purchase(self, purchase_token: str) -> Snapshot:
        return self.fetch_snapshot(purchase_token)

    def fetch_snapshot(self, store_key: str) -> Snapshot:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(store_key):
            raise InvalidPurchaseError("purchaseToken is not a Google Play purchase token.")
        # Taken before the request, so that a slow response cannot overwrite a later one.
        requested_at = datetime.now(UTC)
        response = self._send_request("GET", f"subscriptionsv2/tokens/{store_key}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidPurchaseError(f"Google Play: HTTP {response.status_code} for the token.")
        _require_success(response)
        return build_snapshot(store_key, response.json(), requested_at)

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
        _require_success(self._send_request("POST", path, body={}))

    def _send_request(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> requests.Response:
        url = f"{self._purchases_url}/{path}"
        try:
            return self._session.request(method, url, json=body, timeout=TIMEOUT_SECONDS)
        except (requests.RequestException, GoogleAuthError) as error:
            # The cause is dropped because its message would put the purchase token in the log.
            raise StoreUnavailableError(f"Google Play: {type(error).__name__}.") from None


def _require_success(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google Play: HTTP {response.status_code}.")
