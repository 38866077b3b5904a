"""Loads the keys with which the server calls Apple and Google."""

import json

import requests
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from google.auth.transport.requests import AuthorizedSession, Request
from google.oauth2.service_account import Credentials
from requests.adapters import BaseAdapter


def validate_apple_key(pem: bytes) -> bytes:
    """Return `pem`, the content of a .p8 file, or raise ValueError."""
    if not isinstance(load_pem_private_key(pem, password=None), EllipticCurvePrivateKey):
        raise ValueError("Expected an elliptic-curve private key.")
    return pem


def parse_service_account(key_json: bytes) -> Credentials:
    credentials: Credentials = Credentials.from_service_account_info(json.loads(key_json))
    return credentials


def create_google_transport(adapter: BaseAdapter) -> Request:
    """Return an unauthenticated transport for google-auth's own requests."""
    session = requests.Session()
    session.mount("https://", adapter)
    return Request(session)


def create_google_session(
    credentials: Credentials, scope: str, adapter: BaseAdapter
) -> requests.Session:
    """Return a session that obtains, sends and renews an OAuth access token for `scope`."""
    session = AuthorizedSession(
        credentials.with_scopes([scope]), auth_request=create_google_transport(adapter)
    )
    session.mount("https://", adapter)
    return session
