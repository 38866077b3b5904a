import json

import httpx
import jwt
import pytest
import requests
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import select

from counterfoil.app import Collaborators
from counterfoil.billing.announcements import announce_change
from counterfoil.database import db
from counterfoil.push import PushCollaborators
from counterfoil.push.models import Platform, PushToken
from counterfoil.push.senders import PushRejectedError
from counterfoil_dev.billing.signing import encode_private_key
from tests.factories import create_install
from tests.fake_google import ACCESS_TOKEN, FakeGoogleAdapter, write_service_account_file
from tests.task_queue import run_queued_tasks

APNS_KEY = ec.generate_private_key(ec.SECP256R1())
FCM_URL = "https://fcm.googleapis.com/v1/projects/sample-project/messages:send"


class FakeApnsTransport(httpx.BaseTransport):
    """Answers with each of `failures`, a status or an exception, and then with 200."""

    def __init__(self):
        self.requests = []
        self.failures = []

    def handle_request(self, request):
        self.requests.append(request)
        result = self.failures.pop(0) if self.failures else 200
        if isinstance(result, Exception):
            raise result
        return httpx.Response(result)


@pytest.fixture
def apns():
    return FakeApnsTransport()


@pytest.fixture
def fcm():
    adapter = FakeGoogleAdapter()
    adapter.set_responses(FCM_URL, (200, {"name": "projects/sample-project/messages/1"}))
    return adapter


@pytest.fixture
def collaborators(apns, fcm):
    return Collaborators(push=PushCollaborators(apns_transport=apns, google_adapter=fcm))


@pytest.fixture
def environment(environment, tmp_path):
    (tmp_path / "apns.p8").write_bytes(encode_private_key(APNS_KEY))
    return {
        **environment,
        "APNS_BUNDLE_ID": "test.example.counterfoil",
        "APNS_TEAM_ID": "TEAM",
        "APNS_KEY_ID": "KEY",
        "APNS_KEY_FILE": str(tmp_path / "apns.p8"),
        "FCM_KEY_FILE": write_service_account_file(tmp_path),
    }


pytestmark = pytest.mark.usefixtures("app")


def announce_to_new_install(platform):
    install = create_install()
    db.session.add(PushToken(install_id=install.id, platform=platform, token="device-token"))
    db.session.commit()
    announce_change([install.id])
    run_queued_tasks()


def has_push_token():
    return db.session.scalar(select(PushToken.token)) is not None


def test_apns_gets_a_background_notification(apns):
    announce_to_new_install(Platform.IOS)

    [request] = apns.requests
    assert request.url == "https://api.push.apple.com/3/device/device-token"
    assert request.headers["apns-topic"] == "test.example.counterfoil"
    assert request.headers["apns-push-type"] == "background"
    assert request.headers["apns-priority"] == "5"
    assert json.loads(request.content) == {
        "aps": {"content-available": 1},
        "body": {"type": "entitlement_changed"},
    }


def test_apns_provider_token_is_signed_with_the_team_key(apns):
    announce_to_new_install(Platform.IOS)

    token = apns.requests[0].headers["authorization"].removeprefix("bearer ")
    public_key = jwt.Key.load(APNS_KEY.public_key(), "ES256")
    assert jwt.decode(token, public_key, ["ES256"], {"require": ["iat"]})["iss"] == "TEAM"
    assert jwt.get_unverified_header(token)["kid"] == "KEY"


def test_apns_provider_token_is_reused(apns):
    announce_to_new_install(Platform.IOS)
    announce_to_new_install(Platform.IOS)

    first_request, second_request = apns.requests
    assert first_request.headers["authorization"] == second_request.headers["authorization"]


def test_apns_temporary_failure_is_retried(apns):
    apns.failures = [429, 503, httpx.ConnectTimeout("Timed out.")]

    announce_to_new_install(Platform.IOS)

    assert len(apns.requests) == 4


def test_apns_unregistered_token_is_deleted(apns):
    apns.failures = [410]

    announce_to_new_install(Platform.IOS)

    assert not has_push_token()


def test_apns_configuration_error_keeps_the_token(apns):
    apns.failures = [403]

    with pytest.raises(PushRejectedError):
        announce_to_new_install(Platform.IOS)

    assert has_push_token()


def test_fcm_gets_a_data_only_message(fcm):
    announce_to_new_install(Platform.ANDROID)

    [request] = fcm.get_requests(FCM_URL)
    assert json.loads(request.body)["message"] == {
        "token": "device-token",
        "data": {"type": "entitlement_changed"},
        "android": {"collapse_key": "entitlement_changed", "ttl": "3600s"},
    }


def test_fcm_request_is_authorized_for_the_messaging_scope(fcm):
    announce_to_new_install(Platform.ANDROID)

    assert fcm.get_requests(FCM_URL)[0].headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"
    assert fcm.get_requested_scope() == "https://www.googleapis.com/auth/firebase.messaging"


def test_fcm_temporary_failure_is_retried(fcm):
    fcm.set_responses(FCM_URL, (503, {}), requests.Timeout(), (200, {}))

    announce_to_new_install(Platform.ANDROID)

    assert len(fcm.get_requests(FCM_URL)) == 3


def test_fcm_unregistered_token_is_deleted(fcm):
    fcm.set_responses(FCM_URL, (404, {"error": {"details": [{"errorCode": "UNREGISTERED"}]}}))

    announce_to_new_install(Platform.ANDROID)

    assert not has_push_token()


def test_fcm_unknown_project_keeps_the_token(fcm):
    fcm.set_responses(FCM_URL, (404, {"error": {"status": "NOT_FOUND"}}))

    with pytest.raises(PushRejectedError):
        announce_to_new_install(Platform.ANDROID)

    assert has_push_token()
