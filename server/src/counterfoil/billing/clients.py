"""The store clients of the current application."""

from dataclasses import dataclass
from typing import TypeVar, cast

from flask import current_app

from counterfoil.billing.app_store.client import AppStoreClient
from counterfoil.billing.google_play.client import GooglePlayClient
from counterfoil.billing.google_play.pubsub import PubSubVerifier
from counterfoil.billing.models import Store
from counterfoil.billing.stores import StoreClient
from counterfoil.errors import ApiError

T = TypeVar("T")


@dataclass
class StoreClients:
    """A field is None if its store is not configured."""

    app_store: AppStoreClient | None = None
    google_play: GooglePlayClient | None = None
    pubsub_verifier: PubSubVerifier | None = None


def get_app_store_client() -> AppStoreClient:
    return _require_client(_get_clients().app_store, Store.APP_STORE)


def get_google_play_client() -> GooglePlayClient:
    return _require_client(_get_clients().google_play, Store.GOOGLE_PLAY)


def get_pubsub_verifier() -> PubSubVerifier:
    return _require_client(_get_clients().pubsub_verifier, Store.GOOGLE_PLAY)


def get_store_client(store: Store) -> StoreClient:
    return get_app_store_client() if store == Store.APP_STORE else get_google_play_client()


def _get_clients() -> StoreClients:
    return cast(StoreClients, current_app.extensions["billing"])


def _require_client(client: T | None, store: Store) -> T:
    if client is None:
        message = f"The store {store} is not configured: set the {store.name}_* variables."
        raise ApiError(503, "store_not_configured", message)
    return client
