"""Google's HTTP endpoints as a `requests` adapter, so that no request leaves the process."""

import json
import time
from functools import cache
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from requests.adapters import BaseAdapter

from counterfoil_dev.billing.signing import encode_private_key
from counterfoil_dev.billing.simulator import build_json_response

ACCESS_TOKEN = "fake-access-token"
CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
TOKEN_URL = "https://oauth2.googleapis.com/token"


@cache
def get_rsa_key(owner):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def write_service_account_file(directory):
    service_account = {
        "type": "service_account",
        "project_id": "sample-project",
        "client_email": "server@example.test",
        "token_uri": TOKEN_URL,
        "private_key": encode_private_key(get_rsa_key("server")).decode(),
    }
    path = directory / "service-account.json"
    path.write_text(json.dumps(service_account))
    return str(path)


def sign_identity_token(key_owner="google", **claims):
    now = int(time.time())
    defaults = {"iss": "https://accounts.google.com", "iat": now, "exp": now + 3600}
    key = jwt.Key.load(get_rsa_key(key_owner), "RS256")
    return jwt.encode({**defaults, **claims}, key, "RS256", {"kid": "google"})


class FakeGoogleAdapter(BaseAdapter):
    def __init__(self):
        self.requests = []
        self._responses_by_url = {}
        public_key = get_rsa_key("google").public_key()
        public_pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        self.set_responses(CERTIFICATES_URL, (200, {"google": public_pem.decode()}))
        self.set_responses(TOKEN_URL, (200, {"access_token": ACCESS_TOKEN, "expires_in": 3600}))

    def set_responses(self, url, *responses):
        """Each of `responses` is `(status, body)` or an exception. The last one repeats."""
        self._responses_by_url[url] = list(responses)

    def get_requests(self, url):
        return [request for request in self.requests if request.url == url]

    def get_requested_scope(self):
        [assertion] = parse_qs(self.get_requests(TOKEN_URL)[0].body.decode())["assertion"]
        return jwt.decode(assertion, options={"verify_signature": False})["scope"]

    def send(self, request, **options):
        self.requests.append(request)
        responses = self._responses_by_url.get(request.url, [(404, {"error": {"code": 404}})])
        response = responses.pop(0) if len(responses) > 1 else responses[0]
        if isinstance(response, Exception):
            raise response
        return build_json_response(*response)

    def close(self):
        pass
