"""Sends data messages through Firebase Cloud Messaging's HTTP v1 API."""

from http import HTTPStatus

import requests
from google.auth.exceptions import GoogleAuthError
from requests.adapters import BaseAdapter

from counterfoil.config import Environment, require_file
from counterfoil.credentials import create_google_session, parse_service_account
from counterfoil.push.senders import (
    TIME_TO_LIVE_SECONDS,
    TIMEOUT_SECONDS,
    PushUnavailableError,
    UnregisteredTokenError,
    check_response_status,
)

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


class FcmSender:
    def __init__(self, environment: Environment, adapter: BaseAdapter) -> None:
        credentials = require_file(environment, "FCM_KEY_FILE", parse_service_account)
        self._url = f"https://fcm.googleapis.com/v1/projects/{credentials.project_id}/messages:send"
        self._session = create_google_session(credentials, SCOPE, adapter)

    def send_silent_push(self, device_token: str, event_type: str) -> None:
        message = {
            "token": device_token,
            # expo-notifications would display a message whose data has a `title` or `message` key.
            "data": {"type": event_type},
            "android": {"collapse_key": event_type, "ttl": f"{TIME_TO_LIVE_SECONDS}s"},
        }
        try:
            response = self._session.post(
                self._url, json={"message": message}, timeout=TIMEOUT_SECONDS
            )
        except (requests.RequestException, GoogleAuthError) as error:
            raise PushUnavailableError("FCM is unreachable.") from error
        if _is_unregistered(response):
            raise UnregisteredTokenError
        check_response_status("FCM", response.status_code, response.text)


def _is_unregistered(response: requests.Response) -> bool:
    # A wrong project id also gives 404, and must not delete the token.
    if response.status_code != HTTPStatus.NOT_FOUND:
        return False
    details = response.json()["error"].get("details", [])
    return any(detail.get("errorCode") == "UNREGISTERED" for detail in details)
