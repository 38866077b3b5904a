"""A simulated App Store. The server's real verifier and API client consume its output."""

import json
from dataclasses import asdict
from io import BytesIO
from pathlib import Path
from typing import Any
from uuid import uuid4

import requests
from appstoreserverlibrary.api_client import APIError, AppStoreServerAPIClient
from redis import Redis

from counterfoil_dev.billing.records import APP_ID, BUNDLE_ID, SubscriptionRecord
from counterfoil_dev.billing.signing import API_KEY_FILENAME, ROOT_CERTIFICATE_FILENAME, Signer


def build_app_store_environment(key_directory: Path) -> dict[str, str]:
    """Return the variables that make the server trust the chain in `key_directory`."""
    return {
        "APP_STORE_BUNDLE_ID": BUNDLE_ID,
        "APP_STORE_APP_ID": str(APP_ID),
        "APP_STORE_KEY_ID": "SIMULATOR",
        "APP_STORE_ISSUER_ID": "simulator",
        "APP_STORE_KEY_FILE": str(key_directory / API_KEY_FILENAME),
        "APP_STORE_ROOT_CERTIFICATE_FILE": str(key_directory / ROOT_CERTIFICATE_FILENAME),
    }


def build_json_response(status: int, body: object) -> requests.Response:
    response = requests.Response()
    response.status_code = status
    response.headers["content-type"] = "application/json"
    response.raw = BytesIO(json.dumps(body).encode())
    return response


class AppStoreSimulator:
    """Keeps its records in Redis, so that the web process and the worker see one store."""

    def __init__(self, signer: Signer, redis: Redis, redis_key_prefix: str) -> None:
        self._signer = signer
        self._redis = redis
        self._redis_key = f"{redis_key_prefix}:simulated_app_store"

    def save_record(self, record: SubscriptionRecord) -> None:
        """Make `record` the state that the App Store Server API reports."""
        transaction_id = record.transaction["originalTransactionId"]
        self._redis.hset(self._redis_key, transaction_id, json.dumps(asdict(record)))

    def find_record(self, original_transaction_id: str) -> SubscriptionRecord | None:
        record_json = self._redis.hget(self._redis_key, original_transaction_id)
        return SubscriptionRecord(**json.loads(record_json)) if record_json else None

    def sign_purchase(self, record: SubscriptionRecord) -> dict[str, str]:
        """Return a body for `POST /purchases`."""
        signed_transaction = self._signer.sign_payload(record.transaction)
        return {"store": "app_store", "purchaseToken": signed_transaction}

    def sign_notification(self, record: SubscriptionRecord, **data_fields: Any) -> dict[str, str]:
        """Return a body for `POST /notifications/app-store`. `data_fields` override its `data`."""
        environment = record.transaction["environment"]
        data = {"bundleId": BUNDLE_ID, "environment": environment, **self._sign_status(record)}
        if environment == "Production":
            data["appAppleId"] = APP_ID
        payload = {
            "notificationUUID": str(uuid4()),
            "data": {**data, **data_fields},
            **record.notification,
        }
        return {"signedPayload": self._signer.sign_payload(payload)}

    def create_api(self, *arguments: Any) -> AppStoreServerAPIClient:
        """Return Apple's API client for `arguments`, with this simulator in place of HTTP."""
        simulator = self

        class SimulatedApiClient(AppStoreServerAPIClient):
            def _execute_request(self, method: str, url: str, *_: Any) -> requests.Response:
                return simulator.handle_status_request(url)

        return SimulatedApiClient(*arguments)

    def handle_status_request(self, url: str) -> requests.Response:
        _, transaction_id = url.split("/inApps/v1/subscriptions/")
        environment = "Sandbox" if "sandbox" in url else "Production"
        record = self.find_record(transaction_id)
        if record is None or record.transaction["environment"] != environment:
            error = {"errorCode": APIError.TRANSACTION_ID_NOT_FOUND, "errorMessage": "Not found."}
            return build_json_response(404, error)
        item = {"originalTransactionId": transaction_id, **self._sign_status(record)}
        return build_json_response(200, {"data": [{"lastTransactions": [item]}]})

    def _sign_status(self, record: SubscriptionRecord) -> dict[str, Any]:
        return {
            "status": record.status,
            "signedTransactionInfo": self._signer.sign_payload(record.transaction),
            "signedRenewalInfo": self._signer.sign_payload(record.renewal_info),
        }
